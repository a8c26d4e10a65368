import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  ERROR_CATALOGUE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  type VerifyCodeInput,
} from '@townlane/contract';
import { addMinutes } from 'date-fns';

import { ApiError } from '../../ApiError';
import { runInTransaction, type Context } from '../../context';
import {
  consumePoint,
  createSharedLimiter,
  deleteRateLimits,
  type RateLimit,
} from '../../rateLimits';
import {
  deleteSignInCode,
  incrementAttemptCount,
  lockSignInCode,
  upsertSignInCode,
} from './queries';

const MAX_ATTEMPTS_PER_CODE = 5;
const HOUR_SECONDS = 3_600;
const CODES_PER_CLIENT_PER_HOUR = 60;

// RATE_LIMIT_MULTIPLIER never scales these two limits per email address.
const CODE_LIMIT: RateLimit = { name: 'sign_in_codes', points: 10, durationSeconds: HOUR_SECONDS };
const FAILURE_LIMIT: RateLimit = {
  name: 'sign_in_failures',
  points: 10,
  durationSeconds: HOUR_SECONDS,
};

function computeHmac(context: Context, text: string): Buffer {
  return createHmac('sha256', context.config.authSecret).update(text).digest();
}

function hashCode(context: Context, { email, code }: VerifyCodeInput): Buffer {
  return computeHmac(context, `sign_in_code:${email}:${code}`);
}

/** Keeps email addresses out of the rate_limits table. */
function getEmailKey(context: Context, email: string): string {
  return computeHmac(context, `rate_limit:${email}`).toString('hex');
}

async function consumeCodeLimits(
  context: Context,
  email: string,
  clientKey: string,
): Promise<void> {
  const clientLimiter = createSharedLimiter(context.db, {
    name: 'sign_in_codes_per_client',
    points: CODES_PER_CLIENT_PER_HOUR * context.config.rateLimitMultiplier,
    durationSeconds: HOUR_SECONDS,
  });
  await consumePoint(clientLimiter, clientKey, 'rate_limited');

  const emailLimiter = createSharedLimiter(context.db, CODE_LIMIT);
  await consumePoint(emailLimiter, getEmailKey(context, email), 'sign_in_limit');
}

/** Behaves the same whether or not `email` has an account. */
export async function sendSignInCode(
  context: Context,
  email: string,
  clientKey: string,
): Promise<void> {
  await consumeCodeLimits(context, email, clientKey);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context.db, {
    email,
    codeHash: hashCode(context, { email, code }),
    expiresAt: addMinutes(context.now, SIGN_IN_CODE_TTL_MINUTES),
  });

  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Townlane code`,
      text:
        `Your Townlane code is ${code}.\n\n` +
        `It works once and expires in ${SIGN_IN_CODE_TTL_MINUTES} minutes. ` +
        'If you did not ask for it, you can ignore this email.',
    });
  } catch (error) {
    context.logger.error({ err: error }, 'SMTP delivery of a sign-in code failed');
    // Retries during an outage must not lock the address out once it is over.
    await createSharedLimiter(context.db, CODE_LIMIT).reward(getEmailKey(context, email));
    throw new ApiError('mail_unavailable');
  }
}

async function recordAttempt(context: Context, input: VerifyCodeInput): Promise<boolean> {
  const storedCode = await lockSignInCode(context.db, input.email, context.now);
  if (!storedCode || storedCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) return false;

  // The point is taken before the comparison, so that no guess is evaluated past the limit.
  const failureLimiter = createSharedLimiter(context.db, FAILURE_LIMIT);
  const emailKey = getEmailKey(context, input.email);
  await consumePoint(failureLimiter, emailKey, 'sign_in_limit');

  if (!timingSafeEqual(storedCode.codeHash, hashCode(context, input))) {
    await incrementAttemptCount(context.db, input.email);
    return false;
  }
  await failureLimiter.reward(emailKey);
  await deleteSignInCode(context.db, input.email);
  return true;
}

/** Uses up a correct code, or throws. It commits its own transaction, so that a failure counts. */
export async function consumeSignInCode(context: Context, input: VerifyCodeInput): Promise<void> {
  const isCorrect = await runInTransaction(context, (transaction) =>
    recordAttempt(transaction, input),
  );
  if (isCorrect) return;
  throw new ApiError('invalid_code', { fields: { code: ERROR_CATALOGUE.invalid_code.message } });
}

/** Deletes the pending code and the attempt counters of `email`. */
export async function deleteSignInRecords(context: Context, email: string): Promise<void> {
  await deleteSignInCode(context.db, email);
  await deleteRateLimits(context.db, getEmailKey(context, email));
}
