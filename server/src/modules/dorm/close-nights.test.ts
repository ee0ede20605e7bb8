import { and, eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  createDormFixture,
  decideRequest,
  MONDAY,
  sendRequest,
  THURSDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/dorm-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { schoolClosures } from '../schools/tables.ts';
import { terminalOutages } from '../terminals/tables.ts';
import { users } from '../users/tables.ts';
import { closeDueNights } from './close-nights.ts';
import { dormAssignments, dormChecks, dormManagers } from './tables.ts';

async function listStoredStatuses(user) {
  const checks = await db
    .select()
    .from(dormChecks)
    .where(eq(dormChecks.userId, user.id))
    .orderBy(dormChecks.date);
  return checks.map(check => check.status);
}

test('stores leave for a resident on leave and absent for one without a check-in', async () => {
  const { student, roommate, createApprovedLeave, closeNight } = await createDormFixture();
  await createApprovedLeave();
  await closeNight();
  expect(await listStoredStatuses(student)).toEqual(['leave']);
  expect(await listStoredStatuses(roommate)).toEqual(['absent']);
});

test("closes at 23:30 in the school's timezone", async () => {
  const { school, student } = await createDormFixture({ timezone: 'America/New_York' });
  school.setTime('2027-03-01T23:29-05:00');
  await school.runJobs();
  expect(await listStoredStatuses(student)).toEqual([]);
  school.setTime('2027-03-01T23:30-05:00');
  await school.runJobs();
  expect(await listStoredStatuses(student)).toEqual(['absent']);
});

test('covers three nights with leave from Monday 17:00 to Thursday 08:00', async () => {
  const { student, createApprovedLeave, closeNight } = await createDormFixture();
  await createApprovedLeave({ endsAt: toInstant(THURSDAY, '08:00') });
  await closeNight(THURSDAY);
  expect(await listStoredStatuses(student)).toEqual(['leave', 'leave', 'leave', 'absent']);
});

test('needs a check-in again after leave is ended early', async () => {
  const { student, createApprovedLeave, setTime, checkIn, closeNight } = await createDormFixture();
  const leave = await createApprovedLeave({ endsAt: toInstant(THURSDAY, '08:00') });
  setTime(TUESDAY, '21:00');
  await student.post(`/oa/requests/${leave.id}/end`);
  await checkIn(student);
  await closeNight(WEDNESDAY);
  expect(await listStoredStatuses(student)).toEqual(['leave', 'checkedIn', 'absent']);
});

test('does not cover the night with leave from 14:00 to 21:00', async () => {
  const { student, createApprovedLeave, closeNight } = await createDormFixture();
  await createApprovedLeave({ startsAt: toInstant(MONDAY, '14:00'), endsAt: toInstant(MONDAY, '21:00') });
  await closeNight();
  expect(await listStoredStatuses(student)).toEqual(['absent']);
});

test('corrects absent to leave, also on the alert, when leave is approved at 23:40', async () => {
  const { student, teacher, setTime, closeNight, findEntry, listAbsenceAlerts } = await createDormFixture();
  const { body: request } = await sendRequest(student);
  await closeNight();
  setTime(MONDAY, '23:40');
  await decideRequest(teacher, request);
  expect(await findEntry(student)).toMatchObject({ status: 'leave', previousStatus: 'absent' });
  expect(await listAbsenceAlerts()).toMatchObject([{ students: [{ name: 'Chen Wei' }] }]);
});

test('closes the night once, with one alert, after downtime from 23:00 to 01:00', async () => {
  const { school, student, setTime, listAbsenceAlerts } = await createDormFixture();
  setTime(TUESDAY, '01:00');
  await Promise.all([closeDueNights(school.getContext()), closeDueNights(school.getContext())]);
  await school.runJobs();
  expect(await listStoredStatuses(student)).toEqual(['absent']);
  expect(await listAbsenceAlerts()).toHaveLength(1);
});

test('lists absent students, pending leave and terminal outages on the alert', async () => {
  const { school, student, building, closeNight, listAbsenceAlerts } = await createDormFixture();
  const terminal = await school.createTerminal({
    name: 'Entrance',
    type: 'reader',
    dormBuildingId: building.id,
  });
  await school.insert(terminalOutages, {
    terminalId: terminal.id,
    startedAt: new Date(toInstant(MONDAY, '21:00')),
    endedAt: new Date(toInstant(MONDAY, '21:40')),
  });
  await sendRequest(student);
  await closeNight();
  expect(await listAbsenceAlerts()).toMatchObject([
    {
      students: [
        { name: 'Lin Yue', roomName: '304', hasPendingLeave: true },
        { name: 'Chen Wei', hasPendingLeave: false },
      ],
      outages: [{ terminalName: 'Entrance' }],
    },
  ]);
});

test('opens no alert when everyone is present', async () => {
  const { student, roommate, setTime, checkIn, closeNight, listAbsenceAlerts } = await createDormFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  await checkIn(roommate);
  await closeNight();
  expect(await listAbsenceAlerts()).toEqual([]);
});

test('alerts administrators when the building has no manager', async () => {
  const { school, admin, manager, closeNight } = await createDormFixture();
  await db.delete(dormManagers).where(eq(dormManagers.userId, manager.id));
  await closeNight();
  expect(await school.listNotifications(admin)).toMatchObject([{ kind: 'alertOpened' }]);
});

test('notifies a class teacher once, with the number of absent students', async () => {
  const { school, teacher, closeNight } = await createDormFixture();
  await closeNight();
  expect(await school.listNotifications(teacher)).toMatchObject([
    { kind: 'dormStudentsAbsent', params: { count: 2 } },
  ]);
});

test('skips a night inside a school closure', async () => {
  const { school, student, closeNight } = await createDormFixture();
  await school.insert(schoolClosures, { name: 'Holiday', startDate: MONDAY, endDate: MONDAY });
  await closeNight();
  expect(await listStoredStatuses(student)).toEqual([]);
});

test.each([TUESDAY, null])('skips Monday when checkInStartDate is %s', async checkInStartDate => {
  const { student, closeNight } = await createDormFixture({}, { checkInStartDate });
  await closeNight();
  expect(await listStoredStatuses(student)).toEqual([]);
});

test("skips the nights before a student's bed assignment", async () => {
  const { student, closeNight } = await createDormFixture();
  const assignedAt = new Date(toInstant(TUESDAY, '10:00'));
  await db.update(dormAssignments).set({ assignedAt }).where(eq(dormAssignments.userId, student.id));
  await closeNight(TUESDAY);
  expect(await listStoredStatuses(student)).toHaveLength(1);
});

test('skips a disabled resident', async () => {
  const { student, closeNight } = await createDormFixture();
  await db.update(users).set({ status: 'disabled' }).where(eq(users.id, student.id));
  await closeNight();
  expect(await listStoredStatuses(student)).toEqual([]);
});

test('closes a building of 2,000 residents', async () => {
  const { school, building, closeNight } = await createDormFixture();
  await db.execute(sql`
    with students as (
      insert into users (school_id, account_no, name, role, created_at)
      select ${school.id}, number, 'Student', 'student', '2026-09-01' from generate_series(1, 1998) number
      returning id, account_no),
    rooms as (
      insert into dorm_rooms (school_id, building_id, name, bed_count)
      select ${school.id}, ${building.id}, 'R' || account_no, 1 from students returning id, name)
    insert into dorm_assignments (user_id, school_id, dorm_room_id, bed, assigned_at)
    select students.id, ${school.id}, rooms.id, 1, '2026-09-01' from students join rooms on name = 'R' || account_no`);
  await closeNight();
  const condition = and(eq(dormChecks.buildingId, building.id), eq(dormChecks.status, 'absent'));
  expect(await db.$count(dormChecks, condition)).toBe(2000);
});

test('stops showing leave as pending on the alert once it is rejected', async () => {
  const { student, teacher, closeNight, listAbsenceAlerts } = await createDormFixture();
  const { body: request } = await sendRequest(student);
  await closeNight();
  await decideRequest(teacher, request, { decision: 'rejected', comment: 'Exam day' });
  const [alert] = await listAbsenceAlerts();
  expect(alert.students).toContainEqual(expect.objectContaining({ id: student.id, hasPendingLeave: false }));
});
