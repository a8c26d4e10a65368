import {
  CAFE_CATEGORY_ID,
  ELECTRICAL_CATEGORY_ID,
  PLUMBING_CATEGORY_ID,
  REPAIRS_CATEGORY_ID,
} from '@townlane/dev/testing/categoryIds';
import { describe, expect, it } from 'vitest';

import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { city, owner, addBusiness, listNames, fetchMap } = await createSearchCity(server);

await addBusiness({ name: 'Northside', offset: [0, 0], rating: { average: 4, count: 1 } });
await addBusiness({
  name: 'Sparks',
  categoryId: ELECTRICAL_CATEGORY_ID,
  offset: [0.02, 0],
  rating: { average: 3.9, count: 8 },
});
await addBusiness({ name: 'Beans', categoryId: CAFE_CATEGORY_ID, offset: [0, 0.02] });

const deletedBusiness = await addBusiness({ name: 'Deleted', offset: [0, 0] });
await owner.delete(`/businesses/${deletedBusiness.id}`);
const hiddenBusiness = await addBusiness({ name: 'Hidden', offset: [0, 0] });
await server.dependencies.pool.query(`UPDATE businesses SET hidden_reason = 'Spam' WHERE id = $1`, [
  hiddenBusiness.id,
]);
await (await createSearchCity(server)).addBusiness({ name: 'In another city' });

const viewport = {
  north: city.lat + 0.01,
  south: city.lat - 0.01,
  east: city.lng + 0.01,
  west: city.lng - 0.01,
};

describe.each([
  ['no filter', {}, ['Beans', 'Northside', 'Sparks']],
  ['neutral values', { q: ' ', openNow: false, minRating: 0 }, ['Beans', 'Northside', 'Sparks']],
  ['a leaf category', { categoryId: PLUMBING_CATEGORY_ID }, ['Northside']],
  ['a parent category', { categoryId: REPAIRS_CATEGORY_ID }, ['Northside', 'Sparks']],
  ['a minimum rating', { minRating: 4 }, ['Northside']],
  ['a viewport', viewport, ['Northside']],
  ['misspelled text', { q: 'plumbr' }, ['Northside']],
  ['filters that exclude each other', { categoryId: CAFE_CATEGORY_ID, minRating: 1 }, []],
])('with %s', (_description, query, expectedNames) => {
  it('lists the visible matches', async () => {
    expect((await listNames(query)).sort()).toEqual(expectedNames);
  });

  it('counts them', async () => {
    const response = await server.guest.get('/businesses/count', { cityId: city.id, ...query });

    expect(response.body).toEqual({ count: expectedNames.length });
  });

  it('maps them', async () => {
    const { items } = await fetchMap(query);

    expect(items.map((cluster) => cluster.business?.name).sort()).toEqual(expectedNames);
  });
});

it.each([
  ['cityId', { cityId: undefined }],
  ['cityId', { cityId: 1 }],
  ['categoryId', { categoryId: 99_999 }],
  ['q', { q: 'a\u0000b' }],
  ['q', { q: 'a'.repeat(101) }],
  ['sort', { sort: 'cheapest' }],
  ['minRating', { minRating: 6 }],
  ['lat', { lat: 41 }],
  ['north', { north: 41 }],
  ['north', { ...viewport, north: -80 }],
])('rejects the %s of %j', async (field, query) => {
  const response = await server.guest.get('/businesses', { cityId: city.id, ...query });

  expect(response.status).toBe(400);
  expect(response.body.error.fields).toHaveProperty(field);
});
