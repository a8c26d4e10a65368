import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Favourite, FavouriteTarget } from '@townlane/contract';

import { invalidateScopes, usePagedQuery, type PagedQuery } from '@/api';
import { useCurrentUser } from '@/auth';
import { useApi } from '@/runtime';

import { fetchFavouriteIds, fetchFavourites, saveFavourite } from './api';

const FAVOURITE_IDS_KEY = ['favourites', 'ids'] as const;
const MUTATION_KEY = ['favourites'];

interface FavouriteChange extends FavouriteTarget {
  isFavourite: boolean;
}

export function useIsFavourite(targetId: string): boolean {
  const api = useApi();
  const isSignedIn = useCurrentUser() !== null;
  const query = useQuery({
    queryKey: FAVOURITE_IDS_KEY,
    queryFn: () => fetchFavouriteIds(api),
    select: (targetIds) => targetIds.includes(targetId),
    enabled: isSignedIn,
  });
  return isSignedIn && query.data === true;
}

/** Changes the heart at once, and changes it back if the server refuses. */
export function useSetFavourite(): UseMutationResult<void, Error, FavouriteChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedFavourite(targetId: string, isFavourite: boolean): void {
    queryClient.setQueryData<string[]>(FAVOURITE_IDS_KEY, (targetIds = []) => {
      const otherIds = targetIds.filter((id) => id !== targetId);
      return isFavourite ? [...otherIds, targetId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    // One scope sends quick taps in order.
    scope: { id: 'favourites' },
    mutationFn: ({ isFavourite, ...target }) => saveFavourite(api, target, isFavourite),
    async onMutate({ targetId, isFavourite }) {
      await queryClient.cancelQueries({ queryKey: FAVOURITE_IDS_KEY });
      setCachedFavourite(targetId, isFavourite);
    },
    onError: (_error, { targetId, isFavourite }) => setCachedFavourite(targetId, !isFavourite),
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastChange) invalidateScopes(queryClient, ['favourites']);
    },
  });
}

export function useFavourites(targetType: FavouriteTarget['targetType']): PagedQuery<Favourite> {
  const api = useApi();
  const isSignedIn = useCurrentUser() !== null;
  return usePagedQuery({
    queryKey: ['favourites', 'list', targetType],
    fetchPage: (cursor) => fetchFavourites(api, targetType, cursor),
    enabled: isSignedIn,
  });
}
