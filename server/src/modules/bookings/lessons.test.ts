import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';
import { scanTerminal } from '../../../test/support/terminals.ts';
import { schoolClosures } from '../schools/tables.ts';

const THREE_WEEKS = { repeatUntil: '2027-03-15' };

async function listUpcomingDates(user) {
  const { body } = await user.get('/bookings?period=upcoming');
  return body.items.map(booking => booking.date);
}

test('shows a lesson to students as reserved', async () => {
  const { student, teacher, reserveLesson } = await createBookingFixture();
  await reserveLesson(teacher);
  const { body } = await student.get('/rooms/availability?kind=piano');
  expect(body.rooms[0].slots[22]).toEqual({ state: 'reserved' });
});

test('reserves each week up to and including repeatUntil', async () => {
  const { teacher, reserveLesson } = await createBookingFixture();
  await reserveLesson(teacher, THREE_WEEKS);
  expect(await listUpcomingDates(teacher)).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
});

test('keeps the local time of a weekly lesson when the clocks change', async () => {
  const { teacher, reserveLesson } = await createBookingFixture({ timezone: 'Europe/London' });
  await reserveLesson(teacher, { date: '2027-03-22', repeatUntil: '2027-03-29' });
  const { body } = await teacher.get('/bookings?period=upcoming');
  expect(body.items.map(booking => booking.startsAt)).toEqual([
    '2027-03-22T18:00:00.000Z',
    '2027-03-29T17:00:00.000Z',
  ]);
});

test('reports bookings and closures as conflicts before saving', async () => {
  const { school, student, teacher, slotRange, bookRoom } = await createBookingFixture();
  await bookRoom(student, { date: '2027-03-08', startSlot: 23, endSlot: 25 });
  await school.insert(schoolClosures, {
    name: 'Spring break',
    startDate: '2027-03-15',
    endDate: '2027-03-19',
  });
  const { body } = await teacher.post('/lessons/preview', { ...slotRange, ...THREE_WEEKS });
  expect(body.occurrences.map(occurrence => occurrence.state)).toEqual([
    'available',
    'reserved',
    'schoolClosed',
  ]);
});

test('saves nothing when a date conflicts', async () => {
  const { student, teacher, bookRoom, reserveLesson } = await createBookingFixture();
  await bookRoom(student, { date: '2027-03-08' });
  expect((await reserveLesson(teacher, THREE_WEEKS)).body.code).toBe('SLOT_CONFLICT');
  expect(await listUpcomingDates(teacher)).toEqual([]);
});

test('leaves out the skipped dates', async () => {
  const { student, teacher, bookRoom, reserveLesson } = await createBookingFixture();
  await bookRoom(student, { date: '2027-03-08' });
  await reserveLesson(teacher, { ...THREE_WEEKS, skippedDates: ['2027-03-08'] });
  expect(await listUpcomingDates(teacher)).toEqual(['2027-03-01', '2027-03-15']);
});

test.each([
  ['repeatUntil before date', { repeatUntil: '2027-02-28' }],
  ['repeatUntil after today + 182', { repeatUntil: '2027-08-31' }],
  ['skipping every date', { skippedDates: ['2027-03-01'] }],
])('refuses %s', async (_, overrides) => {
  const { teacher, reserveLesson } = await createBookingFixture();
  expect((await reserveLesson(teacher, overrides)).status).toBe(422);
});

test('forbids a student to reserve a lesson', async () => {
  const { student, reserveLesson } = await createBookingFixture();
  expect((await reserveLesson(student)).status).toBe(403);
});

test('admits the teacher at any time during the lesson', async () => {
  const { school, teacher, terminal, reserveLesson } = await createBookingFixture();
  const { body } = await reserveLesson(teacher);
  school.setTime('2027-03-01T18:45+08:00');
  await school.runJobs();
  expect((await scanTerminal(teacher, terminal)).body).toMatchObject({
    bookingId: body.id,
    isDoorUnlocked: true,
  });
});

test('completes a lesson without a check-in', async () => {
  const { school, teacher, reserveLesson } = await createBookingFixture();
  const { body } = await reserveLesson(teacher);
  school.setTime('2027-03-01T19:00+08:00');
  await school.runJobs();
  expect((await teacher.get(`/bookings/${body.id}`)).body.status).toBe('completed');
});

test.each([
  [false, ['2027-03-01', '2027-03-15']],
  [true, ['2027-03-01']],
])('cancels the second week with includesLaterWeeks %s', async (includesLaterWeeks, expectedDates) => {
  const { teacher, reserveLesson } = await createBookingFixture();
  await reserveLesson(teacher, THREE_WEEKS);
  const { body } = await teacher.get('/bookings?period=upcoming');
  await teacher.post(`/bookings/${body.items[1].id}/cancel-lesson`, { includesLaterWeeks });
  expect(await listUpcomingDates(teacher)).toEqual(expectedDates);
});

test('moves repeatUntil back when the later weeks are cancelled', async () => {
  const { teacher, reserveLesson } = await createBookingFixture();
  await reserveLesson(teacher, THREE_WEEKS);
  const [firstWeek, , thirdWeek] = (await teacher.get('/bookings?period=upcoming')).body.items;
  await teacher.post(`/bookings/${thirdWeek.id}/cancel-lesson`, { includesLaterWeeks: true });
  expect((await teacher.get(`/bookings/${firstWeek.id}`)).body.repeatUntil).toBe('2027-03-08');
});

test('notifies the teacher once when an administrator cancels a weekly lesson', async () => {
  const { school, teacher, admin, reserveLesson } = await createBookingFixture();
  const { body } = await reserveLesson(teacher, THREE_WEEKS);
  await admin.post(`/bookings/${body.id}/cancel-lesson`, { includesLaterWeeks: true });
  expect(await school.listNotifications(teacher)).toMatchObject([{ kind: 'bookingCancelled' }]);
});

test("forbids a teacher to cancel another user's lesson", async () => {
  const { teacher, admin, reserveLesson } = await createBookingFixture();
  const { body } = await reserveLesson(admin);
  const response = await teacher.post(`/bookings/${body.id}/cancel-lesson`, { includesLaterWeeks: false });
  expect(response.status).toBe(403);
});
