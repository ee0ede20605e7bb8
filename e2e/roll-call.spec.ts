import { expect, test } from './support/fixtures';

async function startRollCall(signInToApi, admin) {
  const api = await signInToApi(admin);
  const { body } = await api.post('/roll-calls', { idempotencyKey: 'K1', kind: 'emergency' });
  return `/roll-call-detail?rollCallId=${body.id}`;
}

test('a student answers over an open sheet, and the administrator sees it live', async ({
  campus,
  openApp,
}) => {
  const studentPage = await openApp(campus.student, '/piano-rooms');
  await studentPage.getByRole('button', { name: 'P1 18:00, Free' }).click();
  const adminPage = await openApp(campus.admin, '/roll-calls');

  await adminPage.getByRole('button', { name: 'Start a roll call' }).click();
  await adminPage.getByRole('radio', { name: /Maple Hall/ }).click();
  await adminPage.getByRole('button', { name: 'Start emergency roll call' }).click();
  await adminPage.getByRole('button', { name: 'Start now' }).click();
  await expect(adminPage.getByText('1 of 2 phones received the prompt')).toBeVisible();
  await studentPage.getByRole('button', { name: 'I’m safe' }).click();

  await expect(adminPage.getByText('Safe: 0 marked by staff, 1 self-reported')).toBeVisible();
});

test('"I need help" opens a help request, and a teacher\'s mark clears the need', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const teacherPage = await openApp(campus.teacher, await startRollCall(signInToApi, campus.admin));
  const studentPage = await openApp(campus.student);

  await studentPage.getByRole('button', { name: 'I need help' }).click();
  await expect(studentPage.getByText('Sent, not seen yet')).toBeVisible();
  await teacherPage.getByRole('radio', { name: 'Needs help 1' }).click();
  await teacherPage.getByRole('button', { name: /^Lin Yue/ }).click();
  await teacherPage.getByRole('radio', { name: 'Safe', exact: true }).click();

  await expect(teacherPage.getByText('Safe: 1 marked by staff, 0 self-reported')).toBeVisible();
});

test("an unaccounted student's last zone is one tap away, logged as an emergency", async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const page = await openApp(campus.teacher, await startRollCall(signInToApi, campus.admin));

  await page.getByRole('button', { name: 'Show last zone of Chen Wei' }).click();
  await expect(page.getByText(/This lookup is recorded/)).toBeVisible();

  const { body } = await (await signInToApi(campus.classmate)).get('/me/locate-lookups');
  expect(body.items).toMatchObject([{ reason: 'emergency' }]);
});

test('ending removes the prompt and leaves a report that exports', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const adminPage = await openApp(campus.admin, await startRollCall(signInToApi, campus.admin));
  const studentPage = await openApp(campus.student);
  await expect(studentPage.getByRole('button', { name: 'I’m safe' })).toBeVisible();

  await adminPage.getByRole('button', { name: 'End roll call' }).click();
  await expect(adminPage.getByText('End this roll call?')).toBeVisible();
  await adminPage.getByRole('button', { name: 'End roll call' }).last().click();
  await expect(studentPage.getByRole('button', { name: 'I’m safe' })).toBeHidden();
  const download = adminPage.waitForEvent('download');
  await adminPage.getByRole('button', { name: /Export/ }).click();

  expect((await download).suggestedFilename()).toBe('Roll call 2027-03-01.xlsx');
});
