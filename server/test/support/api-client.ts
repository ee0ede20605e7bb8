import { expect } from 'vitest';
import { errorBodySchema } from '../../src/http/errors.ts';
import { modules } from '../../src/modules/index.ts';

const routes = modules.flatMap(module => module.routes);

function findResponseSchema(method, path) {
  const pathname = path.split('?')[0];
  const isMatch = route => new RegExp(`^${route.path.replace(/{\w+}/g, '[^/]+')}$`).test(pathname);
  return routes.find(route => route.method === method && isMatch(route)).response;
}

/** Fails the test when `body` has a missing, mistyped or undeclared field. */
function assertMatchesSchema(schema, body) {
  expect(JSON.parse(JSON.stringify(schema.parse(body)))).toEqual(body);
}

/** Each method resolves to `{ status, headers, body }`. A Buffer is sent, and a download returned, as is. */
export function createApiClient(app, token = undefined) {
  async function sendRequest(method, path, requestBody) {
    const response = await app.request(path, {
      method: method.toUpperCase(),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: Buffer.isBuffer(requestBody) ? requestBody : JSON.stringify(requestBody),
    });
    const { status, headers } = response;
    if (!headers.get('content-type')?.startsWith('application/json')) {
      return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
    }
    const body = await response.json();
    assertMatchesSchema(response.ok ? findResponseSchema(method, path) : errorBodySchema, body);
    return { status, headers, body };
  }

  return {
    get: path => sendRequest('get', path),
    post: (path, body) => sendRequest('post', path, body),
    put: (path, body) => sendRequest('put', path, body),
    patch: (path, body) => sendRequest('patch', path, body),
    delete: path => sendRequest('delete', path),
  };
}
