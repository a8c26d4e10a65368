import { queryRow, type Database } from '../../db/query';
import { getBlockIndex, type StreetRow } from '../geocoding';
import type { Address } from './parseAddressRow';

/** Rows are grouped in PostgreSQL, so that the process's memory does not grow with the file. */
export async function createStagingTables(db: Database): Promise<void> {
  await db.query(`
    SET LOCAL statement_timeout = 0;
    CREATE TEMPORARY TABLE staged_streets (
      name text PRIMARY KEY,
      street_key text,
      core_name text,
      lookup_keys text[],
      search_words tsvector
    ) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_addresses (
      street_name text,
      block_index integer,
      postcode text,
      label text,
      lat double precision,
      lng double precision
    ) ON COMMIT DROP`);
}

export async function stageAddresses(
  db: Database,
  streets: StreetRow[],
  addresses: Address[],
): Promise<void> {
  await db.query(
    `INSERT INTO staged_streets
     SELECT * FROM json_populate_recordset(NULL::staged_streets, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(streets)],
  );
  const rows = addresses.map(({ streetName, number, postcode, lat, lng }) => ({
    street_name: streetName,
    block_index: getBlockIndex(number),
    postcode,
    label: number.label,
    lat,
    lng,
  }));
  await db.query(
    'INSERT INTO staged_addresses SELECT * FROM json_populate_recordset(NULL::staged_addresses, $1)',
    [JSON.stringify(rows)],
  );
}

/** Inserts each new street under its most frequent spelling. */
export async function insertStagedStreets(db: Database, cityId: number): Promise<void> {
  await db.query('ANALYZE staged_streets (name, street_key), staged_addresses');
  await db.query(
    `INSERT INTO streets (city_id, street_key, name, core_name, lookup_keys, search_words)
     SELECT DISTINCT ON (street_key) $1::integer, street_key, name, core_name, lookup_keys,
       search_words
     FROM staged_streets
     JOIN (SELECT street_name, count(*) FROM staged_addresses GROUP BY street_name) usage
       ON usage.street_name = name
     ORDER BY street_key, usage.count DESC, name
     ON CONFLICT DO NOTHING`,
    [cityId],
  );
}

/** Merges the staged houses into their blocks, and returns how many are new or have moved. */
export async function upsertStagedHouses(db: Database, cityId: number): Promise<number> {
  const { changedCount } = await queryRow<{ changedCount: number }>(
    db,
    `WITH locations AS (
       -- The units of one building, within a cell of about 100 m, become one location.
       SELECT street_key, block_index, postcode, label,
         round(avg(lat)::numeric, 6) AS lat, round(avg(lng)::numeric, 6) AS lng
       FROM staged_addresses address
       JOIN staged_streets street ON street.name = address.street_name
       GROUP BY street_key, block_index, postcode, label,
         round(address.lat * 1000), round(address.lng * 1000)
     ),
     houses AS (
       SELECT street_key, block_index, postcode, label,
         jsonb_agg(jsonb_build_array(lat, lng) ORDER BY lat, lng) AS positions
       FROM locations
       GROUP BY street_key, block_index, postcode, label
     ),
     blocks AS (
       SELECT street_key, block_index, postcode, jsonb_object_agg(label, positions) AS houses,
         percentile_disc(0.5) WITHIN GROUP (ORDER BY label) AS middle_label
       FROM houses
       GROUP BY street_key, block_index, postcode
     ),
     upserted AS (
       INSERT INTO address_blocks (city_id, street_key, block_index, postcode, is_bundled, houses,
         lat, lng)
       SELECT $1, street_key, block_index, postcode, false, houses,
         houses[middle_label][0][0]::float8, houses[middle_label][0][1]::float8
       FROM blocks
       ON CONFLICT (city_id, street_key, block_index, postcode, is_bundled) DO UPDATE
       SET houses = address_blocks.houses || excluded.houses, lat = excluded.lat, lng = excluded.lng
       WHERE address_blocks.houses <> address_blocks.houses || excluded.houses
     )
     -- This statement's snapshot holds the blocks as they were before the upsert.
     SELECT count(*) AS "changedCount"
     FROM blocks block
     LEFT JOIN (SELECT * FROM address_blocks WHERE city_id = $1 AND NOT is_bundled) stored
       USING (street_key, block_index, postcode)
     CROSS JOIN LATERAL (
       SELECT * FROM jsonb_each(block.houses) EXCEPT SELECT * FROM jsonb_each(stored.houses)
     ) changed_house`,
    [cityId],
  );
  return changedCount;
}

/** Adds the centre of each postcode that the geocoder does not know. */
export async function insertStagedPostcodes(db: Database, countryCode: string): Promise<void> {
  await db.query(
    `INSERT INTO postcodes (country_code, postcode, lat, lng)
     SELECT $1, postcode, avg(lat), avg(lng)
     FROM staged_addresses
     WHERE postcode <> ''
     GROUP BY postcode
     ON CONFLICT DO NOTHING`,
    [countryCode],
  );
}

export async function analyzeAddressTables(db: Database): Promise<void> {
  await db.query('ANALYZE streets, address_blocks (city_id, street_key)');
}
