import { expect, test } from './support/fixtures';
import { chooseRosterFile, GB18030_ROSTER } from './support/roster';

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return download;
}

test('a GB18030 roster is imported and its activation codes download', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const page = await openApp(campus.admin, '/roster-import');
  await chooseRosterFile(page, '名单.csv', GB18030_ROSTER);
  await page.getByRole('button', { name: 'Read as GB18030' }).click();
  await page.getByRole('button', { name: 'Apply import' }).click();

  expect((await downloadFile(page, 'Download activation codes')).suggestedFilename()).toBe(
    'Activation codes.xlsx',
  );
  const api = await signInToApi(campus.admin);
  expect((await api.get('/users?search=陈雨')).body.items).toMatchObject([
    { accountNo: '1', role: 'student' },
  ]);
});

test('the downloaded template is recognised as an empty roster', async ({ campus, openApp }) => {
  const page = await openApp(campus.admin, '/roster-import');
  const template = await downloadFile(page, 'Download template');
  await chooseRosterFile(
    page,
    'template.xlsx',
    Buffer.concat(await (await template.createReadStream()).toArray()),
  );

  await expect(page.getByText('This file has a header but nobody under it.')).toBeVisible();
});
