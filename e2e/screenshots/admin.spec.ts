import { captureScreen, expect, test } from '../support/screenshots';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('manage and password requests', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin');
  await captureWithText(page, 'Audit log', 'admin');
  await pressButton(page, /^Password requests/);
  await captureWithText(page, /min ago/, 'admin-password-requests');
  await pressButton(page, /min ago/);
  await captureWithText(page, 'Dismiss request', 'admin-password-request');
  await pressButton(page, 'Issue code');
  await captureWithText(page, /^Shown only once/, 'admin-activation-code');
});

test('people', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-users');
  await captureWithText(page, 'Aisha Rahman', 'admin-users');
  await pressButton(page, /Aisha Rahman/);
  await captureWithText(page, /^None in the last/, 'admin-user');
  await pressButton(page, 'Edit');
  await captureWithText(page, /^Leave blank to keep/, 'admin-user-form');
  await pressButton(page, 'Class 12B');
  await captureWithText(page, 'Class 10A', 'admin-user-classes');
});

test('classes', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-classes');
  await captureWithText(page, 'Class 10A', 'admin-classes');
  await pressButton(page, /^Class 12B/);
  await captureWithText(page, 'Aisha Rahman', 'admin-class');
  await pressButton(page, 'Edit');
  await captureWithText(page, 'Delete class', 'admin-class-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add student');
  await captureWithText(page, /20260401 · Class 12B/, 'admin-user-picker');
});

test('school and closures', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/admin-school');
  await captureWithText(page, 'Half-term holiday', 'admin-school');
  await pressButton(page, /^Emergency phone/);
  await captureWithText(page, 'School name', 'admin-school-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add closure');
  await page.getByRole('textbox', { name: 'Name' }).fill('Snow day');
  await captureScreen(page, 'admin-closure-form');
  await pressButton(page, 'Review affected bookings');
  await captureWithText(page, 'Close these dates', 'admin-closure-review');
});

test('audit log', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/audit-log');
  await captureWithText(page, 'Today', 'admin-audit-log');
  await pressButton(page, 'Any date');
  await captureWithText(page, 'Show these dates', 'admin-audit-dates');
});
