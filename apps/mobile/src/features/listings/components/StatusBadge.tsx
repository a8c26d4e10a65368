import type { Listing } from '@townlane/contract';
import type { ReactNode } from 'react';

import { formatCount, useCurrentTime } from '@/lib';
import { Badge, type BadgeProps } from '@/ui';

import { countDaysLeft, isListingExpired, isRenewalDue } from '../expiry';

function getStatusBadge(listing: Listing, now: Date): BadgeProps {
  if (listing.status === 'hidden') return { label: 'Hidden', tone: 'error' };
  if (listing.status === 'draft') return { label: 'Draft' };
  if (listing.status === 'closed') return { label: 'Closed' };
  if (listing.status === 'expired' || isListingExpired(listing, now))
    return { label: 'Expired', tone: 'warning' };

  const daysLeft = countDaysLeft(listing, now);
  return {
    label: `Active · ${daysLeft === 0 ? 'last day' : `${formatCount(daysLeft, 'day')} left`}`,
    tone: isRenewalDue(listing, now) ? 'warning' : 'success',
  };
}

export function StatusBadge({ listing }: { listing: Listing }): ReactNode {
  return <Badge {...getStatusBadge(listing, useCurrentTime())} />;
}
