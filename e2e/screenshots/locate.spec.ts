import { captureScreen, expect, test } from '../support/screenshots';

test('student', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/locate');
  await expect(page.getByText(/Last seen/)).toBeVisible();
  await captureScreen(page, 'locate-own');

  await page.getByRole('button', { name: /Who viewed my location/ }).click();
  await expect(page.getByText('Teacher · Missing from class')).toBeVisible();
  await captureScreen(page, 'locate-lookups');
});

test('teacher', async ({ demo, openApp }) => {
  const page = await openApp(demo.teacher, '/locate');
  await expect(page.getByText('Your students')).toBeVisible();
  await captureScreen(page, 'locate-search');

  await page.getByLabel('Search by name or student ID').fill('chen');
  await page
    .getByRole('button', { name: /Chen Wei/ })
    .last()
    .click();
  await page.getByRole('combobox').selectOption({ label: 'Missing from class' });
  await captureScreen(page, 'locate-reason');

  await page.getByRole('button', { name: 'Show last location' }).click();
  await expect(page.getByText(/Last seen/)).toBeVisible();
  await captureScreen(page, 'locate-result');
});

test('student who was never detected', async ({ demo, openApp, signInToApi }) => {
  const newStudent = { name: 'Nora Quinn', accountNo: '20269999', role: 'student' };
  const { body: student } = await (await signInToApi(demo.admin)).post('/admin/users', newStudent);
  const page = await openApp(demo.admin, `/locate-result?userId=${student.id}&reason=emergency`);
  await expect(page.getByText('Never detected')).toBeVisible();
  await captureScreen(page, 'locate-never-detected');
});

test('alert position', async ({ demo, openApp, signInToApi }) => {
  const { body: alerts } = await (await signInToApi(demo.teacher)).get('/alerts?status=resolved');
  const alert = alerts.items.find(({ details }) => details.kind === 'helpRequest');
  const page = await openApp(demo.teacher, `/locate-result?alertId=${alert.id}`);
  await expect(page.getByRole('button', { name: 'Open in Maps' })).toBeVisible();
  await captureScreen(page, 'locate-alert');
});

test('zones', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-zones');
  await expect(page.getByRole('button', { name: /Swimming pool/ })).toBeVisible();
  await captureScreen(page, 'locate-zones');

  await page.getByRole('button', { name: /Swimming pool/ }).click();
  await expect(page.getByText('Edit zone')).toBeVisible();
  await captureScreen(page, 'locate-zone-form');
});
