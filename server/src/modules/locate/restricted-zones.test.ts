import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLocateFixture } from '../../../test/support/locate-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { alerts } from '../alerts/tables.ts';
import { cards } from '../card/tables.ts';

const listAlerts = school => db.select().from(alerts).where(eq(alerts.schoolId, school.id));

test('opens one alert for the detections of one visit, in any order of arrival', async () => {
  const { school, student, libraryReader, reportReads } = await createLocateFixture({ restricted: true });
  await reportReads(libraryReader, '10:30');
  await reportReads(libraryReader, '10:10', '10:00', '11:20');
  expect(await listAlerts(school)).toMatchObject([{ kind: 'restrictedZone', subjectUserId: student.id }]);
});

test('opens one alert when two readers report the same visit concurrently', async () => {
  const { school, library, libraryReader, reportReads } = await createLocateFixture({ restricted: true });
  const beacon = await school.createTerminal({ type: 'beacon', zoneId: library.id });
  await Promise.all([reportReads(libraryReader, '11:00'), reportReads(beacon, '11:01')]);
  expect(await listAlerts(school)).toHaveLength(1);
});

test('opens no second alert for a visit whose alert was resolved', async () => {
  const { school, admin, libraryReader, reportReads } = await createLocateFixture({ restricted: true });
  await reportReads(libraryReader, '11:00');
  const [alert] = await listAlerts(school);
  await admin.post(`/alerts/${alert.id}/resolve`, { note: 'Has permission' });
  await reportReads(libraryReader, '11:10');
  expect(await listAlerts(school)).toMatchObject([{ status: 'resolved' }]);
});

test('starts a new visit after a detection in another zone', async () => {
  const { school, libraryReader, gateReader, reportReads } = await createLocateFixture({ restricted: true });
  await reportReads(libraryReader, '11:00');
  await reportReads(gateReader, '11:05');
  await reportReads(libraryReader, '11:10');
  expect(await listAlerts(school)).toHaveLength(2);
});

test('starts a new visit after more than an hour without a detection', async () => {
  const { school, libraryReader, reportReads } = await createLocateFixture({ restricted: true });
  await reportReads(libraryReader, '09:00', '10:01');
  expect(await listAlerts(school)).toHaveLength(2);
});

test.each([
  [22, 6, '05:59', 1],
  [22, 6, '06:00', 0],
  [9, 11, '08:59', 0],
  [9, 11, '09:00', 1],
])(
  'with a restriction from %i:00 to %i:00, a read at %s opens %i alerts',
  async (start, end, time, alertCount) => {
    const { school, libraryReader, reportReads } = await createLocateFixture({
      restricted: true,
      restrictedStartMinute: start * 60,
      restrictedEndMinute: end * 60,
    });
    await reportReads(libraryReader, time);
    expect(await listAlerts(school)).toHaveLength(alertCount);
  },
);

test('opens no alert for staff', async () => {
  const { school, teacher, libraryReader, reportBatch } = await createLocateFixture({ restricted: true });
  await school.insert(cards, { userId: teacher.id, cardNo: 'T-1' });
  await reportBatch(libraryReader, [{ cardNo: 'T-1', at: '2027-03-01T11:00:00+08:00' }]);
  expect(await listAlerts(school)).toEqual([]);
});

test('names the zone only in a lookup, not in the alert or its notification', async () => {
  const { school, teacher, library, libraryReader, reportReads } = await createLocateFixture({
    restricted: true,
  });
  await reportReads(libraryReader, '11:00');
  const [notification] = await school.listNotifications(teacher);
  const alert = (await teacher.get(`/alerts/${notification.subjectId}`)).body;
  expect(JSON.stringify([alert, notification])).not.toMatch(new RegExp(`Library|${library.id}`));
  expect((await teacher.post('/locate/lookups', { alertId: alert.id })).body.alertLocation.zoneName).toBe(
    'Library',
  );
});
