import { queryRows, type Database } from '../../db/query';

export interface AttachmentTarget {
  type:
    | 'user'
    | 'business'
    | 'listing'
    | 'campaign'
    | 'story'
    | 'event'
    | 'quote_request'
    | 'message'
    | 'report'
    | 'claim';
  id: string;
}

export async function insertUpload(
  db: Database,
  upload: { url: string; uploaderId: string; createdAt: Date },
): Promise<void> {
  await db.query('INSERT INTO uploads (url, uploader_id, created_at) VALUES ($1, $2, $3)', [
    upload.url,
    upload.uploaderId,
    upload.createdAt,
  ]);
}

/** Those of `urls` that `userId` uploaded or that `target` already shows. */
export async function listAttachableUrls(
  db: Database,
  userId: string,
  target: AttachmentTarget,
  urls: string[],
): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(
    db,
    `SELECT url FROM uploads WHERE url = ANY($1) AND uploader_id = $2
     UNION
     SELECT url FROM upload_attachments WHERE target_type = $3 AND target_id = $4`,
    [urls, userId, target.type, target.id],
  );
  return rows.map((row) => row.url);
}

/** Those of `urls` that no purge has deleted. */
export async function listStoredUrls(db: Database, urls: string[]): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(db, 'SELECT url FROM uploads WHERE url = ANY($1)', [
    urls,
  ]);
  return rows.map((row) => row.url);
}

export async function insertAttachments(
  db: Database,
  target: AttachmentTarget,
  urls: string[],
): Promise<void> {
  await db.query(
    `INSERT INTO upload_attachments (url, target_type, target_id)
     SELECT unnest($1::text[]), $2, $3
     ON CONFLICT DO NOTHING`,
    [urls, target.type, target.id],
  );
}

export async function deleteAttachments(db: Database, target: AttachmentTarget): Promise<void> {
  await db.query('DELETE FROM upload_attachments WHERE target_type = $1 AND target_id = $2', [
    target.type,
    target.id,
  ]);
}
