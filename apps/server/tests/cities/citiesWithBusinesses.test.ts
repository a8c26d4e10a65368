import { CHICAGO_ID, EVANSTON_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { getCity, listNearbyCities } from '../../src/modules/cities';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

const owner = await createTestUser(server);
await createTestBusiness(owner, { cityId: EVANSTON_ID });
await createTestBusiness(owner, { cityId: EVANSTON_ID });
await createTestBusiness(owner, { cityId: MONTEVIDEO_ID });
const deletedBusiness = await createTestBusiness(owner, { cityId: CHICAGO_ID });
await owner.delete(`/businesses/${deletedBusiness.id}`).expect(204);

async function fetchBusinessCounts(query) {
  const response = await server.guest.get('/cities', query).expect(200);
  return response.body.items.map((city) => [city.name, city.businessCount]);
}

describe('GET /cities', () => {
  it('lists cities with businesses first, and then the most populous', async () => {
    const counts = await fetchBusinessCounts({ limit: 3 });

    expect(counts).toEqual([
      ['Montevideo', 1],
      ['Evanston', 2],
      ['Shanghai', 0],
    ]);
  });

  it('continues from the cities with businesses into the others', async () => {
    const firstPage = await server.guest.get('/cities', { limit: 1 });

    const counts = await fetchBusinessCounts({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(counts).toEqual([
      ['Evanston', 2],
      ['Shanghai', 0],
    ]);
  });

  it('ranks a city with businesses above a larger, equal match', async () => {
    const counts = await fetchBusinessCounts({ q: 'evan', limit: 2 });

    expect(counts).toEqual([
      ['Evanston', 2],
      ['Evansville', 0],
    ]);
  });

  it('does not count a deleted business', async () => {
    const counts = await fetchBusinessCounts({ q: 'chicago', limit: 1 });

    expect(counts).toEqual([['Chicago', 0]]);
  });
});

describe('listNearbyCities', () => {
  it('lists cities with businesses first, and then the closest', async () => {
    const cities = await listNearbyCities(pool, await getCity(pool, CHICAGO_ID));

    expect(cities.slice(0, 2)).toMatchObject([
      { name: 'Evanston', businessCount: 2 },
      { name: 'Cicero', businessCount: 0, distanceMeters: 8620 },
    ]);
  });
});
