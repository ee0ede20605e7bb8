import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { terminals } from '../terminals/tables.ts';
import { completeCheckIn, findCheckInBooking, recordUnavailableScan } from './check-in.ts';
import { getRoomStatus } from './queries.ts';

async function createFixture(localTime) {
  const fixture = await createBookingFixture();
  const { school, student, room, terminal, bookRoom, getUserContext } = fixture;
  const { body: booking } = await bookRoom(student);
  const setTime = time => school.setTime(`2027-03-01T${time}+08:00`);
  setTime(localTime);

  async function scanDoor(user = student, roomId = room.id) {
    const { id } = await findCheckInBooking(getUserContext(user), roomId);
    return completeCheckIn(getUserContext(user), id);
  }
  const disconnectTerminal = () =>
    db
      .update(terminals)
      .set({ lastSeenAt: new Date(0) })
      .where(eq(terminals.id, terminal.id));
  return { ...fixture, booking, setTime, scanDoor, disconnectTerminal };
}

test.each(['17:50', '18:14'])('checks in at %s', async time => {
  const { scanDoor } = await createFixture(time);
  expect((await scanDoor()).status).toBe('checkedIn');
});

test.each([
  ['17:49', 'BOOKING_CHECK_IN_NOT_OPEN'],
  ['18:16', 'BOOKING_CHECK_IN_CLOSED'],
])('refuses a scan at %s while the job worker is stopped', async (time, code) => {
  const { scanDoor } = await createFixture(time);
  await expect(scanDoor()).rejects.toMatchObject({ code });
});

test('refuses a scan at another room', async () => {
  const { student, lab, scanDoor } = await createFixture('18:00');
  await expect(scanDoor(student, lab.id)).rejects.toMatchObject({ code: 'BOOKING_WRONG_ROOM' });
});

test('refuses a scan by a student without a booking', async () => {
  const { otherStudent, scanDoor } = await createFixture('18:00');
  await expect(scanDoor(otherStudent)).rejects.toMatchObject({ code: 'BOOKING_REQUIRED' });
});

test('refuses a scan for a pending lab booking', async () => {
  const { otherStudent, lab, bookLab, scanDoor } = await createFixture('17:55');
  await bookLab(otherStudent);
  await expect(scanDoor(otherStudent, lab.id)).rejects.toMatchObject({ code: 'BOOKING_NOT_APPROVED' });
});

test('unlocks again without changing the check-in time', async () => {
  const { setTime, scanDoor } = await createFixture('18:00');
  const { checkedInAt } = await scanDoor();
  setTime('18:59');
  expect(await scanDoor()).toMatchObject({ status: 'checkedIn', checkedInAt });
});

test('does not unlock at the end of the booking', async () => {
  const { setTime, scanDoor } = await createFixture('18:00');
  await scanDoor();
  setTime('19:00');
  await expect(scanDoor()).rejects.toMatchObject({ code: 'BOOKING_REQUIRED' });
});

test('checks in the second of two consecutive bookings while the first is in progress', async () => {
  const { student, bookRoom, setTime, scanDoor } = await createFixture('18:00');
  const { body: nextBooking } = await bookRoom(student, { startSlot: 24, endSlot: 25 });
  await scanDoor();
  setTime('18:55');
  expect(await scanDoor()).toMatchObject({ id: nextBooking.id, status: 'checkedIn' });
});

test('completes a timely scan that the no-show job overtook', async () => {
  const { school, student, booking, setTime, getUserContext } = await createFixture('18:14:59');
  const scanContext = getUserContext(student);
  setTime('18:15');
  await school.runJobs();
  expect((await completeCheckIn(scanContext, booking.id)).status).toBe('checkedIn');
});

test('completes a checked-in booking at its end', async () => {
  const { school, student, setTime, scanDoor } = await createFixture('18:00');
  await scanDoor();
  setTime('19:00');
  await school.runJobs();
  expect((await student.get('/bookings?period=past')).body.items).toMatchObject([{ status: 'completed' }]);
});

test('frees the remaining slots of a booking that ends early', async () => {
  const { student, otherStudent, booking, bookRoom, scanDoor } = await createFixture('18:05');
  await scanDoor();
  expect((await student.post(`/bookings/${booking.id}/end`)).body.status).toBe('completed');
  expect((await bookRoom(otherStudent, { startSlot: 23 })).status).toBe(201);
});

