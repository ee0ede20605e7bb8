import { randomUUID } from 'node:crypto';
import { Hono, type Context as HonoContext } from 'hono';
import type { Clock } from '../context.ts';
import { ERROR_STATUSES } from '../contract/index.ts';
import type { Database } from '../db/client.ts';
import type { Logger } from '../logger.ts';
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
}

function sendError(http: HonoContext<HttpEnvironment>, { code, message, details }: ApiError): Response {
  return http.json({ code, message, requestId: http.get('requestId'), ...details }, ERROR_STATUSES[code]);
}

export function createApp({ db, clock, events, logger }: AppDependencies): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();

  app.use((http, next) => {
    const requestId = randomUUID();
    const now = clock.now();
    http.set('requestId', requestId);
    http.set('context', { db, events, now });
    http.header('X-Request-Id', requestId);
    // The app corrects its clock from this header.
    http.header('X-Server-Time', now.toISOString());
    http.header('Cache-Control', 'no-store');
    return next();
  });

  app.get('/livez', http => http.body(null, 204));
  app.route('/', createApiReference());
  for (const route of modules.flatMap(module => module.routes)) mountRoute(app, route);

  app.notFound(http => sendError(http, new ApiError('NOT_FOUND', 'No route matches the method and path')));
  app.onError((error, http) => {
    if (error instanceof ApiError) return sendError(http, error);
    logger.error({ error, requestId: http.get('requestId') }, 'Request failed');
    return sendError(http, new ApiError('INTERNAL_ERROR', 'Internal server error'));
  });
  return app;
}
