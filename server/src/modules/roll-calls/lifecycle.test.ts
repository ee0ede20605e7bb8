import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createRollCallFixture, createStartedRollCall } from '../../../test/support/roll-calls.ts';

test('only an administrator starts a roll call', async () => {
  const { teacher, startRollCall } = await createRollCallFixture();
  expect((await startRollCall({}, teacher)).status).toBe(403);
});

test('each student gets an urgent prompt', async () => {
  const { school, student, dayStudent } = await createStartedRollCall();
  const prompt = { kind: 'rollCallPrompt', urgent: true };
  expect(await Promise.all([student, dayStudent].map(school.listNotifications))).toMatchObject([
    [prompt],
    [prompt],
  ]);
});

test("a building's roll call involves its residents and their staff only", async () => {
  const { student, teacher, dormManager, dayStudent, otherTeacher, building, startRollCall, listKinds } =
    await createRollCallFixture();
  await startRollCall({ buildingId: building.id });
  expect(await Promise.all([student, teacher, dormManager, dayStudent, otherTeacher].map(listKinds))).toEqual(
    [['rollCallPrompt'], ['rollCallStarted'], ['rollCallStarted'], [], []],
  );
});

test('a teacher with no student in a roll call cannot open it', async () => {
  const { otherTeacher, building, startRollCall } = await createRollCallFixture();
  const { id } = (await startRollCall({ buildingId: building.id })).body;
  expect((await otherTeacher.get(`/roll-calls/${id}`)).status).toBe(404);
});

test("another school's roll call is not found", async () => {
  const [{ admin }, { path }] = await Promise.all([createRollCallFixture(), createStartedRollCall()]);
  expect((await admin.post(`${path}/end`)).status).toBe(404);
});

test('a disabled student is not counted', async () => {
  const { school, admin, startRollCall } = await createRollCallFixture();
  await school.createUser('student', { status: 'disabled' });
  const { id } = (await startRollCall()).body;
  expect((await admin.get(`/roll-calls/${id}`)).body.totals.studentCount).toBe(2);
});

test('the options count the students of each scope', async () => {
  const { admin, building } = await createRollCallFixture();
  expect((await admin.get('/roll-calls/options')).body).toMatchObject({
    studentCount: 2,
    buildings: [{ id: building.id, studentCount: 1 }],
  });
});

test('a building without residents is refused', async () => {
  const { school, startRollCall } = await createRollCallFixture();
  const { building } = await school.createDorm();
  expect((await startRollCall({ buildingId: building.id })).body.code).toBe('ROLL_CALL_EMPTY');
});

test('one of two concurrent roll calls of the same kind and scope starts', async () => {
  const { startRollCall } = await createRollCallFixture();
  const responses = await Promise.all([startRollCall(), startRollCall()]);
  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
});

test('an emergency starts during a drill and precedes it', async () => {
  const { student, startRollCall } = await createRollCallFixture();
  await startRollCall({ kind: 'drill' });
  await startRollCall({ kind: 'emergency' });
  const { items } = (await student.get('/roll-calls/active')).body;
  expect(items.map(rollCall => rollCall.kind)).toEqual(['emergency', 'drill']);
});

test('only an administrator ends a roll call', async () => {
  const { teacher, path } = await createStartedRollCall();
  expect((await teacher.post(`${path}/end`)).status).toBe(403);
});

test('ending removes the prompt and keeps the roll call in the list', async () => {
  const { admin, student, teacher, path } = await createStartedRollCall();
  await admin.post(`${path}/end`);
  expect((await student.get('/roll-calls/active')).body.items).toEqual([]);
  expect((await teacher.get('/roll-calls')).body.items).toMatchObject([
    { endedAt: '2027-03-01T01:00:00.000Z' },
  ]);
});

test('the report keeps who was on leave after the leave is over', async () => {
  const { school, admin, student, path, approveLeave, getTotals } = await createStartedRollCall();
  await approveLeave(student);
  await admin.post(`${path}/end`);
  school.setTime('2027-03-02T09:00+08:00');
  expect(await getTotals()).toMatchObject({ onLeave: 1, unaccounted: 1 });
});

test("a teacher's export lists their own students with who marked them", async () => {
  const { admin, teacher, student, path, markStudent } = await createStartedRollCall();
  await markStudent(teacher, student, 'safe');
  await admin.post(`${path}/end`);
  const sheets = await readExcelFile((await teacher.get(`${path}/export?language=en`)).body);
  expect(sheets.find(({ sheet }) => sheet === 'Students').data.slice(1)).toEqual([
    [student.name, student.accountNo, 'Class 10A', 'Safe', '2027-03-01 09:00:00', teacher.name, null, null],
  ]);
});
