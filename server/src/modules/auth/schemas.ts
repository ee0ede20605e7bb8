import { z } from '@hono/zod-openapi';
import { defineTextSchema } from '../../http/schemas.ts';
import { schoolCodeSchema } from '../schools/schemas.ts';
import { accountNoSchema, accountSchema } from '../users/schemas.ts';

export const passwordSchema = z.string().min(1).max(128);

export const signInRequestSchema = z.object({
  schoolCode: schoolCodeSchema,
  accountNo: accountNoSchema,
  password: passwordSchema,
  deviceName: defineTextSchema(80).default('Unknown device'),
});
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .openapi('TokenPair');
export type TokenPair = z.output<typeof tokenPairSchema>;

export const signInResultSchema = z
  .object({ ...tokenPairSchema.shape, account: accountSchema })
  .openapi('SignInResult');
export type SignInResult = z.output<typeof signInResultSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(128) });
