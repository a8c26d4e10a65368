import type { ModeratedAccount } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { formatCount, formatTimeAgo, formatTimestamp, useDisclosure } from '@/lib';
import { Avatar, Badge, Button, Card, Notice, useConfirmation } from '@/ui';

import { reinstateAccount } from '../api';
import { useModerationMutation } from '../hooks';
import { CardHeading } from './CardHeading';
import { SanctionSheet } from './SanctionSheet';

function formatStanding({ createdAt, hiddenCount }: ModeratedAccount): string {
  const record = hiddenCount > 0 ? `${formatCount(hiddenCount, 'post')} hidden` : 'nothing hidden';
  return `Joined ${formatTimestamp(createdAt, 'fullDate')} · ${record}`;
}

/** An account's standing, with Suspend or Reinstate. */
export function AccountCard({ account }: { account: ModeratedAccount }): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const sheet = useDisclosure();
  const reinstatement = useModerationMutation(reinstateAccount, 'Account reinstated');
  const isModerator = account.role === 'moderator';

  function confirmReinstatement(): void {
    requestConfirmation({
      title: `Reinstate ${account.displayName}?`,
      message: 'They can sign in again, and their posts return, except those hidden one by one.',
      confirmLabel: 'Reinstate account',
      onConfirm: () => reinstatement.mutate(account.id),
    });
  }

  return (
    <Card className="gap-3 p-4">
      <CardHeading
        leading={<Avatar user={account} />}
        title={account.displayName}
        subtitle={formatStanding(account)}
      />
      {isModerator ? <Badge tone="primary" icon="shield-checkmark" label="Moderator" /> : null}
      {account.suspendedAt ? (
        <>
          <Notice
            tone="warning"
            icon="ban"
            title={`Suspended ${formatTimeAgo(account.suspendedAt)}`}
            message={account.suspensionReason ?? ''}
          />
          <Button
            label="Reinstate"
            variant="tinted"
            size="small"
            isLoading={reinstatement.isPending}
            onPress={() => guardWrite(confirmReinstatement)}
          />
        </>
      ) : null}
      {account.suspendedAt || isModerator ? null : (
        <Button
          label="Suspend author"
          variant="secondary"
          size="small"
          icon="ban-outline"
          onPress={() => guardWrite(sheet.onOpen)}
        />
      )}
      <SanctionSheet {...sheet} type="suspend" id={account.id} />
    </Card>
  );
}
