import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { runInTransaction } from '../../context.ts';
import { notifyUsers } from './service.ts';

async function createFixture() {
  const school = await createTestSchool();
  const [student, otherStudent] = await Promise.all([school.createUser(), school.createUser()]);
  const notify = (...users) =>
    notifyUsers(
      school.getContext(),
      users.map(user => user.id),
      { kind: 'test' },
    );
  return { school, student, otherStudent, notify };
}

const listInbox = async (user, query = '') => (await user.get(`/notifications${query}`)).body.items;
const countUnread = async user => (await user.get('/notifications/unread-count')).body.unreadCount;

test('a user who was offline during a change finds it in the inbox', async () => {
  const { student, notify } = await createFixture();
  await notify(student);
  expect(await listInbox(student)).toMatchObject([{ kind: 'test', category: 'account', readAt: null }]);
});

test('a rolled-back transaction notifies nobody', async () => {
  const { school, student } = await createFixture();
  const transaction = runInTransaction(school.getContext(), async context => {
    await notifyUsers(context, [student.id], { kind: 'test' });
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  expect(await listInbox(student)).toEqual([]);
  expect(school.events.published).toEqual([]);
});

test('a repeated recipient is notified once', async () => {
  const { student, notify } = await createFixture();
  await notify(student, student);
  expect(await countUnread(student)).toBe(1);
});

test("the inbox holds nobody else's notifications", async () => {
  const { student, otherStudent, notify } = await createFixture();
  await notify(otherStudent);
  expect(await listInbox(student)).toEqual([]);
});

test('read state is per recipient', async () => {
  const { student, otherStudent, notify } = await createFixture();
  await notify(student, otherStudent);
  const [notification] = await listInbox(student);
  await student.post(`/notifications/${notification.id}/read`);
  expect([await countUnread(student), await countUnread(otherStudent)]).toEqual([0, 1]);
});

test("marking all as read tells the caller's other phones", async () => {
  const { school, student, notify } = await createFixture();
  await notify(student);
  await student.post('/notifications/read-all');
  expect(school.events.published.at(-1)).toEqual({
    channelNames: [`user:${student.id}`],
    name: 'changed',
    payload: { topic: 'notifications' },
  });
});

test('the unread filter omits read notifications', async () => {
  const { student, notify } = await createFixture();
  await notify(student);
  await student.post('/notifications/read-all');
  await notify(student);
  expect(await listInbox(student, '?filter=unread')).toMatchObject([{ readAt: null }]);
});

test('notifications with equal timestamps page with no repeat or gap', async () => {
  const { student, notify } = await createFixture();
  for (let index = 0; index < 3; index++) await notify(student);
  const firstPage = (await student.get('/notifications?limit=2')).body;
  const secondPageItems = await listInbox(student, `?limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPageItems]).toEqual(await listInbox(student));
});

test('notifications are purged after 90 days', async () => {
  const { school, student, notify } = await createFixture();
  await notify(student);
  school.setTime('2027-03-03T09:00+08:00');
  await notify(student);
  school.setTime('2027-05-31T09:00+08:00');
  await school.runJobs();
  expect(await listInbox(student)).toMatchObject([{ createdAt: '2027-03-03T01:00:00.000Z' }]);
});

test('rejects a notification without a param that its kind requires', async () => {
  const { school, student } = await createFixture();
  await expect(notifyUsers(school.getContext(), [student.id], { kind: 'messageReceived' })).rejects.toThrow(
    'requires params.senderName',
  );
});
