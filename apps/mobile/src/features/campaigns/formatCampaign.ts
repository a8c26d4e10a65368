import { getPeriodStatus, type Campaign, type PeriodStatus } from '@townlane/contract';

import { formatRelativeDay } from '@/features/promotions';
import { formatTimestamp } from '@/lib';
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

/** The end is exclusive: a campaign that ends at midnight ends on the day before. */
function getLastInstant(campaign: Campaign): Date {
  return new Date(Date.parse(campaign.endsAt) - 1);
}

/** "Jan 5 – Jan 12" */
export function formatCampaignDates(campaign: Campaign): string {
  return [campaign.startsAt, getLastInstant(campaign)]
    .map((instant) => formatTimestamp(instant, 'monthDay', campaign.timeZone))
    .join(' – ');
}

/** "Starts tomorrow", "Ends Sunday" or "Ended Jan 5". */
export function formatCampaignTiming(campaign: Campaign, now: Date): string {
  const { startsAt, timeZone } = campaign;
  const status = getPeriodStatus(campaign, now);
  if (status === 'scheduled') return `Starts ${formatRelativeDay(startsAt, timeZone, now)}`;

  const lastDay = formatRelativeDay(getLastInstant(campaign), timeZone, now);
  return `${status === 'running' ? 'Ends' : 'Ended'} ${lastDay}`;
}
