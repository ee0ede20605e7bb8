import { expect, setOffline, test } from '../support/fixtures';

test('an offline launch shows the cached rooms with a timestamp and blocks a booking', async ({
  campus,
  openApp,
}) => {
  const page = await openApp(campus.student, '/piano-rooms');
  await page.waitForFunction(() => localStorage.getItem('storage.queries')?.includes('bookableDates'));
  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(/You are offline. Last updated 09:0\d/).last()).toBeVisible();
  await page.getByRole('button', { name: 'P1 18:00, Free' }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page.getByText('You need a connection to book a room.')).toBeVisible();
});
