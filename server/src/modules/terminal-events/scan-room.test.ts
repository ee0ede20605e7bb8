import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { scanTerminal, sendHeartbeat, setTerminalOffline } from '../../../test/support/terminals.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { bookings } from '../bookings/tables.ts';
import { locationEvents } from '../locate/tables.ts';
import { buildHeartbeat } from '../terminals/check-in-codes.ts';

/** The student holds room P1 from 18:00 to 19:00, and it is 17:55. */
async function createFixture(terminalOverrides = {}) {
  const school = await createTestSchool();
  const student = await school.createUser();
  const room = await school.createRoom({ name: 'P1' });
  const terminal = await school.createTerminal({ roomId: room.id, ...terminalOverrides });
  const { body: booking } = await student.post('/bookings', {
    idempotencyKey: randomUUID(),
    roomId: room.id,
    date: '2027-03-01',
    startSlot: 22,
    endSlot: 24,
  });
  school.setTime('2027-03-01T17:55+08:00');
  return {
    school,
    student,
    terminal,
    scanCode: code => student.post(`/terminals/${terminal.id}/scan`, { code }),
    getBookingRow: async () => (await db.select().from(bookings).where(eq(bookings.id, booking.id)))[0],
    listUnlockCommands: () => school.events.published.filter(event => event.name === 'unlock'),
  };
}

test('unlocks the door and checks the booking in', async () => {
  const { student, terminal, getBookingRow, listUnlockCommands } = await createFixture();
  expect((await scanTerminal(student, terminal)).body).toMatchObject({
    roomName: 'P1',
    isDoorUnlocked: true,
  });
  expect(listUnlockCommands()).toMatchObject([{ channelNames: [`terminal:${terminal.id}`] }]);
  expect((await getBookingRow()).status).toBe('checkedIn');
});

test('accepts the terminal number in place of its id', async () => {
  const { student, terminal } = await createFixture();
  const { code } = (await sendHeartbeat(terminal)).body;
  expect((await student.post(`/terminals/${terminal.number}/scan`, { code })).status).toBe(200);
});

test('unlocks again for a checked-in student until the end', async () => {
  const { school, student, terminal, listUnlockCommands } = await createFixture();
  await scanTerminal(student, terminal);
  school.setTime('2027-03-01T18:59+08:00');
  await scanTerminal(student, terminal);
  school.setTime('2027-03-01T19:00+08:00');
  await scanTerminal(student, terminal);
  expect(listUnlockCommands()).toHaveLength(2);
});

test.each([
  ['a phone', { deviceKind: 'phone' }],
  ['a beacon', { type: 'beacon' }],
])('checks in without an unlock command at %s', async (_description, overrides) => {
  const { student, terminal, listUnlockCommands } = await createFixture(overrides);
  expect(await scanTerminal(student, terminal)).toMatchObject({
    status: 200,
    body: { isDoorUnlocked: false },
  });
  expect(listUnlockCommands()).toEqual([]);
});

test('refuses a 90-second-old code', async () => {
  const { terminal, scanCode } = await createFixture();
  const { code } = buildHeartbeat(terminal, Date.now() - 90_000);
  expect(await scanCode(code)).toMatchObject({ status: 409, body: { code: 'CHECK_IN_CODE_EXPIRED' } });
});

test("opens neither door with another room's code", async () => {
  const { school, student, scanCode, listUnlockCommands } = await createFixture();
  const otherTerminal = await school.createTerminal({ roomId: (await school.createRoom()).id });
  expect((await scanTerminal(student, otherTerminal)).body.code).toBe('BOOKING_WRONG_ROOM');
  expect((await scanCode((await sendHeartbeat(otherTerminal)).body.code)).status).toBe(409);
  expect(listUnlockCommands()).toEqual([]);
});

test('refuses a scan at start + 16 minutes before the job has run', async () => {
  const { school, student, terminal, listUnlockCommands } = await createFixture();
  school.setTime('2027-03-01T18:16+08:00');
  expect((await scanTerminal(student, terminal)).body.code).toBe('BOOKING_CHECK_IN_CLOSED');
  expect(listUnlockCommands()).toEqual([]);
});

test('answers 503 and does not check in when the terminal is offline', async () => {
  const { terminal, scanCode, getBookingRow } = await createFixture();
  await setTerminalOffline(terminal);
  const { code } = buildHeartbeat(terminal, Date.now() - 60_000);
  expect(await scanCode(code)).toMatchObject({ status: 503, body: { code: 'TERMINAL_UNAVAILABLE' } });
  expect((await getBookingRow()).status).toBe('confirmed');
});

test('answers 503 and excuses a no-show when the door does not acknowledge', async () => {
  const { school, student, terminal, getBookingRow } = await createFixture();
  school.events.acknowledges = false;
  expect((await scanTerminal(student, terminal)).status).toBe(503);
  expect(await getBookingRow()).toMatchObject({ status: 'confirmed', noShowExcuse: 'terminalUnavailable' });
});

test('repeats an unlock command that fails early, with the same commandId', async () => {
  const { school, student, terminal } = await createFixture();
  const publishWithAck = vi
    .spyOn(school.events, 'publishWithAck')
    .mockResolvedValueOnce(false)
    .mockResolvedValueOnce(false);
  expect((await scanTerminal(student, terminal)).status).toBe(200);
  const [firstCommand, ...laterCommands] = publishWithAck.mock.calls.map(([, , command]) => command);
  expect(laterCommands).toEqual([firstCommand, firstCommand]);
});

test("records a scan as a detection in the terminal's zone", async () => {
  const { student, terminal } = await createFixture();
  await scanTerminal(student, terminal);
  const rows = await db.select().from(locationEvents).where(eq(locationEvents.userId, student.id));
  expect(rows).toMatchObject([{ zoneId: terminal.zoneId }]);
});

test('records no detection for an expired code', async () => {
  const { student, terminal, scanCode } = await createFixture();
  await scanCode(buildHeartbeat(terminal, Date.now() - 90_000).code);
  expect(await db.$count(locationEvents, eq(locationEvents.userId, student.id))).toBe(0);
});

test("does not find another school's terminal", async () => {
  const { terminal } = await createFixture();
  const otherStudent = await (await createTestSchool()).createUser();
  expect((await scanTerminal(otherStudent, terminal)).status).toBe(404);
});

test('refuses a terminal number that exceeds the column', async () => {
  const { student } = await createFixture();
  expect((await student.post('/terminals/4294967295/scan', { code: '0'.repeat(16) })).status).toBe(422);
});

test('limits an account to 20 scans a minute', async () => {
  const { scanCode } = await createFixture();
  const responses = await Promise.all(Array.from({ length: 21 }, () => scanCode('0'.repeat(16))));
  expect(responses.filter(response => response.status === 429)).toHaveLength(1);
});

test('shows the check-in and the room status on the display, without a name', async () => {
  const { student, terminal } = await createFixture({ deviceKind: 'phone' });
  await scanTerminal(student, terminal);
  const { body } = await terminal.get(`/terminals/${terminal.id}/display`);
  expect(body).toMatchObject({ lastCheckInAt: '2027-03-01T09:55:00.000Z', roomStatus: { state: 'inUse' } });
  expect(JSON.stringify(body)).not.toContain(student.name);
});
