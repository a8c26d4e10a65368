// Separate from the chat module, which imports the listings and quotes modules that call this one.
import type { Database } from '../../db/query';
import { publishFrame } from '../realtime';
import { listListingMembers, listQuoteMembers, type Member } from './queries';

async function publishSubjectChange(db: Database, members: Member[]): Promise<void> {
  const userIds = members.map((member) => member.userId);
  if (userIds.length > 0) await publishFrame(db, userIds, { type: 'subject.changed' });
}

export async function announceListingChange(db: Database, listingId: string): Promise<void> {
  await publishSubjectChange(db, await listListingMembers(db, listingId));
}

/** Pass `businessId` for a change to one offer, of which other businesses must learn nothing. */
export async function announceQuoteChange(
  db: Database,
  requestId: string,
  businessId?: string,
): Promise<void> {
  await publishSubjectChange(db, await listQuoteMembers(db, requestId, businessId));
}
