import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ScopedQueryKey } from './queryKeys';

/** A list reports its end only once, so a call during a refetch is repeated after it. */
export function useLoadMore(query: UseInfiniteQueryResult, queryKey: ScopedQueryKey): () => void {
  const { hasNextPage, isFetching, isFetchNextPageError, dataUpdatedAt, fetchNextPage } = query;
  const queryClient = useQueryClient();
  const isDeferredRef = useRef(false);

  function loadMore(): void {
    isDeferredRef.current = false;
    if (!hasNextPage || isFetchNextPageError) return;

    // The cache knows of a fetch before the next render does.
    const state = queryClient.getQueryState(queryKey);
    if (state?.fetchStatus === 'idle') void fetchNextPage();
    else isDeferredRef.current = !state?.fetchMeta?.fetchMore;
  }

  const resumeLoading = useEffectEvent(loadMore);
  useEffect(() => {
    if (isDeferredRef.current && !isFetching) resumeLoading();
  }, [isFetching, dataUpdatedAt]);

  return loadMore;
}
