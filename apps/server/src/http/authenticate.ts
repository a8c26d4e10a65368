import type { Request } from 'express';

import { ApiError } from '../ApiError';
import type { Context } from '../context';
import { authenticateSessionToken } from '../modules/auth';
import type { Access, SessionUser } from './route';

/** Returns null for a guest, and throws for an Authorization header that is not a live session. */
export async function authenticateRequest(
  context: Context,
  request: Request,
): Promise<SessionUser | null> {
  const header = request.headers.authorization;
  if (!header) return null;

  const token = /^Bearer (\S+)$/i.exec(header)?.[1];
  const user = token ? await authenticateSessionToken(context, token) : null;
  if (!user) throw new ApiError('unauthenticated');
  return user;
}

export function assertAccess(access: Access, user: SessionUser | null): void {
  if (access === 'public') return;
  if (!user) throw new ApiError('unauthenticated');
  if (access === 'session') return;
  // Suspension revokes all sessions and blocks sign-in, so an inactive caller awaits deletion.
  if (!user.isActive) throw new ApiError('deletion_pending');
  if (access === 'moderator' && user.role !== 'moderator') throw new ApiError('forbidden');
}
