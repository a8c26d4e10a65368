import { queryOptionalRow, type Database } from '../../db/query';

export async function hasSession(db: Database, sessionId: string): Promise<boolean> {
  const row = await queryOptionalRow(db, 'SELECT FROM sessions WHERE id = $1', [sessionId]);
  return row !== null;
}
