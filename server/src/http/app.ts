import { randomUUID } from 'node:crypto';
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
import { mountRoute, type HttpEnvironment } from './mount-route.ts';

export interface AppDependencies {
  db: Database;
  clock: Clock;
  events: EventPublisher;
  logger: Logger;
  /** Called after each API request. */
  recordRequest?(record: RequestRecord): void;
}

function sendError(http: HonoContext<HttpEnvironment>, { code, message, details }: ApiError): Response {
  return http.json({ code, message, requestId: http.get('requestId'), ...details }, ERROR_STATUSES[code]);
}

export function createApp(dependencies: AppDependencies): Hono<HttpEnvironment> {
  const { db, clock, events, logger, recordRequest } = dependencies;
  const app = new Hono<HttpEnvironment>();

  app.use(async (http, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    const now = clock.now();
    http.set('requestId', requestId);
    http.set('context', { db, events, now });
    http.header('X-Request-Id', requestId);
    // The app corrects its clock from this header.
    http.header('X-Server-Time', now.toISOString());
    http.header('Cache-Control', 'no-store');
    await next();

    // The path, query and body can hold codes and personal data, so the operation stands in for them.
    const operationId = http.get('operationId');
    if (operationId === undefined) return;
    const record = { operationId, status: http.res.status, durationMs: performance.now() - startTime };
    recordRequest?.(record);
    logger.debug({ requestId, ...record }, 'Request finished');
  });

  app.get('/livez', http => http.body(null, 204));
  app.get('/readyz', async http => {
    await db.execute(sql`select 1`);
    return http.body(null, 204);
  });
  app.route('/', createApiReference());
  for (const route of modules.flatMap(module => module.routes)) mountRoute(app, route);

  app.notFound(http => sendError(http, new ApiError('NOT_FOUND', 'No route matches the method and path')));
  app.onError((error, http) => {
    if (error instanceof ApiError) return sendError(http, error);
    logger.error(
      { error, requestId: http.get('requestId'), operationId: http.get('operationId') },
      'Request failed',
    );
    if (isConnectionFailure(error)) {
      return sendError(http, new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable'));
    }
    return sendError(http, new ApiError('INTERNAL_ERROR', 'Internal server error'));
  });
  return app;
}
