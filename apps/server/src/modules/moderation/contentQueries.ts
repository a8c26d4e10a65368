import { queryOptionalRow, type Database } from '../../db/query';
import { buildActiveStorySql, buildVisibleMessageSql } from '../../db/visibilitySql';

export async function isStoryActive(db: Database, storyId: string, now: Date): Promise<boolean> {
  const result = await db.query(
    `SELECT FROM stories story WHERE id = $1 AND ${buildActiveStorySql('story', '$2')}`,
    [storyId, now],
  );
  return result.rowCount === 1;
}

export async function isOfferRecipient(
  db: Database,
  userId: string,
  offerId: string,
): Promise<boolean> {
  const result = await db.query(
    `SELECT FROM offers offer
     JOIN quote_requests request ON request.id = offer.request_id
     WHERE offer.id = $1 AND request.customer_id = $2`,
    [offerId, userId],
  );
  return result.rowCount === 1;
}

export async function canReadMessage(
  db: Database,
  userId: string,
  messageId: string,
): Promise<boolean> {
  const result = await db.query(
    `SELECT FROM messages message
     JOIN conversation_members member USING (conversation_id)
     WHERE message.id = $1 AND member.user_id = $2 AND ${buildVisibleMessageSql('message')}`,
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
