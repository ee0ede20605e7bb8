import { setOffline } from '../support/fixtures';
import { captureScreen, expect, test } from '../support/screenshots';

test('notifications', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/inbox');
  await expect(page.getByRole('button', { name: /^Unread · / }).first()).toBeVisible();
  await captureScreen(page, 'safety-inbox');

  await page.evaluate(() => sessionStorage.setItem('preview.notifications', 'denied'));
  await page.goto('/notification-preferences');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'safety-preferences');
});

test('alerts', async ({ demo, openApp, signInToApi }) => {
  const page = await openApp(demo.admin, '/alerts');
  await expect(page.getByRole('tab', { name: /Open \d/ })).toBeVisible();
  await captureScreen(page, 'safety-alerts');

  const api = await signInToApi(demo.admin);
  const alertsByKind = new Map();
  for (const status of ['resolved', 'acknowledged', 'open']) {
    const { body } = await api.get(`/alerts?status=${status}`);
    body.items.forEach(alert => alertsByKind.set(alert.details.kind, alert));
  }
  for (const [kind, alert] of alertsByKind) {
    await page.goto(`/alert-detail?alertId=${alert.id}`);
    await expect(page.getByText('Alert raised')).toBeVisible();
    await captureScreen(page, `safety-alert-${kind}`);
  }
});

test('help request', async ({ demo, openApp, signInToApi }) => {
  const page = await openApp(demo.student, '/help-request');
  await expect(page.getByRole('button', { name: 'Hold for help' })).toBeVisible();
  await captureScreen(page, 'safety-help');

  await page.getByLabel('Where are you? (optional)').fill('Music Building, back stairs');
  await page.getByRole('button', { name: 'Send without holding' }).click();
  await page.getByRole('button', { name: 'Send for help' }).click();
  await expect(page.getByText('Location attached')).toBeVisible();
  await captureScreen(page, 'safety-help-sent');

  await setOffline(page, true);
  await captureScreen(page, 'safety-help-offline');
  await setOffline(page, false);

  const { helpRequest } = (await (await signInToApi(demo.student)).get('/help-requests/current')).body;
  const teacherPage = await openApp(demo.teacher, `/alert-detail?alertId=${helpRequest.id}`);
  await expect(teacherPage.getByText('Reveal location')).toBeVisible();
  await captureScreen(teacherPage, 'safety-help-received');
  await teacherPage.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await expect(page.getByText('Zhang Hui has seen it')).toBeVisible();
  await captureScreen(page, 'safety-help-seen');

  await teacherPage.getByRole('button', { name: 'Resolve' }).click();
  await teacherPage.getByLabel('What was done?').fill('Walked back to class together.');
  await captureScreen(teacherPage, 'safety-help-resolve');
  await teacherPage.getByRole('button', { name: 'Mark as resolved' }).click();
  await expect(page.getByText(/closed your request/)).toBeVisible();
});

test('roll call', async ({ demo, openApp, signInToApi }) => {
  const page = await openApp(demo.admin, '/roll-calls');
  await expect(page.getByRole('button', { name: /Roll call drill/ })).toBeVisible();
  await captureScreen(page, 'safety-roll-calls');
  await page.getByRole('button', { name: /Roll call drill/ }).click();
  await expect(page.getByRole('button', { name: /^Class 10A/ })).toBeVisible();
  await captureScreen(page, 'safety-roll-call-report');

  await page.goto('/roll-call-form');
  await page
    .getByLabel('Instructions (optional)')
    .fill('Fire in the Science Building. Meet on the sports field.');
  await captureScreen(page, 'safety-roll-call-form');
  await page.getByRole('button', { name: 'Start emergency roll call' }).click();
  await page.getByRole('button', { name: 'Start now' }).click();
  await expect(page.getByRole('button', { name: 'End roll call' })).toBeVisible();
  const rollCallId = new URL(page.url()).searchParams.get('rollCallId');
  const detailPath = `/roll-call-detail?rollCallId=${rollCallId}`;

  const studentPage = await openApp(demo.student, detailPath);
  await expect(studentPage.getByRole('button', { name: 'Answer later' })).toBeVisible();
  await captureScreen(studentPage, 'safety-roll-call-prompt');
  await studentPage.getByRole('dialog').getByRole('button', { name: 'I’m safe' }).click();
  await expect(studentPage.getByText('You are marked safe')).toBeVisible();
  await captureScreen(studentPage, 'safety-roll-call-safe');

  const teacherPage = await openApp(demo.teacher, detailPath);
  await expect(teacherPage.getByRole('button', { name: /^Mark .* safe/ }).first()).toBeVisible();
  await captureScreen(teacherPage, 'safety-roll-call-students');
  await (await signInToApi(demo.admin)).post(`/roll-calls/${rollCallId}/end`);
});
