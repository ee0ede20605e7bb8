import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSafetyFixture } from '../../../test/support/alerts.ts';
import { resolveAlertBySubject, updateAlertDetails } from './service.ts';

const POSITION = { latitude: 31.2304, longitude: 121.4737 };
const listAlerts = async (user, query = '') => (await user.get(`/alerts${query}`)).body.items;

test('recipients and administrators see an alert, and other staff do not', async () => {
  const { teacher, admin, otherTeacher, openFeverAlert } = await createSafetyFixture();
  await openFeverAlert();
  const lists = await Promise.all([teacher, admin, otherTeacher].map(user => listAlerts(user)));
  expect(lists.map(list => list.length)).toEqual([1, 1, 0]);
});

test('a student cannot list alerts', async () => {
  const { student } = await createSafetyFixture();
  expect((await student.get('/alerts')).status).toBe(403);
});

test("another school's alert is not found", async () => {
  const [own, other] = await Promise.all([createSafetyFixture(), createSafetyFixture()]);
  const { id } = await other.openFeverAlert();
  expect((await own.admin.get(`/alerts/${id}`)).status).toBe(404);
});

test('concurrent openings for one kind and subject leave one alert and one notification', async () => {
  const { teacher, openFeverAlert, listKinds } = await createSafetyFixture();
  const subjectId = randomUUID();
  await Promise.all([openFeverAlert({ subjectId }), openFeverAlert({ subjectId })]);
  expect(await listAlerts(teacher)).toHaveLength(1);
  expect(await listKinds(teacher)).toEqual(['alertOpened']);
});

test('a subject gets a new alert after its previous one is resolved', async () => {
  const { school, openFeverAlert } = await createSafetyFixture();
  const subjectId = randomUUID();
  await openFeverAlert({ subjectId });
  await resolveAlertBySubject(school.getContext(), { kind: 'fever', subjectId });
  expect(await openFeverAlert({ subjectId })).toMatchObject({ isNew: true });
});

test('updating details keeps the fields that it does not name', async () => {
  const { school, teacher, openFeverAlert } = await createSafetyFixture();
  const subjectId = randomUUID();
  await openFeverAlert({ subjectId });
  await updateAlertDetails(school.getContext(), {
    kind: 'fever',
    subjectId,
    details: { symptoms: ['cough'] },
  });
  expect(await listAlerts(teacher)).toMatchObject([
    { details: { temperatureCelsius: 37.8, symptoms: ['cough'] } },
  ]);
});

test('a response says that a position is stored without containing it', async () => {
  const { school, teacher, openFeverAlert } = await createSafetyFixture();
  const zone = await school.createZone({ name: 'Boiler room' });
  const { id } = await openFeverAlert({ position: POSITION, zoneId: zone.id });
  const { body } = await teacher.get(`/alerts/${id}`);
  expect(body).toMatchObject({ hasPosition: true, canLocate: true });
  expect(JSON.stringify(body)).not.toMatch(new RegExp(`31\\.2304|Boiler|${zone.id}`));
});

test('the notification of a health alert has no name, kind or reading', async () => {
  const { school, teacher, openFeverAlert } = await createSafetyFixture();
  await openFeverAlert();
  const [notification] = await school.listNotifications(teacher);
  expect(notification.params).toEqual({});
});

test('the first acknowledgement is kept', async () => {
  const { teacher, admin, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  await teacher.post(`/alerts/${id}/acknowledge`);
  expect((await admin.post(`/alerts/${id}/acknowledge`)).body).toMatchObject({
    status: 'acknowledged',
    acknowledgement: { userName: teacher.name, at: '2027-03-01T01:00:00.000Z' },
  });
});

test('acknowledging marks the notification as read', async () => {
  const { teacher, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  await teacher.post(`/alerts/${id}/acknowledge`);
  expect((await teacher.get('/notifications/unread-count')).body).toEqual({ unreadCount: 0 });
});

test('staff who are not responsible cannot acknowledge', async () => {
  const { otherTeacher, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  expect((await otherTeacher.post(`/alerts/${id}/acknowledge`)).status).toBe(404);
});

test('resolving records who, when and the note', async () => {
  const { teacher, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  await teacher.post(`/alerts/${id}/resolve`, { note: 'Sent home' });
  expect(await listAlerts(teacher, '?status=resolved')).toMatchObject([
    {
      resolution: {
        type: 'manual',
        userName: teacher.name,
        at: '2027-03-01T01:00:00.000Z',
        note: 'Sent home',
      },
    },
  ]);
});

test('resolving needs a non-blank note', async () => {
  const { teacher, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  expect((await teacher.post(`/alerts/${id}/resolve`, { note: '  ' })).status).toBe(422);
});

test('one of two concurrent resolutions wins', async () => {
  const { teacher, admin, openFeverAlert } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  const responses = await Promise.all(
    [teacher, admin].map(user => user.post(`/alerts/${id}/resolve`, { note: 'Done' })),
  );
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('an urgent alert precedes a newer one that is not urgent, across pages', async () => {
  const { school, teacher, openFeverAlert } = await createSafetyFixture();
  await openFeverAlert();
  school.setTime('2027-03-01T09:05+08:00');
  await openFeverAlert({ kind: 'symptoms' });
  const firstPage = (await teacher.get('/alerts?limit=1')).body;
  const secondPageItems = await listAlerts(teacher, `?limit=1&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPageItems].map(alert => alert.details.kind)).toEqual([
    'fever',
    'symptoms',
  ]);
});

test('the summary counts by status and names the most urgent open alert', async () => {
  const { teacher, openFeverAlert } = await createSafetyFixture();
  const acknowledged = await openFeverAlert();
  await teacher.post(`/alerts/${acknowledged.id}/acknowledge`);
  const { id } = await openFeverAlert();
  await openFeverAlert({ kind: 'symptoms' });
  expect((await teacher.get('/alerts/summary')).body).toMatchObject({
    openCount: 2,
    acknowledgedCount: 1,
    mostUrgent: { id },
  });
});
