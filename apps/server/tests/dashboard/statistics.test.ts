import { randomUUID } from 'node:crypto';

import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
  createTestStories,
} from '@townlane/dev/testing/factories/promotions';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('GET /businesses/:id/statistics', () => {
  it.each([7, 30, 90])('has one entry for each of %i days', async (days) => {
    const { owner, business } = await createTestPublisher(server);

    const response = await owner.get(`/businesses/${business.id}/statistics`, { days });

    expect(response.body.daily).toHaveLength(days);
  });

  it.each([
    ['2020-05-14T00:00:00-05:00', 1, 0],
    ['2020-05-13T23:59:00-05:00', 0, 1],
    ['2020-05-07T00:00:00-05:00', 0, 1],
    ['2020-05-06T23:59:00-05:00', 0, 0],
  ])(
    'on May 20 counts a view at %s as %i in 7 days and %i before',
    async (viewTime, views, previousViews) => {
      const { owner, business } = await createTestPublisher(server);
      server.clock.setTime(viewTime);
      await server.guest.post(`/businesses/${business.id}/views`, { installId: randomUUID() });
      server.clock.setTime('2020-05-20T23:00:00-05:00');

      const response = await owner.get(`/businesses/${business.id}/statistics`, { days: 7 });

      expect(response.body).toMatchObject({ views, previous: { views: previousViews } });
    },
  );

  it('counts customers’ messages and not the owner’s replies', async () => {
    const { customer, owner, business, conversationId } = await createTestChat(server);
    await sendTestMessage(server, customer, conversationId, 'Are you open today?');
    await sendTestMessage(server, owner, conversationId, 'Until six.');

    const response = await owner.get(`/businesses/${business.id}/statistics`);

    expect(response.body.messages).toBe(1);
  });

  it.each([
    ['owner', 1],
    ['rival', 0],
  ] as const)('counts the %s’s offer as sent, and %i as accepted', async (role, offersAccepted) => {
    const scenario = await createQuoteScenario(server);
    await sendTestOffer(scenario.rival, scenario.request);
    const winningOffer = await sendTestOffer(scenario.owner, scenario.request);
    await acceptTestOffer(scenario.customer, winningOffer.id);
    const user = scenario[role];

    const response = await user.get(`/businesses/${user.businessId}/statistics`);

    expect(response.body).toMatchObject({ offersSent: 1, offersAccepted });
  });
});

describe('GET /businesses/:id/dashboard', () => {
  it('counts the promotions that are not over', async () => {
    const { owner, business } = await createTestPublisher(server);
    await createTestStories(owner, business, 3);
    for (const startHours of [-5, -1, 5]) {
      const period = createTestPeriod(startHours, startHours + 2);
      await createTestCampaign(owner, business, period);
      await createTestEvent(owner, business, period);
    }

    const response = await owner.get(`/businesses/${business.id}/dashboard`);

    expect(response.body).toMatchObject({
      activeStoryCount: 3,
      runningCampaignCount: 1,
      scheduledCampaignCount: 1,
      upcomingEventCount: 2,
    });
  });

  it('counts the reviews without a reply', async () => {
    const { owner, business } = await createTestPublisher(server);
    const reviewers = [await createTestUser(server), await createTestUser(server)];
    const [answered] = await Promise.all(
      reviewers.map((user) =>
        user.post(`/businesses/${business.id}/reviews`, { stars: 5, text: 'Quick and tidy work.' }),
      ),
    );
    await owner.put(`/reviews/${answered.body.id}/reply`, { text: 'Thank you very much!' });

    const response = await owner.get(`/businesses/${business.id}/dashboard`);

    expect(response.body.unansweredReviewCount).toBe(1);
  });
});

it.each(['statistics', 'dashboard'])(
  'refuses a business’s %s to another user',
  async (resource) => {
    const { business } = await createTestPublisher(server);
    const otherUser = await createTestUser(server);

    await otherUser.get(`/businesses/${business.id}/${resource}`).expect(403);
  },
);
