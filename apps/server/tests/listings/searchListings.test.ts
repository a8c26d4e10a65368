import { MAX_PRICE } from '@townlane/contract';
import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const SORTS = ['newest', 'price_asc', 'price_desc', 'distance'];

/** Publishes the listings a minute apart, in a new city by default. */
async function publishListings(inputs, city) {
  const targetCity = city ?? (await server.allocateCity());
  const seller = await createTestUser(server);
  for (const input of inputs) {
    server.clock.advanceTime({ minutes: 1 });
    await createTestListing(seller, { cityId: targetCity.id, description: '', ...input });
  }
  return targetCity;
}

function fetchPage(city, query) {
  return readSuccessBody(server.guest.get('/listings', { cityId: city.id, ...query }));
}

/** Follows the cursor to the last page. */
async function listTitles(city, query) {
  const { items, nextCursor: cursor } = await fetchPage(city, query);
  const laterTitles = cursor ? await listTitles(city, { ...query, cursor }) : [];
  return [...items.map((listing) => listing.title), ...laterTitles];
}

describe('filters', () => {
  let city;
  beforeAll(async () => {
    city = await publishListings([
      { title: 'Studio', kind: 'realestate', dealType: 'rent', attrs: { rooms: 0 } },
      { title: 'Townhouse', kind: 'realestate', attrs: { rooms: 4 } },
      { title: 'Old sedan', kind: 'car', attrs: { year: 2008, mileageKm: 200_000, make: 'Honda' } },
      {
        title: 'New hatchback',
        kind: 'car',
        dealType: 'rent',
        attrs: { year: 2022, mileageKm: 0 },
      },
      { title: 'Free chair', price: 0, description: 'From Ben’s Café' },
      { title: 'Dollar table', price: 5000 },
      { title: 'Euro table', price: 5000, currency: 'EUR' },
      {
        title: 'Barista',
        kind: 'job',
        price: 1800,
        pricePeriod: 'hour',
        attrs: { jobType: 'part_time' },
      },
      { title: 'Clerk', kind: 'job', price: 3_600_000, pricePeriod: 'year' },
    ]);
    await publishListings([{ title: 'Table elsewhere' }]);
  });

  const CASES = [
    [{ kind: 'car', dealType: 'rent' }, ['New hatchback']],
    [{ kind: 'car', dealType: 'sale' }, ['Old sedan']],
    [{ dealType: 'rent' }, ['New hatchback', 'Studio']],
    [{ minRooms: 4 }, ['Townhouse']],
    [{ minRooms: 0 }, ['Townhouse', 'Studio']],
    [{ kind: 'car', minRooms: 1 }, []],
    [{ minYear: 2022 }, ['New hatchback']],
    [{ maxYear: 2008 }, ['Old sedan']],
    [{ maxMileageKm: 0 }, ['New hatchback']],
    [{ jobType: 'part_time' }, ['Barista']],
    [{ maxPrice: 0 }, ['Free chair']],
    [{ minPrice: 5000, maxPrice: 5000 }, ['Dollar table']],
    [{ minPrice: 5000, currency: 'EUR' }, ['Euro table']],
    [{ kind: 'job', minPrice: 310_000 }, ['Barista']],
    [{ q: 'tab' }, ['Euro table', 'Dollar table']],
    [{ q: 'bens cafe' }, ['Free chair']],
    [{ q: '2008 honda' }, ['Old sedan']],
    [{ q: 'cars for rent' }, ['New hatchback']],
    [{ q: 'barsta' }, ['Barista']],
    [{ q: ':* & %' }, []],
  ];

  it.each(CASES)('lists for %j: %j', async (query, expectedTitles) => {
    expect(await listTitles(city, query)).toEqual(expectedTitles);
  });

  it.each(CASES)('counts for %j: %j', async (query, expectedTitles) => {
    const response = await server.guest.get('/listings/count', { cityId: city.id, ...query });

    expect(response.body.count).toBe(expectedTitles.length);
  });

  it('reports a corrected query', async () => {
    expect((await fetchPage(city, { q: 'barsta' })).correctedQuery).toBe('barista');
  });

  it.each([
    { kind: 'boat' },
    { sort: 'rating' },
    { minPrice: 'cheap' },
    { minPrice: 9, maxPrice: 1 },
    { minYear: 2020, maxYear: 2010 },
    { maxMileageKm: 1e12 },
    { lat: 41.9 },
    { q: '\u0000' },
    { cursor: 'abc' },
    { cityId: 1 },
  ])('refuses %j', async (query) => {
    const response = await server.guest.get('/listings', { cityId: city.id, ...query });

    expect(response.status).toBe(400);
  });
});

