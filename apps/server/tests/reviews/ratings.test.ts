import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createReviewedBusiness,
  createTestReview,
  createTestReviews,
} from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { expect, it } from 'vitest';

import { hideReview } from '../support/reviews';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const owner = await createTestUser(server);

async function getRating(businessId: string) {
  const { body } = await server.guest.get(`/businesses/${businessId}`);
  return [body.ratingAvg, body.ratingCount];
}

it.each([
  [[4], 4],
  [[4, 2], 3],
  [[5, 4, 4, 4], 4.3],
  [[5, 5, 4], 4.7],
])('averages %j to %d', async (starValues, expectedAverage) => {
  const { id } = await createTestBusiness(owner);

  await createTestReviews(server, id, starValues);

  expect(await getRating(id)).toEqual([expectedAverage, starValues.length]);
});

it('follows an edit', async () => {
  const { business, author, review } = await createReviewedBusiness(server);

  await author.patch(`/reviews/${review.id}`, { stars: 2 });

  expect(await getRating(business.id)).toEqual([2, 1]);
});

it('has no average after the last review is deleted', async () => {
  const { business, author, review } = await createReviewedBusiness(server);

  await author.delete(`/reviews/${review.id}`);

  expect(await getRating(business.id)).toEqual([null, 0]);
});

it('ignores a hidden review', async () => {
  const { id } = await createTestBusiness(owner);
  const reviews = await createTestReviews(server, id, [5, 5, 1]);

  await hideReview(server, reviews[2]);

  expect(await getRating(id)).toEqual([5, 2]);
});

it('counts every one of 12 concurrent reviews', async () => {
  const { id } = await createTestBusiness(owner);
  const authors = await Promise.all(Array.from({ length: 12 }, () => createTestUser(server)));

  await Promise.all(
    authors.map((author, index) => createTestReview(author, id, { stars: 4 + (index % 2) })),
  );

  expect(await getRating(id)).toEqual([4.5, 12]);
});

it('counts the visible reviews of each star value', async () => {
  const { id } = await createTestBusiness(owner);
  const reviews = await createTestReviews(server, id, [1, 5, 5, 3]);
  await hideReview(server, reviews[0]);

  const response = await server.guest.get(`/businesses/${id}/review-summary`);

  expect(response.body.histogram.map(({ count }) => count)).toEqual([2, 0, 1, 0, 0]);
});
