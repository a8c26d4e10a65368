import type { SocketToken } from '@townlane/contract';
import { addSeconds } from 'date-fns';

import type { Context } from '../../context';
import type { SessionUser } from '../../http/route';
import { findSession } from './queries';
import { authenticateSessionToken, generateToken, hashToken } from './sessions';
import { consumeSocketToken, insertSocketToken } from './socketTokenQueries';

const SOCKET_TOKEN_TTL_SECONDS = 60;

export async function createSocketToken(
  { db, now }: Context,
  sessionId: string,
): Promise<SocketToken> {
  const token = generateToken();
  const expiresAt = addSeconds(now, SOCKET_TOKEN_TTL_SECONDS);
  await insertSocketToken(db, { tokenHash: hashToken(token), sessionId, expiresAt }, now);
  return { token };
}

/** Accepts a single-use socket token or a session token. */
export async function authenticateSocketToken(
  context: Context,
  token: string,
): Promise<SessionUser | null> {
  const sessionTokenHash = await consumeSocketToken(context.db, hashToken(token), context.now);
  if (sessionTokenHash) return findSession(context.db, sessionTokenHash, context.now);
  return authenticateSessionToken(context, token);
}
