import { generateKeyPairSync, sign } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCardFixture } from '../../../test/support/card-fixture.ts';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { db } from '../../../test/support/test-school.ts';
import { alerts } from '../alerts/tables.ts';

async function createFrozenFixture() {
  const fixture = await createCardFixture();
  await fixture.student.post('/card/freeze');
  return fixture;
}

async function lockAccount(user) {
  for (let attempt = 0; attempt < 5; attempt += 1) await user.post('/card/unfreeze', { password: 'wrong' });
}

test('refuses a spend on a frozen card', async () => {
  const { chargeCard, getBalance } = await createFrozenFixture();
  expect(await chargeCard(100)).toMatchObject({ status: 409, body: { code: 'CARD_FROZEN' } });
  expect(await getBalance()).toBe(10_000);
});

test('freezes the card of a user who has never used it', async () => {
  const { admin } = await createCardFixture();
  expect((await admin.post('/card/freeze')).body.status).toBe('frozen');
});

test('counts attempts to use a frozen card on one alert', async () => {
  const { school, student, till, chargeCard } = await createFrozenFixture();
  await Promise.all([chargeCard(100), chargeCard(100)]);
  expect(await db.select().from(alerts).where(eq(alerts.schoolId, school.id))).toMatchObject([
    { kind: 'frozenCardUse', subjectUserId: student.id, zoneId: till.zoneId, details: { attemptCount: 2 } },
  ]);
});

test('notifies the holder of attempts at most once a minute', async () => {
  const { school, chargeCard, listNotificationsOfKind } = await createFrozenFixture();
  await chargeCard(100);
  await chargeCard(100);
  school.setTime('2027-03-01T09:01+08:00');
  await chargeCard(100);
  expect(await listNotificationsOfKind('cardUseBlocked')).toHaveLength(2);
});

test('accepts spends again after unfreezing with the password', async () => {
  const { student, chargeCard } = await createFrozenFixture();
  expect((await student.post('/card/unfreeze', { password: TEST_PASSWORD })).body.status).toBe('active');
  expect((await chargeCard(100)).status).toBe(201);
});

test('unfreezes with a signature from the enrolled biometric key', async () => {
  const { student } = await createFrozenFixture();
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const publicKey = keys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
  await student.put('/me/biometric-key', { password: TEST_PASSWORD, publicKey });
  const { challenge } = (await student.post('/auth/challenges')).body;
  const signature = sign('sha256', Buffer.from(challenge), keys.privateKey).toString('base64');
  expect((await student.post('/card/unfreeze', { challenge, signature })).body.status).toBe('active');
});

test.each([
  ['a wrong password', { password: 'wrong' }, 403],
  ['a flag from the app', { biometricVerified: true }, 422],
])('stays frozen after %s', async (_, body, expectedStatus) => {
  const { student } = await createFrozenFixture();
  expect((await student.post('/card/unfreeze', body)).status).toBe(expectedStatus);
  expect((await student.get('/card')).body.status).toBe('frozen');
});

test('counts wrong passwords towards the sign-in lockout', async () => {
  const { school, student } = await createFrozenFixture();
  await lockAccount(student);
  const credentials = { schoolCode: school.code, accountNo: student.accountNo, password: TEST_PASSWORD };
  expect((await school.anonymous.post('/auth/login', credentials)).status).toBe(423);
});

test('freezes while the account is locked', async () => {
  const { student } = await createCardFixture();
  await lockAccount(student);
  expect((await student.post('/card/freeze')).body.status).toBe('frozen');
});
