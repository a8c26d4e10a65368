import type { Message } from '@townlane/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { QueuedMessage } from './queue/queueStore';

export type DeliveryStatus = 'received' | 'waiting' | 'failed' | 'sent' | 'read';

/** A stored or a queued message. */
export interface TimelineMessage extends Omit<QueuedMessage, 'conversationId'> {
  /** Null until the server has stored it. */
  id: string | null;
  status: DeliveryStatus;
  hiddenReason: string | null;
}

export interface TimelineItem {
  /** Stays the same when a queued message is acknowledged. */
  key: string;
  message: TimelineMessage;
  startsDay: boolean;
  /** True for the first of consecutive messages from one member. */
  startsGroup: boolean;
  startsUnread: boolean;
}

interface TimelineInput {
  userId: string | null;
  /** Newest first. */
  storedMessages: Message[];
  /** Oldest first. */
  queuedMessages: QueuedMessage[];
  peerReadSequenceNumber: number;
  /** The read position when the screen opened, or null if nothing was unread. */
  unreadAfterSequenceNumber: number | null;
}

function convertStoredMessage(message: Message, input: TimelineInput): TimelineMessage {
  const ownStatus = message.sequenceNumber <= input.peerReadSequenceNumber ? 'read' : 'sent';
  const status = message.senderId === input.userId ? ownStatus : 'received';
  return { ...message, status, imageKey: null, failureMessage: null };
}

function convertQueuedMessage(message: QueuedMessage): TimelineMessage {
  const status = message.failureMessage ? 'failed' : 'waiting';
  return { ...message, status, id: null, hiddenReason: null };
}

/** Returns the items newest first, as an inverted list takes them. */
export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { userId, storedMessages, queuedMessages, unreadAfterSequenceNumber } = input;
  // A message whose ack was lost is both stored and still queued.
  const storedClientIds = new Set(storedMessages.map((message) => message.clientId));
  const unsentMessages = queuedMessages.filter(({ clientId }) => !storedClientIds.has(clientId));
  const firstUnreadMessage = storedMessages.findLast(
    ({ senderId, sequenceNumber }) =>
      senderId !== userId && sequenceNumber > (unreadAfterSequenceNumber ?? Infinity),
  );

  const messages = [
    ...unsentMessages.reverse().map(convertQueuedMessage),
    ...storedMessages.map((message) => convertStoredMessage(message, input)),
  ];
  return messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    const isReceived = message.status === 'received';
    return {
      key: `${isReceived ? 'peer' : 'own'}:${message.clientId}`,
      message,
      startsDay:
        !olderMessage || differenceInCalendarDays(message.createdAt, olderMessage.createdAt) > 0,
      startsGroup: isReceived !== (olderMessage?.status === 'received'),
      startsUnread: olderMessage !== undefined && message.id === firstUnreadMessage?.id,
    };
  });
}
