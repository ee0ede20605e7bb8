import type { DomainContract } from './types.ts';

export const messagesContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
