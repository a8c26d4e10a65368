import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReportActionFactory } from '@/features/reports';
import { formatTimestamp } from '@/lib';
import { ActionSheet, Text, type SheetAction, type SheetProps } from '@/ui';

import type { TimelineMessage } from '../buildTimeline';
import { useMessageQueue } from '../chatStores';
import { DELIVERY_LABELS, DeliveryIcon } from './DeliveryIcon';

interface MessageSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  message: TimelineMessage;
  onOpenImage: (url: string) => void;
}

function MessageDetails({ message }: { message: TimelineMessage }): ReactNode {
  const { text, status, createdAt } = message;
  return (
    <View className="mx-4 mb-2 gap-2 rounded-md bg-page p-3.5">
      {text ? <Text selectable>{text}</Text> : null}
      <View className="flex-row items-center gap-1">
        <DeliveryIcon status={status} color="subtle" />
        <Text variant="meta" color="subtle" className="flex-1">
          {DELIVERY_LABELS[status]} · {formatTimestamp(createdAt, 'fullDate')},{' '}
          {formatTimestamp(createdAt, 'time')}
        </Text>
      </View>
      {text ? (
        <Text variant="meta" color="subtle">
          Press and hold the text to copy it.
        </Text>
      ) : null}
    </View>
  );
}

/** The options of a long-pressed message. Its text can be selected and copied here. */
export function MessageSheet({
  message,
  onOpenImage,
  ...sheetProps
}: MessageSheetProps): ReactNode {
  const queue = useMessageQueue();
  const createReportAction = useReportActionFactory();
  const { id, clientId, status, imageUrl } = message;

  const actions: SheetAction[] = [];
  if (imageUrl) {
    actions.push({
      label: 'View photo',
      icon: 'expand-outline',
      onPress: () => onOpenImage(imageUrl),
    });
  }
  if (status === 'failed') {
    actions.push({
      label: 'Send again',
      icon: 'refresh',
      onPress: () => queue.retryMessage(clientId),
    });
  }
  if (id && status === 'received') actions.push(createReportAction('message', id));
  if (id === null) {
    actions.push({
      label: 'Discard message',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => queue.removeMessage(clientId),
    });
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Message options"
      header={<MessageDetails message={message} />}
      actions={actions}
    />
  );
}
