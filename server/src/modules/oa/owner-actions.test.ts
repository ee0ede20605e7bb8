import { expect, test } from 'vitest';
import {
  createDormFixture,
  MONDAY,
  sendRequest,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/dorm-fixture.ts';

test('withdraws a pending request', async () => {
  const { student } = await createDormFixture();
  const { body } = await sendRequest(student);
  expect((await student.post(`/oa/requests/${body.id}/withdraw`)).body).toMatchObject({
    status: 'withdrawn',
    canWithdraw: false,
    waitingForRole: null,
  });
});

test('refuses a withdrawal by an approver', async () => {
  const { student, teacher } = await createDormFixture();
  const { body } = await sendRequest(student);
  expect((await teacher.post(`/oa/requests/${body.id}/withdraw`)).status).toBe(403);
});

test('cancels approved leave before it starts, so that the night needs a check-in', async () => {
  const { student, createApprovedLeave, getStatus } = await createDormFixture();
  const leave = await createApprovedLeave();
  expect((await student.post(`/oa/requests/${leave.id}/cancel`)).body.status).toBe('cancelled');
  expect(await getStatus(student)).toBe('pending');
});

test('refuses to cancel leave that has started', async () => {
  const { student, createApprovedLeave, setTime } = await createDormFixture();
  const leave = await createApprovedLeave();
  setTime(MONDAY, '17:00');
  expect((await student.post(`/oa/requests/${leave.id}/cancel`)).body.code).toBe('OA_LEAVE_NOT_CANCELLABLE');
});

test('ends leave early and keeps the requested end', async () => {
  const { student, createApprovedLeave, setTime } = await createDormFixture();
  const leave = await createApprovedLeave();
  setTime(MONDAY, '21:00');
  expect((await student.post(`/oa/requests/${leave.id}/end`)).body).toMatchObject({
    endsAt: '2027-03-01T13:00:00.000Z',
    originalEndsAt: leave.endsAt,
    canEndEarly: false,
  });
});

test('refuses to end leave that has not started', async () => {
  const { student, createApprovedLeave } = await createDormFixture();
  const leave = await createApprovedLeave();
  expect((await student.post(`/oa/requests/${leave.id}/end`)).body.code).toBe('OA_LEAVE_NOT_IN_PROGRESS');
});

test("lists today's leave for the student's own teacher only", async () => {
  const { school, student, teacher, createApprovedLeave } = await createDormFixture();
  await createApprovedLeave();
  await createApprovedLeave({ startsAt: toInstant(TUESDAY, '17:00'), endsAt: toInstant(WEDNESDAY, '08:00') });
  const otherTeacher = await school.createUser('teacher');
  expect((await teacher.get('/oa/leaves-today')).body.items).toMatchObject([{ student: { id: student.id } }]);
  expect((await otherTeacher.get('/oa/leaves-today')).body.items).toEqual([]);
});
