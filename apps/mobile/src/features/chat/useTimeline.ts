import type { Conversation, Message, MessagePage } from '@townlane/contract';
import { useMemo, useState } from 'react';

import { getPagedItems, type PagedQuery } from '@/api';
import { useDataOwnerId } from '@/auth';

import { buildTimeline, type TimelineItem } from './buildTimeline';
import { getLatestSequenceNumber } from './cache/history';
import { useQueuedMessages } from './chatStores';
import { useHistory } from './hooks';
import { useReadReceipt } from './useReadReceipt';

interface Timeline {
  items: TimelineItem[];
  history: PagedQuery<Message, MessagePage>;
}

/** The stored and queued messages of an open conversation. It also marks them read. */
export function useTimeline(conversation: Conversation): Timeline {
  const { id, lastMessage, unreadCount, lastReadSequenceNumber, peerReadSequenceNumber } =
    conversation;
  const userId = useDataOwnerId();
  const history = useHistory(id);
  const queuedMessages = useQueuedMessages(id);
  const [unreadAfterSequenceNumber] = useState(unreadCount > 0 ? lastReadSequenceNumber : null);
  const { data } = history;

  useReadReceipt(conversation, getLatestSequenceNumber(data));

  const items = useMemo(() => {
    const storedMessages = !data && lastMessage ? [lastMessage] : getPagedItems(data);
    return buildTimeline({
      userId,
      storedMessages,
      queuedMessages,
      peerReadSequenceNumber,
      unreadAfterSequenceNumber,
    });
  }, [
    data,
    lastMessage,
    peerReadSequenceNumber,
    queuedMessages,
    unreadAfterSequenceNumber,
    userId,
  ]);

  return { items, history };
}
