import { expect, test } from './support/fixtures';

test('a student who forgot their password gets a code and signs in with it', async ({ campus, openApp }) => {
  const student = await openApp(null);
  await student.getByLabel('School code').fill(campus.student.schoolCode);
  await student.getByLabel('Student or staff ID').fill(campus.student.accountNo);
  await student.getByRole('button', { name: 'Forgot password?' }).click();
  await student.getByRole('button', { name: 'Send request' }).click();

  const admin = await openApp(campus.admin, '/password-resets');
  await admin.getByRole('button', { name: /Lin Yue/ }).click();
  await admin.getByRole('button', { name: 'Issue code' }).click();
  const code = await admin.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await student.getByRole('button', { name: 'I have an activation code' }).click();
  await student.getByRole('textbox', { name: 'Activation code' }).fill(code);
  await student.getByLabel('New password').fill('a new password');
  await student.getByRole('button', { name: 'Activate and sign in' }).click();

  await expect(student.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('disabling a student signs their open app out', async ({ campus, openApp, signInToApi }) => {
  const page = await openApp(campus.student, '/security');
  await expect(page.getByText('This phone')).toBeVisible();

  await (await signInToApi(campus.admin)).post(`/admin/users/${campus.student.id}/disable`);

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
