import {
  MAX_EXACT_COUNT,
  MAX_PAGE_SIZE,
  type ModerationSummary,
  type Report,
  type ReportDetail,
  type ReportGroup,
} from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';
import { REPORT_COLUMNS_SQL, type ReportableContent } from '../reports';
import { MODERATED_ACCOUNT_SQL } from './accountQueries';

export interface Resolution {
  targetId: string;
  outcome: 'hidden' | 'dismissed';
  moderatorId: string;
}

const MAX_LISTED_REASONS = 8;

const OPEN_REPORTS_SQL = `reports WHERE target_id = report.target_id AND status = 'open'`;

/** Selects a `ReportGroup` for each of the `reports` rows of `reportsSql`. */
function buildGroupSql(reportsSql: string): string {
  return `
    SELECT ${REPORT_COLUMNS_SQL}, report.snapshot, content.snapshot AS "currentSnapshot",
      EXISTS (SELECT FROM ${OPEN_REPORTS_SQL} AND snapshot <> content.snapshot) AS "isEdited",
      (SELECT ${MODERATED_ACCOUNT_SQL} FROM users account WHERE id = report.author_id) AS author,
      (
        SELECT json_build_object('id', id, 'name', name) FROM businesses WHERE id = report.business_id
      ) AS business,
      (SELECT count(*) FROM ${OPEN_REPORTS_SQL}) AS "reportCount",
      ARRAY(
        SELECT json_build_object('reason', reason, 'count', count(*))
        FROM ${OPEN_REPORTS_SQL}
        GROUP BY reason
        ORDER BY count(*) DESC, reason
        LIMIT ${MAX_LISTED_REASONS}
      ) AS reasons
    FROM (${reportsSql}) report
    LEFT JOIN LATERAL (
      SELECT snapshot FROM reportable_content
      WHERE target_type = report.target_type AND target_id = report.target_id
      LIMIT 1
    ) content ON true
    ORDER BY report.created_at, report.id`;
}

/** Each reported target once, as its oldest open report. The longest waiting comes first. */
export function listReportGroups(
  db: Database,
  after: TimeKeyset | null,
  limit: number,
): Promise<ReportGroup[]> {
  const idsSql = `
    SELECT id FROM reports report
    WHERE status = 'open'
      AND id = (SELECT id FROM ${OPEN_REPORTS_SQL} ORDER BY created_at, id LIMIT 1)
      ${after ? 'AND (created_at, id) > ($2, $3)' : ''}
    ORDER BY created_at, id
    LIMIT $1`;
  const reportsSql = `SELECT * FROM reports WHERE id = ANY (ARRAY(${idsSql}))`;
  return queryRows(db, buildGroupSql(reportsSql), [limit, ...(after ?? [])]);
}

export function findReportGroup(db: Database, reportId: string): Promise<ReportGroup | null> {
  return queryOptionalRow(db, buildGroupSql('SELECT * FROM reports WHERE id = $1'), [reportId]);
}

export function listOpenReports(db: Database, targetId: string): Promise<ReportDetail['reports']> {
  return queryRows(
    db,
    `SELECT ${REPORT_COLUMNS_SQL}, snapshot
     FROM reports report
     WHERE target_id = $1 AND status = 'open'
     ORDER BY created_at, id
     LIMIT ${MAX_PAGE_SIZE}`,
    [targetId],
  );
}

export function findReport(
  db: Database,
  reportId: string,
): Promise<(Report & ReportableContent) | null> {
  return queryOptionalRow(
    db,
    `SELECT ${REPORT_COLUMNS_SQL}, author_id AS "authorId", business_id AS "businessId", snapshot
     FROM reports report
     WHERE id = $1`,
    [reportId],
  );
}

/** Returns the ids of the reports that were open. Concurrent calls serialize on their rows. */
export async function markReportsResolved(
  db: Database,
  { targetId, outcome, moderatorId }: Resolution,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `UPDATE reports SET status = 'resolved', outcome = $2, resolver_id = $3
     WHERE target_id = $1 AND status = 'open'
     RETURNING id`,
    [targetId, outcome, moderatorId],
  );
  return rows.map((row) => row.id);
}

export function getModerationSummary(db: Database): Promise<ModerationSummary> {
  return queryRow(
    db,
    `SELECT
       (
         SELECT count(*)
         FROM (SELECT DISTINCT target_id FROM reports WHERE status = 'open' LIMIT $1) target
       ) AS "reportedTargetCount",
       (SELECT count(*) FROM (SELECT FROM queued_claims LIMIT $1) claim) AS "pendingClaimCount",
       (
         SELECT count(*)
         FROM (SELECT FROM users WHERE deletion_requested_at IS NOT NULL LIMIT $1) account
       ) AS "deletionRequestCount"`,
    [MAX_EXACT_COUNT + 1],
  );
}
