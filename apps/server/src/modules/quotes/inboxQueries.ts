import {
  MAX_EXACT_COUNT,
  QUOTE_REQUEST_TTL_DAYS,
  type InboxRequest,
  type InboxState,
  type InboxSummary,
} from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';
import {
  buildOpenRequestSql,
  buildPhotoAccessSql,
  buildRequestColumnsSql,
  IS_UNBLOCKED_SQL,
  REQUEST_JOINS_SQL,
} from './sql';

export interface InboxRow extends Omit<InboxRequest, 'offer'> {
  offerId: string | null;
}

interface InboxListOptions {
  state: InboxState | undefined;
  /** The `sortTime` and `id` of the last row of the previous page. */
  after: TimeKeyset | null;
  limit: number;
  now: Date;
}

// In every statement of this file that reads the current time, it is $2.

const IS_MATCH_SQL = `EXISTS (
  SELECT FROM list_matching_businesses(request.city_id, request.category_id, request.customer_id)
  WHERE business_id = business.id
)`;

const IS_CURRENT_OFFER_SQL = `offer.request_id = request.id AND offer.business_id = business.id
  AND offer.status <> 'withdrawn'`;

// These two are scalar subqueries, which make one index lookup per request. With NOT EXISTS, the
// planner assumes an average business and scans all of a busy one's rows for each request.
const HAS_OFFER_SQL = `(SELECT true FROM offers offer WHERE ${IS_CURRENT_OFFER_SQL}) IS TRUE`;
const IS_DISMISSED_SQL = `(
  SELECT true FROM quote_request_dismissals
  WHERE business_id = business.id AND request_id = request.id
) IS TRUE`;

/** An offer keeps its request in view after the business stops matching it. */
const IS_KEPT_BY_OFFER_SQL = `request.is_visible AND offer.id IS NOT NULL
  AND (offer.status = 'accepted' OR ${IS_UNBLOCKED_SQL})`;

const INBOX_COLUMNS_SQL = `${buildRequestColumnsSql('$2')},
  CASE
    WHEN request.photo_urls <> '{}' AND ${buildPhotoAccessSql('business.owner_id', '$2')}
    THEN request.photo_urls
    ELSE '{}'
  END AS "photoUrls",
  CASE WHEN offer.status = 'accepted' THEN offer.id END AS "acceptedOfferId",
  CASE WHEN offer.status = 'accepted' THEN request.customer_id END AS "customerId",
  business.id AS "businessId", offer.id AS "offerId",
  offer.note_hidden_reason AS "noteHiddenReason", ${IS_DISMISSED_SQL} AS "isDismissed"`;

const OPEN_ENTRIES_SQL = `
  SELECT request.id AS request_id, request.expires_at AS sort_time, request.created_at
  FROM quote_requests request
  WHERE request.city_id = business.city_id AND request.category_id = business.category_id
    AND request.is_visible AND ${buildOpenRequestSql('$2')}
    AND ${IS_MATCH_SQL} AND NOT ${IS_DISMISSED_SQL}`;

const ANSWERED_ENTRIES_SQL = `
  SELECT offer.request_id, offer.created_at AS sort_time
  FROM offers offer
  JOIN quote_requests request ON request.id = offer.request_id
  WHERE offer.business_id = $1 AND ${IS_KEPT_BY_OFFER_SQL}`;

/** Subqueries for the `request_id` and `sort_time` of the requests that `business` has in a state. */
const ENTRIES_SQL: Record<InboxState, string> = {
  new: `${OPEN_ENTRIES_SQL} AND NOT ${HAS_OFFER_SQL}`,
  // An open request has no older offer, so created_at bounds the index scan.
  offered: `${ANSWERED_ENTRIES_SQL} AND offer.status = 'sent' AND ${buildOpenRequestSql('$2')}
    AND offer.created_at > $2::timestamptz - interval '${QUOTE_REQUEST_TTL_DAYS * 24} hours'`,
  won: `${ANSWERED_ENTRIES_SQL} AND offer.status = 'accepted'`,
  lost: `${ANSWERED_ENTRIES_SQL}
    AND (offer.status = 'rejected' OR (offer.status = 'sent' AND request.expires_at <= $2))`,
};

