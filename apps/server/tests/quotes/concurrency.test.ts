import {
  buildQuoteRequestInput,
  createTestQuoteRequest,
} from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
} from '@townlane/dev/testing/quoteScenarios';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';

import { withTransaction } from '../../src/db/transaction';
import { fetchOffers, fetchRequest, postOffer } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function countBlockedTransactions() {
  const result = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return result.rowCount;
}

/**
 * Starts the requests in order while `table` is locked against writes, and releases it once all of
 * their transactions are open and waiting. Without its own locks, each would pass its checks.
 */
async function sendConcurrently(
  table: 'offers' | 'quote_requests',
  requests: PromiseLike<Response>[],
) {
  const responses: Promise<Response>[] = [];
  await withTransaction(pool, async (db) => {
    await db.query(`LOCK TABLE ${table} IN SHARE MODE`);
    for (const request of requests) {
      responses.push(Promise.resolve(request));
      await expect.poll(countBlockedTransactions, { interval: 5 }).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}

function listOutcomes(responses: Response[]) {
  return responses.map((response) => response.body.error?.code ?? 'ok');
}

async function createScenarioWithOffer() {
  const scenario = await createQuoteScenario(server);
  const { customer, owner, rival, request } = scenario;
  const offer = await sendTestOffer(owner, request, { price: 100 });
  const actions = {
    accept: () => customer.post(`/offers/${offer.id}/accept`),
    withdraw: () => owner.post(`/offers/${offer.id}/withdraw`),
    cancel: () => customer.post(`/quote-requests/${request.id}/cancel`),
    offer: () => postOffer(rival, request, { price: 200 }),
  };
  return { ...scenario, offer, actions };
}

describe('concurrent quote writes', () => {
  it('lets one of several accepts win', async () => {
    const { city, customer, request } = await createQuoteScenario(server);
    const offers = [];
    for (const price of [100, 200, 300, 400]) {
      const owner = await createTestOwner(server, { cityId: city.id });
      offers.push(await sendTestOffer(owner, request, { price }));
    }

    const responses = await sendConcurrently(
      'offers',
      offers.map((offer) => customer.post(`/offers/${offer.id}/accept`)),
    );

    const statuses = (await fetchOffers(customer, request)).map((offer) => offer.status);
    expect(listOutcomes(responses)).toEqual(['ok', ...Array(3).fill('request_closed')]);
    expect(statuses).toEqual(['accepted', 'rejected', 'rejected', 'rejected']);
  });

  it('gives two accepts of one offer the same result', async () => {
    const { actions } = await createScenarioWithOffer();

    const [first, second] = await sendConcurrently('offers', [actions.accept(), actions.accept()]);

    expect(first?.body.status).toBe('accepted');
    expect(second?.body).toEqual(first?.body);
  });

  it.each([
    ['accept', 'withdraw', 'offer_accepted', 'awarded', ['accepted']],
    ['withdraw', 'accept', 'offer_withdrawn', 'open', []],
    ['accept', 'cancel', 'request_closed', 'awarded', ['accepted']],
    ['cancel', 'accept', 'request_closed', 'cancelled', ['rejected']],
    ['accept', 'offer', 'request_closed', 'awarded', ['accepted']],
    ['offer', 'accept', 'ok', 'awarded', ['accepted', 'rejected']],
    ['offer', 'cancel', 'ok', 'cancelled', ['rejected', 'rejected']],
  ] as const)(
    'while %s is in progress, answers %s with %s and leaves the request %s',
    async (first, second, expectedOutcome, expectedStatus, expectedOfferStatuses) => {
      const { customer, request, actions } = await createScenarioWithOffer();

      const responses = await sendConcurrently('offers', [actions[first](), actions[second]()]);

      const offers = await fetchOffers(customer, request);
      expect(listOutcomes(responses)).toEqual(['ok', expectedOutcome]);
      expect((await fetchRequest(customer, request)).status).toBe(expectedStatus);
      expect(offers.map((offer) => offer.status)).toEqual(expectedOfferStatuses);
    },
  );

  it('keeps one live offer per business', async () => {
    const { owner, request } = await createQuoteScenario(server);

    const responses = await sendConcurrently(
      'offers',
      Array.from({ length: 4 }, () => postOffer(owner, request)),
    );

    expect(listOutcomes(responses)).toEqual(['ok', ...Array(3).fill('offer_exists')]);
  });

  it('keeps the limit of 10 open requests', async () => {
    const customer = await createTestUser(server);
    for (let index = 0; index < 9; index++) await createTestQuoteRequest(customer);

    const responses = await sendConcurrently(
      'quote_requests',
      Array.from({ length: 4 }, () => customer.post('/quote-requests', buildQuoteRequestInput())),
    );

    expect(listOutcomes(responses)).toEqual(['ok', ...Array(3).fill('open_request_limit')]);
  });

  it('counts both of two hires of one business', async () => {
    const { city, owner, actions } = await createScenarioWithOffer();
    const otherCustomer = await createTestUser(server);
    const otherRequest = await createTestQuoteRequest(otherCustomer, { cityId: city.id });
    const otherOffer = await sendTestOffer(owner, otherRequest);

    await sendConcurrently('offers', [
      actions.accept(),
      otherCustomer.post(`/offers/${otherOffer.id}/accept`),
    ]);

    const response = await server.guest.get(`/businesses/${owner.businessId}`);
    expect(response.body.hireCount).toBe(2);
  });
});
