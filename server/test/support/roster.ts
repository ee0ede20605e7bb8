import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { loadDirectory } from '../../src/modules/roster-import/directory.ts';
import { createTestSchool } from './test-school.ts';

export const ROSTER_HEADER = 'Account number,Name,Role,Classes,Grade,Phone,Building,Room,Bed,Card number';

export const buildCsv = (...lines) => Buffer.from(lines.join('\n'));

/** `sheets` maps each sheet's name to its rows. */
export function buildWorkbook(sheets) {
  return writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

export async function readWorkbook(content) {
  return Object.fromEntries((await readExcelFile(content)).map(({ sheet, data }) => [sheet, data]));
}

/** Students in classes of 40 and dorm rooms of 4, with every column filled. */
export function buildStudentLines(count) {
  return Array.from({ length: count }, (_, index) => {
    const classNumber = Math.floor(index / 40);
    const bed = [`Hall ${Math.floor(index / 1000)}`, Math.floor((index % 1000) / 4) + 100, (index % 4) + 1];
    const grade = 10 + (classNumber % 3);
    return [
      `S${index}`,
      `学生 ${index}`,
      'Student',
      `Class ${classNumber}`,
      grade,
      13800000000 + index,
      ...bed,
      `C${index}`,
    ].join();
  });
}

export async function createRosterFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin', { accountNo: 'A1', name: 'Gao Lan' });
  const upload = (content, query = '') => admin.post(`/roster-imports?name=roster.csv${query}`, content);
  const apply = preview => admin.post(`/roster-imports/${preview.id}/apply`);
  const listItems = async (preview, path) =>
    (await admin.get(`/roster-imports/${preview.id}/${path}`)).body.items;
  const preview = async (...lines) => (await upload(buildCsv(...lines))).body;

  return {
    school,
    admin,
    upload,
    apply,
    preview,
    listUsers: (rosterImport, group) => listItems(rosterImport, `users?group=${group}`),
    listErrors: rosterImport => listItems(rosterImport, 'errors'),
    importLines: async (...lines) => (await apply(await preview(...lines))).body,
    /** The stored name, role, phone, classes, bed, card number and status of an account. */
    getUser: async accountNo => (await loadDirectory(school.getContext())).users.get(accountNo),
  };
}
