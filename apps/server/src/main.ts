import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';

import type { Logger } from 'pino';

import { createApp } from './app';
import { parseConfig } from './config';
import { isDatabaseUnavailableError } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { createDependencies } from './dependencies';
import { startWorker } from './jobs/worker';
import { startServer } from './server';

const EXIT_TIMEOUT_MS = 15_000;

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY must be writable, received "${mediaDirectory}"`, { cause });
  }
}

/**
 * graphile-worker does not await the statement that records a job's outcome, so an outage at that
 * moment would end the process. The job stays locked until unlockAbandonedJobs releases it.
 */
function tolerateDatabaseRejections(logger: Logger): void {
  process.on('unhandledRejection', (reason) => {
    if (!isDatabaseUnavailableError(reason)) throw reason;
    logger.warn({ err: reason }, 'A background statement failed');
  });
}

/** Ends a shutdown that waits for a long job or a silent database. Another instance reruns the job. */
function scheduleForcedExit(logger: Logger): void {
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
}

async function main(): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  await prepareMediaDirectory(dependencies.config.mediaDirectory);
  await migrateDatabase(dependencies);

  tolerateDatabaseRejections(dependencies.logger);
  const worker = await startWorker(dependencies);
  const server = await startServer(dependencies, createApp(dependencies));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  dependencies.logger.info({ port: server.port }, 'Listening');

  await stopSignal;
  dependencies.logger.info('Shutting down');
  scheduleForcedExit(dependencies.logger);
  await Promise.all([server.stop(), worker.stop()]);
  await dependencies.pool.end();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
