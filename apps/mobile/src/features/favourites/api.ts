import type { Favourite, FavouriteIds, FavouriteTarget, Page } from '@townlane/contract';

import type { ApiClient } from '@/api';

export async function fetchFavouriteIds(api: ApiClient): Promise<string[]> {
  const { targetIds } = await api.get<FavouriteIds>('/favourites/ids');
  return targetIds;
}

export function saveFavourite(
  api: ApiClient,
  target: FavouriteTarget,
  isFavourite: boolean,
): Promise<void> {
  const path = `/favourites/${target.targetType}/${target.targetId}`;
  return isFavourite ? api.put(path) : api.delete(path);
}

export function fetchFavourites(
  api: ApiClient,
  targetType: FavouriteTarget['targetType'],
  cursor: string | undefined,
): Promise<Page<Favourite>> {
  return api.get('/favourites', { targetType, cursor });
}
