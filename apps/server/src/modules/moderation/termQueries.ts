import type { WatchedTerm } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';

const TERM_COLUMNS_SQL = 'id, text, created_at AS "createdAt"';

export function listTerms(
  db: Database,
  after: TimeKeyset | null,
  limit: number,
): Promise<WatchedTerm[]> {
  return queryRows(
    db,
    `SELECT ${TERM_COLUMNS_SQL}
     FROM watched_terms
     ${after ? 'WHERE (created_at, id) < ($2, $3)' : ''}
     ORDER BY created_at DESC, id DESC
     LIMIT $1`,
    [limit, ...(after ?? [])],
  );
}

/** Blocks other writers, but no reader, until the transaction ends. */
export async function lockAndCountTerms(db: Database): Promise<number> {
  await db.query('LOCK TABLE watched_terms IN SHARE ROW EXCLUSIVE MODE');
  const row = await queryRow<{ count: number }>(db, 'SELECT count(*) FROM watched_terms');
  return row.count;
}

/** Returns null if a term with the same `foldedText` exists. */
export function insertTerm(
  db: Database,
  text: string,
  foldedText: string,
  now: Date,
): Promise<WatchedTerm | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO watched_terms (text, folded_text, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING ${TERM_COLUMNS_SQL}`,
    [text, foldedText, now],
  );
}

export function deleteTerm(db: Database, termId: string): Promise<WatchedTerm | null> {
  return queryOptionalRow(
    db,
    `DELETE FROM watched_terms WHERE id = $1 RETURNING ${TERM_COLUMNS_SQL}`,
    [termId],
  );
}
