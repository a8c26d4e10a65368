import { randomUUID } from 'node:crypto';

import { getDistanceMeters, listingSchema } from '@townlane/contract';
import { CHICAGO_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { buildListingInput, createTestListing } from '@townlane/dev/testing/factories/listings';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const PIN = { lat: 41.91234, lng: -87.64891 };

let seller;
beforeEach(async () => {
  seller = await createTestUser(server);
});

describe('POST /listings', () => {
  it.each(['realestate', 'car', 'product', 'service', 'job'])('publishes a %s', async (kind) => {
    const response = await seller.post('/listings', buildListingInput({ kind }));

    expect(response.status).toBe(201);
    expect(listingSchema.strict().parse(response.body)).toMatchObject({ kind, status: 'active' });
  });

  it('stores a price of 9,999,990,000 minor units exactly', async () => {
    const listing = await createTestListing(seller, { price: 9_999_990_000 });

    expect(listing.price).toBe(9_999_990_000);
  });

  it.each([
    ['price', { price: -1 }],
    ['price', { price: 19.99 }],
    ['price', { price: '1999' }],
    ['price', { price: 1e15 }],
    ['price', { price: null }],
    ['currency', { currency: 'ABC' }],
    ['title', { title: 'Sofa' }],
    ['description', { description: 'a'.repeat(3001) }],
    ['cityId', { cityId: 1 }],
    ['status', { status: 'closed' }],
    ['attrs.rooms', { kind: 'realestate', attrs: {} }],
    ['attrs.year', { kind: 'car', attrs: { year: 1850, mileageKm: 1 } }],
    ['attrs.year', { kind: 'car', attrs: { year: 2150, mileageKm: 1 } }],
    ['attrs.mileageKm', { kind: 'car', attrs: { year: 2019 } }],
    ['attrs.jobType', { kind: 'job', attrs: { jobType: 'gig' } }],
    ['pricePeriod', { kind: 'car', dealType: 'rent', pricePeriod: 'week' }],
    ['lat', { lat: 40.7, lng: -74 }],
    ['lat', { lat: PIN.lat }],
  ])('refuses an invalid %s and stores nothing (case %#)', async (fieldName, overrides) => {
    const response = await seller.post('/listings', buildListingInput(overrides));

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
    expect((await seller.get('/me/listings')).body.items).toEqual([]);
  });

  it('refuses a guest', async () => {
    const response = await server.guest.post('/listings', buildListingInput());

    expect(response.status).toBe(401);
  });

  it('saves an incomplete draft in the city’s currency', async () => {
    const response = await seller.post('/listings', {
      kind: 'car',
      cityId: MONTEVIDEO_ID,
      status: 'draft',
    });

    expect(response.body).toMatchObject({
      status: 'draft',
      price: null,
      currency: 'UYU',
      publishedAt: null,
    });
  });

  it('drops the attributes of other kinds', async () => {
    const listing = await createTestListing(seller, { attrs: { condition: 'used', rooms: 3 } });

    expect(listing.attrs).toEqual({ condition: 'used' });
  });

  it.each([
    [{ kind: 'realestate', dealType: 'rent' }, 'rent', 'month'],
    [{ kind: 'car', dealType: 'rent' }, 'rent', 'day'],
    [{ kind: 'product', dealType: 'rent' }, 'rent', 'day'],
    [{ kind: 'service', dealType: 'rent', pricePeriod: 'hour' }, 'sale', 'hour'],
    [{ kind: 'service', dealType: undefined }, 'sale', null],
    [{ kind: 'job', dealType: 'rent' }, 'sale', 'month'],
  ])('stores %j as %s per %s', async (overrides, dealType, pricePeriod) => {
    const listing = await createTestListing(seller, overrides);

    expect(listing).toMatchObject({ dealType, pricePeriod });
  });

  it('stores one row for a double tap and a later retry', async () => {
    const idempotencyKey = randomUUID();
    const postListing = () =>
      seller.post('/listings', buildListingInput()).set('Idempotency-Key', idempotencyKey);

    await Promise.all([postListing(), postListing()]);
    await postListing();

    expect((await seller.get('/me/listings')).body.items).toHaveLength(1);
  });
});

describe('photos', () => {
  it('makes the photos of a published listing public', async () => {
    const url = await uploadTestImage(seller);

    await createTestListing(seller, { photoUrls: [url] });

    expect((await server.guest.get(url)).status).toBe(200);
  });

  it('keeps the photos of a draft private', async () => {
    const url = await uploadTestImage(seller);

    await createTestListing(seller, { photoUrls: [url], status: 'draft' });

    expect((await server.guest.get(url)).status).toBe(404);
  });

  it('refuses an eleventh photo', async () => {
    const photoUrls = await Promise.all(Array.from({ length: 11 }, () => uploadTestImage(seller)));

    const response = await seller.post('/listings', buildListingInput({ photoUrls }));

    expect(response.body.error.fields).toEqual({ photoUrls: 'Add at most 10 photos.' });
  });

  it('refuses another user’s photo and stores nothing', async () => {
    const url = await uploadTestImage(await createTestUser(server));

    const response = await seller.post('/listings', buildListingInput({ photoUrls: [url] }));

    expect(response.body.error.fields).toHaveProperty('photoUrls');
    expect((await seller.get('/me/listings')).body.items).toEqual([]);
  });
});

describe('position', () => {
  it('rounds a private seller’s pin', async () => {
    const listing = await createTestListing(seller, PIN);

    expect(getDistanceMeters(PIN, listing)).toBeGreaterThan(10);
    expect(getDistanceMeters(PIN, listing)).toBeLessThan(400);
  });

  it('keeps a business’s pin exact', async () => {
    const business = await createTestBusiness(seller);

    const listing = await createTestListing(seller, { ...PIN, businessId: business.id });

    expect(listing).toMatchObject(PIN);
  });

  it('rounds the pin of a business that travels to its customers', async () => {
    const business = await createTestBusiness(seller, { travelsToCustomers: true });

    const listing = await createTestListing(seller, { ...PIN, businessId: business.id });

    expect(listing.lat).not.toBe(PIN.lat);
  });

  it('rounds the pin when a business’s listing becomes private', async () => {
    const business = await createTestBusiness(seller);
    const listing = await createTestListing(seller, { ...PIN, businessId: business.id });

    const response = await seller.patch(`/listings/${listing.id}`, { businessId: null });

    expect(getDistanceMeters(PIN, response.body)).toBeGreaterThan(10);
  });

  it('uses the centre of a known district without a pin', async () => {
    const [{ name, lat, lng }] = (await seller.get(`/cities/${CHICAGO_ID}/districts`)).body.items;

    const listing = await createTestListing(seller, { district: name.toLowerCase() });

    expect(listing).toMatchObject({ lat, lng, locationSource: 'district' });
  });

  it('uses the city centre for an unknown district', async () => {
    const listing = await createTestListing(seller, { district: 'By the old mill' });

    expect(listing).toMatchObject({ distanceMeters: 0, locationSource: 'city' });
  });
});
