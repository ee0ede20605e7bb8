import { captureScreen, expect, test } from '../support/screenshots';

test('sign-in, activation and forgot password', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('School code').fill('RIVERSIDE');
  await page.getByLabel('Student or staff ID').fill('20260142');
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'auth-forgot-password');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await captureScreen(page, 'auth-forgot-password-sent');

  await page.getByRole('button', { name: 'I have an activation code' }).click();
  await captureScreen(page, 'auth-activation');
  await page.getByRole('textbox', { name: 'Activation code' }).fill('7K2M-9QXD-4HTA');
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Activate and sign in' }).click();
  await expect(page.getByText(/^That code does not match/)).toBeVisible();
  await captureScreen(page, 'auth-activation-refused');
});

test('sign-in lockout', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('School code').fill('RIVERSIDE');
  await page.getByLabel('Student or staff ID').fill('20269999');
  await page.getByLabel('Password', { exact: true }).fill('a wrong password');
  for (let attempt = 1; attempt <= 5; attempt++) {
    const response = page.waitForResponse(/auth\/login/);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await response;
  }
  await expect(page.getByText(/\d\d:\d\d/).filter({ hasText: /again/ })).toBeVisible();
  await captureScreen(page, 'auth-sign-in-lockout');
});

test('me and biometric unlock', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/me');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'me');

  await page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await page.getByLabel('Password', { exact: true }).fill(demo.student.password);
  await captureScreen(page, 'me-biometric-enrolment');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked();

  await page.evaluate(() => sessionStorage.setItem('preview.biometrics', 'cancelled'));
  await page.reload();
  await expect(page.getByText('Campanile is locked')).toBeVisible();
  await captureScreen(page, 'auth-locked');
  await page.getByRole('button', { name: 'Use password' }).click();
  await captureScreen(page, 'auth-locked-password');
});

test('password and devices', async ({ demo, openApp }) => {
  const page = await openApp(demo.student, '/security');
  await expect(page.getByText('iPad')).toBeVisible();
  await captureScreen(page, 'me-security');
  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'me-password-change');
});
