import type { EventDetail } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { navigateBack, showToast } from '@/lib';
import { OverflowMenu, useConfirmation, type IconButtonVariant, type SheetAction } from '@/ui';

import { useCancelEvent, useDeleteEvent } from '../hooks';

interface EventMenuProps {
  event: EventDetail;
  isUpcoming: boolean;
  variant: IconButtonVariant;
}

export function EventMenu({ event, isUpcoming, variant }: EventMenuProps): ReactNode {
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const { mutate: cancelEvent } = useCancelEvent();
  const { mutate: deleteEvent } = useDeleteEvent();

  function confirmCancellation(): void {
    requestConfirmation({
      title: 'Cancel this event?',
      message:
        'It leaves the city’s list, and people who are interested see that it’s off. This can’t be undone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep event',
      isDestructive: true,
      onConfirm: () => cancelEvent(event.id),
    });
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this event?',
      message: 'It will disappear for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () =>
        deleteEvent(event.id, {
          onSuccess() {
            showToast('success', 'Event deleted');
            navigateBack();
          },
        }),
    });
  }

  const removalAction: SheetAction = {
    label: isUpcoming ? 'Cancel event' : 'Delete event',
    icon: isUpcoming ? 'close-circle-outline' : 'trash-outline',
    isDestructive: true,
    onPress: () => guardWrite(isUpcoming ? confirmCancellation : confirmDeletion),
  };
  return (
    <OverflowMenu
      title="Event options"
      variant={variant}
      actions={[event.canManage ? removalAction : createReportAction('event', event.id)]}
    />
  );
}
