import type { Database } from '../db/query';
import type { JobName, JobPayloads } from './jobPayloads';

/** Pass the write's transaction as `db`, so that the job exists only if the write commits. */
export async function enqueueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await db.query('SELECT FROM graphile_worker.add_job($1, $2)', [name, JSON.stringify(payload)]);
}
