import type { DomainContract } from './types.ts';

export const oaContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
