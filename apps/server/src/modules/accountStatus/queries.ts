import type { ModeratedAccount } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';

export type AccountStatus = Pick<
  ModeratedAccount,
  'id' | 'role' | 'suspendedAt' | 'suspensionReason' | 'deletionRequestedAt'
>;

/** The lock also waits for the user's inserts in flight, which reference the row. */
export function lockAccountStatus(db: Database, userId: string): Promise<AccountStatus | null> {
  return queryOptionalRow(
    db,
    `SELECT id, role, suspended_at AS "suspendedAt", suspension_reason AS "suspensionReason",
       deletion_requested_at AS "deletionRequestedAt"
     FROM users
     WHERE id = $1
     FOR UPDATE`,
    [userId],
  );
}

/** Foreign keys cascade the resulting `is_active` to all of the user's content. */
export async function updateAccountStatus(db: Database, status: AccountStatus): Promise<void> {
  await db.query(
    `UPDATE users
     SET suspended_at = $2, suspension_reason = $3, deletion_requested_at = $4
     WHERE id = $1`,
    [status.id, status.suspendedAt, status.suspensionReason, status.deletionRequestedAt],
  );
}

export async function listReviewedBusinessIds(db: Database, authorId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT business_id AS id FROM reviews WHERE author_id = $1',
    [authorId],
  );
  return rows.map((row) => row.id);
}
