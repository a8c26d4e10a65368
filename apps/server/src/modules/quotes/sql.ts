import { buildFirstNameUserSql } from '../account';

/** The `QuoteRequestStatus` of the `quote_requests` row that `requestAlias` names. */
export function buildRequestStatusSql(requestAlias: string, nowSql: string): string {
  return `CASE
    WHEN ${requestAlias}.status = 'open' AND ${requestAlias}.expires_at <= ${nowSql} THEN 'expired'
    ELSE ${requestAlias}.status
  END`;
}

/** The `OfferStatus` of the `offers` row that `offerAlias` names. */
export function buildOfferStatusSql(
  offerAlias: string,
  requestAlias: string,
  nowSql: string,
): string {
  return `CASE
    WHEN ${offerAlias}.status = 'sent' AND ${requestAlias}.expires_at <= ${nowSql} THEN 'rejected'
    ELSE ${offerAlias}.status
  END`;
}

// The fragments below expect the aliases `request`, `offer` and `business`.

export function buildOpenRequestSql(nowSql: string): string {
  return `request.status = 'open' AND request.expires_at > ${nowSql}`;
}

/** Whether a business owner may open a request's photos: any match while open, then the winner. */
export function buildPhotoAccessSql(ownerIdSql: string, nowSql: string): string {
  return `CASE
    WHEN ${buildOpenRequestSql(nowSql)} THEN EXISTS (
      SELECT FROM quote_request_matches WHERE request_id = request.id AND owner_id = ${ownerIdSql}
    )
    ELSE request.is_visible AND EXISTS (
      SELECT FROM offers accepted_offer
      JOIN businesses winner ON winner.id = accepted_offer.business_id
      WHERE accepted_offer.id = request.accepted_offer_id AND winner.owner_id = ${ownerIdSql}
    )
  END`;
}

export const IS_UNBLOCKED_SQL = `NOT EXISTS (
  SELECT FROM blocked_pairs
  WHERE user_id = request.customer_id AND other_user_id = business.owner_id
)`;

export const IS_BUSINESS_AVAILABLE_SQL = `(business.is_visible AND ${IS_UNBLOCKED_SQL})`;

/**
 * Whether the customer may see the offer. They keep an accepted one whatever becomes of its
 * business, and those on a closed request when the owner deletes the business.
 */
export function buildVisibleOfferSql(nowSql: string): string {
  return `(
    offer.status = 'accepted' OR ${IS_BUSINESS_AVAILABLE_SQL} OR (
      NOT (${buildOpenRequestSql(nowSql)})
      AND business.hidden_reason IS NULL AND business.owner_active AND ${IS_UNBLOCKED_SQL}
    )
  )`;
}

/** Whether the offer is a row of the customer's comparison table. */
export function buildComparedOfferSql(nowSql: string): string {
  return `offer.status <> 'withdrawn' AND ${buildVisibleOfferSql(nowSql)}`;
}

export function buildLiveOfferSql(nowSql: string): string {
  return `offer.status = 'sent' AND least(offer.expires_at, request.expires_at) > ${nowSql}`;
}

export const OFFER_NOTE_SQL = `CASE WHEN offer.note_hidden_reason IS NULL THEN offer.note ELSE '' END`;

export const REQUEST_JOINS_SQL = `
  JOIN users customer ON customer.id = request.customer_id
  JOIN categories category ON category.id = request.category_id
  JOIN cities city ON city.id = request.city_id`;

/** The fields of `QuoteRequest` that are the same for every reader. Needs REQUEST_JOINS_SQL. */
export function buildRequestColumnsSql(nowSql: string): string {
  return `request.id,
    ${buildFirstNameUserSql('customer')} ->> 'displayName' AS "customerFirstName",
    request.category_id AS "categoryId", category.name AS "categoryName",
    category.icon AS "categoryIcon", request.city_id AS "cityId", city.name AS "cityName",
    city.time_zone AS "timeZone", request.district, request.title, request.description,
    request.needed_by AS "neededBy", request.budget, request.currency,
    ${buildRequestStatusSql('request', nowSql)} AS status,
    request.created_at AS "createdAt", request.expires_at AS "expiresAt"`;
}
