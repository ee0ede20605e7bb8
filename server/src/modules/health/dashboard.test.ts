import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { oaRequests } from '../oa/tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const teacher = await school.createUser('teacher');
  const [wellStudent, pendingStudent, feverStudent] = await Promise.all(
    ['Ana', 'Bo', 'Chen'].map(name => school.createUser('student', { name })),
  );
  const schoolClass = await school.createClass([teacher, wellStudent, pendingStudent, feverStudent], {
    name: '10A',
  });
  await wellStudent.post('/health', { tempC: 36.5 });
  await feverStudent.post('/health', {
    tempC: 38.1,
    symptoms: ['cough', 'headache'],
    position: { latitude: 31.2304, longitude: 121.4737 },
  });
  const classPath = `/health/classes/${schoolClass.id}`;
  return { school, teacher, wellStudent, pendingStudent, feverStudent, schoolClass, classPath };
}

function insertLeave(school, student, status) {
  return school.insert(oaRequests, {
    requesterId: student.id,
    type: 'leave',
    status,
    reason: 'Family visit',
    startsAt: new Date('2027-03-01T00:00+08:00'),
    endsAt: new Date('2027-03-02T00:00+08:00'),
    createdAt: new Date('2027-02-27T09:00+08:00'),
  });
}

test('counts the students of a class by status', async () => {
  const { teacher, classPath } = await createFixture();
  expect((await teacher.get(classPath)).body.counts).toEqual({
    total: 3,
    well: 1,
    flagged: 1,
    pending: 1,
    onLeave: 0,
  });
});

test('lists flagged students first, then those who are missing', async () => {
  const { teacher, classPath } = await createFixture();
  expect((await teacher.get(classPath)).body.students).toMatchObject([
    { name: 'Chen', status: 'flagged', checkIn: { tempC: 38.1, hasFever: true } },
    { name: 'Bo', status: 'pending', checkIn: null },
    { name: 'Ana', status: 'well' },
  ]);
});

test('shows an earlier date without a reminder action', async () => {
  const { school, teacher, classPath } = await createFixture();
  school.setTime('2027-03-02T09:00+08:00');
  expect((await teacher.get(`${classPath}?date=2027-03-01`)).body).toMatchObject({
    counts: { well: 1 },
    canRemind: false,
  });
});

test('does not count a student as missing before the account existed', async () => {
  const { teacher, classPath } = await createFixture();
  expect((await teacher.get(`${classPath}?date=2026-08-01`)).body.students).toEqual([]);
});

test('counts a student in two classes once in the overview total', async () => {
  const { school, teacher, wellStudent } = await createFixture();
  await school.createClass([teacher, wellStudent], { name: '10B' });
  expect((await teacher.get('/health/classes')).body).toMatchObject({
    counts: { total: 3, well: 1 },
    classes: [{ counts: { total: 3 } }, { counts: { total: 1, well: 1 } }],
  });
});

test('shows an administrator every class', async () => {
  const { school } = await createFixture();
  const admin = await school.createUser('admin');
  expect((await admin.get('/health/classes')).body.classes).toMatchObject([{ name: '10A' }]);
});

test("hides a class from another class's teacher and from another school", async () => {
  const { school, schoolClass, classPath } = await createFixture();
  const otherSchool = await createTestSchool();
  for (const user of [await school.createUser('teacher'), await otherSchool.createUser('admin')]) {
    expect((await user.get(classPath)).status).toBe(404);
    expect((await user.post(`${classPath}/remind`)).status).toBe(404);
    expect((await user.get(`/health/export?classId=${schoolClass.id}`)).status).toBe(404);
  }
});

test('refuses a student the dashboard', async () => {
  const { wellStudent, classPath } = await createFixture();
  expect((await wellStudent.get(classPath)).status).toBe(403);
});

test('reminds only the students who are missing', async () => {
  const { school, teacher, pendingStudent, classPath } = await createFixture();
  expect((await teacher.post(`${classPath}/remind`)).body).toEqual({ recipientCount: 1 });
  expect(await school.listNotifications(pendingStudent)).toMatchObject([{ kind: 'healthReminder' }]);
});

test.each([
  { status: 'approved', expectedCount: 0 },
  { status: 'pending', expectedCount: 1 },
])('sends $expectedCount reminders to a student with $status leave', async ({ status, expectedCount }) => {
  const { school, teacher, pendingStudent, classPath } = await createFixture();
  await insertLeave(school, pendingStudent, status);
  await teacher.post(`${classPath}/remind`);
  expect(await school.listNotifications(pendingStudent)).toHaveLength(expectedCount);
});

test.each([
  { time: '09:29', expectedStatus: 409 },
  { time: '09:30', expectedStatus: 200 },
])('answers $expectedStatus to a reminder at $time after one at 09:00', async ({ time, expectedStatus }) => {
  const { school, teacher, classPath } = await createFixture();
  await teacher.post(`${classPath}/remind`);
  school.setTime(`2027-03-01T${time}+08:00`);
  expect((await teacher.get(classPath)).body.canRemind).toBe(expectedStatus === 200);
  expect((await teacher.post(`${classPath}/remind`)).status).toBe(expectedStatus);
});

test("accepts a reminder just after midnight despite yesterday's last one", async () => {
  const { school, teacher, classPath } = await createFixture();
  school.setTime('2027-03-01T23:55+08:00');
  await teacher.post(`${classPath}/remind`);
  school.setTime('2027-03-02T00:05+08:00');
  expect((await teacher.post(`${classPath}/remind`)).status).toBe(200);
});

test('exports a reading without its coordinates', async () => {
  const { teacher, feverStudent, schoolClass } = await createFixture();
  const rows = await readSheet((await teacher.get(`/health/export?classId=${schoolClass.id}`)).body);
  expect(rows[1]).toEqual([
    '10A',
    feverStudent.accountNo,
    'Chen',
    'Flagged',
    38.1,
    'Cough, Headache',
    '09:00',
    'Attached',
  ]);
});

test('exports Chinese headers on request', async () => {
  const { teacher } = await createFixture();
  const [headers] = await readSheet((await teacher.get('/health/export?language=zh')).body);
  expect(headers.slice(0, 3)).toEqual(['班级', '学号', '姓名']);
});

test('exports a name that looks like a formula as text', async () => {
  const { school, teacher } = await createFixture();
  const otherClass = await school.createClass([
    teacher,
    await school.createUser('student', { name: '=1+1' }),
  ]);
  const rows = await readSheet((await teacher.get(`/health/export?classId=${otherClass.id}`)).body);
  expect(rows[1][2]).toBe('=1+1');
});
