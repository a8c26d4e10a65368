import type { ListingKind } from '@townlane/contract';

import type { IllustrationName } from './illustrations';

/** The cover of a listing without a photo. */
export const LISTING_ILLUSTRATIONS: Record<ListingKind, IllustrationName> = {
  realestate: 'gardenHouse',
  car: 'suv',
  product: 'parcel',
  service: 'handshake',
  job: 'briefcase',
};
