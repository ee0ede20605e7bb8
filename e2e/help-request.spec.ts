import { expect, test } from './support/fixtures';

async function holdHelpButton(page) {
  await page.getByRole('button', { name: 'Hold for help' }).hover();
  await page.mouse.down();
  await expect(page.getByText('Sent, not seen yet')).toBeVisible();
  await page.mouse.up();
}

test('a teacher receives a help request, and the student sees the acknowledgement', async ({
  campus,
  openApp,
}) => {
  const teacherPage = await openApp(campus.teacher, '/alerts');
  await expect(teacherPage.getByText('All clear')).toBeVisible();
  const studentPage = await openApp(campus.student, '/help-request');

  await studentPage.getByLabel('Where are you? (optional)').fill('Behind the gym');
  await holdHelpButton(studentPage);
  await teacherPage.getByRole('button', { name: /Lin Yue asked for help.*Behind the gym/ }).click();
  await teacherPage.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(studentPage.getByText('Zhang Hui has seen it')).toBeVisible();
});

test('revealing the position from the notification is a lookup that the student sees', async ({
  campus,
  openApp,
}) => {
  const teacherPage = await openApp(campus.teacher, '/inbox');
  await expect(teacherPage.getByText('No notifications yet')).toBeVisible();
  const studentPage = await openApp(campus.student, '/help-request');
  await holdHelpButton(studentPage);

  await teacherPage.waitForFunction(() => window.previewNotifications.displayed.length === 1);
  await teacherPage.evaluate(() =>
    window.previewNotifications.press(window.previewNotifications.displayed[0].id),
  );
  await teacherPage.getByRole('button', { name: /Reveal location/ }).click();
  await expect(teacherPage.getByText(/This lookup is recorded/)).toBeVisible();

  await studentPage.goto('/locate-lookups');
  await expect(studentPage.getByText('Zhang Hui')).toBeVisible();
});

test('a withdrawn request leaves the open list of the dorm manager', async ({ campus, openApp }) => {
  const studentPage = await openApp(campus.student, '/help-request');
  await holdHelpButton(studentPage);
  const managerPage = await openApp(campus.dormManager, '/alerts');
  await expect(managerPage.getByRole('tab', { name: 'Open 1' })).toBeVisible();

  await studentPage.getByRole('button', { name: 'It was a false alarm' }).click();
  await studentPage.getByRole('button', { name: 'Withdraw request' }).click();

  await expect(managerPage.getByText('All clear')).toBeVisible();
});
