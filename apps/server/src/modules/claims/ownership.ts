import type { Context } from '../../context';
import type { Database } from '../../db/query';
import { roundListingPins } from '../businesses';
import { refreshConversations } from '../chat';
import { withdrawSentOffers } from '../quotes';
import { findReviewByAuthor, markReviewDeleted, recomputeRatings } from '../reviews';
import { deleteAttachments } from '../uploads';
import { decideClaim } from './decideClaim';
import {
  assignOpenReports,
  lockActiveUser,
  lockOwnership,
  updateOwner,
  type Ownership,
} from './ownershipQueries';
import {
  clearOfferNotes,
  clearOwnerDetails,
  deleteDismissals,
  deletePromotions,
  detachConversations,
  detachListings,
} from './previousOwnerQueries';
import { listPendingClaimRecords, type ClaimDecision } from './queries';

const COMPETING_CLAIM_DECISION: ClaimDecision = {
  status: 'rejected',
  reason: 'We confirmed someone else as the owner.',
};

/**
 * Makes `ownerId` the verified owner, and decides every pending claim on the business. The caller
 * holds the locks of the user and the business.
 */
export async function assignOwner(
  { db, now }: Context,
  businessId: string,
  ownerId: string,
): Promise<void> {
  await updateOwner(db, businessId, ownerId, now);
  await assignOpenReports(db, businessId, ownerId);

  // An owner cannot review their own business.
  const ownReview = await findReviewByAuthor(db, businessId, ownerId);
  if (ownReview) {
    await markReviewDeleted(db, ownReview.id, now);
    await recomputeRatings(db, [businessId]);
  }

  for (const { id, claimantId } of await listPendingClaimRecords(db, businessId)) {
    const isOwner = claimantId === ownerId;
    await decideClaim(db, id, isOwner ? { status: 'approved' } : COMPETING_CLAIM_DECISION);
  }
}

/** Nothing that a mistaken owner published or promised may stay in the business's name. */
async function removeOwner(db: Database, businessId: string, now: Date): Promise<void> {
  await withdrawSentOffers(db, [businessId], now);
  await clearOfferNotes(db, businessId);
  await deleteDismissals(db, businessId);
  await roundListingPins(db, businessId);
  await detachListings(db, businessId);
  await refreshConversations(db, await detachConversations(db, businessId));
  await deletePromotions(db, businessId);
  await clearOwnerDetails(db, businessId);
  await deleteAttachments(db, { type: 'business', id: businessId });
  await updateOwner(db, businessId, null, now);
}

/**
 * Gives a business to `ownerId`, or makes it unclaimed when that is null. Returns the previous
 * ownership. `context.db` must be a transaction.
 */
export async function transferBusiness(
  context: Context,
  businessId: string,
  ownerId: string | null,
): Promise<Ownership> {
  const { db, now } = context;
  if (ownerId !== null && !(await lockActiveUser(db, ownerId))) {
    throw new Error('The new owner’s account is suspended or awaiting deletion.');
  }
  const previous = await lockOwnership(db, businessId);
  if (!previous) throw new Error(`No business has the id "${businessId}".`);
  if (previous.ownerId === ownerId) return previous;

  if (previous.ownerId !== null) await removeOwner(db, businessId, now);
  if (ownerId !== null) await assignOwner(context, businessId, ownerId);
  return previous;
}
