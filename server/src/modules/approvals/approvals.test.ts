import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBookingFixture } from '../../../test/support/booking-fixture.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const fixture = await createBookingFixture();
  const { school, student, bookLab } = fixture;
  const { body: booking } = await bookLab(student);

  const decideBooking = (user, decision, comment = undefined) =>
    user.post('/approvals/decision', { kind: 'lab', id: booking.id, decision, comment });
  const getStudentBooking = async () => (await student.get(`/bookings/${booking.id}`)).body;
  /** Created one hour after the lab booking. */
  async function createOaRequest(user = student, type = 'leave') {
    school.setTime('2027-03-01T10:00+08:00');
    const { body } = await user.post('/oa/requests', {
      idempotencyKey: randomUUID(),
      type,
      startsAt: '2027-03-05T17:00:00+08:00',
      endsAt: '2027-03-07T18:00:00+08:00',
      reason: 'Family wedding',
    });
    return body;
  }
  return { ...fixture, booking, decideBooking, getStudentBooking, createOaRequest };
}

test('confirms an approved lab booking and notifies the student', async () => {
  const { school, student, teacher, decideBooking, getStudentBooking } = await createFixture();
  await decideBooking(teacher, 'approved');
  expect(await getStudentBooking()).toMatchObject({ status: 'confirmed', approverName: teacher.name });
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'labBookingApproved' }]);
});

test.each([undefined, '', ' \n '])('refuses a rejection with the comment %j', async comment => {
  const { teacher, decideBooking, getStudentBooking } = await createFixture();
  expect((await decideBooking(teacher, 'rejected', comment)).body.fields).toMatchObject([
    { path: 'comment' },
  ]);
  expect((await getStudentBooking()).status).toBe('pending');
});

test('shows the student the comment of a rejection and notifies them', async () => {
  const { school, student, teacher, decideBooking, getStudentBooking } = await createFixture();
  await decideBooking(teacher, 'rejected', 'No supervisor');
  expect(await getStudentBooking()).toMatchObject({ status: 'rejected', comment: 'No supervisor' });
  expect(await school.listNotifications(student)).toMatchObject([{ kind: 'labBookingRejected' }]);
});

test('frees the slots of a rejected booking', async () => {
  const { teacher, otherStudent, bookLab, decideBooking } = await createFixture();
  await decideBooking(teacher, 'rejected', 'No supervisor');
  expect((await bookLab(otherStudent)).status).toBe(201);
});

test('accepts one of two concurrent decisions', async () => {
  const { teacher, admin, decideBooking } = await createFixture();
  const responses = await Promise.all([
    decideBooking(teacher, 'approved'),
    decideBooking(admin, 'rejected', 'No'),
  ]);
  expect(responses.map(response => response.body.code).sort()).toEqual(['ALREADY_DECIDED', undefined]);
});

test('refuses a decision at the start time while the job worker is stopped', async () => {
  const { school, teacher, decideBooking } = await createFixture();
  school.setTime('2027-03-01T18:00+08:00');
  expect((await decideBooking(teacher, 'approved')).body.code).toBe('ALREADY_DECIDED');
});

test.each(['student', 'teacher', 'dormManager'])(
  'forbids a decision by a %s of another class',
  async role => {
    const { school, decideBooking } = await createFixture();
    expect((await decideBooking(await school.createUser(role), 'approved')).status).toBe(403);
  },
);

test("hides a booking from another school's administrator", async () => {
  const { decideBooking } = await createFixture();
  const outsider = await (await createTestSchool()).createUser('admin');
  expect((await outsider.get('/approvals')).body.items).toEqual([]);
  expect((await decideBooking(outsider, 'approved')).status).toBe(404);
});

test('lists nothing for a teacher of another class', async () => {
  const { school } = await createFixture();
  expect((await (await school.createUser('teacher')).get('/approvals')).body.items).toEqual([]);
});

test('pages through OA requests and lab bookings, newest first', async () => {
  const { teacher, booking, createOaRequest } = await createFixture();
  const request = await createOaRequest();
  const firstPage = (await teacher.get('/approvals?limit=1')).body;
  const secondPage = (await teacher.get(`/approvals?limit=1&cursor=${firstPage.nextCursor}`)).body;
  expect(firstPage.items).toMatchObject([{ kind: 'oa', id: request.id }]);
  expect(secondPage).toMatchObject({ items: [{ kind: 'lab', id: booking.id }], nextCursor: null });
});

test('filters by kind', async () => {
  const { teacher, createOaRequest } = await createFixture();
  await createOaRequest();
  expect((await teacher.get('/approvals?kind=lab')).body.items).toMatchObject([{ kind: 'lab' }]);
});

test('summarises the pending approvals', async () => {
  const { teacher, booking, createOaRequest } = await createFixture();
  await createOaRequest();
  expect((await teacher.get('/approvals/summary')).body).toEqual({
    count: 2,
    labCount: 1,
    oaCount: 1,
    maxBatchSize: 50,
    oldestCreatedAt: booking.createdAt,
  });
});

test('leaves a cancelled booking out of the summary', async () => {
  const { student, teacher, booking } = await createFixture();
  await student.post(`/bookings/${booking.id}/cancel`);
  expect((await teacher.get('/approvals/summary')).body).toMatchObject({ count: 0, oldestCreatedAt: null });
});

test('approves a batch and reports the item that was already decided', async () => {
  const { teacher, admin, booking, decideBooking, createOaRequest } = await createFixture();
  const request = await createOaRequest();
  await decideBooking(admin, 'approved');
  const { body } = await teacher.post('/approvals/batch', {
    items: [
      { kind: 'lab', id: booking.id },
      { kind: 'oa', id: request.id, stepIndex: 0 },
    ],
  });
  expect(body).toEqual({ approvedCount: 1, failures: [{ id: booking.id, code: 'ALREADY_DECIDED' }] });
});

test("lists the caller's decisions, latest first", async () => {
  const { teacher, decideBooking, createOaRequest } = await createFixture();
  await decideBooking(teacher, 'rejected', 'No supervisor');
  const request = await createOaRequest();
  await teacher.post('/approvals/decision', { kind: 'oa', id: request.id, decision: 'approved' });
  expect((await teacher.get('/approvals/history')).body.items).toMatchObject([
    { approval: { kind: 'oa' }, decision: 'approved', comment: null },
    { approval: { kind: 'lab' }, decision: 'rejected', comment: 'No supervisor' },
  ]);
});

test('lists a request once when the caller decided both of its steps', async () => {
  const { otherStudent, admin, createOaRequest } = await createFixture();
  const { id } = await createOaRequest(otherStudent, 'purchase');
  await admin.post('/approvals/decision', { kind: 'oa', id, decision: 'approved' });
  await admin.post('/approvals/decision', { kind: 'oa', id, decision: 'rejected', comment: 'Over budget' });
  expect((await admin.get('/approvals/history')).body.items).toMatchObject([{ decision: 'rejected' }]);
});
