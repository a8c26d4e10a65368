import { updateUserSchema, userSchema } from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getUser } from './queries';
import { updateProfile } from './service';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    access: 'session',
    response: userSchema,
    handle: ({ context, user }) => getUser(context.db, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the signed-in account',
    access: 'user',
    body: updateUserSchema,
    response: userSchema,
    handle: ({ context, user, body }) => updateProfile(context, user.id, body),
  }),
];
