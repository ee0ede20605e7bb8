import type { DomainContract } from './types.ts';

export const authContract = {
  errorStatuses: { INVALID_CREDENTIALS: 401, WRONG_PASSWORD: 403, ACCOUNT_LOCKED: 423 },
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
