import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  createDormFixture,
  decideRequest,
  fetchRequest,
  sendRequest,
} from '../../../test/support/dorm-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { classMembers } from '../classes/tables.ts';
import { users } from '../users/tables.ts';

async function createFixture(overrides = { type: 'purchase' }) {
  const fixture = await createDormFixture();
  const { body: request } = await sendRequest(fixture.student, overrides);
  const listNotificationKinds = async user =>
    (await fixture.school.listNotifications(user)).map(({ kind }) => kind);
  return { ...fixture, request, listNotificationKinds };
}

const disableUser = user => db.update(users).set({ status: 'disabled' }).where(eq(users.id, user.id));

test('approves a request after its last step and records who decided each', async () => {
  const { teacher, admin, request } = await createFixture();
  await decideRequest(teacher, request, { comment: 'Needed for the concert' });
  await decideRequest(admin, request);
  expect(await fetchRequest(admin, request)).toMatchObject({
    status: 'approved',
    steps: [
      { approver: { id: teacher.id }, comment: 'Needed for the concert' },
      { approver: { id: admin.id } },
    ],
  });
});

test("refuses step 2's approver before step 1 is decided", async () => {
  const { admin, request } = await createFixture();
  expect((await decideRequest(admin, request)).status).toBe(403);
});

test('ends a request at the first rejection', async () => {
  const { teacher, admin, request } = await createFixture();
  await decideRequest(teacher, request, { decision: 'rejected', comment: 'Too costly' });
  expect((await fetchRequest(admin, request)).status).toBe('rejected');
  expect((await decideRequest(admin, request)).body.code).toBe('ALREADY_DECIDED');
});

test('refuses a rejection without a comment', async () => {
  const { teacher, request } = await createFixture();
  const response = await decideRequest(teacher, request, { decision: 'rejected', comment: '  ' });
  expect(response).toMatchObject({ status: 422, body: { fields: [{ path: 'comment' }] } });
});

test('notifies only the first approver of a new request', async () => {
  const { teacher, admin, listNotificationKinds } = await createFixture();
  expect(await listNotificationKinds(teacher)).toEqual(['oaApprovalRequested']);
  expect(await listNotificationKinds(admin)).toEqual([]);
});

test('notifies the requester and the next approver after a step', async () => {
  const { student, teacher, admin, request, listNotificationKinds } = await createFixture();
  await decideRequest(teacher, request);
  expect(await listNotificationKinds(student)).toEqual(['oaStepApproved']);
  expect(await listNotificationKinds(admin)).toEqual(['oaApprovalRequested']);
});

test("lets the building's dorm manager decide a resident's repair", async () => {
  const { manager, request } = await createFixture({ type: 'repair' });
  await decideRequest(manager, request);
  expect((await fetchRequest(manager, request)).waitingForRole).toBe('admin');
});

test('passes the step to administrators when the only class teacher is disabled', async () => {
  const { teacher, admin, request } = await createFixture({ type: 'leave' });
  await disableUser(teacher);
  expect(await fetchRequest(admin, request)).toMatchObject({
    canDecide: true,
    waitingForRole: 'admin',
  });
  await decideRequest(admin, request);
  expect((await fetchRequest(admin, request)).status).toBe('approved');
});

test('moves the step to the new class teacher', async () => {
  const { school, teacher, request } = await createFixture();
  const newTeacher = await school.createUser('teacher');
  await db.update(classMembers).set({ userId: newTeacher.id }).where(eq(classMembers.userId, teacher.id));
  expect((await decideRequest(teacher, request)).status).toBe(404);
  expect((await decideRequest(newTeacher, request)).status).toBe(204);
});

test('tells a second class teacher that the step is already decided', async () => {
  const { school, student, teacher, request } = await createFixture();
  const secondTeacher = await school.createUser('teacher');
  await school.createClass([student, secondTeacher]);
  await decideRequest(teacher, request);
  expect((await decideRequest(secondTeacher, request)).body.code).toBe('ALREADY_DECIDED');
});

test('keeps a retried decision from deciding the next step', async () => {
  const { teacher, admin, request } = await createFixture();
  await disableUser(teacher);
  await decideRequest(admin, request, { stepIndex: 0 });
  expect((await decideRequest(admin, request, { stepIndex: 0 })).body.code).toBe('ALREADY_DECIDED');
});

test("refuses an administrator's decision on their own request", async () => {
  const { school, admin } = await createDormFixture();
  await school.createUser('admin');
  expect((await decideRequest(admin, (await sendRequest(admin)).body)).status).toBe(403);
});

test('applies exactly one of a concurrent withdrawal and approval', async () => {
  const { student, teacher, request } = await createFixture({ type: 'leave' });
  const [withdrawal, approval] = await Promise.all([
    student.post(`/oa/requests/${request.id}/withdraw`),
    decideRequest(teacher, request),
  ]);
  expect([withdrawal, approval].filter(response => response.status === 409)).toHaveLength(1);
  const expectedStatus = withdrawal.status === 409 ? 'approved' : 'withdrawn';
  expect((await fetchRequest(student, request)).status).toBe(expectedStatus);
});

test.each([
  ['a teacher is disabled', ({ admin, teacher }) => admin.post(`/admin/users/${teacher.id}/disable`)],
  [
    'a teacher leaves a class',
    ({ admin, teacher, schoolClass }) =>
      admin.delete(`/admin/classes/${schoolClass.id}/members/${teacher.id}`),
  ],
  ['a bed is vacated', ({ admin, room }) => admin.delete(`/dorm/rooms/${room.id}/beds/1`)],
])("refreshes the administrators' approvals when %s", async (_, changeAssignment) => {
  const fixture = await createDormFixture();
  await changeAssignment(fixture);
  expect(fixture.school.events.published).toContainEqual({
    channelNames: expect.arrayContaining([`role:${fixture.school.id}:admin`]),
    name: 'changed',
    payload: { topic: 'approvals' },
  });
});
