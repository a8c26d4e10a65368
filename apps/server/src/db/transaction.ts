import type { Pool } from 'pg';

import type { Database } from './query';

export async function withTransaction<Result>(
  pool: Pool,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
