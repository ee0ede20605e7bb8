import type { DomainContract } from './types.ts';

export const terminalsContract = {
  errorStatuses: { TERMINAL_UNAVAILABLE: 503 },
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
