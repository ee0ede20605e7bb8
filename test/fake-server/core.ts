import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { createFakePushGateway } from '../fakes/pushGateway';
import { createSocketHub } from './sockets';

export const FAKE_PASSWORD = 'correct horse battery';

/** Thrown by a handler to send an error body. */
export class Refusal extends Error {
  constructor(status: number, code: Schema<'ErrorCode'>, details = {}) {
    super(code);
    Object.assign(this, { status, body: { code, message: code, requestId: 'request', ...details } });
  }
}

function createSchool(): Schema<'School'> {
  return {
    id: randomUUID(),
    code: 'HILLSIDE',
    name: 'Hillside School',
    timezone: 'Asia/Shanghai',
    currency: 'CNY',
    currencySymbol: '¥',
    emergencyPhone: '021 5550 0110',
    utcOffsetPeriods: [{ startsAt: '2025-01-01T00:00:00.000Z', offsetMinutes: 480 }],
  };
}

export function createServerCore({ time = '2027-03-01T09:00+08:00' }) {
  const routes = [];
  const sockets = createSocketHub(
    ({ accessToken, terminalKey }) => terminalKey ?? server.accessTokens.get(accessToken)?.id,
  );

  async function dispatchRequest(request) {
    const url = new URL(request.url);
    server.requests.push(`${request.method} ${url.pathname}`);
    const route = routes.findLast(
      ({ method, pattern }) => method === request.method && pattern.test(url.pathname),
    );
    if (!route) throw new Refusal(404, 'NOT_FOUND');
    const token = request.headers.get('authorization')?.replace('Bearer ', '');
    const user = server.accessTokens.get(token);
    if (!user && !route.isPublic) throw new Refusal(401, 'UNAUTHENTICATED');
    const isJson = request.headers.get('content-type') === 'application/json';
    const body = isJson ? await request.json() : undefined;
    const params = { ...route.pattern.exec(url.pathname).groups };
    return route.handler({ user, token, params, body, query: Object.fromEntries(url.searchParams) });
  }

  const server = {
    now: new Date(time),
    school: createSchool(),
    users: [],
    accessTokens: new Map(),
    /** "METHOD /path" of each request received. */
    requests: [],
    /** Functions `(user, home) => void` with which a feature adds its part to `GET /home`. */
    homeSections: [],
    /** Functions that `setTime` runs. */
    jobs: [],
    push: createFakePushGateway(),
    createSocket: sockets.createSocket,
    emitTo: sockets.emitTo,

    /** `path` uses `:name` for params. The latest matching route wins, so a test can override one. */
    route(method, path, handler, { isPublic = false } = {}) {
      routes.push({
        method,
        handler,
        isPublic,
        pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      });
    },

    createUser(role: Schema<'Role'> = 'student', overrides = {}): Schema<'Account'>['user'] {
      const accountNo = String(20260101 + server.users.length);
      const defaults = {
        id: randomUUID(),
        name: `User ${accountNo}`,
        classNames: ['Class 10A'],
        phoneMasked: null,
      };
      server.users.push({ ...defaults, role, accountNo, ...overrides });
      return server.users.at(-1);
    },

    setTime(isoString) {
      server.now = new Date(isoString);
      server.jobs.forEach(job => job());
    },

    publishChange: (userId, topic: Schema<'Topic'>) =>
      sockets.emitTo(userId, 'changed', { topic }, { spreadMs: 0 }),

    notifyUser(
      userId,
      fields: Pick<Schema<'Notification'>, 'kind' | 'category'> & Partial<Schema<'Notification'>>,
    ) {
      const defaults = {
        id: randomUUID(),
        subjectId: null,
        params: {},
        urgent: false,
        createdAt: server.now.toISOString(),
      };
      return server.push.send(userId, { ...defaults, ...fields });
    },

    async fetch(request) {
      const headers = { 'X-Server-Time': server.now.toISOString() };
      try {
        const result = await dispatchRequest(request);
        return new Response(JSON.stringify(result), { status: result === undefined ? 204 : 200, headers });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return new Response(JSON.stringify(error.body), { status: error.status, headers });
      }
    },
  };

  server.push.onReceive((notification, userId) =>
    sockets.emitTo(userId, 'notification', notification, { spreadMs: 0 }),
  );
  server.route('GET', '/livez', () => undefined, { isPublic: true });
  return server;
}
