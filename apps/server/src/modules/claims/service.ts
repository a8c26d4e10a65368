import type { Claim, CreateClaimInput, Page, PageQuery, QueuedClaim } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import type { Database } from '../../db/query';
import { consumeDailyCap } from '../../rateLimits';
import { getBusiness, listBusinessesByIds, lockBusinesses, parsePhoneField } from '../businesses';
import { getCity } from '../cities';
import { logAction } from '../moderation';
import { findReportableContent } from '../reports';
import { deleteAttachments, replaceAttachments } from '../uploads';
import { decideClaim } from './decideClaim';
import { assignOwner } from './ownership';
import { lockActiveUser } from './ownershipQueries';
import {
  deleteClaim,
  findClaimRecord,
  insertClaim,
  listQueueRows,
  type ClaimRecord,
} from './queries';

async function getClaimRecord(db: Database, claimId: string): Promise<ClaimRecord> {
  const claim = await findClaimRecord(db, claimId);
  if (!claim) throw new ApiError('not_found');
  return claim;
}

/** Every write to a claim holds its business's row lock, so the second read is current. */
async function lockClaim(db: Database, claimId: string): Promise<ClaimRecord> {
  const { businessId } = await getClaimRecord(db, claimId);
  await lockBusinesses(db, [businessId]);
  return getClaimRecord(db, claimId);
}

/** The claimant is the entry's author, so that it is exported and purged with their account. */
async function logDecision(
  context: Context,
  { businessId, claimantId }: ClaimRecord,
  action: { type: 'approve_claim' | 'reject_claim'; moderatorId: string; reason?: string },
): Promise<void> {
  const target = { targetType: 'business', targetId: businessId } as const;
  const business = await findReportableContent(context.db, target);
  await logAction(context, {
    ...action,
    content: business && { ...business, authorId: claimantId },
  });
}

export async function createClaim(
  context: Context,
  claimantId: string,
  businessId: string,
  { phone, proof, photoUrls = [] }: CreateClaimInput,
): Promise<Claim> {
  const { db, now } = context;
  await consumeDailyCap(context, claimantId, 'claims');
  await lockBusinesses(db, [businessId]);
  const business = await getBusiness(context, null, businessId);
  if (business.ownerId !== null) throw new ApiError('business_claimed');

  const parsedPhone = parsePhoneField(phone, await getCity(db, business.cityId));
  const fields = { businessId, proof, photoUrls, ...parsedPhone };
  const claim = await insertClaim(db, claimantId, fields, now);
  if (!claim) throw new ApiError('claim_exists');

  await replaceAttachments(db, claimantId, { type: 'claim', id: claim.id }, { photoUrls });
  return claim;
}

export async function withdrawClaim(db: Database, userId: string, claimId: string): Promise<void> {
  const claim = await lockClaim(db, claimId);
  if (claim.claimantId !== userId) throw new ApiError('not_found');
  if (claim.status !== 'pending') throw new ApiError('claim_decided');

  await deleteClaim(db, claimId);
  await deleteAttachments(db, { type: 'claim', id: claimId });
}

export async function getQueuedClaimPage(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<QueuedClaim>> {
  const rows = await listQueueRows(context.db, parseCursor(cursor, timeKeysetSchema), limit + 1);
  const page = createPage(rows, limit, (row) => [row.createdAt, row.id]);
  const businessIds = page.items.map((claim) => claim.businessId);
  const businesses = await listBusinessesByIds(context, businessIds);
  const items = page.items.flatMap((claim) => {
    const business = businesses.find(({ id }) => id === claim.businessId);
    return business ? { ...claim, business } : [];
  });
  return { ...page, items };
}

export async function approveClaim(
  context: Context,
  moderatorId: string,
  claimId: string,
): Promise<void> {
  const { db } = context;
  const { claimantId } = await getClaimRecord(db, claimId);
  if (claimantId === moderatorId) throw new ApiError('own_claim');
  if (!(await lockActiveUser(db, claimantId))) throw new ApiError('not_found');

  const claim = await lockClaim(db, claimId);
  if (claim.status === 'approved') return;
  if (claim.status === 'rejected') throw new ApiError('claim_decided');

  // assignOwner decides every pending claim, so the business of a pending one has no owner.
  const business = await getBusiness(context, null, claim.businessId);
  await assignOwner(context, business.id, claimantId);
  await logDecision(context, claim, { type: 'approve_claim', moderatorId });
}

export async function rejectClaim(
  context: Context,
  moderatorId: string,
  claimId: string,
  reason: string,
): Promise<void> {
  const claim = await lockClaim(context.db, claimId);
  if (claim.status === 'rejected') return;
  if (claim.status === 'approved') throw new ApiError('claim_decided');

  await decideClaim(context.db, claimId, { status: 'rejected', reason });
  await logDecision(context, claim, { type: 'reject_claim', moderatorId, reason });
}
