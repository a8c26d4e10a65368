import { queryRows, type Database } from '../../db/query';

/**
 * What no foreign key removes with the `users` row. $1 is the user's id. A table that refers to an
 * account or its content without ON DELETE CASCADE needs a statement here.
 */
const PURGE_STATEMENTS = [
  // Other users' favourites.
  `DELETE FROM favourites
   WHERE target_id IN (
     SELECT id FROM businesses WHERE owner_id = $1
     UNION ALL
     SELECT id FROM listings WHERE owner_id = $1
   )`,
  // Other users' stored responses, such as a conversation about the user's business or request.
  `DELETE FROM idempotency_keys
   WHERE response::text LIKE ANY (ARRAY(
     SELECT '%' || id || '%' FROM businesses WHERE owner_id = $1
     UNION ALL
     SELECT '%' || id || '%' FROM quote_requests WHERE customer_id = $1
     UNION ALL
     SELECT '%' || $1 || '%'
   ))`,
  // Other users' images that this user's reports retain.
  `DELETE FROM upload_attachments
   WHERE target_type = 'report' AND target_id IN (SELECT id FROM reports WHERE reporter_id = $1)`,
  // Other users' photos in claims on the user's businesses.
  `DELETE FROM upload_attachments
   WHERE target_type = 'claim' AND target_id IN (
     SELECT id FROM business_claims
     WHERE business_id IN (SELECT id FROM businesses WHERE owner_id = $1)
   )`,
  // A business that was transferred while hidden needs its log entry to be restored.
  `UPDATE moderation_actions SET author_id = NULL, snapshot = NULL
   WHERE author_id = $1 AND target_type = 'business' AND is_in_effect`,
  // A community event outlives the moderator who uploaded its image.
  `UPDATE events SET image_url = NULL
   WHERE business_id IS NULL AND image_url IN (SELECT url FROM uploads WHERE uploader_id = $1)`,
  // The other member's unread messages are all this user's.
  `UPDATE conversation_members SET unread_count = 0
   WHERE conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = $1)`,
  // Conversations whose other member is already purged.
  `DELETE FROM conversations
   WHERE (customer_id = $1 AND provider_id IS NULL) OR (provider_id = $1 AND customer_id IS NULL)`,
  `DELETE FROM business_viewers WHERE viewer_id = $1`,
];

export async function listUploadUrls(db: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(
    db,
    'SELECT url FROM uploads WHERE uploader_id = $1',
    [userId],
  );
  return rows.map((row) => row.url);
}

/** `db` must be a transaction. */
export async function deleteUserRows(db: Database, userId: string): Promise<void> {
  for (const statement of PURGE_STATEMENTS) await db.query(statement, [userId]);
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
