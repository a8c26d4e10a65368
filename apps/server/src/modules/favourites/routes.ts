import {
  createPageSchema,
  favouriteIdsSchema,
  favouriteQuerySchema,
  favouriteSchema,
  favouriteTargetSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { deleteFavourite, listFavouriteIds } from './queries';
import { addFavourite, getFavouritePage } from './service';

export const favouriteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/favourites',
    summary: 'List the caller’s favourites, newest first',
    access: 'user',
    query: favouriteQuerySchema,
    response: createPageSchema(favouriteSchema),
    handle: ({ context, user, query }) => getFavouritePage(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/favourites/ids',
    summary: 'Get the target ids of all the caller’s favourites',
    access: 'user',
    response: favouriteIdsSchema,
    handle: async ({ context, user }) => ({
      targetIds: await listFavouriteIds(context.db, user.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/favourites/:targetType/:targetId',
    summary: 'Add a favourite',
    access: 'user',
    params: favouriteTargetSchema,
    handle: ({ context, user, params }) => addFavourite(context, user.id, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/favourites/:targetType/:targetId',
    summary: 'Remove a favourite',
    access: 'user',
    params: favouriteTargetSchema,
    handle: ({ context, user, params }) => deleteFavourite(context.db, user.id, params),
  }),
];
