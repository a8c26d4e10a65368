import { queryOptionalRow, queryRows, type Database } from '../../db/query';

export async function findUserIdByEmail(db: Database, email: string): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(db, 'SELECT id FROM users WHERE email = $1', [
    email,
  ]);
  return row?.id ?? null;
}

export async function listDueUserIds(db: Database, requestedUntil: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM users WHERE deletion_requested_at <= $1 ORDER BY deletion_requested_at',
    [requestedUntil],
  );
  return rows.map((row) => row.id);
}
