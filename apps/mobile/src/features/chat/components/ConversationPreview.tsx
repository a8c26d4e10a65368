import type { Conversation } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth';
import { Icon, Text } from '@/ui';

import { buildTimeline } from '../buildTimeline';
import { useDraft, useQueuedMessages } from '../chatStores';
import { DeliveryIcon } from './DeliveryIcon';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** One line: the draft, or the newest message with its delivery status. */
export function ConversationPreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, lastMessage, unreadCount, peerReadSequenceNumber } = conversation;
  const userId = useCurrentUser()?.id ?? null;
  const queuedMessages = useQueuedMessages(id);
  const [draft] = useDraft(id);
  const isUnread = unreadCount > 0;

  if (draft.trim() && !isUnread) {
    return (
      <Text variant="detail" color="secondary" numberOfLines={1} className="flex-1">
        <Text weight="semibold" color="highlight">
          Draft:{' '}
        </Text>
        {collapseWhitespace(draft)}
      </Text>
    );
  }

  const message = buildTimeline({
    userId,
    storedMessages: lastMessage ? [lastMessage] : [],
    queuedMessages: isUnread ? [] : queuedMessages,
    peerReadSequenceNumber,
    unreadAfterSequenceNumber: null,
  })[0]?.message;

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {message ? (
        <DeliveryIcon
          status={message.status}
          color={message.status === 'failed' ? 'error' : 'subtle'}
        />
      ) : null}
      {message?.text === null ? <Icon name="image-outline" size={15} color="secondary" /> : null}
      <Text
        variant="detail"
        weight={isUnread ? 'semibold' : 'regular'}
        color={isUnread ? 'main' : 'secondary'}
        numberOfLines={1}
        className="flex-1"
      >
        {message ? collapseWhitespace(message.text ?? 'Photo') : 'No messages yet'}
      </Text>
    </View>
  );
}
