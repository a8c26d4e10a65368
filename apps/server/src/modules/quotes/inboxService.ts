import type {
  InboxQuery,
  InboxRequest,
  InboxSummary,
  Page,
  QuoteSummary,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import type { Database } from '../../db/query';
import { getOwnedBusiness } from '../businesses';
import { insertDismissal } from './dismissalQueries';
import {
  findInboxRow,
  findOwnerInboxRow,
  getBusinessInboxSummary,
  listInboxRows,
  listOwnerInboxSummaries,
  type InboxRow,
} from './inboxQueries';
import { getOffer, listOffersByIds } from './offerQueries';
import { listOpenRequestIds } from './requestQueries';

async function attachOffer(
  db: Database,
  { offerId, ...request }: InboxRow,
  now: Date,
): Promise<InboxRequest> {
  return { ...request, offer: offerId ? await getOffer(db, offerId, now) : null };
}

/** Throws `not_found` unless the business matches the request or has an offer on it. */
export async function getInboxRequest(
  context: Context,
  ownerId: string,
  businessId: string,
  requestId: string,
): Promise<InboxRequest> {
  await getOwnedBusiness(context, ownerId, businessId);
  const row = await findInboxRow(context.db, businessId, requestId, context.now);
  if (!row) throw new ApiError('not_found');
  return attachOffer(context.db, row, context.now);
}

/** The request as any one of the owner's businesses sees it. */
export async function getOwnerInboxRequest(
  { db, now }: Context,
  ownerId: string,
  requestId: string,
): Promise<InboxRequest> {
  const row = await findOwnerInboxRow(db, ownerId, requestId, now);
  if (!row) throw new ApiError('not_found');
  return attachOffer(db, row, now);
}

export async function getInboxPage(
  context: Context,
  ownerId: string,
  businessId: string,
  { state, cursor, limit }: InboxQuery,
): Promise<Page<InboxRequest>> {
  const { db, now } = context;
  const after = parseCursor(cursor, timeKeysetSchema);
  await getOwnedBusiness(context, ownerId, businessId);

  const rows = await listInboxRows(db, businessId, { state, after, limit: limit + 1, now });
  const page = createPage(rows, limit, (row) => [row.sortTime, row.id]);
  const offerIds = page.items.flatMap((row) => row.offerId ?? []);
  const offers = await listOffersByIds(db, offerIds, now);
  const items = page.items.map(({ offerId, sortTime, ...request }) => ({
    ...request,
    offer: offers.find((offer) => offer.id === offerId) ?? null,
  }));
  return { ...page, items };
}

export async function dismissRequest(
  context: Context,
  ownerId: string,
  businessId: string,
  requestId: string,
): Promise<void> {
  await getInboxRequest(context, ownerId, businessId, requestId);
  await insertDismissal(context.db, businessId, requestId);
}

/** The caller checks that the business exists and that the user owns it. */
export function getInboxSummary({ db, now }: Context, businessId: string): Promise<InboxSummary> {
  return getBusinessInboxSummary(db, businessId, now);
}

export async function getQuoteSummary({ db, now }: Context, userId: string): Promise<QuoteSummary> {
  const openRequestIds = await listOpenRequestIds(db, userId, now);
  const inboxes = await listOwnerInboxSummaries(db, userId, now);
  return { openRequestCount: openRequestIds.length, inboxes };
}
