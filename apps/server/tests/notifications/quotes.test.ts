import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpNotificationServer } from '../support/notifications';

const { server, collectNotifications, createPendingOffer } = await setUpNotificationServer();

describe('a new quote request', () => {
  it.each(['owner', 'rival'] as const)(
    'reaches the matching %s, with a first name',
    async (role) => {
      const { request, [role]: owner } = await createQuoteScenario(server);

      expect(await collectNotifications(owner, 'quote_request')).toMatchObject([
        {
          title: 'New quote request from Dana',
          body: 'Replace kitchen faucet',
          path: `/businesses/${owner.businessId}/quote-requests/${request.id}`,
          isRead: false,
        },
      ]);
    },
  );

  it('reaches an owner of two matching businesses once', async () => {
    const { owner, city } = await createQuoteScenario(server);
    await createTestBusiness(owner, { cityId: city.id, name: 'Second Shop' });

    expect(await collectNotifications(owner, 'quote_request')).toHaveLength(1);
  });

  it('skips a business in another city', async () => {
    const stranger = await createTestOwner(server, { cityId: (await server.allocateCity()).id });

    await createQuoteScenario(server);

    expect(await collectNotifications(stranger, 'quote_request')).toEqual([]);
  });

  it('skips the customer’s own business', async () => {
    const city = await server.allocateCity();
    const owner = await createTestOwner(server, { cityId: city.id });

    await createTestQuoteRequest(owner, { cityId: city.id });

    expect(await collectNotifications(owner, 'quote_request')).toEqual([]);
  });

  it.each([
    ['customer', 'owner'],
    ['owner', 'customer'],
  ] as const)('skips an owner when the %s has blocked the %s', async (blocker, blocked) => {
    const scenario = await createQuoteScenario(server);

    await scenario[blocker].put(`/blocks/${scenario[blocked].id}`);

    expect(await collectNotifications(scenario.owner, 'quote_request')).toEqual([]);
  });

  it('is not announced once it has been cancelled', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);

    await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(await collectNotifications(owner, 'quote_request')).toEqual([]);
  });
});

describe('a new offer', () => {
  it('reaches the customer with its price', async () => {
    const { customer, request } = await createPendingOffer();

    expect(await collectNotifications(customer, 'offer_received')).toMatchObject([
      {
        title: 'New offer from Northside Pipe Works',
        price: { amount: 19_000, currency: 'USD' },
        path: `/quote-requests/${request.id}`,
      },
    ]);
  });

  it.each(['owner', 'rival'] as const)('does not reach the %s', async (role) => {
    const scenario = await createPendingOffer();

    expect(await collectNotifications(scenario[role], 'offer_received')).toEqual([]);
  });

  it('does not cross a block', async () => {
    const { customer, owner } = await createPendingOffer();

    await customer.put(`/blocks/${owner.id}`);

    expect(await collectNotifications(customer, 'offer_received')).toEqual([]);
  });
});

describe('a decision', () => {
  it('tells the winner', async () => {
    const { customer, owner, offer } = await createPendingOffer();

    await acceptTestOffer(customer, offer.id);

    expect(await collectNotifications(owner, 'offer_accepted')).toMatchObject([
      { title: 'Dana accepted your offer' },
    ]);
  });

  it('tells a rival without naming the winner or the price', async () => {
    const { customer, rival, request, offer } = await createPendingOffer();
    await sendTestOffer(rival, request);

    await acceptTestOffer(customer, offer.id);

    expect(await collectNotifications(rival, 'offer_rejected')).toMatchObject([
      { title: 'Dana chose another offer', body: request.title, price: null },
    ]);
  });

  it('tells a business that the request was cancelled', async () => {
    const { customer, owner, request } = await createPendingOffer();

    await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(await collectNotifications(owner, 'offer_rejected')).toMatchObject([
      { title: 'Dana cancelled their request' },
    ]);
  });
});
