import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';

import { keepFirstPages } from './keepFirstPages';
import type { ScopedQueryKey } from './queryKeys';

const PAGE_COUNT_ABOVE = 1;
const PAGE_COUNT_BELOW = 2;

// Keyed by query rather than by hook, because several screens can observe one query.
const visiblePageIndexes = new WeakMap<Query, number>();
const queriesWithStaleStart = new WeakSet<Query>();

interface RefetchWindow<ItemPage> {
  /** Returns the cached page at `cursor` if it lies above the window. */
  reusePage(cursor: string | null): ItemPage | undefined;
  /** True for a cached page below the window. A refetch drops it, and scrolling loads it again. */
  isPastEnd(pageIndex: number): boolean;
  moveToPage(pageIndex: number): void;
}

/**
 * TanStack Query refetches every loaded page in turn. The window limits that to the pages around
 * the visible one, and keeps those above it so that the list holds its scroll position.
 */
export function createRefetchWindow<ItemPage>(
  queryClient: QueryClient,
  queryKey: ScopedQueryKey,
): RefetchWindow<ItemPage> {
  const findQuery = (): Query | undefined => queryClient.getQueryCache().get(hashKey(queryKey));
  const getCachedData = (): InfiniteData<ItemPage> =>
    queryClient.getQueryData(queryKey) ?? { pages: [], pageParams: [] };

  return {
    reusePage(cursor) {
      const query = findQuery();
      if (!query) return undefined;
      const { pages, pageParams } = getCachedData();
      const pageIndex = pageParams.indexOf(cursor);
      const firstPageIndex = (visiblePageIndexes.get(query) ?? 0) - PAGE_COUNT_ABOVE;
      if (pageIndex === -1 || pageIndex >= firstPageIndex) return undefined;

      queriesWithStaleStart.add(query);
      return pages[pageIndex];
    },

    isPastEnd(pageIndex) {
      const query = findQuery();
      if (!query) return false;
      const lastPageIndex = (visiblePageIndexes.get(query) ?? Infinity) + PAGE_COUNT_BELOW;
      return pageIndex > lastPageIndex && pageIndex < getCachedData().pages.length;
    },

    moveToPage(pageIndex) {
      const query = findQuery();
      if (!query) return;
      visiblePageIndexes.set(query, pageIndex);
      if (pageIndex > PAGE_COUNT_ABOVE || !queriesWithStaleStart.has(query)) return;

      queriesWithStaleStart.delete(query);
      void queryClient.invalidateQueries({ queryKey, exact: true });
    },
  };
}

/** A closed list reopens at its start, so it needs only its first pages. */
export function resetClosedList(query: Query): void {
  visiblePageIndexes.delete(query);
  if (queriesWithStaleStart.delete(query)) query.invalidate();

  const data = keepFirstPages(query.state.data);
  if (data !== query.state.data) query.setState({ data });
}
