import { queryRows, type Database } from '../../db/query';

export const BATCH_SIZE = 2_000;

export interface ExpiryRule {
  table: string;
  column: string;
  /** Rows whose `column` is at most this value are deleted. */
  cutoff: Date | number;
}

const IS_UNATTACHED_SQL = 'NOT EXISTS (SELECT FROM upload_attachments WHERE url = uploads.url)';

async function queryUrls(db: Database, sql: string, values: unknown[]): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(db, sql, values);
  return rows.map((row) => row.url);
}

/** Returns the number of deleted rows. It skips a row that a request has locked. */
export async function deleteExpiredBatch(
  db: Database,
  { table, column, cutoff }: ExpiryRule,
): Promise<number> {
  const result = await db.query(
    `DELETE FROM ${table}
     WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE ${column} <= $1 LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
     ))`,
    [cutoff],
  );
  return result.rowCount ?? 0;
}

export function listUploadBatch(db: Database, afterUrl: string): Promise<string[]> {
  return queryUrls(db, `SELECT url FROM uploads WHERE url > $1 ORDER BY url LIMIT ${BATCH_SIZE}`, [
    afterUrl,
  ]);
}

/** Deletes and returns those of `urls` that are old and unattached. `db` must be a transaction. */
export async function deleteUnattachedUploads(
  db: Database,
  urls: string[],
  createdUntil: Date,
): Promise<string[]> {
  // An attach in flight holds a key-share lock on its upload, which is then skipped.
  const lockedUrls = await queryUrls(
    db,
    `SELECT url FROM uploads
     WHERE url = ANY($1) AND created_at <= $2 AND ${IS_UNATTACHED_SQL}
     FOR UPDATE SKIP LOCKED`,
    [urls, createdUntil],
  );
  // A second statement sees an attach that committed between the first snapshot and the lock.
  return queryUrls(
    db,
    `DELETE FROM uploads WHERE url = ANY($1) AND ${IS_UNATTACHED_SQL} RETURNING url`,
    [lockedUrls],
  );
}
