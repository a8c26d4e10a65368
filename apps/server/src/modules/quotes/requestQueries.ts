import type { CreateQuoteRequestInput, CustomerQuoteRequest } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';
import {
  buildComparedOfferSql,
  buildLiveOfferSql,
  buildOpenRequestSql,
  buildRequestColumnsSql,
  REQUEST_JOINS_SQL,
} from './sql';

type CustomerRequestRow = Omit<CustomerQuoteRequest, 'acceptedOffer'>;

export type LockedRequest = Pick<
  CustomerQuoteRequest,
  'id' | 'customerId' | 'status' | 'expiresAt' | 'hiddenReason'
>;

interface NewQuoteRequest extends CreateQuoteRequestInput {
  customerId: string;
  currency: string;
  createdAt: Date;
  expiresAt: Date;
}

// $1 is the customer's id and $2 the current time.
const SELECT_CUSTOMER_REQUESTS_SQL = `
  SELECT ${buildRequestColumnsSql('$2')},
    request.customer_id AS "customerId",
    request.photo_urls AS "photoUrls", request.accepted_offer_id AS "acceptedOfferId",
    request.hidden_reason AS "hiddenReason",
    shown_offers.offer_count AS "offerCount", shown_offers.lowest_price AS "lowestPrice",
    winner_review.id IS NOT NULL AS "hasReviewedWinner"
  FROM quote_requests request
  ${REQUEST_JOINS_SQL}
  CROSS JOIN LATERAL (
    SELECT count(*) AS offer_count,
      min(offer.price) FILTER (WHERE ${buildLiveOfferSql('$2')}) AS lowest_price
    FROM offers offer
    JOIN businesses business ON business.id = offer.business_id
    WHERE offer.request_id = request.id AND ${buildComparedOfferSql('$2')}
  ) shown_offers
  LEFT JOIN offers accepted_offer ON accepted_offer.id = request.accepted_offer_id
  LEFT JOIN reviews winner_review
    ON winner_review.business_id = accepted_offer.business_id
    AND winner_review.author_id = $1
    AND winner_review.deleted_at IS NULL
  WHERE request.customer_id = $1`;

export function findCustomerRequest(
  db: Database,
  customerId: string,
  requestId: string,
  now: Date,
): Promise<CustomerRequestRow | null> {
  return queryOptionalRow(db, `${SELECT_CUSTOMER_REQUESTS_SQL} AND request.id = $3`, [
    customerId,
    now,
    requestId,
  ]);
}

/** Newest first. `after` is the `createdAt` and `id` of the last row of the previous page. */
export function listCustomerRequests(
  db: Database,
  customerId: string,
  { after, limit, now }: { after: TimeKeyset | null; limit: number; now: Date },
): Promise<CustomerRequestRow[]> {
  return queryRows(
    db,
    `${SELECT_CUSTOMER_REQUESTS_SQL}
     ${after ? 'AND (request.created_at, request.id) < ($4, $5)' : ''}
     ORDER BY request.created_at DESC, request.id DESC
     LIMIT $3`,
    [customerId, now, limit, ...(after ?? [])],
  );
}

export async function isOwnRequest(
  db: Database,
  customerId: string,
  requestId: string,
): Promise<boolean> {
  const result = await db.query('SELECT FROM quote_requests WHERE customer_id = $1 AND id = $2', [
    customerId,
    requestId,
  ]);
  return result.rowCount === 1;
}

export async function listOpenRequestIds(
  db: Database,
  customerId: string,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM quote_requests request
     WHERE customer_id = $1 AND ${buildOpenRequestSql('$2')}`,
    [customerId, now],
  );
  return rows.map((row) => row.id);
}

/**
 * Serializes the writes to a request and its offers. To avoid deadlocks, a transaction locks the
 * request first, then a business, then offers.
 */
export function lockRequest(db: Database, requestId: string): Promise<LockedRequest | null> {
  return queryOptionalRow(
    db,
    `SELECT id, customer_id AS "customerId", status, expires_at AS "expiresAt",
       hidden_reason AS "hiddenReason"
     FROM quote_requests
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [requestId],
  );
}

export async function insertRequest(db: Database, request: NewQuoteRequest): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO quote_requests (
       customer_id, category_id, city_id, district, title, description, photo_urls, needed_by,
       budget, currency, created_at, expires_at
     )
     VALUES ($1, $2, $3, nullif($4, ''), $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING id`,
    [
      request.customerId,
      request.categoryId,
      request.cityId,
      request.district,
      request.title,
      request.description,
      request.photoUrls,
      request.neededBy,
      request.budget,
      request.currency,
      request.createdAt,
      request.expiresAt,
    ],
  );
  return row.id;
}

export async function markRequestAwarded(
  db: Database,
  requestId: string,
  offerId: string,
): Promise<void> {
  await db.query(
    `UPDATE quote_requests SET status = 'awarded', accepted_offer_id = $2 WHERE id = $1`,
    [requestId, offerId],
  );
}

/** Skips a request that a concurrent transaction has awarded. */
export async function markRequestCancelled(db: Database, requestId: string): Promise<void> {
  await db.query(
    `UPDATE quote_requests SET status = 'cancelled' WHERE id = $1 AND status = 'open'`,
    [requestId],
  );
}
