import type { Listing, Page } from '@townlane/contract';
import { millisecondsInDay } from 'date-fns/constants';

/** The cache outlives a listing, so the device checks the time too. */
export function isListingExpired({ expiresAt }: Listing, now: Date): boolean {
  return expiresAt !== null && new Date(expiresAt) <= now;
}

export function removeExpiredListings<ListingPage extends Page<Listing>>(
  page: ListingPage,
  now: Date,
): ListingPage {
  return { ...page, items: page.items.filter((listing) => !isListingExpired(listing, now)) };
}

/** Rounded, so that a small difference between the device's and server's clocks does not show. */
export function countDaysLeft({ expiresAt }: Listing, now: Date): number {
  return Math.round((new Date(expiresAt ?? now).getTime() - now.getTime()) / millisecondsInDay);
}
