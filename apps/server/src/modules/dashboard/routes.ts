import {
  businessStatisticsSchema,
  dashboardSummarySchema,
  idParamsSchema,
  recordViewSchema,
  statisticsQuerySchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getDashboardSummary, getStatistics, recordView } from './service';

export const dashboardRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/businesses/:id/views',
    summary: 'Count a view of a business, once per viewer and day',
    access: 'public',
    params: idParamsSchema,
    body: recordViewSchema,
    handle: ({ context, user, params, body }) =>
      recordView(context, params.id, { userId: user?.id, installId: body.installId }),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/statistics',
    summary: 'Get the views, messages and offers of an owned business over 7, 30 or 90 days',
    access: 'user',
    params: idParamsSchema,
    query: statisticsQuerySchema,
    response: businessStatisticsSchema,
    handle: ({ context, user, params, query }) =>
      getStatistics(context, user.id, params.id, query.days),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/dashboard',
    summary: 'Count the live promotions and unanswered reviews of an owned business',
    access: 'user',
    params: idParamsSchema,
    response: dashboardSummarySchema,
    handle: ({ context, user, params }) => getDashboardSummary(context, user.id, params.id),
  }),
];
