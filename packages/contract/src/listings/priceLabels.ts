import { formatLocalizedPrice } from '../money';
import { hasDealType } from './kinds';
import type { Listing } from './schemas';

export type PricedListing = Pick<Listing, 'kind' | 'price' | 'pricePeriod' | 'currency'>;

/** The price without its period. 0 reads "Free" for goods and "Ask" for services and jobs. */
export function formatLocalizedListingAmount(
  { kind, price, currency }: PricedListing,
  locale: string,
): string {
  if (price === null) return 'No price yet';
  if (price === 0) return hasDealType(kind) ? 'Free' : 'Ask';
  return formatLocalizedPrice(price, currency, locale);
}

/** " / day", or empty text for a price without a period. */
export function formatListingPeriod({ price, pricePeriod }: PricedListing): string {
  return price && pricePeriod ? ` / ${pricePeriod}` : '';
}

/** "$640", "$35 / day", "Free". */
export function formatLocalizedListingPrice(listing: PricedListing, locale: string): string {
  return formatLocalizedListingAmount(listing, locale) + formatListingPeriod(listing);
}
