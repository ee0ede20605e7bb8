import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { schoolCodeSchema } from '../schools/schemas.ts';
import { accountNoSchema, accountSchema } from '../users/schemas.ts';

export const passwordSchema = z.string().min(1).max(128);

const newPasswordSchema = passwordSchema.min(8);

export const accountKeySchema = z.object({ schoolCode: schoolCodeSchema, accountNo: accountNoSchema });
export type AccountKey = z.output<typeof accountKeySchema>;

export const signInRequestSchema = accountKeySchema.extend({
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

export const activationRequestSchema = signInRequestSchema.extend({
  activationCode: defineTextSchema(40),
  password: newPasswordSchema,
});
export type ActivationRequest = z.output<typeof activationRequestSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const identityProofSchema = z
  .union([
    z.object({ password: passwordSchema }),
    z.object({
      challenge: z.string().regex(/^[\w-]{1,64}$/),
      signature: z.string().max(1000).describe('Base64 RSASSA-PKCS1-v1_5 SHA-256 signature of `challenge`.'),
    }),
  ])
  .openapi('IdentityProof');
export type IdentityProof = z.output<typeof identityProofSchema>;

export const biometricEnrolmentSchema = z.object({
  password: passwordSchema,
  publicKey: z
    .string()
    .max(1000)
    .describe('Base64 DER SubjectPublicKeyInfo of an RSA key, 2048 bits or more.'),
});

export const challengeSchema = z.object({ challenge: z.string() });

export const deviceSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    isCurrent: z.boolean(),
    hasBiometricKey: z.boolean(),
    signedInAt: timestampSchema,
    lastActiveAt: timestampSchema.describe('The last token refresh, so accurate to 15 minutes.'),
  })
  .openapi('DeviceSession');
export type DeviceSession = z.output<typeof deviceSessionSchema>;
