import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { createApiClient } from './support/api-client.ts';
import { sendHeartbeat } from './support/terminals.ts';
import { createTestSchool } from './support/test-school.ts';

let serverA;
let serverB;

async function startServerProcess() {
  const child = fork(new URL('./support/server-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: inject('databaseUrl'), FIXED_TIME: '2027-03-01T17:55+08:00' },
  });
  const [{ port }] = await once(child, 'message');
  const url = `http://127.0.0.1:${port}`;
  return { child, url, request: (path, options) => fetch(url + path, options) };
}

beforeAll(async () => {
  serverA = await startServerProcess();
  serverB = await startServerProcess();
}, 60_000);

afterAll(() => {
  serverA.child.disconnect();
  serverB.child.disconnect();
});

/** The door's socket is connected to process A. The student holds its room from 18:00. */
async function createFixture() {
  const school = await createTestSchool();
  const student = await school.createUser();
  const room = await school.createRoom();
  const terminal = await school.createTerminal({ roomId: room.id });
  await student.post('/bookings', {
    idempotencyKey: randomUUID(),
    roomId: room.id,
    date: '2027-03-01',
    startSlot: 22,
    endSlot: 24,
  });

  const socket = io(serverA.url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { terminalKey: terminal.key },
  });
  onTestFinished(() => {
    socket.close();
  });
  await new Promise(resolve => socket.once('connect', () => resolve(undefined)));

  const { code } = (await sendHeartbeat({ id: terminal.id, ...createApiClient(serverA, terminal.key) })).body;
  const scanOnServerB = () =>
    createApiClient(serverB, student.accessToken).post(`/terminals/${terminal.id}/scan`, { code });
  return { school, terminal, socket, scanOnServerB };
}

test('unlocks a door connected to process A for a scan that reaches process B', async () => {
  const { socket, scanOnServerB } = await createFixture();
  const commandIds = new Set();
  socket.on('unlock', (command, acknowledge) => {
    commandIds.add(command.commandId);
    acknowledge(true);
  });
  expect(await scanOnServerB()).toMatchObject({ status: 200, body: { isDoorUnlocked: true } });
  expect(commandIds.size).toBe(1);
});

test('answers 503 when the door stays silent for 3 seconds', { timeout: 15_000 }, async () => {
  const { scanOnServerB } = await createFixture();
  expect(await scanOnServerB()).toMatchObject({ status: 503, body: { code: 'TERMINAL_UNAVAILABLE' } });
});

test('answers 503 when the door reports that it did not open', async () => {
  const { socket, scanOnServerB } = await createFixture();
  socket.on('unlock', (_command, acknowledge) => acknowledge(false));
  expect((await scanOnServerB()).status).toBe(503);
});

test('closes the socket on process A when process B rotates the key', async () => {
  const { school, terminal, socket } = await createFixture();
  const admin = await school.createUser('admin');
  const disconnection = new Promise(resolve => socket.once('disconnect', resolve));
  await createApiClient(serverB, admin.accessToken).post(`/terminals/${terminal.id}/rotate-key`);
  expect(await disconnection).toBe('io server disconnect');
});
