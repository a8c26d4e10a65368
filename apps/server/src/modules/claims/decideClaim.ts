import type { Database } from '../../db/query';
import { enqueueJob } from '../../jobs/enqueueJob';
import { updateClaimStatus, type ClaimDecision } from './queries';

/** Stores the decision and notifies the claimant. */
export async function decideClaim(
  db: Database,
  claimId: string,
  decision: ClaimDecision,
): Promise<void> {
  await updateClaimStatus(db, claimId, decision);
  await enqueueJob(db, 'notify_claim_decided', { claimId });
}
