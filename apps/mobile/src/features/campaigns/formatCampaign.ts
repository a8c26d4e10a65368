import { getPeriodStatus, type Campaign, type PeriodStatus } from '@townlane/contract';

import { formatRelativeDay } from '@/features/promotions';
import type { BadgeProps } from '@/ui';

const STATUS_BADGES: Record<PeriodStatus, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'warning' },
  running: { label: 'Running', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function getCampaignStatusBadge(campaign: Campaign, now: Date): BadgeProps {
  if (campaign.hiddenReason !== null) return { label: 'Hidden', tone: 'error' };
  return STATUS_BADGES[getPeriodStatus(campaign, now)];
}

/** "Starts tomorrow", "Ends Sunday" or "Ended Jan 5". */
export function formatCampaignTiming(campaign: Campaign, now: Date): string {
  const { startsAt, endsAt, timeZone } = campaign;
  const status = getPeriodStatus(campaign, now);
  if (status === 'scheduled') return `Starts ${formatRelativeDay(startsAt, timeZone, now)}`;

  // The end is exclusive: a campaign that ends at midnight ends on the day before.
  const lastDay = formatRelativeDay(new Date(Date.parse(endsAt) - 1), timeZone, now);
  return `${status === 'running' ? 'Ends' : 'Ended'} ${lastDay}`;
}
