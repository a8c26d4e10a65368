import {
  MAX_DISTANCE_FROM_CITY_METERS,
  MAX_EXACT_COUNT,
  type City,
  type Coordinates,
  type NearbyCity,
} from '@townlane/contract';

import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';

const NEARBY_CITY_COUNT = 6;
const METERS_PER_LATITUDE_DEGREE = 111_000;
const NEARBY_LATITUDE_DEGREES = MAX_DISTANCE_FROM_CITY_METERS / METERS_PER_LATITUDE_DEGREE;

export const CITY_COLUMNS = `city.id, city.name, city.region, city.country_code AS "countryCode",
  city.country, city.time_zone AS "timeZone", city.currency, city.lat, city.lng`;

export const BUSINESS_COUNT_SQL = `(
  SELECT count(*)
  FROM (
    SELECT FROM businesses WHERE city_id = city.id AND is_visible LIMIT ${MAX_EXACT_COUNT + 1}
  ) counted
)`;

// A loose index scan: one probe for each city that has businesses, however many it has.
export const ACTIVE_CITIES_SQL = `RECURSIVE active_cities (id) AS (
  SELECT min(city_id) FROM businesses WHERE is_visible
  UNION ALL
  SELECT (SELECT min(city_id) FROM businesses WHERE is_visible AND city_id > previous.id)
  FROM active_cities previous
  WHERE previous.id IS NOT NULL
)`;
export const IS_EMPTY_SQL = '(city.id IN (SELECT id FROM active_cities)) IS NOT TRUE';

// Both expressions read a latitude from $1 and a longitude from $2.
const DISTANCE_SQL = 'convert_chord_to_meters(city.point <-> to_unit_vector($1, $2))';
const IS_NEARBY_SQL = `city.lat BETWEEN $1::float8 - ${NEARBY_LATITUDE_DEGREES}
    AND $1::float8 + ${NEARBY_LATITUDE_DEGREES}
  AND ${DISTANCE_SQL} <= ${MAX_DISTANCE_FROM_CITY_METERS}`;

export function findCityById(db: Database, cityId: number): Promise<City | null> {
  return queryOptionalRow(db, `SELECT ${CITY_COLUMNS} FROM cities city WHERE city.id = $1`, [
    cityId,
  ]);
}

/** The city that `point` most likely lies in. A city's radius grows with √population. */
export function findSurroundingCity(db: Database, point: Coordinates): Promise<City | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CITY_COLUMNS}
     FROM cities city
     WHERE ${IS_NEARBY_SQL}
     ORDER BY ${DISTANCE_SQL} / sqrt(city.population), city.id
     LIMIT 1`,
    [point.lat, point.lng],
  );
}

export function getClosestCity(db: Database, point: Coordinates): Promise<City> {
  return queryRow(
    db,
    `SELECT ${CITY_COLUMNS}
     FROM cities city
     WHERE city.id = (SELECT id FROM cities ORDER BY point <-> to_unit_vector($1, $2) LIMIT 1)`,
    [point.lat, point.lng],
  );
}

/** Other cities within 100 km: those with businesses first, then by distance. */
export function listNearbyCities(db: Database, city: City): Promise<NearbyCity[]> {
  return queryRows(
    db,
    `WITH ${ACTIVE_CITIES_SQL}
     SELECT ${CITY_COLUMNS}, round(city.distance_meters) AS "distanceMeters",
       CASE WHEN city.is_empty THEN 0 ELSE ${BUSINESS_COUNT_SQL} END AS "businessCount"
     FROM (
       SELECT city.*, ${IS_EMPTY_SQL} AS is_empty, ${DISTANCE_SQL} AS distance_meters
       FROM cities city
       WHERE ${IS_NEARBY_SQL} AND city.id <> $3
       ORDER BY is_empty, distance_meters, city.id
       LIMIT ${NEARBY_CITY_COUNT}
     ) city
     ORDER BY city.is_empty, city.distance_meters, city.id`,
    [city.lat, city.lng, city.id],
  );
}

/** The folded names of `city` and its districts, except those that a nearby city also has. */
export async function listCityNames(db: Database, city: City): Promise<string[]> {
  const rows = await queryRows<{ name: string }>(
    db,
    `SELECT unnest(alternate_names) AS name FROM cities WHERE id = $3
     UNION SELECT folded_name FROM districts WHERE city_id = $3
     EXCEPT SELECT city.folded_name FROM cities city WHERE ${IS_NEARBY_SQL}
     UNION SELECT folded_name FROM cities WHERE id = $3`,
    [city.lat, city.lng, city.id],
  );
  return rows.map((row) => row.name);
}
