import { createHash } from 'node:crypto';

import type { Request } from 'express';

import { ApiError, createFieldError } from '../ApiError';
import type { Context } from '../context';
import { queryRow } from '../db/query';

const IDEMPOTENCY_KEY_PATTERN = /^[\x20-\x7e]{1,200}$/;

function hashRequest(request: Request): Buffer {
  return createHash('sha256')
    .update(request.path)
    .update(request.file?.buffer ?? JSON.stringify(request.body ?? null))
    .digest();
}

/**
 * Runs `createRecord` once per user and Idempotency-Key, and returns the stored result to a retry.
 * `context.db` must be the write's transaction, so that a failed write releases its key.
 */
export async function runIdempotently<Result>(
  context: Context,
  userId: string,
  request: Request,
  createRecord: () => Result | Promise<Result>,
): Promise<Result> {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return createRecord();
  if (!IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw createFieldError('Idempotency-Key', 'Idempotency-Key must be 1–200 ASCII characters.');
  }

  // A concurrent request with the same key blocks here until the first one commits or rolls back.
  const requestHash = hashRequest(request);
  const insertResult = await context.db.query(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, key, requestHash, context.now],
  );

  if (insertResult.rowCount === 0) {
    const stored = await queryRow<{ requestHash: Buffer; response: Result }>(
      context.db,
      `SELECT request_hash AS "requestHash", response
       FROM idempotency_keys
       WHERE user_id = $1 AND key = $2`,
      [userId, key],
    );
    if (!stored.requestHash.equals(requestHash)) throw new ApiError('idempotency_key_reused');
    return stored.response;
  }

  const result = await createRecord();
  await context.db.query(
    'UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND key = $2',
    [userId, key, JSON.stringify(result)],
  );
  return result;
}
