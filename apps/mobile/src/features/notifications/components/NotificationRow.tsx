import { TOPIC_BY_NOTIFICATION_TYPE, type UserNotification } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPrice, formatTimeAgo } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Cover, IconCircle, Text, TouchableCard } from '@/ui';

import { getTypeDefinition } from '../notificationTypes';

interface NotificationRowProps {
  notification: UserNotification;
  now: Date;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps): ReactNode {
  const { id, type, title, body, price, imageUrl, isRead, createdAt } = notification;
  const { icon, tone } = getTypeDefinition(type);
  const hasLargeText = useHasLargeText();
  // A moderator's reason is shown whole.
  const bodyLineCount = TOPIC_BY_NOTIFICATION_TYPE[type] === 'moderation' ? undefined : 2;

  return (
    <TouchableCard onPress={onPress} className="flex-row items-start gap-3 p-3.5">
      <View>
        <IconCircle icon={icon} tone={tone} />
        {isRead ? null : (
          <View
            role="img"
            aria-label="Unread"
            className="absolute -right-0.5 -top-0.5 size-3.5 rounded-full border-2 border-card bg-highlight"
          />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight={isRead ? 'medium' : 'bold'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="detail" color="secondary" numberOfLines={bodyLineCount}>
          {price ? (
            <Text weight="semibold" color="main">
              {`${formatPrice(price.amount, price.currency)} · `}
            </Text>
          ) : null}
          {body}
        </Text>
        <Text
          variant="meta"
          weight={isRead ? 'regular' : 'semibold'}
          color={isRead ? 'subtle' : 'highlight'}
        >
          {formatTimeAgo(createdAt, now)}
        </Text>
      </View>
      {imageUrl && !hasLargeText ? (
        <Cover url={imageUrl} illustration="bell" gradientKey={id} className="size-14 rounded-sm" />
      ) : null}
    </TouchableCard>
  );
}
