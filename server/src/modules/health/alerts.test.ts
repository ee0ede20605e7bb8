import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { alerts } from '../alerts/tables.ts';
import { healthCheckIns } from './tables.ts';

const NORMAL = { tempC: 36.5 };
const SYMPTOMS = { tempC: 36.8, symptoms: ['cough'] };
const FEVER = { tempC: 37.8 };

async function createFixture() {
  const school = await createTestSchool();
  const [student, teacher, admin] = await Promise.all(
    ['student', 'teacher', 'admin'].map(role => school.createUser(role)),
  );
  await school.createClass([student, teacher]);
  const listAlerts = () =>
    db.select().from(alerts).where(eq(alerts.schoolId, school.id)).orderBy(alerts.kind);
  const submitInOrder = async readings => {
    for (const reading of readings) await student.post('/health', reading);
  };
  return { school, student, teacher, admin, listAlerts, submitInOrder };
}

test.each([
  { name: 'a normal reading', readings: [NORMAL], expectedCount: 0 },
  { name: 'an edit to a fever', readings: [NORMAL, FEVER], expectedCount: 1 },
  { name: 'a fever that rises', readings: [FEVER, { tempC: 39 }], expectedCount: 1 },
  { name: 'a fever that returns', readings: [FEVER, NORMAL, FEVER], expectedCount: 1 },
  { name: 'a fever followed by symptoms', readings: [FEVER, SYMPTOMS], expectedCount: 1 },
  { name: 'symptoms that become a fever', readings: [SYMPTOMS, FEVER], expectedCount: 2 },
])('sends the teacher $expectedCount notifications for $name', async ({ readings, expectedCount }) => {
  const { school, teacher, submitInOrder } = await createFixture();
  await submitInOrder(readings);
  expect(await school.listNotifications(teacher)).toHaveLength(expectedCount);
});

test('leaves one row and one notification after two concurrent first submissions', async () => {
  const { school, student, teacher } = await createFixture();
  await Promise.all([student.post('/health', FEVER), student.post('/health', FEVER)]);
  expect(await db.$count(healthCheckIns, eq(healthCheckIns.userId, student.id))).toBe(1);
  expect(await school.listNotifications(teacher)).toHaveLength(1);
});

test('opens an alert with the reading and the position', async () => {
  const { student, listAlerts } = await createFixture();
  await student.post('/health', { ...FEVER, position: { latitude: 31.2, longitude: 121.4 } });
  expect(await listAlerts()).toMatchObject([
    { kind: 'fever', subjectUserId: student.id, latitude: 31.2, details: { temperatureCelsius: 37.8 } },
  ]);
});

test('replaces the symptoms alert with a fever alert', async () => {
  const { listAlerts, submitInOrder } = await createFixture();
  await submitInOrder([SYMPTOMS, FEVER]);
  expect(await listAlerts()).toMatchObject([
    { kind: 'fever', status: 'open' },
    { kind: 'symptoms', resolutionType: 'superseded' },
  ]);
});

test('shows an edit to normal on the alert, which stays open', async () => {
  const { listAlerts, submitInOrder } = await createFixture();
  await submitInOrder([FEVER, NORMAL]);
  expect(await listAlerts()).toMatchObject([
    {
      status: 'open',
      details: { temperatureCelsius: 37.8, latestEdit: { temperatureCelsius: 36.5, flagged: false } },
    },
  ]);
});

test('does not show a repeated submission as an edit', async () => {
  const { listAlerts, submitInOrder } = await createFixture();
  await submitInOrder([FEVER, FEVER]);
  expect((await listAlerts())[0].details).not.toHaveProperty('latestEdit');
});

test('opens another alert for a fever on the next day', async () => {
  const { school, student, listAlerts } = await createFixture();
  await student.post('/health', FEVER);
  school.setTime('2027-03-02T08:00+08:00');
  await student.post('/health', FEVER);
  expect(await listAlerts()).toHaveLength(2);
});

test('does not notify administrators about a student who has a teacher', async () => {
  const { school, student, admin } = await createFixture();
  await student.post('/health', FEVER);
  expect(await school.listNotifications(admin)).toEqual([]);
});

test('notifies administrators about a student without a teacher', async () => {
  const { school, admin } = await createFixture();
  await (await school.createUser()).post('/health', FEVER);
  expect(await school.listNotifications(admin)).toHaveLength(1);
});

test('notifies administrators about a teacher', async () => {
  const { school, teacher, admin } = await createFixture();
  await teacher.post('/health', FEVER);
  expect(await school.listNotifications(admin)).toHaveLength(1);
});
