import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSafetyFixture } from '../../../test/support/alerts.ts';

const POSITION = { latitude: 31.2304, longitude: 121.4737 };

async function requestHelp(user, overrides = {}) {
  return (await user.post('/help-requests', { idempotencyKey: randomUUID(), ...overrides })).body;
}
const getCurrent = async user => (await user.get('/help-requests/current')).body.helpRequest;

test("a student's request reaches administrators, class teachers and the dorm manager only", async () => {
  const { student, admin, teacher, dormManager, otherTeacher, listKinds } = await createSafetyFixture();
  await requestHelp(student);
  expect(await Promise.all([admin, teacher, dormManager, otherTeacher].map(listKinds))).toEqual([
    ['alertOpened'],
    ['alertOpened'],
    ['alertOpened'],
    [],
  ]);
});

test("a teacher's request reaches administrators only", async () => {
  const { teacher } = await createSafetyFixture();
  expect(await requestHelp(teacher)).toMatchObject({ recipientCount: 1 });
});

test('a call is suggested after 60 seconds', async () => {
  const { student } = await createSafetyFixture();
  expect(await requestHelp(student)).toMatchObject({ callSuggestedAt: '2027-03-01T01:01:00.000Z' });
});

test('a call is suggested at once when nobody can receive the request', async () => {
  const { admin } = await createSafetyFixture();
  expect(await requestHelp(admin)).toMatchObject({
    recipientCount: 0,
    callSuggestedAt: '2027-03-01T01:00:00.000Z',
  });
});

test('a dorm manager sees the note but cannot locate the student', async () => {
  const { student, dormManager } = await createSafetyFixture();
  const { id } = await requestHelp(student, { note: 'Behind the gym', position: POSITION });
  expect((await dormManager.get(`/alerts/${id}`)).body).toMatchObject({
    details: { note: 'Behind the gym' },
    canLocate: false,
  });
});

test('the note is not in the notification', async () => {
  const { school, student, teacher } = await createSafetyFixture();
  await requestHelp(student, { note: 'Behind the gym' });
  const [notification] = await school.listNotifications(teacher);
  expect(notification.params).toEqual({ context: 'helpRequest', name: student.name });
});

test('a position added later keeps the note', async () => {
  const { student } = await createSafetyFixture();
  const { id } = await requestHelp(student, { note: 'Behind the gym' });
  const { body } = await student.patch(`/help-requests/${id}`, { position: POSITION });
  expect(body).toMatchObject({ note: 'Behind the gym', hasPosition: true });
});

test('the sender sees who acknowledged, and is notified', async () => {
  const { student, teacher, listKinds } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  await teacher.post(`/alerts/${id}/acknowledge`);
  expect(await getCurrent(student)).toMatchObject({ acknowledgement: { userName: teacher.name } });
  expect(await listKinds(student)).toEqual(['helpRequestAcknowledged']);
});

test('an administrator cannot acknowledge their own request', async () => {
  const { admin } = await createSafetyFixture();
  const { id } = await requestHelp(admin);
  expect((await admin.post(`/alerts/${id}/acknowledge`)).status).toBe(403);
});

test('asking again before an acknowledgement keeps one request', async () => {
  const { student } = await createSafetyFixture();
  const { id } = await requestHelp(student, { note: 'Behind the gym' });
  expect(await requestHelp(student)).toMatchObject({ id, note: 'Behind the gym' });
});

test('asking again after an acknowledgement alerts staff again', async () => {
  const { student, teacher, listKinds } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  await teacher.post(`/alerts/${id}/acknowledge`);
  await requestHelp(student);
  expect(await getCurrent(student)).toMatchObject({ acknowledgement: null, resolution: null });
  expect(await listKinds(teacher)).toEqual(['alertOpened', 'alertOpened']);
});

test('a retry with the same key does not alert staff again', async () => {
  const { student, teacher, listKinds } = await createSafetyFixture();
  const { id } = await requestHelp(student, { idempotencyKey: 'K1' });
  await teacher.post(`/alerts/${id}/acknowledge`);
  await requestHelp(student, { idempotencyKey: 'K1' });
  expect(await listKinds(teacher)).toEqual(['alertOpened']);
});

test('withdrawing resolves the alert and tells its recipients once', async () => {
  const { school, student, teacher, listKinds } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  school.setTime('2027-03-01T09:01+08:00');
  await student.post(`/help-requests/${id}/withdraw`);
  await student.post(`/help-requests/${id}/withdraw`);
  expect((await teacher.get(`/alerts/${id}`)).body.resolution).toMatchObject({ type: 'withdrawn' });
  expect(await listKinds(teacher)).toEqual(['alertOpened', 'helpRequestWithdrawn']);
});

test("nobody can withdraw another user's request", async () => {
  const { student, admin } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  expect((await admin.post(`/help-requests/${id}/withdraw`)).status).toBe(404);
});

test('a withdrawn request cannot be changed', async () => {
  const { student } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  await student.post(`/help-requests/${id}/withdraw`);
  expect((await student.patch(`/help-requests/${id}`, { position: POSITION })).body.code).toBe(
    'ALERT_RESOLVED',
  );
});

test("the sender sees who resolved the request, but not the staff's note", async () => {
  const { student, teacher } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  await teacher.post(`/alerts/${id}/resolve`, { note: 'Referred to the counsellor' });
  const { resolution } = await getCurrent(student);
  expect(resolution).toEqual({ type: 'manual', userName: teacher.name, at: '2027-03-01T01:00:00.000Z' });
});

test('a resolved request stops being current after 30 minutes', async () => {
  const { school, student, teacher } = await createSafetyFixture();
  const { id } = await requestHelp(student);
  await teacher.post(`/alerts/${id}/resolve`, { note: 'Done' });
  school.setTime('2027-03-01T09:30+08:00');
  expect(await getCurrent(student)).toBeNull();
});
