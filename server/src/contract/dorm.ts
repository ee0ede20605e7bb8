import type { DomainContract } from './types.ts';

export const dormContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
