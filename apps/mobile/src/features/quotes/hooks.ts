import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  isQuoteRequestOpen,
  type ComparedOffer,
  type CustomerQuoteRequest,
  type InboxRequest,
  type InboxState,
  type QuoteMarket,
  type QuoteSummary,
} from '@townlane/contract';

import { usePagedQuery, type PagedQuery, type ScopedQueryKey } from '@/api';
import { useCurrentUser } from '@/auth';
import { useApi } from '@/runtime';
import { useRefetchOnFocus } from '@/ui';

import {
  fetchInbox,
  fetchInboxRequest,
  fetchMyRequests,
  fetchOffers,
  fetchQuoteMarket,
  fetchQuoteRequest,
  fetchQuoteSummary,
} from './api';

// The other party can change a request at any time, so each visit fetches it again.
const DETAIL_STALE_TIME_MS = 0;

export function getRequestQueryKey(requestId: string): ScopedQueryKey {
  return ['quotes', 'detail', requestId];
}

export function getInboxRequestQueryKey(businessId: string, requestId: string): ScopedQueryKey {
  return ['quotes', 'inboxRequest', businessId, requestId];
}

export function useMyRequests(): PagedQuery<CustomerQuoteRequest> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['quotes', 'mine'],
    fetchPage: (cursor) => fetchMyRequests(api, cursor),
    enabled: useCurrentUser() !== null,
  });
}

export function useQuoteRequest(
  requestId: string,
): UseQueryResult<CustomerQuoteRequest | InboxRequest> {
  const api = useApi();
  return useQuery({
    queryKey: getRequestQueryKey(requestId),
    queryFn: () => fetchQuoteRequest(api, requestId),
    enabled: useCurrentUser() !== null,
    staleTime: DETAIL_STALE_TIME_MS,
  });
}

export function useOffers(requestId: string): PagedQuery<ComparedOffer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['quotes', 'offers', requestId],
    fetchPage: (cursor) => fetchOffers(api, requestId, cursor),
    enabled: useCurrentUser() !== null,
    staleTime: DETAIL_STALE_TIME_MS,
  });
}

/** Undefined until it has loaded; the screens that show it are complete without it. */
export function useQuoteMarket(cityId: number, categoryId: number | null): QuoteMarket | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['quotes', 'market', cityId, categoryId],
    queryFn: categoryId === null ? skipToken : () => fetchQuoteMarket(api, { cityId, categoryId }),
    enabled: useCurrentUser() !== null,
  }).data;
}

export function useQuoteSummary(): UseQueryResult<QuoteSummary> {
  const api = useApi();
  const query = useQuery({
    queryKey: ['quotes', 'summary'],
    queryFn: () => fetchQuoteSummary(api),
    enabled: useCurrentUser() !== null,
  });
  useRefetchOnFocus(query);
  return query;
}

/** The unanswered requests of all the user's businesses. */
export function useNewRequestCount(): number {
  const { data, isEnabled } = useQuoteSummary();
  const inboxes = isEnabled && data ? data.inboxes : [];
  return inboxes.reduce((total, inbox) => total + inbox.newRequestCount, 0);
}

export function useInbox(
  businessId: string,
  state: InboxState,
  now: Date,
): PagedQuery<InboxRequest> {
  const api = useApi();
  const keepsClosedRequests = state === 'won' || state === 'lost';
  return usePagedQuery({
    queryKey: ['quotes', 'inbox', businessId, state],
    fetchPage: (cursor) => fetchInbox(api, businessId, { state, cursor }),
    selectPage: (page) => ({
      ...page,
      items: page.items.filter(
        (request) => keepsClosedRequests || isQuoteRequestOpen(request, now),
      ),
    }),
    enabled: useCurrentUser() !== null,
  });
}

export function useInboxRequest(
  businessId: string,
  requestId: string,
): UseQueryResult<InboxRequest> {
  const api = useApi();
  return useQuery({
    queryKey: getInboxRequestQueryKey(businessId, requestId),
    queryFn: () => fetchInboxRequest(api, businessId, requestId),
    enabled: useCurrentUser() !== null,
    staleTime: DETAIL_STALE_TIME_MS,
  });
}
