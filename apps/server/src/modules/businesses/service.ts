import type { Business, Coordinates, Page, PageQuery } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { findBusinessById, listBusinessesByOwner, listVisibleBusinesses } from './queries';

/** Returns the business as `viewerId` may see it, or throws `not_found`. */
export async function getBusiness(
  context: Context,
  viewerId: string | null,
  businessId: string,
): Promise<Business> {
  const business = await findBusinessById(context.db, businessId, viewerId, context.now);
  if (!business) throw new ApiError('not_found');
  return business;
}

/** Throws `not_found` or `forbidden` unless `userId` owns the business, which may be hidden. */
export async function getOwnedBusiness(
  context: Context,
  userId: string,
  businessId: string,
): Promise<Business> {
  const business = await getBusiness(context, userId, businessId);
  if (business.ownerId !== userId) throw new ApiError('forbidden');
  return business;
}

/** The visible businesses among `businessIds`, in that order. */
export async function listBusinessesByIds(
  context: Context,
  businessIds: string[],
  origin: Coordinates | null = null,
): Promise<Business[]> {
  if (businessIds.length === 0) return [];
  return listVisibleBusinesses(context.db, businessIds, origin, context.now);
}

export async function getOwnedBusinessPage(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Business>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listBusinessesByOwner(context.db, userId, after, limit + 1, context.now);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}
