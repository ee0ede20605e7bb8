import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendHeartbeat, setTerminalOffline } from '../../../test/support/terminals.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { auditEntries } from '../audit/tables.ts';
import { terminals } from './tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const [admin, zone, room] = await Promise.all([
    school.createUser('admin'),
    school.createZone(),
    school.createRoom(),
  ]);
  const input = { name: 'P1 door', type: 'doorLock', zoneId: zone.id, roomId: room.id };
  return {
    school,
    admin,
    room,
    input,
    registerTerminal: (overrides = {}) => admin.post('/terminals', { ...input, ...overrides }),
    sendHeartbeatWithKey: ({ terminalId, key }) =>
      school.createClient(key).post(`/terminals/${terminalId}/heartbeat`),
  };
}

test('returns a key that the new terminal can send heartbeats with', async () => {
  const { registerTerminal, sendHeartbeatWithKey } = await createFixture();
  const { body } = await registerTerminal();
  expect((await sendHeartbeatWithKey(body)).status).toBe(200);
});

test('does not store the key in clear text', async () => {
  const { registerTerminal } = await createFixture();
  const { body } = await registerTerminal();
  const rows = await db.select().from(terminals).where(eq(terminals.id, body.terminalId));
  expect(JSON.stringify(rows)).not.toContain(body.key);
});

test.each([
  ['a second terminal for a room', { name: 'Other' }, 'TERMINAL_ROOM_IN_USE'],
  ['a duplicate name', { roomId: null }, 'NAME_IN_USE'],
])('refuses %s', async (_description, overrides, code) => {
  const { registerTerminal } = await createFixture();
  await registerTerminal();
  expect(await registerTerminal(overrides)).toMatchObject({ status: 409, body: { code } });
});

test.each([
  ['a payment terminal without a merchant', { type: 'posMachine', roomId: null }, 'merchantName'],
  ['a payment terminal in a room', { type: 'posMachine', merchantName: 'Store' }, 'roomId'],
  ['a door lock at a dorm', { roomId: null, dormBuildingId: crypto.randomUUID() }, 'dormBuildingId'],
])('refuses %s', async (_description, overrides, path) => {
  const { registerTerminal } = await createFixture();
  expect(await registerTerminal(overrides)).toMatchObject({ status: 422, body: { fields: [{ path }] } });
});

test("refuses another school's room", async () => {
  const { registerTerminal } = await createFixture();
  const otherRoom = await (await createTestSchool()).createRoom();
  expect((await registerTerminal({ roomId: otherRoom.id })).status).toBe(404);
});

test("hides another school's terminal", async () => {
  const { admin } = await createFixture();
  const otherTerminal = await (await createTestSchool()).createTerminal();
  expect((await admin.get(`/terminals/${otherTerminal.id}`)).status).toBe(404);
  expect((await admin.post(`/terminals/${otherTerminal.id}/rotate-key`)).status).toBe(404);
});

test.each(['student', 'teacher', 'dormManager'])('forbids a %s to register a terminal', async role => {
  const { school, input } = await createFixture();
  const user = await school.createUser(role);
  expect((await user.post('/terminals', input)).status).toBe(403);
});

test('moves a terminal to a room', async () => {
  const { school, admin, room, input } = await createFixture();
  const terminal = await school.createTerminal();
  const { body } = await admin.put(`/terminals/${terminal.id}`, input);
  expect(body).toMatchObject({ name: 'P1 door', room: { id: room.id }, canPair: true });
});

test('accepts only the new key after a rotation', async () => {
  const { school, admin, sendHeartbeatWithKey } = await createFixture();
  const terminal = await school.createTerminal();
  const { body } = await admin.post(`/terminals/${terminal.id}/rotate-key`);
  expect((await sendHeartbeat(terminal)).status).toBe(401);
  expect((await sendHeartbeatWithKey(body)).status).toBe(200);
});

test.each(['rotate-key', 'retire'])("closes the terminal's socket on %s", async action => {
  const { school, admin } = await createFixture();
  const terminal = await school.createTerminal();
  await admin.post(`/terminals/${terminal.id}/${action}`);
  expect(school.events.disconnected).toEqual([`terminal:${terminal.id}`]);
});

test('revokes the key of a retired terminal', async () => {
  const { school, admin } = await createFixture();
  const terminal = await school.createTerminal();
  await admin.post(`/terminals/${terminal.id}/retire`);
  expect((await sendHeartbeat(terminal)).status).toBe(401);
});

test('issues no key for a retired terminal', async () => {
  const { school, admin } = await createFixture();
  const terminal = await school.createTerminal();
  await admin.post(`/terminals/${terminal.id}/retire`);
  expect((await admin.post(`/terminals/${terminal.id}/rotate-key`)).body.code).toBe('TERMINAL_RETIRED');
});

test("releases a retired terminal's room and name for its replacement", async () => {
  const { admin, registerTerminal } = await createFixture();
  await admin.post(`/terminals/${(await registerTerminal()).body.terminalId}/retire`);
  expect((await registerTerminal()).status).toBe(201);
});

test('audits every change', async () => {
  const { admin, input, registerTerminal } = await createFixture();
  const path = `/terminals/${(await registerTerminal()).body.terminalId}`;
  await admin.put(path, input);
  for (const action of ['rotate-key', 'pairing-code', 'retire']) await admin.post(`${path}/${action}`);
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.actorId, admin.id));
  expect(entries.map(entry => entry.action).sort()).toEqual([
    'terminalKeyRotated',
    'terminalPairingCodeIssued',
    'terminalRegistered',
    'terminalRetired',
    'terminalUpdated',
  ]);
});

test('filters the offline terminals and counts the online ones', async () => {
  const { school, admin } = await createFixture();
  await school.createTerminal({ name: 'Online' });
  await school.createTerminal({ name: 'New', lastSeenAt: null });
  await setTerminalOffline(await school.createTerminal({ name: 'Silent' }));
  expect((await admin.get('/terminals?filter=offline')).body).toMatchObject({
    items: [{ name: 'New' }, { name: 'Silent' }],
    activeCount: 3,
    onlineCount: 1,
  });
});

test('pages terminals by name', async () => {
  const { school, admin } = await createFixture();
  for (const name of ['B', 'C', 'A']) await school.createTerminal({ name });
  const { nextCursor } = (await admin.get('/terminals?limit=2')).body;
  expect((await admin.get(`/terminals?cursor=${nextCursor}`)).body.items).toMatchObject([{ name: 'C' }]);
});

test('names the terminal that occupies a room in the options', async () => {
  const { admin, registerTerminal } = await createFixture();
  const { terminalId } = (await registerTerminal()).body;
  expect((await admin.get('/terminals/options')).body.rooms).toMatchObject([{ terminalId }]);
});
