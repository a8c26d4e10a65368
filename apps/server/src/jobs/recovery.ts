import type { Job, WorkerEvents } from 'graphile-worker';

import type { Database } from '../db/query';
import type { Dependencies } from '../dependencies';

// These statements use now() rather than the injected clock, because PostgreSQL sets locked_at.
const HEARTBEAT_INTERVAL_MS = 10_000;
const LOCK_TIMEOUT = '60 seconds';

export async function recordHeartbeat(db: Database, workerId: string): Promise<void> {
  await db.query(
    `INSERT INTO job_heartbeats (worker_id, recorded_at)
     VALUES ($1, now())
     ON CONFLICT (worker_id) DO UPDATE SET recorded_at = excluded.recorded_at`,
    [workerId],
  );
}

/** Unlocks the jobs of each worker that has neither a lock nor a heartbeat within LOCK_TIMEOUT. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db.query('DELETE FROM job_heartbeats WHERE recorded_at < now() - $1::interval', [
    LOCK_TIMEOUT,
  ]);
  await db.query(
    `SELECT FROM graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by
       FROM graphile_worker.jobs
       WHERE locked_by IS NOT NULL AND locked_by NOT IN (SELECT worker_id FROM job_heartbeats)
       GROUP BY locked_by
       HAVING max(locked_at) < now() - $1::interval
     ))`,
    [LOCK_TIMEOUT],
  );
}

/**
 * graphile-worker keeps a killed instance's jobs locked for four hours. This records a heartbeat
 * while a job runs here, and unlocks the jobs that have none. It returns the function that stops it.
 */
export function startJobRecovery({ pool, logger }: Dependencies, events: WorkerEvents): () => void {
  const runningJobs = new Set<Job>();
  events.on('job:start', ({ job }) => runningJobs.add(job));
  events.on('job:complete', ({ job }) => runningJobs.delete(job));

  async function recoverJobs(): Promise<void> {
    try {
      // All jobs of one instance share one locked_by value.
      const [runningJob] = runningJobs;
      if (runningJob?.locked_by) await recordHeartbeat(pool, runningJob.locked_by);
      await unlockAbandonedJobs(pool);
    } catch (error) {
      logger.warn({ err: error }, 'Job recovery failed');
    }
  }

  const timer = setInterval(recoverJobs, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
