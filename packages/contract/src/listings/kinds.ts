import { z } from 'zod';

export const LISTING_KINDS = ['realestate', 'car', 'product', 'service', 'job'] as const;
export const listingKindSchema = z.enum(LISTING_KINDS, 'Choose what you’re posting.');
export type ListingKind = z.infer<typeof listingKindSchema>;

export const dealTypeSchema = z.enum(['sale', 'rent'], 'Choose sale or rent.');
export type DealType = z.infer<typeof dealTypeSchema>;

export const PRICE_PERIODS = ['hour', 'day', 'week', 'month', 'year'] as const;
export const pricePeriodSchema = z.enum(PRICE_PERIODS, 'Choose a period.');
type PricePeriod = z.infer<typeof pricePeriodSchema>;

export interface DealTerms {
  dealType: DealType;
  /** Null for a one-time price. */
  pricePeriod: PricePeriod | null;
}

/** True for the kinds that are sold or rented. */
export function hasDealType(kind: ListingKind): boolean {
  return kind !== 'service' && kind !== 'job';
}

/** The terms that `kind` allows. Rent has one period for each kind, so that prices compare. */
export function normalizeDealTerms(kind: ListingKind, terms: DealTerms): DealTerms {
  if (kind === 'job') return { dealType: 'sale', pricePeriod: terms.pricePeriod ?? 'month' };
  if (kind === 'service') return { dealType: 'sale', pricePeriod: terms.pricePeriod };
  if (terms.dealType === 'sale') return { dealType: 'sale', pricePeriod: null };
  return { dealType: 'rent', pricePeriod: kind === 'realestate' ? 'month' : 'day' };
}

/** The advice on the listing and in its first chat, for the kinds that attract deposit scams. */
export function getDepositAdvice(kind: ListingKind): string | null {
  if (kind !== 'realestate' && kind !== 'car') return null;
  return `Never pay a deposit before you’ve seen the ${kind === 'car' ? 'car' : 'place'} in person.`;
}
