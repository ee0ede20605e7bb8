import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { classMembers } from '../classes/tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const [student, classmate, teacher, coTeacher] = await Promise.all(
    ['student', 'student', 'teacher', 'teacher'].map(role => school.createUser(role)),
  );
  await school.createClass([student, classmate, teacher, coTeacher], { name: '10A' });
  return { school, student, classmate, teacher, coTeacher };
}

function sendMessage(sender, recipient, text = 'Hello', idempotencyKey = randomUUID()) {
  return sender.post('/messages', { idempotencyKey, recipientId: recipient.id, text });
}

function listMessages(user, peer, query = '') {
  return user.get(`/messages/threads/${peer.id}/messages${query}`);
}

test('shows both users the same messages, newest first', async () => {
  const { student, teacher } = await createFixture();
  await sendMessage(student, teacher, 'May I leave early?');
  await sendMessage(teacher, student, 'Yes');
  const expected = [{ text: 'Yes' }, { text: 'May I leave early?' }];
  expect((await listMessages(student, teacher)).body.items).toMatchObject(expected);
  expect((await listMessages(teacher, student)).body.items).toMatchObject(expected);
});

test('lists threads with their last message and unread count, most recent first', async () => {
  const { school, student, classmate, teacher } = await createFixture();
  await sendMessage(student, teacher, 'First');
  await sendMessage(student, teacher, 'Second');
  school.setTime('2027-03-01T09:05+08:00');
  await sendMessage(teacher, classmate, 'Third');
  expect((await teacher.get('/messages/threads')).body.items).toMatchObject([
    { peer: { id: classmate.id }, lastMessage: { text: 'Third' }, unreadCount: 0 },
    { peer: { id: student.id }, lastMessage: { text: 'Second' }, unreadCount: 2 },
  ]);
});

test('creates one thread when both users write first at the same time', async () => {
  const { student, teacher } = await createFixture();
  await Promise.all([sendMessage(student, teacher), sendMessage(teacher, student)]);
  expect((await student.get('/messages/threads')).body.items).toHaveLength(1);
});

test('stores a retried message once', async () => {
  const { student, teacher } = await createFixture();
  await sendMessage(student, teacher, 'Hello', 'client-1');
  await sendMessage(student, teacher, 'Hello', 'client-1');
  expect((await listMessages(teacher, student)).body.items).toMatchObject([{ clientId: 'client-1' }]);
});

test('stores a message once when it is retried after its idempotency key was purged', async () => {
  const { school, student, teacher } = await createFixture();
  const original = await sendMessage(student, teacher, 'Hello', 'client-1');
  school.setTime('2027-03-20T09:00+08:00');
  await school.runJobs();
  const retry = await sendMessage(student, teacher, 'Hello', 'client-1');
  expect(retry.body).toEqual(original.body);
});

test('notifies the recipient without the text', async () => {
  const { school, student, teacher } = await createFixture();
  await sendMessage(student, teacher, 'I have a fever');
  const [notification] = await school.listNotifications(teacher);
  expect(notification.subjectId).toBe(student.id);
  expect(notification.params).toEqual({ senderName: student.name });
});

test('marks messages as read up to the one that was shown', async () => {
  const { student, teacher } = await createFixture();
  const { body } = await sendMessage(student, teacher, 'Shown');
  await sendMessage(student, teacher, 'Not shown yet');
  await teacher.post(`/messages/threads/${student.id}/read`, { lastMessageId: body.id });
  expect((await listMessages(student, teacher)).body.items).toMatchObject([
    { readAt: null },
    { readAt: '2027-03-01T01:00:00.000Z' },
  ]);
});

test('pages the history', async () => {
  const { student, teacher } = await createFixture();
  for (const text of ['1', '2', '3']) await sendMessage(student, teacher, text);
  const { nextCursor } = (await listMessages(student, teacher, '?limit=2')).body;
  expect((await listMessages(student, teacher, `?limit=2&cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ text: '1' }],
    nextCursor: null,
  });
});

test.each([
  [0, 422],
  [2000, 201],
  [2001, 422],
])('answers a message of %i characters with %i', async (length, expectedStatus) => {
  const { student, teacher } = await createFixture();
  expect((await sendMessage(student, teacher, '好'.repeat(length))).status).toBe(expectedStatus);
});

test("offers a student only their class's teachers", async () => {
  const { school, student, teacher, coTeacher } = await createFixture();
  await school.createUser('teacher');
  const { body } = await student.get('/messages/contacts');
  expect(body.items.map(user => user.id).sort()).toEqual([teacher.id, coTeacher.id].sort());
});

test('refuses every pairing but a student and a teacher of one class', async () => {
  const { school, student, classmate, teacher, coTeacher } = await createFixture();
  const [otherTeacher, admin] = await Promise.all([school.createUser('teacher'), school.createUser('admin')]);
  const pairs = [
    [student, classmate],
    [student, student],
    [teacher, coTeacher],
    [student, otherTeacher],
    [otherTeacher, student],
    [student, admin],
    [admin, student],
  ];
  for (const [sender, recipient] of pairs) expect((await sendMessage(sender, recipient)).status).toBe(403);
});

test("reports another school's user as missing", async () => {
  const { student } = await createFixture();
  const otherSchool = await createTestSchool();
  expect((await sendMessage(student, await otherSchool.createUser('teacher'))).status).toBe(404);
});

test('shows a third user nothing of a thread', async () => {
  const { student, classmate, teacher, coTeacher } = await createFixture();
  await sendMessage(student, teacher);
  expect((await listMessages(classmate, student)).status).toBe(403);
  expect((await listMessages(coTeacher, student)).body.items).toEqual([]);
});

test('keeps the history readable but closed after the class is no longer shared', async () => {
  const { student, teacher } = await createFixture();
  await sendMessage(student, teacher);
  await db.delete(classMembers).where(eq(classMembers.userId, student.id));
  expect((await listMessages(student, teacher)).body.items).toHaveLength(1);
  expect((await student.get(`/messages/threads/${teacher.id}`)).body.canSend).toBe(false);
  expect((await sendMessage(student, teacher)).body.code).toBe('CHAT_NOT_ALLOWED');
});
