import { MAX_EXACT_COUNT, type BusinessSort, type Coordinates } from '@townlane/contract';

import { buildNearestSql } from '../../db/nearestSql';
import { queryRow, queryRows, SqlParameters, type Database } from '../../db/query';
import { buildFilterSql, type BusinessFilter } from './filter';

// Greater than every rating_rank, so that one number holds a tier and a rank.
const RELEVANCE_TIER_SIZE = 200_000_000;

/** A business's position in a sorted list. */
export interface SortPosition {
  id: string;
  sortValue: number;
}

interface ListOptions {
  filter: BusinessFilter;
  sort: BusinessSort;
  /** The relevance tiers of the search text, best first. */
  tiers?: string[];
  origin: Coordinates;
  after: SortPosition | null;
  /** How many rows precede the page. It affects only the query plan. */
  offset?: number;
  rowCount: number;
}

function buildRatingSql(
  { filter, after, rowCount }: ListOptions,
  parameters: SqlParameters,
): string {
  const keysetSql = after
    ? `AND (rating_rank, id) < (${parameters.addValues([after.sortValue, after.id])})`
    : '';
  return `SELECT id, rating_rank AS "sortValue"
    FROM businesses
    WHERE ${buildFilterSql(filter, parameters)} ${keysetSql}
    ORDER BY rating_rank DESC, id DESC
    LIMIT ${parameters.addValue(rowCount)}`;
}

/** Orders by tier, then by rating. A tier is read only if the better ones leave the page short. */
function buildRelevanceSql(options: ListOptions, parameters: SqlParameters): string {
  const { filter, tiers, after, rowCount } = options;
  if (!tiers) return buildRatingSql(options, parameters);

  const rowCountSql = parameters.addValue(rowCount);
  const steps = tiers.map((tsquery, index) => {
    const tierBase = (tiers.length - 1 - index) * RELEVANCE_TIER_SIZE;
    const tierAfter = after && { id: after.id, sortValue: after.sortValue - tierBase };
    const tierOptions = { ...options, filter: { ...filter, tsquery }, after: tierAfter };
    const tierSql = `SELECT id, "sortValue" + ${tierBase} AS "sortValue"
      FROM (${buildRatingSql(tierOptions, parameters)}) tier`;
    if (index === 0) return `step_1 AS (${tierSql})`;
    return `step_${index + 1} AS (
      TABLE step_${index}
      UNION ALL
      ${tierSql} WHERE (SELECT count(*) FROM step_${index}) < ${rowCountSql}
    )`;
  });
  return `WITH ${steps.join(', ')}
    TABLE step_${tiers.length}
    ORDER BY "sortValue" DESC, id DESC
    LIMIT ${rowCountSql}`;
}

function buildNewestSql(
  { filter, after, rowCount }: ListOptions,
  parameters: SqlParameters,
): string {
  const keysetSql = after
    ? `AND (created_at, id) < (${parameters.addValues([new Date(after.sortValue), after.id])})`
    : '';
  return `SELECT id, extract(epoch FROM created_at) * 1000 AS "sortValue"
    FROM businesses
    WHERE ${buildFilterSql(filter, parameters)} ${keysetSql}
    ORDER BY created_at DESC, id DESC
    LIMIT ${parameters.addValue(rowCount)}`;
}

function buildDistanceSql(options: ListOptions, parameters: SqlParameters): string {
  const { filter, origin, after, offset = 0, rowCount } = options;
  const nearestSql = buildNearestSql(
    {
      matchesSql: `businesses WHERE ${buildFilterSql(filter, parameters)}`,
      origin,
      after: after && { chord: after.sortValue, id: after.id },
      offset,
      rowCount,
    },
    parameters,
  );
  return `SELECT id, chord AS "sortValue" FROM (${nearestSql}) page ORDER BY chord, id`;
}

const SQL_BUILDERS = {
  relevance: buildRelevanceSql,
  distance: buildDistanceSql,
  rating: buildRatingSql,
  newest: buildNewestSql,
};

export function listSortPositions(db: Database, options: ListOptions): Promise<SortPosition[]> {
  const parameters = new SqlParameters();
  return queryRows(db, SQL_BUILDERS[options.sort](options, parameters), parameters.values);
}

export async function countMatches(db: Database, filter: BusinessFilter): Promise<number> {
  const parameters = new SqlParameters();
  const { count } = await queryRow<{ count: number }>(
    db,
    `SELECT count(*)
     FROM (
       SELECT FROM businesses
       WHERE ${buildFilterSql(filter, parameters)}
       LIMIT ${MAX_EXACT_COUNT + 1}
     ) counted`,
    parameters.values,
  );
  return count;
}
