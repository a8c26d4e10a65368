import type { Context } from '../context';
import type { JobName, JobPayloads } from './jobPayloads';

/** A handler that throws is retried with exponential backoff, so each must be idempotent. */
export type JobHandlers = {
  [Name in JobName]?: (context: Context, payload: JobPayloads[Name]) => Promise<void>;
};

export interface PeriodicJob {
  name: string;
  /** A crontab pattern in UTC. One instance runs each occurrence. */
  schedule: string;
  run: (context: Context) => Promise<void>;
}

/** Work that is due more often than a crontab can express. Every instance runs it. */
export interface PollingJob extends Omit<PeriodicJob, 'schedule'> {
  intervalMs: number;
}

export interface RunningWorker {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
}
