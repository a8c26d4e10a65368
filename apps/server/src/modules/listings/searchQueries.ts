import {
  currencySchema,
  MAX_EXACT_COUNT,
  priceSchema,
  timestampSchema,
  uuidSchema,
  type Coordinates,
} from '@townlane/contract';
import { z } from 'zod';

import { buildNearestSql } from '../../db/nearestSql';
import { queryRow, queryRows, SqlParameters, type Database } from '../../db/query';
import { buildListingConditions, type ListingCriteria } from './conditions';

// Each query returns only its keyset, which the indexes hold.
export const newestKeysetSchema = z.object({ time: timestampSchema.endsWith('Z'), id: uuidSchema });
export type NewestKeyset = z.infer<typeof newestKeysetSchema>;

export const priceKeysetSchema = z.object({
  currency: currencySchema,
  price: priceSchema,
  id: uuidSchema,
});
type PriceKeyset = z.infer<typeof priceKeysetSchema>;

export const distanceKeysetSchema = z.object({
  chord: z.number().min(0).max(3),
  id: uuidSchema,
  /** How many rows precede the next one. */
  offset: z.int32().min(0),
});
type DistanceKeyset = z.infer<typeof distanceKeysetSchema>;

export function listKeysetsByNewest(
  db: Database,
  criteria: ListingCriteria,
  after: NewestKeyset | null,
  limit: number,
): Promise<NewestKeyset[]> {
  const parameters = new SqlParameters();
  const conditions = buildListingConditions(criteria, parameters);
  if (after)
    conditions.push(`(published_at, id) < (${parameters.addValues([after.time, after.id])})`);
  return queryRows(
    db,
    `SELECT published_at AS time, id
     FROM listings listing
     WHERE ${conditions.join(' AND ')}
     ORDER BY published_at DESC, id DESC
     LIMIT ${parameters.addValue(limit)}`,
    parameters.values,
  );
}

/** One index range of a price sort: the currencies that compare to the chosen one by `operator`. */
function listCurrencyRangeKeysets(
  db: Database,
  criteria: ListingCriteria,
  operator: '=' | '<' | '>',
  after: PriceKeyset | null,
  limit: number,
): Promise<PriceKeyset[]> {
  const [direction, afterOperator] = criteria.sort === 'price_desc' ? ['DESC', '<'] : ['ASC', '>'];
  const parameters = new SqlParameters();
  const conditions = buildListingConditions(criteria, parameters);
  conditions.push(`currency ${operator} ${parameters.addValue(criteria.currency)}`);
  if (after && operator === '=') {
    const keysetSql = parameters.addValues([after.price, after.id]);
    conditions.push(`(comparable_price, id) ${afterOperator} (${keysetSql})`);
  } else if (after && after.currency !== criteria.currency) {
    const keysetSql = parameters.addValues([after.currency, after.price, after.id]);
    conditions.push(`(currency, comparable_price, id) ${afterOperator} (${keysetSql})`);
  }
  return queryRows(
    db,
    `SELECT currency, comparable_price AS price, id
     FROM listings listing
     WHERE ${conditions.join(' AND ')}
     ORDER BY currency ${direction}, comparable_price ${direction}, id ${direction}
     LIMIT ${parameters.addValue(limit)}`,
    parameters.values,
  );
}

/** The chosen currency comes first, and then the others, grouped by code. */
export async function listKeysetsByPrice(
  db: Database,
  criteria: ListingCriteria,
  after: PriceKeyset | null,
  limit: number,
): Promise<PriceKeyset[]> {
  const isPastChosenCurrency = after !== null && after.currency !== criteria.currency;
  const rows = isPastChosenCurrency
    ? []
    : await listCurrencyRangeKeysets(db, criteria, '=', after, limit);
  const hasPriceRange = (criteria.minPrice ?? criteria.maxPrice) !== undefined;
  if (hasPriceRange) return rows;

  // "<>" is not an index condition, so the other currencies are read as two ranges.
  const operators = criteria.sort === 'price_desc' ? (['>', '<'] as const) : (['<', '>'] as const);
  for (const operator of operators) {
    if (rows.length === limit) break;
    rows.push(
      ...(await listCurrencyRangeKeysets(db, criteria, operator, after, limit - rows.length)),
    );
  }
  return rows;
}

export async function listKeysetsByDistance(
  db: Database,
  criteria: ListingCriteria,
  origin: Coordinates,
  after: DistanceKeyset | null,
  limit: number,
): Promise<DistanceKeyset[]> {
  const parameters = new SqlParameters();
  const conditions = buildListingConditions(criteria, parameters);
  const matchesSql = `listings listing WHERE ${conditions.join(' AND ')}`;
  const offset = after?.offset ?? 0;
  const rows = await queryRows<Omit<DistanceKeyset, 'offset'>>(
    db,
    buildNearestSql({ matchesSql, origin, after, offset, rowCount: limit }, parameters),
    parameters.values,
  );
  return rows.map((row, index) => ({ ...row, offset: offset + index + 1 }));
}

/** Stops at MAX_EXACT_COUNT + 1. */
export async function countMatchingListings(
  db: Database,
  criteria: ListingCriteria,
): Promise<number> {
  const parameters = new SqlParameters();
  const conditions = buildListingConditions(criteria, parameters);
  // The order lets the scan stop early for a frequent word, whose bitmap would cover the city.
  const row = await queryRow<{ count: number }>(
    db,
    `SELECT count(*)
     FROM (
       SELECT FROM listings listing
       WHERE ${conditions.join(' AND ')}
       ORDER BY published_at DESC
       LIMIT ${MAX_EXACT_COUNT + 1}
     ) matches`,
    parameters.values,
  );
  return row.count;
}
