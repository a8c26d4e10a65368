import { DELETION_EFFECTS, requestCodeSchema, verifyCodeSchema } from '@townlane/contract';
import type { Response } from 'express';
import { z } from 'zod';

import { ApiError, parseInput } from '../../ApiError';
import { runInTransaction, type Context } from '../../context';
import { getClientKey } from '../../http/requestLimits';
import { defineRoute, type Route } from '../../http/route';
import { consumeSignInCode, sendSignInCode } from '../auth';
import { formatPageDate, sendPage } from '../web';
import { requestDeletion } from './deletionService';
import { findUserIdByEmail } from './queries';

type Step = 'email' | 'code' | 'done';

// The handlers validate the values, so that a mistake shows the form again instead of JSON.
const formSchema = z.object({ email: z.string().default(''), code: z.string().default('') });

function sendStep(context: Context, response: Response, step: Step, data: object): void {
  sendPage(context, response, `deletion/${step}`, {
    title: 'Delete your account',
    effects: DELETION_EFFECTS,
    ...data,
  });
}

/** Sets the status of a refusal and returns its message. Any other error is thrown again. */
function applyRefusal(response: Response, error: unknown): string {
  if (!(error instanceof ApiError)) throw error;
  response.status(error.status);
  if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
  return Object.values(error.fields ?? {})[0] ?? error.message;
}

export const deletionPageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/delete-account',
    summary: 'The web page that deletes an account without the app',
    access: 'public',
    contentType: 'text/html',
    handle: ({ context, response }) => sendStep(context, response, 'email', { email: '' }),
  }),
  defineRoute({
    method: 'post',
    path: '/delete-account',
    summary: 'Email the code that confirms a deletion',
    access: 'public',
    body: formSchema.pick({ email: true }),
    contentType: 'text/html',
    managesTransaction: true,
    async handle({ context, body, request, response }) {
      try {
        const { email } = parseInput(requestCodeSchema, body);
        await sendSignInCode(context, email, getClientKey(request));
        sendStep(context, response, 'code', { email });
      } catch (error) {
        const errorMessage = applyRefusal(response, error);
        sendStep(context, response, 'email', { email: body.email, errorMessage });
      }
    },
  }),
  defineRoute({
    method: 'post',
    path: '/delete-account/confirm',
    summary: 'Request the deletion of the account that an emailed code proves',
    access: 'public',
    body: formSchema,
    contentType: 'text/html',
    managesTransaction: true,
    async handle({ context, body, response }) {
      try {
        const input = parseInput(verifyCodeSchema, { ...body, code: body.code.replace(/\D/g, '') });
        await consumeSignInCode(context, input);
        const deletion = await runInTransaction(context, async (transaction) => {
          const userId = await findUserIdByEmail(transaction.db, input.email);
          return userId ? requestDeletion(transaction, userId) : null;
        });
        const purgeDate = deletion && formatPageDate(deletion.purgeAt);
        sendStep(context, response, 'done', { email: input.email, purgeDate });
      } catch (error) {
        const errorMessage = applyRefusal(response, error);
        sendStep(context, response, 'code', { email: body.email, errorMessage });
      }
    },
  }),
];
