import { issueCard, postAsTerminal } from '../support/cards';
import { expect, test } from '../support/fixtures';

const SPEND = { idempotencyKey: 'K1', cardNo: 'C-0142', amountCents: 1450 };

test.beforeEach(async ({ campus, signInToApi }) => {
  await issueCard(await signInToApi(campus.admin), campus.student, SPEND.cardNo);
});

test('"Report lost" freezes the card, and a terminal then refuses a spend', async ({
  server,
  campus,
  openApp,
}) => {
  const page = await openApp(campus.student, '/card');

  await page.getByRole('button', { name: 'Report lost' }).click();

  await expect(page.getByText('Frozen', { exact: true }).last()).toBeVisible();
  expect(await postAsTerminal(server, campus.terminals.payment, 'spend', SPEND)).toMatchObject({
    status: 409,
    body: { code: 'CARD_FROZEN' },
  });
});

test('after unfreezing with the password, a spend appears on the open screen', async ({
  server,
  campus,
  openApp,
  signInToApi,
}) => {
  await (await signInToApi(campus.student)).post('/card/freeze');
  const page = await openApp(campus.student, '/card');
  await page.getByRole('button', { name: 'Unfreeze' }).click();
  await page.getByLabel('Password', { exact: true }).fill(campus.student.password);
  await page.getByRole('button', { name: 'Unfreeze' }).last().click();
  await expect(page.getByRole('button', { name: 'Report lost' })).toBeVisible();

  await postAsTerminal(server, campus.terminals.payment, 'spend', SPEND);

  await expect(page.getByRole('button', { name: /North Canteen/ })).toContainText('−¥14.50');
});
