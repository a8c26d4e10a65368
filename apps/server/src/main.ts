import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';

import { createApp } from './app';
import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { createDependencies } from './dependencies';
import { startWorker } from './jobs/worker';
import { startServer } from './server';

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY must be writable, received "${mediaDirectory}"`, { cause });
  }
}

async function main(): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  await prepareMediaDirectory(dependencies.config.mediaDirectory);
  await migrateDatabase(dependencies);

  const worker = await startWorker(dependencies);
  const server = await startServer(dependencies, createApp(dependencies));
  dependencies.logger.info({ port: server.port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  dependencies.logger.info('Shutting down');
  await Promise.all([server.stop(), worker.stop()]);
  await dependencies.pool.end();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
