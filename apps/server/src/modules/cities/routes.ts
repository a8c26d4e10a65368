import {
  cityListItemSchema,
  cityParamsSchema,
  citySchema,
  citySearchQuerySchema,
  createPageSchema,
  districtSchema,
  nearestCityQuerySchema,
  placeSearchQuerySchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getCityForLocation, getCityOrNotFound, searchCities, searchDistricts } from './service';

export const cityRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cities',
    summary: 'Search cities',
    access: 'public',
    query: citySearchQuerySchema,
    response: createPageSchema(cityListItemSchema),
    handle: ({ context, query }) => searchCities(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cities/nearest',
    summary: 'Get the city of a location',
    access: 'public',
    query: nearestCityQuerySchema,
    response: citySchema,
    handle: ({ context, query }) => getCityForLocation(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cities/:id',
    summary: 'Get a city',
    access: 'public',
    params: cityParamsSchema,
    response: citySchema,
    handle: ({ context, params }) => getCityOrNotFound(context.db, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/cities/:id/districts',
    summary: 'Search the districts of a city',
    access: 'public',
    params: cityParamsSchema,
    query: placeSearchQuerySchema,
    response: createPageSchema(districtSchema),
    handle: ({ context, params, query }) => searchDistricts(context.db, params.id, query),
  }),
];
