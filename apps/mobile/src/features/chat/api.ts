import type {
  BlockedUser,
  Conversation,
  ConversationSubject,
  MessagePage,
  Page,
  UnreadMessageCount,
} from '@townlane/contract';

import type { ApiClient } from '@/api';

const MESSAGE_PAGE_SIZE = 40;

export const chatKeys = {
  conversationList: ['conversations', 'list'] as const,
  conversationDetails: ['conversations', 'detail'] as const,
  conversation: (id: string) => ['conversations', 'detail', id] as const,
  unreadCount: ['conversations', 'unreadCount'] as const,
  history: (conversationId: string) => ['messages', conversationId] as const,
  blockedUsers: ['blocks'] as const,
};

export function openConversation(
  api: ApiClient,
  subject: ConversationSubject,
): Promise<Conversation> {
  return api.post('/conversations', subject);
}

export function fetchConversations(api: ApiClient, cursor?: string): Promise<Page<Conversation>> {
  return api.get('/conversations', { cursor });
}

export function fetchConversation(api: ApiClient, id: string): Promise<Conversation> {
  return api.get(`/conversations/${id}`);
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  const { unreadCount } = await api.get<UnreadMessageCount>('/conversations/unread-count');
  return unreadCount;
}

export function fetchMessages(
  api: ApiClient,
  conversationId: string,
  cursor?: string,
): Promise<MessagePage> {
  return api.get(`/conversations/${conversationId}/messages`, { cursor, limit: MESSAGE_PAGE_SIZE });
}

export function fetchBlockedUsers(api: ApiClient, cursor?: string): Promise<Page<BlockedUser>> {
  return api.get('/blocks', { cursor });
}

export function setUserBlocked(api: ApiClient, userId: string, isBlocked: boolean): Promise<void> {
  return isBlocked ? api.put(`/blocks/${userId}`) : api.delete(`/blocks/${userId}`);
}
