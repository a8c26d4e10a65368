import type { ListingFields } from '@townlane/contract';

/** A card's body takes fields and not a stored listing, so the form can preview it. */
export interface CardBodyProps {
  listing: ListingFields;
  caption: [location: string, detail: string];
  sellerName: string;
  logoUrl?: string | null;
}
