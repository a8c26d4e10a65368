import {
  createPageSchema,
  createReviewSchema,
  idParamsSchema,
  reviewListQuerySchema,
  reviewReplySchema,
  reviewSchema,
  reviewSummarySchema,
  updateReviewSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import {
  createReview,
  deleteReview,
  deleteReviewReply,
  getReviewSummary,
  listReviews,
  saveReviewReply,
  updateReview,
} from './service';

export const reviewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/reviews',
    summary: 'List a business’s reviews, newest first',
    access: 'public',
    params: idParamsSchema,
    query: reviewListQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ context, user, params, query }) =>
      listReviews(context, user?.id ?? null, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/review-summary',
    summary: 'Get a business’s star histogram and the caller’s review',
    access: 'public',
    params: idParamsSchema,
    response: reviewSummarySchema,
    handle: ({ context, user, params }) => getReviewSummary(context, user?.id ?? null, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/businesses/:id/reviews',
    summary: 'Review a business',
    access: 'user',
    params: idParamsSchema,
    body: createReviewSchema,
    response: reviewSchema,
    status: 201,
    handle: ({ context, user, params, body }) => createReview(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/reviews/:id',
    summary: 'Edit the caller’s review',
    access: 'user',
    params: idParamsSchema,
    body: updateReviewSchema,
    response: reviewSchema,
    handle: ({ context, user, params, body }) => updateReview(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/:id',
    summary: 'Delete the caller’s review',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteReview(context, user.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/reviews/:id/reply',
    summary: 'Post or replace the owner’s reply to a review',
    access: 'user',
    params: idParamsSchema,
    body: reviewReplySchema,
    response: reviewSchema,
    handle: ({ context, user, params, body }) =>
      saveReviewReply(context, user.id, params.id, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/:id/reply',
    summary: 'Delete the owner’s reply to a review',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteReviewReply(context, user.id, params.id),
  }),
];
