import { randomUUID } from 'node:crypto';

import { MAX_FAVOURITES } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const owner = await createTestUser(server);
const business = await createTestBusiness(owner);
const listing = await createTestListing(owner);
const businessPath = `/favourites/business/${business.id}`;
const listingPath = `/favourites/listing/${listing.id}`;

async function createUserWithFavourites(...paths) {
  const user = await createTestUser(server);
  for (const path of paths) await user.put(path).expect(204);
  return user;
}

describe('favourites', () => {
  it('lists each with its target, newest first', async () => {
    const user = await createUserWithFavourites(businessPath, listingPath);

    const response = await user.get('/favourites');

    expect(response.body.items).toMatchObject([
      { listing: { id: listing.id } },
      { business: { id: business.id } },
    ]);
  });

  it('continues on the next page', async () => {
    const user = await createUserWithFavourites(businessPath, listingPath);
    const firstPage = await user.get('/favourites', { limit: 1 });

    const response = await user.get('/favourites', { limit: 1, cursor: firstPage.body.nextCursor });

    expect(response.body).toMatchObject({ items: [{ targetId: business.id }], nextCursor: null });
  });

  it('filters by target type', async () => {
    const user = await createUserWithFavourites(businessPath, listingPath);

    const response = await user.get('/favourites', { targetType: 'business' });

    expect(response.body.items).toMatchObject([{ targetId: business.id }]);
  });

  it('stores a repeated favourite once', async () => {
    const user = await createUserWithFavourites(businessPath, businessPath);

    const response = await user.get('/favourites/ids');

    expect(response.body.targetIds).toEqual([business.id]);
  });

  it('removes a favourite', async () => {
    const user = await createUserWithFavourites(businessPath);

    await user.delete(businessPath).expect(204);

    expect((await user.get('/favourites/ids')).body.targetIds).toEqual([]);
  });

  it('keeps an expired listing’s entry without its content', async () => {
    const user = await createUserWithFavourites(listingPath);
    server.clock.advanceTime({ days: 61 });

    const response = await user.get('/favourites');

    expect(response.body.items).toMatchObject([{ targetId: listing.id, listing: null }]);
  });

  it('answers 404 for an unknown target', async () => {
    const user = await createTestUser(server);

    const response = await user.put(`/favourites/listing/${randomUUID()}`);

    expect(response.status).toBe(404);
  });

  it('refuses a favourite past the limit', async () => {
    const user = await createTestUser(server);
    await server.dependencies.pool.query(
      `INSERT INTO favourites SELECT $1, 'listing', gen_random_uuid(), now() FROM generate_series(1, $2)`,
      [user.id, MAX_FAVOURITES],
    );

    const response = await user.put(businessPath);

    expect(response.body.error.code).toBe('favourite_limit');
  });
});
