import type { Message } from '@townlane/contract';
import pg from 'pg';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';
import { buildVisibleMessageSql } from '../../db/visibilitySql';
import { MEMBERSHIP_SQL, type ReadState } from './memberQueries';

export interface MessageInput {
  conversationId: string;
  clientId: string;
  text?: string | null;
  imageUrl?: string | null;
}

interface InsertedMessage extends Message {
  recipientId: string;
  recipientReadState: ReadState;
  /** Set when the message is a business's first reply to an inquiry. */
  repliedBusinessId: string | null;
}

const MESSAGE_COLUMNS = `
  message.id, message.conversation_id AS "conversationId", message.sender_id AS "senderId",
  message.client_id AS "clientId", message.sequence_number AS "sequenceNumber", message.text,
  message.image_url AS "imageUrl", message.created_at AS "createdAt",
  message.hidden_reason AS "hiddenReason"`;

// $1 is the reader's id.
const IS_READABLE_SQL = `(message.sender_id = $1 OR (${buildVisibleMessageSql('message')}))`;

// Updating the conversations row locks it, so sequence numbers commit in order.
const INSERT_MESSAGE_SQL = `
  WITH conversation AS (
    UPDATE conversations
    SET last_sequence_number = last_sequence_number + 1,
      last_message_at = greatest(last_message_at, $6),
      inquired_at =
        CASE WHEN customer_id = $2 AND last_sequence_number = 0 THEN $6 ELSE inquired_at END,
      replied_at =
        coalesce(replied_at, CASE WHEN provider_id = $2 AND inquired_at IS NOT NULL THEN $6 END)
    WHERE id = $1
      AND (SELECT "refusalCode" IS NULL FROM (${MEMBERSHIP_SQL}) membership)
      AND NOT EXISTS (SELECT FROM messages WHERE sender_id = $2 AND client_id = $3)
    RETURNING last_sequence_number, last_message_at,
      CASE WHEN replied_at = $6 THEN business_id END AS replied_business_id
  ), message AS (
    INSERT INTO messages
      (conversation_id, sender_id, client_id, text, image_url, sequence_number, created_at)
    SELECT $1, $2, $3, $4, $5, last_sequence_number, last_message_at FROM conversation
    RETURNING *
  ), member AS (
    UPDATE conversation_members
    SET last_activity_at = conversation.last_message_at,
      unread_count = unread_count + (user_id <> $2)::integer,
      push_pending_since = CASE
        WHEN user_id <> $2 AND (unread_count = 0 OR push_pending_since IS NULL) THEN $6
        ELSE push_pending_since
      END,
      email_pending_since =
        CASE WHEN user_id <> $2 AND unread_count = 0 THEN $6 ELSE email_pending_since END
    FROM conversation
    WHERE conversation_id = $1
    RETURNING user_id, unread_count, last_read_sequence_number
  )
  SELECT ${MESSAGE_COLUMNS}, member.user_id AS "recipientId",
    json_build_object(
      'unreadCount', member.unread_count,
      'lastReadSequenceNumber', member.last_read_sequence_number
    ) AS "recipientReadState",
    conversation.replied_business_id AS "repliedBusinessId"
  FROM conversation, message, member
  WHERE member.user_id <> $2`;

/**
 * Checks the membership and stores the message in one round trip. Returns null, with nothing
 * stored, for a duplicate `clientId` and for a sender who may not write to the conversation.
 */
export async function insertMessage(
  db: Database,
  senderId: string,
  { conversationId, clientId, text, imageUrl }: MessageInput,
  now: Date,
): Promise<InsertedMessage | null> {
  try {
    // Named, because planning this statement costs more than running it.
    const result = await db.query<InsertedMessage>({
      name: 'insert_message',
      text: INSERT_MESSAGE_SQL,
      values: [conversationId, senderId, clientId, text, imageUrl, now],
    });
    return result.rows[0] ?? null;
  } catch (error) {
    const isConcurrentDuplicate =
      error instanceof pg.DatabaseError && error.constraint === 'messages_client_id_key';
    if (isConcurrentDuplicate) return null;
    throw error;
  }
}

export function findMessageByClientId(
  db: Database,
  senderId: string,
  clientId: string,
): Promise<Message | null> {
  return queryOptionalRow(
    db,
    `SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE sender_id = $1 AND client_id = $2`,
    [senderId, clientId],
  );
}

/** Newest first, from `maxSequenceNumber` down. */
export function listMessages(
  db: Database,
  readerId: string,
  range: { conversationId: string; maxSequenceNumber: number; limit: number },
): Promise<Message[]> {
  return queryRows(
    db,
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages message
     WHERE conversation_id = $2 AND sequence_number <= $3 AND ${IS_READABLE_SQL}
     ORDER BY sequence_number DESC
     LIMIT $4`,
    [readerId, range.conversationId, range.maxSequenceNumber, range.limit],
  );
}

/** The newest message that the reader may see in each of `conversationIds`. */
export function listLastMessages(
  db: Database,
  readerId: string,
  conversationIds: string[],
): Promise<Message[]> {
  return queryRows(
    db,
    `SELECT last_message.*
     FROM unnest($2::uuid[]) AS conversation (id), LATERAL (
       SELECT ${MESSAGE_COLUMNS}
       FROM messages message
       WHERE conversation_id = conversation.id AND ${IS_READABLE_SQL}
       ORDER BY sequence_number DESC
       LIMIT 1
     ) last_message`,
    [readerId, conversationIds],
  );
}
