import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { fetchOffers, fetchRequest, hideRow, postOffer } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

// Midnight at the end of March 3 in Chicago.
const LAPSE_TIME = '2030-03-04T06:00:00.000Z';

async function createOfferValidUntilMarch3() {
  server.clock.setTime('2030-03-01T12:00:00Z');
  const scenario = await createQuoteScenario(server);
  const offer = await sendTestOffer(scenario.owner, scenario.request, { validUntil: '2030-03-03' });
  return { ...scenario, offer };
}

describe('sending an offer', () => {
  it('returns a sent offer in the request’s currency', async () => {
    const { owner, request } = await createQuoteScenario(server);
    const input = { price: 0, durationDays: 3, note: 'No charge.', validUntil: '2099-12-31' };

    const response = await postOffer(owner, request, input);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...input,
      requestId: request.id,
      businessId: owner.businessId,
      currency: 'USD',
      status: 'sent',
    });
  });

  it.each([
    ['a negative price', 'price', -1],
    ['a fractional price', 'price', 19.99],
    ['a duration of 0', 'durationDays', 0],
    ['a duration past the limit', 'durationDays', 2 ** 31],
    ['a long note', 'note', 'x'.repeat(1001)],
    ['a past date', 'validUntil', '2020-01-01'],
  ])('rejects %s', async (_case, fieldName, value) => {
    const { owner, request } = await createQuoteScenario(server);

    const response = await postOffer(owner, request, { [fieldName]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });

  it('is refused on an awarded request', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await acceptTestOffer(customer, (await sendTestOffer(rival, request)).id);

    const response = await postOffer(owner, request);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('request_closed');
    expect(response.body.error.message).toMatch(/request closed/i);
  });

  it('is refused on an expired request', async () => {
    const { owner, request } = await createQuoteScenario(server);
    server.clock.setTime(request.expiresAt);

    const response = await postOffer(owner, request);

    expect(response.body.error.code).toBe('request_closed');
  });

  it('is refused on the owner’s own request', async () => {
    const { city, customer, request } = await createQuoteScenario(server);
    const business = await createTestBusiness(customer, { cityId: city.id });

    const response = await postOffer({ ...customer, businessId: business.id }, request);

    expect(response.body.error.code).toBe('own_request');
  });

  it('is refused in the name of another owner’s business', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);

    const response = await postOffer(owner, request, { businessId: rival.businessId });

    expect(response.status).toBe(403);
  });

  it('is refused while the business has a live offer', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    const response = await postOffer(owner, request);

    expect(response.body.error.code).toBe('offer_exists');
  });

  it('is allowed after a withdrawal', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await owner.post(`/offers/${(await sendTestOffer(owner, request)).id}/withdraw`);

    const response = await postOffer(owner, request);

    expect(response.status).toBe(201);
  });

  it('replaces a lapsed offer', async () => {
    const { customer, owner, request } = await createOfferValidUntilMarch3();
    server.clock.setTime(LAPSE_TIME);

    const newOffer = await sendTestOffer(owner, request, { validUntil: '2030-03-10' });

    expect(await fetchOffers(customer, request)).toMatchObject([{ id: newOffer.id }]);
  });
});

describe('accepting an offer', () => {
  it('awards the request and rejects the other offers', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request, { price: 19_000 });
    const rivalOffer = await sendTestOffer(rival, request, { price: 24_000 });

    await acceptTestOffer(customer, offer.id);

    expect(await fetchRequest(customer, request)).toMatchObject({
      status: 'awarded',
      acceptedOfferId: offer.id,
    });
    expect(await fetchOffers(customer, request)).toMatchObject([
      { id: offer.id, status: 'accepted' },
      { id: rivalOffer.id, status: 'rejected' },
    ]);
  });

  it('succeeds until the end of validUntil in the city', async () => {
    const { customer, offer } = await createOfferValidUntilMarch3();
    server.clock.setTime('2030-03-04T05:59:59.999Z');

    const response = await customer.post(`/offers/${offer.id}/accept`);

    expect(response.body.status).toBe('accepted');
  });

  it('is refused after validUntil', async () => {
    const { customer, offer } = await createOfferValidUntilMarch3();
    server.clock.setTime(LAPSE_TIME);

    const response = await customer.post(`/offers/${offer.id}/accept`);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('offer_expired');
  });

  it('is refused on an expired request', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    server.clock.setTime(request.expiresAt);

    const response = await customer.post(`/offers/${offer.id}/accept`);

    expect(response.body.error.code).toBe('request_closed');
  });

  it('is refused on a hidden request', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    await hideRow(server, 'quote_requests', request.id);

    const response = await customer.post(`/offers/${offer.id}/accept`);

    expect(response.body.error.code).toBe('request_hidden');
  });

  it.each([
    ['owner', 403],
    ['rival', 404],
  ] as const)('answers the %s with %i', async (role, expectedStatus) => {
    const scenario = await createQuoteScenario(server);
    const offer = await sendTestOffer(scenario.owner, scenario.request);

    const response = await scenario[role].post(`/offers/${offer.id}/accept`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('withdrawing an offer', () => {
  it('removes it from the customer’s comparison', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);

    const response = await owner.post(`/offers/${offer.id}/withdraw`);

    expect(response.body.status).toBe('withdrawn');
    expect(await fetchOffers(customer, request)).toEqual([]);
  });

  it('is refused once the offer is accepted', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    const response = await owner.post(`/offers/${offer.id}/withdraw`);

    expect(response.body.error.code).toBe('offer_accepted');
  });

  it.each([
    ['customer', 403],
    ['rival', 404],
  ] as const)('answers the %s with %i', async (role, expectedStatus) => {
    const scenario = await createQuoteScenario(server);
    const offer = await sendTestOffer(scenario.owner, scenario.request);

    const response = await scenario[role].post(`/offers/${offer.id}/withdraw`);

    expect(response.status).toBe(expectedStatus);
  });
});
