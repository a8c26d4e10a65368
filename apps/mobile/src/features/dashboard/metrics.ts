import type { ActivityCounts } from '@townlane/contract';

import { formatInteger } from '@/lib';
import type { BadgeProps } from '@/ui';

export type Metric = keyof ActivityCounts;

export const METRICS: Metric[] = ['views', 'messages', 'offersSent', 'offersAccepted'];

export const METRIC_LABELS: Record<Metric, string> = {
  views: 'Views',
  messages: 'Messages',
  offersSent: 'Offers sent',
  offersAccepted: 'Accepted',
};

/** Null when `previous` is 0, which has no percentage. */
export function getChangeBadge(current: number, previous: number): BadgeProps | null {
  if (previous === 0) return null;

  const percent = Math.round(((current - previous) / previous) * 100);
  const label = `${formatInteger(Math.abs(percent))}%`;
  if (percent > 0) return { label, icon: 'arrow-up', tone: 'success' };
  return percent < 0 ? { label, icon: 'arrow-down', tone: 'warning' } : { label };
}
