import type { Database } from '../../db/query';
import { publishEvents } from '../realtime';
import { listListingMembers, listQuoteMembers, type ConversationMember } from './queries';

/** Makes each member's app fetch the conversation again, once the transaction commits. */
export async function announceConversationChanges(
  db: Database,
  members: ConversationMember[],
): Promise<void> {
  if (members.length === 0) return;
  await publishEvents(
    db,
    members.map(({ conversationId, userId }) => ({
      type: 'frame',
      userIds: [userId],
      frame: { type: 'conversation.changed', conversationId },
    })),
  );
}

export async function announceListingChange(db: Database, listingId: string): Promise<void> {
  await announceConversationChanges(db, await listListingMembers(db, listingId));
}

/** Pass `businessId` for a change to one offer, of which other businesses must learn nothing. */
export async function announceQuoteChange(
  db: Database,
  requestId: string,
  businessId?: string,
): Promise<void> {
  await announceConversationChanges(db, await listQuoteMembers(db, requestId, businessId));
}
