import { MAX_SAVED_SEARCHES, type CreateListingInput } from '@townlane/contract';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { runPeriodicJob, runQueuedJobs } from '../support/jobs';
import { setUpNotificationServer } from '../support/notifications';

const { server, collectNotifications } = await setUpNotificationServer();

async function createSavedSearch(search: object = { q: 'sofa' }) {
  const { id: cityId } = await server.allocateCity();
  const user = await createTestUser(server);
  const seller = await createTestUser(server);
  const { body } = await user.post('/saved-searches', { cityId, ...search }).expect(201);
  return {
    user,
    seller,
    cityId,
    path: `/saved-searches/${body.id}`,
    publishListing: (overrides: Partial<CreateListingInput> = {}) =>
      createTestListing(seller, { cityId, ...overrides }),
    getNewMatchCount: async () => (await user.get('/saved-searches')).body.items[0].newMatchCount,
    collectAlerts: () => collectNotifications(user, 'saved_search_match'),
  };
}

async function checkSearchesAfter(minutes: number) {
  server.clock.advanceTime({ minutes });
  await runPeriodicJob(server, 'check_saved_searches');
  await runQueuedJobs(server);
}

describe('saving a search', () => {
  it('keeps the filters, and no position or sort', async () => {
    const { user, path, cityId } = await createSavedSearch({
      kind: 'car',
      lat: 41.9,
      lng: -87.6,
      sort: 'distance',
    });

    const response = await user.get(path);

    expect(response.body.search).toEqual({ cityId, kind: 'car' });
  });

  it('returns the existing search for an equivalent one', async () => {
    const { user, path, cityId } = await createSavedSearch({ q: 'tan sofa' });

    const response = await user.post('/saved-searches', { cityId, q: ' Tan  SOFA ' });

    expect(path).toContain(response.body.id);
  });

  it('holds the limit under concurrent saves', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all(
      Array.from({ length: MAX_SAVED_SEARCHES + 2 }, (_, maxPrice) =>
        user.post('/saved-searches', { cityId: CHICAGO_ID, maxPrice }),
      ),
    );

    const errorCodes = responses.flatMap((response) => response.body.error?.code ?? []);
    expect(errorCodes).toEqual(['saved_search_limit', 'saved_search_limit']);
  });

  it.each([{ q: '%%' }, { cityId: 1 }, { minPrice: 2, maxPrice: 1 }])(
    'refuses %j',
    async (search) => {
      const user = await createTestUser(server);

      const response = await user.post('/saved-searches', { cityId: CHICAGO_ID, ...search });

      expect(response.status).toBe(400);
    },
  );

  it('deletes a search', async () => {
    const { user, path } = await createSavedSearch();

    await user.delete(path).expect(204);

    expect((await user.get('/saved-searches')).body.items).toEqual([]);
  });

  it.each(['get', 'patch', 'delete'] as const)(
    'answers another user’s %s with 404',
    async (method) => {
      const { seller, path } = await createSavedSearch();

      const response = await seller[method](path, { hasAlerts: false });

      expect(response.status).toBe(404);
    },
  );
});

describe('new matches', () => {
  it.each([
    { q: 'SOF' },
    { kind: 'car' },
    { dealType: 'rent' },
    { maxPrice: 64_000 },
    { minYear: 2019, maxMileageKm: 60_000 },
  ])('agree with the listing query for %j', async (search) => {
    const { cityId, publishListing, getNewMatchCount } = await createSavedSearch(search);

    await publishListing();
    await publishListing({ kind: 'car', dealType: 'rent', title: 'Honda Civic', price: 90_000 });
    await publishListing({ title: 'Desk lamp', price: 100, currency: 'EUR' });

    const { body: page } = await server.guest.get('/listings', { cityId, ...search });
    expect(page.items).toHaveLength(1);
    expect(await getNewMatchCount()).toBe(1);
  });

  it('exclude the user’s own listings and a blocked seller’s', async () => {
    const { user, seller, cityId, publishListing, getNewMatchCount } = await createSavedSearch();
    await seller.put(`/blocks/${user.id}`);

    await publishListing();
    await createTestListing(user, { cityId });

    expect(await getNewMatchCount()).toBe(0);
  });

  it('are reset when the search is seen', async () => {
    const { user, path, publishListing, getNewMatchCount } = await createSavedSearch();
    await publishListing();

    await user.post(`${path}/seen`).expect(204);

    expect(await getNewMatchCount()).toBe(0);
  });
});

describe('saved search alerts', () => {
  it('announce a match once', async () => {
    const { path, publishListing, collectAlerts } = await createSavedSearch();
    await publishListing();

    await checkSearchesAfter(5);
    await checkSearchesAfter(120);

    expect(await collectAlerts()).toMatchObject([
      { title: 'New match for “sofa”', body: 'Tan leather sofa', path },
    ]);
  });

  it.each([
    [55, ['New match for “sofa”']],
    [60, ['2 new matches for “sofa”', 'New match for “sofa”']],
  ])(
    'hold later matches for an hour (checked after %i minutes)',
    async (minutes, expectedTitles) => {
      const { publishListing, collectAlerts } = await createSavedSearch();
      await publishListing();
      await checkSearchesAfter(5);

      await publishListing();
      await publishListing();
      await checkSearchesAfter(minutes);

      expect((await collectAlerts()).map((alert) => alert.title)).toEqual(expectedTitles);
    },
  );

  it('skip a match that the user has seen', async () => {
    const { user, path, publishListing, collectAlerts } = await createSavedSearch();
    await publishListing();

    await user.post(`${path}/seen`);
    await checkSearchesAfter(5);

    expect(await collectAlerts()).toEqual([]);
  });

  it('stop when they are turned off', async () => {
    const { user, path, publishListing, collectAlerts } = await createSavedSearch();
    await user.patch(path, { hasAlerts: false }).expect(200);

    await publishListing();
    await checkSearchesAfter(5);

    expect(await collectAlerts()).toEqual([]);
  });

  it('drop a listing that has since been deleted', async () => {
    const { seller, publishListing, collectAlerts } = await createSavedSearch();
    await publishListing();
    const listing = await publishListing({ title: 'Green sofa' });
    await checkSearchesAfter(5);

    await seller.delete(`/listings/${listing.id}`);

    expect(await collectAlerts()).toMatchObject([{ body: 'Tan leather sofa' }]);
  });
});
