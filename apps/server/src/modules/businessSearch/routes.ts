import {
  businessCountSchema,
  businessFilterQuerySchema,
  businessMapSchema,
  businessSearchPageSchema,
  businessSearchQuerySchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { countBusinesses, getBusinessMap, searchBusinesses } from './service';

export const businessSearchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses',
    summary: 'Search the businesses of a city',
    access: 'public',
    query: businessSearchQuerySchema,
    response: businessSearchPageSchema,
    handle: ({ context, query }) => searchBusinesses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/count',
    summary: 'Count the businesses that match a search',
    access: 'public',
    query: businessFilterQuerySchema,
    response: businessCountSchema,
    handle: ({ context, query }) => countBusinesses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/map',
    summary: 'Cluster the businesses that match a search',
    access: 'public',
    query: businessFilterQuerySchema,
    response: businessMapSchema,
    handle: ({ context, query }) => getBusinessMap(context, query),
  }),
];
