import {
  claimSchema,
  createClaimSchema,
  createPageSchema,
  idParamsSchema,
  moderationReasonSchema,
  ownClaimSchema,
  pageQuerySchema,
  queuedClaimSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { findLatestClaim } from './queries';
import {
  approveClaim,
  createClaim,
  getQueuedClaimPage,
  rejectClaim,
  withdrawClaim,
} from './service';

export const claimRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses/:id/claims',
    summary: 'Claim a business that has no owner',
    access: 'user',
    params: idParamsSchema,
    body: createClaimSchema,
    response: claimSchema,
    status: 201,
    handle: ({ context, user, params, body }) => createClaim(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/own-claim',
    summary: 'Get the caller’s latest claim on a business',
    access: 'user',
    params: idParamsSchema,
    response: ownClaimSchema,
    handle: async ({ context, user, params }) => ({
      claim: await findLatestClaim(context.db, user.id, params.id),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/claims/:id',
    summary: 'Withdraw one of the caller’s pending claims',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => withdrawClaim(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/moderation/claims',
    summary: 'List pending claims, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(queuedClaimSchema),
    handle: ({ context, query }) => getQueuedClaimPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/claims/:id/approve',
    summary: 'Make the claimant the verified owner, and reject competing claims',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ context, user, params }) => approveClaim(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/moderation/claims/:id/reject',
    summary: 'Reject a claim, with a reason that the claimant receives',
    access: 'moderator',
    params: idParamsSchema,
    body: moderationReasonSchema,
    handle: ({ context, user, params, body }) =>
      rejectClaim(context, user.id, params.id, body.reason),
  }),
];
