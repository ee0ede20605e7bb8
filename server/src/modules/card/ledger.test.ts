import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCardFixture } from '../../../test/support/card-fixture.ts';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { cardTransactions } from './tables.ts';

const listLedger = user => db.select().from(cardTransactions).where(eq(cardTransactions.userId, user.id));

test('gives a user without a card row an active card with a balance of 0', async () => {
  const teacher = await (await createTestSchool()).createUser('teacher');
  expect((await teacher.get('/card')).body).toMatchObject({
    status: 'active',
    balanceCents: 0,
    cardNoSuffix: null,
  });
});

test("totals a month's spend in the school's timezone", async () => {
  const { school, student, chargeCard, topUp } = await createCardFixture({ time: '2027-02-20T00:00Z' });
  school.setTime('2027-02-28T16:10Z');
  await chargeCard(500);
  school.setTime('2027-03-10T04:00Z');
  await topUp(10_000);
  await chargeCard(1250);
  await chargeCard(800);
  expect((await student.get('/card')).body.monthlySpend.slice(-2)).toEqual([
    { month: '2027-02', spendCents: 0 },
    { month: '2027-03', spendCents: 2550 },
  ]);
});

test("lists a month's transactions in the school's timezone", async () => {
  const { school, student, chargeCard } = await createCardFixture({ time: '2027-02-28T15:59:59.999Z' });
  school.setTime('2027-02-28T16:00Z');
  await chargeCard(500);
  expect((await student.get('/card/transactions?month=2027-02')).body.items).toMatchObject([
    { kind: 'topUp' },
  ]);
  expect((await student.get('/card/transactions?month=2027-03')).body.items).toMatchObject([
    { kind: 'spend' },
  ]);
});

test('lists every month since the first transaction', async () => {
  const { school, student } = await createCardFixture({ time: '2026-04-15T00:00Z' });
  school.setTime('2027-03-01T09:00+08:00');
  expect((await student.get('/card')).body.monthlySpend).toHaveLength(12);
});

test("subtracts refunds from a month's spend", async () => {
  const { student, chargeCard, refundSpend } = await createCardFixture();
  await refundSpend((await chargeCard(1000)).body.transactionId, 300);
  expect((await student.get('/card')).body.monthlySpend.at(-1).spendCents).toBe(700);
});

test("totals today's spend from local midnight", async () => {
  const { school, student, chargeCard } = await createCardFixture({ time: '2027-03-01T23:59+08:00' });
  await chargeCard(500);
  school.setTime('2027-03-02T00:00+08:00');
  await chargeCard(300);
  expect((await student.get('/home')).body.card.spendTodayCents).toBe(300);
});

test('pages transactions with equal timestamps with no repeat or gap', async () => {
  const { student, chargeCard } = await createCardFixture();
  await Promise.all(Array.from({ length: 7 }, () => chargeCard(100)));
  const pagedIds = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await student.get(`/card/transactions?limit=3&cursor=${cursor}`);
    pagedIds.push(...body.items.map(transaction => transaction.id));
    cursor = body.nextCursor;
  }
  expect(pagedIds.sort()).toEqual((await listLedger(student)).map(row => row.id).sort());
});

test.each(['month=2027-13', 'month=March', 'cursor=x'])('rejects the query %s', async query => {
  const { student } = await createCardFixture();
  expect((await student.get(`/card/transactions?${query}`)).status).toBe(422);
});

test('rejects an update or a deletion of a transaction', async () => {
  const { student } = await createCardFixture();
  const condition = eq(cardTransactions.userId, student.id);
  const expectedError = { cause: { message: expect.stringContaining('append-only') } };
  await expect(db.update(cardTransactions).set({ amountCents: 1 }).where(condition)).rejects.toMatchObject(
    expectedError,
  );
  await expect(db.delete(cardTransactions).where(condition)).rejects.toMatchObject(expectedError);
});

test(
  'keeps the balance equal to the sum of the ledger over random operations',
  { timeout: 120_000 },
  async () => {
    const operationArbitrary = fc.record({
      name: fc.constantFrom('spend', 'topUp', 'refund', 'reverse', 'freeze', 'unfreeze'),
      amountCents: fc.integer({ min: 1, max: 3000 }),
      targetIndex: fc.nat(),
    });
    const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
      minLength: 4,
    });

    const property = fc.asyncProperty(batchesArbitrary, async batches => {
      const { student, chargeCard, topUp, refundSpend, reverseTopUp, getBalance } = await createCardFixture();
      for (const batch of batches) {
        const ledger = await listLedger(student);
        const getTargetId = ({ targetIndex }) => ledger[targetIndex % ledger.length].id;
        const operations = {
          spend: operation => chargeCard(operation.amountCents),
          topUp: operation => topUp(operation.amountCents),
          refund: operation => refundSpend(getTargetId(operation), operation.amountCents),
          reverse: operation => reverseTopUp(getTargetId(operation)),
          freeze: () => student.post('/card/freeze'),
          unfreeze: () => student.post('/card/unfreeze', { password: TEST_PASSWORD }),
        };
        const responses = await Promise.all(batch.map(operation => operations[operation.name](operation)));
        expect(responses.filter(response => response.status >= 500)).toEqual([]);
      }
      const ledgerSum = (await listLedger(student)).reduce((sum, row) => sum + row.amountCents, 0);
      expect(await getBalance()).toBe(ledgerSum);
    });
    await fc.assert(property, { seed: 20270301, numRuns: 12 });
  },
);
