import type { Conversation, ConversationSubject } from '@townlane/contract';

import { queryOptionalRow, type Database } from '../../db/query';
import { buildActiveListingSql } from '../../db/visibilitySql';
import { buildOpenRequestSql } from '../quotes';

/** What identifies a conversation: its subject and its two members. */
export interface ResolvedSubject extends Pick<
  Conversation,
  'subjectType' | 'businessId' | 'listingId' | 'requestId'
> {
  customerId: string;
  /** Null for a business without an owner. */
  providerId: string | null;
  isVisible: boolean;
  /** True for a closed quote request on which the business made no offer. */
  isClosed: boolean;
}

const BUSINESS_SUBJECT_SQL = `
  SELECT 'business' AS "subjectType", id AS "businessId", NULL AS "listingId", NULL AS "requestId",
    $2::uuid AS "customerId", owner_id AS "providerId", is_visible AS "isVisible",
    false AS "isClosed"
  FROM businesses
  WHERE id = $1`;

const LISTING_SUBJECT_SQL = `
  SELECT 'listing' AS "subjectType", business_id AS "businessId", id AS "listingId",
    NULL AS "requestId", $2::uuid AS "customerId", owner_id AS "providerId",
    ${buildActiveListingSql('listings', '$3')} AS "isVisible", false AS "isClosed"
  FROM listings
  WHERE id = $1`;

const QUOTE_REQUEST_SUBJECT_SQL = `
  SELECT 'quote_request' AS "subjectType", business.id AS "businessId", NULL AS "listingId",
    request.id AS "requestId", request.customer_id AS "customerId",
    business.owner_id AS "providerId",
    request.is_visible AND business.is_visible AND (has_offer OR is_match) AS "isVisible",
    NOT has_offer AND NOT (${buildOpenRequestSql('$3')}) AS "isClosed"
  FROM quote_requests request, businesses business, (
    SELECT
      EXISTS (SELECT FROM offers WHERE request_id = $1 AND business_id = $2) AS has_offer,
      EXISTS (SELECT FROM quote_request_matches WHERE request_id = $1 AND business_id = $2)
        AS is_match
  ) relation
  WHERE request.id = $1 AND business.id = $2`;

export function resolveSubject(
  db: Database,
  userId: string,
  subject: ConversationSubject,
  now: Date,
): Promise<ResolvedSubject | null> {
  if ('requestId' in subject)
    return queryOptionalRow(db, QUOTE_REQUEST_SUBJECT_SQL, [
      subject.requestId,
      subject.businessId,
      now,
    ]);
  if ('listingId' in subject)
    return queryOptionalRow(db, LISTING_SUBJECT_SQL, [subject.listingId, userId, now]);
  return queryOptionalRow(db, BUSINESS_SUBJECT_SQL, [subject.businessId, userId]);
}

export async function findConversationId(
  db: Database,
  subject: ResolvedSubject,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    db,
    `SELECT id FROM conversations
     WHERE customer_id = $1 AND provider_id = $2 AND subject_type = $3 AND CASE subject_type
       WHEN 'business' THEN business_id = $4
       WHEN 'listing' THEN listing_id = $5
       WHEN 'quote_request' THEN business_id = $4 AND request_id = $6
     END`,
    listIdentityValues(subject),
  );
  return row?.id ?? null;
}

/** Does nothing when a concurrent transaction has created the same conversation. */
export async function insertConversation(
  db: Database,
  subject: ResolvedSubject,
  now: Date,
): Promise<void> {
  await db.query(
    `WITH conversation AS (
       INSERT INTO conversations
         (customer_id, provider_id, subject_type, business_id, listing_id, request_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT DO NOTHING
       RETURNING id, customer_id, provider_id
     )
     INSERT INTO conversation_members (conversation_id, user_id, role)
     SELECT id, customer_id, 'customer' FROM conversation
     UNION ALL
     SELECT id, provider_id, 'provider' FROM conversation`,
    [...listIdentityValues(subject), now],
  );
}

function listIdentityValues(subject: ResolvedSubject): unknown[] {
  const { customerId, providerId, subjectType, businessId, listingId, requestId } = subject;
  return [customerId, providerId, subjectType, businessId, listingId, requestId];
}
