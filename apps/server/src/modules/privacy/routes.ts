import { dataExportSchema, deletionRequestSchema, userSchema } from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { cancelDeletion, requestDeletion } from './deletionService';
import { exportUserData } from './exportUserData';

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/me/delete-request',
    summary: 'Hide the account and its content now, and schedule their purge',
    access: 'session',
    response: deletionRequestSchema,
    handle: ({ context, user }) => requestDeletion(context, user.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/delete-request',
    summary: 'Cancel a pending deletion',
    access: 'session',
    response: userSchema,
    handle: ({ context, user }) => cancelDeletion(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Export the data of the signed-in account',
    access: 'session',
    response: dataExportSchema,
    handle: ({ context, user }) => exportUserData(context, user.id),
  }),
];
