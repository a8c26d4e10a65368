import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Drafts } from './draftStore';
import type { MessageQueue } from './queue/MessageQueue';
import type { QueuedMessage } from './queue/queueStore';

export interface ChatStores {
  queue: MessageQueue;
  draftStore: StoreApi<Drafts>;
}

export const ChatStoresContext = createContext<ChatStores | null>(null);

function useChatStores(): ChatStores {
  const stores = use(ChatStoresContext);
  if (!stores) throw new Error('useChatStores must be called inside <ChatProvider>');
  return stores;
}

export function useMessageQueue(): MessageQueue {
  return useChatStores().queue;
}

/** Oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useStore(
    useMessageQueue().store,
    useShallow(({ messages }) =>
      messages.filter((message) => message.conversationId === conversationId),
    ),
  );
}

/** Counts the waiting and the failed messages, which a sign-out would delete. */
export function useUnsentMessageCount(): number {
  return useStore(useMessageQueue().store, ({ messages }) => messages.length);
}

export function useDraft(
  conversationId: string,
): [draft: string, setDraft: (text: string) => void] {
  const { draftStore } = useChatStores();
  const draft = useStore(draftStore, (drafts) => drafts[conversationId] ?? '');
  return [draft, (text) => draftStore.setState({ [conversationId]: text || undefined })];
}
