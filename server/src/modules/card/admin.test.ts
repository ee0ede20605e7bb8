import { eq } from 'drizzle-orm';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createCardFixture } from '../../../test/support/card-fixture.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { auditEntries } from '../audit/tables.ts';
import { assignCardNumbers } from './card-numbers.ts';
import { freezeCardOfUser } from './freeze.ts';

async function listAuditActions(school) {
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.schoolId, school.id));
  return entries.map(entry => entry.action).sort();
}

test('records a repeated top-up once', async () => {
  const { topUp, getBalance } = await createCardFixture({ balanceCents: 0 });
  await Promise.all([topUp(5000, { idempotencyKey: 'K1' }), topUp(5000, { idempotencyKey: 'K1' })]);
  expect(await getBalance()).toBe(5000);
});

test('notifies the holder of a top-up', async () => {
  const { listNotificationsOfKind } = await createCardFixture({ balanceCents: 5000 });
  expect(await listNotificationsOfKind('cardToppedUp')).toMatchObject([{ params: { amount: '¥50.00' } }]);
});

test('reverses a top-up once', async () => {
  const { topUp, reverseTopUp, getBalance } = await createCardFixture({ balanceCents: 10_000 });
  const { id } = (await topUp(3000)).body;
  const responses = await Promise.all([reverseTopUp(id), reverseTopUp(id)]);
  expect(responses.map(response => response.body.code)).toContain('TOP_UP_ALREADY_REVERSED');
  expect(await getBalance()).toBe(10_000);
});

test('refuses to reverse a top-up that has been spent', async () => {
  const { topUp, chargeCard, reverseTopUp } = await createCardFixture({ balanceCents: 0 });
  const { id } = (await topUp(3000)).body;
  await chargeCard(1);
  expect((await reverseTopUp(id)).body.code).toBe('INSUFFICIENT_BALANCE');
});

test('refunds no more than the spend in total, also concurrently', async () => {
  const { chargeCard, refundSpend, getBalance } = await createCardFixture({ balanceCents: 1000 });
  const { transactionId } = (await chargeCard(1000)).body;
  const responses = await Promise.all(Array.from({ length: 3 }, () => refundSpend(transactionId, 400)));
  expect(responses.filter(response => response.status === 409)).toMatchObject([
    { body: { code: 'REFUND_EXCEEDS_SPEND', limit: 200 } },
  ]);
  expect(await getBalance()).toBe(800);
});

test('neither refunds a top-up nor reverses a spend', async () => {
  const { topUp, chargeCard, refundSpend, reverseTopUp } = await createCardFixture();
  expect((await refundSpend((await topUp(500)).body.id, 100)).status).toBe(404);
  expect((await reverseTopUp((await chargeCard(500)).body.transactionId)).status).toBe(404);
});

test('moves the balance of a lost card to its new number', async () => {
  const { student, admin, chargeCard } = await createCardFixture({ balanceCents: 5000 });
  await student.post('/card/freeze');
  await admin.put(`/cards/${student.id}/number`, { cardNo: 'C-2002' });
  expect((await chargeCard(100)).body.code).toBe('CARD_NOT_FOUND');
  expect((await chargeCard(100, { cardNo: 'C-2002' })).body.balanceCents).toBe(4900);
});

test("keeps a disabled user's card frozen when its number is replaced", async () => {
  const { school, admin } = await createCardFixture();
  const user = await school.createUser('student', { status: 'disabled' });
  await freezeCardOfUser(school.getContext(), user.id);
  expect((await admin.put(`/cards/${user.id}/number`, { cardNo: 'C-2002' })).body.status).toBe('frozen');
});

test.each(['student', 'admin'])(
  "refuses the student's current number as a new number for the %s",
  async role => {
    const fixture = await createCardFixture();
    const response = await fixture.admin.put(`/cards/${fixture[role].id}/number`, { cardNo: 'C-1001' });
    expect(response.body.code).toBe('CARD_NUMBER_IN_USE');
  },
);

test.each(['student', 'admin'])('refuses a replaced number as a new number for the %s', async role => {
  const fixture = await createCardFixture();
  await fixture.admin.put(`/cards/${fixture.student.id}/number`, { cardNo: 'C-2002' });
  const response = await fixture.admin.put(`/cards/${fixture[role].id}/number`, { cardNo: 'c-1001' });
  expect(response.body.code).toBe('CARD_NUMBER_RETIRED');
  expect((await fixture.chargeCard(100)).body.code).toBe('CARD_NOT_FOUND');
});

