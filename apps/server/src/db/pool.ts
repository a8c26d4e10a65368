import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CONNECTION_TIMEOUT_MS = 3_000;
const REQUEST_STATEMENT_TIMEOUT_MS = 5_000;
const RESPONSE_MARGIN_MS = 1_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// A new connection is slow until it has planned the named statements and mapped the buffers.
const IDLE_CONNECTION_TIMEOUT_MS = 600_000;

/** The settings that bound a statement, also when the database or this instance goes silent. */
export function createTimeoutOptions(statementTimeoutMs: number): pg.PoolConfig {
  return {
    statement_timeout: statementTimeoutMs,
    // Timed by the client, for a server that never answers.
    query_timeout: statementTimeoutMs + RESPONSE_MARGIN_MS,
    // Releases the row locks of a client that vanished inside a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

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

/** By default the pool that serves requests. */
export function createPool(
  config: Config,
  logger: Logger,
  options: pg.PoolConfig = createTimeoutOptions(REQUEST_STATEMENT_TIMEOUT_MS),
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    ...options,
  });

  // An "error" event without a listener ends the process. The pool covers only its idle clients.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
