import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { createStoredSession } from '../../dev/preview/storedSession';

/** Monday, in the test schools' timezone (Asia/Shanghai). */
const DEFAULT_TIME = '2027-03-01T09:00+08:00';

/** Each method resolves to `{ status, body }`. */
export function createApiClient(apiUrl, token = undefined) {
  async function sendRequest(method, path, body = undefined) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
  }
  return {
    get: path => sendRequest('GET', path),
    post: (path, body = undefined) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

export const test = base.extend({
  /** `{ apiUrl, databaseUrl }` of this worker's own server and database. */
  server: [
    async ({}, use) => {
      const child = fork('test/e2e-server.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
      const [addresses] = await once(child, 'message');
      await use(addresses);
      child.disconnect();
      await once(child, 'exit');
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Sets the server's clock, which then keeps running, and runs the jobs that are due. */
  setClock: async ({ server }, use) => {
    await use(time => createApiClient(server.apiUrl).post('/dev/clock', { time }));
  },

  /** A new school at `DEFAULT_TIME`. See `createCampus` in server/test/e2e-server.ts. */
  campus: async ({ server, setClock }, use) => {
    await setClock(DEFAULT_TIME);
    await use((await createApiClient(server.apiUrl).post('/test/campus', {})).body);
  },

  /** Returns an API client signed in as `login`. */
  signInToApi: async ({ server }, use) => {
    await use(async login => {
      const { body } = await createApiClient(server.apiUrl).post('/auth/login', login);
      return createApiClient(server.apiUrl, body.accessToken);
    });
  },

  /** Launches the app in a new browser context at a deep link, signed in as `login` unless that is null. */
  openApp: async ({ browser, server, baseURL }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (login, path = '/') => {
      const entries = {
        'preview.apiUrl': server.apiUrl,
        ...(login && (await createStoredSession(server.apiUrl, login))),
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export function setOffline(page, isOffline) {
  return page.evaluate(value => window.preview.setOffline(value), isOffline);
}

export { expect };
