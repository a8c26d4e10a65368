import { canCancelQuoteRequest, type CustomerQuoteRequest, type Offer } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { OverflowMenu, useConfirmation, type SheetAction } from '@/ui';

import { useCancelQuoteRequest } from '../mutationHooks';

interface RequestMenuProps {
  request: CustomerQuoteRequest;
  /** The offers whose notes can be reported. */
  offers: Offer[];
  now: Date;
  onShowDetails: () => void;
}

export function RequestMenu({ request, offers, now, onShowDetails }: RequestMenuProps): ReactNode {
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const { mutate: cancelRequest } = useCancelQuoteRequest();

  function confirmCancel(): void {
    requestConfirmation({
      title: 'Cancel this request?',
      message: 'Its offers will be declined and no new ones can come in. You can repost it later.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it open',
      isDestructive: true,
      onConfirm: () => cancelRequest(request.id),
    });
  }

  const actions: SheetAction[] = [
    { label: 'Request details', icon: 'document-text-outline', onPress: onShowDetails },
  ];
  for (const { id, note, business } of offers) {
    if (!note || !business.isAvailable) continue;
    actions.push({
      ...createReportAction('offer_note', id),
      label: `Report note from ${business.name}`,
    });
  }
  if (canCancelQuoteRequest(request, now)) {
    actions.push({
      label: 'Cancel request',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => guardWrite(confirmCancel),
    });
  }
  return <OverflowMenu title="Request options" actions={actions} />;
}
