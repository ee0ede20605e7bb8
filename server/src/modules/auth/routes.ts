import { defineRoute } from '../../http/route.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { refreshRequestSchema, signInRequestSchema, signInResultSchema, tokenPairSchema } from './schemas.ts';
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
