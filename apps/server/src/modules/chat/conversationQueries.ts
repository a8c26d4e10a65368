import type { Conversation } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRows, type Database } from '../../db/query';
import { buildConversationSql } from './conversationSql';

export type ConversationRow = Omit<Conversation, 'lastMessage' | 'depositAdvice'>;

/** Returns null when `userId` is not a member. */
export function findConversation(
  db: Database,
  userId: string,
  conversationId: string,
  now: Date,
): Promise<ConversationRow | null> {
  const membersSql =
    'SELECT * FROM conversation_members WHERE user_id = $1 AND conversation_id = $3';
  return queryOptionalRow(db, buildConversationSql(membersSql), [userId, now, conversationId]);
}

export function listConversations(
  db: Database,
  userId: string,
  page: { after: TimeKeyset | null; limit: number },
  now: Date,
): Promise<ConversationRow[]> {
  const rangeCondition = page.after
    ? '(last_activity_at, conversation_id) < ($4, $5)'
    : 'last_activity_at IS NOT NULL';
  const membersSql = `
    SELECT * FROM conversation_members
    WHERE user_id = $1 AND ${rangeCondition}
    ORDER BY last_activity_at DESC, conversation_id DESC
    LIMIT $3`;
  return queryRows(db, buildConversationSql(membersSql), [
    userId,
    now,
    page.limit,
    ...(page.after ?? []),
  ]);
}
