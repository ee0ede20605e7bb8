import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';
import { schoolSchema } from '../schools/schemas.ts';
import { ALL_ROLES } from './tables.ts';

export const roleSchema = z.enum(ALL_ROLES).openapi('Role');
export const accountNoSchema = defineTextSchema(32);
export const userNameSchema = defineTextSchema(80);
export { phoneSchema } from '../schools/schemas.ts';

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

export const userListQuerySchema = pageQuerySchema.extend({
  search: defineTextSchema(80, 0).optional(),
  role: roleSchema.optional(),
  classId: idSchema.optional(),
});
export type UserListQuery = z.output<typeof userListQuerySchema>;
