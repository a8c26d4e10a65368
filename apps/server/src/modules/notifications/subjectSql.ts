// Each statement selects the subject of the row aliased `notification`, or no row when its user may
// not see it. That one rule decides who is notified, what is listed and what is sent.
// $1 is the current time.
import type { NotificationType } from '@townlane/contract';

import { buildActiveListingSql } from '../../db/visibilitySql';
import { buildFirstNameUserSql, buildPublicUserSql } from '../account';
import { OFFER_NOTE_SQL } from '../quotes';

function buildUnblockedSql(otherUserIdSql: string): string {
  return `NOT EXISTS (
    SELECT FROM blocked_pairs
    WHERE user_id = notification.user_id AND other_user_id = ${otherUserIdSql}
  )`;
}

const CUSTOMER_NAME_SQL = `${buildFirstNameUserSql('customer')} ->> 'displayName'`;

const QUOTE_REQUEST_SQL = `
  SELECT request.id AS "requestId", request.title, request.description,
    request_match.business_id AS "businessId", ${CUSTOMER_NAME_SQL} AS "customerName"
  FROM quote_requests request
  JOIN quote_request_matches request_match ON request_match.request_id = request.id
  JOIN users customer ON customer.id = request.customer_id
  WHERE request.id = notification.subject_id AND request_match.owner_id = notification.user_id
  ORDER BY request_match.business_id
  LIMIT 1`;

const OFFER_SQL = `
  SELECT request.id AS "requestId", request.title, request.status AS "requestStatus",
    business.id AS "businessId", business.name AS "businessName", ${OFFER_NOTE_SQL} AS note,
    json_build_object('amount', offer.price, 'currency', request.currency) AS price,
    ${CUSTOMER_NAME_SQL} AS "customerName"
  FROM offers offer
  JOIN quote_requests request ON request.id = offer.request_id
  JOIN businesses business ON business.id = offer.business_id
  JOIN users customer ON customer.id = request.customer_id
  WHERE offer.id = notification.subject_id AND offer.status <> 'withdrawn'
    AND request.is_visible AND business.is_visible`;

const RECEIVED_OFFER_SQL = `${OFFER_SQL} AND ${buildUnblockedSql('business.owner_id')}`;
const DECIDED_OFFER_SQL = `${OFFER_SQL}
  AND business.owner_id = notification.user_id AND ${buildUnblockedSql('customer.id')}`;

// The sender is named as the conversation screen names them.
const MESSAGE_SQL = `
  SELECT conversation.id AS "conversationId", message.text,
    CASE
      WHEN member.role = 'customer' AND business.is_visible THEN business.name
      WHEN member.role = 'provider' AND conversation.subject_type = 'quote_request'
        THEN ${buildFirstNameUserSql('sender')} ->> 'displayName'
      ELSE ${buildPublicUserSql('sender')} ->> 'displayName'
    END AS "senderName"
  FROM conversation_members member
  JOIN conversations conversation ON conversation.id = member.conversation_id
  LEFT JOIN businesses business ON business.id = conversation.business_id
  CROSS JOIN LATERAL (
    SELECT sender_id, text FROM messages
    WHERE conversation_id = conversation.id AND sequence_number > member.last_read_sequence_number
      AND sender_id <> member.user_id AND hidden_reason IS NULL
    ORDER BY sequence_number DESC
    LIMIT 1
  ) message
  JOIN users sender ON sender.id = message.sender_id
  WHERE member.conversation_id = notification.subject_id AND member.user_id = notification.user_id
    AND sender.is_active AND ${buildUnblockedSql('sender.id')}`;

const REVIEW_SQL = `
  SELECT business.id AS "businessId", business.name AS "businessName", review.stars, review.text,
    review.reply_text AS "replyText",
    ${buildFirstNameUserSql('author')} ->> 'displayName' AS "authorName"
  FROM reviews review
  JOIN businesses business ON business.id = review.business_id
  JOIN users author ON author.id = review.author_id
  WHERE review.id = notification.subject_id AND review.created_at = notification.subject_time
    AND review.is_visible AND business.is_visible`;

const RECEIVED_REVIEW_SQL = `${REVIEW_SQL}
  AND business.owner_id = notification.user_id AND ${buildUnblockedSql('author.id')}`;
