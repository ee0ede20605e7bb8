import { issueCard, openPayCode } from './support/cards';
import { expect, pairPage, scanPayload, test } from './support/terminals';

/** A student's phone that shows a pay code, and a phone in terminal mode at the canteen's counter. */
async function openPayerAndCounter({ campus, openApp, signInToApi }) {
  const adminApi = await signInToApi(campus.admin);
  await issueCard(adminApi, campus.student, 'C-0142');
  const counterPage = await openApp(null, '/terminal-pairing');
  await pairPage(counterPage, adminApi, campus.terminals.payment.id);
  const studentPage = await openApp(campus.student, '/card');
  const payCode = await openPayCode(studentPage);

  const chargePayCode = async () => {
    await counterPage.getByRole('button', { name: '8', exact: true }).click();
    await counterPage.getByRole('button', { name: 'Charge ¥8.00' }).click();
    await scanPayload(counterPage, payCode);
  };
  return { studentPage, counterPage, chargePayCode };
}

test('the counter scans a pay code, which turns into the receipt', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const { studentPage, counterPage, chargePayCode } = await openPayerAndCounter({
    campus,
    openApp,
    signInToApi,
  });

  await chargePayCode();

  await expect(counterPage.getByRole('heading', { name: 'Paid ¥8.00' })).toBeVisible();
  await expect(studentPage.getByRole('heading', { name: 'Paid ¥8.00' })).toBeVisible();
  await studentPage.getByRole('button', { name: 'Done' }).click();
  await expect(studentPage.getByText('¥92.00').last()).toBeVisible();
});

test('freezing the card voids the pay code on screen', async ({ campus, openApp, signInToApi }) => {
  const { studentPage, counterPage, chargePayCode } = await openPayerAndCounter({
    campus,
    openApp,
    signInToApi,
  });

  await (await signInToApi(campus.student)).post('/card/freeze');
  await chargePayCode();

  await expect(studentPage.getByRole('heading', { name: 'Your card is frozen' })).toBeVisible();
  await expect(counterPage.getByText('This card has been reported lost and is frozen.')).toBeVisible();
});
