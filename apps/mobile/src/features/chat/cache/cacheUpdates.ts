import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Conversation, Message, Page } from '@townlane/contract';

import { getPagedItems, refreshQuery } from '@/api';

import { chatKeys } from '../api';
import { addLiveMessages, hasMissedMessages, type History } from './history';

type ConversationPages = InfiniteData<Page<Conversation>>;

function findListedConversation(queryClient: QueryClient, id: string): Conversation | undefined {
  const data = queryClient.getQueryData<ConversationPages>(chatKeys.conversationList);
  return getPagedItems(data).find((conversation) => conversation.id === id);
}

/** Moves a conversation with new activity to the top. */
function replaceInPages(
  data: ConversationPages,
  previous: Conversation,
  next: Conversation,
): ConversationPages {
  const hasNewActivity = next.lastActivityAt > previous.lastActivityAt;
  const pages = data.pages.map((page, index) => {
    if (!hasNewActivity) {
      return { ...page, items: page.items.map((item) => (item.id === next.id ? next : item)) };
    }
    const otherItems = page.items.filter((item) => item.id !== next.id);
    return { ...page, items: index === 0 ? [next, ...otherItems] : otherItems };
  });
  return { ...data, pages };
}

/** Applies `applyChange` to the conversation in both the list and its own query. */
export function updateConversation(
  queryClient: QueryClient,
  id: string,
  applyChange: (conversation: Conversation) => Conversation,
): void {
  const detailKey = chatKeys.conversation(id);
  queryClient.setQueryData<Conversation>(
    detailKey,
    (conversation) => conversation && applyChange(conversation),
  );
  if (queryClient.isFetching({ queryKey: detailKey })) void refreshQuery(queryClient, detailKey);

  const listKey = chatKeys.conversationList;
  const listed = findListedConversation(queryClient, id);
  if (listed) {
    queryClient.setQueryData<ConversationPages>(
      listKey,
      (data) => data && replaceInPages(data, listed, applyChange(listed)),
    );
  }
  if (!listed || queryClient.isFetching({ queryKey: listKey }))
    void refreshQuery(queryClient, listKey);
}

export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId, sequenceNumber, createdAt } = message;
  const historyKey = chatKeys.history(conversationId);
  const history = queryClient.setQueryData<History>(historyKey, (data) =>
    addLiveMessages(data, [message]),
  );
  if (hasMissedMessages(history)) void refreshQuery(queryClient, historyKey);

  updateConversation(queryClient, conversationId, (conversation) => {
    if (sequenceNumber <= (conversation.lastMessage?.sequenceNumber ?? 0)) return conversation;
    return {
      ...conversation,
      lastMessage: message,
      lastMessageAt: createdAt,
      lastActivityAt: createdAt,
    };
  });
}

/** Clears the badges before the server confirms, and so also while offline. */
export function cacheReadPosition(
  queryClient: QueryClient,
  conversation: Conversation,
  sequenceNumber: number,
): void {
  queryClient.setQueryData<number>(
    chatKeys.unreadCount,
    (count) => count && Math.max(count - conversation.unreadCount, 0),
  );
  updateConversation(queryClient, conversation.id, (cached) => ({
    ...cached,
    unreadCount: 0,
    lastReadSequenceNumber: sequenceNumber,
  }));
}
