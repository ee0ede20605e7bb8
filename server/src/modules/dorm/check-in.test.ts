import { expect, test } from 'vitest';
import { createDormFixture, MONDAY, TUESDAY } from '../../../test/support/dorm-fixture.ts';

test.each(['19:59', '23:30'])('refuses a scan at %s and names the hours', async time => {
  const { student, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, time);
  await expect(checkIn(student)).rejects.toMatchObject({
    code: 'DORM_CHECK_IN_CLOSED',
    details: { opensAt: new Date('2027-03-01T12:00Z'), closesAt: new Date('2027-03-01T15:30Z') },
  });
});

test.each(['20:01', '23:29'])('accepts a scan at %s', async time => {
  const { student, setTime, checkIn, getStatus } = await createDormFixture();
  setTime(MONDAY, time);
  await checkIn(student);
  expect(await getStatus(student)).toBe('checkedIn');
});

test('keeps the time of the first scan', async () => {
  const { student, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  setTime(MONDAY, '22:00');
  expect((await checkIn(student)).checkedInAt).toEqual(new Date('2027-03-01T13:00Z'));
});

test("refuses a scan at another building's terminal", async () => {
  const { school, student, setTime, checkIn } = await createDormFixture();
  const { building } = await school.createDorm();
  setTime(MONDAY, '21:00');
  await expect(checkIn(student, building.id)).rejects.toMatchObject({ code: 'DORM_WRONG_BUILDING' });
});

test('refuses a scan by a student without a bed', async () => {
  const { school, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await expect(checkIn(await school.createUser())).rejects.toMatchObject({ code: 'DORM_NO_BED' });
});

test('shows a resident their bed, roommates and status', async () => {
  const { student, setTime } = await createDormFixture();
  setTime(MONDAY, '21:00');
  expect((await student.get('/dorm/residence')).body).toMatchObject({
    tonight: { buildingName: 'Maple Hall', roomName: '304', bed: 1, status: 'pending', canCheckIn: true },
    roommates: [{ name: 'Chen Wei', bed: 2 }],
  });
});

test('shows no bed to a student without one', async () => {
  const { school } = await createDormFixture();
  expect((await (await school.createUser()).get('/dorm/residence')).body.tonight).toBeNull();
});

test.each([
  ['available when one is online', 0, true],
  ['unavailable when all are offline', 60_000, false],
])("reports the building's terminals as %s", async (_, silenceMs, expected) => {
  const { school, student, building } = await createDormFixture();
  const lastSeenAt = new Date(Date.now() - silenceMs);
  await school.createTerminal({ type: 'reader', dormBuildingId: building.id, lastSeenAt });
  expect((await student.get('/dorm/residence')).body.isTerminalAvailable).toBe(expected);
});

test('lists earlier nights, newest first, a page at a time', async () => {
  const { student, setTime, checkIn, closeNight } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  await closeNight(TUESDAY);
  setTime('2027-03-03', '09:00');
  const { body: firstPage } = await student.get('/dorm/checks?limit=1');
  const { body: secondPage } = await student.get(`/dorm/checks?limit=1&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { date: TUESDAY, status: 'absent' },
    { date: MONDAY, status: 'checkedIn' },
  ]);
});

test('reminds a student at 23:00', async () => {
  const { student } = await createDormFixture();
  const { body } = await student.get('/dorm/reminders');
  expect(body.items[0]).toMatchObject({ date: MONDAY, remindAt: '2027-03-01T15:00:00.000Z' });
});

test("drops tonight's reminder after a check-in", async () => {
  const { student, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  expect((await student.get('/dorm/reminders')).body.items[0].date).toBe(TUESDAY);
});

test('drops the reminder of a night that leave covers', async () => {
  const { student, createApprovedLeave } = await createDormFixture();
  await createApprovedLeave();
  expect((await student.get('/dorm/reminders')).body.items[0].date).toBe(TUESDAY);
});

test('reminds a manager at 23:30, from the date on which check-in starts', async () => {
  const { manager } = await createDormFixture({}, { checkInStartDate: TUESDAY });
  expect((await manager.get('/dorm/reminders')).body.items[0].remindAt).toBe('2027-03-02T15:30:00.000Z');
});
