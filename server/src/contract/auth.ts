import type { DomainContract } from './types.ts';

export const authContract = {
  errorStatuses: {
    INVALID_CREDENTIALS: 401,
    INVALID_ACTIVATION_CODE: 401,
    WRONG_PASSWORD: 403,
    BIOMETRIC_PROOF_INVALID: 403,
    BIOMETRIC_NOT_ENROLLED: 409,
    ACCOUNT_LOCKED: 423,
  },
  notificationKinds: { passwordResetRequested: { category: 'account', requiredParams: ['name'] } },
  auditActions: [],
} as const satisfies DomainContract;
