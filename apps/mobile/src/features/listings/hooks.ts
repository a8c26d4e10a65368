import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type {
  Listing,
  ListingCount,
  ListingKind,
  ListingLifecycle,
  ListingQuery,
  ListingSearch,
  ListingSearchPage,
  MyListingCounts,
} from '@townlane/contract';
import { router } from 'expo-router';

import { seedQuery, usePagedQuery, type PagedQuery, type ScopedQueryKey } from '@/api';
import { useCurrentUser, useWriteGuard } from '@/auth';
import { hrefs, useCurrentTime } from '@/lib';
import { useApi } from '@/runtime';

import {
  countListings,
  fetchListing,
  fetchMyListingCounts,
  fetchMyListings,
  fetchSellerListings,
  fetchSimilarListings,
  searchListings,
  type Seller,
} from './api';
import { dropExpiredListings } from './expiry';

export function getListingQueryKey(listingId: string): ScopedQueryKey {
  return ['listings', 'detail', listingId];
}

export function useListing(listingId: string): UseQueryResult<Listing> {
  const api = useApi();
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: () => fetchListing(api, listingId),
  });
}

/** A list item has every field, so its screen shows at once, offline too, and then refreshes. */
export function useOpenListing(): (listing: Listing) => void {
  const queryClient = useQueryClient();
  return (listing) => {
    seedQuery(queryClient, getListingQueryKey(listing.id), listing);
    router.navigate(hrefs.listing(listing.id));
  };
}

export function useListingSearch(
  query: Omit<ListingQuery, 'limit'>,
): PagedQuery<Listing, ListingSearchPage> {
  const api = useApi();
  const now = useCurrentTime();
  return usePagedQuery({
    queryKey: ['listings', 'search', query],
    fetchPage: (cursor) => searchListings(api, { ...query, cursor }),
    selectPage: (page) => dropExpiredListings(page, now),
    keepsPreviousData: true,
  });
}

export function useListingCount(
  search: ListingSearch,
  isEnabled: boolean,
): UseQueryResult<ListingCount> {
  const api = useApi();
  return useQuery({
    queryKey: ['listings', 'count', search],
    queryFn: () => countListings(api, search),
    enabled: isEnabled,
  });
}

/** Empty until they load. */
export function useSimilarListings(listingId: string): Listing[] {
  const api = useApi();
  const now = useCurrentTime();
  const { data } = useQuery({
    queryKey: ['listings', 'similar', listingId],
    queryFn: () => fetchSimilarListings(api, listingId),
  });
  return data ? dropExpiredListings(data, now).items : [];
}

export function useSellerListings(seller: Seller): PagedQuery<Listing> {
  const api = useApi();
  const now = useCurrentTime();
  return usePagedQuery({
    queryKey: ['listings', 'seller', seller],
    fetchPage: (cursor) => fetchSellerListings(api, seller, cursor),
    selectPage: (page) => dropExpiredListings(page, now),
  });
}

export function useMyListings(status: ListingLifecycle, businessId?: string): PagedQuery<Listing> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['listings', 'mine', { status, businessId }],
    fetchPage: (cursor) => fetchMyListings(api, { status, businessId, cursor }),
    enabled: useCurrentUser() !== null,
  });
}

export function useMyListingCounts(businessId?: string): UseQueryResult<MyListingCounts> {
  const api = useApi();
  return useQuery({
    queryKey: ['listings', 'myCounts', { businessId }],
    queryFn: () => fetchMyListingCounts(api, businessId),
    enabled: useCurrentUser() !== null,
  });
}

export function useOpenListingForm(): (preset: {
  kind?: ListingKind;
  businessId?: string;
}) => void {
  const guardWrite = useWriteGuard();
  return (preset) => guardWrite(() => router.navigate(hrefs.newListing(preset)));
}
