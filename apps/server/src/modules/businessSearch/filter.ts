import type { Bounds } from '@townlane/contract';

import type { SqlParameters } from '../../db/query';

export interface BusinessFilter {
  cityId: number;
  tsquery?: string;
  leafCategoryIds?: number[];
  /** Minutes since Monday 00:00 on the city's wall clock. */
  openAtMinute?: number;
  minRating?: number;
  bounds?: Bounds;
}

/** A parent's leaves have consecutive ids. Unlike ANY, a range keeps the order of an index scan. */
function buildCategorySql(categoryIds: number[], parameters: SqlParameters): string {
  const firstIdSql = parameters.addValue(Math.min(...categoryIds));
  if (categoryIds.length === 1) return `category_id = ${firstIdSql}`;
  return `category_id BETWEEN ${firstIdSql} AND ${parameters.addValue(Math.max(...categoryIds))}`;
}

function buildBoundsSql({ north, south, east, west }: Bounds, parameters: SqlParameters): string {
  const operator = west > east ? 'OR' : 'AND';
  return `lat BETWEEN ${parameters.addValue(south)} AND ${parameters.addValue(north)}
    AND (lng >= ${parameters.addValue(west)} ${operator} lng <= ${parameters.addValue(east)})`;
}

/** The WHERE conditions on `businesses`. It has only those in use, so that indexes apply. */
export function buildFilterSql(filter: BusinessFilter, parameters: SqlParameters): string {
  const { cityId, tsquery, leafCategoryIds, openAtMinute, minRating, bounds } = filter;
  const conditions = ['is_visible', `city_id = ${parameters.addValue(cityId)}`];
  if (leafCategoryIds) conditions.push(buildCategorySql(leafCategoryIds, parameters));
  if (bounds) conditions.push(buildBoundsSql(bounds, parameters));
  if (minRating) conditions.push(`rating_avg >= ${parameters.addValue(minRating)}`);
  if (openAtMinute !== undefined) {
    conditions.push(`open_minutes @> ${parameters.addValue(openAtMinute)}::integer`);
  }
  if (tsquery) conditions.push(`search_vector @@ ${parameters.addValue(tsquery)}::tsquery`);
  if (tsquery && openAtMinute !== undefined) {
    // Redundant, but it lets the text index skip closed businesses.
    const hourBucket = Math.floor(openAtMinute / 60);
    conditions.push(`open_hour_buckets @> ${parameters.addValue([hourBucket])}`);
  }
  return conditions.join(' AND ');
}
