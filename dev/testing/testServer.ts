import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig } from '@townlane/server/config';
import { migrateDatabase } from '@townlane/server/db/migrate';
import { createDependencies, type Dependencies } from '@townlane/server/dependencies';
import { startServer } from '@townlane/server/server';

import { startSmtpServer, type InMemorySmtpServer } from '../mail/smtpServer';
import { createDevApp } from '../server/devApp';
import { DEV_ENVIRONMENT } from '../server/devEnvironment';
import { TestClock } from './TestClock';

export interface TestServer {
  apiUrl: string;
  dependencies: Dependencies;
  clock: TestClock;
  smtpServer: InMemorySmtpServer;
  stop(): Promise<void>;
}

/** Starts the real server on a free loopback port, with its own SMTP server, clock and media. */
export async function startTestServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const smtpServer = await startSmtpServer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'townlane-media-'));
  const clock = new TestClock();
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'http://townlane.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_MULTIPLIER: '1000',
    ...environment,
  });
  const dependencies = createDependencies(config, () => clock.getTime());
  await migrateDatabase(dependencies);
  const server = await startServer(dependencies, createDevApp(dependencies));

  return {
    apiUrl: `http://127.0.0.1:${server.port}`,
    dependencies,
    clock,
    smtpServer,
    async stop() {
      await server.stop();
      await dependencies.pool.end();
      await smtpServer.stop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
