import { randomUUID } from 'node:crypto';
import contentDisposition from 'content-disposition';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createNoticeFixture } from '../../../test/support/notices.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { PDF_CONTENT, uploadFile } from '../../../test/support/uploads.ts';

test('delivers a notice to a class as unread', async () => {
  const { student, publishNotice } = await createNoticeFixture();
  await publishNotice();
  expect((await student.get('/notices')).body.items).toMatchObject([
    { title: 'Exam timetable', isRead: false, audience: { type: 'class', names: ['10A'] } },
  ]);
});

test('counts and notifies a student who is in two addressed classes once', async () => {
  const { school, teacher, student, schoolClass, publishNotice } = await createNoticeFixture();
  const otherClass = await school.createClass([teacher, student]);
  const audience = { type: 'class', classIds: [schoolClass.id, otherClass.id] };
  expect((await teacher.post('/notices/recipient-count', audience)).body.recipientCount).toBe(2);
  expect((await publishNotice({ audience })).body.delivery.recipientCount).toBe(2);
  expect(await school.listNotifications(student)).toHaveLength(1);
});

test('addresses every class of a grade and no other grade', async () => {
  const { school, publishNotice } = await createNoticeFixture();
  await school.createClass([await school.createUser()], { grade: 10 });
  await school.createClass([await school.createUser()], { grade: 11 });
  const { body } = await publishNotice({ audience: { type: 'grade', grades: [10] } });
  expect(body.delivery.recipientCount).toBe(3);
});

test('addresses the active users of the school except the author', async () => {
  const { school, publishNotice } = await createNoticeFixture();
  await school.createUser('dormManager');
  await school.createUser('student', { status: 'disabled' });
  await (await createTestSchool()).createUser();
  expect((await publishNotice({ audience: { type: 'school' } })).body.delivery.recipientCount).toBe(3);
});

test('stores a school notice for 20,000 recipients', { timeout: 60_000 }, async () => {
  const { school, publishNotice } = await createNoticeFixture();
  await db.execute(sql`
    insert into users (school_id, account_no, name, role, created_at)
    select ${school.id}, 'B' || number, 'Student ' || number, 'student', now() from generate_series(1, 19998) number`);
  expect((await publishNotice({ audience: { type: 'school' } })).body.delivery.recipientCount).toBe(20_000);
});

test('lists the unread recipients of a large audience by name', async () => {
  const { school, publishNotice } = await createNoticeFixture();
  await db.execute(sql`
    insert into users (school_id, account_no, name, role, created_at)
    select ${school.id}, 'B' || number, 'Aaron ' || number, 'student', now() from generate_series(100, 699) number`);
  const admin = await school.createUser('admin');
  const reader = await school.createUser('student', { name: 'Aaron 099' });
  const { body: notice } = await publishNotice({ audience: { type: 'school' } }, admin);
  await reader.post(`/notices/${notice.id}/read`);
  const { body } = await admin.get(`/notices/${notice.id}/unread-recipients?limit=2`);
  expect(body.items).toMatchObject([{ name: 'Aaron 100' }, { name: 'Aaron 101' }]);
});

test("refuses a class that is not the teacher's own", async () => {
  const { school, publishNotice } = await createNoticeFixture();
  expect((await publishNotice({}, await school.createUser('teacher'))).status).toBe(404);
});

test('lets an administrator address any class', async () => {
  const { school, publishNotice } = await createNoticeFixture();
  expect((await publishNotice({}, await school.createUser('admin'))).status).toBe(201);
});

test('refuses a student as an author', async () => {
  const { student, publishNotice } = await createNoticeFixture();
  expect((await publishNotice({}, student)).status).toBe(403);
});

test('refuses an audience without members', async () => {
  const { publishNotice } = await createNoticeFixture();
  const { body } = await publishNotice({ audience: { type: 'grade', grades: [12] } });
  expect(body.code).toBe('NOTICE_WITHOUT_RECIPIENTS');
});

test('publishes once when the request is repeated', async () => {
  const { student, publishNotice } = await createNoticeFixture();
  const idempotencyKey = randomUUID();
  await Promise.all([publishNotice({ idempotencyKey }), publishNotice({ idempotencyKey })]);
  expect((await student.get('/notices')).body.items).toHaveLength(1);
});

test('sends an urgent notice as a notification that cannot be muted', async () => {
  const { school, student, publishNotice } = await createNoticeFixture();
  await publishNotice({ urgent: true });
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'noticePublished', urgent: true }]);
});

test("offers a teacher their own classes and the school's grades", async () => {
  const { school, teacher } = await createNoticeFixture();
  await school.createClass([], { grade: 11 });
  expect((await teacher.get('/notices/compose-options')).body).toMatchObject({
    classes: [{ name: '10A' }],
    grades: [10, 11],
  });
});

test('lets a recipient download an attachment under its Chinese name', async () => {
  const { teacher, student, publishNotice } = await createNoticeFixture();
  const file = (await uploadFile(teacher, '期末考试安排.pdf')).body;
  const notice = (await publishNotice({ fileIds: [file.id] })).body;
  const { headers, body } = await student.get(`/notices/${notice.id}/attachments/${file.id}`);
  expect(contentDisposition.parse(headers.get('content-disposition')).parameters.filename).toBe(
    '期末考试安排.pdf',
  );
  expect(body).toEqual(PDF_CONTENT);
});

test('gives a student outside the audience neither the notice nor its attachment', async () => {
  const { school, teacher, publishNotice } = await createNoticeFixture();
  const outsider = await school.createUser();
  const file = (await uploadFile(teacher)).body;
  const notice = (await publishNotice({ fileIds: [file.id] })).body;
  expect((await outsider.get(`/notices/${notice.id}`)).status).toBe(404);
  expect((await outsider.get(`/notices/${notice.id}/attachments/${file.id}`)).status).toBe(404);
});

test('does not serve a file through a notice to which it is not attached', async () => {
  const { teacher, student, publishNotice } = await createNoticeFixture();
  const file = (await uploadFile(teacher)).body;
  const notice = (await publishNotice()).body;
  expect((await student.get(`/notices/${notice.id}/attachments/${file.id}`)).status).toBe(404);
});

test('refuses a sixth attachment', async () => {
  const { publishNotice } = await createNoticeFixture();
  const { body } = await publishNotice({ fileIds: Array.from({ length: 6 }, () => randomUUID()) });
  expect(body.fields).toMatchObject([{ path: 'fileIds' }]);
});
