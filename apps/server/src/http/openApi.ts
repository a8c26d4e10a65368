import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@townlane/contract';
import { z } from 'zod';

import { version } from '../../package.json';
import type { Route } from './route';

type RequestConfig = NonNullable<RouteConfig['request']>;

const idempotencyHeaderSchema = z.object({ 'Idempotency-Key': z.string().optional() });

function describeRequestBody(route: Route): RequestConfig['body'] {
  if (route.fileField) {
    const schema = z.object({ [route.fileField]: z.string().meta({ format: 'binary' }) });
    return { content: { 'multipart/form-data': { schema } } };
  }
  return route.body && { content: { 'application/json': { schema: route.body } } };
}

function describeSuccessResponse(route: Route): RouteConfig['responses'] {
  if (route.contentType) {
    return { 200: { description: 'Success', content: { [route.contentType]: { schema: {} } } } };
  }
  if (!route.response) return { 204: { description: 'Success' } };

  const content = { 'application/json': { schema: route.response } };
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.access === 'public' ? [{}, { session: [] }] : [{ session: [] }],
    request: {
      params: route.params as RequestConfig['params'],
      query: route.query as RequestConfig['query'],
      headers: route.status === 201 ? idempotencyHeaderSchema : undefined,
      body: describeRequestBody(route),
    },
    responses: {
      ...describeSuccessResponse(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Townlane API', version } });
}
