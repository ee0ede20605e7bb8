import { setOffline } from '../support/fixtures';
import { captureScreen, expect, test } from '../support/screenshots';

test('piano rooms', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/piano-rooms');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('button', { name: 'P1 18:00, Free' })).toBeVisible();
  await captureScreen(page, 'bookings-piano-rooms');

  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await captureScreen(page, 'bookings-confirmation');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await captureScreen(page, 'bookings-offline');
});
