import { once } from 'node:events';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { parseConfig } from '../src/config.ts';
import { channels } from '../src/realtime/events.ts';
import { startServer } from '../src/server.ts';
import { createApiClient } from './support/api-client.ts';
import { createTestSchool } from './support/test-school.ts';

let server;
const getUrl = () => `http://127.0.0.1:${server.port}`;
const createHttpClient = user =>
  createApiClient({ request: (path, options) => fetch(getUrl() + path, options) }, user.accessToken);

beforeAll(async () => {
  server = await startServer({
    config: parseConfig({ DATABASE_URL: inject('databaseUrl'), PORT: '0', LOG_LEVEL: 'error' }),
    clock: { now: () => new Date('2027-03-01T09:00+08:00') },
    startWorker: async () => ({ stop: async () => {} }),
  });
});
afterAll(() => server.stop());

function openSocket(accessToken) {
  const socket = io(getUrl(), { transports: ['websocket'], forceNew: true, auth: { accessToken } });
  onTestFinished(() => void socket.close());
  return socket;
}

/** Returns a function that resolves to the names of the events received so far. */
async function recordEvents(user) {
  const socket = openSocket(user.accessToken);
  const eventNames = [];
  socket.onAny(name => eventNames.push(name));
  await once(socket, 'connect');
  return async () => {
    // A socket receives events in order, so everything published earlier arrives before this marker.
    server.dependencies.events.publish([channels.user(user.id)], 'changed', { topic: 'marker' });
    await new Promise(resolve => socket.on('changed', ({ topic }) => topic === 'marker' && resolve()));
    return eventNames.slice(0, -1);
  };
}

test('a socket with an invalid token is refused', async () => {
  const [error] = await once(openSocket('invalid'), 'connect_error');
  expect(error.message).toBe('UNAUTHENTICATED');
});

test("a fever reaches the student's teacher and no other student, teacher or school", async () => {
  const school = await createTestSchool();
  const [student, classmate, teacher] = [
    await school.createUser(),
    await school.createUser(),
    await school.createUser('teacher'),
  ];
  await school.createClass([student, classmate, teacher]);
  const otherUsers = [
    classmate,
    await school.createUser('teacher'),
    await (await createTestSchool()).createUser('admin'),
  ];
  const [listTeacherEvents, ...otherListers] = await Promise.all([teacher, ...otherUsers].map(recordEvents));

  await createHttpClient(student).post('/health', { tempC: 38 });

  expect(await listTeacherEvents()).toContain('notification');
  expect(await Promise.all(otherListers.map(listEvents => listEvents()))).toEqual([[], [], []]);
});

test('an event with an empty audience reaches nobody', async () => {
  const listEvents = await recordEvents(await (await createTestSchool()).createUser());

  server.dependencies.events.publish([], 'changed', { topic: 'card' });

  expect(await listEvents()).toEqual([]);
});

test('disabling a user closes their socket', async () => {
  const school = await createTestSchool();
  const student = await school.createUser();
  const socket = openSocket(student.accessToken);
  await once(socket, 'connect');
  const disconnection = once(socket, 'disconnect');

  await createHttpClient(await school.createUser('admin')).post(`/admin/users/${student.id}/disable`);

  expect((await disconnection)[0]).toBe('io server disconnect');
});
