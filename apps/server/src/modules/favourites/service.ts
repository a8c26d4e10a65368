import {
  MAX_FAVOURITES,
  type Favourite,
  type FavouriteQuery,
  type FavouriteTarget,
  type Page,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { listBusinessesByIds } from '../businesses';
import { listListingsByIds } from '../listings';
import { insertFavourite, listFavouriteIds, listFavouriteRows, type FavouriteRow } from './queries';

function getTargetIds(rows: FavouriteRow[], targetType: FavouriteTarget['targetType']): string[] {
  return rows.filter((row) => row.targetType === targetType).map((row) => row.targetId);
}

export async function getFavouritePage(
  context: Context,
  userId: string,
  { targetType, cursor, limit }: FavouriteQuery,
): Promise<Page<Favourite>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listFavouriteRows(context.db, {
    userId,
    targetType,
    after,
    rowCount: limit + 1,
  });
  const page = createPage(rows, limit, (row) => [row.createdAt, row.targetId]);

  const businesses = await listBusinessesByIds(context, getTargetIds(page.items, 'business'));
  const listings = await listListingsByIds(context, getTargetIds(page.items, 'listing'));
  const items = page.items.map((row) => ({
    ...row,
    business: businesses.find((business) => business.id === row.targetId) ?? null,
    listing: listings.find((listing) => listing.id === row.targetId) ?? null,
  }));
  return { ...page, items };
}

export async function addFavourite(
  context: Context,
  userId: string,
  target: FavouriteTarget,
): Promise<void> {
  const listVisibleTargets =
    target.targetType === 'business' ? listBusinessesByIds : listListingsByIds;
  const visibleTargets = await listVisibleTargets(context, [target.targetId]);
  if (visibleTargets.length === 0) throw new ApiError('not_found');

  await insertFavourite(context.db, userId, target, context.now);
  const targetIds = await listFavouriteIds(context.db, userId);
  if (targetIds.length > MAX_FAVOURITES) throw new ApiError('favourite_limit');
}
