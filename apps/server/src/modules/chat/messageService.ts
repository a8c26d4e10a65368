import {
  sequenceNumberSchema,
  type Message,
  type MessagePage,
  type PageQuery,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor } from '../../db/pagination';
import type { Database } from '../../db/query';
import { replaceAttachments } from '../uploads';
import {
  advanceReadPosition,
  findMembership,
  type Membership,
  type ReadState,
} from './memberQueries';
import {
  findMessageByClientId,
  insertMessage,
  listMessages,
  type MessageInput,
} from './messageQueries';

interface StoredMessage {
  message: Message;
  recipientId: string;
  recipientReadState: ReadState;
  repliedBusinessId: string | null;
}

interface ReadResult {
  readState: ReadState;
  /** Null when the other member must not be told. */
  peerId: string | null;
}

export async function getMembership(
  db: Database,
  conversationId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(db, conversationId, userId);
  if (!membership) throw new ApiError('not_found');
  return membership;
}

/**
 * Returns null when nothing was stored; `getDuplicateMessage` then tells why. A text message is
 * one statement. For an image, `context.db` must be a transaction.
 */
export async function storeMessage(
  { db, now }: Context,
  senderId: string,
  input: MessageInput,
): Promise<StoredMessage | null> {
  const row = await insertMessage(db, senderId, input, now);
  if (!row) return null;

  const { recipientId, recipientReadState, repliedBusinessId, ...message } = row;
  const { id, imageUrl } = message;
  if (imageUrl) await replaceAttachments(db, senderId, { type: 'message', id }, { imageUrl });
  return { message, recipientId, recipientReadState, repliedBusinessId };
}

/** Returns the stored message that `input` repeats, or throws the reason that it was refused. */
export async function getDuplicateMessage(
  db: Database,
  senderId: string,
  input: MessageInput,
): Promise<Message> {
  const message = await findMessageByClientId(db, senderId, input.clientId);
  if (message) return message;

  const { refusalCode } = await getMembership(db, input.conversationId, senderId);
  throw new ApiError(refusalCode ?? 'write_conflict');
}

/** `context.db` must be a transaction. */
export async function markConversationRead(
  { db }: Context,
  userId: string,
  conversationId: string,
  sequenceNumber: number,
): Promise<ReadResult> {
  const { peerId, refusalCode, lastSequenceNumber } = await getMembership(
    db,
    conversationId,
    userId,
  );
  const boundedSequenceNumber = Math.min(sequenceNumber, lastSequenceNumber);
  const readState = await advanceReadPosition(db, conversationId, userId, boundedSequenceNumber);
  return { readState, peerId: refusalCode ? null : peerId };
}

export async function getMessagePage(
  { db }: Context,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<MessagePage> {
  const { lastSequenceNumber } = await getMembership(db, conversationId, userId);
  const maxSequenceNumber = parseCursor(cursor, sequenceNumberSchema) ?? lastSequenceNumber;
  const messages = await listMessages(db, userId, {
    conversationId,
    maxSequenceNumber,
    limit: limit + 1,
  });
  const page = createPage(messages, limit, (message) => message.sequenceNumber - 1);
  return { ...page, lastSequenceNumber };
}
