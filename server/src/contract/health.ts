import type { DomainContract } from './types.ts';

export const healthContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
