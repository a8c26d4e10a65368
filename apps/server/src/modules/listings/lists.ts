import type { Listing, MyListingCounts, Page, PageQuery } from '@townlane/contract';

import type { Context } from '../../context';
import { createPage, parseCursor } from '../../db/pagination';
import {
  countByLifecycle,
  listNewestIds,
  listSellerKeysets,
  listSimilarIds,
  type SellerCriteria,
} from './listQueries';
import { selectListings } from './queries';
import { newestKeysetSchema } from './searchQueries';
import { getListing } from './service';

const SIMILAR_LISTING_COUNT = 8;

/** The public listings among `listingIds`, in that order. */
export function listListingsByIds(context: Context, listingIds: string[]): Promise<Listing[]> {
  return selectListings(context.db, listingIds, { now: context.now });
}

export async function listNewestListings(
  context: Context,
  cityId: number,
  limit: number,
): Promise<Listing[]> {
  return listListingsByIds(context, await listNewestIds(context.db, cityId, context.now, limit));
}

export async function getSimilarListingPage(
  context: Context,
  viewerId: string | null,
  listingId: string,
): Promise<Page<Listing>> {
  const listing = await getListing(context, viewerId, listingId);
  const ids = await listSimilarIds(context.db, listing, context.now, SIMILAR_LISTING_COUNT);
  return { items: await listListingsByIds(context, ids), nextCursor: null };
}

/** Without `isPublic`, `seller.ownerId` must be the caller. */
export async function getSellerListingPage(
  { db, now }: Context,
  seller: Omit<SellerCriteria, 'now'>,
  { cursor, limit }: PageQuery,
): Promise<Page<Listing>> {
  const after = parseCursor(cursor, newestKeysetSchema);
  const keysets = await listSellerKeysets(db, { ...seller, now }, after, limit + 1);
  const page = createPage(keysets, limit, (keyset) => keyset);
  const ids = page.items.map((keyset) => keyset.id);
  const viewerId = seller.isPublic ? undefined : seller.ownerId;
  return { ...page, items: await selectListings(db, ids, { now, viewerId }) };
}

export async function countOwnListings(
  { db, now }: Context,
  ownerId: string,
  businessId: string | undefined,
): Promise<MyListingCounts> {
  const counts = { active: 0, draft: 0, expired: 0, closed: 0 };
  for (const row of await countByLifecycle(db, { now, ownerId, businessId }))
    counts[row.lifecycle] = row.count;
  return counts;
}
