import type { DomainContract } from './types.ts';

export const notificationsContract = {
  errorStatuses: {},
  notificationKinds: { test: { category: 'account' } },
  auditActions: [],
} as const satisfies DomainContract;
