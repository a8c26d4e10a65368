import type { Database } from '../../db/query';
import { lockBusinesses } from '../businesses';
import { refreshConversations } from '../chat';
import { announceListingChange, announceQuoteChange } from '../chatSubjects';
import { listHiredBusinessIds, recomputeHireCounts } from '../quotes';
import { type HideableType, type ReportableContent, updateHiddenReason } from '../reports';
import { recomputeRatings } from '../reviews';
import { findMessageConversationId } from './contentQueries';

/** Hides a record, or restores it for a null `reason`, and updates what derives from it. */
export async function setHiddenReason(
  db: Database,
  type: HideableType,
  { targetId, authorId, businessId }: ReportableContent,
  reason: string | null,
): Promise<void> {
  // Every write to a review locks its business first.
  if (type === 'review' && businessId) await lockBusinesses(db, [businessId]);
  await updateHiddenReason(db, type, targetId, reason);

  if (type === 'review' && businessId) await recomputeRatings(db, [businessId]);
  if (type === 'listing') await announceListingChange(db, targetId);
  if (type === 'quote_request' && authorId) {
    await recomputeHireCounts(db, await listHiredBusinessIds(db, authorId));
    await announceQuoteChange(db, targetId);
  }
  if (type === 'message') {
    const conversationId = await findMessageConversationId(db, targetId);
    if (conversationId) await refreshConversations(db, [conversationId]);
  }
}
