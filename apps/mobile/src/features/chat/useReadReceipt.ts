import { focusManager } from '@tanstack/react-query';
import type { Conversation } from '@townlane/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from '@/runtime';

import { cacheReadPosition } from './cache/cacheUpdates';
import { useMessageQueue } from './chatStores';

/** Marks `conversation` read up to `sequenceNumber` while its screen is in the foreground. */
export function useReadReceipt(conversation: Conversation, sequenceNumber: number): void {
  const { queryClient } = useRuntime();
  const queue = useMessageQueue();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    const { unreadCount, lastReadSequenceNumber, lastMessage, peer } = conversation;
    const hasPeerMessage = unreadCount > 0 || lastMessage?.senderId === peer?.id;
    const hasUnread = hasPeerMessage && sequenceNumber > lastReadSequenceNumber;
    const isHistoryCurrent = sequenceNumber >= (lastMessage?.sequenceNumber ?? 0);
    if (!hasUnread || !isHistoryCurrent || !isScreenFocused || !isAppActive) return;
    queue.enqueueReadPosition(conversation.id, sequenceNumber);
    cacheReadPosition(queryClient, conversation, sequenceNumber);
  }, [conversation, isAppActive, isScreenFocused, queryClient, queue, sequenceNumber]);
}
