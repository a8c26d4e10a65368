import type { CityListItem } from '@townlane/contract';

import { queryRows, SqlParameters, type Database } from '../../db/query';
import { ACTIVE_CITIES_SQL, BUSINESS_COUNT_SQL, CITY_COLUMNS, IS_EMPTY_SQL } from './queries';

/** The ascending sort key of the city list. */
export type CityKeyset = [
  matchTier: number,
  isEmpty: boolean,
  negatedPopulation: number,
  id: number,
];

interface MatchSql {
  conditionSql: string;
  tierSql: string;
}

/** Only a city with businesses, or one of the next most populous, can be on an unfiltered page. */
function buildUnfilteredSql(
  countryCode: string | undefined,
  after: CityKeyset | null,
  rowCount: number,
  parameters: SqlParameters,
): MatchSql {
  const [, isAfterEmptyCity, negatedPopulation, id] = after ?? [];
  const afterSql = isAfterEmptyCity
    ? `(-population, id) > (${parameters.addValue(negatedPopulation)}, ${parameters.addValue(id)})`
    : 'true';
  const countrySql = countryCode ? `country_code = ${parameters.addValue(countryCode)}` : 'true';
  return {
    conditionSql: `city.id = ANY (ARRAY(SELECT id FROM active_cities) || ARRAY(
      SELECT id FROM cities city
      WHERE ${IS_EMPTY_SQL} AND ${countrySql} AND ${afterSql}
      ORDER BY -population, id
      LIMIT ${parameters.addValue(rowCount)}
    ))`,
    tierSql: '0',
  };
}

/**
 * The first word must start a word of a name; later words may also name the region or country.
 * The tiers are: the whole name; its start or a name in another language; a later word; the rest.
 */
function buildMatchSql(words: string[], parameters: SqlParameters): MatchSql {
  const conditions = words.map((word, index) => {
    const query = `${parameters.addValue(`${word}:*`)}::tsquery`;
    return index === 0
      ? `city.name_words @@ ${query}`
      : `(city.name_words @@ ${query} OR city.qualifier_words @@ ${query})`;
  });
  const phrase = parameters.addValue(words.join(' '));
  return {
    conditionSql: conditions.join(' AND '),
    tierSql: `CASE
      WHEN city.folded_name = ${phrase} THEN 0
      WHEN starts_with(city.folded_name, ${phrase})
        OR starts_with(${phrase}, city.folded_name || ' ')
        OR ${phrase} = ANY (city.alternate_names) THEN 1
      WHEN strpos(' ' || city.folded_name, ' ' || ${phrase}) > 0 THEN 2
      ELSE 3
    END`,
  };
}

/** Lists the cities that match the folded `words`, or suggestions when there are none. */
export function listCities(
  db: Database,
  { words, countryCode }: { words: string[]; countryCode?: string },
  after: CityKeyset | null,
  rowCount: number,
): Promise<(CityListItem & { keyset: CityKeyset })[]> {
  const parameters = new SqlParameters();
  const { conditionSql, tierSql } =
    words.length > 0
      ? buildMatchSql(words, parameters)
      : buildUnfilteredSql(countryCode, after, rowCount, parameters);
  const keysetSql = 'match.tier, match.is_empty, -match.population, match.id';
  const afterSql = after ? `(${keysetSql}) > (${parameters.addValues(after)})` : 'true';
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
