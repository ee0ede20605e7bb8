import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { activationCodes } from './tables.ts';

const NEW_PASSWORD = 'a new password';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const user = await school.createUser();
  const account = { schoolCode: school.code, accountNo: user.accountNo };
  const issueCode = async () => (await admin.post(`/admin/users/${user.id}/activation-code`)).body.code;
  const code = await issueCode();
  const activate = (overrides = {}) =>
    school.anonymous.post('/auth/activate', {
      ...account,
      activationCode: code,
      password: NEW_PASSWORD,
      ...overrides,
    });
  const signIn = password => school.anonymous.post('/auth/login', { ...account, password });
  return { school, admin, user, code, issueCode, activate, signIn };
}

test('a code is 12 base-32 characters in three groups', async () => {
  const { code } = await createFixture();
  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
});

test('a code is not stored in plain text', async () => {
  const { user, code } = await createFixture();
  const rows = await db.select().from(activationCodes).where(eq(activationCodes.userId, user.id));
  expect(JSON.stringify(rows).replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('activation signs the user in', async () => {
  const { school, user, activate } = await createFixture();
  const { body } = await activate();
  expect((await school.createClient(body.accessToken).get('/me')).body.user.id).toBe(user.id);
});

test('activation replaces the password', async () => {
  const { activate, signIn } = await createFixture();
  await activate();
  expect([(await signIn(TEST_PASSWORD)).status, (await signIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
});

test('activation ends the other sessions and closes their sockets', async () => {
  const { school, user, activate } = await createFixture();
  await activate();
  expect((await user.get('/me')).status).toBe(401);
  expect(school.events.disconnected).toEqual([`user:${user.id}`]);
});

test('activation ends a lockout', async () => {
  const { activate, signIn } = await createFixture();
  await Promise.all(Array.from({ length: 5 }, () => signIn('wrong')));
  await activate();
  expect((await signIn(NEW_PASSWORD)).status).toBe(200);
});

test('a code is accepted in lower case, with spaces and look-alike letters', async () => {
  const { code, activate } = await createFixture();
  const activationCode = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  expect((await activate({ activationCode })).status).toBe(200);
});

test('of two concurrent activations with one code, one succeeds', async () => {
  const { activate } = await createFixture();
  const responses = await Promise.all([activate(), activate()]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
});

test.each([
  ['2027-03-15T08:59+08:00', 200],
  ['2027-03-15T09:00+08:00', 401],
])('at %s a code issued on 1 March at 09:00 gets %i', async (time, expectedStatus) => {
  const { school, activate } = await createFixture();
  school.setTime(time);
  expect((await activate()).status).toBe(expectedStatus);
});

test('reissuing voids the previous code', async () => {
  const { issueCode, activate } = await createFixture();
  await issueCode();
  expect((await activate()).body.code).toBe('INVALID_ACTIVATION_CODE');
});

test("a code does not activate another user's account", async () => {
  const { admin, activate } = await createFixture();
  expect((await activate({ accountNo: admin.accountNo })).body.code).toBe('INVALID_ACTIVATION_CODE');
});

test('a password of 7 characters is refused without spending the code', async () => {
  const { activate } = await createFixture();
  expect([(await activate({ password: '1234567' })).status, (await activate()).status]).toEqual([422, 200]);
});

test('a code issued before the user was disabled stays void after enabling', async () => {
  const { admin, user, activate } = await createFixture();
  await admin.post(`/admin/users/${user.id}/disable`);
  await admin.post(`/admin/users/${user.id}/enable`);
  expect((await activate()).body.code).toBe('INVALID_ACTIVATION_CODE');
});

test.each([
  ['a known account', {}],
  ['an unknown account', { accountNo: 'unknown' }],
])('the eleventh attempt on %s is rate-limited', async (_, overrides) => {
  const { activate } = await createFixture();
  await Promise.all(Array.from({ length: 10 }, () => activate({ activationCode: 'wrong', ...overrides })));
  expect((await activate(overrides)).body.code).toBe('RATE_LIMITED');
});
