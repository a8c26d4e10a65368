import type { Context } from '../../context';
import { revokeUserSessions } from '../auth';
import { listConversationIds, refreshConversations } from '../chat';
import { closeUserQuotes, listHiredBusinessIds, recomputeHireCounts } from '../quotes';
import { recomputeRatings } from '../reviews';
import { listReviewedBusinessIds, updateAccountStatus, type AccountStatus } from './queries';

/**
 * Stores a suspension, a deletion request or the end of either, with everything that follows from
 * it. The caller holds the lock of `lockAccountStatus`.
 */
export async function saveAccountStatus(context: Context, status: AccountStatus): Promise<void> {
  const { db } = context;
  if (status.suspendedAt || status.deletionRequestedAt)
    await revokeUserSessions(context, status.id);
  // A suspension only hides requests and offers, so that reinstating brings them back.
  if (status.deletionRequestedAt) await closeUserQuotes(context, status.id);
  await updateAccountStatus(db, status);
  await recomputeRatings(db, await listReviewedBusinessIds(db, status.id));
  await recomputeHireCounts(db, await listHiredBusinessIds(db, status.id));
  await refreshConversations(db, await listConversationIds(db, status.id));
}
