import type { Pool, PoolClient } from 'pg';

import { isDatabaseUnavailableError } from './errors';
import type { Database } from './query';

/** Resolves to whether the rollback succeeded. */
function attemptRollback(client: PoolClient): Promise<boolean> {
  return client.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}

export async function withTransaction<Result>(
  pool: Pool,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isReusable = true;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK on a silent connection would wait for a second timeout. Closing it also rolls back.
    isReusable = !isDatabaseUnavailableError(error) && (await attemptRollback(client));
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
