import type { Business, WeeklyHours } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';

const MAX_SAME_POINT_METERS = 30;
// Branches can share an address that is only a street or a city.
const MAX_SAME_ADDRESS_METERS = 250;
const MIN_METERS_PER_LATITUDE_DEGREE = 110_000;

/** The columns of `businesses` that a source row sets. */
export const SOURCE_COLUMNS = [
  'name',
  'category_id',
  'description',
  'phone',
  'formatted_phone',
  'website',
  'address',
  'lat',
  'lng',
  'location_precision',
  'hours',
] as const;

export type StagedBusiness = Record<
  (typeof SOURCE_COLUMNS)[number],
  string | number | WeeklyHours | null
> & {
  line_number: number;
  folded_name: string;
  folded_address: string | null;
  folded_district: string;
  source_lat: number | null;
  source_lng: number | null;
  registered_business_id: string | null;
};

export type RegisteredBusiness = Pick<
  Business,
  'id' | 'name' | 'address' | 'lat' | 'lng' | 'locationPrecision' | 'travelsToCustomers'
>;

export function buildSourceColumnsSql(alias: string): string {
  return SOURCE_COLUMNS.map((column) => `${alias}.${column}`).join(', ');
}

/** Selects the rows of `tableSql` that describe the same business as the row `staged`. */
function buildSameBusinessSql(tableSql: string): string {
  const distanceSql = `convert_chord_to_meters(
    to_unit_vector(other.source_lat, other.source_lng)
      <-> to_unit_vector(staged.source_lat, staged.source_lng))`;
  const selectSql = `
    SELECT other.*,
      CASE WHEN other.source_lat + staged.source_lat IS NULL THEN 0 ELSE ${distanceSql} END AS meters
    FROM ${tableSql} other
    WHERE other.folded_name = staged.folded_name`;
  const latDelta = MAX_SAME_POINT_METERS / MIN_METERS_PER_LATITUDE_DEGREE;
  // Each branch has its own index, so that a large chain is not compared pair by pair.
  return `
    SELECT * FROM (
      ${selectSql}
        AND other.source_lat BETWEEN staged.source_lat - ${latDelta} AND staged.source_lat + ${latDelta}
    ) by_point WHERE meters <= ${MAX_SAME_POINT_METERS}
    UNION ALL
    SELECT * FROM (
      ${selectSql} AND other.folded_address = staged.folded_address
    ) by_address WHERE meters <= ${MAX_SAME_ADDRESS_METERS}`;
}

/** Makes a concurrent import into the same city wait until this transaction ends. */
export async function lockCityImport(db: Database, cityId: number): Promise<void> {
  await db.query('SET LOCAL statement_timeout = 0');
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('import_businesses'), $1)`, [cityId]);
}

export async function createBusinessStagingTable(db: Database): Promise<void> {
  await db.query(`
    CREATE TEMPORARY TABLE staged_businesses ON COMMIT DROP AS
    SELECT 0 AS line_number, ${buildSourceColumnsSql('business')}, entry.folded_name,
      entry.folded_address, entry.source_lat, entry.source_lng, '' AS folded_district,
      business.id AS registered_business_id
    FROM businesses business, import_entries entry
    WITH NO DATA`);
}

/** The city's businesses that no import has matched, deleted and hidden ones included. */
export function listRegisteredBusinesses(
  db: Database,
  cityId: number,
): Promise<RegisteredBusiness[]> {
  return queryRows(
    db,
    `SELECT id, name, address, lat, lng, location_precision AS "locationPrecision",
       travels_to_customers AS "travelsToCustomers"
     FROM businesses
     WHERE city_id = $1 AND NOT EXISTS (SELECT FROM import_entries WHERE business_id = businesses.id)`,
    [cityId],
  );
}

export async function stageBusinesses(db: Database, rows: StagedBusiness[]): Promise<void> {
  await db.query(
    `INSERT INTO staged_businesses
     SELECT * FROM json_populate_recordset(NULL::staged_businesses, $1)`,
    [JSON.stringify(rows)],
  );
}

export async function indexStagedBusinesses(db: Database): Promise<void> {
  await db.query(`
    ALTER TABLE staged_businesses ADD PRIMARY KEY (line_number);
    CREATE INDEX ON staged_businesses (folded_name, source_lat) WHERE source_lat IS NOT NULL;
    CREATE INDEX ON staged_businesses (folded_name, folded_address) WHERE folded_address IS NOT NULL;
    ANALYZE staged_businesses (line_number, folded_name, folded_address, source_lat)`);
}

/** Creates the table `import_plan`, with the outcome and the business of each staged row. */
export async function createImportPlan(
  db: Database,
  cityId: number,
  attribution: string | null,
): Promise<void> {
  await db.query(
    `CREATE TEMPORARY TABLE import_plan ON COMMIT DROP AS
     WITH matches AS (
       SELECT staged.line_number, original.line_number AS original_line_number,
         entry.id AS entry_id,
         row_number() OVER (PARTITION BY entry.id ORDER BY entry.meters, staged.line_number) AS rank
       FROM staged_businesses staged
       LEFT JOIN LATERAL (
         SELECT line_number FROM (${buildSameBusinessSql('staged_businesses')}) candidate
         WHERE line_number < staged.line_number
         LIMIT 1
       ) original ON true
       LEFT JOIN LATERAL (
         SELECT id, meters
         FROM (${buildSameBusinessSql('(SELECT * FROM import_entries WHERE city_id = $1)')}) candidate
         WHERE original.line_number IS NULL
         ORDER BY meters, id
         LIMIT 1
       ) entry ON true
     )
     SELECT line_number, original_line_number, entry.id AS entry_id,
       CASE WHEN entry.id IS NOT NULL THEN entry.business_id
         ELSE coalesce(staged.registered_business_id, gen_random_uuid()) END AS business_id,
       coalesce($2, business.attribution) AS attribution,
       CASE
         WHEN original_line_number IS NOT NULL THEN 'duplicate'
         WHEN entry.id IS NULL AND staged.registered_business_id IS NULL THEN 'new'
         WHEN business.is_visible IS NOT TRUE THEN 'removed'
         WHEN business.owner_id IS NOT NULL THEN 'owned'
         WHEN (${buildSourceColumnsSql('staged')}, coalesce($2, business.attribution))
           IS DISTINCT FROM (${buildSourceColumnsSql('business')}, business.attribution)
           THEN 'updated'
         ELSE 'unchanged'
       END AS outcome
     FROM matches
     JOIN staged_businesses staged USING (line_number)
     -- Of several rows that match one entry, the nearest gets it and the others are new branches.
     LEFT JOIN import_entries entry ON entry.id = matches.entry_id AND matches.rank = 1
     LEFT JOIN businesses business ON business.id = CASE
       WHEN entry.id IS NOT NULL THEN entry.business_id ELSE staged.registered_business_id
     END`,
    [cityId, attribution],
  );
  await db.query('ALTER TABLE import_plan ADD PRIMARY KEY (line_number); ANALYZE import_plan');
}
