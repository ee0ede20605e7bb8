import { chooseRosterFile, GB18030_ROSTER } from '../support/roster';
import { captureScreen, expect, test } from '../support/screenshots';

const HEADER = 'Account number,Name,Role,Classes,Grade,Building,Room,Bed,Remarks';
const NEW_NAMES = ['Zhou Min', 'Amelia Fernández-Whitaker', '陈雨', 'Kenji Sato', 'Priya Nair', 'Wu Hao'];
const NEW_ROWS = NEW_NAMES.map(
  (name, index) => `2027010${index},${name},Student,Class 9A,9,Cedar Hall,101,${index + 1}`,
);

test('roster import', async ({ campus, openApp }) => {
  const { student, classmate, teacher } = campus;
  const page = await openApp(campus.admin, '/roster-import');
  await expect(page.getByText('Everyone, in one file')).toBeVisible();
  await captureScreen(page, 'roster-import');

  const changedRows = [
    `${student.accountNo},Lin Yuexin,,Class 11B`,
    `${classmate.accountNo},,,,,Cedar Hall,102,1`,
  ];
  await chooseRosterFile(
    page,
    'Spring term.csv',
    [HEADER, ...NEW_ROWS, ...changedRows, teacher.accountNo].join('\n'),
  );
  await expect(page.getByText('Zhou Min')).toBeVisible();
  await captureScreen(page, 'roster-import-preview');

  await page.getByRole('radio', { name: 'Changed 2' }).click();
  await expect(page.getByText('Lin Yuexin', { exact: true })).toBeVisible();
  await captureScreen(page, 'roster-import-changes');

  let releaseRequest;
  const isReleased = new Promise(resolve => (releaseRequest = resolve));
  await page.route('**/apply', route => isReleased.then(() => route.continue()));
  await page.getByRole('button', { name: 'Apply import' }).click();
  await page.getByText('Remove 1 person from a class?').waitFor();
  await page.getByRole('button', { name: 'Apply import' }).last().click();
  await expect(page.getByText('Importing the roster')).toBeVisible();
  await captureScreen(page, 'roster-import-progress');

  releaseRequest();
  await expect(page.getByText('Roster imported')).toBeVisible();
  await captureScreen(page, 'roster-import-result');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('6 added, 2 changed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster-import-recent');
});

test('roster import problems', async ({ campus, openApp }) => {
  const page = await openApp(campus.admin, '/roster-import');
  await chooseRosterFile(page, '新生名单.csv', GB18030_ROSTER);
  await expect(page.getByRole('button', { name: 'Read as GB18030' })).toBeVisible();
  await captureScreen(page, 'roster-import-encoding');

  const invalidRows = ['2.02401E+11,Li Na,Student', NEW_ROWS[0], '20270110,Sun Li,Parent'];
  await chooseRosterFile(page, 'Spring term.csv', [HEADER, ...NEW_ROWS, ...invalidRows].join('\n'));
  await expect(page.getByText('Row 8 · Column A')).toBeVisible();
  await captureScreen(page, 'roster-import-errors');
});