/** The request as a business sees it, for each business that matches it or has offered on it. */
const SELECT_READABLE_REQUEST_SQL = `
  SELECT ${INBOX_COLUMNS_SQL}
  FROM businesses business
  JOIN quote_requests request ON request.id = $1
  ${REQUEST_JOINS_SQL}
  LEFT JOIN offers offer ON ${IS_CURRENT_OFFER_SQL}
  WHERE business.deleted_at IS NULL
    AND ((request.is_visible AND ${IS_MATCH_SQL}) OR (${IS_KEPT_BY_OFFER_SQL}))`;

const SELECT_SUMMARIES_SQL = `
  SELECT business.id AS "businessId", count(entry.request_id) AS "newRequestCount",
    max(entry.created_at) AS "latestRequestAt"
  FROM businesses business
  LEFT JOIN LATERAL (
    ${ENTRIES_SQL.new} ORDER BY sort_time DESC LIMIT ${MAX_EXACT_COUNT + 1}
  ) entry ON true`;

/** Newest first: by the request while it waits for an offer, and then by the offer. */
export function listInboxRows(
  db: Database,
  businessId: string,
  { state, after, limit, now }: InboxListOptions,
): Promise<(InboxRow & { sortTime: string })[]> {
  return queryRows(
    db,
    `SELECT ${INBOX_COLUMNS_SQL}, page.sort_time AS "sortTime"
     FROM businesses business
     CROSS JOIN LATERAL (
       SELECT request_id, sort_time
       FROM (${state ? ENTRIES_SQL[state] : OPEN_ENTRIES_SQL}) entry
       ${after ? 'WHERE (sort_time, request_id) < ($4, $5)' : ''}
       ORDER BY sort_time DESC, request_id DESC
       LIMIT $3
     ) page
     JOIN quote_requests request ON request.id = page.request_id
     ${REQUEST_JOINS_SQL}
     LEFT JOIN offers offer ON ${IS_CURRENT_OFFER_SQL}
     WHERE business.id = $1
     ORDER BY page.sort_time DESC, page.request_id DESC`,
    [businessId, now, limit, ...(after ?? [])],
  );
}

export function findInboxRow(
  db: Database,
  businessId: string,
  requestId: string,
  now: Date,
): Promise<InboxRow | null> {
  return queryOptionalRow(db, `${SELECT_READABLE_REQUEST_SQL} AND business.id = $3`, [
    requestId,
    now,
    businessId,
  ]);
}

/** The request as one of an owner's businesses sees it, preferring one that has offered. */
export function findOwnerInboxRow(
  db: Database,
  ownerId: string,
  requestId: string,
  now: Date,
): Promise<InboxRow | null> {
  return queryOptionalRow(
    db,
    `${SELECT_READABLE_REQUEST_SQL} AND business.owner_id = $3
     ORDER BY offer.accepted_at, offer.created_at, business.created_at
     LIMIT 1`,
    [requestId, now, ownerId],
  );
}

export async function isRequestMatch(
  db: Database,
  businessId: string,
  requestId: string,
): Promise<boolean> {
  const result = await db.query(
    'SELECT FROM quote_request_matches WHERE business_id = $1 AND request_id = $2',
    [businessId, requestId],
  );
  return result.rowCount === 1;
}

export function getBusinessInboxSummary(
  db: Database,
  businessId: string,
  now: Date,
): Promise<InboxSummary> {
  return queryRow(db, `${SELECT_SUMMARIES_SQL} WHERE business.id = $1 GROUP BY business.id`, [
    businessId,
    now,
  ]);
}

export function listOwnerInboxSummaries(
  db: Database,
  ownerId: string,
  now: Date,
): Promise<InboxSummary[]> {
  return queryRows(
    db,
    `${SELECT_SUMMARIES_SQL}
     WHERE business.owner_id = $1 AND business.deleted_at IS NULL
     GROUP BY business.id`,
    [ownerId, now],
  );
}
