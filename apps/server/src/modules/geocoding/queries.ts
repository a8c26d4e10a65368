import { MAX_DISTANCE_FROM_CITY_METERS, type City, type Coordinates } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';
import { getBlockIndex, parseHouseLabel, type HouseNumber } from './houseNumber';

type Position = [lat: number, lng: number];

export interface Street {
  key: string;
  name: string;
}

export interface StreetPoint extends Coordinates {
  /** Empty when unknown. */
  postcode: string;
}

export interface House extends StreetPoint {
  number: HouseNumber;
}

export interface StreetGeometry {
  /** The known houses around the requested number. */
  houses: House[];
  /** Points along the whole street. */
  points: StreetPoint[];
}

/** The centre of the postcode or district that an address names. */
export interface Area extends Coordinates {
  precision: 'postcode' | 'district';
  postcode: string | null;
  districtName: string | null;
}

/** Prefers a postcode to a district, and a later postcode to an earlier one. */
export function findArea(
  db: Database,
  city: City,
  postcodes: string[],
  districtNames: string[],
): Promise<Area | null> {
  return queryOptionalRow(
    db,
    `SELECT lat, lng, precision, postcode, district_name AS "districtName"
     FROM (
       SELECT lat, lng, 'postcode' AS precision, postcode, NULL AS district_name,
         array_position($3, postcode) AS priority
       FROM postcodes
       WHERE country_code = $2 AND postcode = ANY ($3)
         AND convert_chord_to_meters(to_unit_vector(lat, lng) <-> to_unit_vector($5, $6))
           <= ${MAX_DISTANCE_FROM_CITY_METERS}
       UNION ALL
       SELECT lat, lng, 'district', NULL, folded_name, -array_position($4, folded_name)
       FROM districts
       WHERE city_id = $1 AND folded_name = ANY ($4)
     ) area
     ORDER BY priority DESC
     LIMIT 1`,
    [city.id, city.countryCode, postcodes, districtNames, city.lat, city.lng],
  );
}

export function listStreetsByLookupKeys(
  db: Database,
  cityId: number,
  lookupKeys: string[],
): Promise<Street[]> {
  return queryRows(
    db,
    `SELECT street_key AS key, name
     FROM streets
     WHERE city_id = $1 AND lookup_keys && $2
     ORDER BY length(street_key), street_key`,
    [cityId, lookupKeys],
  );
}

/** Runs each search, and lists first the streets whose core name starts with its `coreName`. */
export function listStreetsByWords(
  db: Database,
  cityId: number,
  searches: { tsquery: string; coreName: string }[],
  rowCountPerSearch: number,
): Promise<(Street & { searchIndex: number })[]> {
  return queryRows(
    db,
    `SELECT street.street_key AS key, street.name, search.ordinality - 1 AS "searchIndex"
     FROM unnest($2::tsquery[], $3::text[]) WITH ORDINALITY AS search (query, core_name),
       LATERAL (
         SELECT street_key, name, core_name, NOT starts_with(core_name, search.core_name) AS tier
         FROM streets
         WHERE city_id = $1 AND search_words @@ search.query
         ORDER BY tier, core_name, street_key
         LIMIT $4
       ) street
     ORDER BY search.ordinality, street.tier, street.core_name, street.street_key`,
    [
      cityId,
      searches.map((search) => search.tsquery),
      searches.map((search) => search.coreName),
      rowCountPerSearch,
    ],
  );
}

interface GeometryRow {
  centerline: Position[];
  blockPoints: StreetPoint[] | null;
  nearestBlocks: { postcode: string; houses: Record<string, Position[]> }[] | null;
}

function toStreetGeometry(row: GeometryRow | undefined): StreetGeometry {
  const houses = (row?.nearestBlocks ?? []).flatMap(({ postcode, houses: positionsByLabel }) =>
    Object.entries(positionsByLabel).flatMap(([label, positions]) =>
      positions.map(([lat, lng]) => ({ lat, lng, postcode, number: parseHouseLabel(label) })),
    ),
  );
  const centerline = (row?.centerline ?? []).map(([lat, lng]) => ({ lat, lng, postcode: '' }));
  return { houses, points: [...centerline, ...(row?.blockPoints ?? [])] };
}

/** Adds to each candidate the geometry of its street around its house number. */
export async function attachGeometries<
  Candidate extends { street: Street; interpretation: { houseNumber: HouseNumber | null } },
>(db: Database, cityId: number, candidates: Candidate[]): Promise<(Candidate & StreetGeometry)[]> {
  if (candidates.length === 0) return [];
  const rows = await queryRows<GeometryRow>(
    db,
    `SELECT street.centerline,
       (
         SELECT json_agg(block)
         FROM (
           SELECT lat, lng, postcode
           FROM address_blocks
           WHERE city_id = $1 AND street_key = street.street_key
           ORDER BY block_index, postcode
         ) block
       ) AS "blockPoints",
       (
         SELECT json_agg(block ORDER BY is_bundled, postcode)
         FROM (
           SELECT postcode, houses, is_bundled
           FROM address_blocks
           WHERE city_id = $1 AND street_key = street.street_key AND target.block_index IS NOT NULL
           ORDER BY abs(block_index - target.block_index)
           FETCH FIRST 3 ROWS WITH TIES
         ) block
       ) AS "nearestBlocks"
     FROM unnest($2::text[], $3::integer[]) WITH ORDINALITY AS target (street_key, block_index)
     JOIN streets street ON street.city_id = $1 AND street.street_key = target.street_key
     ORDER BY target.ordinality`,
    [
      cityId,
      candidates.map(({ street }) => street.key),
      candidates.map(({ interpretation: { houseNumber } }) =>
        houseNumber ? getBlockIndex(houseNumber) : null,
      ),
    ],
  );
  return candidates.map((candidate, index) => ({ ...candidate, ...toStreetGeometry(rows[index]) }));
}

/** Lists the streets of a city that are bundled as lines, with points along each. */
export async function listStreetCenterlines(
  db: Database,
  cityId: number,
): Promise<{ name: string; points: Coordinates[] }[]> {
  const rows = await queryRows<{ name: string; centerline: Position[] }>(
    db,
    `SELECT name, centerline FROM streets WHERE city_id = $1 AND centerline <> '[]' ORDER BY name`,
    [cityId],
  );
  return rows.map(({ name, centerline }) => ({
    name,
    points: centerline.map(([lat, lng]) => ({ lat, lng })),
  }));
}
