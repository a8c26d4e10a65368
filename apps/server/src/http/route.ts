import type { User } from '@townlane/contract';
import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Context } from '../context';
import type { JsonText } from '../db/jsonText';

/** The signed-in caller. */
export interface SessionUser {
  id: string;
  sessionId: string;
  role: User['role'];
  isActive: boolean;
}

/**
 * - `public`: guests too. A Bearer token, when sent, must still be valid.
 * - `session`: any valid session, including that of an account awaiting deletion.
 * - `user`: an active account.
 * - `moderator`: an active moderator.
 */
export type Access = 'public' | 'session' | 'user' | 'moderator';

export interface RouteInput<Caller, Params, Query, Body> {
  context: Context;
  user: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Without it the route answers 204, unless the handler has sent its own response. */
  response?: z.ZodType<Result>;
  /** Marks a create, which also accepts an Idempotency-Key header. */
  status?: 201;
  /** A write runs in one transaction unless its service opens its own. */
  managesTransaction?: true;
  /** The name of the file field of a multipart body. */
  fileField?: string;
  /** The content type of a response that the handler sends itself. */
  contentType?: string;
  handle(
    input: RouteInput<
      RouteAccess extends 'public' ? SessionUser | null : SessionUser,
      Params,
      Query,
      Body
    >,
  ): NoInfer<Result> | Promise<NoInfer<Result | JsonText<Result>>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Infers the handler's types from the schemas, which also generate the OpenAPI document. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return definition as Route;
}
