import type { Database } from '../db/query';
import type { JobName, JobPayloads } from './jobPayloads';
import type { PeriodicJob } from './types';

/** Pass the write's transaction as `db`, so that the job exists only if the write commits. */
export async function enqueueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await db.query('SELECT FROM graphile_worker.add_job($1, $2)', [name, JSON.stringify(payload)]);
}

/** Runs a periodic job ahead of its schedule. Calls made before it starts share one run. */
export async function enqueuePeriodicJob(db: Database, job: PeriodicJob): Promise<void> {
  await db.query('SELECT FROM graphile_worker.add_job($1, job_key := $1)', [job.name]);
}
