import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createSafetyFixture } from '../../../test/support/alerts.ts';
import { db } from '../../../test/support/test-school.ts';
import { alerts } from './tables.ts';

async function runJobsAt(school, time) {
  school.setTime(time);
  await school.runJobs();
}

test('an urgent alert is not escalated before 10 minutes', async () => {
  const { school, admin, openFeverAlert, listKinds } = await createSafetyFixture();
  await openFeverAlert();
  await runJobsAt(school, '2027-03-01T09:09:59+08:00');
  expect(await listKinds(admin)).toEqual([]);
});

test('an unacknowledged urgent alert notifies the administrators once', async () => {
  const { school, admin, openFeverAlert, listKinds } = await createSafetyFixture();
  await openFeverAlert();
  await runJobsAt(school, '2027-03-01T09:10+08:00');
  await runJobsAt(school, '2027-03-01T09:30+08:00');
  expect(await listKinds(admin)).toEqual(['alertEscalated']);
});

test('an acknowledged alert is not escalated', async () => {
  const { school, teacher, admin, openFeverAlert, listKinds } = await createSafetyFixture();
  const { id } = await openFeverAlert();
  await teacher.post(`/alerts/${id}/acknowledge`);
  await runJobsAt(school, '2027-03-01T09:30+08:00');
  expect(await listKinds(admin)).toEqual([]);
});

test('an alert that is not urgent is not escalated', async () => {
  const { school, admin, openFeverAlert, listKinds } = await createSafetyFixture();
  await openFeverAlert({ kind: 'symptoms' });
  await runJobsAt(school, '2027-03-01T09:30+08:00');
  expect(await listKinds(admin)).toEqual([]);
});

test.each([
  ['kept for 30 days', '2027-03-31T09:00+08:00', { latitude: 31.2, zoneId: expect.any(String) }],
  ['deleted after 30 days', '2027-03-31T09:01+08:00', { latitude: null, longitude: null, zoneId: null }],
])("an alert's position is %s", async (_name, time, expectedColumns) => {
  const { school, openFeverAlert } = await createSafetyFixture();
  const zone = await school.createZone();
  const { id } = await openFeverAlert({ zoneId: zone.id, position: { latitude: 31.2, longitude: 121.4 } });
  await runJobsAt(school, time);
  expect(await db.select().from(alerts).where(eq(alerts.id, id))).toMatchObject([expectedColumns]);
});
