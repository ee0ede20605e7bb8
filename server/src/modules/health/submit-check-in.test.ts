import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { healthCheckIns } from './tables.ts';

const POSITION = { latitude: 31.2304, longitude: 121.4737 };

async function createFixture(schoolOptions = {}) {
  const school = await createTestSchool(schoolOptions);
  const student = await school.createUser();
  const listRows = () => db.select().from(healthCheckIns).where(eq(healthCheckIns.userId, student.id));
  return { school, student, listRows };
}

test('has no check-in before the first submission of the day', async () => {
  const { student } = await createFixture();
  expect((await student.get('/health/today')).body).toMatchObject({
    date: '2027-03-01',
    checkIn: null,
    editableUntil: '2027-03-01T15:59:00.000Z',
  });
});

test("assigns a check-in to the date in the school's timezone", async () => {
  const { student } = await createFixture({ time: '2027-03-01T16:30Z' });
  expect((await student.post('/health', { tempC: 36.5 })).body.date).toBe('2027-03-02');
});

test.each([
  { tempC: 35, symptoms: [], flagged: false },
  { tempC: 37.2, symptoms: [], flagged: false },
  { tempC: 37.3, symptoms: [], flagged: true },
  { tempC: 42, symptoms: [], flagged: true },
  { tempC: 36.5, symptoms: ['cough'], flagged: true },
])('sets flagged to $flagged for $tempC °C with $symptoms', async ({ flagged, ...reading }) => {
  const { student } = await createFixture();
  expect((await student.post('/health', reading)).body).toMatchObject({ ...reading, flagged });
});

test('accepts every tenth of a degree in the range', async () => {
  const { student } = await createFixture();
  for (let tenths = 350; tenths <= 420; tenths += 1) {
    expect((await student.post('/health', { tempC: tenths / 10 })).body.tempC).toBe(tenths / 10);
  }
});

test.each([34.9, 42.1, 43, 37.25, '36.5', null])(
  'refuses the temperature %j and stores nothing',
  async tempC => {
    const { student, listRows } = await createFixture();
    expect(await student.post('/health', { tempC })).toMatchObject({
      status: 422,
      body: { fields: [{ path: 'tempC' }] },
    });
    expect(await listRows()).toEqual([]);
  },
);

test('stores a repeated symptom once', async () => {
  const { student } = await createFixture();
  const { body } = await student.post('/health', { tempC: 36.5, symptoms: ['cough', 'cough'] });
  expect(body.symptoms).toEqual(['cough']);
});

test("edits the day's check-in during 23:59", async () => {
  const { school, student } = await createFixture();
  const first = await student.post('/health', { tempC: 36.5 });
  school.setTime('2027-03-01T23:59:59+08:00');
  expect((await student.post('/health', { date: '2027-03-01', tempC: 36.8 })).body).toMatchObject({
    id: first.body.id,
    tempC: 36.8,
    submittedAt: first.body.submittedAt,
    updatedAt: '2027-03-01T15:59:59.000Z',
  });
});

test("refuses yesterday's form after midnight", async () => {
  const { student } = await createFixture({ time: '2027-03-02T00:00+08:00' });
  const { body } = await student.post('/health', { date: '2027-03-01', tempC: 36.5 });
  expect(body.code).toBe('HEALTH_DATE_CLOSED');
});

test('accepts a check-in without a position', async () => {
  const { student } = await createFixture();
  expect((await student.post('/health', { tempC: 36.5, position: null })).body.hasLocation).toBe(false);
});

test('deletes the coordinates after 30 days and keeps the reading', async () => {
  const { school, student, listRows } = await createFixture();
  await student.post('/health', { tempC: 36.5, position: POSITION });
  school.setTime('2027-03-31T09:01+08:00');
  await school.runJobs();
  expect(await listRows()).toMatchObject([
    { tempC: 36.5, hasLocation: true, latitude: null, longitude: null },
  ]);
});

test('keeps the coordinates for 30 days', async () => {
  const { school, student, listRows } = await createFixture();
  await student.post('/health', { tempC: 36.5, position: POSITION });
  school.setTime('2027-03-31T08:59+08:00');
  await school.runJobs();
  expect(await listRows()).toMatchObject([POSITION]);
});

test('pages the personal history from the newest date', async () => {
  const { school, student } = await createFixture();
  for (const day of ['01', '02', '03']) {
    school.setTime(`2027-03-${day}T08:00+08:00`);
    await student.post('/health', { tempC: 36.5 });
  }
  const firstPage = (await student.get('/health?limit=2')).body;
  const secondPage = (await student.get(`/health?limit=2&cursor=${firstPage.nextCursor}`)).body;
  expect([...firstPage.items, ...secondPage.items].map(checkIn => checkIn.date)).toEqual([
    '2027-03-03',
    '2027-03-02',
    '2027-03-01',
  ]);
});

test('publishes the change to the student, the class teacher and administrators only', async () => {
  const { school, student } = await createFixture();
  const teacher = await school.createUser('teacher');
  await school.createClass([student, teacher, await school.createUser()]);
  await student.post('/health', { tempC: 36.5 });
  expect(school.events.published).toEqual([
    {
      name: 'changed',
      payload: { topic: 'health' },
      channelNames: [`user:${student.id}`, `user:${teacher.id}`, `role:${school.id}:admin`],
    },
  ]);
});
