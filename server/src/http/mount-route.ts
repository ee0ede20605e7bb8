import contentDisposition from 'content-disposition';
import type { Context as HonoContext, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { BaseContext, TerminalContext, UserContext } from '../context.ts';
import { authenticateUser } from '../modules/auth/sessions.ts';
import { authenticateTerminal } from '../modules/terminals/authentication.ts';
import { ApiError, createFieldError, parseInput } from './errors.ts';
import { FileDownload } from './file-download.ts';
import type { Route } from './route.ts';

const MAX_JSON_BYTES = 256 * 1024;
const EMPTY_UPLOAD = Buffer.alloc(0);

export interface HttpEnvironment {
  Variables: { requestId: string; operationId?: string; context: BaseContext };
}

async function authorizeRequest(
  { access }: Route,
  context: BaseContext,
  http: HonoContext,
): Promise<BaseContext | UserContext | TerminalContext> {
  if (access === 'public') return context;
  const token = http.req.header('authorization')?.replace(/^Bearer /i, '') ?? '';

  if (access === 'terminal') {
    const caller = await authenticateTerminal(context.db, token);
    const terminalId = http.req.param('id');
    if (terminalId !== undefined && terminalId !== caller.terminal.id) {
      throw new ApiError('FORBIDDEN', 'The key belongs to a different terminal than the id in the path');
    }
    return { ...context, ...caller };
  }

  const caller = await authenticateUser(context.db, token);
  if (!access.includes(caller.actor.role)) {
    throw new ApiError('FORBIDDEN', `Role ${caller.actor.role} is not one of: ${access.join(', ')}`);
  }
  return { ...context, ...caller };
}

async function readJsonBody(http: HonoContext): Promise<unknown> {
  const text = await http.req.text();
  try {
    return JSON.parse(text);
  } catch {
    throw createFieldError('body', 'Expected a JSON document');
  }
}

function sendResult(route: Route, http: HonoContext, result: unknown): Response {
  if (!route.response) return http.body(null, 204);
  if (result instanceof FileDownload) {
    return http.body(new Uint8Array(result.content), 200, {
      'Content-Type': result.mediaType,
      'Content-Disposition': contentDisposition(result.name),
      'X-Content-Type-Options': 'nosniff',
    });
  }
  return http.body(JSON.stringify(result), route.status ?? 200, { 'Content-Type': 'application/json' });
}

/** Serves `route`: authorises the caller, limits and validates the input, then calls the handler. */
export function mountRoute(app: Hono<HttpEnvironment>, route: Route): void {
  const path = route.path.replace(/{(\w+)}/g, ':$1');
  const maxSize = route.maxUploadBytes ?? MAX_JSON_BYTES;
  const limitBody = bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError('PAYLOAD_TOO_LARGE', `Body exceeds ${maxSize} bytes`, { limit: maxSize });
    },
  });

  app.on(route.method, path, async http => {
    http.set('operationId', route.operationId);
    const context = await authorizeRequest(route, http.get('context'), http);
    if (route.body || route.maxUploadBytes) await limitBody(http, async () => {});
    const result = await route.handler(context, {
      params: route.params && parseInput(route.params, http.req.param()),
      query: route.query && parseInput(route.query, http.req.query()),
      body: route.body && parseInput(route.body, await readJsonBody(http)),
      upload: route.maxUploadBytes ? Buffer.from(await http.req.arrayBuffer()) : EMPTY_UPLOAD,
    });
    return sendResult(route, http, result);
  });
}
