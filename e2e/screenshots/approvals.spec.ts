import { captureScreen, expect, test } from '../support/screenshots';

test('approvals', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher);
  await page.getByRole('tab', { name: /^Approvals/ }).click();
  await expect(page.getByRole('button', { name: /^Reject/ }).first()).toBeVisible();
  await captureScreen(page, 'approvals-list');

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'approvals-selection');
  await page.getByRole('button', { name: 'Stop selecting' }).click();

  await page.getByRole('button', { name: /Titration practice/ }).click();
  await expect(page.getByText('Waiting for a teacher')).toBeVisible();
  await captureScreen(page, 'approvals-lab-detail');

  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Reject request' }).click();
  await captureScreen(page, 'approvals-reject');
});

test('approval history', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/approval-history');
  await expect(page.getByText('Rejected', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'approvals-history');
});

test('no approvals', async ({ campus, openApp }) => {
  const page = await openApp(campus.teacher);
  await page.getByRole('tab', { name: /^Approvals/ }).click();
  await expect(page.getByText('All caught up').last()).toBeVisible();
  await captureScreen(page, 'approvals-empty');
});