test('refuses to end a booking that is not checked in', async () => {
  const { student, booking } = await createFixture('18:05');
  expect((await student.post(`/bookings/${booking.id}/end`)).body.code).toBe('BOOKING_NOT_CHECKED_IN');
});

test.each(['end', 'cancel'])("forbids a teacher to %s a student's booking", async action => {
  const { teacher, booking } = await createFixture('17:55');
  expect((await teacher.post(`/bookings/${booking.id}/${action}`)).status).toBe(403);
});

test('hides a booking from another student', async () => {
  const { otherStudent, booking } = await createFixture('17:55');
  expect((await otherStudent.get(`/bookings/${booking.id}`)).status).toBe(404);
});

test('reports an offline terminal on the booking before any scan', async () => {
  const { student, booking, disconnectTerminal } = await createFixture('17:55');
  await disconnectTerminal();
  expect((await student.get(`/bookings/${booking.id}`)).body.terminalStatus).toBe('offline');
});

test.each([
  [
    { type: 'doorLock', deviceKind: 'hardware' },
    { hasDoorLock: true, hasBeacon: true },
  ],
  [
    { type: 'beacon', deviceKind: 'hardware' },
    { hasDoorLock: false, hasBeacon: true },
  ],
  [
    { type: 'doorLock', deviceKind: 'phone' },
    { hasDoorLock: false, hasBeacon: false },
  ],
])('reports the capabilities of the terminal %j on the booking', async (overrides, expectedFlags) => {
  const { school, student, lab, bookLab } = await createBookingFixture();
  await school.createTerminal({ roomId: lab.id, ...overrides });
  expect((await bookLab(student)).body).toMatchObject(expectedFlags);
});

test('records who made a manual check-in', async () => {
  const { teacher, booking, disconnectTerminal } = await createFixture('18:00');
  await disconnectTerminal();
  const { body } = await teacher.post(`/bookings/${booking.id}/check-in`);
  expect(body).toMatchObject({ status: 'checkedIn', checkedInByName: teacher.name });
});

test('allows a manual check-in in a room without a terminal', async () => {
  const { school, otherStudent, admin, bookRoom } = await createFixture('17:55');
  const { body: booking } = await bookRoom(otherStudent, { roomId: (await school.createRoom()).id });
  expect((await admin.post(`/bookings/${booking.id}/check-in`)).body.status).toBe('checkedIn');
});

test('allows a manual check-in after an online terminal did not unlock', async () => {
  const { student, teacher, booking, getUserContext } = await createFixture('18:00');
  await recordUnavailableScan(getUserContext(student), booking.id);
  expect((await teacher.post(`/bookings/${booking.id}/check-in`)).body.status).toBe('checkedIn');
});

test('refuses a manual check-in while the terminal works', async () => {
  const { teacher, booking } = await createFixture('18:00');
  expect((await teacher.post(`/bookings/${booking.id}/check-in`)).body.code).toBe(
    'MANUAL_CHECK_IN_NOT_ALLOWED',
  );
});

test('refuses a manual check-in before check-in opens', async () => {
  const { teacher, booking, disconnectTerminal } = await createFixture('17:49');
  await disconnectTerminal();
  expect((await teacher.post(`/bookings/${booking.id}/check-in`)).body.code).toBe(
    'MANUAL_CHECK_IN_NOT_ALLOWED',
  );
});

test("lists the day's bookings with their holders for a teacher", async () => {
  const { student, teacher } = await createFixture('09:00');
  const { body } = await teacher.get('/bookings/schedule?kind=piano&date=2027-03-01');
  expect(body.items).toMatchObject([{ holder: { name: student.name }, isOwn: false }]);
});

test("forbids a student to list the day's bookings", async () => {
  const { student } = await createFixture('09:00');
  expect((await student.get('/bookings/schedule?kind=piano&date=2027-03-01')).status).toBe(403);
});

test.each([
  ['17:00', 'available', new Date('2027-03-01T18:00+08:00')],
  ['18:05', 'reserved', new Date('2027-03-01T19:00+08:00')],
  ['18:15', 'available', null],
])('reports the room at %s as %s, without a name', async (time, state, until) => {
  const { school, room } = await createFixture(time);
  expect(await getRoomStatus(school.getContext(), room.id)).toEqual({ roomName: room.name, state, until });
});
