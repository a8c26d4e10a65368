import { hasDealType, type Listing } from '@townlane/contract';

import { formatDistance, formatTimeAgo } from '@/lib';
import type { IllustrationName } from '@/ui';

import { KINDS } from './kinds';

export const DEAL_LABELS = { sale: 'For sale', rent: 'For rent' };

/** Null for services and jobs, which carry no deal badge. */
export function getDealLabel(listing: Pick<Listing, 'kind' | 'dealType'>): string | null {
  return hasDealType(listing.kind) ? DEAL_LABELS[listing.dealType] : null;
}

export function getListingTitle(listing: Pick<Listing, 'title'>): string {
  return listing.title || 'Untitled draft';
}

/** A tab's sofa or broom would misdescribe most products and services that have no photo. */
export function getCoverIllustration({ kind }: Pick<Listing, 'kind'>): IllustrationName {
  if (kind === 'product') return 'parcel';
  return kind === 'service' ? 'handshake' : KINDS[kind].illustration;
}

export function formatPlace({ district, cityName }: Listing): string {
  return district ? `${district}, ${cityName}` : cityName;
}

/** A card's last line: the district, then the age or the distance. */
export function formatCaption(listing: Listing, showsDistance: boolean): [string, string] {
  const detail = showsDistance
    ? `~${formatDistance(listing.distanceMeters)}`
    : formatTimeAgo(listing.publishedAt ?? listing.createdAt).replace(' ago', '');
  return [listing.district ?? listing.cityName, detail];
}
