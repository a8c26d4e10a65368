import {
  MAX_DISTANCE_FROM_CITY_METERS,
  MAX_EXACT_COUNT,
  type City,
  type CityListItem,
  type Coordinates,
  type NearbyCity,
} from '@townlane/contract';

import {
  queryOptionalRow,
  queryRow,
  queryRows,
  SqlParameters,
  type Database,
} from '../../db/query';

const NEARBY_CITY_COUNT = 6;
const METERS_PER_LATITUDE_DEGREE = 111_000;
const NEARBY_LATITUDE_DEGREES = MAX_DISTANCE_FROM_CITY_METERS / METERS_PER_LATITUDE_DEGREE;

const CITY_COLUMNS = `city.id, city.name, city.region, city.country_code AS "countryCode",
  city.country, city.time_zone AS "timeZone", city.currency, city.lat, city.lng`;

const BUSINESS_COUNT_SQL = `(
  SELECT count(*)
  FROM (
    SELECT FROM businesses WHERE city_id = city.id AND is_visible LIMIT ${MAX_EXACT_COUNT + 1}
  ) counted
)`;

// A loose index scan: one probe for each city that has businesses, however many it has.
const ACTIVE_CITIES_SQL = `RECURSIVE active_cities (id) AS (
  SELECT min(city_id) FROM businesses WHERE is_visible
  UNION ALL
  SELECT (SELECT min(city_id) FROM businesses WHERE is_visible AND city_id > previous.id)
  FROM active_cities previous
  WHERE previous.id IS NOT NULL
)`;
const IS_EMPTY_SQL = '(city.id IN (SELECT id FROM active_cities)) IS NOT TRUE';

// Both expressions read a latitude from $1 and a longitude from $2.
const DISTANCE_SQL = 'convert_chord_to_meters(city.point <-> to_unit_vector($1, $2))';
const IS_NEARBY_SQL = `city.lat BETWEEN $1::float8 - ${NEARBY_LATITUDE_DEGREES}
    AND $1::float8 + ${NEARBY_LATITUDE_DEGREES}
  AND ${DISTANCE_SQL} <= ${MAX_DISTANCE_FROM_CITY_METERS}`;

/** The ascending sort key of the city list. */
export type CityKeyset = [
  matchTier: number,
  isEmpty: boolean,
  negatedPopulation: number,
  id: number,
];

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

/**
 * The first word must start a word of a name; later words may also name the region or country.
 * The tiers are: the whole name; its start or a name in another language; a later word; the rest.
 */
function buildMatchSql(
  words: string[],
  parameters: SqlParameters,
): { conditionSql: string; tierSql: string } {
  if (words.length === 0) return { conditionSql: 'true', tierSql: '0' };

  const prefixTerms = words.map((word) => `${word}:*`);
  const phrase = parameters.addValue(words.join(' '));
  return {
    conditionSql: `city.name_words @@ ${parameters.addValue(prefixTerms[0])}::tsquery
      AND (city.name_words || city.qualifier_words)
        @@ ${parameters.addValue(prefixTerms.join(' & '))}::tsquery`,
    tierSql: `CASE
      WHEN city.folded_name = ${phrase} THEN 0
      WHEN starts_with(city.folded_name, ${phrase})
        OR starts_with(${phrase}, city.folded_name || ' ')
        OR ${phrase} = ANY (city.alternate_names) THEN 1
      WHEN strpos(' ' || city.folded_name, ${parameters.addValue(` ${words[0]}`)}) > 0 THEN 2
      ELSE 3
    END`,
  };
}

/** Lists the cities that match the folded `words`, or all cities when there are none. */
export function listCities(
  db: Database,
  words: string[],
  after: CityKeyset | null,
  rowCount: number,
): Promise<(CityListItem & { keyset: CityKeyset })[]> {
  const parameters = new SqlParameters();
  const { conditionSql, tierSql } = buildMatchSql(words, parameters);
  const keysetSql = 'match.tier, match.is_empty, -match.population, match.id';
  const afterSql = after
    ? `(${keysetSql}) > (${after.map((value) => parameters.addValue(value)).join(', ')})`
    : 'true';
  return queryRows(
    db,
    `WITH ${ACTIVE_CITIES_SQL},
     matches AS (
       SELECT city.id, city.population, ${tierSql} AS tier, ${IS_EMPTY_SQL} AS is_empty
       FROM cities city
       WHERE ${conditionSql}
     ),
     page AS (
       SELECT * FROM matches match
       WHERE ${afterSql}
       ORDER BY ${keysetSql}
       LIMIT ${parameters.addValue(rowCount)}
     )
     SELECT ${CITY_COLUMNS}, json_build_array(${keysetSql}) AS keyset,
       CASE WHEN match.is_empty THEN 0 ELSE ${BUSINESS_COUNT_SQL} END AS "businessCount"
     FROM page match
     JOIN cities city ON city.id = match.id
     ORDER BY ${keysetSql}`,
    parameters.values,
  );
}
