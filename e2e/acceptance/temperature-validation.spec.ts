import { expect, test } from '../support/fixtures';

test('43.0 °C is refused by the form and by the server, and nothing is saved', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const api = await signInToApi(campus.student);
  const page = await openApp(campus.student, '/health-check-in');

  await page.getByLabel('Temperature').fill('43.0');
  await page.getByRole('button', { name: 'Submit check-in' }).click();

  await expect(page.getByText('Enter a temperature from 35.0 to 42.0 °C.')).toBeVisible();
  expect((await api.post('/health', { tempC: 43 })).status).toBe(422);
  expect((await api.get('/health/today')).body.checkIn).toBeNull();
});
