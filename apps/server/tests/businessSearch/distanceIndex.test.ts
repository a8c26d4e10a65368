import { PLUMBING_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const ROW_COUNT = 2_000;
const MIN_ROWS_PER_PAGE = 25;

const server = await setUpTestServer();
const { pool } = server.dependencies;

it('fills the pages of the distance index when businesses arrive in spatial order', async () => {
  await pool.query(
    `INSERT INTO businesses (
       name, category_id, description, address, city_id, lat, lng, location_precision,
       search_vector, created_at
     )
     SELECT 'Plumber', $1, '', '', $2, 41.85 + index / 5e4,
       -87.65 + index / 5e4, 'address', '', now()
     FROM generate_series(1, $3) index`,
    [PLUMBING_CATEGORY_ID, CHICAGO_ID, ROW_COUNT],
  );

  const { rows } = await pool.query(
    `SELECT pg_relation_size('businesses_distance_idx') / 8192 AS "pageCount"`,
  );
  expect(ROW_COUNT / rows[0].pageCount).toBeGreaterThan(MIN_ROWS_PER_PAGE);
});
