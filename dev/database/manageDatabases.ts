import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { getDatabaseName, getDevDatabaseUrl, replaceDatabaseName } from './databaseUrl';
import { describeDatabaseError } from './describeDatabaseError';

/** Runs `sql` in the "postgres" maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (cause) {
    throw new Error(describeDatabaseError(cause as Error, databaseUrl), { cause });
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const existing = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (existing.rowCount === 1) return;

  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

/** Creates a database with a random name, empty or copied from `templateUrl`, and returns its URL. */
export async function createTestDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `townlane_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
