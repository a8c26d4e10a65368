import { cityParamsSchema, homeSchema } from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getHome } from './service';

export const homeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cities/:id/home',
    summary: 'Get every section of a city’s Home screen',
    access: 'public',
    params: cityParamsSchema,
    response: homeSchema,
    handle: ({ context, params }) => getHome(context, params.id),
  }),
];
