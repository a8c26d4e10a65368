import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 10_000;

/** Makes rows match the contract's JSON types: ISO strings for times, numbers for numerics. */
function createTypeParsers(): pg.TypeOverrides {
  const { builtins } = pg.types;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  parsers.setTypeParser(builtins.DATE, (text: string) => text);
  // The contract limits every bigint column to Number.MAX_SAFE_INTEGER.
  parsers.setTypeParser(builtins.INT8, Number);
  parsers.setTypeParser(builtins.NUMERIC, Number);
  return parsers;
}

export function createPool(config: Config, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // An "error" event without a listener ends the process. The pool covers only its idle clients.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
