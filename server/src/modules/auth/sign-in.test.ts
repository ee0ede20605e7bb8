import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { users } from '../users/tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const user = await school.createUser('student', { phone: '13812340142' });
  const signIn = (overrides = {}) =>
    school.anonymous.post('/auth/login', {
      schoolCode: school.code,
      accountNo: user.accountNo,
      password: TEST_PASSWORD,
      ...overrides,
    });
  const failSignIns = async (count, overrides = {}) => {
    const statuses = [];
    while (statuses.length < count) statuses.push((await signIn({ password: 'wrong', ...overrides })).status);
    return statuses;
  };
  return { school, user, signIn, failSignIns };
}

test('returns a token that authenticates the user', async () => {
  const { school, user, signIn } = await createFixture();
  const { body } = await signIn();
  const account = await school.createClient(body.accessToken).get('/me');
  expect(account.body.user.id).toBe(user.id);
});

test('masks the phone number', async () => {
  const { signIn } = await createFixture();
  expect((await signIn()).body.account.user.phoneMasked).toBe('138 **** 0142');
});

test('ignores the case of the school code and spaces around both identifiers', async () => {
  const { school, user, signIn } = await createFixture();
  const response = await signIn({
    schoolCode: ` ${school.code.toLowerCase()} `,
    accountNo: ` ${user.accountNo} `,
  });
  expect(response.status).toBe(200);
});

test.each([
  ['a known account', {}],
  ['an unknown account', { accountNo: 'unknown' }],
  ['an unknown school', { schoolCode: 'UNKNOWN' }],
])('locks %s on the fifth failure', async (_, overrides) => {
  const { failSignIns } = await createFixture();
  expect(await failSignIns(5, overrides)).toEqual([401, 401, 401, 401, 423]);
});

test('refuses the correct password until lockedUntil', async () => {
  const { school, signIn, failSignIns } = await createFixture();
  await failSignIns(5);
  school.setTime('2027-03-01T09:14:59+08:00');
  expect(await signIn()).toMatchObject({ status: 423, body: { lockedUntil: '2027-03-01T01:15:00.000Z' } });
});

test('accepts the correct password once the lockout ends', async () => {
  const { school, signIn, failSignIns } = await createFixture();
  await failSignIns(5);
  school.setTime('2027-03-01T09:15+08:00');
  expect((await signIn()).status).toBe(200);
});

test('restarts the failure count after a lockout ends', async () => {
  const { school, failSignIns } = await createFixture();
  await failSignIns(5);
  school.setTime('2027-03-01T09:15+08:00');
  expect(await failSignIns(5)).toEqual([401, 401, 401, 401, 423]);
});

test('counts concurrent failures', async () => {
  const { signIn } = await createFixture();
  await Promise.all(Array.from({ length: 5 }, () => signIn({ password: 'wrong' })));
  expect((await signIn()).status).toBe(423);
});

test('resets the failure count on success', async () => {
  const { signIn, failSignIns } = await createFixture();
  await failSignIns(4);
  await signIn();
  expect(await failSignIns(4)).toEqual([401, 401, 401, 401]);
});

test('keeps existing sessions during a lockout', async () => {
  const { user, failSignIns } = await createFixture();
  await failSignIns(5);
  expect((await user.get('/me')).status).toBe(200);
});

test('refuses a disabled user', async () => {
  const { school, signIn } = await createFixture();
  const { accountNo } = await school.createUser('student', { status: 'disabled' });
  expect((await signIn({ accountNo })).status).toBe(401);
});

async function isBlockingAnotherQuery(transaction) {
  const { rows } = await transaction.execute(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rows.length > 0;
}

test.each([
  ['the password changes', { passwordHash: 'another hash' }],
  ['the user is disabled', { status: 'disabled' }],
])('refuses a sign-in during which %s', async (_description, change) => {
  const { user, signIn } = await createFixture();
  const { pendingResponse } = await db.transaction(async transaction => {
    await transaction.update(users).set(change).where(eq(users.id, user.id));
    const response = signIn();
    await expect.poll(() => isBlockingAnotherQuery(transaction), { timeout: 10_000 }).toBe(true);
    return { pendingResponse: response };
  });
  expect((await pendingResponse).status).toBe(401);
});
