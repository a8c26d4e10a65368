import { getLocalDate } from '@townlane/contract';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { fetchOffers } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('comparing offers', () => {
  it('sorts by price and marks the lowest and the fastest', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request, { price: 100_000, durationDays: 1 });
    await sendTestOffer(rival, request, { price: 9_500, durationDays: 3 });

    const offers = await fetchOffers(customer, request);

    expect(offers).toMatchObject([
      { price: 9_500, highlights: ['lowest_price'] },
      { price: 100_000, highlights: ['fastest'] },
    ]);
  });

  it('marks nothing when the offers tie', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);
    await sendTestOffer(rival, request);

    const offers = await fetchOffers(customer, request);

    expect(offers).toMatchObject([{ highlights: [] }, { highlights: [] }]);
  });

  it.each([
    [4.5, 3, ['top_rated']],
    [5, 2, []],
    [3.9, 20, []],
  ])('marks a rating of %d from %i reviews with %j', async (average, count, expectedHighlights) => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await server.dependencies.pool.query(
      'UPDATE businesses SET rating_avg = $2, rating_count = $3 WHERE id = $1',
      [owner.businessId, average, count],
    );
    await sendTestOffer(rival, request, { price: 100 });
    await sendTestOffer(owner, request, { price: 200 });

    const [, ratedOffer] = await fetchOffers(customer, request);

    expect(ratedOffer?.highlights).toEqual(expectedHighlights);
  });

  it('lists a lapsed offer without ranking it', async () => {
    const { city, customer, owner, rival, request } = await createQuoteScenario(server);
    const validUntil = getLocalDate(request.createdAt, city.timeZone);
    server.clock.setTime(request.createdAt);
    await sendTestOffer(owner, request, { price: 100, validUntil });
    await sendTestOffer(rival, request, { price: 200 });
    server.clock.advanceTime({ days: 2 });

    const offers = await fetchOffers(customer, request);

    expect(offers).toMatchObject([{ highlights: [] }, { highlights: [] }]);
  });

  it('ranks an offer against those on other pages', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request, { price: 100, durationDays: 3 });
    await sendTestOffer(rival, request, { price: 200, durationDays: 1 });
    const path = `/quote-requests/${request.id}/offers`;
    const first = await customer.get(path, { limit: 1 });

    const second = await customer.get(path, { cursor: first.body.nextCursor });

    expect(second.body.items).toMatchObject([{ price: 200, highlights: ['fastest'] }]);
  });
});
