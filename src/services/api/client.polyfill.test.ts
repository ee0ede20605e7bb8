// Node's fetch classes follow the standard. On a phone they are whatwg-fetch's, which this file installs.
import { Headers, Request, Response } from 'whatwg-fetch';
import { createUserClient } from './client';
import { getData } from './errors';
import { createTransport } from './transport';

Object.assign(globalThis, { Headers, Request, Response });

function createFixture(...responses) {
  const sentRequests = [];
  const device = {
    async fetch(request) {
      // The polyfill's `fetch` begins by copying its argument.
      const { url, headers, _bodyInit: body } = new Request(request);
      sentRequests.push({ url, body, headers: Object.fromEntries(headers) });
      const [status, responseBody] = responses.shift();
      const responseHeaders = { 'X-Server-Time': new Date().toISOString() };
      return new Response(JSON.stringify(responseBody), { status, headers: responseHeaders });
    },
  };
  const store = { dispatch: jest.fn(), getState: () => ({ connection: { clockOffsetMs: 0 } }) };
  let accessToken = 'expired';
  const tokens = {
    getSessionNumber: () => 1,
    getAccessToken: () => accessToken,
    refreshTokens: async () => void (accessToken = 'fresh'),
  };
  return { sentRequests, api: createUserClient('https://api.test', createTransport(device, store), tokens) };
}

test('a write is repeated with its body after a token refresh', async () => {
  const { api, sentRequests } = createFixture([401, { code: 'UNAUTHENTICATED' }], [201, { id: 'b1' }]);
  expect(await getData(api.POST('/bookings', { body: { purpose: '练琴' } }))).toEqual({ id: 'b1' });
  expect(sentRequests[1]).toMatchObject({
    body: '{"purpose":"练琴"}',
    headers: { authorization: 'Bearer fresh', 'content-type': 'application/json' },
  });
});

test('query parameters are encoded without URLSearchParams', async () => {
  const { api, sentRequests } = createFixture([200, {}]);
  await api.GET('/users', { params: { query: { search: '陈 &', cursor: undefined } } });
  expect(sentRequests[0].url).toBe('https://api.test/users?search=%E9%99%88%20%26');
});

test('a refusal keeps its error code', async () => {
  const { api } = createFixture([409, { code: 'SLOT_CONFLICT' }]);
  await expect(getData(api.POST('/bookings', { body: {} }))).rejects.toMatchObject({
    body: { code: 'SLOT_CONFLICT' },
  });
});
