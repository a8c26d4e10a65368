import { getPeriodStatus, type Campaign } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useReportActionFactory } from '@/features/reports';
import { hrefs, navigateBack, showToast } from '@/lib';
import { OverflowMenu, useConfirmation, type IconButtonVariant, type SheetAction } from '@/ui';

import { useDeleteCampaign } from '../hooks';

interface CampaignMenuProps {
  campaign: Campaign;
  isOwner: boolean;
  now: Date;
  variant: IconButtonVariant;
}

export function CampaignMenu({ campaign, isOwner, now, variant }: CampaignMenuProps): ReactNode {
  const guardWrite = useWriteGuard();
  const createReportAction = useReportActionFactory();
  const requestConfirmation = useConfirmation();
  const { mutate: deleteCampaign } = useDeleteCampaign();

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this campaign?',
      message: 'It will disappear for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () =>
        deleteCampaign(campaign.id, {
          onSuccess() {
            showToast('success', 'Campaign deleted');
            navigateBack();
          },
        }),
    });
  }

  const actions: SheetAction[] = [];
  if (isOwner && campaign.hiddenReason === null && getPeriodStatus(campaign, now) === 'running') {
    actions.push({
      label: 'Announce in a story',
      icon: 'aperture-outline',
      onPress: () =>
        guardWrite(() => router.navigate(hrefs.newStory(campaign.businessId, campaign.id))),
    });
  }
  if (isOwner) {
    actions.push({
      label: 'Delete campaign',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => guardWrite(confirmDeletion),
    });
  }
  if (!isOwner) actions.push(createReportAction('campaign', campaign.id));
  return <OverflowMenu title="Campaign options" variant={variant} actions={actions} />;
}
