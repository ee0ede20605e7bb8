import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { buildStudentLines, createRosterFixture, ROSTER_HEADER } from '../../../test/support/roster.ts';
import { db } from '../../../test/support/test-school.ts';
import { auditEntries } from '../audit/tables.ts';
import { classes } from '../classes/tables.ts';
import { rosterImports } from './tables.ts';

const CHEN_YU = 'S1,Chen Yu,Student,10A,10,13800001111,North,304,1,C1';
const LI_NA = 'S2,Li Na,Student,10A,10,13800002222,North,304,2,C2';

async function createImportedFixture() {
  const fixture = await createRosterFixture();
  await fixture.importLines(ROSTER_HEADER, CHEN_YU, LI_NA);
  return fixture;
}

test('an import creates the user with their class, dorm room and card', async () => {
  const { getUser } = await createImportedFixture();
  expect(await getUser('S1')).toMatchObject({
    name: 'Chen Yu',
    role: 'student',
    phone: '13800001111',
    classNames: ['10A'],
    bed: { buildingName: 'North', roomName: '304', bed: 1 },
    cardNo: 'C1',
  });
});

test('the same file again changes nothing', async () => {
  const { preview } = await createImportedFixture();
  expect(await preview(ROSTER_HEADER, CHEN_YU, LI_NA)).toMatchObject({
    canApply: false,
    summary: { added: 0, changed: 0, unchanged: 2, newClasses: 0, regradedClasses: 0, newDormRooms: 0 },
  });
});

test('another letter case or punctuation matches what exists', async () => {
  const { preview } = await createImportedFixture();
  const { summary } = await preview(ROSTER_HEADER, 's1,Chen Yu,student,10a,10,138-0000-1111,NORTH,304,01,c1');
  expect(summary).toMatchObject({ unchanged: 1, newClasses: 0 });
});

test('absent columns, blank cells and absent users change nothing', async () => {
  const { importLines, getUser } = await createImportedFixture();
  const [first, second] = [await getUser('S1'), await getUser('S2')];
  await importLines('Account,Name,Role,Classes,Bed', 'S1,Chen Yuxin,,,');
  expect([await getUser('S1'), await getUser('S2')]).toEqual([{ ...first, name: 'Chen Yuxin' }, second]);
});

test('001234 and 1234 are different users', async () => {
  const { importLines, getUser } = await createRosterFixture();
  await importLines('Account,Name,Role', '001234,Chen Yu,Student', '1234,Li Na,Student');
  expect([(await getUser('001234')).name, (await getUser('1234')).name]).toEqual(['Chen Yu', 'Li Na']);
});

test("a classes cell replaces the user's classes", async () => {
  const { importLines, getUser } = await createImportedFixture();
  await importLines('Account,Classes,Grade', 'S1,10B；Choir,10');
  expect((await getUser('S1')).classNames).toEqual(['10B', 'Choir']);
});

test("a new grade on a class's rows regrades it", async () => {
  const { school, importLines } = await createImportedFixture();
  await importLines('Account,Grade', 'S1,11', 'S2,11');
  expect(await db.select().from(classes).where(eq(classes.schoolId, school.id))).toMatchObject([
    { grade: 11 },
  ]);
});

test('two students can swap beds', async () => {
  const { importLines, getUser } = await createImportedFixture();
  await importLines('Account,Bed', 'S1,2', 'S2,1');
  expect([(await getUser('S1')).bed.bed, (await getUser('S2')).bed.bed]).toEqual([2, 1]);
});

test('a change of role gives up the classes and the bed', async () => {
  const { importLines, getUser } = await createImportedFixture();
  await importLines('Account,Role', 'S1,Teacher');
  expect(await getUser('S1')).toMatchObject({ role: 'teacher', classNames: [], bed: null });
});

test('an administrator is never changed', async () => {
  const { importLines, getUser } = await createRosterFixture();
  await importLines('Account,Name,Role', 'A1,Someone Else,Student', 'S1,Chen Yu,Student');
  expect(await getUser('A1')).toMatchObject({ name: 'Gao Lan', role: 'admin' });
});

test('a disabled user stays disabled', async () => {
  const { school, importLines, getUser } = await createRosterFixture();
  await school.createUser('student', { accountNo: 'S1', status: 'disabled' });
  await importLines(ROSTER_HEADER, CHEN_YU, LI_NA);
  expect(await getUser('S1')).toMatchObject({ status: 'disabled', classNames: [] });
});

