import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildCsv, buildWorkbook } from '../../../test/support/roster.ts';
import { parseRoster } from './parse-roster.ts';

const CSV = 'Account number,Name,Role,Classes,Grade\n001234,陈雨,Student,10A,10\nT7,Zoë Li,Teacher,10A,10\n';
const EXPECTED_VALUES = [
  { accountNo: '001234', name: '陈雨', role: 'student', classes: ['10A'], grade: 10 },
  { accountNo: 'T7', name: 'Zoë Li', role: 'teacher', classes: ['10A'], grade: 10 },
];
/** `学号,姓名` and `1,陈雨` in GB18030. */
const GB18030_CSV = Buffer.from('d1a7bac52cd0d5c3fb0a312cb3c2d3ea', 'hex');

const parseRows = async (content, encoding = 'utf-8') =>
  (await parseRoster(Buffer.from(content), encoding)).rows;
const parseValues = async (...input) => (await parseRows(...input)).map(row => row.values);
const parseErrors = async content => (await parseRows(content)).flatMap(row => row.errors);
const getRefusalCode = content => parseRows(content).catch(error => error.code);

test.each([
  ['a byte order mark', `\uFEFF${CSV}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16()],
  ['CRLF', CSV.replaceAll('\n', '\r\n')],
  ['CR', CSV.replaceAll('\n', '\r')],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['spaces around cells', CSV.replaceAll(',', ' ,\u00A0 ')],
  ['quoted cells', CSV.replace(/[^,\n]+/g, '"$&"')],
  ['other letter case', CSV.replace('Account number', 'ACCOUNT_NUMBER').replace('Student', 'STUDENT')],
  ['an extra column', CSV.replace(/^(?=.)/gm, 'Remark,')],
  ['reordered columns', CSV.replace(/^.+$/gm, line => line.split(',').reverse().join())],
  ['empty rows', CSV.replaceAll('\n', '\n\n,,,,\n')],
  ['a title above the header', `Hillside School; spring term\n\n${CSV}`],
  ['a repeated header', CSV.replace('T7', 'Account number,Name,Role,Classes,Grade\nT7')],
  ['a formula that keeps leading zeros', CSV.replace('001234', '="001234"')],
  ['full-width digits', CSV.replace('001234', '００１２３４')],
  [
    'Chinese headers and values',
    '学号,姓 名,身份,班级,年级（必填）\n001234,陈雨,学生,10A,高一\nT7,Zoë Li,老师,10A,10年级',
  ],
])('a file with %s gives the same rows', async (_variant, content) => {
  expect(await parseValues(content)).toEqual(EXPECTED_VALUES);
});

test('a blank cell between tabs keeps the later cells in their columns', async () => {
  expect(await parseValues('Account\tName\tRole\n1\t\tStudent')).toEqual([
    { accountNo: '1', role: 'student' },
  ]);
});

test('a zero-width character is removed from an account number and kept in a Persian name', async () => {
  expect(await parseValues('Account,Name\n1\u200B2\u200C,علی\u200Cرضا')).toEqual([
    { accountNo: '12', name: 'علی\u200Cرضا' },
  ]);
});

test('the header is found when long quoted rows follow it', async () => {
  expect(
    await parseRows(`Account;Name;Remark\n${`1;Chen Yu;"${'x'.repeat(900)}"\n`.repeat(9)}`),
  ).toHaveLength(9);
});

test('a workbook gives the same rows as CSV', async () => {
  const rows = CSV.trim()
    .split('\n')
    .map(line => line.split(','));
  expect(await parseValues(await buildWorkbook({ Notes: [['Spring term']], Roster: rows }))).toEqual(
    EXPECTED_VALUES,
  );
});

test('every sheet with a header is read, and its rows name it', async () => {
  const buildSheet = accountNo => [
    ['Account', 'Name'],
    [accountNo, 'Chen Yu'],
  ];
  const rows = await parseRows(
    await buildWorkbook({ '10A': buildSheet(202401000123), '10B': buildSheet('2') }),
  );
  expect(rows.map(row => [row.location.sheetName, row.values.accountNo])).toEqual([
    ['10A', '202401000123'],
    ['10B', '2'],
  ]);
});

test('separate student and staff ID columns both give the account number', async () => {
  const values = await parseValues('学号,工号,姓名\n1,,甲\n,T2,乙');
  expect(values.map(row => row.accountNo)).toEqual(['1', 'T2']);
});

test('GB18030 is refused as UTF-8', async () => {
  expect(await getRefusalCode(GB18030_CSV)).toBe('ROSTER_ENCODING_INVALID');
});

test('GB18030 is read once chosen', async () => {
  expect(await parseValues(GB18030_CSV, 'gb18030')).toEqual([{ accountNo: '1', name: '陈雨' }]);
});

test('an error names the row and column that a spreadsheet shows', async () => {
  expect(await parseErrors('Title\n\nName,Account\n\nChen Yu,2.02401E+11')).toEqual([
    {
      sheetName: null,
      rowNumber: 5,
      columnLetter: 'B',
      field: 'accountNo',
      code: 'numberFormat',
      value: '2.02401E+11',
      otherRowNumber: null,
    },
  ]);
});

test.each([
  ['Account,Name\n,Chen Yu', 'accountNo', 'required'],
  ['Account,Role\n1,Parent', 'role', 'invalid'],
  ['Account,Grade\n1,ten', 'grade', 'invalid'],
  ['Account,Bed\n1,21', 'bed', 'invalid'],
  ['Account,Phone\n1,none', 'phone', 'invalid'],
  ['Account,Phone\n1,1.38E+10', 'phone', 'numberFormat'],
  [`Account,Name\n1,${'x'.repeat(81)}`, 'name', 'tooLong'],
  ['Account,Name\n1,Chen, Yu', null, 'extraCells'],
  ['Student ID,Staff ID,Name\n1,2,Chen Yu', 'accountNo', 'conflictingColumns'],
])('%j has an error in %s: %s', async (content, field, code) => {
  expect(await parseErrors(content)).toMatchObject([{ field, code }]);
});

test.each([
  ['a number that Excel has rounded', 2024010001234567000, 'numberFormat'],
  ['a date', { value: new Date('2027-10-01'), format: 'm-d' }, 'dateFormat'],
])('a workbook cell with %s is a row error', async (_description, cell, code) => {
  const content = await buildWorkbook({
    Roster: [
      ['Account', 'Name'],
      [cell, 'Chen Yu'],
    ],
  });
  expect(await parseErrors(content)).toMatchObject([{ code }]);
});

test.each([
  ['no content', '', 'ROSTER_HEADER_MISSING'],
  ['no account number column', 'Name,Role\nChen Yu,Student', 'ROSTER_HEADER_MISSING'],
  ['only a header', 'Account,Name\n', 'ROSTER_EMPTY'],
  ['an unclosed quote', 'Account,Name\n1,"Chen Yu\n2,Li Na', 'ROSTER_UNREADABLE'],
  ['the .xls format', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'ROSTER_UNREADABLE'],
  ['a ZIP archive of something else', zipSync({ 'a.txt': new Uint8Array(1) }), 'ROSTER_UNREADABLE'],
  ['a truncated ZIP archive', zipSync({ 'a.xml': new Uint8Array(9000) }).slice(0, 40), 'ROSTER_UNREADABLE'],
])('a file with %s is refused', async (_description, content, code) => {
  expect(await getRefusalCode(content)).toBe(code);
});

test('50,000 rows are read and 50,001 are refused', async () => {
  const buildRows = count => buildCsv('Account,Name', '1,Chen Yu\n'.repeat(count));
  expect(await parseRows(buildRows(50_000))).toHaveLength(50_000);
  expect(await getRefusalCode(buildRows(50_001))).toBe('ROSTER_TOO_MANY_ROWS');
});

test.each([
  ['unpacks to more than 50 MB', new Uint8Array(51 * 1024 * 1024), 'ROSTER_UNPACKED_TOO_LARGE'],
  ['has a cell in row 60,000', Buffer.from('<c r="A60000"><v>1</v></c>'), 'ROSTER_TOO_MANY_ROWS'],
  [
    'has a stray cell in the last column',
    Buffer.from('<c r="XFD9000"><v>1</v></c>'),
    'ROSTER_UNPACKED_TOO_LARGE',
  ],
])('a workbook that %s is refused before it is loaded', async (_description, sheetXml, code) => {
  expect(await getRefusalCode(zipSync({ 'xl/worksheets/sheet1.xml': sheetXml }, { level: 1 }))).toBe(code);
});
