import { queryRows, type Database } from '../../db/query';
import { lockBusinesses } from '../businesses';

/**
 * Sets `hire_count` to the distinct customers of the visible requests that each business won. Call
 * it in a transaction, after a request or its customer changes visibility.
 */
export async function recomputeHireCounts(db: Database, businessIds: string[]): Promise<void> {
  // The count needs a snapshot taken after the lock, or it would miss a concurrent hire.
  await lockBusinesses(db, businessIds);
  await db.query(
    `UPDATE businesses business
     SET hire_count = (SELECT count(DISTINCT customer_id) FROM hires WHERE business_id = business.id)
     WHERE business.id = ANY($1)`,
    [businessIds],
  );
}

/** The businesses whose `hire_count` depends on this customer. */
export async function listHiredBusinessIds(db: Database, customerId: string): Promise<string[]> {
  const rows = await queryRows<{ businessId: string }>(
    db,
    `SELECT DISTINCT offer.business_id AS "businessId"
     FROM quote_requests request
     JOIN offers offer ON offer.id = request.accepted_offer_id
     WHERE request.customer_id = $1`,
    [customerId],
  );
  return rows.map((row) => row.businessId);
}
