import { getPurgeTime, type ModeratedAccount } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { formatTimeAgo, formatTimestamp } from '@/lib';
import { Avatar, Button, Card, Notice, useConfirmation } from '@/ui';

import { purgeAccount } from '../api';
import { useModerationMutation } from '../hooks';
import { CardHeading } from './CardHeading';

export function DeletionCard({ account }: { account: ModeratedAccount }): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const purge = useModerationMutation(purgeAccount, 'Account deleted');
  const { deletionRequestedAt } = account;
  if (!deletionRequestedAt) return null;

  function confirmPurge(): void {
    requestConfirmation({
      title: `Delete ${account.displayName} now?`,
      message:
        'Their account, posts, messages and photos are erased, and so are reports about them. This can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
      onConfirm: () => purge.mutate(account.id),
    });
  }

  return (
    <Card className="gap-3 p-4">
      <CardHeading
        leading={<Avatar user={account} />}
        title={account.displayName}
        subtitle={`Asked ${formatTimeAgo(deletionRequestedAt)}${account.suspendedAt ? ' · suspended' : ''}`}
      />
      <Notice
        tone="neutral"
        icon="time-outline"
        message={`Erased automatically on ${formatTimestamp(getPurgeTime(deletionRequestedAt), 'fullDate')}`}
      />
      <Button
        label="Delete now"
        variant="secondary"
        size="small"
        icon="trash-outline"
        isLoading={purge.isPending}
        onPress={() => guardWrite(confirmPurge)}
      />
    </Card>
  );
}
