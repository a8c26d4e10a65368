import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestCampaign,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { createContext } from '../../src/context';
import { listFeaturedCampaigns } from '../../src/modules/campaigns';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

async function listCampaignIds(cityId: number) {
  const response = await server.guest.get('/campaigns', { cityId }).expect(200);
  return response.body.items.map((item) => item.id);
}

describe('a campaign’s visibility', () => {
  const period = { startsAt: '2040-05-01T10:00:00.000Z', endsAt: '2040-05-02T10:00:00.000Z' };

  it.each([
    ['2040-05-01T09:59:59.999Z', 0],
    ['2040-05-01T10:00:00.000Z', 1],
    ['2040-05-02T09:59:59.999Z', 1],
    ['2040-05-02T10:00:00.000Z', 0],
  ])('at %s the city lists %i', async (now, expectedCount) => {
    const { owner, business, city } = await createTestPublisher(server);
    await createTestCampaign(owner, business, period);

    server.clock.setTime(now);

    expect(await listCampaignIds(city.id)).toHaveLength(expectedCount);
  });

  it('shows a scheduled campaign to its owner alone', async () => {
    const { owner, business } = await createTestPublisher(server);

    const campaign = await createTestCampaign(owner, business, period);

    await owner.get(`/campaigns/${campaign.id}`).expect(200);
    await server.guest.get(`/campaigns/${campaign.id}`).expect(404);
  });

  it('serves a scheduled campaign’s image to an owner who did not upload it', async () => {
    const { owner, business } = await createTestPublisher(server);
    const { imageUrl } = await createTestCampaign(owner, business, period);
    const newOwner = await createTestUser(server);

    await server.dependencies.pool.query('UPDATE businesses SET owner_id = $2 WHERE id = $1', [
      business.id,
      newOwner.id,
    ]);

    await newOwner.get(imageUrl).expect(200);
    await server.guest.get(imageUrl).expect(404);
  });

  it('ends when the business is deleted', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    await createTestCampaign(owner, business);

    await owner.delete(`/businesses/${business.id}`).expect(204);

    expect(await listCampaignIds(city.id)).toEqual([]);
  });

  it('follows the business to another city', async () => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business);
    const newCity = await server.allocateCity();

    await owner.patch(`/businesses/${business.id}`, { cityId: newCity.id }).expect(200);

    expect(await listCampaignIds(newCity.id)).toEqual([campaign.id]);
  });
});

describe('campaign lists', () => {
  it('features one campaign per business, ending soonest first', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const otherBusiness = await createTestBusiness(owner, { cityId: city.id });
    await createTestCampaign(owner, business, createTestPeriod(1, 2));
    const first = await createTestCampaign(owner, business, createTestPeriod(-1, 3));
    await createTestCampaign(owner, business, createTestPeriod(-1, 4));
    const second = await createTestCampaign(owner, otherBusiness, createTestPeriod(-1, 5));

    const featured = await listFeaturedCampaigns(createContext(server.dependencies), city.id, 10);

    expect(featured).toEqual([first, second]);
  });

  it('pages through campaigns that end together without a repeat', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const period = createTestPeriod(-1, 5);
    await Promise.all([1, 2, 3].map(() => createTestCampaign(owner, business, period)));
    const query = { cityId: city.id, limit: 2 };

    const { body: firstPage } = await server.guest.get('/campaigns', query);
    const { body: lastPage } = await server.guest.get('/campaigns', {
      ...query,
      cursor: firstPage.nextCursor,
    });

    const pagedIds = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect(pagedIds).toEqual(await listCampaignIds(city.id));
  });

  it.each([
    [false, 1],
    [true, 3],
  ])(
    'with all=%s gives the owner %i of a scheduled, a running and an ended one',
    async (all, expectedCount) => {
      const { owner, business } = await createTestPublisher(server);
      for (const startHours of [-5, -1, 5]) {
        await createTestCampaign(owner, business, createTestPeriod(startHours, startHours + 2));
      }

      const response = await owner.get(`/businesses/${business.id}/campaigns`, { all });

      expect(response.body.items).toHaveLength(expectedCount);
    },
  );

  it('refuses all=true to another user', async () => {
    const { business } = await createTestPublisher(server);
    const otherUser = await createTestUser(server);

    await otherUser.get(`/businesses/${business.id}/campaigns`, { all: true }).expect(403);
  });
});

describe('campaign writes', () => {
  it.each([0, -1])('rejects an end %i hours after the start', async (endHours) => {
    const { owner, business } = await createTestPublisher(server);

    const creation = createTestCampaign(owner, business, createTestPeriod(0, endHours));

    await expect(creation).rejects.toThrow('"endsAt":"The end must be later than the start."');
  });

  it('rejects another user’s image', async () => {
    const { owner, business } = await createTestPublisher(server);
    const imageUrl = await uploadTestImage(await createTestUser(server));

    await expect(createTestCampaign(owner, business, { imageUrl })).rejects.toThrow('"imageUrl"');
  });

  it('rejects a campaign for another user’s business', async () => {
    const { business } = await createTestPublisher(server);
    const otherUser = await createTestUser(server);

    await expect(createTestCampaign(otherUser, business)).rejects.toThrow('forbidden');
  });

  it('keeps the fields that an edit omits', async () => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business, { badge: '20% off' });

    const response = await owner.patch(`/campaigns/${campaign.id}`, { title: 'Winter special' });

    expect(response.body).toEqual({ ...campaign, title: 'Winter special' });
  });

  it('rejects an edit that moves the start past the stored end', async () => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business);

    const response = await owner.patch(`/campaigns/${campaign.id}`, { startsAt: campaign.endsAt });

    expect(response.body.error.fields).toHaveProperty('endsAt');
  });

  it.each(['patch', 'delete'] as const)('refuses %s to another user', async (method) => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business);
    const otherUser = await createTestUser(server);

    await otherUser[method](`/campaigns/${campaign.id}`).expect(403);
  });

  it('removes a deleted campaign from the city’s list', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business);

    await owner.delete(`/campaigns/${campaign.id}`).expect(204);

    expect(await listCampaignIds(city.id)).toEqual([]);
  });
});
