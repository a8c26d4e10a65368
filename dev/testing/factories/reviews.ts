import type { CreateReviewInput, Review } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';

export function createTestReview(
  author: ApiClient,
  businessId: string,
  overrides: Partial<CreateReviewInput> = {},
): Promise<Review> {
  const input = { stars: 5, text: 'On time, tidy and fairly priced.', ...overrides };
  return readSuccessBody(author.post(`/businesses/${businessId}/reviews`, input));
}
