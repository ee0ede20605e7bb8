import { expect, test } from 'vitest';
import { scanTerminal, sendHeartbeat, setTerminalOffline } from '../../../test/support/terminals.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool({ time: '2027-03-01T21:00+08:00' });
  const student = await school.createUser();
  const { building } = await school.createDorm({ name: 'Maple Hall', residents: [student] });
  const terminal = await school.createTerminal({ type: 'reader', dormBuildingId: building.id });
  return { school, student, terminal };
}

test('checks a resident in for the night', async () => {
  const { student, terminal } = await createFixture();
  expect((await scanTerminal(student, terminal)).body).toEqual({
    kind: 'dorm',
    buildingName: 'Maple Hall',
    checkedInAt: '2027-03-01T13:00:00.000Z',
  });
});

test("tells the terminal's display to refresh after a check-in", async () => {
  const { school, student, terminal } = await createFixture();
  await scanTerminal(student, terminal);
  expect(school.events.published).toContainEqual({
    channelNames: [`terminal:${terminal.id}`],
    name: 'changed',
    payload: { topic: 'terminals' },
  });
});

test('confirms nothing on the display when the check-in is refused', async () => {
  const { school, student, terminal } = await createFixture();
  school.setTime('2027-03-01T19:00+08:00');
  expect((await scanTerminal(student, terminal)).body.code).toBe('DORM_CHECK_IN_CLOSED');
  expect((await terminal.get(`/terminals/${terminal.id}/display`)).body.lastCheckInAt).toBeNull();
});

test('answers 503 when the entrance terminal is offline', async () => {
  const { student, terminal } = await createFixture();
  const { code } = (await sendHeartbeat(terminal)).body;
  await setTerminalOffline(terminal);
  expect((await student.post(`/terminals/${terminal.id}/scan`, { code })).status).toBe(503);
});

test('refuses a scan at a terminal without a room or dorm building', async () => {
  const { school, student } = await createFixture();
  const reader = await school.createTerminal({ type: 'reader' });
  expect((await scanTerminal(student, reader)).body.code).toBe('TERMINAL_HAS_NO_CHECK_IN');
});

test('forbids a scan by a dorm manager', async () => {
  const { school, terminal } = await createFixture();
  expect((await scanTerminal(await school.createUser('dormManager'), terminal)).status).toBe(403);
});
