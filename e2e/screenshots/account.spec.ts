import { captureScreen, expect, test } from '../support/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByLabel('School code')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');
});

test('me', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/me');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'me');
});
