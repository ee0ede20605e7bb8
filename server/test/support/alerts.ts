import { randomUUID } from 'node:crypto';
import { openAlert } from '../../src/modules/alerts/service.ts';
import { createTestSchool } from './test-school.ts';

/** A school in which `teacher` and `dormManager` are responsible for `student`, and `otherTeacher` is not. */
export async function createSafetyFixture() {
  const school = await createTestSchool();
  const [student, teacher, otherTeacher, dormManager, admin] = await Promise.all(
    ['student', 'teacher', 'teacher', 'dormManager', 'admin'].map(role => school.createUser(role)),
  );
  await school.createClass([student, teacher], { name: 'Class 10A' });
  const { building } = await school.createDorm({ residents: [student], managers: [dormManager] });

  const openFeverAlert = (overrides = {}) =>
    openAlert(school.getContext(), {
      kind: 'fever',
      subjectId: randomUUID(),
      subjectUserId: student.id,
      recipientIds: [teacher.id],
      details: { date: '2027-03-01', temperatureCelsius: 37.8, symptoms: [] },
      ...overrides,
    });
  const listKinds = async user => (await school.listNotifications(user)).map(({ kind }) => kind);

  return { school, student, teacher, otherTeacher, dormManager, admin, building, openFeverAlert, listKinds };
}
