import { MAX_EXACT_COUNT, type QuoteMarketQuery } from '@townlane/contract';

import { queryOptionalRow, queryRow, type Database } from '../../db/query';
import { buildOpenRequestSql } from './sql';

const MIN_PRICE_SAMPLE_OFFERS = 5;
const MIN_PRICE_SAMPLE_BUSINESSES = 3;

export async function countMatchingBusinesses(
  db: Database,
  customerId: string,
  { cityId, categoryId }: QuoteMarketQuery,
): Promise<number> {
  const row = await queryRow<{ count: number }>(
    db,
    'SELECT count(*) FROM (SELECT FROM list_matching_businesses($1, $2, $3) LIMIT $4) matches',
    [cityId, categoryId, customerId, MAX_EXACT_COUNT + 1],
  );
  return row.count;
}

export async function countOpenCityRequests(
  db: Database,
  cityId: number,
  now: Date,
): Promise<number> {
  const row = await queryRow<{ count: number }>(
    db,
    `SELECT count(*) FROM (
       SELECT FROM quote_requests request
       WHERE request.city_id = $1 AND request.is_visible AND ${buildOpenRequestSql('$2')}
       LIMIT $3
     ) open_requests`,
    [cityId, now, MAX_EXACT_COUNT + 1],
  );
  return row.count;
}

/** The first and third quartiles of the prices accepted after `since`; null for a small sample. */
export function findPriceQuartiles(
  db: Database,
  { cityId, categoryId }: QuoteMarketQuery,
  since: Date,
): Promise<{ first: number; third: number } | null> {
  // An offer is accepted before its request expires, so expires_at bounds the index scan.
  return queryOptionalRow(
    db,
    `SELECT percentile_cont(0.25) WITHIN GROUP (ORDER BY offer.price) AS first,
       percentile_cont(0.75) WITHIN GROUP (ORDER BY offer.price) AS third
     FROM quote_requests request
     JOIN offers offer ON offer.id = request.accepted_offer_id
     WHERE request.city_id = $1 AND request.category_id = $2
       AND request.status = 'awarded' AND request.is_visible AND request.expires_at > $3
       AND offer.accepted_at > $3
     HAVING count(*) >= $4 AND count(DISTINCT offer.business_id) >= $5`,
    [cityId, categoryId, since, MIN_PRICE_SAMPLE_OFFERS, MIN_PRICE_SAMPLE_BUSINESSES],
  );
}
