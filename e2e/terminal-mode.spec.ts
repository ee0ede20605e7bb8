import { randomUUID } from 'node:crypto';
import { setOffline } from './support/fixtures';
import { expect, pairPage, scanPayload, test, watchCheckInCode } from './support/terminals';

test('an administrator pairs a spare phone from Manage', async ({ campus, openApp }) => {
  const adminPage = await openApp(campus.admin, '/admin-terminals');
  await adminPage.getByRole('button', { name: /^P1 door/ }).click();
  await adminPage.getByRole('button', { name: 'Pair a phone or tablet' }).click();
  const pairingResponse = adminPage.waitForResponse(
    response => response.url().endsWith('/pairing-code') && response.request().method() === 'POST',
  );
  await adminPage.getByRole('button', { name: 'Show pairing code' }).click();
  await expect(adminPage.getByRole('img', { name: 'Pairing code' })).toBeVisible();

  const terminalPage = await openApp(null);
  await terminalPage.getByRole('button', { name: 'Use as a terminal' }).click();
  await terminalPage.getByRole('button', { name: 'Scan pairing code' }).click();
  await scanPayload(terminalPage, (await (await pairingResponse).json()).qrPayload);

  await expect(terminalPage.getByRole('heading', { name: 'Piano room P1' })).toBeVisible();
  await expect(adminPage.getByRole('heading', { name: 'Paired' })).toBeVisible();
});

test('a student checks in at a phone terminal, which confirms it', async ({
  campus,
  openApp,
  setClock,
  signInToApi,
}) => {
  const request = { roomId: campus.rooms.P1.id, date: '2027-03-01', startSlot: 22, endSlot: 24 };
  await (await signInToApi(campus.student)).post('/bookings', { ...request, idempotencyKey: randomUUID() });
  await setClock('2027-03-01T18:02+08:00');
  const studentPage = await openApp(campus.student, '/check-in?method=scan');
  const terminalPage = await openApp(null);
  const getShownCode = watchCheckInCode(terminalPage);
  await pairPage(terminalPage, await signInToApi(campus.admin), campus.terminals.door.id);
  await expect(terminalPage.getByText('Booked until 19:00')).toBeVisible();

  await scanPayload(studentPage, await getShownCode());
  await expect(terminalPage.getByText('Checked in')).toBeVisible();
  await expect(terminalPage.getByText('In use until 19:00')).toBeVisible();
  await expect(studentPage.getByRole('heading', { name: 'Checked in' })).toBeVisible();
});

test('a phone terminal hides its code while offline and reconnects by itself', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const page = await openApp(null);
  await pairPage(page, await signInToApi(campus.admin), campus.terminals.dorm.id);
  const code = page.getByRole('img', { name: 'Check-in code' });
  await expect(code).toBeVisible();

  await setOffline(page, true);
  await expect(code).toBeHidden();
  await setOffline(page, false);
  await expect(code).toBeVisible();
});

test('a phone terminal returns to sign-in when its key is replaced', async ({
  campus,
  openApp,
  signInToApi,
}) => {
  const adminApi = await signInToApi(campus.admin);
  const page = await openApp(null);
  await pairPage(page, adminApi, campus.terminals.door.id);
  await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();

  await adminApi.post(`/terminals/${campus.terminals.door.id}/rotate-key`);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a phone at a counter charges a pay code', async ({ campus, openApp, signInToApi }) => {
  const adminApi = await signInToApi(campus.admin);
  const studentApi = await signInToApi(campus.student);
  await adminApi.post(`/cards/${campus.student.id}/top-ups`, {
    idempotencyKey: randomUUID(),
    amountCents: 2000,
  });
  const page = await openApp(null);
  await pairPage(page, adminApi, campus.terminals.payment.id);

  for (const name of ['1', '4', 'Decimal point', '5'])
    await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Charge ¥14.50' }).click();
  await scanPayload(page, (await studentApi.post('/card/pay-codes')).body.code);

  await expect(page.getByRole('heading', { name: 'Paid ¥14.50' })).toBeVisible();
  expect((await studentApi.get('/card')).body.balanceCents).toBe(550);
});
