import { hasDealType, type Listing } from '@townlane/contract';

import { formatDistance, formatTimeAgo } from '@/lib';

export const DEAL_LABELS = { sale: 'For sale', rent: 'For rent' };

/** Null for services and jobs, which carry no deal badge. */
export function getDealLabel(listing: Pick<Listing, 'kind' | 'dealType'>): string | null {
  return hasDealType(listing.kind) ? DEAL_LABELS[listing.dealType] : null;
}

export function getListingTitle(listing: Pick<Listing, 'title'>): string {
  return listing.title || 'Untitled draft';
}

export function getSellerName({ business, seller }: Listing): string {
  return business?.name ?? seller.displayName;
}

export function formatLocation({ district, cityName }: Listing): string {
  return district ? `${district}, ${cityName}` : cityName;
}

/** A card's last line: the district, then the age or the distance. */
export function formatCaption(listing: Listing, showsDistance: boolean): [string, string] {
  const hasKnownArea = listing.locationSource !== 'city';
  const detail =
    showsDistance && hasKnownArea
      ? `≈ ${formatDistance(listing.distanceMeters)}`
      : formatTimeAgo(listing.publishedAt ?? listing.createdAt).replace(' ago', '');
  return [listing.district ?? listing.cityName, detail];
}
