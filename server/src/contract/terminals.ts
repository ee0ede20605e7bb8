import type { DomainContract } from './types.ts';

export const terminalsContract = {
  errorStatuses: {
    CHECK_IN_CODE_EXPIRED: 409,
    PAIRING_CODE_INVALID: 409,
    TERMINAL_HAS_NO_CHECK_IN: 409,
    TERMINAL_NOT_PAIRABLE: 409,
    TERMINAL_RETIRED: 409,
    TERMINAL_ROOM_IN_USE: 409,
    TERMINAL_UNAVAILABLE: 503,
  },
  notificationKinds: {},
  auditActions: [
    'terminalRegistered',
    'terminalUpdated',
    'terminalKeyRotated',
    'terminalPairingCodeIssued',
    'terminalPaired',
    'terminalRetired',
  ],
} as const satisfies DomainContract;
