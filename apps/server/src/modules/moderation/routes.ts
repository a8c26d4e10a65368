import {
  createPageSchema,
  createWatchedTermSchema,
  idParamsSchema,
  moderatedAccountSchema,
  moderationActionSchema,
  moderationReasonSchema,
  moderationSummarySchema,
  pageQuerySchema,
  watchedTermSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import {
  getAccountPage,
  purgeRequestedAccount,
  reinstateAccount,
  suspendAccount,
} from './accountService';
import { getHistoryPage, undoAction } from './historyService';
import { getModerationSummary } from './queueQueries';
import { addWatchedTerm, getTermPage, removeWatchedTerm } from './termService';

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/moderation/summary',
    summary: 'Count what awaits a moderator',
    access: 'moderator',
    response: moderationSummarySchema,
    handle: ({ context }) => getModerationSummary(context.db),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/actions',
    summary: 'List the moderation log, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationActionSchema),
    handle: ({ context, query }) => getHistoryPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/actions/:id/restore',
    summary: 'Undo a hide or a suspension',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, user, params }) => undoAction(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/suspensions',
    summary: 'List the suspended accounts',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderatedAccountSchema),
    handle: ({ context, query }) => getAccountPage(context, 'suspendedAt', query),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/suspend',
    summary: 'Suspend an account, which hides all of its content',
    access: 'moderator',
    params: idParamsSchema,
    body: moderationReasonSchema,
    handle: ({ context, user, params, body }) =>
      suspendAccount(context, user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/reinstate',
    summary: 'End a suspension',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, user, params }) => reinstateAccount(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/deletion-requests',
    summary: 'List the accounts that await deletion',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderatedAccountSchema),
    handle: ({ context, query }) => getAccountPage(context, 'deletionRequestedAt', query),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/purge',
    summary: 'Purge an account that awaits deletion, ahead of schedule',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, user, params }) => purgeRequestedAccount(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/terms',
    summary: 'List the watched terms, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(watchedTermSchema),
    handle: ({ context, query }) => getTermPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/terms',
    summary: 'Add a term that sends new content to the queue',
    access: 'moderator',
    status: 201,
    body: createWatchedTermSchema,
    response: watchedTermSchema,
    handle: ({ context, user, body }) => addWatchedTerm(context, user.id, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/moderation/terms/:id',
    summary: 'Remove a watched term',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, user, params }) => removeWatchedTerm(context, user.id, params.id),
  }),
];
