import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createDormFixture,
  decideRequest,
  MONDAY,
  sendRequest,
  THURSDAY,
  toInstant,
  TUESDAY,
} from '../../../test/support/dorm-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { users } from '../users/tables.ts';

const listStepRoles = response => response.body.steps.map(step => step.approverRole);

function getPlan(user, overrides = {}) {
  const period = { startsAt: toInstant(MONDAY, '17:00'), endsAt: toInstant(TUESDAY, '08:00') };
  return user.get(`/oa/approval-plan?${new URLSearchParams({ type: 'leave', ...period, ...overrides })}`);
}

async function uploadPhoto(user) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  return (await user.post('/files?name=lamp.png', image)).body.id;
}

test.each([
  ['student leave of exactly 72 hours', 'student', { endsAt: toInstant(THURSDAY, '17:00') }, ['teacher']],
  [
    'student leave of more than 72 hours',
    'student',
    { endsAt: toInstant(THURSDAY, '17:01') },
    ['teacher', 'admin'],
  ],
  ['a student purchase', 'student', { type: 'purchase' }, ['teacher', 'admin']],
  ['a repair by a resident', 'student', { type: 'repair' }, ['dormManager', 'admin']],
  ['teacher leave', 'teacher', {}, ['admin']],
  ['a repair by a dorm manager', 'manager', { type: 'repair' }, ['admin']],
])('routes %s', async (_, requesterKey, overrides, expectedRoles) => {
  const fixture = await createDormFixture();
  expect(listStepRoles(await sendRequest(fixture[requesterKey], overrides))).toEqual(expectedRoles);
});

test('routes a repair by a student without a bed to an administrator', async () => {
  const { school } = await createDormFixture();
  expect(listStepRoles(await sendRequest(await school.createUser(), { type: 'repair' }))).toEqual(['admin']);
});

test('names the approvers and counts the dorm nights before sending', async () => {
  const { student } = await createDormFixture();
  expect((await getPlan(student, { endsAt: toInstant(THURSDAY, '20:00') })).body).toMatchObject({
    canSubmit: true,
    dormNightCount: 3,
    steps: [{ approverNames: ['Zhang Hui'] }, { approverNames: ['Gao Lan'] }],
  });
});

test('reports that the only administrator has no approver', async () => {
  const { admin } = await createDormFixture();
  expect((await getPlan(admin)).body.canSubmit).toBe(false);
  expect((await sendRequest(admin)).body.code).toBe('OA_NO_APPROVER');
});

test('refuses a request whose second step has no approver', async () => {
  const { student, admin } = await createDormFixture();
  await db.update(users).set({ status: 'disabled' }).where(eq(users.id, admin.id));
  expect((await sendRequest(student, { type: 'purchase' })).body.code).toBe('OA_NO_APPROVER');
});

test('refuses an end before the start on the endsAt field', async () => {
  const { student } = await createDormFixture();
  expect(await sendRequest(student, { endsAt: toInstant(MONDAY, '16:00') })).toMatchObject({
    status: 422,
    body: { fields: [{ path: 'endsAt' }] },
  });
});

test('refuses a period of more than 366 days', async () => {
  const { student } = await createDormFixture();
  const response = await sendRequest(student, { endsAt: toInstant('2028-06-01', '08:00') });
  expect(response.body).toMatchObject({ code: 'OA_PERIOD_TOO_LONG', limit: 366 });
});

test('accepts one of two concurrent overlapping leave requests', async () => {
  const { student } = await createDormFixture();
  const responses = await Promise.all([sendRequest(student), sendRequest(student)]);
  expect(responses.map(response => response.body.code).sort()).toEqual(['OA_LEAVE_OVERLAP', undefined]);
});

test('refuses leave that overlaps approved leave', async () => {
  const { student, createApprovedLeave } = await createDormFixture();
  await createApprovedLeave();
  expect((await sendRequest(student)).body).toMatchObject({
    code: 'OA_LEAVE_OVERLAP',
    fields: [{ path: 'startsAt' }],
  });
});

test('accepts leave that starts when other leave ends', async () => {
  const { student } = await createDormFixture();
  await sendRequest(student);
  const period = { startsAt: toInstant(TUESDAY, '08:00'), endsAt: toInstant(TUESDAY, '12:00') };
  expect((await sendRequest(student, period)).status).toBe(201);
});

test('accepts leave that overlaps rejected leave', async () => {
  const { student, teacher } = await createDormFixture();
  await decideRequest(teacher, (await sendRequest(student)).body, {
    decision: 'rejected',
    comment: 'Exam day',
  });
  expect((await sendRequest(student)).status).toBe(201);
});

test('creates one request for a repeated idempotency key', async () => {
  const { student } = await createDormFixture();
  const overrides = { idempotencyKey: randomUUID(), type: 'purchase' };
  await sendRequest(student, overrides);
  await sendRequest(student, overrides);
  expect((await student.get('/oa/requests')).body.items).toHaveLength(1);
});

test("counts leave that a class teacher files as the teacher's step", async () => {
  const { student, teacher } = await createDormFixture();
  await sendRequest(teacher, { studentId: student.id });
  expect((await student.get('/oa/requests')).body.items).toMatchObject([
    {
      status: 'approved',
      filedByName: 'Zhang Hui',
      steps: [{ decision: 'approved', approver: { id: teacher.id } }],
    },
  ]);
});

test('sends long leave that a class teacher files on to an administrator', async () => {
  const { student, teacher } = await createDormFixture();
  const response = await sendRequest(teacher, {
    studentId: student.id,
    endsAt: toInstant(THURSDAY, '20:00'),
  });
  expect(response.body).toMatchObject({ status: 'pending', waitingForRole: 'admin' });
});

test("refuses leave filed for another teacher's student", async () => {
  const { school, student } = await createDormFixture();
  expect((await sendRequest(await school.createUser('teacher'), { studentId: student.id })).status).toBe(403);
});

test('refuses a purchase filed for a student', async () => {
  const { student, teacher } = await createDormFixture();
  expect((await sendRequest(teacher, { studentId: student.id, type: 'purchase' })).status).toBe(422);
});

test.each([
  ['student', 200],
  ['teacher', 200],
  ['admin', 200],
  ['roommate', 404],
  ['manager', 404],
])('answers %s with %i for a leave request and its photo', async (viewerKey, expectedStatus) => {
  const fixture = await createDormFixture();
  const { body } = await sendRequest(fixture.student, { photoFileId: await uploadPhoto(fixture.student) });
  expect((await fixture[viewerKey].get(`/oa/requests/${body.id}`)).status).toBe(expectedStatus);
  expect((await fixture[viewerKey].get(`/oa/requests/${body.id}/photo`)).status).toBe(expectedStatus);
});

test("hides a request from another school's administrator", async () => {
  const { student } = await createDormFixture();
  const { admin } = await createDormFixture();
  const { body } = await sendRequest(student);
  expect((await admin.get(`/oa/requests/${body.id}`)).status).toBe(404);
});
