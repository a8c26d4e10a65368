import { PLUMBING_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestUser, type TestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
  type TestOwner,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { listHiredBusinessIds, recomputeHireCounts } from '../../src/modules/quotes';
import { fetchRequest } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function hireBusiness(customer: TestUser, owner: TestOwner, cityId: number, price = 100) {
  const request = await createTestQuoteRequest(customer, { cityId });
  const offer = await sendTestOffer(owner, request, { price });
  await acceptTestOffer(customer, offer.id);
  return request;
}

/** Returns the id of a city in which one business has been hired at each list of prices. */
async function createCityWithHires(pricesByBusiness: number[][]) {
  const city = await server.allocateCity();
  const customer = await createTestUser(server);
  for (const prices of pricesByBusiness) {
    const owner = await createTestOwner(server, { cityId: city.id });
    for (const price of prices) await hireBusiness(customer, owner, city.id, price);
  }
  return city.id;
}

async function fetchMarket(cityId: number, user?: TestUser) {
  const viewer = user ?? (await createTestUser(server));
  return (await viewer.get('/quote-market', { cityId, categoryId: PLUMBING_CATEGORY_ID })).body;
}

async function fetchHireCount(owner: TestOwner) {
  return (await server.guest.get(`/businesses/${owner.businessId}`)).body.hireCount;
}

describe('hires', () => {
  it('counts distinct customers', async () => {
    const { city, customer, owner } = await createQuoteScenario(server);

    await hireBusiness(customer, owner, city.id);
    await hireBusiness(customer, owner, city.id);
    await hireBusiness(await createTestUser(server), owner, city.id);

    expect(await fetchHireCount(owner)).toBe(2);
  });

  it('omits a suspended customer from a recomputed count', async () => {
    const { city, customer, owner } = await createQuoteScenario(server);
    await hireBusiness(customer, owner, city.id);
    await pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [customer.id]);

    await recomputeHireCounts(pool, await listHiredBusinessIds(pool, customer.id));

    expect(await fetchHireCount(owner)).toBe(0);
  });

  it.each([
    ['owner', true],
    ['rival', false],
  ] as const)('treats a review of the %s as a review of the winner: %s', async (role, expected) => {
    const scenario = await createQuoteScenario(server);
    const { city, customer, owner } = scenario;
    const request = await hireBusiness(customer, owner, city.id);

    const response = await customer.post(`/businesses/${scenario[role].businessId}/reviews`, {
      stars: 5,
      text: 'On time and tidy.',
    });

    expect(response.body.isVerifiedHire).toBe(expected);
    expect((await fetchRequest(customer, request)).hasReviewedWinner).toBe(expected);
  });
});

describe('the usual price range', () => {
  const FIVE_HIRES = [[9_000, 15_249], [19_000, 25_999], [900_000]];

  it('is the rounded quartiles of the accepted offers', async () => {
    const cityId = await createCityWithHires(FIVE_HIRES);

    const market = await fetchMarket(cityId);

    expect(market.usualPriceRange).toEqual({ low: 15_000, high: 26_000, currency: 'USD' });
  });

  it.each([
    ['4 offers', [[100, 200], [300], [400]]],
    [
      '2 businesses',
      [
        [100, 200, 300],
        [400, 500],
      ],
    ],
  ])('is absent with only %s', async (_case, pricesByBusiness) => {
    const cityId = await createCityWithHires(pricesByBusiness);

    const market = await fetchMarket(cityId);

    expect(market.usualPriceRange).toBeNull();
  });

  it('ignores offers that were accepted over a year ago', async () => {
    const cityId = await createCityWithHires(FIVE_HIRES);
    server.clock.advanceTime({ days: 365 });

    const market = await fetchMarket(cityId);

    expect(market.usualPriceRange).toBeNull();
  });
});

describe('the number of businesses that receive a request', () => {
  it('omits the customer’s own, blocked and unclaimed businesses', async () => {
    const { city, customer, rival } = await createQuoteScenario(server);
    await createTestBusiness(customer, { cityId: city.id });
    await customer.put(`/blocks/${rival.id}`);
    const { businessId } = await createTestOwner(server, { cityId: city.id });
    await pool.query('UPDATE businesses SET owner_id = NULL WHERE id = $1', [businessId]);

    const market = await fetchMarket(city.id, customer);

    expect(market.businessCount).toBe(1);
  });
});
