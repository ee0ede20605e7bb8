import { expect, test } from 'vitest';
import {
  buildCsv,
  buildStudentLines,
  createRosterFixture,
  readWorkbook,
  ROSTER_HEADER,
} from '../../../test/support/roster.ts';

const CHEN_YU = 'S1,Chen Yu,Student,10A,10,13800001111,North,304,1,C1';

test('a preview counts each group and changes nobody', async () => {
  const { importLines, preview, getUser } = await createRosterFixture();
  await importLines('Account,Name,Role,Class,Grade', 'S1,Chen Yu,Student,10A,10', 'S2,Li Na,Student,10A,10');
  const { summary } = await preview(
    'Account,Name,Role,Class,Grade,Remark',
    'S1,Chen Yu,Student,10B,10',
    'S2,Li Na,Student,10A,10',
    'S3,Wu Hao,Student,10A,10',
  );
  expect(summary).toEqual({
    added: 1,
    changed: 1,
    removedFromClass: 1,
    unchanged: 1,
    errors: 0,
    newClasses: 1,
    regradedClasses: 0,
    newDormRooms: 0,
    ignoredHeaders: ['Remark'],
  });
  expect(await getUser('S3')).toBeUndefined();
});

test('a changed user lists each change, with phone numbers masked', async () => {
  const { importLines, preview, listUsers } = await createRosterFixture();
  await importLines(ROSTER_HEADER, CHEN_YU);
  const [user] = await listUsers(await preview('Account,Name,Phone', 'S1,Chen Yuxin,13900002222'), 'changed');
  expect(user.changes).toMatchObject([
    { field: 'name', from: 'Chen Yu', to: 'Chen Yuxin' },
    { field: 'phone' },
  ]);
  expect(JSON.stringify(user)).not.toMatch(/13800001111|13900002222/);
});

test('a duplicate account number is an error that names the earlier row', async () => {
  const { preview, listErrors } = await createRosterFixture();
  const rosterImport = await preview('Account,Name,Role', 'S1,Chen Yu,Student', 's1,Li Na,Student');
  expect(await listErrors(rosterImport)).toMatchObject([
    { rowNumber: 3, columnLetter: 'A', code: 'duplicate', otherRowNumber: 2 },
  ]);
});

test.each([
  ['a new user without a name', ['S2,,Student'], 'name', 'required'],
  ['a new user without a role', ['S2,Li Na'], 'role', 'required'],
  ['a new administrator', ['A2,Li Na,Administrator'], 'role', 'administrator'],
  ['a promotion to administrator', ['S1,Chen Yu,Administrator'], 'role', 'administrator'],
  ['a new class without a grade', ['S2,Li Na,Student,10B'], 'grade', 'required'],
  [
    'two grades for one class',
    ['S2,Li Na,Student,10B,10', 'S3,Wu Hao,Student,10B,11'],
    'grade',
    'gradeConflict',
  ],
  ['a class for a dorm manager', ['D1,Li Na,Dorm manager,10A'], 'classes', 'notForRole'],
  ['a bed for a teacher', ['T1,Li Na,Teacher,,,,North,304,2'], 'building', 'notForRole'],
  ['a room without a bed', ['S2,Li Na,Student,,,,North,304'], 'bed', 'required'],
  ['an occupied bed', ['S2,Li Na,Student,,,,north,304,1'], 'bed', 'inUse'],
  [
    'one bed twice',
    ['S2,Li Na,Student,,,,North,304,2', 'S3,Wu Hao,Student,,,,North,304,2'],
    'bed',
    'duplicate',
  ],
  ["another user's card number", ['S2,Li Na,Student,,,,,,,c1'], 'cardNo', 'inUse'],
  [
    'one card number twice',
    ['S2,Li Na,Student,,,,,,,C2', 'S3,Wu Hao,Student,,,,,,,C2'],
    'cardNo',
    'duplicate',
  ],
])('%s is a row error', async (_description, lines, field, code) => {
  const { importLines, preview, listErrors } = await createRosterFixture();
  await importLines(ROSTER_HEADER, CHEN_YU);
  expect(await listErrors(await preview(ROSTER_HEADER, ...lines))).toMatchObject([{ field, code }]);
});

test('users page in file order with no repeat or gap', async () => {
  const { admin, preview } = await createRosterFixture();
  const { id } = await preview(ROSTER_HEADER, ...buildStudentLines(5));
  const path = `/roster-imports/${id}/users?group=added&limit=3`;
  const firstPage = (await admin.get(path)).body;
  const secondPage = (await admin.get(`${path}&cursor=${firstPage.nextCursor}`)).body;
  expect([...firstPage.items, ...secondPage.items].map(user => user.rowNumber)).toEqual([2, 3, 4, 5, 6]);
});

test('a file over 10 MB is refused', async () => {
  const { upload } = await createRosterFixture();
  expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).body.code).toBe('PAYLOAD_TOO_LARGE');
});

test.each(['en', 'zh'])('the %s template has a known header for every field', async language => {
  const { admin, preview } = await createRosterFixture();
  const template = await admin.get(`/roster-imports/template?language=${language}`);
  const [[header]] = Object.values(await readWorkbook(template.body));
  expect((await preview(header.join(), CHEN_YU)).summary).toMatchObject({
    added: 1,
    errors: 0,
    ignoredHeaders: [],
  });
});

test.each(['student', 'teacher', 'dormManager'])('a %s cannot upload a roster', async role => {
  const { school } = await createRosterFixture();
  const user = await school.createUser(role);
  expect((await user.post('/roster-imports?name=a.csv', buildCsv(ROSTER_HEADER, CHEN_YU))).status).toBe(403);
});

test.each([
  ['get', ''],
  ['get', '/users?group=added'],
  ['get', '/errors'],
  ['post', '/preview'],
  ['post', '/apply'],
  ['post', '/activation-codes?language=en'],
])("another school's import is not found: %s %s", async (method, path) => {
  const { id } = await (await createRosterFixture()).preview(ROSTER_HEADER, CHEN_YU);
  const { admin: otherAdmin } = await createRosterFixture();
  expect((await otherAdmin[method](`/roster-imports/${id}${path}`)).status).toBe(404);
});

test('a preview is deleted after a day', async () => {
  const { school, admin, preview } = await createRosterFixture();
  const { id } = await preview(ROSTER_HEADER, CHEN_YU);
  school.setTime('2027-03-02T09:01+08:00');
  await school.runJobs();
  expect((await admin.get(`/roster-imports/${id}`)).status).toBe(404);
});

test('the number of a replaced card is a row error', async () => {
  const { admin, importLines, preview, listErrors } = await createRosterFixture();
  await importLines(ROSTER_HEADER, CHEN_YU);
  const [student] = (await admin.get('/users?role=student')).body.items;
  await admin.put(`/cards/${student.id}/number`, { cardNo: 'C9' });
  const errors = await listErrors(await preview(ROSTER_HEADER, 'S2,Li Na,Student,,,,,,,C1'));
  expect(errors).toMatchObject([{ field: 'cardNo', code: 'retired' }]);
});
