import type { QuoteErrorCode } from './errors';
import type { Offer, OfferStatus } from './offerSchemas';
import type { CustomerQuoteRequest, QuoteRequest, QuoteRequestStatus } from './requestSchemas';

const QUOTE_REQUEST_TRANSITIONS: Record<QuoteRequestStatus, QuoteRequestStatus[]> = {
  open: ['awarded', 'cancelled', 'expired'],
  awarded: [],
  cancelled: [],
  expired: [],
};

const OFFER_TRANSITIONS: Record<OfferStatus, OfferStatus[]> = {
  sent: ['withdrawn', 'accepted', 'rejected'],
  withdrawn: [],
  accepted: [],
  rejected: [],
};

type RequestState = Pick<QuoteRequest, 'status' | 'expiresAt'>;
type OfferState = Pick<Offer, 'status' | 'expiresAt'>;

/** The status at `now`, which may be later than when `request` was fetched. */
export function getQuoteRequestStatus(request: RequestState, now: Date): QuoteRequestStatus {
  const canExpire = QUOTE_REQUEST_TRANSITIONS[request.status].includes('expired');
  return canExpire && now >= new Date(request.expiresAt) ? 'expired' : request.status;
}

export function isQuoteRequestOpen(request: RequestState, now: Date): boolean {
  return getQuoteRequestStatus(request, now) === 'open';
}

/** The status at `now`: a request that closes rejects its sent offers. */
export function getOfferStatus(request: RequestState, offer: OfferState, now: Date): OfferStatus {
  const canBeRejected = OFFER_TRANSITIONS[offer.status].includes('rejected');
  return canBeRejected && !isQuoteRequestOpen(request, now) ? 'rejected' : offer.status;
}

/** A lapsed offer is past its `validUntil` date. It keeps the status `sent`. */
export function isOfferLapsed(request: RequestState, offer: OfferState, now: Date): boolean {
  return getOfferStatus(request, offer, now) === 'sent' && now >= new Date(offer.expiresAt);
}

export function canCancelQuoteRequest(request: RequestState, now: Date): boolean {
  return QUOTE_REQUEST_TRANSITIONS[getQuoteRequestStatus(request, now)].includes('cancelled');
}

export function canRepostQuoteRequest(request: RequestState, now: Date): boolean {
  const status = getQuoteRequestStatus(request, now);
  return status === 'expired' || status === 'cancelled';
}

/** Why a business whose current offer is `offer` cannot send one, or null if it can. */
export function findSendRefusal(
  request: RequestState,
  offer: OfferState | null,
  now: Date,
): QuoteErrorCode | null {
  if (!isQuoteRequestOpen(request, now)) return 'request_closed';
  if (offer?.status === 'sent' && !isOfferLapsed(request, offer, now)) return 'offer_exists';
  return null;
}

/** Why the business cannot withdraw `offer`, or null if it can. */
export function findWithdrawRefusal(
  request: RequestState,
  offer: OfferState,
  now: Date,
): QuoteErrorCode | null {
  const status = getOfferStatus(request, offer, now);
  if (OFFER_TRANSITIONS[status].includes('withdrawn')) return null;
  if (status === 'accepted') return 'offer_accepted';
  return status === 'withdrawn' ? 'offer_withdrawn' : 'request_closed';
}

/** Why the customer cannot accept `offer`, or null if they can. */
export function findAcceptRefusal(
  request: RequestState & Pick<CustomerQuoteRequest, 'hiddenReason'>,
  offer: OfferState & { business: Pick<Offer['business'], 'isAvailable'> },
  now: Date,
): QuoteErrorCode | null {
  const status = getOfferStatus(request, offer, now);
  if (!OFFER_TRANSITIONS[status].includes('accepted')) {
    return status === 'withdrawn' ? 'offer_withdrawn' : 'request_closed';
  }
  if (request.hiddenReason !== null) return 'request_hidden';
  if (!offer.business.isAvailable) return 'offer_unavailable';
  if (isOfferLapsed(request, offer, now)) return 'offer_expired';
  return null;
}
