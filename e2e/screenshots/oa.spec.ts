import { captureScreen, expect, test } from '../support/screenshots';

test('my requests', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/oa-requests');
  const leaveCard = page.getByRole('button', { name: /Leave · 5 days/ });
  await expect(leaveCard).toBeVisible();
  await captureScreen(page, 'oa-requests');

  await leaveCard.click();
  await expect(page.getByText('Approval trail')).toBeVisible();
  await captureScreen(page, 'oa-request');
});

test('new request', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/new-oa-request');
  await page.getByLabel('Reason').fill('Home for my grandmother’s birthday.');
  await expect(page.getByText('Class teacher')).toBeVisible();
  await captureScreen(page, 'oa-new-request');

  await page.getByLabel('From').fill('2027-01-19T08:00');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Choose a time outside the other leave.')).toBeVisible();
  await captureScreen(page, 'oa-new-request-overlap');
});

test('approver', async ({ demo, openApp, signInToApi }) => {
  const { body } = await (await signInToApi(demo.classmate)).get('/oa/requests');
  const page = await openApp(demo.teacher, `/oa-request-detail?requestId=${body.items[0].id}`);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await captureScreen(page, 'oa-request-approver');

  await page.goto('/leaves-today');
  await expect(page.getByText(/Class 10A/).last()).toBeVisible();
  await captureScreen(page, 'oa-leaves-today');
});
