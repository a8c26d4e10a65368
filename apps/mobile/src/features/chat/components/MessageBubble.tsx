import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '@/device';
import { formatTimestamp } from '@/lib';
import type { ColorName } from '@/theme';
import { Cover, Text, Touchable } from '@/ui';

import type { TimelineMessage } from '../buildTimeline';
import { DELIVERY_LABELS, DeliveryIcon } from './DeliveryIcon';

const APPEARANCES = {
  received: { className: 'bg-card', textColor: 'main', metaColor: 'subtle' },
  own: { className: 'bg-primary', textColor: 'onPrimary', metaColor: 'onPrimary' },
  failed: { className: 'bg-errorTint', textColor: 'main', metaColor: 'error' },
} as const;

// A screen reader has no long press, so the options are also a named action.
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

export interface MessageCallbacks {
  onOpenOptions: (message: TimelineMessage) => void;
  onOpenImage: (url: string) => void;
}

function getAccessibilityLabel({ id, text, status, createdAt }: TimelineMessage): string {
  const time = id ? [formatTimestamp(createdAt, 'time')] : [];
  return [text ?? 'Photo', ...time, DELIVERY_LABELS[status]].join(', ');
}

function MessageMeta({
  message,
  color,
}: {
  message: TimelineMessage;
  color: ColorName;
}): ReactNode {
  const { id, status, createdAt } = message;
  return (
    <View className="flex-row items-center gap-1 self-end">
      <Text variant="caption" color={color}>
        {id ? formatTimestamp(createdAt, 'time') : DELIVERY_LABELS[status]}
      </Text>
      <DeliveryIcon status={status} color={color} />
    </View>
  );
}

export function MessageBubble({
  message,
  onOpenOptions,
  onOpenImage,
}: MessageCallbacks & { message: TimelineMessage }): ReactNode {
  const { files } = useDeviceServices();
  const { status, text, imageKey } = message;
  const imageUrl = imageKey ? files.getDurableImageUri(imageKey) : message.imageUrl;
  const isReceived = status === 'received';
  const appearance = APPEARANCES[isReceived || status === 'failed' ? status : 'own'];
  const openOptions = (): void => onOpenOptions(message);

  function handlePress(): void {
    if (imageUrl) onOpenImage(imageUrl);
    else if (status === 'failed') openOptions();
  }

  return (
    <Touchable
      aria-label={getAccessibilityLabel(message)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openOptions}
      onLongPress={openOptions}
      onPress={handlePress}
      containerClassName={`max-w-[82%] ${isReceived ? 'self-start' : 'self-end'}`}
      className={`overflow-hidden rounded-lg ${isReceived ? 'rounded-bl-xs' : 'rounded-br-xs'}`}
    >
      {imageUrl ? (
        <Cover
          url={imageUrl}
          illustration="framedPicture"
          gradientKey={message.clientId}
          className="h-[184px] w-[228px]"
        >
          <View className="absolute bottom-2 right-2 rounded-full bg-scrim px-2 py-0.5">
            <MessageMeta message={message} color="white" />
          </View>
        </Cover>
      ) : (
        <View className={`px-3.5 pb-1.5 pt-2 ${appearance.className}`}>
          <Text color={appearance.textColor}>{text}</Text>
          <MessageMeta message={message} color={appearance.metaColor} />
        </View>
      )}
    </Touchable>
  );
}
