import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { buildListingInput, createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

let seller;
let cityId;
beforeEach(async () => {
  seller = await createTestUser(server);
  cityId = (await server.allocateCity()).id;
});

async function createListingWithStatus(status) {
  if (status === 'expired') server.clock.advanceTime({ days: -61 });
  const listing = await createTestListing(seller, {
    cityId,
    status: status === 'draft' ? 'draft' : 'active',
  });
  server.clock.resetTime();
  if (status === 'closed') await seller.post(`/listings/${listing.id}/close`);
  if (status === 'hidden')
    await pool.query(`UPDATE listings SET hidden_reason = 'Spam' WHERE id = $1`, [listing.id]);
  return listing;
}

describe.each(['draft', 'expired', 'closed', 'hidden'])('a listing that is %s', (status) => {
  it('is visible to its owner', async () => {
    const listing = await createListingWithStatus(status);

    const response = await seller.get(`/listings/${listing.id}`);

    expect(response.body.status).toBe(status);
  });

  it('is not found by another user', async () => {
    const listing = await createListingWithStatus(status);
    const otherUser = await createTestUser(server);

    const response = await otherUser.get(`/listings/${listing.id}`);

    expect(response.status).toBe(404);
  });

  it('is absent from public lists', async () => {
    const activeListing = await createListingWithStatus('active');
    await createListingWithStatus(status);

    const search = await server.guest.get('/listings', { cityId });
    const sellerPage = await server.guest.get(`/users/${seller.id}/listings`);
    const similar = await server.guest.get(`/listings/${activeListing.id}/similar`);

    expect(search.body.items).toEqual([activeListing]);
    expect(sellerPage.body.items).toEqual([activeListing]);
    expect(similar.body.items).toEqual([]);
  });
});

describe('ownership', () => {
  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/publish'],
    ['post', '/close'],
    ['post', '/renew'],
  ])('refuses another user’s %s /listings/:id%s', async (method, suffix) => {
    const listing = await createTestListing(seller);
    const otherUser = await createTestUser(server);

    const response = await otherUser[method](`/listings/${listing.id}${suffix}`, { price: 1 });

    expect(response.status).toBe(403);
    expect((await seller.get(`/listings/${listing.id}`)).body).toEqual(listing);
  });

  it('never shows the seller’s email', async () => {
    const listing = await createTestListing(seller);

    const response = await server.guest.get(`/listings/${listing.id}`);

    expect(response.text).not.toContain(seller.email);
  });

  it('hides the listings of a suspended seller', async () => {
    await createListingWithStatus('active');

    await pool.query('UPDATE users SET suspended_at = created_at WHERE id = $1', [seller.id]);

    expect((await server.guest.get('/listings', { cityId })).body.items).toEqual([]);
  });

  it.each([
    ['patch', ''],
    ['post', '/publish'],
    ['post', '/renew'],
  ])('keeps a moderator’s hide through %s /listings/:id%s', async (method, suffix) => {
    const listing = await createListingWithStatus('hidden');

    const response = await seller[method](`/listings/${listing.id}${suffix}`, { status: 'active' });

    expect(response.body).toMatchObject({ status: 'hidden', hiddenReason: 'Spam' });
  });
});

describe('GET /me/listings', () => {
  const STATUSES = ['active', 'draft', 'expired', 'closed'];

  it.each(STATUSES)('filters by the status %s', async (status) => {
    for (const candidate of STATUSES) await createListingWithStatus(candidate);

    const response = await seller.get('/me/listings', { status });

    expect(response.body.items).toMatchObject([{ status }]);
  });

  it('counts a hidden listing with the active ones', async () => {
    for (const status of ['active', 'hidden', 'expired']) await createListingWithStatus(status);

    const response = await seller.get('/me/listings/counts');

    expect(response.body).toEqual({ active: 2, draft: 0, expired: 1, closed: 0 });
  });
});

describe('a listing in a business’s name', () => {
  let businessId;
  let listing;
  beforeEach(async () => {
    businessId = (await createTestBusiness(seller)).id;
    listing = await createTestListing(seller, { businessId });
  });

  it('shows on that business’s page, without the owner’s private listings', async () => {
    await createTestListing(seller);

    const response = await server.guest.get(`/businesses/${businessId}/listings`);

    expect(response.body.items).toEqual([listing]);
  });

  it('cannot be posted by another user', async () => {
    const otherUser = await createTestUser(server);

    const response = await otherUser.post('/listings', buildListingInput({ businessId }));

    expect(response.status).toBe(403);
  });

  it('leaves view when the business is deleted', async () => {
    await seller.delete(`/businesses/${businessId}`);

    expect((await server.guest.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('cannot be detached from a hidden business', async () => {
    await pool.query(`UPDATE businesses SET hidden_reason = 'Spam' WHERE id = $1`, [businessId]);

    const response = await seller.patch(`/listings/${listing.id}`, { businessId: null });

    expect(response.body.error.code).toBe('listing_business_unavailable');
  });
});
