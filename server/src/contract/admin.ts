import type { DomainContract } from './types.ts';

export const adminContract = {
  errorStatuses: {},
  notificationKinds: {},
  auditActions: ['userCreated'],
} as const satisfies DomainContract;
