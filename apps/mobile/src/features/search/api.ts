import type {
  BusinessCount,
  BusinessFilterQuery,
  BusinessMap,
  BusinessSearchPage,
  BusinessSearchQuery,
} from '@townlane/contract';

import type { ApiClient } from '@/api';

export function searchBusinesses(
  api: ApiClient,
  query: Omit<BusinessSearchQuery, 'limit'>,
): Promise<BusinessSearchPage> {
  return api.get('/businesses', query);
}

export function fetchBusinessCount(
  api: ApiClient,
  query: BusinessFilterQuery,
): Promise<BusinessCount> {
  return api.get('/businesses/count', query);
}

export function fetchBusinessMap(api: ApiClient, query: BusinessFilterQuery): Promise<BusinessMap> {
  return api.get('/businesses/map', query);
}
