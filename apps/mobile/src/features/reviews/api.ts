import type {
  CreateReviewInput,
  Page,
  Review,
  ReviewListQuery,
  ReviewReplyInput,
  ReviewSummary,
  UpdateReviewInput,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchReviews(
  api: ApiClient,
  businessId: string,
  query: Partial<ReviewListQuery>,
): Promise<Page<Review>> {
  return api.get(`/businesses/${businessId}/reviews`, query);
}

export function fetchReviewSummary(api: ApiClient, businessId: string): Promise<ReviewSummary> {
  return api.get(`/businesses/${businessId}/review-summary`);
}

export function fetchReview(api: ApiClient, reviewId: string): Promise<Review> {
  return api.get(`/reviews/${reviewId}`);
}

export function createReview(
  api: ApiClient,
  businessId: string,
  { input, idempotencyKey }: CreateRequest<CreateReviewInput>,
): Promise<Review> {
  return api.post(`/businesses/${businessId}/reviews`, input, { idempotencyKey });
}

export function updateReview(
  api: ApiClient,
  reviewId: string,
  changes: UpdateReviewInput,
): Promise<Review> {
  return api.patch(`/reviews/${reviewId}`, changes);
}

export function deleteReview(api: ApiClient, reviewId: string): Promise<void> {
  return api.delete(`/reviews/${reviewId}`);
}

export function saveReply(
  api: ApiClient,
  reviewId: string,
  input: ReviewReplyInput,
): Promise<Review> {
  return api.put(`/reviews/${reviewId}/reply`, input);
}

export function deleteReply(api: ApiClient, reviewId: string): Promise<void> {
  return api.delete(`/reviews/${reviewId}/reply`);
}