test('an existing card number is kept, and the preview says so', async () => {
  const { preview, apply, listUsers, getUser } = await createImportedFixture();
  const rosterImport = await preview('Account,Name,Card number', 'S1,Chen Yuxin,C9');
  await apply(rosterImport);
  expect(await listUsers(rosterImport, 'changed')).toMatchObject([{ note: 'cardNoKept' }]);
  expect((await getUser('S1')).cardNo).toBe('C1');
});

test('a preview with an error cannot be applied', async () => {
  const { importLines, getUser } = await createRosterFixture();
  expect(await importLines(ROSTER_HEADER, CHEN_YU, 'S2,Li Na,Parent')).toMatchObject({
    code: 'ROSTER_HAS_ERRORS',
  });
  expect(await getUser('S1')).toBeUndefined();
});

test('a preview is stale once one of its users has changed', async () => {
  const { importLines, preview, apply, getUser } = await createImportedFixture();
  const rosterImport = await preview('Account,Name', 'S1,Chen Yuxin', 'S2,Li Nana');
  await importLines('Account,Name', 'S2,Li Ning');
  expect(await apply(rosterImport)).toMatchObject({ status: 409, body: { code: 'ROSTER_PREVIEW_STALE' } });
  expect((await getUser('S1')).name).toBe('Chen Yu');
});

test('a stale preview can be repeated and then applied', async () => {
  const { admin, importLines, preview, apply, getUser } = await createImportedFixture();
  const { id } = await preview('Account,Name', 'S2,Li Nana');
  await importLines('Account,Name', 'S2,Li Ning');
  await apply((await admin.post(`/roster-imports/${id}/preview`)).body);
  expect((await getUser('S2')).name).toBe('Li Nana');
});

test('an unrelated change leaves a preview valid', async () => {
  const { school, preview, apply } = await createRosterFixture();
  const rosterImport = await preview(ROSTER_HEADER, CHEN_YU);
  await school.createUser('teacher');
  expect((await apply(rosterImport)).body.status).toBe('applied');
});

test('concurrent and repeated requests apply and audit an import once', async () => {
  const { school, preview, apply } = await createRosterFixture();
  const rosterImport = await preview(ROSTER_HEADER, CHEN_YU);
  await Promise.all([apply(rosterImport), apply(rosterImport)]);
  expect((await apply(rosterImport)).body.status).toBe('applied');
  expect(await db.select().from(auditEntries).where(eq(auditEntries.schoolId, school.id))).toMatchObject([
    { action: 'rosterImported', subjectName: 'roster.csv', details: { addedCount: 1, changedCount: 0 } },
  ]);
});

test('progress is visible while no imported user is', async () => {
  const { school, admin, preview, apply, getUser } = await createImportedFixture();
  const rosterImport = await preview(ROSTER_HEADER, 'S3,Wu Hao,Student,,,,North,304,3');
  const getState = async () => (await admin.get(`/roster-imports/${rosterImport.id}`)).body;
  let application;

  // Beds are written last, so a lock on the rooms pauses the import there.
  await db.transaction(async transaction => {
    await transaction.execute(`select from dorm_rooms where school_id = '${school.id}' for update`);
    application = apply(rosterImport);
    await vi.waitFor(
      async () => expect(await getState()).toMatchObject({ status: 'applying', progress: 0.8 }),
      20_000,
    );
    expect(await getUser('S3')).toBeUndefined();
  });
  expect((await application).body).toMatchObject({ status: 'applied', progress: 1 });
});

test('a failure after the first batch leaves no user behind', async () => {
  const { school, preview, apply, getUser } = await createRosterFixture();
  const rosterImport = await preview(ROSTER_HEADER, ...buildStudentLines(1001));
  let application;

  // The uncommitted user is invisible to the comparison, and conflicts with the second batch.
  await db.transaction(async transaction => {
    await transaction.execute(
      `insert into users (school_id, account_no, name, role, created_at) values ('${school.id}', 'S1000', 'x', 'student', now())`,
    );
    application = apply(rosterImport);
    const countStarted = () => db.$count(rosterImports, sql`id = ${rosterImport.id} and progress > 0`);
    await vi.waitFor(async () => expect(await countStarted()).toBe(1), 20_000);
  });
  expect((await application).body.code).toBe('ROSTER_PREVIEW_STALE');
  expect(await getUser('S0')).toBeUndefined();
});

test('an import that a crash interrupted can be applied again', async () => {
  const { preview, apply } = await createRosterFixture();
  const rosterImport = await preview(ROSTER_HEADER, CHEN_YU);
  const progressReportedAt = new Date(Date.now() - 61_000);
  await db
    .update(rosterImports)
    .set({ progress: 0.4, progressReportedAt })
    .where(eq(rosterImports.id, rosterImport.id));
  expect((await apply(rosterImport)).body.status).toBe('applied');
});
