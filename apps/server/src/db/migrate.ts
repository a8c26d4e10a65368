import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../jobs/workerLogger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { loadBundledData } from './loadBundledData';

/** Applies pending migrations and loads the bundled tables. Concurrent calls serialize. */
export async function migrateDatabase({ config, logger }: Dependencies): Promise<void> {
  // A connection outside the pool has no statement_timeout, and closing it releases the lock.
  const client = new pg.Client({ connectionString: config.databaseUrl });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('townlane_migration'))`);
    await runMigrations({
      connectionString: config.databaseUrl,
      logger: createWorkerLogger(logger),
    });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await loadBundledData(client);
  } finally {
    await client.end();
  }
}
