import { MutationCache, QueryClient } from '@tanstack/react-query';

import { resetClosedList } from './refetchWindow';
import { isRetryableError } from './RequestError';

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 500;

/** The `meta` of a mutation whose caller shows the error itself, as a form does. */
export const INLINE_ERROR_META = { showsErrorInline: true };

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation, { client }) {
        // The server may have committed a write whose response was lost.
        if (isRetryableError(error)) void client.invalidateQueries({ refetchType: 'none' });
        if (!mutation.meta?.showsErrorInline) onMutationError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unobserved queries stay, because they are the offline cache. The persister bounds it.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
      },
      // Offline writes fail at once instead of pausing.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && query.getObserversCount() === 0) resetClosedList(query);
  });
  return queryClient;
}
