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

/** Clears the owner's images, reply time, replies to reviews, and private street address. */
export async function clearOwnerDetails(db: Database, businessId: string): Promise<void> {
  await db.query(
    `UPDATE businesses business
     SET logo_url = NULL, photo_urls = '{}', median_reply_seconds = NULL,
       address = CASE WHEN travels_to_customers THEN coalesce(district, city.name) ELSE address END
     FROM cities city
     WHERE business.id = $1 AND city.id = business.city_id`,
    [businessId],
  );
  await db.query(
    `UPDATE reviews
     SET reply_id = NULL, reply_text = NULL, replied_at = NULL, reply_hidden_reason = NULL
     WHERE business_id = $1 AND reply_id IS NOT NULL`,
    [businessId],
  );
}

export async function deletePromotions(db: Database, businessId: string): Promise<void> {
  const tablesByTargetType = { story: 'stories', campaign: 'campaigns', event: 'events' };
  for (const [targetType, table] of Object.entries(tablesByTargetType)) {
    await db.query(
      `WITH deleted AS (DELETE FROM ${table} WHERE business_id = $1 RETURNING id)
       DELETE FROM upload_attachments
       WHERE target_type = $2 AND target_id IN (SELECT id FROM deleted)`,
      [businessId, targetType],
    );
  }
}

/** Makes the business's listings their author's private ones, and closes them. */
export async function detachListings(db: Database, businessId: string): Promise<void> {
  await db.query(
    `UPDATE listings
     SET business_id = NULL, business_visible = true,
       status = CASE status WHEN 'active' THEN 'closed' ELSE status END
     WHERE business_id = $1`,
    [businessId],
  );
}

/** The two members keep their messages, but the conversation no longer names the business. */
export async function detachConversations(db: Database, businessId: string): Promise<void> {
  await db.query('UPDATE conversations SET business_id = NULL WHERE business_id = $1', [
    businessId,
  ]);
}
