import type { Conversation, UnreadMessageCount } from '@townlane/contract';

import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';
import { buildVisibleMessageSql } from '../../db/visibilitySql';

export type ReadState = Pick<Conversation, 'unreadCount' | 'lastReadSequenceNumber'>;

export interface Membership {
  /** Null once the other member is purged. */
  peerId: string | null;
  lastSequenceNumber: number;
  /** Why the member cannot write to the conversation. */
  refusalCode: 'recipient_unavailable' | 'blocked' | null;
}

/** Selects the `Membership` of user $2 in conversation $1, or no row for a non-member. */
export const MEMBERSHIP_SQL = `
  SELECT peer.id AS "peerId", conversation.last_sequence_number AS "lastSequenceNumber",
    CASE
      WHEN peer.is_active IS NOT TRUE THEN 'recipient_unavailable'
      WHEN EXISTS (SELECT FROM blocked_pairs WHERE user_id = $2 AND other_user_id = peer.id)
        THEN 'blocked'
    END AS "refusalCode"
  FROM conversations conversation
  LEFT JOIN users peer ON peer.id = CASE
    WHEN conversation.customer_id = $2 THEN conversation.provider_id
    ELSE conversation.customer_id
  END
  WHERE conversation.id = $1 AND $2 IN (conversation.customer_id, conversation.provider_id)`;

export function findMembership(
  db: Database,
  conversationId: string,
  userId: string,
): Promise<Membership | null> {
  return queryOptionalRow(db, MEMBERSHIP_SQL, [conversationId, userId]);
}

export async function listConversationIds(db: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT conversation_id AS id FROM conversation_members WHERE user_id = $1',
    [userId],
  );
  return rows.map((row) => row.id);
}

/** Adds a conversation without messages to the member's list. */
export async function initializeLastActivity(
  db: Database,
  conversationId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE conversation_members SET last_activity_at = $3
     WHERE conversation_id = $1 AND user_id = $2 AND last_activity_at IS NULL`,
    [conversationId, userId, now],
  );
}

// An earlier statement must lock out concurrent sends, or this count could miss one.
const UNREAD_COUNT_SQL = `(
  SELECT count(*) FROM messages message
  WHERE message.conversation_id = member.conversation_id AND message.sender_id <> member.user_id
    AND message.sequence_number > member.last_read_sequence_number
    AND ${buildVisibleMessageSql('message')}
)`;

/** Returns the members who have the conversations in their list. `db` must be a transaction. */
export async function recountUnreadMessages(
  db: Database,
  conversationIds: string[],
): Promise<{ conversationId: string; userId: string }[]> {
  await db.query('SELECT FROM conversations WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    conversationIds,
  ]);
  return queryRows(
    db,
    `UPDATE conversation_members member SET unread_count = ${UNREAD_COUNT_SQL}
     WHERE conversation_id = ANY($1) AND last_activity_at IS NOT NULL
     RETURNING conversation_id AS "conversationId", user_id AS "userId"`,
    [conversationIds],
  );
}

/** Never moves the position back. `db` must be a transaction. */
export async function advanceReadPosition(
  db: Database,
  conversationId: string,
  userId: string,
  sequenceNumber: number,
): Promise<ReadState> {
  await db.query(
    `UPDATE conversation_members
     SET last_read_sequence_number = greatest(last_read_sequence_number, $3)
     WHERE conversation_id = $1 AND user_id = $2`,
    [conversationId, userId, sequenceNumber],
  );
  return queryRow(
    db,
    `UPDATE conversation_members member SET unread_count = ${UNREAD_COUNT_SQL}
     WHERE conversation_id = $1 AND user_id = $2
     RETURNING last_read_sequence_number AS "lastReadSequenceNumber",
       unread_count AS "unreadCount"`,
    [conversationId, userId],
  );
}

export function countUnreadMessages(db: Database, userId: string): Promise<UnreadMessageCount> {
  return queryRow(
    db,
    `SELECT coalesce(sum(unread_count), 0) AS "unreadCount"
     FROM conversation_members
     WHERE user_id = $1`,
    [userId],
  );
}
