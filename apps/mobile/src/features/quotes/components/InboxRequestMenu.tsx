import { isQuoteRequestOpen, type InboxRequest } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { navigateBack } from '@/lib';
import { OverflowMenu, useConfirmation, type SheetAction } from '@/ui';

import { useDismissRequest } from '../mutationHooks';

export function InboxRequestMenu({
  request,
  now,
}: {
  request: InboxRequest;
  now: Date;
}): ReactNode {
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const { mutate: dismissRequest } = useDismissRequest();

  function confirmDismissal(): void {
    requestConfirmation({
      title: 'Dismiss this request?',
      message: `It leaves your inbox. ${request.customerFirstName} won’t be told.`,
      confirmLabel: 'Dismiss',
      cancelLabel: 'Keep it',
      isDestructive: true,
      onConfirm: () => dismissRequest(request, { onSuccess: navigateBack }),
    });
  }

  const actions: SheetAction[] = [];
  if (isQuoteRequestOpen(request, now) && !request.offer && !request.isDismissed) {
    actions.push({
      label: 'Dismiss request',
      icon: 'eye-off-outline',
      onPress: () => guardWrite(confirmDismissal),
    });
  }
  actions.push(createReportAction('quote_request', request.id));
  return <OverflowMenu title="Request options" actions={actions} />;
}
