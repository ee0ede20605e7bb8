import type { DomainContract } from './types.ts';

export const cardContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
