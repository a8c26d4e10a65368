import {
  createPageSchema,
  idParamsSchema,
  listingSearchSchema,
  savedSearchSchema,
  updateSavedSearchSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import {
  deleteSavedSearch,
  getSavedSearch,
  listSavedSearches,
  markSearchSeen,
  saveSearch,
  setSearchAlerts,
} from './service';

export const savedSearchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/saved-searches',
    summary: 'List all the caller’s saved searches, with their counts of new matches',
    access: 'user',
    response: createPageSchema(savedSearchSchema),
    handle: async ({ context, user }) => ({
      items: await listSavedSearches(context, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/saved-searches',
    summary: 'Save a listing search',
    access: 'user',
    body: listingSearchSchema,
    response: savedSearchSchema,
    status: 201,
    handle: ({ context, user, body }) => saveSearch(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/saved-searches/:id',
    summary: 'Get one of the caller’s saved searches',
    access: 'user',
    params: idParamsSchema,
    response: savedSearchSchema,
    handle: ({ context, user, params }) => getSavedSearch(context, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/saved-searches/:id',
    summary: 'Turn a saved search’s alerts on or off',
    access: 'user',
    params: idParamsSchema,
    body: updateSavedSearchSchema,
    response: savedSearchSchema,
    handle: ({ context, user, params, body }) =>
      setSearchAlerts(context, user.id, params.id, body.hasAlerts),
  }),
  defineRoute({
    method: 'post',
    path: '/saved-searches/:id/seen',
    summary: 'Reset a saved search’s count of new matches',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => markSearchSeen(context, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/saved-searches/:id',
    summary: 'Delete a saved search',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteSavedSearch(context, user.id, params.id),
  }),
];
