import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { createSession } from './sessions.ts';

const NEW_PASSWORD = 'a new password';

async function createFixture() {
  const school = await createTestSchool();
  const user = await school.createUser();
  const tablet = school.createClient(
    (await createSession(school.getContext(), user.id, 'Tablet')).accessToken,
  );
  const tabletSessionId = (await tablet.get('/me/sessions')).body.items[0].id;
  const changePassword = (overrides = {}) =>
    user.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...overrides });
  return { school, user, tablet, tabletSessionId, changePassword };
}

test("lists the caller's device first", async () => {
  const { user } = await createFixture();
  expect((await user.get('/me/sessions')).body.items).toMatchObject([
    { deviceName: 'Test phone', isCurrent: true },
    { deviceName: 'Tablet', isCurrent: false },
  ]);
});

test('revoking a device ends its session and closes its socket', async () => {
  const { school, user, tablet, tabletSessionId } = await createFixture();
  await user.delete(`/me/sessions/${tabletSessionId}`);
  expect((await tablet.get('/me')).status).toBe(401);
  expect(school.events.disconnected).toEqual([`session:${tabletSessionId}`]);
});

test("another user's device is not found", async () => {
  const { school, tabletSessionId } = await createFixture();
  const otherUser = await school.createUser();
  expect((await otherUser.delete(`/me/sessions/${tabletSessionId}`)).status).toBe(404);
});

test('the changed password signs in', async () => {
  const { school, user, changePassword } = await createFixture();
  await changePassword();
  const credentials = { schoolCode: school.code, accountNo: user.accountNo, password: NEW_PASSWORD };
  expect((await school.anonymous.post('/auth/login', credentials)).status).toBe(200);
});

test('changing the password signs out only the other devices', async () => {
  const { user, tablet, changePassword } = await createFixture();
  await changePassword();
  expect([(await user.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
});

test('changing the password needs the current one', async () => {
  const { changePassword } = await createFixture();
  expect((await changePassword({ currentPassword: 'wrong' })).body.code).toBe('WRONG_PASSWORD');
});

test('a new password of 7 characters is refused', async () => {
  const { changePassword } = await createFixture();
  expect((await changePassword({ newPassword: '1234567' })).body.fields).toMatchObject([
    { path: 'newPassword' },
  ]);
});