test('refuses a replaced number in a bulk assignment', async () => {
  const { school, student, admin } = await createCardFixture();
  await admin.put(`/cards/${student.id}/number`, { cardNo: 'C-2002' });
  const assignment = assignCardNumbers(school.getContext(), [{ userId: admin.id, cardNo: 'C-1001' }]);
  await expect(assignment).rejects.toThrow('cardNo belongs to a replaced card');
});

test('assigns numbers in bulk only to users without one', async () => {
  const { school, student, admin } = await createCardFixture();
  await assignCardNumbers(school.getContext(), [
    { userId: student.id, cardNo: 'C-2002' },
    { userId: admin.id, cardNo: 'C-3003' },
  ]);
  expect((await student.get('/card')).body.cardNoSuffix).toBe('1001');
  expect((await admin.get('/card')).body.cardNoSuffix).toBe('3003');
});

test('exports daily totals by merchant', async () => {
  const { school, admin, chargeCard, refundSpend } = await createCardFixture();
  await chargeCard(1250);
  const { transactionId } = (await chargeCard(800)).body;
  school.setTime('2027-03-02T00:10+08:00');
  await refundSpend(transactionId, 300);
  const [sheet] = await readExcelFile((await admin.get('/card/merchant-totals?month=2027-03')).body);
  expect(sheet.data).toEqual([
    ['Date', 'Merchant', 'Payments', 'Spent', 'Refunded', 'Net'],
    ['2027-03-01', 'North Canteen', 2, 20.5, 0, 20.5],
    ['2027-03-02', 'North Canteen', 0, 0, 3, -3],
  ]);
});

test('audits each administrative operation', async () => {
  const fixture = await createCardFixture({ balanceCents: 0 });
  const { school, student, admin } = fixture;
  const topUpId = (await fixture.topUp(500)).body.id;
  await fixture.refundSpend((await fixture.chargeCard(100)).body.transactionId, 100);
  await fixture.reverseTopUp(topUpId);
  await admin.put(`/cards/${student.id}/number`, { cardNo: 'C-2002' });
  await admin.get('/card/merchant-totals?month=2027-03');
  expect(await listAuditActions(school)).toEqual([
    'cardNumberReplaced',
    'cardSpendRefunded',
    'cardTopUpReversed',
    'cardToppedUp',
    'cardTotalsExported',
  ]);
});

test("audits a view of another user's transactions once in 10 minutes", async () => {
  const { school, student, admin } = await createCardFixture({ balanceCents: 0 });
  for (const time of ['09:00', '09:05', '09:10']) {
    school.setTime(`2027-03-01T${time}+08:00`);
    await admin.get(`/cards/${student.id}/transactions`);
  }
  expect(await listAuditActions(school)).toEqual(['cardTransactionsViewed', 'cardTransactionsViewed']);
});

async function listAdminRouteStatuses(caller, { student, topUp, chargeCard }) {
  const body = { idempotencyKey: 'K1', amountCents: 100, note: 'Correction' };
  const responses = [
    await caller.get(`/cards/${student.id}`),
    await caller.get(`/cards/${student.id}/transactions`),
    await caller.post(`/cards/${student.id}/top-ups`, body),
    await caller.put(`/cards/${student.id}/number`, { cardNo: 'C-2002' }),
    await caller.post(`/card/transactions/${(await chargeCard(100)).body.transactionId}/refunds`, body),
    await caller.post(`/card/transactions/${(await topUp(100)).body.id}/reversal`, body),
  ];
  return responses.map(response => response.status);
}

test.each(['student', 'teacher', 'dormManager'])('refuses the card tools to a %s', async role => {
  const fixture = await createCardFixture();
  const caller = await fixture.school.createUser(role);
  expect(await listAdminRouteStatuses(caller, fixture)).toEqual(Array(6).fill(403));
});

test("hides cards from another school's administrator", async () => {
  const caller = await (await createTestSchool()).createUser('admin');
  expect(await listAdminRouteStatuses(caller, await createCardFixture())).toEqual(Array(6).fill(404));
});
