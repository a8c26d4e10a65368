import { queryRows, type Database } from '../../db/query';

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

/** Decided offers stay with the business, but their notes are the previous owner's text. */
export async function clearOfferNotes(db: Database, businessId: string): Promise<void> {
  await db.query(`UPDATE offers SET note = '', note_hidden_reason = NULL WHERE business_id = $1`, [
    businessId,
  ]);
}

export async function deleteDismissals(db: Database, businessId: string): Promise<void> {
  await db.query('DELETE FROM quote_request_dismissals WHERE business_id = $1', [businessId]);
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
  // Otherwise a purge of the next owner would delete these rows with the business.
  for (const table of ['reports', 'moderation_actions']) {
    await db.query(
      `UPDATE ${table} SET business_id = NULL WHERE business_id = $1 AND target_type = 'listing'`,
      [businessId],
    );
  }
}

/** The members keep their messages, without the business's name. Returns the conversations' ids. */
export async function detachConversations(db: Database, businessId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'UPDATE conversations SET business_id = NULL WHERE business_id = $1 RETURNING id',
    [businessId],
  );
  return rows.map((row) => row.id);
}
