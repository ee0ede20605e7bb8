import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCardFixture } from '../../../test/support/card-fixture.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { locationEvents } from '../locate/tables.ts';

test("records a spend under the terminal's merchant name", async () => {
  const { student, chargeCard } = await createCardFixture();
  await chargeCard(1450);
  expect((await student.get('/card/transactions')).body.items).toContainEqual(
    expect.objectContaining({
      kind: 'spend',
      merchant: 'North Canteen',
      amountCents: -1450,
      balanceAfterCents: 8550,
    }),
  );
});

test('charges once for a repeated idempotency key and again for a new one', async () => {
  const { chargeCard, getBalance } = await createCardFixture({ balanceCents: 2000 });
  await chargeCard(500, { idempotencyKey: 'K1' });
  await chargeCard(500, { idempotencyKey: 'K1' });
  expect(await getBalance()).toBe(1500);
  await chargeCard(500, { idempotencyKey: 'K2' });
  expect(await getBalance()).toBe(1000);
});

test('refuses a used idempotency key with another amount', async () => {
  const { chargeCard } = await createCardFixture();
  await chargeCard(500, { idempotencyKey: 'K1' });
  expect((await chargeCard(700, { idempotencyKey: 'K1' })).body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

test('returns the first result for a key repeated after a freeze', async () => {
  const { student, chargeCard } = await createCardFixture();
  const firstResponse = await chargeCard(500, { idempotencyKey: 'K1' });
  await student.post('/card/freeze');
  expect(await chargeCard(500, { idempotencyKey: 'K1' })).toMatchObject({
    status: 201,
    body: firstResponse.body,
  });
});

test("treats another terminal's use of the same key as a new spend", async () => {
  const { school, chargeCard, chargeAt, getBalance } = await createCardFixture({ balanceCents: 2000 });
  const otherTill = await school.createTerminal({ type: 'posMachine', merchantName: 'Campus Store' });
  await chargeCard(500, { idempotencyKey: 'K1' });
  await chargeAt(otherTill, { cardNo: 'C-1001', amountCents: 500, idempotencyKey: 'K1' });
  expect(await getBalance()).toBe(1000);
});

test('accepts ten of fifty concurrent spends of 100 against 1000', async () => {
  const { chargeCard, getBalance } = await createCardFixture({ balanceCents: 1000 });
  const responses = await Promise.all(Array.from({ length: 50 }, () => chargeCard(100)));
  expect(responses.filter(response => response.status === 201)).toHaveLength(10);
  expect(responses.filter(response => response.body.code === 'INSUFFICIENT_BALANCE')).toHaveLength(40);
  expect(await getBalance()).toBe(0);
});

test('commits no spend after a concurrent freeze has returned', async () => {
  const { student, chargeCard, getBalance } = await createCardFixture();
  const startSpends = () => Array.from({ length: 10 }, () => chargeCard(100));
  const earlySpends = startSpends();
  const freeze = student.post('/card/freeze');
  const lateSpends = startSpends();
  const balanceAtFreeze = (await freeze).body.balanceCents;
  await Promise.all([...earlySpends, ...lateSpends]);
  expect(await getBalance()).toBe(balanceAtFreeze);
});

test("refuses a user's token", async () => {
  const { student, till, chargeAt } = await createCardFixture();
  expect((await chargeAt({ ...student, id: till.id }, { cardNo: 'C-1001', amountCents: 1 })).status).toBe(
    401,
  );
});

test.each([
  ['a reader', { type: 'reader' }],
  ['a phone in terminal mode', { type: 'posMachine', deviceKind: 'phone' }],
])('refuses a card number from %s', async (_, overrides) => {
  const { school, chargeAt } = await createCardFixture();
  const terminal = await school.createTerminal(overrides);
  expect((await chargeAt(terminal, { cardNo: 'C-1001', amountCents: 100 })).status).toBe(403);
});

test("does not find another school's card number", async () => {
  const { chargeAt } = await createCardFixture();
  const otherTill = await (await createTestSchool()).createTerminal({ type: 'posMachine' });
  expect((await chargeAt(otherTill, { cardNo: 'C-1001', amountCents: 100 })).body.code).toBe(
    'CARD_NOT_FOUND',
  );
});

test('matches a card number in either case', async () => {
  const { chargeCard } = await createCardFixture();
  expect((await chargeCard(100, { cardNo: 'c-1001' })).status).toBe(201);
});

test.each([0, -100, 1.5, 1_000_001, '100'])('rejects amountCents %j', async amountCents => {
  const { chargeCard } = await createCardFixture();
  expect((await chargeCard(amountCents)).status).toBe(422);
});

test('rejects a request with both a card number and a pay code', async () => {
  const { chargeCard } = await createCardFixture();
  expect((await chargeCard(100, { payCode: 'code' })).status).toBe(422);
});

test("records a spend as a detection in the terminal's zone", async () => {
  const { student, till, chargeCard } = await createCardFixture();
  await chargeCard(100);
  const events = await db.select().from(locationEvents).where(eq(locationEvents.userId, student.id));
  expect(events).toMatchObject([{ zoneId: till.zoneId, terminalId: till.id }]);
});

test("tells the holder's open screens about a spend", async () => {
  const { school, student, chargeCard } = await createCardFixture();
  school.events.published.length = 0;
  await chargeCard(100);
  expect(school.events.published).toEqual([
    { channelNames: [`user:${student.id}`], name: 'changed', payload: { topic: 'card' } },
  ]);
});

test('notifies a low balance once per crossing', async () => {
  const { chargeCard, topUp, listNotificationsOfKind } = await createCardFixture({ balanceCents: 2100 });
  await chargeCard(200);
  await chargeCard(200);
  expect(await listNotificationsOfKind('cardLowBalance')).toHaveLength(1);
  await topUp(1000);
  await chargeCard(1000);
  expect(await listNotificationsOfKind('cardLowBalance')).toHaveLength(2);
});
