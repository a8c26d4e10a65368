import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's log to pino. Its per-job "info" lines become debug lines. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
