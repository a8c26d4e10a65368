import type { Page, PageQuery, Report, ReportDetail, ReportGroup } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { lockAccountStatus } from '../accountStatus';
import type { ReportableContent } from '../reports';
import { suspendAccount } from './accountService';
import { logAction } from './logAction';
import {
  findReport,
  findReportGroup,
  listOpenReports,
  listReportGroups,
  type Resolution,
} from './queueQueries';
import { resolveTargetReports } from './resolveTargetReports';
import { setHiddenReason } from './setHiddenReason';

export async function getQueuePage(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportGroup>> {
  const rows = await listReportGroups(db, parseCursor(cursor, timeKeysetSchema), limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function getReportDetail({ db }: Context, reportId: string): Promise<ReportDetail> {
  const group = await findReportGroup(db, reportId);
  if (!group) throw new ApiError('not_found');
  return { ...group, reports: await listOpenReports(db, group.targetId) };
}

/** Resolves a report and all others about its target. Of two concurrent decisions, one throws. */
async function resolveReport(
  { db }: Context,
  reportId: string,
  decision: Omit<Resolution, 'targetId'>,
): Promise<{ report: Report; content: ReportableContent }> {
  const row = await findReport(db, reportId);
  if (!row) throw new ApiError('not_found');

  const { authorId, businessId, snapshot, ...report } = row;
  // A suspension and a purge also lock the account before its reports.
  if (authorId) await lockAccountStatus(db, authorId);
  const resolvedIds = await resolveTargetReports(db, { ...decision, targetId: report.targetId });
  if (!resolvedIds.includes(reportId)) throw new ApiError('report_resolved');
  return { report: { ...report, status: 'resolved' }, content: row };
}

/** Hiding a reported user suspends the account. */
export async function hideReportedContent(
  context: Context,
  moderatorId: string,
  reportId: string,
  reason: string,
): Promise<Report> {
  const { report, content } = await resolveReport(context, reportId, {
    outcome: 'hidden',
    moderatorId,
  });
  if (content.targetType === 'user') {
    await suspendAccount(context, moderatorId, content.targetId, reason);
  } else {
    await setHiddenReason(context.db, content.targetType, content, reason);
    await logAction(context, { type: 'hide', moderatorId, content, reason });
  }
  return report;
}

export async function dismissReport(
  context: Context,
  moderatorId: string,
  reportId: string,
): Promise<Report> {
  const { report, content } = await resolveReport(context, reportId, {
    outcome: 'dismissed',
    moderatorId,
  });
  await logAction(context, { type: 'dismiss', moderatorId, content });
  return report;
}
