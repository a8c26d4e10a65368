import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
  type TestOwner,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { createContext } from '../../src/context';
import { countOpenRequests } from '../../src/modules/quotes';
import { fetchInbox } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

async function listOccupiedStates(owner: TestOwner) {
  const occupiedStates = [];
  for (const state of ['new', 'offered', 'won', 'lost'] as const) {
    if ((await fetchInbox(owner, state)).length > 0) occupiedStates.push(state);
  }
  return occupiedStates;
}

function dismissRequest(owner: TestOwner, requestId: string) {
  return owner.post(`/businesses/${owner.businessId}/quote-requests/${requestId}/dismiss`);
}

describe('the business inbox', () => {
  it('shows a request that is older than the business', async () => {
    const { city, request } = await createQuoteScenario(server);
    server.clock.advanceTime({ days: 1 });

    const newOwner = await createTestOwner(server, { cityId: city.id });

    expect(await fetchInbox(newOwner, 'new')).toMatchObject([{ id: request.id, offer: null }]);
  });

  it('omits the owner’s own request', async () => {
    const { city, customer } = await createQuoteScenario(server);

    const business = await createTestBusiness(customer, { cityId: city.id });

    expect(await fetchInbox({ ...customer, businessId: business.id })).toEqual([]);
  });

  it('lists an open request with its offer when no state is given', async () => {
    const { owner, request } = await createQuoteScenario(server);

    const offer = await sendTestOffer(owner, request);

    expect(await fetchInbox(owner)).toMatchObject([{ id: request.id, offer }]);
  });

  it('moves a request to offered for the business that offers', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);

    await sendTestOffer(owner, request);

    expect(await listOccupiedStates(owner)).toEqual(['offered']);
    expect(await listOccupiedStates(rival)).toEqual(['new']);
  });

  it('moves a request back to new after a withdrawal', async () => {
    const { owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);

    await owner.post(`/offers/${offer.id}/withdraw`);

    expect(await listOccupiedStates(owner)).toEqual(['new']);
  });

  it('moves an awarded request to won or lost', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    await sendTestOffer(rival, request);

    await acceptTestOffer(customer, offer.id);

    expect(await listOccupiedStates(owner)).toEqual(['won']);
    expect(await listOccupiedStates(rival)).toEqual(['lost']);
  });

  it('keeps an expired request, as lost, only for a business that offered', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    server.clock.setTime(request.expiresAt);

    expect(await listOccupiedStates(owner)).toEqual(['lost']);
    expect(await listOccupiedStates(rival)).toEqual([]);
  });

  it('removes a dismissed request for that business alone', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);

    await dismissRequest(owner, request.id);

    expect(await listOccupiedStates(owner)).toEqual([]);
    expect(await listOccupiedStates(rival)).toEqual(['new']);
  });

  it('undoes a dismissal when the business offers', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await dismissRequest(owner, request.id);

    await sendTestOffer(owner, request);

    expect(await fetchInbox(owner)).toMatchObject([{ isDismissed: false }]);
  });

  it('lists the newest request first', async () => {
    const { city, customer, owner, request } = await createQuoteScenario(server);
    server.clock.advanceTime({ minutes: 1 });

    const newerRequest = await createTestQuoteRequest(customer, { cityId: city.id });

    expect(await fetchInbox(owner)).toMatchObject([{ id: newerRequest.id }, { id: request.id }]);
  });

  it.each([
    ['new', 'rival'],
    ['offered', 'owner'],
  ] as const)('pages through %s requests that share a time', async (state, role) => {
    server.clock.setTime(new Date());
    const scenario = await createQuoteScenario(server);
    const { city, customer, owner } = scenario;
    for (let index = 0; index < 4; index++) {
      await sendTestOffer(owner, await createTestQuoteRequest(customer, { cityId: city.id }));
    }
    const viewer = scenario[role];
    const path = `/businesses/${viewer.businessId}/quote-requests`;

    const first = await viewer.get(path, { state, limit: 3 });
    const second = await viewer.get(path, { state, cursor: first.body.nextCursor });

    expect(first.body.items).toHaveLength(3);
    expect([...first.body.items, ...second.body.items]).toEqual(await fetchInbox(viewer, state));
  });
});

describe('the quote summary', () => {
  it('gives the count and latest time of a business’s new requests', async () => {
    const { city, customer, owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, await createTestQuoteRequest(customer, { cityId: city.id }));

    const response = await owner.get('/me/quote-summary');

    expect(response.body.inboxes).toEqual([
      { businessId: owner.businessId, newRequestCount: 1, latestRequestAt: request.createdAt },
    ]);
  });

  it('includes a business without new requests', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await dismissRequest(owner, request.id);

    const response = await owner.get('/me/quote-summary');

    expect(response.body.inboxes).toMatchObject([{ newRequestCount: 0, latestRequestAt: null }]);
  });

  it('counts the caller’s open requests', async () => {
    const { customer } = await createQuoteScenario(server);

    const response = await customer.get('/me/quote-summary');

    expect(response.body).toEqual({ openRequestCount: 1, inboxes: [] });
  });
});

describe('countOpenRequests', () => {
  it('omits cancelled and expired requests', async () => {
    const { city, customer, request } = await createQuoteScenario(server);
    server.clock.setTime(request.expiresAt);
    const cancelledRequest = await createTestQuoteRequest(customer, { cityId: city.id });
    await customer.post(`/quote-requests/${cancelledRequest.id}/cancel`);
    await createTestQuoteRequest(customer, { cityId: city.id });

    const count = await countOpenRequests(createContext(server.dependencies), city.id);

    expect(count).toBe(1);
  });
});
