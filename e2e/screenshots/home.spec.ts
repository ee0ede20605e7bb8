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
