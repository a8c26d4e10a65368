import type { QueryClient } from '@tanstack/react-query';
import type { Conversation, ConversationSubject } from '@townlane/contract';

import { getPagedItems } from '@/api';

import { chatKeys } from '../api';

function hasSubject(conversation: Conversation, subject: ConversationSubject): boolean {
  if ('listingId' in subject) return conversation.listingId === subject.listingId;
  if (conversation.businessId !== subject.businessId) return false;
  return 'requestId' in subject
    ? conversation.requestId === subject.requestId
    : conversation.subjectType === 'business';
}

/** Searches the opened conversations, and then the list. */
export function findCachedConversation(
  queryClient: QueryClient,
  subject: ConversationSubject,
): Conversation | undefined {
  const openedConversations = queryClient
    .getQueriesData<Conversation>({ queryKey: chatKeys.conversationDetails })
    .flatMap(([, conversation]) => conversation ?? []);
  const listedConversations = getPagedItems<Conversation>(
    queryClient.getQueryData(chatKeys.conversationList),
  );
  return [...openedConversations, ...listedConversations].find((conversation) =>
    hasSubject(conversation, subject),
  );
}
