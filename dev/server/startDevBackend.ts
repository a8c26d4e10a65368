import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { parseConfig } from '@townlane/server/config';
import { migrateDatabase } from '@townlane/server/db/migrate';
import { createDependencies } from '@townlane/server/dependencies';
import { startWorker } from '@townlane/server/jobs/worker';
import { startServer } from '@townlane/server/server';

import { getDatabaseName } from '../database/databaseUrl';
import { createDatabaseIfMissing } from '../database/manageDatabases';
import { seedDemoData } from '../demo/seedDemoData';
import { extractSignInCode, startSmtpServer, type ReceivedMail } from '../mail/smtpServer';
import { DEV_TMP_DIRECTORY } from '../paths';
import { createDevApp } from './devApp';
import { DEV_ENVIRONMENT } from './devEnvironment';
import type { DevSettings } from './devSettings';

function printMail(mail: ReceivedMail): void {
  const code = extractSignInCode(mail);
  if (code) console.log(`[mail] Sign-in code for ${mail.to}: ${code}`);
  else console.log(`[mail] To ${mail.to}: ${mail.subject}\n${mail.text}`);
}

/** Prepares the demo database, then starts the API, the job worker and the SMTP server. */
export async function startDevBackend({
  databaseUrl,
  apiPort,
  lanAddress,
}: DevSettings): Promise<{ stop(): Promise<void> }> {
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = await startSmtpServer({ onMail: printMail });
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    PUBLIC_URL: `http://${lanAddress ?? 'localhost'}:${apiPort}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(apiPort),
    // Never overridden: demo data must not reach a real mail server or media volume.
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: path.join(DEV_TMP_DIRECTORY, 'media', getDatabaseName(databaseUrl)),
  });
  await mkdir(config.mediaDirectory, { recursive: true });

  const dependencies = createDependencies(config);
  await migrateDatabase(dependencies);
  await seedDemoData(dependencies);
  const worker = await startWorker(dependencies);
  const server = await startServer(dependencies, createDevApp(dependencies));

  return {
    async stop() {
      await Promise.all([server.stop(), worker.stop()]);
      await dependencies.pool.end();
      await smtpServer.stop();
    },
  };
}
