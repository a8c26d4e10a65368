import type { ErrorCode } from '@townlane/contract';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

import { ApiError } from './ApiError';
import type { Context } from './context';
import type { Database } from './db/query';

const DAY_SECONDS = 86_400;

/** How many of each record one account may create in 24 hours. */
const DAILY_CAPS = {
  businesses: 10,
  campaigns: 30,
  claims: 10,
  conversations: 100,
  events: 30,
  exports: 10,
  listings: 50,
  offers: 300,
  quoteRequests: 30,
  reports: 100,
  reviews: 50,
  stories: 100,
  uploads: 600,
};

export interface RateLimit {
  name: string;
  points: number;
  durationSeconds: number;
}

/** A limiter that counts in PostgreSQL, so that all instances share it. */
export function createSharedLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.points),
    duration: limit.durationSeconds,
  });
}

/** Consumes one point for `key`, or throws `errorCode` with the time until the limit resets. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
  errorCode: ErrorCode,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(errorCode, { retryAfterSeconds });
  }
}

/** Call it inside the write's transaction: a refused write then uses none of the cap. */
export async function consumeDailyCap(
  context: Context,
  userId: string,
  capName: keyof typeof DAILY_CAPS,
): Promise<void> {
  const limiter = createSharedLimiter(context.db, {
    name: `daily_${capName}`,
    points: DAILY_CAPS[capName] * context.config.rateLimitMultiplier,
    durationSeconds: DAY_SECONDS,
  });
  await consumePoint(limiter, userId, 'daily_cap');
}

/** Deletes the counters that any shared limiter holds for `key`. */
export async function deleteRateLimits(db: Database, key: string): Promise<void> {
  await db.query(`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = $1`, [key]);
}
