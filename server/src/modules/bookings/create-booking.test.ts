import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { bookingSlots } from './tables.ts';

async function createFixture(schoolOptions = {}) {
  const school = await createTestSchool(schoolOptions);
  const [student, otherStudent, room] = await Promise.all([
    school.createUser(),
    school.createUser(),
    school.createRoom(),
  ]);
  // Slots 22 and 23 are 18:00–19:00.
  const bookRoom = (user, overrides = {}) =>
    user.post('/bookings', {
      idempotencyKey: randomUUID(),
      roomId: room.id,
      date: '2027-03-01',
      startSlot: 22,
      endSlot: 24,
      ...overrides,
    });
  return { school, student, otherStudent, room, bookRoom };
}

test('confirms a piano booking at once', async () => {
  const { student, bookRoom } = await createFixture();
  expect(await bookRoom(student)).toMatchObject({
    status: 201,
    body: { status: 'confirmed', startsAt: '2027-03-01T10:00:00.000Z', endsAt: '2027-03-01T11:00:00.000Z' },
  });
});

test('accepts one of two concurrent overlapping bookings and leaves no stray slot rows', async () => {
  const { student, otherStudent, room, bookRoom } = await createFixture();
  const responses = await Promise.all([
    bookRoom(student),
    bookRoom(otherStudent, { startSlot: 23, endSlot: 25 }),
  ]);
  expect(responses.map(response => response.body.code).sort()).toEqual(['SLOT_CONFLICT', undefined]);
  expect(await db.$count(bookingSlots, eq(bookingSlots.roomId, room.id))).toBe(2);
});

test('accepts one of two concurrent bookings that would together exceed the limit', async () => {
  const { student, bookRoom } = await createFixture();
  await bookRoom(student);
  const responses = await Promise.all(['2027-03-02', '2027-03-03'].map(date => bookRoom(student, { date })));
  expect(responses.map(response => response.body.code).sort()).toEqual(['BOOKING_LIMIT_EXCEEDED', undefined]);
});

test('does not count a past booking towards the limit', async () => {
  const { school, student, bookRoom } = await createFixture();
  await bookRoom(student);
  await bookRoom(student, { date: '2027-03-03' });
  school.setTime('2027-03-02T09:00+08:00');
  expect((await bookRoom(student, { date: '2027-03-04' })).status).toBe(201);
});

test('does not count a cancelled booking towards the limit', async () => {
  const { student, bookRoom } = await createFixture();
  const { body } = await bookRoom(student);
  await bookRoom(student, { date: '2027-03-03' });
  await student.post(`/bookings/${body.id}/cancel`);
  expect((await bookRoom(student, { date: '2027-03-04' })).status).toBe(201);
});

test('refuses two rooms at the same time', async () => {
  const { school, student, bookRoom } = await createFixture();
  await bookRoom(student);
  const response = await bookRoom(student, { roomId: (await school.createRoom()).id });
  expect(response.body.code).toBe('BOOKING_TIME_CONFLICT');
});

test('refuses a closed room', async () => {
  const { school, student, bookRoom } = await createFixture();
  const response = await bookRoom(student, { roomId: (await school.createRoom({ open: false })).id });
  expect(response.body.code).toBe('ROOM_CLOSED');
});

test.each([
  ['5 slots', { endSlot: 27 }, 'VALIDATION_FAILED'],
  ['0 slots', { endSlot: 22 }, 'VALIDATION_FAILED'],
  ['a slot that has started', { startSlot: 4, endSlot: 5 }, 'SLOT_IN_PAST'],
  ['today + 8', { date: '2027-03-09' }, 'BOOKING_TOO_FAR_AHEAD'],
])('refuses %s', async (_, overrides, expectedCode) => {
  const { student, bookRoom } = await createFixture();
  expect((await bookRoom(student, overrides)).body.code).toBe(expectedCode);
});

test("counts today + 7 in the school's timezone", async () => {
  const { student, bookRoom } = await createFixture({ time: '2027-03-01T16:30Z' });
  expect((await bookRoom(student, { date: '2027-03-09' })).status).toBe(201);
});

test('uses summer time on the day that the clocks change', async () => {
  const { student, bookRoom } = await createFixture({ timezone: 'Europe/London', time: '2027-03-27T12:00Z' });
  const booking = await bookRoom(student, { date: '2027-03-28' });
  const availability = await student.get('/rooms/availability?kind=piano&date=2027-03-28');
  expect(booking.body.startsAt).toBe('2027-03-28T17:00:00.000Z');
  expect(availability.body.slots).toHaveLength(30);
});

test('returns the first result for a repeated idempotency key', async () => {
  const { student, bookRoom } = await createFixture();
  const [first, second] = await Promise.all([1, 2].map(() => bookRoom(student, { idempotencyKey: 'K1' })));
  expect(second).toMatchObject({ status: 201, body: first.body });
});

test('refuses an idempotency key that is reused with another body', async () => {
  const { student, bookRoom } = await createFixture();
  await bookRoom(student, { idempotencyKey: 'K1' });
  const response = await bookRoom(student, { idempotencyKey: 'K1', date: '2027-03-02' });
  expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

test("shows another student's slot as reserved, without an identity", async () => {
  const { student, otherStudent, bookRoom } = await createFixture();
  await bookRoom(otherStudent);
  const { body } = await student.get('/rooms/availability?kind=piano');
  expect(body.rooms[0].slots[22]).toEqual({ state: 'reserved' });
});

test('frees the slots of a cancelled booking', async () => {
  const { student, otherStudent, bookRoom } = await createFixture();
  const { body } = await bookRoom(student);
  await student.post(`/bookings/${body.id}/cancel`);
  expect((await bookRoom(otherStudent)).status).toBe(201);
});

test('refuses a cancellation at the start time', async () => {
  const { school, student, bookRoom } = await createFixture();
  const { body } = await bookRoom(student);
  school.setTime('2027-03-01T18:00+08:00');
  expect((await student.post(`/bookings/${body.id}/cancel`)).body.code).toBe('BOOKING_NOT_CANCELLABLE');
});

test("hides a school's rooms and bookings from another school's token", async () => {
  const { student, bookRoom } = await createFixture();
  const { body } = await bookRoom(student);
  const outsider = await (await createTestSchool()).createUser();
  expect((await outsider.get('/rooms/availability?kind=piano')).body.rooms).toEqual([]);
  expect((await outsider.get(`/bookings/${body.id}`)).status).toBe(404);
  expect((await outsider.post(`/bookings/${body.id}/cancel`)).status).toBe(404);
  expect((await bookRoom(outsider, { date: '2027-03-02' })).status).toBe(404);
});
