import type { Claim, QueuedClaim } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRows, type Database } from '../../db/query';
import { buildPublicUserSql } from '../account';

export interface ClaimRecord extends Pick<Claim, 'id' | 'businessId' | 'status'> {
  claimantId: string;
}

type NewClaim = Pick<Claim, 'businessId' | 'phone' | 'formattedPhone' | 'proof' | 'photoUrls'>;

const CLAIM_COLUMNS = `claim.id, claim.business_id AS "businessId", claim.phone,
  claim.formatted_phone AS "formattedPhone", claim.proof, claim.photo_urls AS "photoUrls",
  claim.status, claim.rejection_reason AS "rejectionReason", claim.created_at AS "createdAt"`;

const SELECT_RECORDS_SQL = `
  SELECT id, business_id AS "businessId", claimant_id AS "claimantId", status FROM business_claims`;

/** Returns null if the claimant already has a pending claim on the business. */
export function insertClaim(
  db: Database,
  claimantId: string,
  { businessId, phone, formattedPhone, proof, photoUrls }: NewClaim,
  now: Date,
): Promise<Claim | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO business_claims AS claim
       (claimant_id, business_id, phone, formatted_phone, proof, photo_urls, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING
     RETURNING ${CLAIM_COLUMNS}`,
    [claimantId, businessId, phone, formattedPhone, proof, photoUrls, now],
  );
}

export function findLatestClaim(
  db: Database,
  claimantId: string,
  businessId: string,
): Promise<Claim | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CLAIM_COLUMNS} FROM business_claims claim
     WHERE claimant_id = $1 AND business_id = $2
     ORDER BY status = 'pending' DESC, created_at DESC
     LIMIT 1`,
    [claimantId, businessId],
  );
}

export function findClaimRecord(db: Database, claimId: string): Promise<ClaimRecord | null> {
  return queryOptionalRow(db, `${SELECT_RECORDS_SQL} WHERE id = $1`, [claimId]);
}

export function listPendingClaimRecords(db: Database, businessId: string): Promise<ClaimRecord[]> {
  return queryRows(db, `${SELECT_RECORDS_SQL} WHERE business_id = $1 AND status = 'pending'`, [
    businessId,
  ]);
}

export function listQueueRows(
  db: Database,
  after: TimeKeyset | null,
  rowCount: number,
): Promise<Omit<QueuedClaim, 'business'>[]> {
  return queryRows(
    db,
    `SELECT ${CLAIM_COLUMNS}, ${buildPublicUserSql('claimant')} AS claimant,
       claimant.created_at AS "claimantJoinedAt",
       (
         SELECT count(*) - 1 FROM queued_claims WHERE business_id = claim.business_id
       ) AS "competingClaimCount"
     FROM queued_claims claim
     JOIN users claimant ON claimant.id = claim.claimant_id
     ${after ? 'WHERE (claim.created_at, claim.id) > ($2, $3)' : ''}
     ORDER BY claim.created_at, claim.id
     LIMIT $1`,
    [rowCount, ...(after ?? [])],
  );
}

export type ClaimDecision = { status: 'approved' } | { status: 'rejected'; reason: string };

export async function updateClaimStatus(
  db: Database,
  claimId: string,
  decision: ClaimDecision,
): Promise<void> {
  await db.query('UPDATE business_claims SET status = $2, rejection_reason = $3 WHERE id = $1', [
    claimId,
    decision.status,
    decision.status === 'rejected' ? decision.reason : null,
  ]);
}

export async function deleteClaim(db: Database, claimId: string): Promise<void> {
  await db.query('DELETE FROM business_claims WHERE id = $1', [claimId]);
}
