import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@townlane/contract';

import type { ScopedQueryKey } from './queryKeys';
import { createRefetchWindow } from './refetchWindow';
import { useLoadMore } from './useLoadMore';

export type PagedQuery<Item, ItemPage = Page<Item>> = UseInfiniteQueryResult<
  InfiniteData<ItemPage>
> & {
  /** A list's `onEndReached`. It ignores repeated calls, which Android makes. */
  loadMore(): void;
  /** A list that calls it limits each refetch to the pages around that item. */
  reportVisibleItem(itemIndex: number): void;
};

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

function findPageIndex(pages: Page<unknown>[], itemIndex: number): number {
  let itemCount = 0;
  for (const [pageIndex, page] of pages.entries()) {
    itemCount += page.items.length;
    if (itemIndex < itemCount) return pageIndex;
  }
  return 0;
}

export function usePagedQuery<ItemPage extends Page<unknown>>({
  fetchPage,
  selectPage,
  keepsPreviousData,
  ...queryOptions
}: PagedQueryOptions<ItemPage>): PagedQuery<unknown, ItemPage> {
  const refetchWindow = createRefetchWindow<ItemPage>(useQueryClient(), queryOptions.queryKey);
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) =>
      refetchWindow.reusePage(pageParam) ?? fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage, pages) =>
      refetchWindow.isPastEnd(pages.length) ? null : lastPage.nextCursor,
    select: selectPage && ((data) => ({ ...data, pages: data.pages.map(selectPage) })),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const loadMore = useLoadMore(query, queryOptions.queryKey);

  function reportVisibleItem(itemIndex: number): void {
    refetchWindow.moveToPage(findPageIndex(query.data?.pages ?? [], itemIndex));
  }

  return { ...query, loadMore, reportVisibleItem };
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
