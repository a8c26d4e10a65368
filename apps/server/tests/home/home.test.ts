import { CHICAGO_ID, EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestCampaign,
  createTestEvent,
  createTestPublisher,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('GET /cities/:id/home', () => {
  it('returns every section in one response', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const story = await createTestStory(owner, business);
    const campaign = await createTestCampaign(owner, business);
    const event = await createTestEvent(owner, business);
    const listing = await createTestListing(owner, { cityId: city.id });

    const response = await server.guest.get(`/cities/${city.id}/home`);

    expect(response.body).toMatchObject({
      storyGroups: [{ stories: [{ id: story.id }] }],
      categories: expect.arrayContaining([expect.objectContaining({ name: 'Food' })]),
      campaigns: [{ id: campaign.id }],
      topRatedBusinesses: [{ id: business.id }],
      events: [{ id: event.id }],
      listings: [{ id: listing.id }],
      emptyCity: null,
    });
  });

  it('suggests a nearby city that has businesses to an empty city', async () => {
    await createTestBusiness(await createTestUser(server), { cityId: CHICAGO_ID });

    const response = await server.guest.get(`/cities/${EVANSTON_ID}/home`);

    expect(response.body.emptyCity.nearbyCities[0]).toMatchObject({
      id: CHICAGO_ID,
      businessCount: 1,
    });
  });

  it('counts the quote requests that wait in an empty city', async () => {
    const city = await server.allocateCity();
    await createTestQuoteRequest(await createTestUser(server), { cityId: city.id });

    const response = await server.guest.get(`/cities/${city.id}/home`);

    expect(response.body.emptyCity.openRequestCount).toBe(1);
  });

  it('answers 404 for an unknown city', async () => {
    const response = await server.guest.get('/cities/1/home');

    expect(response.status).toBe(404);
  });
});
