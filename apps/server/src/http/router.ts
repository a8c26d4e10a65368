import { Router, type RequestHandler } from 'express';

import { parseInput } from '../ApiError';
import { createContext, runInTransaction } from '../context';
import { isWriteConflictError } from '../db/errors';
import { JsonText } from '../db/jsonText';
import type { Dependencies } from '../dependencies';
import { assertAccess, authenticateRequest } from './authenticate';
import { runIdempotently } from './idempotency';
import { consumeWriteLimit, createBodyParsers, getClientKey } from './requestLimits';
import type { Route, RouteInput, SessionUser } from './route';

type ParsedInput = RouteInput<SessionUser | null, unknown, unknown, unknown>;

const MAX_WRITE_ATTEMPT_COUNT = 3;

function handleInTransaction(route: Route, input: ParsedInput): Promise<unknown> {
  return runInTransaction(input.context, async (context) => {
    const handleWrite = (): unknown => route.handle({ ...input, context });
    if (route.status === 201 && input.user) {
      return runIdempotently(context, input.user.id, input.request, handleWrite);
    }
    return handleWrite();
  });
}

/** Runs a write again after a deadlock, or after a row that it refers to changed concurrently. */
async function handleWithRetry(route: Route, input: ParsedInput): Promise<unknown> {
  for (let attempt = 1; attempt < MAX_WRITE_ATTEMPT_COUNT; attempt++) {
    try {
      return await handleInTransaction(route, input);
    } catch (error) {
      if (!(error instanceof Error && isWriteConflictError(error))) throw error;
    }
  }
  return handleInTransaction(route, input);
}

/** A parameter without a value, as in `?kind=&minPrice=`, counts as absent. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function createRequestHandler(dependencies: Dependencies, route: Route): RequestHandler {
  const isWrite = route.method !== 'get';

  return async (request, response) => {
    // Otherwise a phone's HTTP cache writes each response to disk, unencrypted and past a sign-out.
    response.set('Cache-Control', 'no-store');
    const context = createContext(dependencies);
    const user = await authenticateRequest(context, request);
    assertAccess(route.access, user);
    if (isWrite) await consumeWriteLimit(context, user?.id ?? getClientKey(request));

    const input: ParsedInput = {
      context,
      user,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, omitEmptyValues(request.query)),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    };
    const result =
      isWrite && !route.managesTransaction
        ? await handleWithRetry(route, input)
        : await route.handle(input);

    if (response.headersSent) return;
    if (result instanceof JsonText) response.type('json').send(result.text);
    else if (route.response) response.status(route.status ?? 200).json(result);
    else response.status(204).end();
  };
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  const bodyParsers = createBodyParsers();
  for (const route of routes) {
    const middleware = route.method === 'get' ? [] : bodyParsers;
    router[route.method](route.path, ...middleware, createRequestHandler(dependencies, route));
  }
  return router;
}
