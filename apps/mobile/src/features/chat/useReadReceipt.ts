import type { Conversation } from '@townlane/contract';
import { useEffect } from 'react';

import { useIsScreenActive } from '@/lib';
import { useRuntime } from '@/runtime';

import { cacheReadPosition } from './cache/cacheUpdates';
import { useMessageQueue } from './chatStores';

/** Marks `conversation` read up to `sequenceNumber` while its screen is in the foreground. */
export function useReadReceipt(conversation: Conversation, sequenceNumber: number): void {
  const { queryClient } = useRuntime();
  const queue = useMessageQueue();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    const { unreadCount, lastReadSequenceNumber, lastMessage, peer } = conversation;
    const hasPeerMessage = unreadCount > 0 || lastMessage?.senderId === peer?.id;
    const hasUnread = hasPeerMessage && sequenceNumber > lastReadSequenceNumber;
    const isHistoryCurrent = sequenceNumber >= (lastMessage?.sequenceNumber ?? 0);
    if (!hasUnread || !isHistoryCurrent || !isScreenActive) return;
    queue.enqueueReadPosition(conversation.id, sequenceNumber);
    cacheReadPosition(queryClient, conversation, sequenceNumber);
  }, [conversation, isScreenActive, queryClient, queue, sequenceNumber]);
}
