import type { DomainContract } from './types.ts';

export const bookingsContract = {
  errorStatuses: {
    SLOT_CONFLICT: 409,
    SLOT_IN_PAST: 409,
    BOOKING_TOO_FAR_AHEAD: 409,
    BOOKING_LIMIT_EXCEEDED: 409,
    BOOKING_TIME_CONFLICT: 409,
    BOOKING_NOT_CANCELLABLE: 409,
    ROOM_CLOSED: 409,
  },
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
