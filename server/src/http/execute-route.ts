import type { Context as HonoContext } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { BaseContext, TerminalContext, UserContext } from '../context.ts';
import { authenticateUser } from '../modules/auth/sessions.ts';
import { authenticateTerminal } from '../modules/terminals/authentication.ts';
import { ApiError, createFieldError, parseInput } from './errors.ts';
import type { Route } from './route.ts';

const MAX_JSON_BYTES = 256 * 1024;
const EMPTY_UPLOAD = Buffer.alloc(0);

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
    return Object.assign(context, caller);
  }

  const caller = await authenticateUser(context.db, token);
  if (!access.includes(caller.actor.role)) {
    throw new ApiError('FORBIDDEN', `Role ${caller.actor.role} is not one of: ${access.join(', ')}`);
  }
  return Object.assign(context, caller);
}

async function readJsonBody(http: HonoContext): Promise<unknown> {
  const text = await http.req.text();
  try {
    return JSON.parse(text);
  } catch {
    throw createFieldError('body', 'Expected a JSON document');
  }
}

async function limitBodySize(http: HonoContext, maxSize: number): Promise<void> {
  // Hono's middleware builds a web stream, which a body with a permitted Content-Length does not need.
  if (Number(http.req.header('content-length')) <= maxSize) return;
  const onError = (): never => {
    throw new ApiError('PAYLOAD_TOO_LARGE', `Body exceeds ${maxSize} bytes`, { limit: maxSize });
  };
  await bodyLimit({ maxSize, onError })(http, async () => {});
}

/** Authorises the caller, limits and validates the input, and returns the handler's result. */
export async function executeRoute(
  route: Route,
  baseContext: BaseContext,
  http: HonoContext,
): Promise<unknown> {
  const context = await authorizeRequest(route, baseContext, http);
  if (route.body || route.maxUploadBytes) await limitBodySize(http, route.maxUploadBytes ?? MAX_JSON_BYTES);
  return route.handler(context, {
    params: route.params && parseInput(route.params, http.req.param()),
    query: route.query && parseInput(route.query, http.req.query()),
    body: route.body && parseInput(route.body, await readJsonBody(http)),
    upload: route.maxUploadBytes ? Buffer.from(await http.req.arrayBuffer()) : EMPTY_UPLOAD,
  });
}
