import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createDormFixture, MONDAY, sendRequest, TUESDAY } from '../../../test/support/dorm-fixture.ts';

const listNames = ({ body }) => body.items.flatMap(room => room.entries.map(entry => entry.student.name));

test('counts each status before closing', async () => {
  const { manager, createApprovedLeave } = await createDormFixture();
  await createApprovedLeave();
  expect((await manager.get('/dorm/roster')).body.totals).toMatchObject({ leave: 1, pending: 1, absent: 0 });
});

test('shows when leave ends, and leave that is still pending', async () => {
  const { student, roommate, createApprovedLeave, findEntry } = await createDormFixture();
  const leave = await createApprovedLeave();
  await sendRequest(roommate);
  expect(await findEntry(student)).toMatchObject({ leaveEndsAt: leave.endsAt, hasPendingLeave: false });
  expect(await findEntry(roommate)).toMatchObject({ leaveEndsAt: null, hasPendingLeave: true });
});

test('shows absent after 23:30 although no job has run', async () => {
  const { student, setTime, getStatus } = await createDormFixture();
  setTime(MONDAY, '23:30');
  expect(await getStatus(student)).toBe('absent');
});

test('shows that check-in is not required before its start date', async () => {
  const { student, getStatus } = await createDormFixture({}, { checkInStartDate: TUESDAY });
  expect(await getStatus(student)).toBe('notRequired');
});

test.each([
  ['05:59', MONDAY],
  ['06:00', TUESDAY],
])('at %s on Tuesday, defaults to the night of %s', async (time, expectedDate) => {
  const { manager, setTime } = await createDormFixture();
  setTime(TUESDAY, time);
  expect((await manager.get('/dorm/roster')).body.date).toBe(expectedDate);
});

test('refuses a future night', async () => {
  const { manager } = await createDormFixture();
  expect((await manager.get(`/dorm/roster?date=${TUESDAY}`)).status).toBe(422);
});

test.each([
  ['chen', ['Chen Wei']],
  ['304', ['Lin Yue', 'Chen Wei']],
  ['%25', []],
])('searches for %s', async (search, expectedNames) => {
  const { manager } = await createDormFixture();
  expect(listNames(await manager.get(`/dorm/roster?search=${search}`))).toEqual(expectedNames);
});

test('filters to the residents who need attention', async () => {
  const { student, manager, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  expect(listNames(await manager.get('/dorm/roster?filter=needsAttention'))).toEqual(['Chen Wei']);
});

test('pages by whole rooms in numeric order', async () => {
  const { school, manager, admin, building } = await createDormFixture();
  await admin.post(`/dorm/buildings/${building.id}/rooms`, { names: ['1001'], bedCount: 1 });
  const newRoom = (await admin.get(`/dorm/buildings/${building.id}/rooms`)).body.items[1];
  const resident = await school.createUser('student', { name: 'Ana Silva' });
  await admin.put(`/dorm/rooms/${newRoom.id}/beds/1`, { studentId: resident.id });

  const firstPage = await manager.get('/dorm/roster?limit=1');
  const secondPage = await manager.get(`/dorm/roster?limit=1&cursor=${firstPage.body.nextCursor}`);
  expect([firstPage, secondPage].map(listNames)).toEqual([['Lin Yue', 'Chen Wei'], ['Ana Silva']]);
});

test("keeps an earlier night's roster after a resident moves out", async () => {
  const { student, admin, room, closeNight, getStatus } = await createDormFixture();
  await closeNight();
  await admin.delete(`/dorm/rooms/${room.id}/beds/1`);
  expect(await getStatus(student)).toBe('absent');
});

test('shows a teacher only their own classes', async () => {
  const { school, student } = await createDormFixture();
  const teacher = await school.createUser('teacher');
  await school.createClass([student, teacher]);
  expect(listNames(await teacher.get('/dorm/roster'))).toEqual(['Lin Yue']);
});

test('refuses a manager of another building', async () => {
  const { school, building } = await createDormFixture();
  const otherManager = await school.createUser('dormManager');
  expect((await otherManager.get(`/dorm/roster?buildingId=${building.id}`)).status).toBe(403);
  expect(listNames(await otherManager.get('/dorm/roster'))).toEqual([]);
});

test('refuses a student', async () => {
  const { student } = await createDormFixture();
  expect((await student.get('/dorm/roster')).status).toBe(403);
});

test("reports another school's building as missing", async () => {
  const { building } = await createDormFixture();
  const { admin } = await createDormFixture();
  expect((await admin.get(`/dorm/roster?buildingId=${building.id}`)).status).toBe(404);
});

test("lists a manager's buildings with occupancy and totals", async () => {
  const { school, manager } = await createDormFixture();
  await school.createDorm();
  expect((await manager.get('/dorm/buildings')).body.items).toMatchObject([
    { name: 'Maple Hall', roomCount: 1, bedCount: 4, residentCount: 2, totals: { pending: 2 } },
  ]);
});

test.each([
  ['19:59', expect.objectContaining({ absent: 2 })],
  ['20:00', null],
])("lists last night's totals only until check-in opens: %s", async (time, expectedTotals) => {
  const { manager, closeNight, setTime } = await createDormFixture();
  await closeNight();
  setTime(TUESDAY, time);
  expect((await manager.get('/dorm/buildings')).body.items[0].lastNightTotals).toEqual(expectedTotals);
});

test("exports the roster with times in the school's timezone", async () => {
  const { student, manager, setTime, checkIn } = await createDormFixture();
  setTime(MONDAY, '21:48');
  await checkIn(student);
  const [, firstRow] = await readSheet((await manager.get('/dorm/roster/export?language=zh')).body);
  expect(firstRow).toEqual(expect.arrayContaining(['Lin Yue', '已归寝', '2027-03-01 21:48']));
});
