import { cards } from '../../src/modules/card/tables.ts';
import { createTestSchool } from './test-school.ts';

/** A student with card `C-1001` in a teacher's class, an administrator, and readers in two zones. */
export async function createLocateFixture(libraryOverrides = {}) {
  const school = await createTestSchool({ time: '2027-03-01T12:00+08:00' });
  const [student, teacher, admin, library, gate] = await Promise.all([
    school.createUser('student', { name: 'Chen Wei', accountNo: '20260107' }),
    school.createUser('teacher', { name: 'Zhang Hui' }),
    school.createUser('admin'),
    school.createZone({ name: 'Library', ...libraryOverrides }),
    school.createZone({ name: 'Main Gate' }),
  ]);
  const schoolClass = await school.createClass([student, teacher]);
  await school.insert(cards, { userId: student.id, cardNo: 'C-1001' });
  const libraryReader = await school.createTerminal({
    type: 'reader',
    name: 'East reader',
    zoneId: library.id,
  });
  const gateReader = await school.createTerminal({ type: 'reader', zoneId: gate.id });

  const reportBatch = (reader, detections) =>
    reader.post(`/terminals/${reader.id}/detections`, { detections });
  return {
    school,
    student,
    teacher,
    admin,
    schoolClass,
    library,
    libraryReader,
    gateReader,
    reportBatch,
    /** Each of `times` is a local time on 1 March 2027, such as `11:30`. */
    reportReads: (reader, ...times) =>
      reportBatch(
        reader,
        times.map(time => ({ cardNo: 'C-1001', at: new Date(`2027-03-01T${time}+08:00`) })),
      ),
    lookUpStudent: (viewer = teacher) =>
      viewer.post('/locate/lookups', { userId: student.id, reason: 'missingFromClass' }),
  };
}
