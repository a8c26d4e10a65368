import type { ReactNode } from 'react';

import type { ColorName } from '@/theme';
import { Icon, type IconName } from '@/ui';

import type { DeliveryStatus } from '../buildTimeline';

export const DELIVERY_LABELS: Record<DeliveryStatus, string> = {
  received: 'Received',
  waiting: 'Waiting to send',
  failed: 'Not sent',
  sent: 'Sent',
  read: 'Read',
};

const DELIVERY_ICONS = {
  waiting: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
} satisfies Record<string, IconName>;

export function DeliveryIcon({
  status,
  color,
}: {
  status: DeliveryStatus;
  color: ColorName;
}): ReactNode {
  if (status === 'received') return null;
  return <Icon name={DELIVERY_ICONS[status]} size={15} color={color} />;
}
