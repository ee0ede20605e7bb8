import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';
import { schoolSchema } from '../schools/schemas.ts';
import { ALL_ROLES } from './tables.ts';

export const roleSchema = z.enum(ALL_ROLES).openapi('Role');
export const accountNoSchema = defineTextSchema(32);

export const userSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    accountNo: z.string(),
    role: roleSchema,
    classNames: z.array(z.string()),
  })
  .openapi('UserSummary');
export type UserSummary = z.output<typeof userSummarySchema>;

export const accountSchema = z
  .object({
    user: z.object({ ...userSummarySchema.shape, phoneMasked: z.string().nullable() }),
    school: schoolSchema,
  })
  .openapi('Account');
export type Account = z.output<typeof accountSchema>;
