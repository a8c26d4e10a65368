import type { Database } from '../../db/query';

export async function insertDismissal(
  db: Database,
  businessId: string,
  requestId: string,
): Promise<void> {
  await db.query(
    `INSERT INTO quote_request_dismissals (business_id, request_id)
     VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [businessId, requestId],
  );
}

export async function deleteDismissal(
  db: Database,
  businessId: string,
  requestId: string,
): Promise<void> {
  await db.query(
    'DELETE FROM quote_request_dismissals WHERE business_id = $1 AND request_id = $2',
    [businessId, requestId],
  );
}
