import type { ContentSnapshot, Report, ReportTarget } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';

export interface ReportableContent extends ReportTarget {
  authorId: string | null;
  businessId: string | null;
  snapshot: ContentSnapshot;
}

export interface ReportValues {
  content: ReportableContent;
  reporterId: string | null;
  reason: string;
  details: string | null;
}

export interface ScreeningTerm {
  text: string;
  foldedText: string;
  firstWord: string;
}

/** The fields of `Report`, for the alias `report`. */
export const REPORT_COLUMNS_SQL = `
  report.id, report.reporter_id AS "reporterId", report.target_type AS "targetType",
  report.target_id AS "targetId", report.reason, report.details, report.status,
  report.created_at AS "createdAt"`;

export async function findReportableContent(
  db: Database,
  { targetType, targetId }: ReportTarget,
): Promise<(ReportableContent & { isVisible: boolean }) | null> {
  return queryOptionalRow(
    db,
    `SELECT target_type AS "targetType", target_id AS "targetId", author_id AS "authorId",
       business_id AS "businessId", is_visible AS "isVisible", snapshot
     FROM reportable_content
     WHERE target_type = $1 AND target_id = $2`,
    [targetType, targetId],
  );
}

/** Returns null if the reporter already has an open report about the target. */
export function insertReport(
  db: Database,
  { content, reporterId, reason, details }: ReportValues,
  now: Date,
): Promise<Report | null> {
  const { targetType, targetId, authorId, businessId, snapshot } = content;
  return queryOptionalRow(
    db,
    `INSERT INTO reports AS report (
       target_type, target_id, author_id, business_id, snapshot, reporter_id, reason, details,
       created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING
     RETURNING ${REPORT_COLUMNS_SQL}`,
    [targetType, targetId, authorId, businessId, snapshot, reporterId, reason, details, now],
  );
}

/** Whether a watched term has already raised a report about this version of the content. */
export async function hasScreeningReport(
  db: Database,
  { targetId, snapshot }: ReportableContent,
): Promise<boolean> {
  const result = await db.query(
    'SELECT FROM reports WHERE target_id = $1 AND reporter_id IS NULL AND snapshot = $2 LIMIT 1',
    [targetId, snapshot],
  );
  return result.rowCount === 1;
}

export function listScreeningTerms(db: Database): Promise<ScreeningTerm[]> {
  return queryRows(
    db,
    `SELECT text, folded_text AS "foldedText", split_part(folded_text, ' ', 1) AS "firstWord"
     FROM watched_terms`,
  );
}
