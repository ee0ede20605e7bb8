import { randomUUID } from 'node:crypto';
import { oaRequests } from '../../src/modules/oa/tables.ts';
import { createSafetyFixture } from './alerts.ts';

/** Adds `dayStudent`, who has no bed and is in `otherTeacher`'s class, to the safety fixture. */
export async function createRollCallFixture() {
  const fixture = await createSafetyFixture();
  const { school, admin, otherTeacher } = fixture;
  const dayStudent = await school.createUser();
  await school.createClass([dayStudent, otherTeacher], { name: 'Class 10B' });

  return {
    ...fixture,
    dayStudent,
    startRollCall: (overrides = {}, user = admin) =>
      user.post('/roll-calls', { idempotencyKey: randomUUID(), kind: 'emergency', ...overrides }),
    /** Approves leave from 08:00 to 12:00 on the fixture's day. */
    approveLeave: student =>
      school.insert(oaRequests, {
        requesterId: student.id,
        type: 'leave',
        status: 'approved',
        reason: 'Dentist',
        startsAt: new Date('2027-03-01T08:00+08:00'),
        endsAt: new Date('2027-03-01T12:00+08:00'),
        createdAt: new Date('2027-02-28T08:00+08:00'),
      }),
  };
}

export async function createStartedRollCall() {
  const fixture = await createRollCallFixture();
  const path = `/roll-calls/${(await fixture.startRollCall()).body.id}`;
  return {
    ...fixture,
    path,
    sendAnswer: (student, answer) => student.post(`${path}/answer`, { answer }),
    markStudent: (staff, student, status, previousStatus = 'unaccounted') =>
      staff.put(`${path}/entries/${student.id}`, { status, previousStatus }),
    getTotals: async (staff = fixture.admin) => (await staff.get(path)).body.totals,
  };
}
