import type { DomainContract } from './types.ts';

export const safetyContract = {
  errorStatuses: {},
  notificationKinds: { alertOpened: 'safety' },
  auditActions: [],
} as const satisfies DomainContract;
