import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { auditEntries } from '../audit/tables.ts';
import { cancelBookingsOnDates, cancelFutureBookingsOfUser } from './bulk-cancel.ts';
import { completeCheckIn } from './check-in.ts';

const ROOM_INPUT = { kind: 'piano', name: 'Recital room', location: 'Music Building 1F', capacity: 4 };

test('offers a new room to students', async () => {
  const { student, admin } = await createBookingFixture();
  await admin.post('/rooms', ROOM_INPUT);
  const { body } = await student.get('/rooms/availability?kind=piano');
  expect(body.rooms).toContainEqual(expect.objectContaining(ROOM_INPUT));
});

test('lists each room with its terminal', async () => {
  const { admin, room, lab, terminal } = await createBookingFixture();
  const { items } = (await admin.get('/rooms')).body;
  expect(items.find(item => item.id === room.id)).toMatchObject({ terminal: { name: terminal.name } });
  expect(items.find(item => item.id === lab.id)).toMatchObject({ terminal: null, terminalStatus: 'none' });
});

test('refuses a duplicate name', async () => {
  const { admin, room } = await createBookingFixture();
  expect((await admin.post('/rooms', { ...ROOM_INPUT, name: room.name })).body.code).toBe('NAME_IN_USE');
});

test('edits a room', async () => {
  const { admin, lab } = await createBookingFixture();
  expect((await admin.put(`/rooms/${lab.id}`, ROOM_INPUT)).body).toMatchObject(ROOM_INPUT);
});

test('refuses to change the kind of a room that has bookings', async () => {
  const { student, admin, lab, bookLab } = await createBookingFixture();
  await bookLab(student);
  expect((await admin.put(`/rooms/${lab.id}`, ROOM_INPUT)).body.code).toBe('ROOM_HAS_BOOKINGS');
});

test('lists the bookings that closing would cancel', async () => {
  const { student, otherStudent, admin, room, bookRoom, bookLab } = await createBookingFixture();
  const { body: booking } = await bookRoom(student);
  await bookLab(otherStudent);
  const { body } = await admin.get(`/rooms/${room.id}/affected-bookings`);
  expect(body).toMatchObject({ totalCount: 1, items: [{ id: booking.id, status: 'confirmed' }] });
});

test('cancels the bookings of a closed room and notifies their holders', async () => {
  const { school, student, admin, room, bookRoom } = await createBookingFixture();
  const { body: booking } = await bookRoom(student);
  await admin.post(`/rooms/${room.id}/close`, { expectedBookingCount: 1 });
  const { body } = await student.get(`/bookings/${booking.id}`);
  expect(body).toMatchObject({ status: 'cancelled', cancelReason: 'roomClosed' });
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'bookingCancelled' }]);
});

test('refuses to close a room with more bookings than were shown', async () => {
  const { student, admin, room, bookRoom } = await createBookingFixture();
  const { body: booking } = await bookRoom(student);
  const response = await admin.post(`/rooms/${room.id}/close`, { expectedBookingCount: 0 });
  expect(response.body.code).toBe('ROOM_BOOKINGS_CHANGED');
  expect((await student.get(`/bookings/${booking.id}`)).body.status).toBe('confirmed');
});

test('lets a checked-in booking run to its end in a closed room', async () => {
  const { school, student, admin, room, bookRoom, getUserContext } = await createBookingFixture();
  const { body: booking } = await bookRoom(student);
  school.setTime('2027-03-01T18:00+08:00');
  await completeCheckIn(getUserContext(student), booking.id);
  await admin.post(`/rooms/${room.id}/close`, { expectedBookingCount: 0 });
  expect((await student.get(`/bookings/${booking.id}`)).body).toMatchObject({
    status: 'checkedIn',
    room: { open: false },
  });
});

test('accepts bookings in a reopened room', async () => {
  const { school, student, admin, bookRoom } = await createBookingFixture();
  const room = await school.createRoom({ open: false });
  await admin.post(`/rooms/${room.id}/open`);
  expect((await bookRoom(student, { roomId: room.id })).status).toBe(201);
});

test('audits each change of a room', async () => {
  const { admin } = await createBookingFixture();
  const { body: room } = await admin.post('/rooms', ROOM_INPUT);
  await admin.put(`/rooms/${room.id}`, { ...ROOM_INPUT, capacity: 6 });
  await admin.post(`/rooms/${room.id}/close`, { expectedBookingCount: 0 });
  await admin.post(`/rooms/${room.id}/open`);
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.subjectId, room.id));
  expect(entries.map(entry => entry.action).sort()).toEqual([
    'roomClosed',
    'roomCreated',
    'roomOpened',
    'roomUpdated',
  ]);
});

test('forbids a teacher to add a room', async () => {
  const { teacher } = await createBookingFixture();
  expect((await teacher.post('/rooms', ROOM_INPUT)).status).toBe(403);
});

test("hides a room from another school's administrator", async () => {
  const { room } = await createBookingFixture();
  const outsider = await (await createTestSchool()).createUser('admin');
  expect((await outsider.put(`/rooms/${room.id}`, ROOM_INPUT)).status).toBe(404);
  expect((await outsider.get(`/rooms/${room.id}/affected-bookings`)).status).toBe(404);
  expect((await outsider.post(`/rooms/${room.id}/close`, { expectedBookingCount: 0 })).status).toBe(404);
});

test('cancels only the bookings on the closed dates', async () => {
  const { school, student, bookRoom } = await createBookingFixture();
  await bookRoom(student, { date: '2027-03-03' });
  await bookRoom(student, { date: '2027-03-04' });
  await cancelBookingsOnDates(school.getContext(), { startDate: '2027-03-02', endDate: '2027-03-03' });
  expect((await student.get('/bookings?period=upcoming')).body.items).toMatchObject([{ date: '2027-03-04' }]);
});

test("frees the slots of a disabled user's bookings", async () => {
  const { school, student, otherStudent, bookRoom } = await createBookingFixture();
  await bookRoom(student);
  await cancelFutureBookingsOfUser(school.getContext(), student.id);
  expect((await bookRoom(otherStudent)).status).toBe(201);
});
