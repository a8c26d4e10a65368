import { queryOptionalRow, type Database } from '../../db/query';

export async function isStoryUnexpired(db: Database, storyId: string, now: Date): Promise<boolean> {
  const result = await db.query('SELECT FROM stories WHERE id = $1 AND expires_at > $2', [
    storyId,
    now,
  ]);
  return result.rowCount === 1;
}

/** The images of an inactive sender are not served, so they do not count as readable. */
export async function canReadMessage(
  db: Database,
  userId: string,
  messageId: string,
): Promise<boolean> {
  const result = await db.query(
    `SELECT FROM messages message
     JOIN conversation_members member USING (conversation_id)
     JOIN users sender ON sender.id = message.sender_id
     WHERE message.id = $1 AND member.user_id = $2
       AND (message.image_url IS NULL OR sender.is_active)`,
    [messageId, userId],
  );
  return result.rowCount === 1;
}

export async function findMessageConversationId(
  db: Database,
  messageId: string,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    db,
    'SELECT conversation_id AS id FROM messages WHERE id = $1',
    [messageId],
  );
  return row?.id ?? null;
}
