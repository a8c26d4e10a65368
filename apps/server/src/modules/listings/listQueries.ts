import type { Listing, ListingLifecycle } from '@townlane/contract';

import { queryRows, SqlParameters, type Database } from '../../db/query';
import { buildActiveListingSql } from '../../db/visibilitySql';
import { buildLifecycleSql } from './queries';
import type { NewestKeyset } from './searchQueries';

const SIMILAR_CANDIDATES_PER_SIDE = 50;

export interface SellerCriteria {
  now: Date;
  ownerId?: string;
  /** Null selects the listings that are in no business's name. */
  businessId?: string | null;
  lifecycle?: ListingLifecycle;
  isPublic?: true;
}

function buildSellerCondition(criteria: SellerCriteria, parameters: SqlParameters): string {
  const { now, ownerId, businessId, lifecycle, isPublic } = criteria;
  const conditions: string[] = [];
  if (ownerId) conditions.push(`owner_id = ${parameters.addValue(ownerId)}`);
  if (businessId) conditions.push(`business_id = ${parameters.addValue(businessId)}`);
  if (businessId === null) conditions.push('business_id IS NULL');
  if (isPublic) conditions.push(buildActiveListingSql('listing', parameters.addValue(now)));
  if (lifecycle) {
    const lifecycleSql = buildLifecycleSql(parameters.addValue(now));
    conditions.push(`${lifecycleSql} = ${parameters.addValue(lifecycle)}`);
  }
  return conditions.join(' AND ');
}

export function listSellerKeysets(
  db: Database,
  criteria: SellerCriteria,
  after: NewestKeyset | null,
  limit: number,
): Promise<NewestKeyset[]> {
  const parameters = new SqlParameters();
  const conditions = [buildSellerCondition(criteria, parameters)];
  if (after)
    conditions.push(`(created_at, id) < (${parameters.addValues([after.time, after.id])})`);
  return queryRows(
    db,
    `SELECT created_at AS time, id
     FROM listings listing
     WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, id DESC
     LIMIT ${parameters.addValue(limit)}`,
    parameters.values,
  );
}

export function countByLifecycle(
  db: Database,
  criteria: SellerCriteria,
): Promise<{ lifecycle: ListingLifecycle; count: number }[]> {
  const parameters = new SqlParameters();
  return queryRows(
    db,
    `SELECT ${buildLifecycleSql(parameters.addValue(criteria.now))} AS lifecycle, count(*)
     FROM listings listing
     WHERE ${buildSellerCondition(criteria, parameters)}
     GROUP BY lifecycle`,
    parameters.values,
  );
}

export async function listNewestIds(
  db: Database,
  cityId: number,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id
     FROM listings listing
     WHERE city_id = $1 AND ${buildActiveListingSql('listing', '$2')}
     ORDER BY published_at DESC, id DESC
     LIMIT $3`,
    [cityId, now, limit],
  );
  return rows.map((row) => row.id);
}

/** Takes the listings nearest to `source` in price, and ranks them by title and attributes. */
export async function listSimilarIds(
  db: Database,
  source: Listing,
  now: Date,
  limit: number,
): Promise<string[]> {
  const peersSql = `
    SELECT id, title, attrs, comparable_price
    FROM listings listing
    WHERE ${buildActiveListingSql('listing', '$2')} AND id <> $1
      AND city_id = $3 AND kind = $4 AND deal_type = $5 AND currency = $6`;
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT peer.id
     FROM listings source, LATERAL (
       (${peersSql} AND comparable_price >= source.comparable_price
        ORDER BY comparable_price LIMIT ${SIMILAR_CANDIDATES_PER_SIDE})
       UNION ALL
       (${peersSql} AND comparable_price < source.comparable_price
        ORDER BY comparable_price DESC LIMIT ${SIMILAR_CANDIDATES_PER_SIDE})
     ) peer
     WHERE source.id = $1
     ORDER BY
       4 * similarity(peer.title, source.title) + (
         SELECT count(*) FROM jsonb_each(source.attrs - 'condition') WHERE peer.attrs -> key = value
       ) DESC,
       abs(peer.comparable_price - source.comparable_price), peer.id
     LIMIT $7`,
    [source.id, now, source.cityId, source.kind, source.dealType, source.currency, limit],
  );
  return rows.map((row) => row.id);
}
