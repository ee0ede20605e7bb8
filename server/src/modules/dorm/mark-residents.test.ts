import { expect, test } from 'vitest';
import { createDormFixture, MONDAY, toInstant, TUESDAY } from '../../../test/support/dorm-fixture.ts';

const createEveningFixture = () => createDormFixture({ time: toInstant(MONDAY, '19:00') });

test.each(['manager', 'teacher'])(
  'lets the %s mark a whole room present before check-in opens',
  async markerKey => {
    const fixture = await createEveningFixture();
    await fixture.mark(fixture[markerKey], [fixture.student, fixture.roommate]);
    expect((await fixture.manager.get('/dorm/roster')).body.totals.checkedIn).toBe(2);
  },
);

test('refuses a mark before the evening', async () => {
  const { student, manager, mark } = await createDormFixture();
  expect((await mark(manager, [student])).body.code).toBe('DORM_MARKING_CLOSED');
});

test('keeps the marker, the note and the previous status of an absence', async () => {
  const { student, manager, setTime, checkIn, mark, findEntry } = await createEveningFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  await mark(manager, [student], { status: 'absent', note: 'Bed empty at lights out' });
  expect(await findEntry(student)).toMatchObject({
    status: 'absent',
    previousStatus: 'checkedIn',
    markedBy: { id: manager.id },
    note: 'Bed empty at lights out',
  });
});

test('records a mark after closing as a late return', async () => {
  const { student, manager, setTime, closeNight, mark, findEntry } = await createEveningFixture();
  await closeNight();
  setTime(TUESDAY, '00:15');
  await mark(manager, [student], { note: 'Bus delayed' });
  expect(await findEntry(student)).toMatchObject({
    status: 'checkedIn',
    isLate: true,
    previousStatus: 'absent',
  });
});

test('resolves the alert when the last absent student returns', async () => {
  const { student, roommate, manager, closeNight, mark, listAbsenceAlerts } = await createEveningFixture();
  await closeNight();
  await mark(manager, [student, roommate]);
  expect(await listAbsenceAlerts('resolved')).toHaveLength(1);
});

test("keeps a student's own scan when the room is marked present", async () => {
  const { student, roommate, manager, setTime, checkIn, mark, findEntry } = await createEveningFixture();
  setTime(MONDAY, '21:00');
  await checkIn(student);
  await mark(manager, [student, roommate]);
  expect((await findEntry(student)).markedBy).toBeNull();
});

test('restores a marked absence when the leave that corrected it is ended early', async () => {
  const { student, manager, mark, createApprovedLeave, getStatus } = await createEveningFixture();
  await mark(manager, [student], { status: 'absent' });
  const leave = await createApprovedLeave();
  await student.post(`/oa/requests/${leave.id}/end`);
  expect(await getStatus(student)).toBe('absent');
});

test('refuses an absence marked by a teacher', async () => {
  const { student, teacher, mark } = await createEveningFixture();
  expect((await mark(teacher, [student], { status: 'absent' })).status).toBe(403);
});

test("refuses a teacher's mark on an earlier night", async () => {
  const { student, teacher, setTime, mark } = await createEveningFixture();
  setTime(TUESDAY, '19:00');
  expect((await mark(teacher, [student])).body.code).toBe('DORM_MARKING_CLOSED');
});

test.each(['dormManager', 'teacher'])(
  'refuses a %s for whom the student is not on the roster',
  async role => {
    const { school, student, mark } = await createEveningFixture();
    expect((await mark(await school.createUser(role), [student])).status).toBe(404);
  },
);
