import { queryRows, type Database } from '../../db/query';

export interface Member {
  userId: string;
}

// A member has no activity until the conversation appears for them.
const SELECT_MEMBERS_SQL = `
  SELECT DISTINCT member.user_id AS "userId"
  FROM conversations conversation
  JOIN conversation_members member ON member.conversation_id = conversation.id
  WHERE member.last_activity_at IS NOT NULL`;

export function listListingMembers(db: Database, listingId: string): Promise<Member[]> {
  return queryRows(db, `${SELECT_MEMBERS_SQL} AND conversation.listing_id = $1`, [listingId]);
}

export function listQuoteMembers(
  db: Database,
  requestId: string,
  businessId: string | undefined,
): Promise<Member[]> {
  return queryRows(
    db,
    `${SELECT_MEMBERS_SQL}
       AND conversation.request_id = $1 AND ($2::uuid IS NULL OR conversation.business_id = $2)`,
    [requestId, businessId],
  );
}
