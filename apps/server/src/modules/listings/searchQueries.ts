import {
  currencySchema,
  MAX_EXACT_COUNT,
  priceSchema,
  timestampSchema,
  uuidSchema,
  type Coordinates,
} from '@townlane/contract';
import { z } from 'zod';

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

export const distanceKeysetSchema = z.object({ chord: z.number().min(0).max(3), id: uuidSchema });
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

export function listKeysetsByDistance(
  db: Database,
  criteria: ListingCriteria,
  origin: Coordinates,
  after: DistanceKeyset | null,
  limit: number,
): Promise<DistanceKeyset[]> {
  const parameters = new SqlParameters();
  // The last condition is the predicate of listings_distance_idx.
  const conditions = [...buildListingConditions(criteria, parameters), 'point IS NOT NULL'];
  const chordSql = `point <-> to_unit_vector(${parameters.addValues([origin.lat, origin.lng])})`;
  if (after)
    conditions.push(`(${chordSql}, id) > (${parameters.addValues([after.chord, after.id])})`);
  // Ordering by id too would lose the index order, so ties are fetched whole and ordered outside.
  return queryRows(
    db,
    `SELECT chord, id
     FROM (
       SELECT ${chordSql} AS chord, id
       FROM listings listing
       WHERE ${conditions.join(' AND ')}
       ORDER BY chord
       FETCH FIRST (${parameters.addValue(limit)}) ROWS WITH TIES
     ) nearest
     ORDER BY chord, id`,
    parameters.values,
  );
}

/** Stops at MAX_EXACT_COUNT + 1. */
export async function countMatchingListings(
  db: Database,
  criteria: ListingCriteria,
): Promise<number> {
  const parameters = new SqlParameters();
  const conditions = buildListingConditions(criteria, parameters);
  const row = await queryRow<{ count: number }>(
    db,
    `SELECT count(*)
     FROM (
       SELECT FROM listings listing WHERE ${conditions.join(' AND ')} LIMIT ${MAX_EXACT_COUNT + 1}
     ) matches`,
    parameters.values,
  );
  return row.count;
}
