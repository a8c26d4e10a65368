import {
  createPageSchema,
  createReportSchema,
  idParamsSchema,
  moderationReasonSchema,
  pageQuerySchema,
  reportDetailSchema,
  reportGroupSchema,
  reportSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { createReport } from './createReport';
import { dismissReport, getQueuePage, getReportDetail, hideReportedContent } from './queueService';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reports',
    summary: 'Report content or a user',
    access: 'user',
    status: 201,
    body: createReportSchema,
    response: reportSchema,
    handle: ({ context, user, body }) => createReport(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reports',
    summary: 'List the open reports, grouped by target, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(reportGroupSchema),
    handle: ({ context, query }) => getQueuePage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a report with the other open reports about its target',
    access: 'moderator',
    params: idParamsSchema,
    response: reportDetailSchema,
    handle: ({ context, params }) => getReportDetail(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reports/:id/hide',
    summary: 'Hide the reported content, or suspend the reported user, and resolve its reports',
    access: 'moderator',
    params: idParamsSchema,
    body: moderationReasonSchema,
    response: reportSchema,
    handle: ({ context, user, params, body }) =>
      hideReportedContent(context, user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/reports/:id/dismiss',
    summary: 'Resolve all reports about a target and leave it visible',
    access: 'moderator',
    params: idParamsSchema,
    response: reportSchema,
    handle: ({ context, user, params }) => dismissReport(context, user.id, params.id),
  }),
];
