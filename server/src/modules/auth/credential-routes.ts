import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { createChallenge, removeBiometricKey, storeBiometricKey } from './biometrics.ts';
import { changePassword } from './change-password.ts';
import { listDeviceSessions, revokeDeviceSession } from './devices.ts';
import { confirmIdentity } from './identity.ts';
import {
  biometricEnrolmentSchema,
  challengeSchema,
  deviceSessionSchema,
  identityProofSchema,
  passwordChangeSchema,
} from './schemas.ts';

export const credentialRoutes = [
  defineRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password and end their other sessions",
    method: 'put',
    path: '/me/password',
    access: ALL_ROLES,
    body: passwordChangeSchema,
    handler: (context, { body }) => changePassword(context, body),
  }),
  defineRoute({
    operationId: 'listDeviceSessions',
    summary: "List the caller's signed-in devices",
    method: 'get',
    path: '/me/sessions',
    access: ALL_ROLES,
    response: z.object({ items: z.array(deviceSessionSchema) }),
    handler: async context => ({ items: await listDeviceSessions(context) }),
  }),
  defineRoute({
    operationId: 'revokeDeviceSession',
    summary: "Sign one of the caller's devices out",
    method: 'delete',
    path: '/me/sessions/{id}',
    access: ALL_ROLES,
    params: idParamsSchema,
    handler: (context, { params }) => revokeDeviceSession(context, params.id),
  }),
  defineRoute({
    operationId: 'enrolBiometricKey',
    summary: "Enrol a biometric key for the caller's session",
    method: 'put',
    path: '/me/biometric-key',
    access: ALL_ROLES,
    body: biometricEnrolmentSchema,
    handler: async (context, { body }) => {
      await confirmIdentity(context, { password: body.password });
      await storeBiometricKey(context, body.publicKey);
    },
  }),
  defineRoute({
    operationId: 'removeBiometricKey',
    summary: "Remove the biometric key of the caller's session",
    method: 'delete',
    path: '/me/biometric-key',
    access: ALL_ROLES,
    handler: context => removeBiometricKey(context),
  }),
  defineRoute({
    operationId: 'createChallenge',
    summary: 'Create a single-use challenge for a biometric signature',
    method: 'post',
    path: '/auth/challenges',
    access: ALL_ROLES,
    response: challengeSchema,
    status: 201,
    handler: context => createChallenge(context),
  }),
  defineRoute({
    operationId: 'confirmIdentity',
    summary: "Check the caller's password or biometric signature",
    method: 'post',
    path: '/auth/confirm-identity',
    access: ALL_ROLES,
    body: identityProofSchema,
    handler: (context, { body }) => confirmIdentity(context, body),
  }),
];
