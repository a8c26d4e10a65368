import { hasDealType, type Listing } from '@townlane/contract';

import { formatPrice } from './formatPrice';

export type PricedListing = Pick<Listing, 'kind' | 'price' | 'pricePeriod' | 'currency'>;

/** The price without its period. 0 reads "Free" for goods and "Ask" for services and jobs. */
export function formatListingAmount({ kind, price, currency }: PricedListing): string {
  if (price === null) return 'No price yet';
  if (price === 0) return hasDealType(kind) ? 'Free' : 'Ask';
  return formatPrice(price, currency);
}

/** " / day", or empty text for a price without a period. */
export function formatListingPeriod({ price, pricePeriod }: PricedListing): string {
  return price && pricePeriod ? ` / ${pricePeriod}` : '';
}

/** "$640", "$35 / day", "Free". */
export function formatListingPrice(listing: PricedListing): string {
  return formatListingAmount(listing) + formatListingPeriod(listing);
}
