import {
  addressSuggestionQuerySchema,
  addressSuggestionSchema,
  createPageSchema,
  geocodeQuerySchema,
  geocodeResultSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getCity } from '../cities';
import { geocodeAddress } from './service';
import { suggestAddresses } from './suggestions';

export const geocodingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/geocode',
    summary: 'Locate an address in a city',
    access: 'public',
    query: geocodeQuerySchema,
    response: geocodeResultSchema,
    async handle({ context, query }) {
      const city = await getCity(context.db, query.cityId);
      return geocodeAddress(context.db, city, query.address);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/geocode/suggestions',
    summary: 'Complete a partly typed address',
    access: 'public',
    query: addressSuggestionQuerySchema,
    response: createPageSchema(addressSuggestionSchema),
    async handle({ context, query }) {
      const city = await getCity(context.db, query.cityId);
      const suggestions = await suggestAddresses(context.db, city, query.q);
      return { items: suggestions.slice(0, query.limit), nextCursor: null };
    },
  }),
];
