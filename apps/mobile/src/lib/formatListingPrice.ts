import { formatLocalizedListingPrice, type PricedListing } from '@townlane/contract';

import { LOCALE } from './locale';

/** "$640", "$35 / day" or "Free", in the device's locale. */
export function formatListingPrice(listing: PricedListing): string {
  return formatLocalizedListingPrice(listing, LOCALE);
}
