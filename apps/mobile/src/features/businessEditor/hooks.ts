import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Business,
  CreateBusinessInput,
  SimilarBusinessQuery,
  UpdateBusinessInput,
} from '@townlane/contract';

import { INLINE_ERROR_META, invalidateScopes, type CreateRequest, type QueryScope } from '@/api';
import { fetchBusiness, getBusinessQueryKey } from '@/features/businesses';
import { useApi, useRuntime } from '@/runtime';

import { createBusiness, deleteBusiness, fetchSimilarBusinesses, updateBusiness } from './api';

const SCOPES_WITH_BUSINESSES: QueryScope[] = [
  'businesses',
  'campaigns',
  'cities',
  'conversations',
  'dashboard',
  'events',
  'favourites',
  'home',
  'listings',
  'notifications',
  'quotes',
  'stories',
];

function storeSavedBusiness(queryClient: QueryClient, business: Business): void {
  queryClient.setQueryData(getBusinessQueryKey(business.id), business);
  invalidateScopes(queryClient, SCOPES_WITH_BUSINESSES);
}

/** Never a cached copy: a list's or a guest's lacks a private street, which a save would erase. */
export function useEditableBusiness(businessId: string): UseQueryResult<Business> {
  const api = useApi();
  return useQuery({
    queryKey: ['businesses', 'editable', businessId],
    queryFn: () => fetchBusiness(api, businessId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSimilarBusinesses(query: SimilarBusinessQuery): Business[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['businesses', 'similar', query],
    queryFn: () => fetchSimilarBusinesses(api, query),
    // A refetch after publishing would find the new business itself.
    staleTime: 'static',
    gcTime: 0,
  });
  return data?.items ?? [];
}

export function useCreateBusiness(): UseMutationResult<
  Business,
  Error,
  CreateRequest<CreateBusinessInput>
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => createBusiness(api, request),
    meta: INLINE_ERROR_META,
    onSuccess: (business) => storeSavedBusiness(queryClient, business),
  });
}

export function useUpdateBusiness(
  businessId: string,
): UseMutationResult<Business, Error, UpdateBusinessInput> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateBusiness(api, businessId, changes),
    meta: INLINE_ERROR_META,
    onSuccess: (business) => storeSavedBusiness(queryClient, business),
  });
}

export function useDeleteBusiness(businessId: string): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => deleteBusiness(api, businessId),
    meta: INLINE_ERROR_META,
    onSuccess: () => invalidateScopes(queryClient, SCOPES_WITH_BUSINESSES),
  });
}
