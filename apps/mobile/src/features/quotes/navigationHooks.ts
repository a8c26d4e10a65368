import { useQueryClient } from '@tanstack/react-query';
import type { CustomerQuoteRequest, InboxRequest } from '@townlane/contract';
import { router } from 'expo-router';

import { seedQuery } from '@/api';
import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';

import { getInboxRequestQueryKey, getRequestQueryKey } from './hooks';

export function useOpenRequestForm(): () => void {
  const guardWrite = useWriteGuard();
  return () => guardWrite(() => router.navigate(hrefs.newQuoteRequest()));
}

/** The request paints at once from the list's copy, offline too, and then refetches. */
export function useOpenRequest(): (request: CustomerQuoteRequest) => void {
  const queryClient = useQueryClient();
  return (request) => {
    seedQuery(queryClient, getRequestQueryKey(request.id), request);
    router.navigate(hrefs.quoteRequest(request.id));
  };
}

/** Like `useOpenRequest`, for a request in a business's inbox. */
export function useOpenInboxRequest(): (request: InboxRequest) => void {
  const queryClient = useQueryClient();
  return (request) => {
    seedQuery(queryClient, getInboxRequestQueryKey(request.businessId, request.id), request);
    router.navigate(hrefs.inboxRequest(request.businessId, request.id));
  };
}
