import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { FAKE_PASSWORD, Refusal } from './core';

export const FAKE_ACTIVATION_CODE = '7K2M-9QXD-4HTA';

export function registerAuthRoutes(server) {
  server.refreshTokens = new Map();
  const getAccount = (user): Schema<'Account'> => ({ user, school: server.school });

  server.createSession = (user): Schema<'SignInResult'> => {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    server.accessTokens.set(accessToken, user);
    server.refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken, account: getAccount(user) };
  };

  const signIn = ({ body }) => {
    const user = server.users.find(({ accountNo }) => accountNo === body.accountNo);
    if (!user || body.password !== FAKE_PASSWORD) throw new Refusal(401, 'INVALID_CREDENTIALS');
    return server.createSession(user);
  };

  const refreshSession = ({ body }): Schema<'TokenPair'> => {
    const user = server.refreshTokens.get(body.refreshToken);
    if (!user) throw new Refusal(401, 'UNAUTHENTICATED');
    server.refreshTokens.delete(body.refreshToken);
    const { accessToken, refreshToken } = server.createSession(user);
    return { accessToken, refreshToken };
  };

  const activateAccount = ({ body }) => {
    const user = server.users.find(({ accountNo }) => accountNo === body.accountNo);
    if (!user || body.activationCode !== FAKE_ACTIVATION_CODE)
      throw new Refusal(401, 'INVALID_ACTIVATION_CODE');
    return server.createSession(user);
  };

  server.passwordResetRequests = [];
  server.requestPasswordReset = user => {
    const request: Schema<'PasswordResetRequest'> = { user, requestedAt: server.now.toISOString() };
    server.passwordResetRequests.push(request);
  };
  const requestPasswordReset = ({ body }) =>
    server.users.filter(({ accountNo }) => accountNo === body.accountNo).forEach(server.requestPasswordReset);

  server.route('POST', '/auth/activate', activateAccount, { isPublic: true });
  server.route('POST', '/auth/forgot-password', requestPasswordReset, { isPublic: true });
  server.route('POST', '/auth/login', signIn, { isPublic: true });
  server.route('POST', '/auth/refresh', refreshSession, { isPublic: true });
  server.route('POST', '/auth/logout', ({ token }) => void server.accessTokens.delete(token));
  server.route('GET', '/me', ({ user }) => getAccount(user));
}
