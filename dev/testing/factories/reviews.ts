import type { Business, CreateReviewInput, Review } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import type { TestBackend } from '../TestBackend';
import { createTestBusiness } from './businesses';
import { createTestUser, type TestUser } from './users';

export function createTestReview(
  author: ApiClient,
  businessId: string,
  overrides: Partial<CreateReviewInput> = {},
): Promise<Review> {
  const input = { stars: 5, text: 'On time, tidy and fairly priced.', ...overrides };
  return readSuccessBody(author.post(`/businesses/${businessId}/reviews`, input));
}

export async function createTestReply(
  owner: ApiClient,
  reviewId: string,
  text = 'Thanks for having us.',
): Promise<Review['reply']> {
  const review = await readSuccessBody<Review>(owner.put(`/reviews/${reviewId}/reply`, { text }));
  return review.reply;
}

/** One review from a new user for each of `starValues`, oldest first. */
export async function createTestReviews(
  backend: TestBackend,
  businessId: string,
  starValues: number[],
): Promise<Review[]> {
  const reviews: Review[] = [];
  for (const stars of starValues) {
    const input = { stars, text: `Worth ${stars} out of five.` };
    reviews.push(await createTestReview(await createTestUser(backend), businessId, input));
  }
  return reviews;
}

/** A business with one 5-star review. */
export async function createReviewedBusiness(
  backend: TestBackend,
): Promise<{ owner: TestUser; business: Business; author: TestUser; review: Review }> {
  const owner = await createTestUser(backend);
  const business = await createTestBusiness(owner);
  const author = await createTestUser(backend, { displayName: 'Dana Kim' });
  return { owner, business, author, review: await createTestReview(author, business.id) };
}
