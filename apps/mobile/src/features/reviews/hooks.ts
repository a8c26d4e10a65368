import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CreateReviewInput,
  Review,
  ReviewReplyInput,
  ReviewSummary,
} from '@townlane/contract';
import { router } from 'expo-router';

import {
  INLINE_ERROR_META,
  invalidateScopes,
  usePagedQuery,
  type CreateRequest,
  type PagedQuery,
} from '@/api';
import { useDataOwnerId, useWriteGuard } from '@/auth';
import { hrefs, showToast } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import {
  createReview,
  deleteReply,
  deleteReview,
  fetchReview,
  fetchReviews,
  fetchReviewSummary,
  saveReply,
  updateReview,
} from './api';

function invalidateRatings(queryClient: QueryClient): void {
  invalidateScopes(queryClient, [
    'reviews',
    'businesses',
    'home',
    'favourites',
    'dashboard',
    'quotes',
  ]);
}

export function useReviews(
  businessId: string,
  { stars, excludedId }: { stars?: number; excludedId?: string },
): PagedQuery<Review> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['reviews', 'list', businessId, stars ?? 'all'],
    fetchPage: (cursor) => fetchReviews(api, businessId, { stars, cursor }),
    selectPage: (page) => ({ ...page, items: page.items.filter(({ id }) => id !== excludedId) }),
  });
}

export function useReviewSummary(businessId: string): UseQueryResult<ReviewSummary> {
  const api = useApi();
  // In the key, so that a guest's copy never hides an own review.
  const userId = useDataOwnerId();
  return useQuery({
    queryKey: ['reviews', 'summary', businessId, userId],
    queryFn: () => fetchReviewSummary(api, businessId),
  });
}

export function useReview(reviewId: string): UseQueryResult<Review> {
  const api = useApi();
  return useQuery({
    queryKey: ['reviews', 'detail', reviewId],
    queryFn: () => fetchReview(api, reviewId),
  });
}

export function useOpenReviewForm(businessId: string): () => void {
  const guardWrite = useWriteGuard();
  return () => guardWrite(() => router.navigate(hrefs.reviewForm(businessId)));
}

/** Edits the review with `reviewId`, or creates one without it. */
export function useSaveReview(
  businessId: string,
  reviewId: string | undefined,
): UseMutationResult<Review, Error, CreateRequest<CreateReviewInput>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) =>
      reviewId
        ? updateReview(api, reviewId, request.input)
        : createReview(api, businessId, request),
    meta: INLINE_ERROR_META,
    // A review_exists refusal also means that the cached summary is out of date.
    onSettled: () => invalidateRatings(queryClient),
  });
}

export function useDeleteReview(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (reviewId) => deleteReview(api, reviewId),
    onSuccess() {
      showToast('success', 'Review deleted');
      invalidateRatings(queryClient);
    },
  });
}

export function useSaveReply(reviewId: string): UseMutationResult<Review, Error, ReviewReplyInput> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input) => saveReply(api, reviewId, input),
    meta: INLINE_ERROR_META,
    onSuccess: () => invalidateScopes(queryClient, ['reviews', 'dashboard']),
  });
}

export function useDeleteReply(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (reviewId) => deleteReply(api, reviewId),
    onSuccess() {
      showToast('success', 'Reply deleted');
      invalidateScopes(queryClient, ['reviews', 'dashboard']);
    },
  });
}

export function useOpenReplyForm(reviewId: string): () => void {
  const guardWrite = useWriteGuard();
  return () => guardWrite(() => router.navigate(hrefs.reviewReply(reviewId)));
}
