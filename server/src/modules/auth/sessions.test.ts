import { addMinutes } from 'date-fns';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestSchool } from '../../../test/support/test-school.ts';

async function createFixture() {
  const school = await createTestSchool();
  const user = await school.createUser();
  const refreshTokens = refreshToken => school.anonymous.post('/auth/refresh', { refreshToken });
  return { school, user, refreshTokens };
}

test('a refresh returns a new access token that authenticates', async () => {
  const { school, user, refreshTokens } = await createFixture();
  const { body } = await refreshTokens(user.refreshToken);
  expect((await school.createClient(body.accessToken).get('/me')).status).toBe(200);
});

test('a refresh token stays valid when the response to it was lost', async () => {
  const { user, refreshTokens } = await createFixture();
  await refreshTokens(user.refreshToken);
  expect((await refreshTokens(user.refreshToken)).status).toBe(200);
});

test('a refresh token is invalid once its successor is used', async () => {
  const { user, refreshTokens } = await createFixture();
  const successor = await refreshTokens(user.refreshToken);
  await refreshTokens(successor.body.refreshToken);
  expect((await refreshTokens(user.refreshToken)).status).toBe(401);
});

test('an access token expires after 15 minutes of real time', async () => {
  const { user } = await createFixture();
  vi.setSystemTime(addMinutes(new Date(), 15));
  onTestFinished(() => vi.useRealTimers());
  expect((await user.get('/me')).status).toBe(401);
});

test('signing out invalidates both tokens', async () => {
  const { user, refreshTokens } = await createFixture();
  await user.post('/auth/logout');
  expect([(await user.get('/me')).status, (await refreshTokens(user.refreshToken)).status]).toEqual([
    401, 401,
  ]);
});
