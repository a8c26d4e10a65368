import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.string() }),
    async handle({ context }) {
      await context.db.query('SELECT 1');
      return { status: 'ok' };
    },
  }),
];
