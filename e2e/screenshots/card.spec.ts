import { getDemoTerminalKey } from '../../server/dev/demo/credentials';
import { openPayCode, postAsTerminal } from '../support/cards';
import { setOffline } from '../support/fixtures';
import { captureScreen, expect, test } from '../support/screenshots';

test('own card', async ({ demo, openApp }) => {
  const page = await openApp(demo.classmate, '/card');
  const transactionRow = page.getByRole('button', { name: /North Canteen/ }).first();
  await expect(transactionRow).toBeVisible();
  await captureScreen(page, 'card-own');

  await transactionRow.click();
  await expect(page.getByText('Balance after')).toBeVisible();
  await captureScreen(page, 'card-transaction');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Report lost' }).click();
  await expect(page.getByRole('button', { name: 'Unfreeze' })).toBeVisible();
  await captureScreen(page, 'card-frozen');

  await page.getByRole('button', { name: 'Unfreeze' }).click();
  await page.getByLabel('Password', { exact: true }).fill(demo.classmate.password);
  await captureScreen(page, 'card-unfreeze');
  await page.getByRole('button', { name: 'Unfreeze' }).last().click();
  await expect(page.getByRole('button', { name: 'Report lost' })).toBeVisible();
});

test('month without transactions', async ({ demo, openApp }) => {
  const page = await openApp({ ...demo.student, accountNo: '20260110' }, '/card');
  await page.getByRole('radio', { name: /December/ }).click();
  await expect(page.getByText('No transactions this month')).toBeVisible();
  await captureScreen(page, 'card-empty');
});

test('pay code', async ({ server, demo, openApp, signInToApi }) => {
  const { body: terminals } = await (await signInToApi(demo.admin)).get('/terminals?limit=100');
  const { id } = terminals.items.find(terminal => terminal.name === 'North Canteen till');
  const page = await openApp(demo.classmate, '/card');
  const payCode = await openPayCode(page);
  await captureScreen(page, 'card-pay-code');

  await setOffline(page, true);
  await expect(page.getByText(/works until it expires/)).toBeVisible();
  await captureScreen(page, 'card-pay-code-offline');

  await postAsTerminal(server, { id, key: getDemoTerminalKey(id) }, 'spend', {
    idempotencyKey: 'K1',
    payCode,
    amountCents: 1450,
  });
  await setOffline(page, false);
  await expect(page.getByText('Paid ¥14.50')).toBeVisible();
  await captureScreen(page, 'card-receipt');
});

test('pay code of a frozen card', async ({ demo, openApp, signInToApi }) => {
  await (await signInToApi(demo.classmate)).post('/card/freeze');
  const page = await openApp(demo.classmate, '/pay-code');
  await expect(page.getByText('Your card is frozen')).toBeVisible();
  await captureScreen(page, 'card-pay-code-frozen');
});

test('card office', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/card');
  await page.getByRole('button', { name: /Card office/ }).click();
  await page.getByRole('button', { name: /Daily totals/ }).click();
  await captureScreen(page, 'card-office');
  await page.mouse.click(195, 120);

  await page.getByLabel('Find a person by name or ID').fill(demo.student.accountNo);
  await page.getByRole('button', { name: /Lin Yue/ }).click();
  await expect(page.getByRole('button', { name: 'Top up', exact: true })).toBeVisible();
  await captureScreen(page, 'card-holder');

  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByRole('radio', { name: '¥100', exact: true }).click();
  await captureScreen(page, 'card-top-up');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Replace card' }).click();
  await captureScreen(page, 'card-replace');
  await page.getByRole('button', { name: 'Cancel' }).last().click();

  await page
    .getByRole('button', { name: /North Canteen/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Refund', exact: true }).click();
  await captureScreen(page, 'card-refund');
});
