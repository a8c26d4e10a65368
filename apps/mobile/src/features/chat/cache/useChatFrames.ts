import { refreshQuery } from '@/api';
import { useRuntime } from '@/runtime';
import { useSocketConnect, useSocketFrame } from '@/socket';

import { chatKeys } from '../api';
import type { MessageQueue } from '../queue/MessageQueue';
import { cacheMessage, updateConversation } from './cacheUpdates';

/** Keeps the cached conversations and histories current. */
export function useChatFrames(queue: MessageQueue): void {
  const { queryClient } = useRuntime();

  useSocketConnect(() => {
    void refreshQuery(queryClient, ['conversations']);
    void refreshQuery(queryClient, ['messages']);
  });

  useSocketFrame('message.new', ({ message }) => cacheMessage(queryClient, message));

  useSocketFrame('unread', ({ conversationId, unreadCount, lastReadSequenceNumber }) => {
    queue.confirmReadPosition(conversationId, lastReadSequenceNumber);
    updateConversation(queryClient, conversationId, (conversation) => {
      const isOutdated = lastReadSequenceNumber < conversation.lastReadSequenceNumber;
      return isOutdated ? conversation : { ...conversation, unreadCount, lastReadSequenceNumber };
    });
    void refreshQuery(queryClient, chatKeys.unreadCount);
  });

  useSocketFrame('read', ({ conversationId, sequenceNumber }) =>
    updateConversation(queryClient, conversationId, (conversation) => ({
      ...conversation,
      peerReadSequenceNumber: Math.max(conversation.peerReadSequenceNumber, sequenceNumber),
    })),
  );

  useSocketFrame('subject.changed', () => void refreshQuery(queryClient, ['conversations']));

  useSocketFrame('conversation.changed', ({ conversationId }) => {
    void refreshQuery(queryClient, ['conversations']);
    // A history that no screen shows would otherwise keep a hidden message until it is opened.
    queryClient.removeQueries({ queryKey: chatKeys.history(conversationId), type: 'inactive' });
    void refreshQuery(queryClient, chatKeys.history(conversationId));
  });
}
