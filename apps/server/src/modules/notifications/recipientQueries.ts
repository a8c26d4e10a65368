// These statements list candidates. insertNotifications applies visibility and blocks to them.
import { queryRows, type Database } from '../../db/query';
import { buildActiveListingSql } from '../../db/visibilitySql';
import { buildOpenRequestSql } from '../quotes';
import type { Recipient } from './queries';

// Reminders go out between 09:00 and 21:00 in the city. $1 is the current time.
const IS_DAYTIME_SQL = `extract(hour FROM $1::timestamptz AT TIME ZONE city.time_zone) BETWEEN 9 AND 20`;

/** Lists an owner of several matching businesses once. */
export function listMatchingOwners(
  db: Database,
  requestId: string,
  now: Date,
): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT DISTINCT owner_id AS "userId", request.id AS "subjectId"
     FROM quote_requests request
     JOIN quote_request_matches ON request_id = request.id
     WHERE request.id = $1 AND ${buildOpenRequestSql('$2')}`,
    [requestId, now],
  );
}

export function listOfferCustomers(db: Database, offerId: string): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT request.customer_id AS "userId", offer.id AS "subjectId"
     FROM offers offer
     JOIN quote_requests request ON request.id = offer.request_id
     WHERE offer.id = $1`,
    [offerId],
  );
}

export function listOfferOwners(
  db: Database,
  offerIds: string[],
  status: 'accepted' | 'rejected',
): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT business.owner_id AS "userId", offer.id AS "subjectId"
     FROM offers offer
     JOIN businesses business ON business.id = offer.business_id
     WHERE offer.id = ANY ($1) AND offer.status = $2 AND business.owner_id IS NOT NULL`,
    [offerIds, status],
  );
}

/** Expiry rejects a request's sent offers without a write, so no job is enqueued for it. */
export function listExpiredOfferOwners(db: Database, now: Date): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT business.owner_id AS "userId", offer.id AS "subjectId"
     FROM quote_requests request
     JOIN cities city ON city.id = request.city_id
     JOIN offers offer ON offer.request_id = request.id AND offer.status = 'sent'
     JOIN businesses business ON business.id = offer.business_id
     WHERE request.status = 'open' AND request.is_visible
       AND request.expires_at BETWEEN $1::timestamptz - interval '48 hours' AND $1
       AND ${IS_DAYTIME_SQL}`,
    [now],
  );
}

/** A review that is deleted and posted again keeps its id, and gets a new `created_at`. */
export function listReviewParties(
  db: Database,
  reviewId: string,
  party: 'owner' | 'author',
): Promise<Recipient[]> {
  const userIdSql = party === 'owner' ? 'business.owner_id' : 'review.author_id';
  return queryRows(
    db,
    `SELECT ${userIdSql} AS "userId", review.id AS "subjectId", review.created_at AS "subjectTime"
     FROM reviews review
     JOIN businesses business ON business.id = review.business_id
     WHERE review.id = $1 AND business.owner_id IS NOT NULL`,
    [reviewId],
  );
}

export function listAlertSubscribers(db: Database, alertIds: string[]): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT saved_search.user_id AS "userId", alert.id AS "subjectId"
     FROM saved_search_alerts alert
     JOIN saved_searches saved_search ON saved_search.id = alert.saved_search_id
     WHERE alert.id = ANY ($1)`,
    [alertIds],
  );
}

export function listHiddenContentAuthors(db: Database, actionId: string): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT author_id AS "userId", id AS "subjectId"
     FROM moderation_actions
     WHERE id = $1 AND author_id IS NOT NULL`,
    [actionId],
  );
}

export function listReporters(db: Database, reportIds: string[]): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT reporter_id AS "userId", id AS "subjectId"
     FROM reports
     WHERE id = ANY ($1) AND reporter_id IS NOT NULL`,
    [reportIds],
  );
}

export function listClaimants(db: Database, claimId: string): Promise<Recipient[]> {
  return queryRows(
    db,
    'SELECT claimant_id AS "userId", id AS "subjectId" FROM business_claims WHERE id = $1',
    [claimId],
  );
}

/** Leaves out the organiser. */
export function listInterestedUsers(db: Database, eventId: string): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT interest.user_id AS "userId", event.id AS "subjectId", event.starts_at AS "subjectTime"
     FROM events event
     JOIN event_interests interest ON interest.event_id = event.id
     LEFT JOIN businesses business ON business.id = event.business_id
     WHERE event.id = $1 AND interest.user_id IS DISTINCT FROM business.owner_id`,
    [eventId],
  );
}

/** The owners of listings that expire by `deadline`, unless they have been reminded. */
export function listExpiringListingOwners(
  db: Database,
  now: Date,
  deadline: Date,
): Promise<Recipient[]> {
  return queryRows(
    db,
    `SELECT listing.owner_id AS "userId", listing.id AS "subjectId",
       listing.expires_at AS "subjectTime"
     FROM listings listing
     JOIN cities city ON city.id = listing.city_id
     WHERE ${buildActiveListingSql('listing', '$1')} AND listing.expires_at <= $2
       AND ${IS_DAYTIME_SQL}
       AND NOT EXISTS (
         SELECT FROM notifications WHERE subject_id = listing.id AND subject_time = listing.expires_at
       )`,
    [now, deadline],
  );
}

/** The users interested in an event that starts tomorrow in its city's time zone. */
export function listUsersWithEventTomorrow(db: Database, now: Date): Promise<Recipient[]> {
  // The range spares most events the time zone conversion. Two local days last at most 49 hours.
  return queryRows(
    db,
    `SELECT interest.user_id AS "userId", event.id AS "subjectId", event.starts_at AS "subjectTime"
     FROM events event
     JOIN cities city ON city.id = event.city_id
     JOIN event_interests interest ON interest.event_id = event.id
     WHERE event.is_visible AND event.cancelled_at IS NULL
       AND event.starts_at BETWEEN $1 AND $1::timestamptz + interval '49 hours'
       AND date(event.starts_at AT TIME ZONE city.time_zone)
         = date($1::timestamptz AT TIME ZONE city.time_zone) + 1
       AND ${IS_DAYTIME_SQL}`,
    [now],
  );
}
