import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const [student, teacher] = [await school.createUser(), await school.createUser('teacher')];
  await school.createClass([student, await school.createUser(), teacher]);
  return { school, student, teacher };
}

test('a new student has an empty Home without staff sections', async () => {
  const { student } = await createFixture();
  expect((await student.get('/home')).body).toMatchObject({
    healthCheckIn: null,
    card: { balanceCents: 0, status: 'active', spendTodayCents: 0 },
    nextBooking: null,
    dorm: null,
    staff: null,
    admin: null,
  });
});

test('the next booking is the earliest confirmed one', async () => {
  const { school, student } = await createFixture();
  const roomId = (await school.createRoom()).id;
  for (const date of ['2027-03-03', '2027-03-02']) {
    await student.post('/bookings', { idempotencyKey: date, roomId, date, startSlot: 0, endSlot: 1 });
  }
  const { body } = await student.get('/home');
  expect(body).toMatchObject({ nextBooking: { date: '2027-03-02' }, pianoBookings: { heldCount: 2 } });
});

test("yesterday's health check-in is not today's", async () => {
  const { school, student } = await createFixture();
  await student.post('/health', { tempC: 36.5 });
  const firstDay = await student.get('/home');
  school.setTime('2027-03-02T00:00+08:00');
  const secondDay = await student.get('/home');
  expect([firstDay.body.healthCheckIn.tempC, secondDay.body.healthCheckIn]).toEqual([36.5, null]);
});

test("a resident's Home has their bed", async () => {
  const { school, student } = await createFixture();
  await school.createDorm({ name: 'Maple Hall', residents: [student] });
  expect((await student.get('/home')).body.dorm).toMatchObject({ buildingName: 'Maple Hall', bed: 1 });
});

test("a teacher's Home counts their students' check-ins and alerts", async () => {
  const { student, teacher } = await createFixture();
  await student.post('/health', { tempC: 38 });
  expect((await teacher.get('/home')).body.staff).toMatchObject({
    classHealth: { studentCount: 2, submittedCount: 1, flaggedCount: 1 },
    alerts: { openCount: 1 },
  });
});

test("a dorm manager's Home lists only their buildings", async () => {
  const { school } = await createFixture();
  const manager = await school.createUser('dormManager');
  await school.createDorm({ name: 'Maple Hall', managers: [manager] });
  await school.createDorm();
  expect((await manager.get('/home')).body.staff.dormBuildings.items).toMatchObject([{ name: 'Maple Hall' }]);
});

test("an administrator's Home names an offline terminal", async () => {
  const { school } = await createFixture();
  await school.createTerminal();
  await school.createTerminal({ name: 'P3 door', lastSeenAt: null });
  const { body } = await (await school.createUser('admin')).get('/home');
  expect(body.admin.terminals).toEqual({ totalCount: 2, onlineCount: 1, offlineName: 'P3 door' });
});

test('a new school has no set-up step done', async () => {
  const admin = await (await createTestSchool()).createUser('admin');
  const { body } = await admin.get('/home');
  expect(body.admin.setup).toEqual({ users: false, rooms: false, terminals: false, emergencyPhone: false });
});
