import type { DomainContract } from './types.ts';

export const rosterImportContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
