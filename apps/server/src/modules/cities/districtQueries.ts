import type { Coordinates, District } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';
import { foldName } from './foldName';

// Districts are points, not polygons, so a distant one says nothing about a location.
const MAX_DISTRICT_DISTANCE_METERS = 3_000;

/** The ascending sort key of the district list. */
export type DistrictKeyset = [isLaterWordMatch: boolean, foldedName: string];

/** Ignores case, accents and punctuation in `name`. */
export function findDistrictByName(
  db: Database,
  cityId: number,
  name: string,
): Promise<District | null> {
  return queryOptionalRow(
    db,
    'SELECT name, lat, lng FROM districts WHERE city_id = $1 AND folded_name = $2',
    [cityId, foldName(name)],
  );
}

/** Selects the `District` nearest to `pointSql`, a cube expression, in the city $1. */
export function buildNearestDistrictSql(pointSql: string): string {
  return `
    SELECT district.name, district.lat, district.lng
    FROM districts district,
      convert_chord_to_meters(to_unit_vector(district.lat, district.lng) <-> ${pointSql}) meters
    WHERE district.city_id = $1 AND meters <= ${MAX_DISTRICT_DISTANCE_METERS}
    ORDER BY meters, district.folded_name
    LIMIT 1`;
}

export function findNearestDistrict(
  db: Database,
  cityId: number,
  point: Coordinates,
): Promise<District | null> {
  const sql = buildNearestDistrictSql('to_unit_vector($2, $3)');
  return queryOptionalRow(db, sql, [cityId, point.lat, point.lng]);
}

/** Lists the districts that have a word starting with `text`. */
export function listDistricts(
  db: Database,
  cityId: number,
  text: string,
  after: DistrictKeyset | null,
  rowCount: number,
): Promise<(District & { keyset: DistrictKeyset })[]> {
  const keysetSql = 'NOT starts_with(folded_name, $2), folded_name';
  return queryRows(
    db,
    `SELECT name, lat, lng, json_build_array(${keysetSql}) AS keyset
     FROM districts
     WHERE city_id = $1 AND strpos(' ' || folded_name, ' ' || $2) > 0 AND (${keysetSql}) > ($4, $5)
     ORDER BY ${keysetSql}
     LIMIT $3`,
    [cityId, foldName(text), rowCount, ...(after ?? [false, ''])],
  );
}
