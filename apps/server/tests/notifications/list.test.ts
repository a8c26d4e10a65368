import { createTestUser, type TestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { runQueuedJobs } from '../support/jobs';
import { registerDevice } from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

// This server has no push gateway.
const server = await setUpTestServer();

/** A customer with a device and two unread offers. The rival's is the newer. */
async function createNotifiedCustomer() {
  const scenario = await createQuoteScenario(server);
  await registerDevice(scenario.customer);
  await sendTestOffer(scenario.owner, scenario.request);
  const rivalOffer = await sendTestOffer(scenario.rival, scenario.request);
  await runQueuedJobs(server);
  const { body: page } = await scenario.customer.get('/notifications');
  return { ...scenario, rivalOffer, notifications: page.items };
}

type Scenario = Awaited<ReturnType<typeof createNotifiedCustomer>>;

async function getUnreadCount(user: TestUser) {
  const response = await user.get('/notifications/unread-count');
  return response.body.unreadCount;
}

describe('the notification list', () => {
  it('pages from the newest', async () => {
    const { customer } = await createNotifiedCustomer();

    const { body: first } = await customer.get('/notifications', { limit: 1 });
    const { body: second } = await customer.get('/notifications', { cursor: first.nextCursor });

    expect(first.items).toMatchObject([{ title: 'New offer from Lakeview Drain Co.' }]);
    expect(second.items).toMatchObject([{ title: 'New offer from Northside Pipe Works' }]);
  });

  it.each<[string, (scenario: Scenario) => PromiseLike<unknown>]>([
    ['withdrawn', ({ rival, rivalOffer }) => rival.post(`/offers/${rivalOffer.id}/withdraw`)],
    ['from a deleted business', ({ rival }) => rival.delete(`/businesses/${rival.businessId}`)],
    ['from a deleted account', ({ rival }) => rival.post('/me/delete-request')],
    ['from a blocked user', ({ customer, rival }) => customer.put(`/blocks/${rival.id}`)],
  ])('stops listing and counting an offer that is %s', async (_label, removeOffer) => {
    const scenario = await createNotifiedCustomer();

    await removeOffer(scenario);

    const { body: page } = await scenario.customer.get('/notifications');
    expect(page.items).toMatchObject([{ title: 'New offer from Northside Pipe Works' }]);
    expect(await getUnreadCount(scenario.customer)).toBe(1);
  });

  it('announces a new notification on the socket', async () => {
    const { owner } = await createQuoteScenario(server);
    const socket = await connectUser(server, owner);

    await runQueuedJobs(server);

    expect(await socket.takeFrame('notification.new')).toMatchObject({
      notificationType: 'quote_request',
    });
  });
});

describe('read state', () => {
  it('marks one notification', async () => {
    const { customer, notifications } = await createNotifiedCustomer();

    await customer.post(`/notifications/${notifications[0].id}/read`).expect(204);

    expect(await getUnreadCount(customer)).toBe(1);
  });

  it('marks all of the caller’s notifications and nobody else’s', async () => {
    const { customer, owner } = await createNotifiedCustomer();

    await customer.post('/notifications/read').expect(204);

    expect(await getUnreadCount(customer)).toBe(0);
    expect(await getUnreadCount(owner)).toBe(1);
  });

  it('ignores another user’s notification id', async () => {
    const { customer, notifications } = await createNotifiedCustomer();
    const stranger = await createTestUser(server);

    await stranger.post(`/notifications/${notifications[0].id}/read`);

    expect(await getUnreadCount(customer)).toBe(2);
  });

  it('tells the user’s other devices', async () => {
    const { customer } = await createNotifiedCustomer();
    const socket = await connectUser(server, customer);

    await customer.post('/notifications/read');

    expect(await socket.takeFrame('notification.read')).toEqual({ type: 'notification.read' });
  });
});
