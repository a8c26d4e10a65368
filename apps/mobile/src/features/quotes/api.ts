import type {
  ComparedOffer,
  CreateOfferInput,
  CreateQuoteRequestInput,
  CustomerQuoteRequest,
  InboxRequest,
  InboxState,
  Offer,
  Page,
  QuoteMarket,
  QuoteMarketQuery,
  QuoteSummary,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchMyRequests(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<CustomerQuoteRequest>> {
  return api.get('/quote-requests', { cursor });
}

export function fetchQuoteRequest(
  api: ApiClient,
  requestId: string,
): Promise<CustomerQuoteRequest | InboxRequest> {
  return api.get(`/quote-requests/${requestId}`);
}

export function fetchOffers(
  api: ApiClient,
  requestId: string,
  cursor: string | undefined,
): Promise<Page<ComparedOffer>> {
  return api.get(`/quote-requests/${requestId}/offers`, { cursor });
}

export function fetchQuoteMarket(api: ApiClient, query: QuoteMarketQuery): Promise<QuoteMarket> {
  return api.get('/quote-market', query);
}

export function fetchQuoteSummary(api: ApiClient): Promise<QuoteSummary> {
  return api.get('/me/quote-summary');
}

export function fetchInbox(
  api: ApiClient,
  businessId: string,
  query: { state: InboxState; cursor: string | undefined },
): Promise<Page<InboxRequest>> {
  return api.get(`/businesses/${businessId}/quote-requests`, query);
}

export function fetchInboxRequest(
  api: ApiClient,
  businessId: string,
  requestId: string,
): Promise<InboxRequest> {
  return api.get(`/businesses/${businessId}/quote-requests/${requestId}`);
}

export function createQuoteRequest(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateQuoteRequestInput>,
): Promise<CustomerQuoteRequest> {
  return api.post('/quote-requests', input, { idempotencyKey });
}

export function cancelQuoteRequest(
  api: ApiClient,
  requestId: string,
): Promise<CustomerQuoteRequest> {
  return api.post(`/quote-requests/${requestId}/cancel`);
}

export function sendOffer(
  api: ApiClient,
  requestId: string,
  { input, idempotencyKey }: CreateRequest<CreateOfferInput>,
): Promise<Offer> {
  return api.post(`/quote-requests/${requestId}/offers`, input, { idempotencyKey });
}

export function acceptOffer(api: ApiClient, offerId: string): Promise<Offer> {
  return api.post(`/offers/${offerId}/accept`);
}

export function withdrawOffer(api: ApiClient, offerId: string): Promise<Offer> {
  return api.post(`/offers/${offerId}/withdraw`);
}

export function dismissRequest(api: ApiClient, request: InboxRequest): Promise<void> {
  return api.post(`/businesses/${request.businessId}/quote-requests/${request.id}/dismiss`);
}
