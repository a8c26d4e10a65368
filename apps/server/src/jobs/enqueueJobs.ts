import type { Database } from '../db/query';
import type { JobName, JobPayloads } from './jobPayloads';

// graphile-worker runs lower numbers first.
const PRIORITIES = { normal: 0, low: 1 };

/** Like `enqueueJob`, with one job for each of `payloads`, in one statement. */
export async function enqueueJobs<Name extends JobName>(
  db: Database,
  name: Name,
  payloads: JobPayloads[Name][],
  priority: keyof typeof PRIORITIES = 'normal',
): Promise<void> {
  if (payloads.length === 0) return;

  const specs = payloads.map((payload) => ({
    identifier: name,
    payload,
    priority: PRIORITIES[priority],
  }));
  await db.query(
    `SELECT FROM graphile_worker.add_jobs(ARRAY(
       SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, $1) spec
     ))`,
    [JSON.stringify(specs)],
  );
}
