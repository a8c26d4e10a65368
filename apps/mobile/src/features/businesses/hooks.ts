import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Business } from '@townlane/contract';
import { router } from 'expo-router';

import { seedQuery, type ScopedQueryKey } from '@/api';
import { useCurrentUser } from '@/auth';
import { hrefs } from '@/lib';
import { useApi } from '@/runtime';

import { fetchBusiness, fetchMyBusinesses } from './api';

export function getBusinessQueryKey(businessId: string): ScopedQueryKey {
  return ['businesses', 'detail', businessId];
}

export function useBusiness(businessId: string): UseQueryResult<Business> {
  const api = useApi();
  return useQuery({
    queryKey: getBusinessQueryKey(businessId),
    queryFn: () => fetchBusiness(api, businessId),
  });
}

/** Every business of the signed-in user, hidden ones included. A guest's has no data. */
export function useMyBusinesses(): UseQueryResult<Business[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['businesses', 'mine'],
    queryFn: () => fetchMyBusinesses(api),
    enabled: useCurrentUser() !== null,
  });
}

/** Opens a business's page, which paints at once from the list's copy and then refetches. */
export function useOpenBusiness(): (business: Business) => void {
  const queryClient = useQueryClient();
  return (business) => {
    seedQuery(queryClient, getBusinessQueryKey(business.id), business);
    router.navigate(hrefs.business(business.id));
  };
}

export function useIsBusinessOwner(business: Pick<Business, 'ownerId'>): boolean {
  return useCurrentUser()?.id === business.ownerId;
}
