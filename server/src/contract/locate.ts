import type { DomainContract } from './types.ts';

export const locateContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
