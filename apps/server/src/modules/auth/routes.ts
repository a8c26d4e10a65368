import {
  requestCodeSchema,
  sessionSchema,
  socketTokenSchema,
  verifyCodeSchema,
} from '@townlane/contract';

import { runInTransaction } from '../../context';
import { getClientKey } from '../../http/requestLimits';
import { defineRoute, type Route } from '../../http/route';
import { createSession, revokeSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';
import { createSocketToken } from './socketTokens';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Email a sign-in code',
    access: 'public',
    body: requestCodeSchema,
    managesTransaction: true,
    handle: ({ context, body, request }) =>
      sendSignInCode(context, body.email, getClientKey(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: verifyCodeSchema,
    response: sessionSchema,
    managesTransaction: true,
    async handle({ context, body }) {
      await consumeSignInCode(context, body);
      return runInTransaction(context, (transaction) => createSession(transaction, body.email));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'End the session',
    access: 'session',
    handle: ({ context, user }) => revokeSession(context, user),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/socket-token',
    summary: 'Create a token that opens /ws once, within 60 seconds',
    access: 'user',
    response: socketTokenSchema,
    handle: ({ context, user }) => createSocketToken(context, user.sessionId),
  }),
];