describe('sorts', () => {
  it.each([
    ['price_asc', ['USD 5', 'USD 9', 'EUR 1', 'EUR 7', 'ZAR 2', 'ZAR 3']],
    ['price_desc', ['USD 9', 'USD 5', 'ZAR 3', 'ZAR 2', 'EUR 7', 'EUR 1']],
  ])('puts other currencies last in %s', async (sort, expectedTitles) => {
    const city = await publishListings(
      expectedTitles.toSorted().map((title) => {
        const [currency, price] = title.split(' ');
        return { title, currency, price: Number(price) };
      }),
    );

    expect(await listTitles(city, { sort, limit: 1 })).toEqual(expectedTitles);
  });

  it('sorts jobs by their monthly equivalent', async () => {
    const city = await publishListings([
      { kind: 'job', title: 'Largest', price: MAX_PRICE, pricePeriod: 'hour' },
      { kind: 'job', title: 'Hourly', price: 3000, pricePeriod: 'hour' },
      { kind: 'job', title: 'Daily', price: 20_000, pricePeriod: 'day' },
      { kind: 'job', title: 'Yearly', price: 3_600_000, pricePeriod: 'year' },
      { kind: 'job', title: 'Monthly', price: 400_000, pricePeriod: 'month' },
      { kind: 'job', title: 'Weekly', price: 80_000, pricePeriod: 'week' },
    ]);

    const titles = await listTitles(city, { sort: 'price_desc', limit: 1 });

    expect(titles).toEqual(['Largest', 'Hourly', 'Daily', 'Monthly', 'Weekly', 'Yearly']);
  });

  it.each([
    ['the city centre', undefined, ['Central', 'Northern']],
    ['the given position', 0.1, ['Northern', 'Central']],
  ])('sorts by distance from %s', async (_origin, latOffset, expectedTitles) => {
    const city = await server.allocateCity();
    await publishListings(
      [{ title: 'Central' }, { title: 'Northern', lat: city.lat + 0.08, lng: city.lng }],
      city,
    );
    const position = latOffset && { lat: city.lat + latOffset, lng: city.lng };

    expect(await listTitles(city, { sort: 'distance', ...position })).toEqual(expectedTitles);
  });

  it.each(SORTS)('pages 12 tied listings by %s once each while another arrives', async (sort) => {
    const city = await server.allocateCity();
    const seller = await createTestUser(server);
    const expectedTitles = Array.from({ length: 12 }, (_, index) => `Chair ${index}`).sort();
    server.clock.setTime(new Date());
    for (const title of expectedTitles) await createTestListing(seller, { cityId: city.id, title });

    const firstPage = await fetchPage(city, { sort, limit: 5 });
    await publishListings([{ title: 'Latecomer' }], city);
    const laterTitles = await listTitles(city, { sort, limit: 5, cursor: firstPage.nextCursor });

    const titles = [...firstPage.items.map((listing) => listing.title), ...laterTitles];
    expect(titles.filter((title) => title !== 'Latecomer').sort()).toEqual(expectedTitles);
  });
});

it('finds a listing by its edited title', async () => {
  const city = await server.allocateCity();
  const seller = await createTestUser(server);
  const listing = await createTestListing(seller, { cityId: city.id });

  await seller.patch(`/listings/${listing.id}`, { title: 'Walnut dresser' });

  expect(await listTitles(city, { q: 'dresser' })).toEqual(['Walnut dresser']);
});

it('ranks similar listings of the same kind and deal by their titles', async () => {
  const city = await publishListings([
    { title: 'Instant camera' },
    { title: 'Black leather sofa', price: 100 },
    { title: 'Leather sofa hire', dealType: 'rent' },
    { title: 'Leather sofa repair', kind: 'service' },
  ]);
  const sofa = await createTestListing(await createTestUser(server), { cityId: city.id });

  const response = await server.guest.get(`/listings/${sofa.id}/similar`);

  expect(response.body.items).toMatchObject([
    { title: 'Black leather sofa' },
    { title: 'Instant camera' },
  ]);
});
