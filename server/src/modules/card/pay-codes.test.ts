import { expect, test } from 'vitest';
import { createCardFixture } from '../../../test/support/card-fixture.ts';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const fixture = await createCardFixture();
  const counter = await fixture.school.createTerminal({
    type: 'posMachine',
    deviceKind: 'phone',
    merchantName: 'Library Café',
  });
  const createPayCode = async () => (await fixture.student.post('/card/pay-codes')).body;
  return {
    ...fixture,
    createPayCode,
    payCode: await createPayCode(),
    chargeCode: ({ code }, amountCents = 850) => fixture.chargeAt(counter, { payCode: code, amountCents }),
    getReceipt: async ({ id }) => (await fixture.student.get(`/card/pay-codes/${id}`)).body.transaction,
  };
}

test('has no receipt until the code is used', async () => {
  const { payCode, getReceipt } = await createFixture();
  expect(await getReceipt(payCode)).toBeNull();
});

test('turns a used code into its receipt', async () => {
  const { payCode, chargeCode, getReceipt } = await createFixture();
  await chargeCode(payCode);
  expect(await getReceipt(payCode)).toMatchObject({ merchant: 'Library Café', amountCents: -850 });
});

test('accepts one of several concurrent uses of a code', async () => {
  const { payCode, chargeCode, getBalance } = await createFixture();
  const responses = await Promise.all(Array.from({ length: 5 }, () => chargeCode(payCode)));
  expect(responses.filter(response => response.body.code === 'PAY_CODE_INVALID')).toHaveLength(4);
  expect(await getBalance()).toBe(9150);
});

test.each([
  ['09:00:59', 201],
  ['09:01:00', 409],
])('answers a code from 09:00:00 used at %s with %i', async (time, expectedStatus) => {
  const { school, payCode, chargeCode } = await createFixture();
  school.setTime(`2027-03-01T${time}+08:00`);
  expect((await chargeCode(payCode)).status).toBe(expectedStatus);
});

test('shows the receipt on the renewed code when the previous one is scanned', async () => {
  const { payCode, createPayCode, chargeCode, getReceipt } = await createFixture();
  const renewedCode = await createPayCode();
  const { transactionId } = (await chargeCode(payCode)).body;
  expect((await getReceipt(renewedCode)).id).toBe(transactionId);
});

test('keeps a code valid after a refusal for insufficient balance', async () => {
  const { payCode, chargeCode } = await createFixture();
  expect((await chargeCode(payCode, 20_000)).body.code).toBe('INSUFFICIENT_BALANCE');
  expect((await chargeCode(payCode)).status).toBe(201);
});

test('issues no code for a frozen card', async () => {
  const { student, createPayCode } = await createFixture();
  await student.post('/card/freeze');
  expect((await createPayCode()).code).toBe('CARD_FROZEN');
});

test('voids a shown code on freezing, also after unfreezing', async () => {
  const { student, payCode, chargeCode } = await createFixture();
  await student.post('/card/freeze');
  expect((await chargeCode(payCode)).body.code).toBe('CARD_FROZEN');
  await student.post('/card/unfreeze', { password: TEST_PASSWORD });
  expect((await chargeCode(payCode)).body.code).toBe('PAY_CODE_INVALID');
});

test('reports a code as unusable once the card is frozen', async () => {
  const { student, payCode } = await createFixture();
  await student.post('/card/freeze');
  expect((await student.get(`/card/pay-codes/${payCode.id}`)).body.isUsable).toBe(false);
});

test('refuses text that is not a pay code', async () => {
  const { chargeCode } = await createFixture();
  expect((await chargeCode({ code: 'C-1001' })).body.code).toBe('PAY_CODE_INVALID');
});

test("refuses a code at another school's terminal", async () => {
  const { payCode, chargeAt } = await createFixture();
  const otherTill = await (await createTestSchool()).createTerminal({ type: 'posMachine' });
  const response = await chargeAt(otherTill, { payCode: payCode.code, amountCents: 100 });
  expect(response.body.code).toBe('PAY_CODE_INVALID');
});

test("hides another user's code", async () => {
  const { admin, payCode } = await createFixture();
  expect((await admin.get(`/card/pay-codes/${payCode.id}`)).status).toBe(404);
});

test('deletes a code an hour after it expires', async () => {
  const { school, student, payCode } = await createFixture();
  school.setTime('2027-03-01T10:02+08:00');
  await school.runJobs();
  expect((await student.get(`/card/pay-codes/${payCode.id}`)).status).toBe(404);
});
