import { randomUUID } from 'node:crypto';
import contentDisposition from 'content-disposition';
import { sql } from 'drizzle-orm';
import { Hono, type Context as HonoContext } from 'hono';
import type { Clock } from '../context.ts';
import { ERROR_STATUSES } from '../contract/index.ts';
import type { Database } from '../db/client.ts';
import { isConnectionFailure } from '../db/pool.ts';
import type { Logger } from '../logger.ts';
import type { RequestRecord } from '../metrics.ts';
import { modules } from '../modules/index.ts';
import type { EventPublisher } from '../realtime/events.ts';
import { createApiReference } from './api-reference.ts';
import { ApiError } from './errors.ts';
import { executeRoute } from './execute-route.ts';
import { FileDownload } from './file-download.ts';
import { defineRoute, type Route } from './route.ts';

export interface AppDependencies {
  db: Database;
  clock: Clock;
  events: EventPublisher;
  logger: Logger;
  /** Called after each API request. */
  recordRequest?(record: RequestRecord): void;
}

type ResponseHeaders = Record<string, string>;

/** Served like any route, and absent from the OpenAPI document. */
const OPERATIONAL_ROUTES = [
  { operationId: 'checkLiveness', path: '/livez', handler: async () => {} },
  {
    operationId: 'checkReadiness',
    path: '/readyz',
    handler: async ({ db }: { db: Database }) => void (await db.execute(sql`select 1`)),
  },
].map(route => defineRoute({ ...route, summary: route.operationId, method: 'get', access: 'public' }));

const UNKNOWN_ROUTE = defineRoute({
  operationId: 'unknown',
  summary: 'Refuse a request that matches no route',
  method: 'get',
  path: '*',
  access: 'public',
  handler: () => Promise.reject(new ApiError('NOT_FOUND', 'No route matches the method and path')),
});

function createJsonResponse(body: unknown, status: number, headers: ResponseHeaders): Response {
  headers['Content-Type'] = 'application/json';
  return new Response(JSON.stringify(body), { status, headers });
}

function createSuccessResponse(route: Route, result: unknown, headers: ResponseHeaders): Response {
  if (!route.response) return new Response(null, { status: 204, headers });
  if (!(result instanceof FileDownload)) return createJsonResponse(result, route.status ?? 200, headers);
  return new Response(new Uint8Array(result.content), {
    headers: {
      ...headers,
      'Content-Type': result.mediaType,
      'Content-Disposition': contentDisposition(result.name),
      'X-Content-Type-Options': 'nosniff',
    },
  });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionFailure(error)) return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

export function createApp({ db, clock, events, logger, recordRequest }: AppDependencies): Hono {
  async function handleRequest(route: Route, http: HonoContext): Promise<Response> {
    const startTime = performance.now();
    const { operationId } = route;
    const requestId = randomUUID();
    const now = clock.now();
    // The app corrects its clock from X-Server-Time.
    const headers = {
      'X-Request-Id': requestId,
      'X-Server-Time': now.toISOString(),
      'Cache-Control': 'no-store',
    };

    let response: Response;
    try {
      response = createSuccessResponse(route, await executeRoute(route, { db, events, now }, http), headers);
    } catch (error) {
      if (!(error instanceof ApiError)) logger.error({ error, requestId, operationId }, 'Request failed');
      const { code, message, details } = toApiError(error);
      response = createJsonResponse({ code, message, requestId, ...details }, ERROR_STATUSES[code], headers);
    }

    // The path, query and body can hold codes and personal data, so the operation stands in for them.
    const record = { operationId, status: response.status, durationMs: performance.now() - startTime };
    recordRequest?.(record);
    logger.debug({ requestId, ...record }, 'Request finished');
    return response;
  }

  const app = new Hono().route('/', createApiReference());
  for (const route of [...OPERATIONAL_ROUTES, ...modules.flatMap(module => module.routes)]) {
    app.on(route.method, route.path.replace(/{(\w+)}/g, ':$1'), http => handleRequest(route, http));
  }
  return app.notFound(http => handleRequest(UNKNOWN_ROUTE, http));
}
