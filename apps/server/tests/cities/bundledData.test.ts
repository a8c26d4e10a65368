import { CHICAGO_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { beforeAll, describe, expect, it } from 'vitest';

import { migrateDatabase } from '../../src/db/migrate';
import { findCityById } from '../../src/modules/cities';
import { fetchGeocode, importTestAddresses } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const REMOVED_CITY_ID = 1;

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function renameChicago() {
  await pool.query(`UPDATE cities SET name = 'Outdated' WHERE id = $1`, [CHICAGO_ID]);
}

describe('start-up with unchanged bundled files', () => {
  it('does not load them again', async () => {
    await renameChicago();

    await migrateDatabase(server.dependencies);

    expect(await findCityById(pool, CHICAGO_ID)).toHaveProperty('name', 'Outdated');
  });
});

describe('start-up with changed bundled files', () => {
  beforeAll(async () => {
    await renameChicago();
    await pool.query(`UPDATE cities SET id = $1 WHERE name = 'Wasilla'`, [REMOVED_CITY_ID]);
    const montevideo = await findCityById(pool, MONTEVIDEO_ID);
    await importTestAddresses(
      server,
      montevideo,
      'street,number,lat,lon\nColonia,841 Z,-34.9,-56.2',
    );
    await pool.query(`UPDATE bundled_files SET checksum = 'outdated'`);

    await migrateDatabase(server.dependencies);
  });

  it('updates the stored rows', async () => {
    expect(await findCityById(pool, CHICAGO_ID)).toHaveProperty('name', 'Chicago');
  });

  it('keeps a city that the files no longer list', async () => {
    expect(await findCityById(pool, REMOVED_CITY_ID)).toHaveProperty('name', 'Wasilla');
  });

  it('keeps imported addresses', async () => {
    const result = await fetchGeocode(server, MONTEVIDEO_ID, 'Colonia 841 Z');

    expect(result).toEqual({ lat: -34.9, lng: -56.2, precision: 'address' });
  });
});
