import {
  blockedUserSchema,
  blockParamsSchema,
  createPageSchema,
  pageQuerySchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { deleteBlock } from './queries';
import { blockUser, getBlockedUserPage } from './service';

export const blockRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    summary: 'List the users that the caller has blocked',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(blockedUserSchema),
    handle: ({ context, user, query }) => getBlockedUserPage(context, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Block a user',
    access: 'user',
    params: blockParamsSchema,
    handle: ({ context, user, params }) => blockUser(context, user.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a user',
    access: 'user',
    params: blockParamsSchema,
    handle: ({ context, user, params }) => deleteBlock(context.db, user.id, params.userId),
  }),
];
