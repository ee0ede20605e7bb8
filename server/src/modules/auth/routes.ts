import { defineRoute } from '../../http/route.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { activateAccount } from './activation.ts';
import { requestPasswordReset } from './password-resets.ts';
import {
  accountKeySchema,
  activationRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signInResultSchema,
  tokenPairSchema,
} from './schemas.ts';
import { endSession, refreshSession } from './sessions.ts';
import { signIn } from './sign-in.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with a school code, account number and password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: signInRequestSchema,
    response: signInResultSchema,
    handler: (context, { body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: 'activateAccount',
    summary: 'Set a password with an activation code, and sign in',
    method: 'post',
    path: '/auth/activate',
    access: 'public',
    body: activationRequestSchema,
    response: signInResultSchema,
    handler: (context, { body }) => activateAccount(context, body),
  }),
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Ask the administrators for an activation code. The response is the same for any account',
    method: 'post',
    path: '/auth/forgot-password',
    access: 'public',
    body: accountKeySchema,
    handler: (context, { body }) => requestPasswordReset(context, body),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new token pair',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshRequestSchema,
    response: tokenPairSchema,
    handler: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "End the caller's session",
    method: 'post',
    path: '/auth/logout',
    access: ALL_ROLES,
    handler: context => endSession(context, context.actor.sessionId),
  }),
];
