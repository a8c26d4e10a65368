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

/**
 * Refetches after any fetch in flight, whose response may predate the change. Unlike cancelling,
 * this lets a burst of calls share one request.
 */
export async function refreshQuery(
  queryClient: QueryClient,
  queryKey: ScopedQueryKey,
): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}

/** Marks the queries of `scopes` stale, and refetches in the background those on screen. */
export function invalidateScopes(queryClient: QueryClient, scopes: QueryScope[]): void {
  for (const scope of scopes) {
    // A query's first fetch is not restarted by an invalidation, and its response clears it.
    const loadingQueries = queryClient.getQueryCache().findAll({
      queryKey: [scope],
      fetchStatus: 'fetching',
      predicate: (query) => query.state.data === undefined,
    });
    for (const { queryKey } of loadingQueries) void refreshQuery(queryClient, queryKey);
    void queryClient.invalidateQueries({ queryKey: [scope] });
  }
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
