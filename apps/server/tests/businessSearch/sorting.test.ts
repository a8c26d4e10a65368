import { businessSortSchema, getDistanceMeters } from '@townlane/contract';
import { describe, expect, it } from 'vitest';

import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it('sorts by rating, then by review count, with fewer than 3 reviews last', async () => {
  const { addBusiness, listNames } = await createSearchCity(server);
  await addBusiness({ name: 'Unrated' });
  await addBusiness({ name: '5.0 of 2', rating: { average: 5, count: 2 } });
  await addBusiness({ name: '1.0 of 3', rating: { average: 1, count: 3 } });
  await addBusiness({ name: '4.8 of 900', rating: { average: 4.8, count: 900 } });
  await addBusiness({ name: '4.9 of 3', rating: { average: 4.9, count: 3 } });
  await addBusiness({ name: '4.9 of 40', rating: { average: 4.9, count: 40 } });

  expect(await listNames({ sort: 'rating' })).toEqual([
    '4.9 of 40',
    '4.9 of 3',
    '4.8 of 900',
    '1.0 of 3',
    '5.0 of 2',
    'Unrated',
  ]);
});

describe('distance', async () => {
  const { city, addBusiness, fetchPage } = await createSearchCity(server);
  const outerBusiness = await addBusiness({ name: 'Outer', offset: [0.05, 0] });
  const innerBusiness = await addBusiness({ name: 'Inner', offset: [0, 0.01] });

  it('is measured from the city centre without a position', async () => {
    const distanceMeters = Math.round(getDistanceMeters(city, innerBusiness));

    expect(await fetchPage({ sort: 'distance' })).toMatchObject({
      items: [{ name: 'Inner', distanceMeters }, { name: 'Outer' }],
      isDistanceFromCityCenter: true,
    });
  });

  it('is measured from the given position', async () => {
    const { lat, lng } = outerBusiness;

    expect(await fetchPage({ sort: 'distance', lat, lng })).toMatchObject({
      items: [{ name: 'Outer', distanceMeters: 0 }, { name: 'Inner' }],
      isDistanceFromCityCenter: false,
    });
  });
});

describe('paging', () => {
  it.each(businessSortSchema.options)('returns tied rows exactly once by %s', async (sort) => {
    const { addBusiness, listNames } = await createSearchCity(server);
    server.clock.setTime(new Date());
    const names = Array.from(
      { length: 12 },
      (_, index) => `${index % 2 ? 'Plumber' : 'Shop'} ${index}`,
    );
    for (const name of names) await addBusiness({ name, offset: [0.013, 0.007] });

    const listedNames = await listNames({ q: 'plumber', sort, limit: 5 });

    expect(listedNames.sort()).toEqual(names.sort());
  });

  it('keeps the distance order of a text search past its 100th row', async () => {
    const { addBusiness, listNames } = await createSearchCity(server);
    const names = Array.from({ length: 103 }, (_, index) => `Shop ${index}`);
    for (const [index, name] of names.entries()) {
      await addBusiness({ name, offset: [index / 1000, 0] });
    }

    expect(await listNames({ q: 'shop', sort: 'distance', limit: 50 })).toEqual(names);
  });

  it('continues the newest order when a business registers between pages', async () => {
    const { addBusiness, fetchPage, listNames } = await createSearchCity(server);
    for (const name of ['First', 'Second', 'Third']) await addBusiness({ name });
    const { nextCursor } = await fetchPage({ sort: 'newest', limit: 1 });

    await addBusiness({ name: 'Fourth' });

    expect(await listNames({ sort: 'newest', cursor: nextCursor })).toEqual(['Second', 'First']);
  });

  it('rejects the cursor of another sort', async () => {
    const { city, addBusiness, fetchPage } = await createSearchCity(server);
    for (const name of ['First', 'Second']) await addBusiness({ name });
    const { nextCursor } = await fetchPage({ sort: 'rating', limit: 1 });

    const query = { cityId: city.id, sort: 'newest', cursor: nextCursor };
    const response = await server.guest.get('/businesses', query);

    expect(response.body.error.code).toBe('invalid_cursor');
  });
});
