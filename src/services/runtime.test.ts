import { createFakeServer } from '../../test/fake-server';
import { createSignedInDevice } from '../../test/renderApp';
import { getData, NetworkError } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { loadRuntime } from './runtime';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function createFixture() {
  const server = createFakeServer();
  const user = server.createUser('student', { name: 'First User' });
  const device = await createSignedInDevice(server, user);
  const runtime = await loadRuntime(device);
  const fetchAccount = () => getData(runtime.api.GET('/me'));
  const getAccount = () => runtime.store.getState().session.account;
  return { server, user, device, runtime, fetchAccount, getAccount };
}

test('four requests that get 401 at once share one refresh', async () => {
  const { server, user, fetchAccount } = await createFixture();
  server.accessTokens.clear();

  const accounts = await Promise.all([1, 2, 3, 4].map(fetchAccount));

  expect(accounts.map(account => account.user.id)).toEqual(Array(4).fill(user.id));
  expect(server.requests.filter(request => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a network failure during a refresh keeps the session', async () => {
  const { server, fetchAccount, getAccount } = await createFixture();
  server.accessTokens.clear();
  server.route('POST', '/auth/refresh', () => Promise.reject(new TypeError('Network request failed')), {
    isPublic: true,
  });

  await expect(fetchAccount()).rejects.toBeInstanceOf(NetworkError);

  expect(getAccount()).not.toBeNull();
});

test('a rejected refresh token ends the session', async () => {
  const { server, device, fetchAccount, getAccount } = await createFixture();
  server.accessTokens.clear();
  server.refreshTokens.clear();

  await expect(fetchAccount()).rejects.toThrow('Session ended');

  expect([getAccount(), device.secureStorage.items.size]).toEqual([null, 0]);
});

test("a response that arrives after sign-out leaves nothing of that user's in memory or storage", async () => {
  const { server, user, device, runtime, fetchAccount } = await createFixture();
  await runtime.queryClient.fetchQuery({ ...PERSISTED, queryKey: ['early'], queryFn: fetchAccount });
  server.route('GET', '/me', () => new Promise(resolve => setTimeout(resolve, 500, { user })));
  const lateRequest = runtime.queryClient.prefetchQuery({
    ...PERSISTED,
    queryKey: ['late'],
    queryFn: fetchAccount,
  });
  await jest.advanceTimersByTimeAsync(1);

  await runtime.endSession();
  await runtime.startSession(server.createSession(server.createUser()));
  await jest.advanceTimersByTimeAsync(3000);
  await lateRequest;

  const contents = [
    runtime.store.getState(),
    runtime.queryClient.getQueriesData({}),
    [...device.keyValueStorage.items],
  ];
  expect(JSON.stringify(contents)).not.toContain('First User');
});

test('a query that does not opt in is not stored', async () => {
  const { device, runtime } = await createFixture();

  await runtime.queryClient.fetchQuery({ queryKey: ['health'], queryFn: () => 'Classmate' });
  await runtime.queryClient.fetchQuery({ ...PERSISTED, queryKey: ['card'], queryFn: () => 'Own card' });

  expect(await listStoredKeys(device)).toEqual(['card']);
});

async function listStoredKeys(device) {
  await jest.advanceTimersByTimeAsync(3000);
  return JSON.parse(device.keyValueStorage.items.get('queries')).clientState.queries.map(
    query => query.queryKey[0],
  );
}

test('the stored cache drops its oldest queries when it is full', async () => {
  const { device, runtime } = await createFixture();

  for (const key of ['old', 'middle', 'new']) {
    await runtime.queryClient.fetchQuery({
      ...PERSISTED,
      queryKey: [key],
      queryFn: () => 'x'.repeat(250_000),
    });
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(await listStoredKeys(device)).toEqual(['new', 'middle']);
});

test('data that the server has withdrawn is removed from storage', async () => {
  const { device, runtime } = await createFixture();
  const options = { ...PERSISTED, queryKey: ['notices'], staleTime: 0 };
  await runtime.queryClient.fetchQuery({ ...options, queryFn: () => 'Notice' });

  await runtime.queryClient.prefetchQuery({
    ...options,
    queryFn: () => getData(runtime.api.GET('/withdrawn')),
  });

  expect(await listStoredKeys(device)).toEqual([]);
});

test('a request without a response after 10 s marks the API unreachable', async () => {
  const { device, runtime, fetchAccount } = await createFixture();
  device.fetch = request => new Promise((_, reject) => request.signal.addEventListener('abort', reject));

  const outcome = fetchAccount().catch(error => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
  expect(runtime.store.getState().connection.isReachable).toBe(false);
});

test("the clock follows the server's", async () => {
  const { server, runtime, fetchAccount } = await createFixture();
  server.setTime('2027-06-01T00:00Z');

  await fetchAccount();

  expect(new Date(Date.now() + runtime.store.getState().connection.clockOffsetMs)).toEqual(server.now);
});

test('tokens left in the keychain by an earlier installation are removed', async () => {
  const { device } = await createFixture();
  device.keyValueStorage.items.clear();

  await loadRuntime(device);

  expect(device.secureStorage.items.size).toBe(0);
});
