import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { issueActivationCodes } from './activation-codes.ts';
import { buildActivationCodeSpreadsheet } from './activation-spreadsheet.ts';

async function readWorksheets(school, users, language = 'en') {
  const context = school.getContext();
  const issuedCodes = await issueActivationCodes(
    context,
    users.map(user => user.id),
  );
  return readExcelFile((await buildActivationCodeSpreadsheet(context, issuedCodes, language)).content);
}

test('has a worksheet per class, one for staff and one for students without a class', async () => {
  const school = await createTestSchool();
  const users = [await school.createUser(), await school.createUser('teacher'), await school.createUser()];
  await school.createClass(users.slice(0, 2), { name: '10A' });
  const worksheets = await readWorksheets(school, users);
  expect(worksheets.map(worksheet => worksheet.sheet)).toEqual(['10A', 'No class', 'Staff']);
});

test('keeps the leading zeros of an account number', async () => {
  const school = await createTestSchool();
  const [worksheet] = await readWorksheets(school, [
    await school.createUser('student', { accountNo: '001234' }),
  ]);
  expect(worksheet.data[1]).toContain('001234');
});

test('gives classes distinct worksheet names that Excel accepts', async () => {
  const school = await createTestSchool();
  const users = [await school.createUser(), await school.createUser()];
  await school.createClass([users[0]], { name: '10/A' });
  await school.createClass([users[1]], { name: '10:A' });
  const worksheets = await readWorksheets(school, users);
  expect(worksheets.map(worksheet => worksheet.sheet)).toEqual(['10-A', '10-A (2)']);
});

test('has only the headers, in the requested language, when there are no codes', async () => {
  const [worksheet] = await readWorksheets(await createTestSchool(), [], 'zh');
  expect(worksheet.data).toEqual([['姓名', '班级', '学校代码', '账号', '激活码', '到期日']]);
});
