import { queryOptionalRow, type Database } from '../../db/query';

export interface Ownership {
  name: string;
  ownerId: string | null;
}

/**
 * Returns whether the user is active, and keeps that so until commit. Call it before locking a
 * business, because a suspension locks the user first and then their businesses.
 */
export async function lockActiveUser(db: Database, userId: string): Promise<boolean> {
  const result = await db.query('SELECT FROM users WHERE id = $1 AND is_active FOR KEY SHARE', [
    userId,
  ]);
  return result.rowCount === 1;
}

/** Locks a business that is not deleted. */
export function lockOwnership(db: Database, businessId: string): Promise<Ownership | null> {
  return queryOptionalRow(
    db,
    `SELECT name, owner_id AS "ownerId" FROM businesses
     WHERE id = $1 AND deleted_at IS NULL
     FOR UPDATE`,
    [businessId],
  );
}

/** A report about an unclaimed business has no author, whom a hide would notify. */
export async function assignOpenReports(
  db: Database,
  businessId: string,
  ownerId: string,
): Promise<void> {
  await db.query(
    `UPDATE reports SET author_id = $2 WHERE target_id = $1 AND status = 'open' AND author_id IS NULL`,
    [businessId, ownerId],
  );
}

export async function updateOwner(
  db: Database,
  businessId: string,
  ownerId: string | null,
  now: Date,
): Promise<void> {
  await db.query(
    'UPDATE businesses SET owner_id = $2, owner_active = true, verified_at = $3 WHERE id = $1',
    [businessId, ownerId, ownerId === null ? null : now],
  );
}
