import { ELECTRICAL_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import {
  createQuoteScenario,
  sendTestOffer,
  type QuoteScenario,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { createContext, runInTransaction } from '../../src/context';
import { closeUserQuotes } from '../../src/modules/quotes';
import { fetchInbox, fetchOffers, fetchRequest, hideRow, postOffer } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe.each<[string, (scenario: QuoteScenario) => PromiseLike<unknown>]>([
  ['is hidden', ({ owner }) => hideRow(server, 'businesses', owner.businessId)],
  ['is deleted', ({ owner }) => owner.delete(`/businesses/${owner.businessId}`)],
  ['is blocked by the customer', ({ customer, owner }) => customer.put(`/blocks/${owner.id}`)],
  ['blocks the customer', ({ customer, owner }) => owner.put(`/blocks/${customer.id}`)],
])('a business that %s', (_case, makeUnavailable) => {
  it('does not receive the request', async () => {
    const scenario = await createQuoteScenario(server);
    const { owner, request } = scenario;
    await makeUnavailable(scenario);

    const response = await owner.get(`/businesses/${owner.businessId}/quote-requests`);

    expect(response.text).not.toContain(request.id);
    expect((await owner.get(`/quote-requests/${request.id}`)).status).toBe(404);
  });

  it('cannot send an offer', async () => {
    const scenario = await createQuoteScenario(server);
    await makeUnavailable(scenario);

    const response = await postOffer(scenario.owner, scenario.request);

    expect(response.status).toBe(404);
  });

  it('has its sent offer removed from view', async () => {
    const scenario = await createQuoteScenario(server);
    const { customer, owner, request } = scenario;
    await sendTestOffer(owner, request);

    await makeUnavailable(scenario);

    expect(await fetchOffers(customer, request)).toEqual([]);
    expect(await fetchRequest(customer, request)).toMatchObject({
      offerCount: 0,
      lowestPrice: null,
    });
  });

  it('cannot be hired', async () => {
    const scenario = await createQuoteScenario(server);
    const offer = await sendTestOffer(scenario.owner, scenario.request);
    await makeUnavailable(scenario);

    const response = await scenario.customer.post(`/offers/${offer.id}/accept`);

    expect(response.body.error.code).toBe('offer_unavailable');
  });

  it('leaves the customer the offer that they accepted', async () => {
    const scenario = await createQuoteScenario(server);
    const { customer, owner, request } = scenario;
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    await makeUnavailable(scenario);

    expect(await fetchOffers(customer, request)).toMatchObject([
      { status: 'accepted', business: { name: 'Northside Pipe Works', isAvailable: false } },
    ]);
  });
});

describe('a rejected offer', () => {
  async function createAwardedScenario() {
    const scenario = await createQuoteScenario(server);
    const { customer, owner, rival, request } = scenario;
    await sendTestOffer(owner, request, { price: 200 });
    await acceptTestOffer(customer, (await sendTestOffer(rival, request, { price: 100 })).id);
    return scenario;
  }

  it('stays with the customer when the owner deletes its business', async () => {
    const { customer, owner, request } = await createAwardedScenario();

    await owner.delete(`/businesses/${owner.businessId}`);

    expect(await fetchOffers(customer, request)).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', business: { isAvailable: false } },
    ]);
  });

  it('leaves view when a moderator hides its business', async () => {
    const { customer, owner, request } = await createAwardedScenario();

    await hideRow(server, 'businesses', owner.businessId);

    expect(await fetchOffers(customer, request)).toMatchObject([{ status: 'accepted' }]);
  });
});

describe('a business that changes its category', () => {
  it('keeps the requests that it has offered on', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    await owner.patch(`/businesses/${owner.businessId}`, { categoryId: ELECTRICAL_CATEGORY_ID });

    expect(await fetchInbox(owner, 'offered')).toMatchObject([{ id: request.id }]);
  });
});

describe('a winner whose account row is deleted', () => {
  it('leaves the customer an awarded request without an offer', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    await server.dependencies.pool.query('DELETE FROM users WHERE id = $1', [owner.id]);

    expect(await fetchRequest(customer, request)).toMatchObject({
      status: 'awarded',
      acceptedOffer: null,
    });
  });
});

describe('closeUserQuotes', () => {
  function closeQuotes(userId: string) {
    return runInTransaction(createContext(server.dependencies), (context) =>
      closeUserQuotes(context, userId),
    );
  }

  it('cancels a customer’s open requests and rejects their offers', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    await closeQuotes(customer.id);

    expect(await fetchInbox(owner, 'lost')).toMatchObject([
      { status: 'cancelled', offer: { status: 'rejected' } },
    ]);
  });

  it('withdraws an owner’s sent offers and no others', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);
    const rivalOffer = await sendTestOffer(rival, request);

    await closeQuotes(owner.id);

    expect(await fetchOffers(owner, request)).toMatchObject([{ status: 'withdrawn' }]);
    expect(await fetchOffers(customer, request)).toMatchObject([{ id: rivalOffer.id }]);
  });

  it.each(['customer', 'owner'] as const)('keeps the %s’s awarded request', async (role) => {
    const scenario = await createQuoteScenario(server);
    const { customer, owner, request } = scenario;
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    await closeQuotes(scenario[role].id);

    expect(await fetchRequest(customer, request)).toMatchObject({
      status: 'awarded',
      acceptedOffer: { status: 'accepted' },
    });
  });
});
