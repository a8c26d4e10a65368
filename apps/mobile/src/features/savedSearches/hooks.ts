import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ListingSearch, SavedSearch } from '@townlane/contract';

import { INLINE_ERROR_META, invalidateScopes, usePagedQuery, type PagedQuery } from '@/api';
import { useCurrentUser } from '@/auth';
import { showToast } from '@/lib';
import { useApi } from '@/runtime';

import {
  deleteSavedSearch,
  fetchSavedSearch,
  fetchSavedSearches,
  markSearchSeen,
  saveSearch,
  setSearchAlerts,
} from './api';

function useRefreshSavedSearches(): () => void {
  const queryClient = useQueryClient();
  return () => invalidateScopes(queryClient, ['savedSearches', 'notifications']);
}

export function useSavedSearches(): PagedQuery<SavedSearch> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['savedSearches', 'list'],
    fetchPage: () => fetchSavedSearches(api),
    enabled: useCurrentUser() !== null,
  });
}

export function useSavedSearch(id: string): UseQueryResult<SavedSearch> {
  const api = useApi();
  return useQuery({
    queryKey: ['savedSearches', 'detail', id],
    queryFn: () => fetchSavedSearch(api, id),
    enabled: useCurrentUser() !== null,
  });
}

export function useSaveSearch(): UseMutationResult<SavedSearch, Error, ListingSearch> {
  const api = useApi();
  return useMutation({
    mutationFn: (search) => saveSearch(api, search),
    onSuccess: () => showToast('success', 'Search saved. Find it in Profile.'),
    onSettled: useRefreshSavedSearches(),
  });
}

export function useToggleSearchAlerts(): UseMutationResult<SavedSearch, Error, SavedSearch> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, hasAlerts }) => setSearchAlerts(api, id, !hasAlerts),
    onSuccess: ({ hasAlerts }) =>
      showToast('success', hasAlerts ? 'Alerts are on' : 'Alerts are off'),
    onSettled: useRefreshSavedSearches(),
  });
}

export function useMarkSearchSeen(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => markSearchSeen(api, id),
    // A failure needs no toast: the matches stay new.
    meta: INLINE_ERROR_META,
    onSuccess: useRefreshSavedSearches(),
  });
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => deleteSavedSearch(api, id),
    onSuccess: () => showToast('success', 'Saved search deleted'),
    onSettled: useRefreshSavedSearches(),
  });
}
