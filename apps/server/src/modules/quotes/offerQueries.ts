import type { CreateOfferInput, Offer } from '@townlane/contract';

import {
  queryOptionalRow,
  queryRow,
  queryRows,
  SqlParameters,
  type Database,
} from '../../db/query';
import {
  buildComparedOfferSql,
  buildOfferStatusSql,
  buildOpenRequestSql,
  IS_BUSINESS_AVAILABLE_SQL,
  OFFER_NOTE_SQL,
} from './sql';

interface NewOffer extends CreateOfferInput {
  requestId: string;
  createdAt: Date;
  expiresAt: Date;
}

interface OfferReferences extends Pick<Offer, 'requestId' | 'businessId'> {
  customerId: string;
  /** Null once the business is unclaimed. */
  ownerId: string | null;
}

interface OfferListOptions {
  /** Lists the offers of this owner's businesses instead of those that the customer sees. */
  ownerId: string | null;
  /** The `price` and `id` of the last row of the previous page. */
  after: [number, string] | null;
  limit: number;
  now: Date;
}

function buildSelectOffersSql(nowSql: string): string {
  return `
    SELECT offer.id, offer.request_id AS "requestId", offer.business_id AS "businessId",
      json_build_object(
        'name', business.name,
        'ratingAvg', business.rating_avg,
        'ratingCount', business.rating_count,
        'hireCount', business.hire_count,
        'isAvailable', ${IS_BUSINESS_AVAILABLE_SQL}
      ) AS business,
      offer.price, request.currency, offer.duration_days AS "durationDays",
      ${OFFER_NOTE_SQL} AS note,
      offer.valid_until AS "validUntil", offer.expires_at AS "expiresAt",
      ${buildOfferStatusSql('offer', 'request', nowSql)} AS status,
      offer.created_at AS "createdAt", offer.accepted_at AS "acceptedAt"
    FROM offers offer
    JOIN quote_requests request ON request.id = offer.request_id
    JOIN businesses business ON business.id = offer.business_id`;
}

export function getOffer(db: Database, offerId: string, now: Date): Promise<Offer> {
  return queryRow(db, `${buildSelectOffersSql('$2')} WHERE offer.id = $1`, [offerId, now]);
}

export async function listOffersByIds(
  db: Database,
  offerIds: string[],
  now: Date,
): Promise<Offer[]> {
  if (offerIds.length === 0) return [];
  return queryRows(db, `${buildSelectOffersSql('$2')} WHERE offer.id = ANY($1)`, [offerIds, now]);
}

/** Cheapest first. */
export function listRequestOffers(
  db: Database,
  requestId: string,
  { ownerId, after, limit, now }: OfferListOptions,
): Promise<Offer[]> {
  const parameters = new SqlParameters();
  const nowSql = parameters.addValue(now);
  const conditions = [
    `offer.request_id = ${parameters.addValue(requestId)}`,
    ownerId ? `business.owner_id = ${parameters.addValue(ownerId)}` : buildComparedOfferSql(nowSql),
  ];
  if (after) conditions.push(`(offer.price, offer.id) > (${parameters.addValues(after)})`);
  return queryRows(
    db,
    `${buildSelectOffersSql(nowSql)}
     WHERE ${conditions.join(' AND ')}
     ORDER BY offer.price, offer.id
     LIMIT ${parameters.addValue(limit)}`,
    parameters.values,
  );
}

export function findOfferReferences(
  db: Database,
  offerId: string,
): Promise<OfferReferences | null> {
  return queryOptionalRow(
    db,
    `SELECT request.id AS "requestId", request.customer_id AS "customerId",
       business.id AS "businessId", business.owner_id AS "ownerId"
     FROM offers offer
     JOIN quote_requests request ON request.id = offer.request_id
     JOIN businesses business ON business.id = offer.business_id
     WHERE offer.id = $1`,
    [offerId],
  );
}

export async function insertOffer(db: Database, offer: NewOffer): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO offers (
       request_id, business_id, price, duration_days, note, valid_until, expires_at, created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [
      offer.requestId,
      offer.businessId,
      offer.price,
      offer.durationDays,
      offer.note,
      offer.validUntil,
      offer.expiresAt,
      offer.createdAt,
    ],
  );
  return row.id;
}

export async function markOfferAccepted(db: Database, offerId: string, now: Date): Promise<void> {
  await db.query(`UPDATE offers SET status = 'accepted', accepted_at = $2 WHERE id = $1`, [
    offerId,
    now,
  ]);
}

export async function markOfferWithdrawn(db: Database, offerId: string): Promise<void> {
  await db.query(`UPDATE offers SET status = 'withdrawn' WHERE id = $1`, [offerId]);
}

/** Returns the ids of the offers that it rejected. */
export async function rejectSentOffers(db: Database, requestId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `UPDATE offers SET status = 'rejected' WHERE request_id = $1 AND status = 'sent' RETURNING id`,
    [requestId],
  );
  return rows.map((row) => row.id);
}

/** Locks an owner's businesses, which serializes with an accept, and returns their ids. */
export async function lockOwnedBusinesses(db: Database, ownerId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM businesses WHERE owner_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [ownerId],
  );
  return rows.map((row) => row.id);
}

/** Withdraws the businesses' offers on open requests. The caller holds their row locks. */
export async function withdrawSentOffers(
  db: Database,
  businessIds: string[],
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE offers offer SET status = 'withdrawn'
     FROM quote_requests request
     WHERE offer.business_id = ANY($1) AND offer.status = 'sent'
       AND request.id = offer.request_id AND ${buildOpenRequestSql('$2')}`,
    [businessIds, now],
  );
}
