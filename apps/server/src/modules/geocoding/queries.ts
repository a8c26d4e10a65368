import { MAX_DISTANCE_FROM_CITY_METERS, type City, type Coordinates } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';

const MAX_STREETS_PER_LOOKUP_KEY = 100;

export interface Street {
  key: string;
  name: string;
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
     FROM unnest($2::text[]) lookup_key,
       LATERAL (
         SELECT street_key, name
         FROM streets
         WHERE city_id = $1 AND lookup_keys @> ARRAY[lookup_key]
         ORDER BY length(street_key)
         LIMIT ${MAX_STREETS_PER_LOOKUP_KEY}
       ) street
     GROUP BY street_key, name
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
