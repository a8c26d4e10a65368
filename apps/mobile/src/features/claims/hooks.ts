import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  foldText,
  searchTextSchema,
  type Business,
  type Claim,
  type CreateClaimInput,
  type OwnClaim,
} from '@townlane/contract';

import {
  INLINE_ERROR_META,
  invalidateScopes,
  type CreateRequest,
  type ScopedQueryKey,
} from '@/api';
import { useCurrentUser } from '@/auth';
import { showToast, useDebouncedValue } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import { createClaim, fetchOwnClaim, searchBusinesses, withdrawClaim } from './api';

const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_COUNT = 3;

function getOwnClaimQueryKey(businessId: string): ScopedQueryKey {
  return ['claims', 'own', businessId];
}

export function useOwnClaim(businessId: string): UseQueryResult<OwnClaim> {
  const api = useApi();
  return useQuery({
    queryKey: getOwnClaimQueryKey(businessId),
    queryFn: () => fetchOwnClaim(api, businessId),
    enabled: useCurrentUser() !== null,
  });
}

export function useCreateClaim(
  businessId: string,
): UseMutationResult<Claim, Error, CreateRequest<CreateClaimInput>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => createClaim(api, businessId, request),
    meta: INLINE_ERROR_META,
    onSuccess: (claim) => queryClient.setQueryData(getOwnClaimQueryKey(businessId), { claim }),
    // A refusal can mean that the cached claim or owner is out of date.
    onError: () => invalidateScopes(queryClient, ['claims', 'businesses']),
  });
}

export function useWithdrawClaim(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (claimId) => withdrawClaim(api, claimId),
    onSuccess: () => showToast('success', 'Claim withdrawn'),
    onSettled: () => invalidateScopes(queryClient, ['claims', 'businesses']),
  });
}

/** The city's unclaimed businesses whose name contains `name`. */
export function useUnclaimedMatches(cityId: number, name: string): Business[] {
  const api = useApi();
  const text = useDebouncedValue(name.trim());
  const isSearchable = text.length >= MIN_MATCH_LENGTH && searchTextSchema.safeParse(text).success;
  const { data } = useQuery({
    queryKey: ['businesses', 'unclaimed', cityId, text],
    queryFn: () => searchBusinesses(api, cityId, text),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!isSearchable || !data) return [];

  // The search also matches categories and descriptions.
  const foldedText = foldText(text);
  return data.items
    .filter((business) => business.ownerId === null && foldText(business.name).includes(foldedText))
    .slice(0, MAX_MATCH_COUNT);
}
