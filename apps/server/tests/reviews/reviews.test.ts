import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import {
  createReviewedBusiness,
  createTestReview,
  createTestReviews,
} from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { hideReview } from '../support/reviews';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

const INPUT = { stars: 4, text: 'Quick and friendly.' };

async function listReviews(businessId: string, query = {}) {
  return (await server.guest.get(`/businesses/${businessId}/reviews`, query)).body;
}

async function countJobs(jobName: string) {
  const { rows } = await server.dependencies.pool.query(
    'SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = $1',
    [jobName],
  );
  return rows[0].count;
}

describe('POST /businesses/:id/reviews', () => {
  it.each([
    ['stars', 0],
    ['stars', 6],
    ['stars', 4.5],
    ['text', ' too short '],
    ['text', 'x'.repeat(1001)],
  ])('rejects an invalid %s (case %#)', async (fieldName, value) => {
    const { business } = await createReviewedBusiness(server);
    const user = await createTestUser(server);

    const input = { ...INPUT, [fieldName]: value };
    const response = await user.post(`/businesses/${business.id}/reviews`, input);

    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });

  it('refuses the business’s owner', async () => {
    const { owner, business } = await createReviewedBusiness(server);

    const response = await owner.post(`/businesses/${business.id}/reviews`, INPUT);

    expect(response.body.error.code).toBe('own_business');
  });

  it('accepts one of a user’s concurrent reviews', async () => {
    const { business } = await createReviewedBusiness(server);
    const user = await createTestUser(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.post(`/businesses/${business.id}/reviews`, INPUT)),
    );

    const errorCodes = responses.flatMap((response) => response.body.error?.code ?? []);
    expect(errorCodes).toEqual(Array(4).fill('review_exists'));
  });

  it('answers 404 for a deleted business', async () => {
    const { owner, business } = await createReviewedBusiness(server);
    await owner.delete(`/businesses/${business.id}`);
    const user = await createTestUser(server);

    expect((await user.post(`/businesses/${business.id}/reviews`, INPUT)).status).toBe(404);
  });

  it('enqueues the owner’s notification', async () => {
    const previousCount = await countJobs('notify_review_created');

    await createReviewedBusiness(server);

    expect(await countJobs('notify_review_created')).toBe(previousCount + 1);
  });

  it('publishes a repost without the deleted review’s reply', async () => {
    const { owner, business, author, review } = await createReviewedBusiness(server);
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thank you!' });
    await author.delete(`/reviews/${review.id}`);

    await createTestReview(author, business.id, INPUT);

    expect((await listReviews(business.id)).items).toMatchObject([{ ...INPUT, reply: null }]);
  });
});

describe('GET /businesses/:id/reviews', () => {
  it('shows only the author’s public fields', async () => {
    const { business, author } = await createReviewedBusiness(server);

    const { items } = await listReviews(business.id);

    expect(items[0].author).toEqual({ id: author.id, displayName: 'Dana Kim', avatarUrl: null });
  });

  it('pages through reviews of the same instant once each', async () => {
    server.clock.setTime(new Date());
    const { business, review } = await createReviewedBusiness(server);
    const reviews = [review, ...(await createTestReviews(server, business.id, [4, 3, 2]))];

    const firstPage = await listReviews(business.id, { limit: 2 });
    const secondPage = await listReviews(business.id, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids.sort()).toEqual(reviews.map(({ id }) => id).sort());
  });

  it('filters by stars, newest first', async () => {
    const { business } = await createReviewedBusiness(server);
    const [older, , newer] = await createTestReviews(server, business.id, [2, 3, 2]);

    expect((await listReviews(business.id, { stars: 2 })).items).toEqual([newer, older]);
  });

  it('marks a verified hire only on the business that won the request', async () => {
    const { customer, request, owner, rival } = await createQuoteScenario(server);
    await createTestReview(customer, owner.businessId);
    await createTestReview(customer, rival.businessId);
    await sendTestOffer(rival, request);

    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    expect((await listReviews(owner.businessId)).items[0].isVerifiedHire).toBe(true);
    expect((await listReviews(rival.businessId)).items[0].isVerifiedHire).toBe(false);
  });
});

it.each(['patch', 'delete'])('refuses to %s another user’s review', async (method) => {
  const { owner, review } = await createReviewedBusiness(server);

  expect((await owner[method](`/reviews/${review.id}`, INPUT)).status).toBe(403);
});

describe('a hidden review', () => {
  it('answers 404 to other users', async () => {
    const { owner, review } = await createReviewedBusiness(server);
    await hideReview(server, review);

    expect((await owner.get(`/reviews/${review.id}`)).status).toBe(404);
  });

  it('shows its author the reason', async () => {
    const { business, author, review } = await createReviewedBusiness(server);
    await hideReview(server, review);

    const response = await author.get(`/businesses/${business.id}/review-summary`);

    expect(response.body.ownReview).toMatchObject({ status: 'hidden', hiddenReason: 'Abusive' });
  });

  it('stays hidden after an edit', async () => {
    const { author, review } = await createReviewedBusiness(server);
    await hideReview(server, review);

    const response = await author.patch(`/reviews/${review.id}`, INPUT);

    expect(response.body).toMatchObject({ ...INPUT, status: 'hidden' });
  });

  it('stays hidden after a deletion and a repost', async () => {
    const { business, author, review } = await createReviewedBusiness(server);
    await hideReview(server, review);

    await author.delete(`/reviews/${review.id}`);
    await createTestReview(author, business.id);

    expect((await listReviews(business.id)).items).toEqual([]);
  });
});

describe('the owner’s reply', () => {
  it('is hidden from the review’s author once the owner asks for deletion', async () => {
    const { owner, author, review } = await createReviewedBusiness(server);
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thanks' }).expect(200);

    await owner.post('/me/delete-request').expect(200);

    expect((await author.get(`/reviews/${review.id}`)).body.reply).toBeNull();
  });

  it('replaces the previous reply', async () => {
    const { owner, business, review } = await createReviewedBusiness(server);
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thanks' });

    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thank you, Dana!' });

    expect((await listReviews(business.id)).items[0].reply.text).toBe('Thank you, Dana!');
  });

  it('notifies the author once', async () => {
    const { owner, review } = await createReviewedBusiness(server);
    const previousCount = await countJobs('notify_review_replied');

    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thanks' });
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thank you!' });

    expect(await countJobs('notify_review_replied')).toBe(previousCount + 1);
  });

  it('can be deleted', async () => {
    const { owner, business, review } = await createReviewedBusiness(server);
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thanks' });

    await owner.delete(`/reviews/${review.id}/reply`);

    expect((await listReviews(business.id)).items[0].reply).toBeNull();
  });

  it.each(['put', 'delete'])('refuses another user’s %s', async (method) => {
    const { author, review } = await createReviewedBusiness(server);

    const response = await author[method](`/reviews/${review.id}/reply`, { text: 'Thanks' });

    expect(response.status).toBe(403);
  });
});

describe('GET /reviews/:id of a business that has left view', () => {
  async function createOrphanedReview() {
    const scenario = await createReviewedBusiness(server);
    await scenario.owner.delete(`/businesses/${scenario.business.id}`);
    return scenario;
  }

  it('answers 404 to a guest', async () => {
    const { review } = await createOrphanedReview();

    expect((await server.guest.get(`/reviews/${review.id}`)).status).toBe(404);
  });

  it('still answers its author', async () => {
    const { author, review } = await createOrphanedReview();

    expect((await author.get(`/reviews/${review.id}`)).status).toBe(200);
  });
});
