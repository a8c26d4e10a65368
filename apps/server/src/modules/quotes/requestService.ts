import {
  canCancelQuoteRequest,
  getLocalDate,
  MAX_OPEN_QUOTE_REQUESTS,
  QUOTE_REQUEST_TTL_DAYS,
  type CreateQuoteRequestInput,
  type CustomerQuoteRequest,
  type InboxRequest,
  type Page,
  type PageQuery,
} from '@townlane/contract';
import { addHours } from 'date-fns';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import type { Database } from '../../db/query';
import { enqueueJob } from '../../jobs/enqueueJob';
import { consumeDailyCap } from '../../rateLimits';
import { lockUser } from '../account';
import { getLeafCategory } from '../categories';
import { announceQuoteChange } from '../chatSubjects';
import { getCity } from '../cities';
import { screenContent } from '../reports';
import { replaceAttachments } from '../uploads';
import { getOwnerInboxRequest } from './inboxService';
import {
  getOffer,
  listOffersByIds,
  lockOwnedBusinesses,
  rejectSentOffers,
  withdrawSentOffers,
} from './offerQueries';
import {
  findCustomerRequest,
  insertRequest,
  listCustomerRequests,
  listOpenRequestIds,
  lockRequest,
  markRequestCancelled,
} from './requestQueries';

async function findOwnRequest(
  { db, now }: Context,
  customerId: string,
  requestId: string,
): Promise<CustomerQuoteRequest | null> {
  const row = await findCustomerRequest(db, customerId, requestId, now);
  if (!row) return null;
  const acceptedOffer = row.acceptedOfferId ? await getOffer(db, row.acceptedOfferId, now) : null;
  return { ...row, acceptedOffer };
}

async function getOwnRequest(
  context: Context,
  customerId: string,
  requestId: string,
): Promise<CustomerQuoteRequest> {
  const request = await findOwnRequest(context, customerId, requestId);
  if (!request) throw new ApiError('not_found');
  return request;
}

/** The customer's view of their own request, or a business's view of one that it may read. */
export async function getQuoteRequest(
  context: Context,
  userId: string,
  requestId: string,
): Promise<CustomerQuoteRequest | InboxRequest> {
  const ownRequest = await findOwnRequest(context, userId, requestId);
  return ownRequest ?? getOwnerInboxRequest(context, userId, requestId);
}

export async function getOwnRequestPage(
  { db, now }: Context,
  customerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CustomerQuoteRequest>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listCustomerRequests(db, customerId, { after, limit: limit + 1, now });
  const page = createPage(rows, limit, (row) => [row.createdAt, row.id]);

  const offerIds = page.items.flatMap((row) => row.acceptedOfferId ?? []);
  const offers = await listOffersByIds(db, offerIds, now);
  const items = page.items.map((row) => ({
    ...row,
    acceptedOffer: offers.find((offer) => offer.id === row.acceptedOfferId) ?? null,
  }));
  return { ...page, items };
}

export async function createQuoteRequest(
  context: Context,
  customerId: string,
  input: CreateQuoteRequestInput,
): Promise<CustomerQuoteRequest> {
  const { db, now } = context;
  const city = await getCity(db, input.cityId);
  await getLeafCategory(db, input.categoryId);
  if (input.neededBy && input.neededBy < getLocalDate(now, city.timeZone)) {
    throw createFieldError('neededBy', 'Choose today or a later date.');
  }

  await lockUser(db, customerId);
  const openRequestIds = await listOpenRequestIds(db, customerId, now);
  if (openRequestIds.length >= MAX_OPEN_QUOTE_REQUESTS) throw new ApiError('open_request_limit');
  await consumeDailyCap(context, customerId, 'quoteRequests');

  const photoUrls = [...new Set(input.photoUrls)];
  const requestId = await insertRequest(db, {
    ...input,
    photoUrls,
    customerId,
    currency: city.currency,
    createdAt: now,
    expiresAt: addHours(now, QUOTE_REQUEST_TTL_DAYS * 24),
  });
  await replaceAttachments(db, customerId, { type: 'quote_request', id: requestId }, { photoUrls });
  await screenContent(context, 'quote_request', requestId);
  await enqueueJob(db, 'notify_quote_request_created', { requestId });
  return getOwnRequest(context, customerId, requestId);
}

async function cancelAndRejectOffers(db: Database, requestId: string): Promise<void> {
  await markRequestCancelled(db, requestId);
  await announceQuoteChange(db, requestId);
  const offerIds = await rejectSentOffers(db, requestId);
  if (offerIds.length > 0) await enqueueJob(db, 'notify_offers_decided', { offerIds });
}

/** Cancelling twice returns the same result, so that a retry after a timeout succeeds. */
export async function cancelQuoteRequest(
  context: Context,
  customerId: string,
  requestId: string,
): Promise<CustomerQuoteRequest> {
  const request = await lockRequest(context.db, requestId);
  if (request?.customerId !== customerId) throw new ApiError('not_found');

  if (request.status !== 'cancelled') {
    if (!canCancelQuoteRequest(request, context.now)) throw new ApiError('request_closed');
    await cancelAndRejectOffers(context.db, requestId);
  }
  return getOwnRequest(context, customerId, requestId);
}

/** Cancels a user's open requests and withdraws the sent offers of their businesses. */
export async function closeUserQuotes({ db, now }: Context, userId: string): Promise<void> {
  for (const requestId of await listOpenRequestIds(db, userId, now)) {
    await cancelAndRejectOffers(db, requestId);
  }
  await withdrawSentOffers(db, await lockOwnedBusinesses(db, userId), now);
}
