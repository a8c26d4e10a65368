import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@townlane/contract';

import type { ScopedQueryKey } from './queryKeys';

export type PagedQuery<Item, ItemPage = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<ItemPage>
>;

interface PagedQueryOptions<ItemPage> {
  queryKey: ScopedQueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ItemPage>;
  /** Transforms each page for display, as by removing the items that expired in the cache. */
  selectPage?: (page: ItemPage) => ItemPage;
  enabled?: boolean;
  staleTime?: number;
  structuralSharing?: (previousData: unknown, fetchedData: unknown) => unknown;
  /** Shows the last results while those of a new key load, as a search should. */
  keepsPreviousData?: boolean;
}

export function usePagedQuery<ItemPage extends Page<unknown>>({
  fetchPage,
  selectPage,
  keepsPreviousData,
  ...queryOptions
}: PagedQueryOptions<ItemPage>): PagedQuery<unknown, ItemPage> {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectPage && ((data) => ({ ...data, pages: data.pages.map(selectPage) })),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
