import { categorySchema, createPageSchema } from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { listCategories } from './service';

export const categoryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/categories',
    summary: 'List all categories',
    access: 'public',
    response: createPageSchema(categorySchema),
    handle: async ({ context }) => ({ items: await listCategories(context.db), nextCursor: null }),
  }),
];
