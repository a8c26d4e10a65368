import { createHash, randomBytes } from 'node:crypto';

import type { Session } from '@townlane/contract';
import { addHours, differenceInHours } from 'date-fns';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import type { SessionUser } from '../../http/route';
import { getUser } from '../account';
import { publishEvent } from '../realtime';
import {
  deleteSession,
  deleteUserSessions,
  extendSession,
  findSession,
  insertSession,
  upsertUser,
} from './queries';

const TOKEN_BYTES = 32;
export const SESSION_IDLE_DAYS = 90;
const SESSION_IDLE_HOURS = SESSION_IDLE_DAYS * 24;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function createSuspensionError({ config }: Context, reason: string | null): ApiError {
  if (!reason) return new ApiError('account_suspended');
  const contact = config.supportEmail ?? 'support';
  const message = `This account is suspended: “${reason}” To appeal, contact ${contact}.`;
  return new ApiError('account_suspended', { message });
}

/** Starts a session for a verified `email`, and creates its account on the first sign-in. */
export async function createSession(context: Context, email: string): Promise<Session> {
  const account = await upsertUser(context.db, email, context.now);
  if (account.isSuspended) throw createSuspensionError(context, account.suspensionReason);

  const token = generateToken();
  await insertSession(context.db, {
    tokenHash: hashToken(token),
    userId: account.id,
    createdAt: context.now,
    expiresAt: addHours(context.now, SESSION_IDLE_HOURS),
  });
  return { token, user: await getUser(context.db, account.id) };
}

export async function authenticateSessionToken(
  context: Context,
  token: string,
): Promise<SessionUser | null> {
  const session = await findSession(context.db, hashToken(token), context.now);
  if (!session) return null;

  // Extending at most once an hour keeps most requests free of writes.
  const { expiresAt, ...user } = session;
  const extendedExpiry = addHours(context.now, SESSION_IDLE_HOURS);
  if (differenceInHours(extendedExpiry, expiresAt) >= 1) {
    await extendSession(context.db, user.sessionId, extendedExpiry);
  }
  return user;
}

/** Ends the caller's session and closes its sockets. */
export async function revokeSession(context: Context, user: SessionUser): Promise<void> {
  await deleteSession(context.db, user.sessionId);
  await publishEvent(context.db, {
    type: 'session_revoked',
    userId: user.id,
    sessionId: user.sessionId,
  });
}

/** Ends all of a user's sessions and closes their sockets. */
export async function revokeUserSessions(context: Context, userId: string): Promise<void> {
  await deleteUserSessions(context.db, userId);
  await publishEvent(context.db, { type: 'user_revoked', userId });
}
