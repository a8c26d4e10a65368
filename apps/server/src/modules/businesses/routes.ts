import {
  businessSchema,
  createBusinessSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  similarBusinessQuerySchema,
  updateBusinessSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { createBusiness, deleteBusiness, updateBusiness } from './saveBusiness';
import { getBusiness, getOwnedBusinessPage } from './service';
import { listSimilarBusinesses } from './similarBusinesses';

export const businessRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses',
    summary: 'Register a business',
    access: 'user',
    body: createBusinessSchema,
    response: businessSchema,
    status: 201,
    handle: ({ context, user, body }) => createBusiness(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/similar',
    summary: 'List businesses with a similar name at about the same point',
    access: 'public',
    query: similarBusinessQuerySchema,
    response: createPageSchema(businessSchema),
    handle: async ({ context, query }) => ({
      items: await listSimilarBusinesses(context, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id',
    summary: 'Get a business',
    access: 'public',
    params: idParamsSchema,
    response: businessSchema,
    handle: ({ context, user, params }) => getBusiness(context, user?.id ?? null, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/businesses/:id',
    summary: 'Update one of the caller’s businesses',
    access: 'user',
    params: idParamsSchema,
    body: updateBusinessSchema,
    response: businessSchema,
    handle: ({ context, user, params, body }) => updateBusiness(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/businesses/:id',
    summary: 'Delete one of the caller’s businesses',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteBusiness(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/businesses',
    summary: 'List the caller’s businesses',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(businessSchema),
    handle: ({ context, user, query }) => getOwnedBusinessPage(context, user.id, query),
  }),
];
