import { expect, test } from '../support/fixtures';

test('a check-in shows "Done" on Home and is counted on the class dashboard', async ({ campus, openApp }) => {
  const teacherPage = await openApp(campus.teacher, '/class-health');
  await expect(teacherPage.getByText('0 of 2 today')).toBeVisible();
  const studentPage = await openApp(campus.student);

  await studentPage.getByText('Tap to check in').click();
  await studentPage.getByLabel('Temperature').fill('36.5');
  await studentPage.getByRole('button', { name: 'Submit check-in' }).click();
  await studentPage.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(studentPage.getByRole('button', { name: /Done.*36\.5 °C/ })).toBeVisible();
  await expect(teacherPage.getByText('1 of 2 today')).toBeVisible();
});
