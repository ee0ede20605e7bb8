import { captureScreen, expect, test } from '../support/screenshots';

test('health check-in', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/health-check-in');
  await expect(page.getByText('Location attached')).toBeVisible();
  await captureScreen(page, 'health-empty');

  await page.getByLabel('Temperature').fill('43.0');
  await page.getByRole('button', { name: 'Submit check-in' }).click();
  await captureScreen(page, 'health-invalid');

  await page.getByLabel('Temperature').fill('37.8');
  await page.getByRole('checkbox', { name: 'Cough' }).click();
  await captureScreen(page, 'health-form');

  await page.getByRole('button', { name: 'Submit check-in' }).click();
  await expect(page.getByText('You are checked in')).toBeVisible();
  await captureScreen(page, 'health-result');
});

test('health check-in without location access', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/health-check-in');
  await page.evaluate(() => sessionStorage.setItem('preview.location', 'denied'));
  await page.reload();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'health-no-location');
});

test('health history', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/health-history');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByText('January 2027')).toBeVisible();
  await captureScreen(page, 'health-history');
});

test('class health', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/class-health');
  await expect(page.getByRole('button', { name: /^Remind all/ })).toBeVisible();
  await captureScreen(page, 'health-class');
});

test('health of all classes', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/class-health');
  await expect(page.getByText('Class 12B')).toBeVisible();
  await captureScreen(page, 'health-all-classes');
});
