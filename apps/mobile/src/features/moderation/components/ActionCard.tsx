import type { ModerationAction } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { TARGET_LABELS } from '@/features/reports';
import { formatTimeAgo } from '@/lib';
import type { Tone } from '@/theme';
import { Button, Card, IconCircle, Text, useConfirmation, type IconName } from '@/ui';

import { undoAction } from '../api';
import { useModerationMutation } from '../hooks';
import { CardHeading } from './CardHeading';
import { SnapshotPreview } from './Snapshot';

const APPEARANCES: Record<ModerationAction['type'], { verb: string; icon: IconName; tone: Tone }> =
  {
    hide: { verb: 'hidden', icon: 'eye-off-outline', tone: 'warning' },
    dismiss: { verb: 'report dismissed', icon: 'checkmark', tone: 'neutral' },
    restore: { verb: 'restored', icon: 'eye-outline', tone: 'success' },
    suspend: { verb: 'suspended', icon: 'ban-outline', tone: 'error' },
    reinstate: { verb: 'reinstated', icon: 'lock-open-outline', tone: 'success' },
    purge: { verb: 'deleted on request', icon: 'trash-outline', tone: 'neutral' },
    add_term: { verb: 'added to terms', icon: 'add', tone: 'primary' },
    remove_term: { verb: 'removed from terms', icon: 'remove', tone: 'neutral' },
    approve_claim: { verb: 'claim approved', icon: 'storefront-outline', tone: 'success' },
    reject_claim: { verb: 'claim rejected', icon: 'storefront-outline', tone: 'neutral' },
  };

function RestoreButton({ actionId }: { actionId: string }): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const restoration = useModerationMutation(undoAction, 'Restored');

  function confirmRestoration(): void {
    requestConfirmation({
      title: 'Undo this decision?',
      message: 'What it hid comes back into view.',
      confirmLabel: 'Restore it',
      onConfirm: () => restoration.mutate(actionId),
    });
  }

  return (
    <Button
      label="Restore"
      variant="tinted"
      size="small"
      isLoading={restoration.isPending}
      onPress={() => guardWrite(confirmRestoration)}
    />
  );
}

function LabelledText({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Text variant="detail" color="secondary">
      <Text weight="semibold" color="main">
        {label}:
      </Text>{' '}
      {text}
    </Text>
  );
}

export function ActionCard({ action }: { action: ModerationAction }): ReactNode {
  const { targetType, term, moderator, author, snapshot, reason } = action;
  const { verb, icon, tone } = APPEARANCES[action.type];
  const isAboutClaim = action.type === 'approve_claim' || action.type === 'reject_claim';
  const subject = term ? `“${term}”` : TARGET_LABELS[targetType ?? 'user'];
  return (
    <Card className="gap-3 p-4">
      <CardHeading
        leading={<IconCircle icon={icon} tone={tone} />}
        title={`${subject} ${verb}`}
        subtitle={`${moderator?.displayName ?? 'A former moderator'} · ${formatTimeAgo(action.createdAt)}`}
      />
      {snapshot ? <SnapshotPreview snapshot={snapshot} /> : null}
      {author && targetType !== 'user' ? (
        <LabelledText label={isAboutClaim ? 'Claimant' : 'Author'} text={author.displayName} />
      ) : null}
      {reason ? <LabelledText label="Reason" text={reason} /> : null}
      {action.isRestorable ? <RestoreButton key={action.id} actionId={action.id} /> : null}
    </Card>
  );
}
