import { expect, test } from 'vitest';
import { createNoticeFixture } from '../../../test/support/notices.ts';
import { classMembers } from '../classes/tables.ts';

async function createFixture() {
  const fixture = await createNoticeFixture();
  const { body } = await fixture.publishNotice();
  return { ...fixture, noticePath: `/notices/${body.id}` };
}

test('marks a notice as read for that recipient only', async () => {
  const { student, classmate, noticePath } = await createFixture();
  await student.post(`${noticePath}/read`);
  expect((await student.get(noticePath)).body.isRead).toBe(true);
  expect((await classmate.get(noticePath)).body.isRead).toBe(false);
});

test('marks the notification as read with the notice', async () => {
  const { student, noticePath } = await createFixture();
  await student.post(`${noticePath}/read`);
  expect((await student.get('/notifications')).body.items).toMatchObject([{ readAt: expect.any(String) }]);
});

test('shows the author how many have read it and who has not', async () => {
  const { teacher, student, classmate, noticePath } = await createFixture();
  await student.post(`${noticePath}/read`);
  expect((await teacher.get('/notices/sent')).body.items).toMatchObject([
    { recipientCount: 2, readCount: 1 },
  ]);
  expect((await teacher.get(`${noticePath}/unread-recipients`)).body.items).toMatchObject([
    { id: classmate.id },
  ]);
});

test('hides the read counts from a recipient', async () => {
  const { student, noticePath } = await createFixture();
  expect((await student.get(noticePath)).body).toMatchObject({ delivery: null, canWithdraw: false });
});

test('does not count a student who joins later', async () => {
  const { school, teacher, schoolClass, noticePath } = await createFixture();
  const newStudent = await school.createUser();
  await school.insert(classMembers, { classId: schoolClass.id, userId: newStudent.id });
  expect((await teacher.get(noticePath)).body.delivery.recipientCount).toBe(2);
});

test('reminds only the recipients who have not read it', async () => {
  const { school, teacher, student, classmate, noticePath } = await createFixture();
  await student.post(`${noticePath}/read`);
  expect((await teacher.post(`${noticePath}/remind`)).body).toEqual({ recipientCount: 1 });
  expect(await school.listNotifications(classmate)).toContainEqual(
    expect.objectContaining({ kind: 'noticeReminder' }),
  );
});

test('refuses a second reminder within an hour', async () => {
  const { teacher, noticePath } = await createFixture();
  await teacher.post(`${noticePath}/remind`);
  expect((await teacher.post(`${noticePath}/remind`)).body.code).toBe('REMINDER_TOO_SOON');
});

test("removes a withdrawn notice from a recipient's list, inbox and reach by id", async () => {
  const { school, teacher, student, noticePath } = await createFixture();
  await teacher.post(`${noticePath}/withdraw`);
  expect((await student.get('/notices')).body.items).toEqual([]);
  expect(await school.listNotifications(student)).toEqual([]);
  expect((await student.get(noticePath)).status).toBe(404);
});

test('keeps a withdrawn notice for its author', async () => {
  const { teacher, noticePath } = await createFixture();
  await teacher.post(`${noticePath}/withdraw`);
  expect((await teacher.get(noticePath)).body).toMatchObject({
    withdrawnAt: expect.any(String),
    canWithdraw: false,
  });
});

test('refuses a reminder for a withdrawn notice', async () => {
  const { teacher, noticePath } = await createFixture();
  await teacher.post(`${noticePath}/withdraw`);
  expect((await teacher.post(`${noticePath}/remind`)).body.code).toBe('NOTICE_WITHDRAWN');
});

test("refuses another teacher the author's actions", async () => {
  const { school, noticePath } = await createFixture();
  const otherTeacher = await school.createUser('teacher');
  expect((await otherTeacher.get(`${noticePath}/unread-recipients`)).status).toBe(404);
  expect((await otherTeacher.post(`${noticePath}/remind`)).status).toBe(404);
  expect((await otherTeacher.post(`${noticePath}/withdraw`)).status).toBe(404);
});

test.each(['家长会', 'MAIN HALL', '100%'])('finds a notice by the text %s', async search => {
  const { student, publishNotice } = await createFixture();
  await publishNotice({ title: '家长会通知', body: 'In the main hall. We expect 100% attendance.' });
  const { body } = await student.get(`/notices?search=${encodeURIComponent(search)}`);
  expect(body.items).toMatchObject([{ title: '家长会通知' }]);
});

test('pages notices from the newest', async () => {
  const { school, student, publishNotice } = await createFixture();
  school.setTime('2027-03-01T10:00+08:00');
  await publishNotice({ title: 'Science fair' });
  const firstPage = (await student.get('/notices?limit=1')).body;
  const secondPage = (await student.get(`/notices?limit=1&cursor=${firstPage.nextCursor}`)).body;
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { title: 'Science fair' },
    { title: 'Exam timetable' },
  ]);
});
