import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const [student, otherStudent] = await Promise.all([school.createUser(), school.createUser()]);
  return { school, student, otherStudent, token: randomUUID() };
}

const sendTest = (sender, recipient = sender) =>
  sender.post('/push/send', { userId: recipient.id, payload: { kind: 'test' } });
const listPending = async user => (await user.get('/push/pending')).body.notifications;

test("a test notification is delivered to the caller's socket", async () => {
  const { school, student } = await createFixture();
  await sendTest(student);
  expect(school.events.published).toMatchObject([
    { channelNames: [`user:${student.id}`], name: 'notification', payload: { kind: 'test' } },
  ]);
});

test('sending to another user is refused', async () => {
  const { student, otherStudent } = await createFixture();
  expect((await sendTest(student, otherStudent)).status).toBe(403);
});

test('a payload of another kind is refused', async () => {
  const { student } = await createFixture();
  const response = await student.post('/push/send', { userId: student.id, payload: { kind: 'alertOpened' } });
  expect(response.status).toBe(422);
});

test('the sixth test notification in a minute is refused', async () => {
  const { student } = await createFixture();
  for (let index = 0; index < 5; index++) await sendTest(student);
  expect((await sendTest(student)).status).toBe(429);
});

test('catch-up starts at the registration', async () => {
  const { school, student, token } = await createFixture();
  await sendTest(student);
  school.setTime('2027-03-01T10:00+08:00');
  await student.put('/push/registration', { token });
  await sendTest(student);
  expect((await student.get('/push/pending')).body).toMatchObject({
    notifications: [{ createdAt: '2027-03-01T02:00:00.000Z' }],
    unreadCount: 2,
  });
});

test('registering again keeps what the installation missed', async () => {
  const { school, student, token } = await createFixture();
  await student.put('/push/registration', { token });
  await sendTest(student);
  school.setTime('2027-03-01T10:00+08:00');
  await student.put('/push/registration', { token });
  expect(await listPending(student)).toHaveLength(1);
});

test('catch-up omits what was read on another phone', async () => {
  const { student, token } = await createFixture();
  await student.put('/push/registration', { token });
  await sendTest(student);
  await student.post('/notifications/read-all');
  expect(await listPending(student)).toEqual([]);
});

test('an installation belongs to the session that registered it last', async () => {
  const { student, otherStudent, token } = await createFixture();
  await student.put('/push/registration', { token });
  await otherStudent.put('/push/registration', { token });
  await sendTest(student);
  expect(await listPending(student)).toEqual([]);
});
