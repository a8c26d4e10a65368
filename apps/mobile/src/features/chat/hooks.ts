import {
  replaceEqualDeep,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BlockedUser, Conversation, Message, MessagePage } from '@townlane/contract';

import { invalidateScopes, usePagedQuery, type PagedQuery } from '@/api';
import { useCurrentUser, useWriteGuard } from '@/auth';
import { showToast } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import {
  chatKeys,
  fetchBlockedUsers,
  fetchConversation,
  fetchConversations,
  fetchMessages,
  fetchUnreadCount,
  setUserBlocked,
} from './api';
import { addLiveMessages, type History } from './cache/history';

/** Applying a frame marks a query fresh even if earlier frames were missed, hence no stale time. */
function useLiveQueryOptions(): { enabled: boolean; staleTime: number } {
  return { enabled: useCurrentUser() !== null, staleTime: 0 };
}

/** Keeps the messages that arrived on the socket while the pages were being fetched. */
function mergeHistory(previous: unknown, fetched: unknown): unknown {
  const previousMessages = (previous as History | undefined)?.pages[0]?.items ?? [];
  return replaceEqualDeep(previous, addLiveMessages(fetched as History, previousMessages));
}

export function useConversations(): PagedQuery<Conversation> {
  const api = useApi();
  return usePagedQuery({
    ...useLiveQueryOptions(),
    queryKey: chatKeys.conversationList,
    fetchPage: (cursor) => fetchConversations(api, cursor),
  });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  const api = useApi();
  return useQuery({
    ...useLiveQueryOptions(),
    queryKey: chatKeys.conversation(id),
    queryFn: () => fetchConversation(api, id),
  });
}

/** A refetch reloads the pages from the newest down, so any number of missed messages leaves no gap. */
export function useHistory(conversationId: string): PagedQuery<Message, MessagePage> {
  const api = useApi();
  return usePagedQuery({
    ...useLiveQueryOptions(),
    queryKey: chatKeys.history(conversationId),
    fetchPage: (cursor) => fetchMessages(api, conversationId, cursor),
    structuralSharing: mergeHistory,
  });
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const options = useLiveQueryOptions();
  const query = useQuery({
    ...options,
    queryKey: chatKeys.unreadCount,
    queryFn: () => fetchUnreadCount(api),
  });
  return options.enabled ? (query.data ?? 0) : 0;
}

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  const api = useApi();
  return usePagedQuery({
    queryKey: chatKeys.blockedUsers,
    fetchPage: (cursor) => fetchBlockedUsers(api, cursor),
    enabled: useCurrentUser() !== null,
  });
}

interface BlockChange {
  userId: string;
  name: string;
  isBlocked: boolean;
}

export function useSetUserBlocked(): (change: BlockChange) => void {
  const { api, queryClient } = useRuntime();
  const guardWrite = useWriteGuard();
  const { mutate } = useMutation({
    mutationFn: ({ userId, isBlocked }: BlockChange) => setUserBlocked(api, userId, isBlocked),
    onSuccess(_result, { name, isBlocked }) {
      invalidateScopes(queryClient, [
        'blocks',
        'conversations',
        'quotes',
        'dashboard',
        'notifications',
      ]);
      showToast('success', `${name} is ${isBlocked ? 'blocked' : 'unblocked'}.`);
    },
  });
  return (change) => guardWrite(() => mutate(change));
}
