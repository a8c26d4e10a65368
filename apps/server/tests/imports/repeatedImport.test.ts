import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestClaim } from '@townlane/dev/testing/factories/claims';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  formatPoint,
  importTestAddresses,
  importTestBusinesses,
  listCityBusinesses,
} from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;
let city;
beforeEach(async () => {
  city = await server.allocateCity();
});

/** `meters` is the distance from the city centre, or null for a row without coordinates. */
function importRows(rows = [{}], options = {}) {
  const lines = rows.map(({ address = '12 Oak St', meters = 0, description = '' }) => {
    const point = meters === null ? ',' : formatPoint(city, meters);
    return `Blue Door,cafe,${address},${point},${description}`;
  });
  const content = ['name,category,address,lat,lng,description', ...lines].join('\n');
  return importTestBusinesses(server, city, content, options);
}

async function importClaimedBusiness() {
  await importRows();
  const [business] = await listCityBusinesses(server, city);
  const owner = await createTestUser(server);
  const claim = await createTestClaim(owner, business.id);
  const moderator = await createTestUser(server, { role: 'moderator' });
  await moderator.post(`/moderation/claims/${claim.id}/approve`).expect(204);
  return { owner, path: `/businesses/${business.id}` };
}

async function listRowVersions() {
  const sql = 'SELECT id, xmin FROM businesses WHERE city_id = $1 ORDER BY id';
  return (await pool.query(sql, [city.id])).rows;
}

describe('rows with one name', () => {
  it.each([
    ['branches on one block', [{}, { address: '40 Oak St', meters: 80 }], 2],
    [
      'branches that share a street name',
      [{ address: 'Oak St' }, { address: 'Oak St', meters: 900 }],
      2,
    ],
    ['branches without coordinates', [{ meters: null }, { address: '7 Elm St', meters: null }], 2],
    ['the same point', [{}, { address: '', meters: 10 }], 1],
    ['the same address', [{}, { meters: 80 }], 1],
  ])('%s give the expected businesses', async (_description, rows, expectedCount) => {
    await importRows(rows);

    expect(await listCityBusinesses(server, city)).toHaveLength(expectedCount);
  });
});

describe('a second import', () => {
  it('writes nothing for the same file', async () => {
    const rows = [{}, { meters: 20, description: 'Copy' }, { address: '7 Elm St', meters: 500 }];
    await importRows(rows, { attribution: 'City register' });
    const rowVersions = await listRowVersions();

    const report = await importRows(rows);

    expect(report).toContain('Unchanged: 2');
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it('adds nothing when it runs beside the first', async () => {
    await Promise.all([importRows(), importRows()]);

    expect(await listCityBusinesses(server, city)).toHaveLength(1);
  });

  it('updates an unclaimed business whose pin has moved', async () => {
    await importRows();
    const [{ id }] = await listCityBusinesses(server, city);

    await importRows([{ meters: 60, description: 'Now with a patio' }]);

    expect(await listCityBusinesses(server, city)).toMatchObject([
      { id, description: 'Now with a patio' },
    ]);
  });

  it('refines a geocoded pin once addresses are imported', async () => {
    await importRows([{ meters: null }]);
    await importTestAddresses(
      server,
      city,
      `number,street,lat,lng\n12,Oak St,${formatPoint(city, 3000)}`,
    );

    await importRows([{ meters: null }]);

    expect(await listCityBusinesses(server, city)).toMatchObject([
      { locationPrecision: 'address' },
    ]);
  });

  it('keeps the edits of an owner', async () => {
    const { owner, path } = await importClaimedBusiness();
    const changes = { name: 'Green Gate', address: '7 Elm St', description: 'Ours' };
    await owner.patch(path, changes).expect(200);

    await importRows([{ description: 'From the source' }]);

    expect(await listCityBusinesses(server, city)).toMatchObject([changes]);
  });

  it('does not recreate a business that moved to another city', async () => {
    const { owner, path } = await importClaimedBusiness();
    await owner.patch(path, { cityId: (await server.allocateCity()).id }).expect(200);

    await importRows();

    expect(await listCityBusinesses(server, city)).toEqual([]);
  });

  it.each([
    ['deleted', ({ owner, path }) => owner.delete(path).expect(204)],
    ['purged', ({ owner }) => pool.query('DELETE FROM users WHERE id = $1', [owner.id])],
  ])('does not recreate a %s business', async (_state, removeBusiness) => {
    await removeBusiness(await importClaimedBusiness());

    const report = await importRows();

    expect(report).toContain('Left deleted or hidden: 1');
    expect(await listCityBusinesses(server, city)).toEqual([]);
  });

  it('does not restore a hidden business', async () => {
    await importRows();
    await pool.query(`UPDATE businesses SET hidden_reason = 'Closed' WHERE city_id = $1`, [
      city.id,
    ]);

    await importRows([{ description: 'Changed' }]);

    expect(await listCityBusinesses(server, city)).toEqual([]);
  });
});

describe('a business that its owner registered', () => {
  it('is not duplicated by an import', async () => {
    const input = { cityId: city.id, name: 'BLUE DOOR', address: '12 Oak St, Suite 2' };
    const { id } = await createTestBusiness(await createTestUser(server), input);

    await importRows([{ meters: 3000 }]);

    expect(await listCityBusinesses(server, city)).toMatchObject([{ id, name: 'BLUE DOOR' }]);
  });
});
