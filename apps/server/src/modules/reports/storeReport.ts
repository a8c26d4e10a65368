import type { Report } from '@townlane/contract';

import type { Context } from '../../context';
import { insertAttachments } from '../uploads';
import { insertReport, type ReportValues } from './queries';

/** Stores a report and retains its snapshot's images. Returns null for a duplicate. */
export async function storeReport(
  { db, now }: Context,
  values: ReportValues,
): Promise<Report | null> {
  const report = await insertReport(db, values, now);
  if (!report) return null;

  await insertAttachments(db, { type: 'report', id: report.id }, values.content.snapshot.imageUrls);
  return report;
}
