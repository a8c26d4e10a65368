import type {
  CreateListingInput,
  Listing,
  ListingCount,
  ListingQuery,
  ListingSearch,
  ListingSearchPage,
  MyListingCounts,
  MyListingsQuery,
  Page,
  UpdateListingInput,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export type ListingTransition = 'publish' | 'close' | 'renew';

export interface Seller {
  type: 'user' | 'business';
  id: string;
}

export function searchListings(
  api: ApiClient,
  query: Omit<ListingQuery, 'limit'>,
): Promise<ListingSearchPage> {
  return api.get('/listings', query);
}

export function countListings(api: ApiClient, search: ListingSearch): Promise<ListingCount> {
  return api.get('/listings/count', search);
}

export function fetchListing(api: ApiClient, listingId: string): Promise<Listing> {
  return api.get(`/listings/${listingId}`);
}

export function fetchSimilarListings(api: ApiClient, listingId: string): Promise<Page<Listing>> {
  return api.get(`/listings/${listingId}/similar`);
}

export function fetchSellerListings(
  api: ApiClient,
  seller: Seller,
  cursor?: string,
): Promise<Page<Listing>> {
  const collection = seller.type === 'business' ? 'businesses' : 'users';
  return api.get(`/${collection}/${seller.id}/listings`, { cursor });
}

export function fetchMyListings(
  api: ApiClient,
  query: Omit<MyListingsQuery, 'limit'>,
): Promise<Page<Listing>> {
  return api.get('/me/listings', query);
}

export function fetchMyListingCounts(
  api: ApiClient,
  businessId?: string,
): Promise<MyListingCounts> {
  return api.get('/me/listings/counts', { businessId });
}

export function createListing(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateListingInput>,
): Promise<Listing> {
  return api.post('/listings', input, { idempotencyKey });
}

export function updateListing(
  api: ApiClient,
  listingId: string,
  changes: UpdateListingInput,
): Promise<Listing> {
  return api.patch(`/listings/${listingId}`, changes);
}

export function transitionListing(
  api: ApiClient,
  listingId: string,
  transition: ListingTransition,
): Promise<Listing> {
  return api.post(`/listings/${listingId}/${transition}`);
}

export function deleteListing(api: ApiClient, listingId: string): Promise<void> {
  return api.delete(`/listings/${listingId}`);
}
