import type { z } from '@hono/zod-openapi';
import type { BaseContext, TerminalContext, UserContext } from '../context.ts';
import type { Role } from '../modules/users/tables.ts';

/** A list of roles, a terminal's own key, or no credentials. */
export type Access = readonly Role[] | 'terminal' | 'public';

type ContextFor<RouteAccess extends Access> = RouteAccess extends 'public'
  ? BaseContext
  : RouteAccess extends 'terminal'
    ? TerminalContext
    : UserContext;

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** The raw request body of a route that sets `maxUploadBytes`. */
  upload: Buffer;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/bookings/{id}`. On a terminal route, `{id}` must be the caller's own id. */
  path: string;
  access: RouteAccess;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  maxUploadBytes?: number;
  /** Omitted for 204. `fileDownloadSchema` for a download. */
  response?: z.ZodType<Result>;
  status?: 200 | 201;
  handler(context: ContextFor<RouteAccess>, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Types `handler` from the route's access rule and schemas. The same definition produces the OpenAPI entry. */
export function defineRoute<const RouteAccess extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return definition;
}
