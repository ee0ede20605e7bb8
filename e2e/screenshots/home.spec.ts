import { captureScreen, expect, test } from '../support/screenshots';

for (const role of ['student', 'teacher', 'dormManager', 'admin']) {
  test(`home and services of the ${role}`, async ({ demo, openApp }) => {
    const page = await openApp(demo[role]);
    await expect(page.getByText(/\d+ unread/)).toBeVisible();
    await captureScreen(page, `home-${role}`);

    await page.getByRole('tab', { name: 'Services' }).click();
    await captureScreen(page, `home-services-${role}`);
  });
}

test('loading and failure', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/services');
  const heldRequest = new Promise(resolve => page.route('**/rooms/availability*', resolve));
  await page.getByRole('button', { name: /^Piano Rooms/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'states-loading');

  await page.route('**/livez', route => route.abort());
  await (await heldRequest).abort();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'states-failure');
});
