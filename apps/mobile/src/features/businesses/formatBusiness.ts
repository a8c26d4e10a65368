import type { Business } from '@townlane/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { isAfter } from 'date-fns/isAfter';

import { formatDistance, formatInteger, formatReplyTime } from '@/lib';
import type { BadgeProps } from '@/ui';

const NEW_BUSINESS_DAYS = 30;
// A slower reply time is no reason to choose a business, so it earns no badge.
const MAX_BADGE_REPLY_SECONDS = 4 * 3600;

export function formatHireCount(hireCount: number): string {
  return hireCount === 1 ? 'Hired once' : `Hired ${formatInteger(hireCount)} times`;
}

export function hasExactLocation(business: Pick<Business, 'locationPrecision'>): boolean {
  return business.locationPrecision === 'address';
}

export function formatBusinessDistance(
  business: Pick<Business, 'locationPrecision' | 'distanceMeters'>,
): string {
  const distance = formatDistance(business.distanceMeters);
  // Non-breaking spaces keep the distance on one line.
  return (hasExactLocation(business) ? distance : `about ${distance}`).replace(/ /g, '\u00a0');
}

/** The one fact that best sets a business apart in a list. */
export function getBusinessBadge(business: Business, now: Date): BadgeProps | null {
  const { campaign, medianReplySeconds, hireCount } = business;
  if (campaign && isAfter(campaign.endsAt, now)) {
    return { label: campaign.title, icon: 'pricetag', tone: 'highlight' };
  }
  if (medianReplySeconds !== null && medianReplySeconds <= MAX_BADGE_REPLY_SECONDS) {
    return { label: formatReplyTime(medianReplySeconds), icon: 'flash', tone: 'primary' };
  }
  if (hireCount > 0) {
    return { label: formatHireCount(hireCount), icon: 'checkmark-circle', tone: 'primary' };
  }
  const isNew =
    business.ownerId !== null && differenceInDays(now, business.createdAt) < NEW_BUSINESS_DAYS;
  return isNew ? { label: 'New on Townlane', tone: 'warning' } : null;
}

/** "https://www.example.com/menu?table=2" becomes "example.com/menu". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/?([?#].*)?$/, '');
}
