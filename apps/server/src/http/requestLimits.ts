import express, { type Request, type RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from '../ApiError';
import type { Config } from '../config';
import type { Context } from '../context';
import { consumePoint, createSharedLimiter } from '../rateLimits';

const REQUESTS_PER_MINUTE = 3_000;
const WRITES_PER_MINUTE = 120;
const MAX_BODY_SIZE = '100kb';
const MAX_BODY_DEPTH = 8;

/** The caller's IPv4 address or IPv6 /64 prefix; one subscriber controls a whole /64. */
export function getClientKey(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}

/** Counts all requests per address in memory, so that a flood never reaches the database. */
export function createRequestRateLimit(config: Config): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: Math.ceil(REQUESTS_PER_MINUTE * config.rateLimitMultiplier),
    duration: 60,
  });
  return async (request, _response, next) => {
    await consumePoint(limiter, getClientKey(request), 'rate_limited');
    next();
  };
}

export async function consumeWriteLimit(context: Context, callerKey: string): Promise<void> {
  const limiter = createSharedLimiter(context.pool, {
    name: 'writes',
    points: WRITES_PER_MINUTE * context.config.rateLimitMultiplier,
    durationSeconds: 60,
  });
  await consumePoint(limiter, callerKey, 'rate_limited');
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (maxDepth === 0) return true;
  return Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

const rejectDeepBody: RequestHandler = (request, _response, next) => {
  if (exceedsDepth(request.body, MAX_BODY_DEPTH)) throw new ApiError('malformed_request');
  next();
};

/** Parses JSON for the API and URL-encoded forms for the web pages. */
export function createBodyParsers(): RequestHandler[] {
  return [
    express.json({ limit: MAX_BODY_SIZE }),
    express.urlencoded({ limit: MAX_BODY_SIZE }),
    rejectDeepBody,
  ];
}
