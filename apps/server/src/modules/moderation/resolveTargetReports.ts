import type { Database } from '../../db/query';
import { enqueueJob } from '../../jobs/enqueueJob';
import { markReportsResolved, type Resolution } from './queueQueries';

/** Resolves all open reports about a target, and returns their ids. */
export async function resolveTargetReports(
  db: Database,
  resolution: Resolution,
): Promise<string[]> {
  const reportIds = await markReportsResolved(db, resolution);
  if (reportIds.length > 0) await enqueueJob(db, 'notify_reports_resolved', { reportIds });
  return reportIds;
}
