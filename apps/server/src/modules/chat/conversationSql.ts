// In these statements $1 is the member's id and $2 the current time.
import { buildActiveListingSql, buildReplySecondsSql } from '../../db/visibilitySql';
import { buildFirstNameUserSql, buildPublicUserSql } from '../account';
import { buildListingStatusSql } from '../listings';
import { buildOfferStatusSql, buildRequestStatusSql, buildVisibleOfferSql } from '../quotes';

// A business that its owner deleted keeps its name, so that customers recognize the chat.
const BUSINESS_SQL = `
  SELECT json_build_object(
    'id', business.id,
    'name', business.name,
    'categoryIcon', (SELECT icon FROM categories WHERE id = business.category_id),
    'imageUrl',
      CASE WHEN business.is_visible THEN coalesce(business.logo_url, business.photo_urls[1]) END,
    'phone', CASE WHEN business.is_visible THEN business.phone END,
    'medianReplySeconds',
      CASE WHEN business.is_visible THEN ${buildReplySecondsSql('business', '$2')} END,
    'isAvailable', business.is_visible
  )
  FROM businesses business
  WHERE business.id = conversation.business_id
    AND (business.owner_id = $1 OR (business.hidden_reason IS NULL AND peer.is_active))`;

const LISTING_SQL = `
  SELECT json_build_object(
    'id', listing.id,
    'title', listing.title,
    'kind', listing.kind,
    'photoUrl', listing.photo_urls[1],
    'price', listing.price,
    'pricePeriod', listing.price_period,
    'currency', listing.currency,
    'status', ${buildListingStatusSql('$2')}
  )
  FROM listings listing
  WHERE listing.id = conversation.listing_id
    AND (listing.owner_id = $1 OR (${buildActiveListingSql('listing', '$2')}))`;

const OFFER_SQL = `
  SELECT json_build_object(
    'price', offer.price,
    'durationDays', offer.duration_days,
    'status', ${buildOfferStatusSql('offer', 'request', '$2')},
    'expiresAt', offer.expires_at
  )
  FROM offers offer
  JOIN businesses business ON business.id = offer.business_id
  WHERE offer.request_id = request.id AND offer.business_id = conversation.business_id
    AND (business.owner_id = $1 OR (request.customer_id = $1 AND ${buildVisibleOfferSql('$2')}))
  ORDER BY offer.status = 'withdrawn', offer.created_at DESC
  LIMIT 1`;

const QUOTE_REQUEST_SQL = `
  SELECT json_build_object(
    'id', request.id,
    'title', request.title,
    'categoryName', category.name,
    'categoryIcon', category.icon,
    'currency', request.currency,
    'status', ${buildRequestStatusSql('request', '$2')},
    'expiresAt', request.expires_at,
    'offer', (${OFFER_SQL})
  )
  FROM quote_requests request
  JOIN categories category ON category.id = request.category_id
  WHERE request.id = conversation.request_id AND (request.customer_id = $1 OR request.is_visible)`;

const IS_QUOTE_CUSTOMER_PEER_SQL = `conversation.subject_type = 'quote_request' AND member.role = 'provider'`;

// A user id leads to the full name on public posts, so opening a chat must not disclose it.
const DISCLOSED_CUSTOMER_ID_SQL = `CASE
  WHEN NOT (${IS_QUOTE_CUSTOMER_PEER_SQL})
    OR EXISTS (
      SELECT FROM messages
      WHERE conversation_id = conversation.id AND sender_id <> conversation.provider_id
    )
    OR EXISTS (
      SELECT FROM hires
      WHERE request_id = conversation.request_id AND business_id = conversation.business_id
    )
  THEN conversation.customer_id
END`;

/** Selects a `ConversationRow` for each of the `conversation_members` rows of `membersSql`. */
export function buildConversationSql(membersSql: string): string {
  return `
    SELECT conversation.id, conversation.subject_type AS "subjectType",
      array_remove(ARRAY[${DISCLOSED_CUSTOMER_ID_SQL}, conversation.provider_id], NULL)
        AS "memberIds",
      conversation.business_id AS "businessId", conversation.listing_id AS "listingId",
      conversation.request_id AS "requestId",
      (${BUSINESS_SQL}) AS business,
      (${LISTING_SQL}) AS listing,
      (${QUOTE_REQUEST_SQL}) AS "quoteRequest",
      CASE
        WHEN peer.is_active IS NOT TRUE THEN NULL
        WHEN ${IS_QUOTE_CUSTOMER_PEER_SQL}
          THEN ${buildFirstNameUserSql('peer', DISCLOSED_CUSTOMER_ID_SQL)}
        ELSE ${buildPublicUserSql('peer')}
      END AS peer,
      EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = peer.id) AS "isPeerBlocked",
      coalesce((
        SELECT last_read_sequence_number FROM conversation_members
        WHERE conversation_id = conversation.id AND user_id <> $1
      ), 0) AS "peerReadSequenceNumber",
      member.role, member.unread_count AS "unreadCount",
      member.last_read_sequence_number AS "lastReadSequenceNumber",
      conversation.last_message_at AS "lastMessageAt",
      coalesce(member.last_activity_at, conversation.created_at) AS "lastActivityAt"
    FROM (${membersSql}) member
    JOIN conversations conversation ON conversation.id = member.conversation_id
    LEFT JOIN users peer ON peer.id = CASE member.role
      WHEN 'customer' THEN conversation.provider_id
      ELSE conversation.customer_id
    END
    ORDER BY member.last_activity_at DESC, member.conversation_id DESC`;
}
