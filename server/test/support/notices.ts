import { randomUUID } from 'node:crypto';
import { createTestSchool } from './test-school.ts';

/** A teacher and two students in one class of grade 10. `publishNotice` addresses that class by default. */
export async function createNoticeFixture() {
  const school = await createTestSchool();
  const teacher = await school.createUser('teacher');
  const [student, classmate] = await Promise.all([school.createUser(), school.createUser()]);
  const schoolClass = await school.createClass([teacher, student, classmate], { name: '10A' });
  const publishNotice = (overrides = {}, author = teacher) =>
    author.post('/notices', {
      idempotencyKey: randomUUID(),
      audience: { type: 'class', classIds: [schoolClass.id] },
      title: 'Exam timetable',
      body: 'Exams start on Monday.',
      ...overrides,
    });
  return { school, teacher, student, classmate, schoolClass, publishNotice };
}
