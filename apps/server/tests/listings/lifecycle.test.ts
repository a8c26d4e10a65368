import { EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

let seller;
beforeEach(async () => {
  server.clock.setTime(new Date());
  seller = await createTestUser(server);
});

function getTimeInDays(days) {
  return addHours(server.clock.getTime(), days * 24).toISOString();
}

describe('PATCH /listings/:id', () => {
  it('changes only the fields that it is given', async () => {
    const listing = await createTestListing(seller, {
      kind: 'car',
      dealType: 'rent',
      district: 'Pilsen',
      lat: 41.91,
      lng: -87.65,
      photoUrls: [await uploadTestImage(seller)],
    });

    const response = await seller.patch(`/listings/${listing.id}`, { price: 500 });

    expect(response.body).toEqual({ ...listing, price: 500 });
  });

  it('drops the rent period when the deal becomes a sale', async () => {
    const listing = await createTestListing(seller, { dealType: 'rent' });

    const response = await seller.patch(`/listings/${listing.id}`, { dealType: 'sale' });

    expect(response.body.pricePeriod).toBeNull();
  });

  it('drops the district and pin when the city changes', async () => {
    const listing = await createTestListing(seller, { district: 'Pilsen', lat: 41.9, lng: -87.6 });

    const response = await seller.patch(`/listings/${listing.id}`, { cityId: EVANSTON_ID });

    expect(response.body).toMatchObject({ district: null, locationSource: 'city' });
  });

  it.each([{ title: '' }, { price: null }, { kind: 'car' }])(
    'refuses %j, which leaves a published listing incomplete',
    async (changes) => {
      const listing = await createTestListing(seller);

      const response = await seller.patch(`/listings/${listing.id}`, changes);

      expect(response.status).toBe(400);
    },
  );
});

describe('publishing', () => {
  it('starts the 60 days of a draft', async () => {
    const draft = await createTestListing(seller, { status: 'draft' });
    server.clock.advanceTime({ days: 5 });

    const response = await seller.post(`/listings/${draft.id}/publish`);

    expect(response.body).toMatchObject({
      status: 'active',
      publishedAt: getTimeInDays(0),
      expiresAt: getTimeInDays(60),
    });
  });

  it('names everything that a draft still lacks', async () => {
    const draft = await createTestListing(seller, {
      kind: 'car',
      status: 'draft',
      title: '',
      price: null,
      attrs: {},
    });

    const response = await seller.post(`/listings/${draft.id}/publish`);

    expect(response.body.error.fields).toEqual({
      title: 'Use at least 5 characters.',
      price: 'Enter an amount.',
      'attrs.year': 'Enter the model year, such as 2019.',
      'attrs.mileageKm': 'Enter the mileage.',
    });
  });

  it('changes nothing when it is repeated', async () => {
    const listing = await createTestListing(seller);
    server.clock.advanceTime({ days: 5 });

    const response = await seller.post(`/listings/${listing.id}/publish`);

    expect(response.body).toEqual(listing);
  });

  it('relists a closed listing without moving it to the top', async () => {
    const listing = await createTestListing(seller);
    await seller.post(`/listings/${listing.id}/close`);
    server.clock.advanceTime({ days: 5 });

    const response = await seller.post(`/listings/${listing.id}/publish`);

    expect(response.body).toMatchObject({ status: 'active', publishedAt: listing.publishedAt });
  });

  it('lets only one of a publish and an emptying edit succeed', async () => {
    const draft = await createTestListing(seller, { status: 'draft' });

    const responses = await Promise.all([
      seller.post(`/listings/${draft.id}/publish`),
      seller.patch(`/listings/${draft.id}`, { title: '' }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });
});

describe('expiry and renewal', () => {
  it.each([
    [-1, 200],
    [0, 404],
  ])('answers a guest %i ms from the end of day 60 with %i', async (offsetMs, expectedStatus) => {
    const listing = await createTestListing(seller);
    server.clock.setTime(new Date(Date.parse(getTimeInDays(60)) + offsetMs));

    const response = await server.guest.get(`/listings/${listing.id}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('gives an active listing 60 days from now, in its old position', async () => {
    const listing = await createTestListing(seller);
    server.clock.advanceTime({ days: 50 });

    const response = await seller.post(`/listings/${listing.id}/renew`);

    expect(response.body).toMatchObject({
      publishedAt: listing.publishedAt,
      expiresAt: getTimeInDays(60),
    });
  });

  it('moves an expired listing to the top', async () => {
    const listing = await createTestListing(seller);
    server.clock.advanceTime({ days: 61 });

    const response = await seller.post(`/listings/${listing.id}/renew`);

    expect(response.body).toMatchObject({ status: 'active', publishedAt: getTimeInDays(0) });
  });

  it('refuses to renew a closed listing', async () => {
    const listing = await createTestListing(seller);
    await seller.post(`/listings/${listing.id}/close`);

    const response = await seller.post(`/listings/${listing.id}/renew`);

    expect(response.body.error.code).toBe('listing_closed');
  });

  it.each(['renew', 'close'])('refuses to %s a draft', async (action) => {
    const draft = await createTestListing(seller, { status: 'draft' });

    const response = await seller.post(`/listings/${draft.id}/${action}`);

    expect(response.body.error.code).toBe('listing_not_published');
  });
});

describe('DELETE /listings/:id', () => {
  it('removes the listing for its owner too', async () => {
    const listing = await createTestListing(seller);

    await seller.delete(`/listings/${listing.id}`);

    expect((await seller.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('makes its photos private', async () => {
    const url = await uploadTestImage(seller);
    const listing = await createTestListing(seller, { photoUrls: [url] });

    await seller.delete(`/listings/${listing.id}`);

    expect((await server.guest.get(url)).status).toBe(404);
  });
});
