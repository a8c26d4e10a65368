import type { CreateListingInput, Listing, ListingAttrs, ListingKind } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import { CHICAGO_ID } from '../cityIds';

const REQUIRED_ATTRS: Record<ListingKind, ListingAttrs> = {
  realestate: { rooms: 2 },
  car: { year: 2019, mileageKm: 60_000 },
  product: {},
  service: {},
  job: { jobType: 'full_time' },
};

/** The body of an active product in Chicago. Another `kind` gets the attributes that it needs. */
export function buildListingInput(overrides: Partial<CreateListingInput> = {}): CreateListingInput {
  const kind = overrides.kind ?? 'product';
  return {
    kind,
    dealType: 'sale',
    title: 'Tan leather sofa',
    description: 'In good shape. Pickup only.',
    price: 64_000,
    currency: 'USD',
    cityId: CHICAGO_ID,
    attrs: REQUIRED_ATTRS[kind],
    status: 'active',
    ...overrides,
  };
}

export function createTestListing(
  owner: ApiClient,
  overrides: Partial<CreateListingInput> = {},
): Promise<Listing> {
  return readSuccessBody(owner.post('/listings', buildListingInput(overrides)));
}
