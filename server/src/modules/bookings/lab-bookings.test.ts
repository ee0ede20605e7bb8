import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';

test('creates a lab booking as pending', async () => {
  const { student, bookLab } = await createBookingFixture();
  const { body } = await bookLab(student);
  expect(body).toMatchObject({ status: 'pending', purpose: 'Titration practice', attendeeCount: 6 });
});

test('holds the slots of a pending booking', async () => {
  const { student, otherStudent, bookLab } = await createBookingFixture();
  await bookLab(student);
  expect((await bookLab(otherStudent)).body.code).toBe('SLOT_CONFLICT');
});

test('accepts 8 slots, the full capacity and 200 characters on today + 30', async () => {
  const { student, bookLab } = await createBookingFixture();
  const overrides = { date: '2027-03-31', endSlot: 30, attendeeCount: 24, purpose: 'x'.repeat(200) };
  expect((await bookLab(student, overrides)).status).toBe(201);
});

test.each([
  ['9 slots', { startSlot: 15 }, 'endSlot'],
  ['more attendees than the capacity', { attendeeCount: 25 }, 'attendeeCount'],
  ['0 attendees', { attendeeCount: 0 }, 'attendeeCount'],
  ['a missing purpose', { purpose: undefined }, 'purpose'],
  ['a blank purpose', { purpose: '  ' }, 'purpose'],
  ['a purpose of 201 characters', { purpose: 'x'.repeat(201) }, 'purpose'],
])('refuses %s', async (_, overrides, expectedPath) => {
  const { student, bookLab } = await createBookingFixture();
  expect((await bookLab(student, overrides)).body.fields).toMatchObject([{ path: expectedPath }]);
});

test('refuses today + 31', async () => {
  const { student, bookLab } = await createBookingFixture();
  expect((await bookLab(student, { date: '2027-04-01' })).body.code).toBe('BOOKING_TOO_FAR_AHEAD');
});

test('refuses a fourth pending booking', async () => {
  const { student, bookLab } = await createBookingFixture();
  for (const date of ['2027-03-02', '2027-03-03', '2027-03-04']) await bookLab(student, { date });
  expect((await bookLab(student)).body).toMatchObject({ code: 'PENDING_BOOKING_LIMIT_EXCEEDED', limit: 3 });
});

test('notifies the class teacher and not the administrator', async () => {
  const { school, student, teacher, admin, bookLab } = await createBookingFixture();
  await bookLab(student);
  expect(await school.listNotifications(teacher)).toMatchObject([{ kind: 'labBookingRequested' }]);
  expect(await school.listNotifications(admin)).toEqual([]);
});

test('notifies the administrator when the student has no class teacher', async () => {
  const { school, otherStudent, admin, bookLab } = await createBookingFixture();
  await bookLab(otherStudent);
  expect(await school.listNotifications(admin)).toMatchObject([{ kind: 'labBookingRequested' }]);
});

test('rejects a booking that is undecided at its start and notifies the student', async () => {
  const { school, student, bookLab } = await createBookingFixture();
  const { body } = await bookLab(student);
  school.setTime('2027-03-01T18:00+08:00');
  await school.runJobs();
  expect((await student.get(`/bookings/${body.id}`)).body).toMatchObject({
    status: 'rejected',
    approverName: null,
  });
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'labBookingExpired' }]);
});
