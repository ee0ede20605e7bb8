import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { adminModule } from './module.ts';

const HOLIDAY = { name: 'Spring break', startDate: '2027-03-02', endDate: '2027-03-04' };

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const student = await school.createUser();
  const room = await school.createRoom();
  const bookRoom = date =>
    student.post('/bookings', { roomId: room.id, date, startSlot: 22, endSlot: 23, idempotencyKey: date });
  const createClosure = (overrides = {}) => admin.post('/admin/closures', { ...HOLIDAY, ...overrides });
  return { school, admin, student, bookRoom, createClosure };
}

test('every route of the module is for administrators only', () => {
  expect(new Set(adminModule.routes.flatMap(route => route.access))).toEqual(new Set(['admin']));
});

test('users see the changed name and emergency phone number', async () => {
  const { admin, student } = await createFixture();
  const changes = { name: 'Lakeside School', emergencyPhone: '+86 21 5550-0110' };
  await admin.put('/admin/school', changes);
  expect((await student.get('/me')).body.school).toMatchObject(changes);
});

test('an emergency phone number without digits is refused', async () => {
  const { admin } = await createFixture();
  expect((await admin.put('/admin/school', { name: 'Lakeside', emergencyPhone: 'office' })).status).toBe(422);
});

test('the preview lists only the bookings in the range', async () => {
  const { admin, bookRoom } = await createFixture();
  const { id } = (await bookRoom('2027-03-04')).body;
  await bookRoom('2027-03-05');
  const { body } = await admin.get(
    '/admin/closures/affected-bookings?startDate=2027-03-02&endDate=2027-03-04',
  );
  expect(body.items).toMatchObject([{ id, status: 'confirmed' }]);
});

test('a closure cancels its bookings and notifies their holders', async () => {
  const { school, student, bookRoom, createClosure } = await createFixture();
  const { id } = (await bookRoom('2027-03-02')).body;
  await createClosure();
  expect((await student.get(`/bookings/${id}`)).body.status).toBe('cancelled');
  expect(await school.listNotifications(student)).toMatchObject([{ subjectId: id }]);
});

test('a closure is refused when a booking was made after the preview', async () => {
  const { admin, bookRoom, createClosure } = await createFixture();
  await bookRoom('2027-03-02');
  expect((await createClosure({ expectedBookingCount: 0 })).body.code).toBe('ROOM_BOOKINGS_CHANGED');
  expect((await admin.get('/admin/closures')).body.items).toEqual([]);
});

test('a deleted closure accepts bookings again', async () => {
  const { admin, bookRoom, createClosure } = await createFixture();
  const { id } = (await createClosure()).body;
  expect((await bookRoom('2027-03-03')).status).toBe(409);
  await admin.delete(`/admin/closures/${id}`);
  expect((await bookRoom('2027-03-03')).status).toBe(201);
});

test('deleting a closure in progress keeps its past dates closed', async () => {
  const { school, admin, createClosure } = await createFixture();
  const { id } = (await createClosure()).body;
  school.setTime('2027-03-03T09:00+08:00');
  await admin.delete(`/admin/closures/${id}`);
  const context = school.getContext();
  expect([await isSchoolClosed(context, '2027-03-02'), await isSchoolClosed(context, '2027-03-03')]).toEqual([
    true,
    false,
  ]);
});

test('the list omits a closure that has ended', async () => {
  const { school, admin, createClosure } = await createFixture();
  await createClosure();
  await createClosure({ name: 'Sports day', startDate: '2027-03-05', endDate: '2027-03-05' });
  school.setTime('2027-03-05T23:00+08:00');
  expect((await admin.get('/admin/closures')).body.items).toMatchObject([{ name: 'Sports day' }]);
});

test('an overlapping closure is refused', async () => {
  const { createClosure } = await createFixture();
  await createClosure();
  expect((await createClosure({ startDate: '2027-03-04', endDate: '2027-03-09' })).body.code).toBe(
    'CLOSURE_OVERLAP',
  );
});

test.each([
  ['starts in the past', { startDate: '2027-02-28' }, 'startDate'],
  ['ends before it starts', { endDate: '2027-03-01' }, 'endDate'],
  ['lasts 367 days', { endDate: '2028-03-02' }, 'endDate'],
])('a closure that %s is refused', async (_, overrides, path) => {
  const { createClosure } = await createFixture();
  expect((await createClosure(overrides)).body.fields).toMatchObject([{ path }]);
});

test("another school's closure is not found", async () => {
  const { createClosure } = await createFixture();
  const { id } = (await createClosure()).body;
  const foreignAdmin = await (await createTestSchool()).createUser('admin');
  expect((await foreignAdmin.delete(`/admin/closures/${id}`)).status).toBe(404);
});
