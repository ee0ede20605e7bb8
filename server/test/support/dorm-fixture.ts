import { randomUUID } from 'node:crypto';
import { checkInAtDorm } from '../../src/modules/dorm/check-in.ts';
import { createTestSchool } from './test-school.ts';

/** Monday 1 March 2027 is the test school's first day. */
export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const WEDNESDAY = '2027-03-03';
export const THURSDAY = '2027-03-04';

export const toInstant = (date, time) => `${date}T${time}:00+08:00`;

/** By default it asks for leave from Monday 17:00 to Tuesday 08:00. */
export function sendRequest(user, overrides = {}) {
  return user.post('/oa/requests', {
    idempotencyKey: randomUUID(),
    type: 'leave',
    startsAt: toInstant(MONDAY, '17:00'),
    endsAt: toInstant(TUESDAY, '08:00'),
    reason: 'Family wedding',
    ...overrides,
  });
}

export function decideRequest(user, request, overrides = {}) {
  return user.post('/approvals/decision', { kind: 'oa', id: request.id, decision: 'approved', ...overrides });
}

export async function fetchRequest(user, request) {
  return (await user.get(`/oa/requests/${request.id}`)).body;
}

/** Two classmates who share room 304 of a building in which night check-in starts on Monday. */
export async function createDormFixture(schoolOptions = {}, buildingOverrides = {}) {
  const school = await createTestSchool(schoolOptions);
  const student = await school.createUser('student', { name: 'Lin Yue' });
  const roommate = await school.createUser('student', { name: 'Chen Wei' });
  const teacher = await school.createUser('teacher', { name: 'Zhang Hui' });
  const manager = await school.createUser('dormManager', { name: 'Maria Costa' });
  const admin = await school.createUser('admin', { name: 'Gao Lan' });
  const schoolClass = await school.createClass([student, roommate, teacher]);
  const { building, room } = await school.createDorm({
    name: 'Maple Hall',
    checkInStartDate: MONDAY,
    residents: [student, roommate],
    managers: [manager],
    ...buildingOverrides,
  });
  const setTime = (date, time) => school.setTime(toInstant(date, time));

  async function findEntry(user, date = MONDAY) {
    const { body } = await admin.get(`/dorm/roster?date=${date}`);
    return body.items.flatMap(item => item.entries).find(entry => entry.student.id === user.id);
  }

  return {
    ...{
      school,
      student,
      roommate,
      teacher,
      manager,
      admin,
      schoolClass,
      building,
      room,
      setTime,
      findEntry,
    },
    getStatus: async (user, date = MONDAY) => (await findEntry(user, date))?.status,
    checkIn: (user, dormBuildingId = building.id) =>
      checkInAtDorm({ ...school.getContext(), actor: user }, { dormBuildingId }),
    mark: (marker, users, overrides = {}) =>
      marker.post('/dorm/marks', {
        date: MONDAY,
        studentIds: users.map(user => user.id),
        status: 'checkedIn',
        ...overrides,
      }),

    async createApprovedLeave(overrides = {}) {
      const { body: request } = await sendRequest(student, overrides);
      await decideRequest(teacher, request);
      return fetchRequest(student, request);
    },

    async closeNight(date = MONDAY) {
      setTime(date, '23:30');
      await school.runJobs();
    },

    async listAbsenceAlerts(status = 'open') {
      const { body } = await manager.get(`/alerts?status=${status}`);
      return body.items.map(alert => alert.details).filter(details => details.kind === 'dormAbsence');
    },
  };
}
