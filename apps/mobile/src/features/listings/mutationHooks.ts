import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { LISTING_LIFETIME_DAYS, type CreateListingInput, type Listing } from '@townlane/contract';

import { INLINE_ERROR_META, invalidateScopes, type CreateRequest } from '@/api';
import { showToast } from '@/lib';
import { useApi } from '@/runtime';

import {
  createListing,
  deleteListing,
  transitionListing,
  updateListing,
  type ListingTransition,
} from './api';
import { getListingQueryKey } from './hooks';

const TRANSITION_MESSAGES: Record<ListingTransition, string> = {
  publish: `Relisted for ${LISTING_LIFETIME_DAYS} days`,
  close: 'Closed. Only you can see it now.',
  renew: `Renewed for ${LISTING_LIFETIME_DAYS} days`,
};

function refreshListings(queryClient: QueryClient, changedListing?: Listing): void {
  if (changedListing)
    queryClient.setQueryData(getListingQueryKey(changedListing.id), changedListing);
  invalidateScopes(queryClient, [
    'listings',
    'home',
    'favourites',
    'dashboard',
    'conversations',
    'notifications',
  ]);
}

/** Creates a listing, or edits `existing` and publishes it if it is a draft that becomes active. */
export function useSaveListing(
  existing?: Listing,
): UseMutationResult<Listing, Error, CreateRequest<CreateListingInput>> {
  const api = useApi();
  const queryClient = useQueryClient();

  async function saveListing(request: CreateRequest<CreateListingInput>): Promise<Listing> {
    if (!existing) return createListing(api, request);

    const { status, ...changes } = request.input;
    const listing = await updateListing(api, existing.id, changes);
    const needsPublishing = status === 'active' && listing.lifecycle === 'draft';
    return needsPublishing ? transitionListing(api, listing.id, 'publish') : listing;
  }

  return useMutation({
    mutationFn: saveListing,
    onSuccess: (listing) => refreshListings(queryClient, listing),
    meta: INLINE_ERROR_META,
  });
}

export function useTransitionListing(): UseMutationResult<
  Listing,
  Error,
  { listingId: string; transition: ListingTransition }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ listingId, transition }) => transitionListing(api, listingId, transition),
    onSuccess(listing, { transition }) {
      refreshListings(queryClient, listing);
      showToast('success', TRANSITION_MESSAGES[transition]);
    },
  });
}

export function useDeleteListing(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (listingId) => deleteListing(api, listingId),
    onSuccess() {
      refreshListings(queryClient);
      showToast('success', 'Listing deleted');
    },
  });
}
