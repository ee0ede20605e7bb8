import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { cards } from '../card/tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const student = await school.createUser();
  const studentPath = `/admin/users/${student.id}`;
  const signIn = (password = TEST_PASSWORD) =>
    school.anonymous.post('/auth/login', { schoolCode: school.code, accountNo: student.accountNo, password });
  const lockStudent = () => Promise.all(Array.from({ length: 5 }, () => signIn('wrong')));
  async function createBooking() {
    const { id: roomId } = await school.createRoom();
    await school.createTerminal({ roomId });
    const request = { roomId, date: '2027-03-01', startSlot: 22, endSlot: 23, idempotencyKey: 'key' };
    return (await student.post('/bookings', request)).body;
  }
  return { school, admin, student, studentPath, signIn, lockStudent, createBooking };
}

test('disabling ends the sessions for good', async () => {
  const { admin, student, studentPath } = await createFixture();
  await admin.post(`${studentPath}/disable`);
  await admin.post(`${studentPath}/enable`);
  expect((await student.get('/me')).status).toBe(401);
});

test('disabling cancels future bookings and keeps their record', async () => {
  const { admin, studentPath, createBooking } = await createFixture();
  const booking = await createBooking();
  await admin.post(`${studentPath}/disable`);
  expect((await admin.get(`/bookings/${booking.id}`)).body.status).toBe('cancelled');
});

test('disabling freezes the card', async () => {
  const { admin, student, studentPath } = await createFixture();
  await admin.post(`${studentPath}/disable`);
  expect(await db.select().from(cards).where(eq(cards.userId, student.id))).toMatchObject([
    { status: 'frozen' },
  ]);
});

test('an enabled user signs in with their previous password', async () => {
  const { admin, studentPath, signIn } = await createFixture();
  await admin.post(`${studentPath}/disable`);
  await admin.post(`${studentPath}/enable`);
  expect((await signIn()).status).toBe(200);
});

test('a disabled user gets no activation code', async () => {
  const { admin, studentPath } = await createFixture();
  await admin.post(`${studentPath}/disable`);
  expect((await admin.post(`${studentPath}/activation-code`)).body.code).toBe('USER_DISABLED');
});

test.each([
  ['disabled', { status: 'disabled' }],
  ['not activated', { passwordHash: null }],
])('an administrator cannot be disabled when the only other one is %s', async (_, overrides) => {
  const { school, admin } = await createFixture();
  await school.createUser('admin', overrides);
  expect((await admin.post(`/admin/users/${admin.id}/disable`)).body.code).toBe('LAST_ADMIN');
});

test('of two administrators who disable each other concurrently, one succeeds', async () => {
  const { school, admin } = await createFixture();
  const otherAdmin = await school.createUser('admin');
  const responses = await Promise.all([
    admin.post(`/admin/users/${otherAdmin.id}/disable`),
    otherAdmin.post(`/admin/users/${admin.id}/disable`),
  ]);
  expect(responses.filter(response => response.status === 200)).toHaveLength(1);
});

test('the list filters locked users', async () => {
  const { admin, student, lockStudent } = await createFixture();
  await lockStudent();
  expect((await admin.get('/admin/users?status=locked')).body.items).toMatchObject([
    { id: student.id, status: 'locked' },
  ]);
});

test('unlocking lets the user sign in at once', async () => {
  const { admin, studentPath, signIn, lockStudent } = await createFixture();
  await lockStudent();
  await admin.post(`${studentPath}/unlock`);
  expect((await signIn()).status).toBe(200);
});

test('a waived no-show no longer counts', async () => {
  const { school, admin, studentPath, createBooking } = await createFixture();
  const booking = await createBooking();
  school.setTime('2027-03-01T19:00+08:00');
  await school.runJobs();
  const countNoShows = async () => (await admin.get(`${studentPath}/no-shows`)).body.items.length;
  expect(await countNoShows()).toBe(1);
  await admin.post(`/admin/bookings/${booking.id}/waive-no-show`);
  expect(await countNoShows()).toBe(0);
});

test.each([
  ['get', ''],
  ['patch', '', { name: 'Renamed' }],
  ['get', '/no-shows'],
  ['post', '/disable'],
  ['post', '/enable'],
  ['post', '/unlock'],
  ['post', '/activation-code'],
  ['delete', '/password-reset-request'],
])("%s /admin/users/{id}%s does not find another school's user", async (method, suffix, body = undefined) => {
  const { studentPath } = await createFixture();
  const foreignAdmin = await (await createTestSchool()).createUser('admin');
  expect((await foreignAdmin[method](studentPath + suffix, body)).status).toBe(404);
});
