import type { Report } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useDisclosure } from '@/lib';
import { Button, useConfirmation } from '@/ui';

import { dismissReport } from '../api';
import { useModerationMutation } from '../hooks';
import { SanctionSheet } from './SanctionSheet';

interface DecisionButtonsProps {
  report: Report;
  size?: 'small';
  onDecided?: () => void;
}

/** Dismiss, and Hide or Suspend. Place them in a row. */
export function DecisionButtons({ report, size, onDecided }: DecisionButtonsProps): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const sheet = useDisclosure();
  const dismissal = useModerationMutation(dismissReport, 'Report dismissed');
  const isAboutUser = report.targetType === 'user';

  function confirmDismissal(): void {
    requestConfirmation({
      title: 'Nothing wrong here?',
      message: 'It stays as it is, and its reports leave the queue for good.',
      confirmLabel: 'Dismiss report',
      onConfirm: () => dismissal.mutate(report.id, { onSuccess: onDecided }),
    });
  }

  return (
    <>
      <Button
        label="Dismiss"
        variant="secondary"
        size={size}
        isLoading={dismissal.isPending}
        onPress={() => guardWrite(confirmDismissal)}
        className="flex-1"
      />
      <Button
        label={isAboutUser ? 'Suspend' : 'Hide'}
        icon={isAboutUser ? undefined : 'eye-off-outline'}
        size={size}
        onPress={() => guardWrite(sheet.onOpen)}
        className="flex-1"
      />
      <SanctionSheet
        {...sheet}
        type={isAboutUser ? 'suspend' : 'hide'}
        id={isAboutUser ? report.targetId : report.id}
        onDone={onDecided}
      />
    </>
  );
}
