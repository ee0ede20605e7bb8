import type { DomainContract } from './types.ts';

export const locateContract = {
  errorStatuses: { ZONE_IN_USE: 409, ZONE_LIMIT_EXCEEDED: 409 },
  notificationKinds: {},
  auditActions: ['locationViewed', 'zoneCreated', 'zoneUpdated', 'zoneDeleted'],
} as const satisfies DomainContract;
