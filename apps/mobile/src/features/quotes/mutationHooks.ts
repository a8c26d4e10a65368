import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type {
  CreateOfferInput,
  CreateQuoteRequestInput,
  CustomerQuoteRequest,
  InboxRequest,
  Offer,
} from '@townlane/contract';

import { INLINE_ERROR_META, invalidateScopes, type CreateRequest } from '@/api';
import { showToast } from '@/lib';
import { useApi } from '@/runtime';

import {
  acceptOffer,
  cancelQuoteRequest,
  createQuoteRequest,
  dismissRequest,
  sendOffer,
  withdrawOffer,
} from './api';

/**
 * Returns a mutation's `onSettled`. A refusal also refetches, because it means that the other party
 * changed something. A success waits for the refetch, so that its button cannot be pressed again.
 */
function useRefreshQuotes(): (data: unknown, error: Error | null) => Promise<void> {
  const queryClient = useQueryClient();
  return async (_data, error) => {
    invalidateScopes(queryClient, ['conversations', 'dashboard', 'home']);
    const refetch = queryClient.invalidateQueries({ queryKey: ['quotes'] });
    if (!error) await refetch;
  };
}

export function useCreateQuoteRequest(): UseMutationResult<
  CustomerQuoteRequest,
  Error,
  CreateRequest<CreateQuoteRequestInput>
> {
  const api = useApi();
  return useMutation({
    mutationFn: (request) => createQuoteRequest(api, request),
    meta: INLINE_ERROR_META,
    onSettled: useRefreshQuotes(),
  });
}

export function useCancelQuoteRequest(): UseMutationResult<CustomerQuoteRequest, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (requestId) => cancelQuoteRequest(api, requestId),
    onSuccess: () => showToast('success', 'Request cancelled'),
    onSettled: useRefreshQuotes(),
  });
}

export function useSendOffer(
  requestId: string,
): UseMutationResult<Offer, Error, CreateRequest<CreateOfferInput>> {
  const api = useApi();
  return useMutation({
    mutationFn: (request) => sendOffer(api, requestId, request),
    meta: INLINE_ERROR_META,
    onSettled: useRefreshQuotes(),
  });
}

export function useAcceptOffer(): UseMutationResult<Offer, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (offerId) => acceptOffer(api, offerId),
    // A hire changes "Hired N times" and "Verified hire".
    onSuccess: () => invalidateScopes(queryClient, ['businesses', 'favourites', 'reviews']),
    onSettled: useRefreshQuotes(),
  });
}

export function useWithdrawOffer(): UseMutationResult<Offer, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (offerId) => withdrawOffer(api, offerId),
    onSuccess: () => showToast('success', 'Offer withdrawn'),
    onSettled: useRefreshQuotes(),
  });
}

export function useDismissRequest(): UseMutationResult<void, Error, InboxRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: (request) => dismissRequest(api, request),
    onSuccess: () => showToast('success', 'Request dismissed'),
    onSettled: useRefreshQuotes(),
  });
}
