import type { Conversation } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { hrefs } from '@/lib';
import { OverflowMenu, useConfirmation, type SheetAction } from '@/ui';

import { getPeerBusiness, getPeerName } from '../formatConversation';
import { useSetUserBlocked } from '../hooks';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const setUserBlocked = useSetUserBlocked();
  const { isPeerBlocked } = conversation;
  const peerId = conversation.peer?.id;
  const business = getPeerBusiness(conversation);
  const name = getPeerName(conversation);

  function confirmBlock(userId: string): void {
    requestConfirmation({
      title: `Block ${name}?`,
      message:
        'Messages, quote requests and offers stop in both directions. You can undo this in your profile.',
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => setUserBlocked({ userId, name, isBlocked: true }),
    });
  }

  const actions: SheetAction[] = [];
  if (business?.isAvailable) {
    actions.push({
      label: 'View business',
      icon: 'storefront-outline',
      onPress: () => router.navigate(hrefs.business(business.id)),
    });
  }
  if (peerId) actions.push({ ...createReportAction('user', peerId), label: `Report ${name}` });
  if (peerId && isPeerBlocked) {
    actions.push({
      label: `Unblock ${name}`,
      icon: 'lock-open-outline',
      onPress: () => setUserBlocked({ userId: peerId, name, isBlocked: false }),
    });
  }
  if (peerId && !isPeerBlocked) {
    actions.push({
      label: `Block ${name}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => guardWrite(() => confirmBlock(peerId)),
    });
  }
  return <OverflowMenu title="Conversation options" actions={actions} />;
}
