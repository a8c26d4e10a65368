import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/ui';

import type { TimelineItem, TimelineMessage } from '../buildTimeline';
import { useMessageQueue } from '../chatStores';
import { formatMessageDay } from '../formatConversation';
import { MessageBubble, type MessageCallbacks } from './MessageBubble';

function UnreadSeparator(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="h-px flex-1 bg-outline" />
      <Text variant="caption" weight="semibold" color="highlight">
        New messages
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}

function FailureActions({ message }: { message: TimelineMessage }): ReactNode {
  const queue = useMessageQueue();
  return (
    <View className="items-end">
      <Text role="alert" variant="meta" color="error" className="text-right">
        {message.failureMessage}
      </Text>
      <View className="-mr-4 flex-row">
        <Button
          label="Discard"
          variant="destructiveText"
          size="small"
          onPress={() => queue.removeMessage(message.clientId)}
        />
        <Button
          label="Retry"
          variant="text"
          size="small"
          onPress={() => queue.retryMessage(message.clientId)}
        />
      </View>
    </View>
  );
}

interface TimelineRowProps extends MessageCallbacks {
  item: TimelineItem;
  now: Date;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  now,
  ...callbacks
}: TimelineRowProps): ReactNode {
  const { message, startsDay, startsGroup, startsUnread } = item;
  return (
    <View className={`gap-1 px-4 ${startsGroup ? 'pt-2.5' : 'pt-1'}`}>
      {startsDay ? (
        <Text
          role="heading"
          variant="meta"
          weight="medium"
          color="subtle"
          className="py-2 text-center"
        >
          {formatMessageDay(message.createdAt, now)}
        </Text>
      ) : null}
      {startsUnread ? <UnreadSeparator /> : null}
      <MessageBubble message={message} {...callbacks} />
      {message.hiddenReason ? (
        <Text variant="meta" color="error" className="text-right">
          Hidden by a moderator: {message.hiddenReason}
        </Text>
      ) : null}
      {message.status === 'failed' ? <FailureActions message={message} /> : null}
    </View>
  );
});
