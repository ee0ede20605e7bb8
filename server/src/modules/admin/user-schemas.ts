import { z } from '@hono/zod-openapi';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import {
  accountNoSchema,
  phoneSchema,
  roleSchema,
  userListQuerySchema,
  userNameSchema,
  userSummarySchema,
} from '../users/schemas.ts';

const MAX_CLASSES_PER_USER = 100;

const accountStatusSchema = z.enum(['active', 'notActivated', 'locked', 'disabled']).openapi('AccountStatus');
export type AccountStatus = z.output<typeof accountStatusSchema>;

export const adminUserListQuerySchema = userListQuerySchema.extend({
  status: accountStatusSchema.optional(),
});
export type AdminUserListQuery = z.output<typeof adminUserListQuerySchema>;

export const adminUserSchema = z
  .object({ ...userSummarySchema.shape, status: accountStatusSchema })
  .openapi('AdminUser');
export type AdminUser = z.output<typeof adminUserSchema>;

export const adminUserDetailSchema = z
  .object({
    ...adminUserSchema.shape,
    classIds: z.array(idSchema),
    phoneMasked: z.string().nullable(),
    lockedUntil: timestampSchema.nullable(),
    activationCodeExpiresAt: timestampSchema.nullable(),
    passwordResetRequestedAt: timestampSchema.nullable(),
    isLastAdmin: z.boolean().describe('The last administrator cannot be disabled or given another role.'),
  })
  .openapi('AdminUserDetail');
export type AdminUserDetail = z.output<typeof adminUserDetailSchema>;

const userFieldsSchema = z.object({
  accountNo: accountNoSchema,
  name: userNameSchema,
  role: roleSchema,
  phone: phoneSchema.nullable(),
  classIds: z.array(idSchema).max(MAX_CLASSES_PER_USER),
});

export const userCreationSchema = userFieldsSchema.partial({ phone: true, classIds: true });
export type UserCreation = z.output<typeof userCreationSchema>;

export const userUpdateSchema = userFieldsSchema.partial().describe('An omitted field keeps its value.');
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const activationCodeSchema = z
  .object({ userId: idSchema, code: z.string(), expiresAt: timestampSchema })
  .openapi('ActivationCode');

export const passwordResetRequestSchema = z
  .object({ user: userSummarySchema, requestedAt: timestampSchema })
  .openapi('PasswordResetRequest');
export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;
