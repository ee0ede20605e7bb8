import type { DomainContract } from './types.ts';

export const dormContract = {
  errorStatuses: {
    DORM_NO_BED: 409,
    DORM_WRONG_BUILDING: 409,
    DORM_CHECK_IN_CLOSED: 409,
    DORM_MARKING_CLOSED: 409,
    DORM_BED_OCCUPIED: 409,
    DORM_BUILDING_IN_USE: 409,
    DORM_START_DATE_IN_PAST: 409,
  },
  notificationKinds: { dormStudentsAbsent: { category: 'dorm', requiredParams: ['count', 'date'] } },
  auditActions: [
    'dormBuildingCreated',
    'dormBuildingUpdated',
    'dormBuildingDeleted',
    'dormRoomCreated',
    'dormRoomUpdated',
    'dormRoomDeleted',
    'dormBedAssigned',
    'dormBedVacated',
  ],
} as const satisfies DomainContract;
