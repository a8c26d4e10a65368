import type { Listing, Page } from '@townlane/contract';
import { millisecondsInDay } from 'date-fns/constants';

const RENEWAL_DUE_DAYS = 7;

/** The cache outlives a listing, so the device checks the time too. */
export function isListingExpired({ expiresAt }: Listing, now: Date): boolean {
  return expiresAt !== null && new Date(expiresAt) <= now;
}

export function dropExpiredListings<ListingPage extends Page<Listing>>(
  page: ListingPage,
  now: Date,
): ListingPage {
  return { ...page, items: page.items.filter((listing) => !isListingExpired(listing, now)) };
}

/** Rounded, so that a small difference between the device's and server's clocks does not show. */
export function countDaysLeft({ expiresAt }: Listing, now: Date): number {
  return Math.round((new Date(expiresAt ?? now).getTime() - now.getTime()) / millisecondsInDay);
}

export function isRenewalDue(listing: Listing, now: Date): boolean {
  return listing.lifecycle === 'active' && countDaysLeft(listing, now) <= RENEWAL_DUE_DAYS;
}
