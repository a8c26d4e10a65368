import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key, so that one feature can invalidate another's data. */
export type QueryScope =
  | 'account'
  | 'blocks'
  | 'businesses'
  | 'campaigns'
  | 'categories'
  | 'cities'
  | 'claims'
  | 'conversations'
  | 'dashboard'
  | 'events'
  | 'favourites'
  | 'geocoding'
  | 'home'
  | 'legal'
  | 'listings'
  | 'messages'
  | 'moderation'
  | 'notifications'
  | 'quotes'
  | 'reviews'
  | 'savedSearches'
  | 'sharing'
  | 'stories';

export type ScopedQueryKey = readonly [QueryScope, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: ScopedQueryKey;
  }
}

/** Marks the queries of `scopes` stale, and refetches in the background those on screen. */
export function invalidateScopes(queryClient: QueryClient, scopes: QueryScope[]): void {
  for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
}

/** Stores a list's copy of a record as stale, so that its screen paints at once and then refetches. */
export function seedQuery<Data>(
  queryClient: QueryClient,
  queryKey: ScopedQueryKey,
  data: Data,
): void {
  queryClient.setQueryData(queryKey, data);
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
