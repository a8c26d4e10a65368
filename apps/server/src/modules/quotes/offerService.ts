import {
  addDaysToDate,
  findAcceptRefusal,
  findSendRefusal,
  findWithdrawRefusal,
  getLocalDate,
  parseLocalDateTime,
  priceSchema,
  uuidSchema,
  type ComparedOffer,
  type CreateOfferInput,
  type Offer,
  type Page,
  type PageQuery,
} from '@townlane/contract';
import { z } from 'zod';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor } from '../../db/pagination';
import { enqueueJob } from '../../jobs/enqueueJob';
import { consumeDailyCap } from '../../rateLimits';
import { lockBusinesses } from '../businesses';
import { announceQuoteChange } from '../chatSubjects';
import { screenContent } from '../reports';
import { deleteDismissal } from './dismissalQueries';
import { listOfferHighlights } from './highlightQueries';
import { recomputeHireCounts } from './hireQueries';
import { isRequestMatch } from './inboxQueries';
import { getInboxRequest, getOwnerInboxRequest } from './inboxService';
import {
  findOfferReferences,
  getOffer,
  insertOffer,
  listRequestOffers,
  markOfferAccepted,
  markOfferWithdrawn,
  rejectSentOffers,
} from './offerQueries';
import {
  isOwnRequest,
  lockRequest,
  markRequestAwarded,
  type LockedRequest,
} from './requestQueries';

const priceKeysetSchema = z.tuple([priceSchema, uuidSchema]);

/** The customer gets the offers to compare. A business owner gets only their own. */
export async function getOfferPage(
  context: Context,
  userId: string,
  requestId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ComparedOffer>> {
  const { db, now } = context;
  const after = parseCursor(cursor, priceKeysetSchema);
  const isCustomer = await isOwnRequest(db, userId, requestId);
  if (!isCustomer) await getOwnerInboxRequest(context, userId, requestId);

  const ownerId = isCustomer ? null : userId;
  const offers = await listRequestOffers(db, requestId, { ownerId, after, limit: limit + 1, now });
  const highlightRows = isCustomer ? await listOfferHighlights(db, requestId, now) : [];
  const comparedOffers = offers.map((offer) => ({
    ...offer,
    highlights: highlightRows.find((row) => row.offerId === offer.id)?.highlights ?? [],
  }));
  return createPage(comparedOffers, limit, (offer) => [offer.price, offer.id]);
}

export async function sendOffer(
  context: Context,
  ownerId: string,
  requestId: string,
  input: CreateOfferInput,
): Promise<Offer> {
  const { db, now } = context;
  const lockedRequest = await lockRequest(db, requestId);
  if (lockedRequest?.customerId === ownerId) throw new ApiError('own_request');

  const request = await getInboxRequest(context, ownerId, input.businessId, requestId);
  const refusal = findSendRefusal(request, request.offer, now);
  if (refusal) throw new ApiError(refusal);
  if (!(await isRequestMatch(db, input.businessId, requestId))) throw new ApiError('not_found');
  if (input.validUntil < getLocalDate(now, request.timeZone)) {
    throw createFieldError('validUntil', 'Choose today or a later date.');
  }
  await consumeDailyCap(context, ownerId, 'offers');

  // An offer that is still here has lapsed, and the new one replaces it.
  if (request.offer) await markOfferWithdrawn(db, request.offer.id);
  if (request.isDismissed) await deleteDismissal(db, input.businessId, requestId);

  const dayAfter = addDaysToDate(input.validUntil, 1);
  const expiresAt = parseLocalDateTime(dayAfter, '00:00', request.timeZone);
  const offerId = await insertOffer(db, { ...input, requestId, createdAt: now, expiresAt });
  await screenContent(context, 'offer_note', offerId);
  await announceQuoteChange(db, requestId, input.businessId);
  await enqueueJob(db, 'notify_offer_sent', { offerId });
  return getOffer(db, offerId, now);
}

/** Locks an offer's request and business on behalf of the party in `role`, and then reads it. */
async function lockOffer(
  { db, now }: Context,
  userId: string,
  offerId: string,
  role: 'customer' | 'owner',
): Promise<{ request: LockedRequest; offer: Offer }> {
  const references = await findOfferReferences(db, offerId);
  if (!references) throw new ApiError('not_found');
  const { requestId, businessId, customerId, ownerId } = references;
  if (userId !== customerId && userId !== ownerId) throw new ApiError('not_found');
  if (userId !== (role === 'customer' ? customerId : ownerId)) throw new ApiError('forbidden');

  const request = await lockRequest(db, requestId);
  if (!request) throw new ApiError('not_found');
  await lockBusinesses(db, [businessId]);
  return { request, offer: await getOffer(db, offerId, now) };
}

/** Accepting the same offer twice returns the same result. */
export async function acceptOffer(
  context: Context,
  customerId: string,
  offerId: string,
): Promise<Offer> {
  const { db, now } = context;
  const { request, offer } = await lockOffer(context, customerId, offerId, 'customer');
  if (offer.status === 'accepted') return offer;
  const refusal = findAcceptRefusal(request, offer, now);
  if (refusal) throw new ApiError(refusal);

  await markOfferAccepted(db, offerId, now);
  await markRequestAwarded(db, request.id, offerId);
  const rejectedOfferIds = await rejectSentOffers(db, request.id);
  await recomputeHireCounts(db, [offer.businessId]);
  await announceQuoteChange(db, request.id);
  await enqueueJob(db, 'notify_offers_decided', { offerIds: [offerId, ...rejectedOfferIds] });
  return getOffer(db, offerId, now);
}

/** Withdrawing the same offer twice returns the same result. */
export async function withdrawOffer(
  context: Context,
  ownerId: string,
  offerId: string,
): Promise<Offer> {
  const { db, now } = context;
  const { request, offer } = await lockOffer(context, ownerId, offerId, 'owner');
  if (offer.status === 'withdrawn') return offer;
  const refusal = findWithdrawRefusal(request, offer, now);
  if (refusal) throw new ApiError(refusal);

  await markOfferWithdrawn(db, offerId);
  await announceQuoteChange(db, request.id, offer.businessId);
  return getOffer(db, offerId, now);
}
