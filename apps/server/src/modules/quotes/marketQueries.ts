import { MAX_EXACT_COUNT, type QuoteMarketQuery } from '@townlane/contract';

import { queryOptionalRow, queryRow, type Database } from '../../db/query';
import { buildOpenRequestSql } from './sql';

const MIN_PRICE_SAMPLE_OFFERS = 5;
const MAX_PRICE_SAMPLE_OFFERS = 1000;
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

/** The first and third quartiles of the latest prices accepted after `since`, if there are enough. */
export function findPriceQuartiles(
  db: Database,
  { cityId, categoryId }: QuoteMarketQuery,
  since: Date,
): Promise<{ first: number; third: number } | null> {
  // An offer is accepted before its request expires, so expires_at bounds the index scan.
  return queryOptionalRow(
    db,
    `SELECT percentile_cont(0.25) WITHIN GROUP (ORDER BY price) AS first,
       percentile_cont(0.75) WITHIN GROUP (ORDER BY price) AS third
     FROM (
       SELECT accepted_offer_id
       FROM quote_requests
       WHERE city_id = $1 AND category_id = $2
         AND status = 'awarded' AND is_visible AND expires_at > $3
       ORDER BY expires_at DESC
       LIMIT $4
     ) request
     JOIN offers offer ON offer.id = request.accepted_offer_id
     WHERE offer.accepted_at > $3
     HAVING count(*) >= $5 AND count(DISTINCT business_id) >= $6`,
    [
      cityId,
      categoryId,
      since,
      MAX_PRICE_SAMPLE_OFFERS,
      MIN_PRICE_SAMPLE_OFFERS,
      MIN_PRICE_SAMPLE_BUSINESSES,
    ],
  );
}
