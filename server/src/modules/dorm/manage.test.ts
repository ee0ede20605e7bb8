import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createDormFixture, MONDAY } from '../../../test/support/dorm-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { runInTransaction } from '../../context.ts';
import { auditEntries } from '../audit/tables.ts';
import { assignBedsInBulk } from './bulk-assignment.ts';

const CEDAR_HALL = { name: 'Cedar Hall', checkInStartDate: null, managerIds: [] };

const getTonight = async student => (await student.get('/dorm/residence')).body.tonight;
const assignInBulk = (school, assignments) =>
  runInTransaction(school.getContext(), context => assignBedsInBulk(context, assignments));

test('adds a building with its manager and start date', async () => {
  const { admin, manager } = await createDormFixture();
  await admin.post('/dorm/buildings', { ...CEDAR_HALL, checkInStartDate: MONDAY, managerIds: [manager.id] });
  expect((await manager.get('/dorm/buildings')).body.items[0]).toMatchObject({
    name: 'Cedar Hall',
    checkInStartDate: MONDAY,
    managers: [{ name: 'Maria Costa' }],
  });
});

test('refuses a duplicate building name', async () => {
  const { admin } = await createDormFixture();
  expect((await admin.post('/dorm/buildings', { ...CEDAR_HALL, name: 'Maple Hall' })).body.code).toBe(
    'NAME_IN_USE',
  );
});

test('refuses a start date whose night has closed', async () => {
  const { admin, setTime } = await createDormFixture();
  setTime(MONDAY, '23:30');
  const response = await admin.post('/dorm/buildings', { ...CEDAR_HALL, checkInStartDate: MONDAY });
  expect(response.body.code).toBe('DORM_START_DATE_IN_PAST');
});

test('keeps a past start date when a building is renamed', async () => {
  const { admin, building } = await createDormFixture({}, { checkInStartDate: '2027-02-01' });
  const response = await admin.put(`/dorm/buildings/${building.id}`, {
    ...CEDAR_HALL,
    checkInStartDate: '2027-02-01',
  });
  expect(response.status).toBe(204);
});

test('refuses a manager who is not a dorm manager', async () => {
  const { admin, teacher } = await createDormFixture();
  expect((await admin.post('/dorm/buildings', { ...CEDAR_HALL, managerIds: [teacher.id] })).status).toBe(422);
});

test('deletes a building without residents', async () => {
  const { school, admin } = await createDormFixture();
  const { building } = await school.createDorm();
  expect((await admin.delete(`/dorm/buildings/${building.id}`)).status).toBe(204);
});

test('keeps a building that has residents', async () => {
  const { admin, building } = await createDormFixture();
  expect((await admin.delete(`/dorm/buildings/${building.id}`)).body.code).toBe('DORM_BUILDING_IN_USE');
});

test('refuses a duplicate room name', async () => {
  const { admin, building } = await createDormFixture();
  const response = await admin.post(`/dorm/buildings/${building.id}/rooms`, {
    names: ['303', '304'],
    bedCount: 4,
  });
  expect(response.body.code).toBe('NAME_IN_USE');
});

test('refuses to remove an occupied bed from a room', async () => {
  const { admin, room } = await createDormFixture();
  expect((await admin.put(`/dorm/rooms/${room.id}`, { name: '304', bedCount: 1 })).body.code).toBe(
    'DORM_BED_OCCUPIED',
  );
});

test('keeps a room that has residents', async () => {
  const { admin, room } = await createDormFixture();
  expect((await admin.delete(`/dorm/rooms/${room.id}`)).body.code).toBe('DORM_BED_OCCUPIED');
});

test('moves a resident to another bed', async () => {
  const { admin, student, room } = await createDormFixture();
  await admin.put(`/dorm/rooms/${room.id}/beds/4`, { studentId: student.id });
  expect((await getTonight(student)).bed).toBe(4);
});

test('gives a bed to one of two students who are assigned at once', async () => {
  const { admin, student, roommate, room } = await createDormFixture();
  const responses = await Promise.all(
    [student, roommate].map(({ id }) => admin.put(`/dorm/rooms/${room.id}/beds/3`, { studentId: id })),
  );
  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

test('refuses a bed that the room does not have', async () => {
  const { admin, student, room } = await createDormFixture();
  expect((await admin.put(`/dorm/rooms/${room.id}/beds/5`, { studentId: student.id })).status).toBe(404);
});

test('audits each change', async () => {
  const { admin, student, building, room } = await createDormFixture();
  await admin.put(`/dorm/buildings/${building.id}`, CEDAR_HALL);
  await admin.put(`/dorm/rooms/${room.id}`, { name: '305', bedCount: 6 });
  await admin.put(`/dorm/rooms/${room.id}/beds/6`, { studentId: student.id });
  await admin.delete(`/dorm/rooms/${room.id}/beds/6`);
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.actorId, admin.id));
  expect(entries.map(entry => entry.action).sort()).toEqual([
    'dormBedAssigned',
    'dormBedVacated',
    'dormBuildingUpdated',
    'dormRoomUpdated',
  ]);
});

test('refuses a change by a dorm manager', async () => {
  const { manager, room } = await createDormFixture();
  expect((await manager.delete(`/dorm/rooms/${room.id}/beds/1`)).status).toBe(403);
});

test("reports another school's room as missing", async () => {
  const { room } = await createDormFixture();
  const { admin } = await createDormFixture();
  expect((await admin.delete(`/dorm/rooms/${room.id}/beds/1`)).status).toBe(404);
});

test('creates the missing building and room in a bulk assignment', async () => {
  const { school, student } = await createDormFixture();
  await assignInBulk(school, [{ userId: student.id, buildingName: 'Oak Hall', roomName: '101', bed: 6 }]);
  expect(await getTonight(student)).toMatchObject({ buildingName: 'Oak Hall', roomName: '101', bed: 6 });
});

test('swaps two beds in a bulk assignment', async () => {
  const { school, student, roommate } = await createDormFixture();
  await assignInBulk(school, [
    { userId: student.id, buildingName: 'Maple Hall', roomName: '304', bed: 2 },
    { userId: roommate.id, buildingName: 'Maple Hall', roomName: '304', bed: 1 },
  ]);
  expect((await getTonight(student)).bed).toBe(2);
});
