import { startProductionInstance } from '@townlane/dev/testing/productionInstance';
import type { TestServer } from '@townlane/dev/testing/testServer';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const SOURCE_ARGUMENTS = ['--import', 'tsx', 'apps/server/src/main.ts'];

/** Runs the production entry point until the test ends, on the database and SMTP server of `server`. */
export async function startServerProcess(
  { dependencies: { config } }: TestServer,
  environment = {},
) {
  const instance = await startProductionInstance(
    {
      DATABASE_URL: config.databaseUrl,
      SMTP_URL: config.smtpUrl,
      MEDIA_DIRECTORY: config.mediaDirectory,
      ...environment,
    },
    SOURCE_ARGUMENTS,
  );
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

/** Blocks every statement on `tableName` until the returned function is called or the test ends. */
export async function lockTable({ dependencies: { config } }: TestServer, tableName: string) {
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  onTestFinished(() => client.end());
  return () => client.end();
}

export async function waitForBlockedStatements(server: TestServer, tableName: string) {
  async function countBlockedStatements() {
    const { rowCount } = await server.dependencies.pool.query(
      `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
       WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`,
      [tableName],
    );
    return rowCount;
  }
  await expect.poll(countBlockedStatements).toBeGreaterThan(0);
}
