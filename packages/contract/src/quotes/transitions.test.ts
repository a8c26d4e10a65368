import { describe, expect, it } from 'vitest';

import {
  canCancelQuoteRequest,
  canRepostQuoteRequest,
  findAcceptRefusal,
  findSendRefusal,
  findWithdrawRefusal,
  getOfferStatus,
  getQuoteRequestStatus,
} from './transitions';

const NOW = new Date('2027-03-01T12:00:00.000Z');
const DUE = NOW.toISOString();
const NOT_DUE = '2027-03-01T12:00:00.001Z';

const openRequest = { status: 'open', expiresAt: NOT_DUE, hiddenReason: null } as const;
const REQUESTS = {
  open: openRequest,
  overdue: { ...openRequest, expiresAt: DUE },
  awarded: { ...openRequest, status: 'awarded', expiresAt: DUE },
  cancelled: { ...openRequest, status: 'cancelled', expiresAt: DUE },
  hidden: { ...openRequest, hiddenReason: 'Spam' },
} as const;

const liveOffer = { status: 'sent', expiresAt: NOT_DUE, business: { isAvailable: true } } as const;
const OFFERS = {
  live: liveOffer,
  lapsed: { ...liveOffer, expiresAt: DUE },
  withdrawn: { ...liveOffer, status: 'withdrawn' },
  accepted: { ...liveOffer, status: 'accepted' },
  rejected: { ...liveOffer, status: 'rejected' },
  unavailable: { ...liveOffer, business: { isAvailable: false } },
} as const;

describe('quote request transitions', () => {
  it.each([
    ['open', 'open'],
    ['overdue', 'expired'],
    ['awarded', 'awarded'],
    ['cancelled', 'cancelled'],
  ] as const)('reads a request that is %s as %s', (name, expectedStatus) => {
    expect(getQuoteRequestStatus(REQUESTS[name], NOW)).toBe(expectedStatus);
  });

  it.each([
    ['open', { canCancel: true, canRepost: false }],
    ['overdue', { canCancel: false, canRepost: true }],
    ['awarded', { canCancel: false, canRepost: false }],
    ['cancelled', { canCancel: false, canRepost: true }],
  ] as const)('gives a request that is %s the actions %o', (name, expectedActions) => {
    expect({
      canCancel: canCancelQuoteRequest(REQUESTS[name], NOW),
      canRepost: canRepostQuoteRequest(REQUESTS[name], NOW),
    }).toEqual(expectedActions);
  });
});

describe('offer transitions', () => {
  it('rejects a sent offer when its request expires', () => {
    expect(getOfferStatus(REQUESTS.overdue, OFFERS.live, NOW)).toBe('rejected');
  });

  it.each([
    ['open', 'live', 'offer_exists'],
    ['open', 'lapsed', null],
    ['open', 'withdrawn', null],
    ['overdue', 'withdrawn', 'request_closed'],
  ] as const)('answers a send (request %s, offer %s) with %s', (request, offer, expected) => {
    expect(findSendRefusal(REQUESTS[request], OFFERS[offer], NOW)).toBe(expected);
  });

  it.each([
    ['open', 'live', null],
    ['open', 'lapsed', null],
    ['awarded', 'accepted', 'offer_accepted'],
    ['overdue', 'live', 'request_closed'],
  ] as const)('answers a withdrawal (request %s, offer %s) with %s', (request, offer, expected) => {
    expect(findWithdrawRefusal(REQUESTS[request], OFFERS[offer], NOW)).toBe(expected);
  });

  it.each([
    ['open', 'live', null],
    ['open', 'lapsed', 'offer_expired'],
    ['open', 'withdrawn', 'offer_withdrawn'],
    ['open', 'unavailable', 'offer_unavailable'],
    ['hidden', 'live', 'request_hidden'],
    ['overdue', 'live', 'request_closed'],
    ['awarded', 'rejected', 'request_closed'],
  ] as const)('answers an accept (request %s, offer %s) with %s', (request, offer, expected) => {
    expect(findAcceptRefusal(REQUESTS[request], OFFERS[offer], NOW)).toBe(expected);
  });
});
