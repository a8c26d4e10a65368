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

export async function listMemberIds(db: Database, conversationId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    db,
    'SELECT user_id AS "userId" FROM conversation_members WHERE conversation_id = $1',
    [conversationId],
  );
  return rows.map((row) => row.userId);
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

// An earlier statement must lock out concurrent sends, or this one's snapshot could miss one.
const RECOUNT_UNREAD_SQL = `
  UPDATE conversation_members member
  SET unread_count = (
    SELECT count(*) FROM messages message
    WHERE message.conversation_id = $1 AND message.sender_id <> member.user_id
      AND message.sequence_number > member.last_read_sequence_number
      AND ${buildVisibleMessageSql('message')}
  )
  WHERE conversation_id = $1`;

/** Call it in the transaction that hides or restores a message. */
export async function recountUnreadMessages(db: Database, conversationId: string): Promise<void> {
  // A send locks the conversation before its members.
  await db.query('SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE', [conversationId]);
  await db.query(RECOUNT_UNREAD_SQL, [conversationId]);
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
    `${RECOUNT_UNREAD_SQL} AND user_id = $2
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
