import { expect, test } from './support/fixtures';

test('a student signs in and books a piano room', async ({ campus, openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('School code').fill(campus.student.schoolCode);
  await page.getByLabel('Student or staff ID').fill(campus.student.accountNo);
  await page.getByLabel('Password', { exact: true }).fill(campus.student.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await page.getByRole('tab', { name: 'Services' }).click();
  await page.getByRole('button', { name: /^Piano Rooms/ }).click();
  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});