const REPLIED_REVIEW_SQL = `${REVIEW_SQL}
  AND review.reply_text IS NOT NULL AND review.reply_hidden_reason IS NULL
  AND ${buildUnblockedSql('business.owner_id')}`;

const LISTING_SQL = `
  SELECT id AS "listingId", title, photo_urls[1] AS "imageUrl", expires_at <= $1 AS "isExpired"
  FROM listings
  WHERE id = notification.subject_id AND expires_at = notification.subject_time AND is_visible`;

const SAVED_SEARCH_ALERT_SQL = `
  SELECT saved_search.id AS "savedSearchId", saved_search.search ->> 'q' AS "searchText",
    saved_search.search ->> 'kind' AS "searchKind",
    listing.title, listing.photo_urls[1] AS "imageUrl", count(*) OVER () AS "matchCount"
  FROM saved_search_alerts alert
  JOIN saved_searches saved_search ON saved_search.id = alert.saved_search_id
  JOIN listings listing ON listing.id = ANY (alert.listing_ids)
  WHERE alert.id = notification.subject_id
    AND ${buildActiveListingSql('listing', '$1')} AND ${buildUnblockedSql('listing.owner_id')}
  ORDER BY listing.published_at DESC
  LIMIT 1`;

const EVENT_SQL = `
  SELECT event.id AS "eventId", event.title, event.venue_name AS "venueName",
    event.image_url AS "imageUrl",
    date_trunc('day', event.starts_at, city.time_zone) <= $1 AS "isToday"
  FROM events event
  JOIN cities city ON city.id = event.city_id
  LEFT JOIN businesses business ON business.id = event.business_id
  WHERE event.id = notification.subject_id AND event.starts_at = notification.subject_time
    AND event.is_visible AND event.ends_at > $1
    AND ${buildUnblockedSql('business.owner_id')}`;

const HIDE_ACTION_SQL = `
  SELECT target_type AS "targetType", target_id AS "targetId", business_id AS "businessId", reason,
    (SELECT conversation_id FROM messages WHERE id = action.target_id) AS "conversationId",
    (SELECT request_id FROM offers WHERE id = action.target_id) AS "requestId"
  FROM moderation_actions action
  WHERE id = notification.subject_id AND is_in_effect
    AND moderator_id IS DISTINCT FROM notification.user_id`;

const REPORT_SQL = `
  SELECT target_type AS "targetType", outcome
  FROM reports
  WHERE id = notification.subject_id AND resolver_id IS DISTINCT FROM notification.user_id`;

const CLAIM_SQL = `
  SELECT business.id AS "businessId", business.name AS "businessName",
    claim.rejection_reason AS "rejectionReason"
  FROM business_claims claim
  JOIN businesses business ON business.id = claim.business_id
  WHERE claim.id = notification.subject_id AND business.is_visible`;

const SUBJECT_SQL_BY_TYPE: Record<NotificationType, string> = {
  quote_request: QUOTE_REQUEST_SQL,
  offer_received: RECEIVED_OFFER_SQL,
  offer_accepted: DECIDED_OFFER_SQL,
  offer_rejected: DECIDED_OFFER_SQL,
  message: MESSAGE_SQL,
  review_received: RECEIVED_REVIEW_SQL,
  review_replied: REPLIED_REVIEW_SQL,
  listing_expiring: LISTING_SQL,
  saved_search_match: SAVED_SEARCH_ALERT_SQL,
  event_reminder: `${EVENT_SQL} AND event.cancelled_at IS NULL`,
  event_cancelled: EVENT_SQL,
  content_hidden: HIDE_ACTION_SQL,
  report_resolved: REPORT_SQL,
  claim_decided: CLAIM_SQL,
};

/** Adds the `Subject` as the column `subject`, and drops the rows that have none. */
export function buildSubjectJoinSql(types: NotificationType[]): string {
  const branches = types.map(
    (type) =>
      `WHEN '${type}' THEN (SELECT to_jsonb(facts) FROM (${SUBJECT_SQL_BY_TYPE[type]}) facts)`,
  );
  // Without OFFSET 0, the planner would evaluate the CASE a second time for the join condition.
  return `JOIN LATERAL (
    SELECT jsonb_build_object('type', notification.type)
      || CASE notification.type ${branches.join(' ')} END AS subject
    OFFSET 0
  ) lookup ON subject IS NOT NULL`;
}
