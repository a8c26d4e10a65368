import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../jobs/workerLogger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { loadBundledData } from './loadBundledData';
import { queryRow } from './query';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A cluster that was initialized under the C locale defaults to SQL_ASCII, which counts bytes. */
async function assertUtf8Encoding(client: pg.Client): Promise<void> {
  const { encoding } = await queryRow<{ encoding: string }>(
    client,
    `SELECT current_setting('server_encoding') AS encoding`,
  );
  if (encoding !== 'UTF8') {
    throw new Error(`DATABASE_URL must name a database with encoding UTF8, received ${encoding}`);
  }
}

/** Applies pending migrations and loads the bundled tables. Concurrent calls serialize. */
export async function migrateDatabase({ config, logger }: Dependencies): Promise<void> {
  // A connection outside the pool has no statement_timeout, and closing it releases the lock.
  const client = new pg.Client({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', (error) => logger.warn({ err: error }, 'Migration connection lost'));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  try {
    await assertUtf8Encoding(client);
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
