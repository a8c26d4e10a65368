import {
  cityPromotionsQuerySchema,
  createPageSchema,
  createStorySchema,
  idParamsSchema,
  storyGroupSchema,
  storySchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import {
  createStory,
  deleteStory,
  getStoryGroup,
  getStoryGroupPage,
  getStoryPage,
} from './service';

export const storyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/stories',
    summary: 'List a city’s active stories, newest first',
    access: 'public',
    query: cityPromotionsQuerySchema,
    response: createPageSchema(storySchema),
    handle: ({ context, query }) => getStoryPage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/story-groups',
    summary: 'List a city’s active stories by business, latest first',
    access: 'public',
    query: cityPromotionsQuerySchema,
    response: createPageSchema(storyGroupSchema),
    handle: ({ context, query }) => getStoryGroupPage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/story-group',
    summary: 'Get a business with its active stories',
    access: 'public',
    params: idParamsSchema,
    response: storyGroupSchema,
    handle: ({ context, user, params }) => getStoryGroup(context, user?.id ?? null, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/stories',
    summary: 'Post a story',
    access: 'user',
    status: 201,
    body: createStorySchema,
    response: storySchema,
    handle: ({ context, user, body }) => createStory(context, user.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/stories/:id',
    summary: 'Delete a story',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteStory(context, user.id, params.id),
  }),
];
