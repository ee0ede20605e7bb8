import { expect, test } from 'vitest';
import { createRosterFixture, readWorkbook } from '../../../test/support/roster.ts';

const LINES = ['Account,Name,Role,Class,Grade', 'S1,Chen Yu,Student,10A,10', 'S2,Li Na,Student,10B,10'];
const CODE_COLUMN_INDEX = 4;

async function createFixture() {
  const fixture = await createRosterFixture();
  const { school, admin } = fixture;
  const issueCodes = ({ id }) => admin.post(`/roster-imports/${id}/activation-codes?language=en`);
  return {
    ...fixture,
    issueCodes,
    downloadSheets: async rosterImport => readWorkbook((await issueCodes(rosterImport)).body),
    activate: (accountNo, activationCode) =>
      school.anonymous.post('/auth/activate', {
        schoolCode: school.code,
        accountNo,
        activationCode,
        password: 'a new password',
      }),
  };
}

test('a downloaded code activates its user', async () => {
  const { importLines, downloadSheets, activate } = await createFixture();
  const sheets = await downloadSheets(await importLines(...LINES));
  expect((await activate('S2', sheets['10B'][1][CODE_COLUMN_INDEX])).body.account.user.name).toBe('Li Na');
});

test('only the users that the import added get a code', async () => {
  const { importLines, downloadSheets } = await createFixture();
  await importLines(...LINES);
  const sheets = await downloadSheets(await importLines(...LINES, 'S3,Wu Hao,Student,11A,11'));
  expect(Object.keys(sheets)).toEqual(['11A']);
});

test('a second download leaves out a user who has activated', async () => {
  const { importLines, downloadSheets, activate } = await createFixture();
  const rosterImport = await importLines(...LINES);
  await activate('S1', (await downloadSheets(rosterImport))['10A'][1][CODE_COLUMN_INDEX]);
  expect(Object.keys(await downloadSheets(rosterImport))).toEqual(['10B']);
});

test('the overview lists an applied import and that its codes were issued', async () => {
  const { admin, importLines, preview, issueCodes } = await createFixture();
  await preview(...LINES);
  const rosterImport = await importLines(...LINES);
  await issueCodes(rosterImport);
  expect((await admin.get('/roster-imports')).body.recentImports).toMatchObject([
    { id: rosterImport.id, hasIssuedCodes: true },
  ]);
});

test('a preview has no codes', async () => {
  const { preview, issueCodes } = await createFixture();
  expect((await issueCodes(await preview(...LINES))).body.code).toBe('ROSTER_NOT_APPLIED');
});
