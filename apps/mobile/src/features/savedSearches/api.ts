import type { ListingSearch, Page, SavedSearch } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchSavedSearches(api: ApiClient): Promise<Page<SavedSearch>> {
  return api.get('/saved-searches');
}

export function fetchSavedSearch(api: ApiClient, id: string): Promise<SavedSearch> {
  return api.get(`/saved-searches/${id}`);
}

/** Needs no idempotency key, because the server keeps one row for equivalent searches. */
export function saveSearch(api: ApiClient, search: ListingSearch): Promise<SavedSearch> {
  return api.post('/saved-searches', search);
}

export function setSearchAlerts(
  api: ApiClient,
  id: string,
  hasAlerts: boolean,
): Promise<SavedSearch> {
  return api.patch(`/saved-searches/${id}`, { hasAlerts });
}

export function markSearchSeen(api: ApiClient, id: string): Promise<void> {
  return api.post(`/saved-searches/${id}/seen`);
}

export function deleteSavedSearch(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/saved-searches/${id}`);
}
