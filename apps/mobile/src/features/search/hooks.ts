import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Business,
  BusinessCount,
  BusinessFilterQuery,
  BusinessMap,
  BusinessSearchPage,
  BusinessSort,
} from '@townlane/contract';

import { usePagedQuery, type PagedQuery } from '@/api';
import { useCurrentCity } from '@/features/cities';
import { useApi } from '@/runtime';
import { useDevicePosition } from '@/ui';

import { fetchBusinessCount, fetchBusinessMap, searchBusinesses } from './api';
import type { BusinessFilters } from './filters';
import { normalizeBounds } from './map/mapGeometry';

export function useFilterQuery(text: string, filters: BusinessFilters): BusinessFilterQuery {
  return {
    cityId: useCurrentCity().id,
    q: text || undefined,
    categoryId: filters.categoryId ?? undefined,
    openNow: filters.isOpenNow || undefined,
    minRating: filters.minRating ?? undefined,
    ...(filters.area && normalizeBounds(filters.area.bounds)),
  };
}

export function useBusinessSearch(
  filterQuery: BusinessFilterQuery,
  sort: BusinessSort,
): PagedQuery<Business, BusinessSearchPage> {
  const api = useApi();
  const query = { ...filterQuery, ...useDevicePosition(), sort };
  return usePagedQuery({
    queryKey: ['businesses', 'search', query],
    fetchPage: (cursor) => searchBusinesses(api, { ...query, cursor }),
    keepsPreviousData: true,
  });
}

export function useBusinessCount(query: BusinessFilterQuery): UseQueryResult<BusinessCount> {
  const api = useApi();
  return useQuery({
    queryKey: ['businesses', 'count', query],
    queryFn: () => fetchBusinessCount(api, query),
    placeholderData: keepPreviousData,
  });
}

export function useBusinessMap(query: BusinessFilterQuery): UseQueryResult<BusinessMap> {
  const api = useApi();
  return useQuery({
    queryKey: ['businesses', 'map', query],
    queryFn: () => fetchBusinessMap(api, query),
    placeholderData: keepPreviousData,
    // The map cannot show offline, so its viewports would only crowd lists out of the cache.
    gcTime: 0,
  });
}
