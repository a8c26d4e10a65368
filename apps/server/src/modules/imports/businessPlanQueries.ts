import type { Business } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';
import { buildNearestDistrictSql } from '../cities';
import { buildSourceColumnsSql, SOURCE_COLUMNS } from './businessStagingQueries';

export type ImportOutcome = 'new' | 'updated' | 'unchanged' | 'owned' | 'removed' | 'duplicate';

export interface PlannedRow {
  lineNumber: number;
  outcome: ImportOutcome;
  /** For a duplicate, the earlier line that describes the same business. */
  originalLineNumber: number | null;
}

type PlannedBusiness = { lineNumber: number } & Pick<
  Business,
  'id' | 'name' | 'categoryId' | 'description' | 'address' | 'district' | 'travelsToCustomers'
>;

interface DerivedColumns {
  line_number: number;
  district: string | null;
  search_vector: string;
}

export function listPlannedRows(
  db: Database,
  afterLineNumber: number,
  rowCount: number,
): Promise<PlannedRow[]> {
  return queryRows(
    db,
    `SELECT line_number AS "lineNumber", outcome, original_line_number AS "originalLineNumber"
     FROM import_plan
     WHERE line_number > $1
     ORDER BY line_number
     LIMIT $2`,
    [afterLineNumber, rowCount],
  );
}

/** A known district that the row names is more reliable than the nearest district centre. */
export function listPlannedBusinesses(
  db: Database,
  cityId: number,
  lineNumbers: number[],
): Promise<PlannedBusiness[]> {
  return queryRows(
    db,
    `SELECT line_number AS "lineNumber", plan.business_id AS id, staged.name,
       staged.category_id AS "categoryId", staged.description, staged.address,
       false AS "travelsToCustomers",
       coalesce(named.name, (
         SELECT nearest.name
         FROM (${buildNearestDistrictSql('to_unit_vector(staged.lat, staged.lng)')}) nearest
         WHERE staged.location_precision <> 'city'
       )) AS district
     FROM unnest($2::integer[]) line_number
     JOIN import_plan plan USING (line_number)
     JOIN staged_businesses staged USING (line_number)
     LEFT JOIN districts named ON named.city_id = $1 AND named.folded_name = staged.folded_district`,
    [cityId, lineNumbers],
  );
}

/** The update repeats the plan's conditions, because a business can be claimed in the meantime. */
export async function upsertPlannedBusinesses(
  db: Database,
  cityId: number,
  rows: DerivedColumns[],
  now: Date,
): Promise<void> {
  const columnsSql = `${SOURCE_COLUMNS.join(', ')}, city_id, district, search_vector, attribution`;
  await db.query(
    `INSERT INTO businesses (${columnsSql}, id, created_at)
     SELECT ${buildSourceColumnsSql('staged')}, $1, derived.district, derived.search_vector,
       plan.attribution, plan.business_id, $3
     FROM json_to_recordset($2) derived (line_number integer, district text, search_vector tsvector)
     JOIN import_plan plan USING (line_number)
     JOIN staged_businesses staged USING (line_number)
     ON CONFLICT (id) DO UPDATE
     SET (${columnsSql}, travels_to_customers) = (${buildSourceColumnsSql('excluded')}, $1,
       excluded.district, excluded.search_vector, excluded.attribution, false)
     WHERE businesses.owner_id IS NULL AND businesses.is_visible`,
    [cityId, JSON.stringify(rows), now],
  );
}

/** Records where each row of the file is now, for the next import to match against. */
export async function saveImportEntries(db: Database, cityId: number): Promise<void> {
  await db.query(`
    UPDATE import_entries entry
    SET (folded_address, source_lat, source_lng) =
      (staged.folded_address, staged.source_lat, staged.source_lng)
    FROM import_plan plan
    JOIN staged_businesses staged USING (line_number)
    WHERE entry.id = plan.entry_id
      AND (entry.folded_address, entry.source_lat, entry.source_lng)
        IS DISTINCT FROM (staged.folded_address, staged.source_lat, staged.source_lng)`);
  await db.query(
    `INSERT INTO import_entries
       (city_id, folded_name, folded_address, source_lat, source_lng, business_id)
     SELECT $1, folded_name, folded_address, source_lat, source_lng, business_id
     FROM import_plan
     JOIN staged_businesses USING (line_number)
     WHERE entry_id IS NULL AND outcome <> 'duplicate'`,
    [cityId],
  );
}

export async function analyzeBusinessTables(db: Database): Promise<void> {
  await db.query('ANALYZE businesses, import_entries, search_words');
}
