import { expect, test } from '../support/fixtures';

test('an edit to 37.8 °C flags the check-in and sends the teacher a push', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  await (await signInToApi(campus.student)).post('/health', { tempC: 36.5 });
  const teacherPage = await openApp(campus.teacher, '/class-health');
  await expect(teacherPage.getByText('1 of 2 today')).toBeVisible();
  const studentPage = await openApp(campus.student, '/health-check-in');

  await studentPage.getByLabel('Temperature').fill('37.8');
  await studentPage.getByRole('button', { name: 'Update check-in' }).click();

  await expect
    .poll(() => teacherPage.evaluate(() => window.previewNotifications.displayed))
    .toMatchObject([{ channelId: 'safety', title: 'New safety alert' }]);
  await expect(teacherPage.getByRole('heading', { name: 'Flagged' })).toBeVisible();
  await expect(teacherPage.getByText('37.8 °C', { exact: true })).toBeVisible();
});
