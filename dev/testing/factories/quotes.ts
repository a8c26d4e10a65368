import {
  addDaysToDate,
  getLocalDate,
  type CreateOfferInput,
  type CreateQuoteRequestInput,
  type CustomerQuoteRequest,
  type Offer,
} from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import { PLUMBING_CATEGORY_ID } from '../categoryIds';
import { CHICAGO_ID } from '../cityIds';

type OfferOverrides = Partial<CreateOfferInput> & Pick<CreateOfferInput, 'businessId'>;

export function buildQuoteRequestInput(
  overrides: Partial<CreateQuoteRequestInput> = {},
): CreateQuoteRequestInput {
  return {
    categoryId: PLUMBING_CATEGORY_ID,
    cityId: CHICAGO_ID,
    title: 'Replace kitchen faucet',
    description: 'It drips at the base, and I have already bought the new one.',
    ...overrides,
  };
}

/** By default the offer is valid for longer than its request stays open. */
export function buildOfferInput(overrides: OfferOverrides): CreateOfferInput {
  return {
    price: 19_000,
    durationDays: 2,
    note: 'New supply lines included.',
    validUntil: addDaysToDate(getLocalDate(new Date(), 'UTC'), 30),
    ...overrides,
  };
}

export function createTestQuoteRequest(
  customer: ApiClient,
  overrides: Partial<CreateQuoteRequestInput> = {},
): Promise<CustomerQuoteRequest> {
  return readSuccessBody(customer.post('/quote-requests', buildQuoteRequestInput(overrides)));
}

export function createTestOffer(
  owner: ApiClient,
  requestId: string,
  overrides: OfferOverrides,
): Promise<Offer> {
  return readSuccessBody(
    owner.post(`/quote-requests/${requestId}/offers`, buildOfferInput(overrides)),
  );
}

export function acceptTestOffer(customer: ApiClient, offerId: string): Promise<Offer> {
  return readSuccessBody(customer.post(`/offers/${offerId}/accept`));
}
