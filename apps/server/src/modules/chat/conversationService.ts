import {
  getDepositAdvice,
  type Conversation,
  type ConversationSubject,
  type Message,
  type Page,
  type PageQuery,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import type { Database } from '../../db/query';
import { consumeDailyCap } from '../../rateLimits';
import { isBlockedPair } from '../blocks';
import { publishEvents } from '../realtime';
import { findConversation, listConversations, type ConversationRow } from './conversationQueries';
import { initializeLastActivity, recountUnreadMessages } from './memberQueries';
import { listLastMessages } from './messageQueries';
import {
  findConversationId,
  insertConversation,
  resolveSubject,
  type ResolvedSubject,
} from './subjectQueries';

function completeConversation(row: ConversationRow, lastMessages: Message[]): Conversation {
  const { id, role, listing } = row;
  return {
    ...row,
    depositAdvice: role === 'customer' && listing ? getDepositAdvice(listing.kind) : null,
    lastMessage: lastMessages.find((message) => message.conversationId === id) ?? null,
  };
}

export async function getConversation(
  { db, now }: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const row = await findConversation(db, userId, conversationId, now);
  if (!row) throw new ApiError('not_found');
  return completeConversation(row, await listLastMessages(db, userId, [conversationId]));
}

export async function getConversationPage(
  { db, now }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listConversations(db, userId, { after, limit: limit + 1 }, now);
  const page = createPage(rows, limit, (row) => [row.lastActivityAt, row.id]);
  const conversationIds = page.items.map((row) => row.id);
  const lastMessages = await listLastMessages(db, userId, conversationIds);
  return { ...page, items: page.items.map((row) => completeConversation(row, lastMessages)) };
}

async function createConversation(
  context: Context,
  userId: string,
  subject: ResolvedSubject,
): Promise<string> {
  const { db, now } = context;
  const { customerId, providerId } = subject;
  if (!subject.isVisible) throw new ApiError('not_found');
  if (providerId === null) throw new ApiError('business_unclaimed');
  if (providerId === customerId) {
    if (subject.subjectType === 'listing') throw new ApiError('own_listing');
    throw new ApiError('own_business', { message: 'This is your own business.' });
  }
  if (subject.isClosed) throw new ApiError('request_closed');
  if (await isBlockedPair(db, customerId, providerId)) throw new ApiError('blocked');

  await consumeDailyCap(context, userId, 'conversations');
  await insertConversation(db, subject, now);
  const conversationId = await findConversationId(db, subject);
  if (!conversationId) throw new ApiError('write_conflict');
  return conversationId;
}

/** Returns the user's conversation about `input`, and creates it if there is none. */
export async function openConversation(
  context: Context,
  userId: string,
  input: ConversationSubject,
): Promise<Conversation> {
  const subject = await resolveSubject(context.db, userId, input, context.now);
  if (!subject || ![subject.customerId, subject.providerId].includes(userId)) {
    throw new ApiError('not_found');
  }

  const conversationId =
    (await findConversationId(context.db, subject)) ??
    (await createConversation(context, userId, subject));
  await initializeLastActivity(context.db, conversationId, userId, context.now);
  return getConversation(context, userId, conversationId);
}

/**
 * Corrects the members' unread counts, and makes their apps fetch the conversations again. Call it
 * in the transaction that changed which of their messages are visible.
 */
export async function refreshConversations(db: Database, conversationIds: string[]): Promise<void> {
  const members = await recountUnreadMessages(db, conversationIds);
  await publishEvents(
    db,
    members.map(({ conversationId, userId }) => ({
      type: 'frame',
      userIds: [userId],
      frame: { type: 'conversation.changed', conversationId },
    })),
  );
}
