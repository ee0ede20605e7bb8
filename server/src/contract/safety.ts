import type { DomainContract } from './types.ts';

export const safetyContract = {
  errorStatuses: {
    ALERT_RESOLVED: 409,
    ROLL_CALL_IN_PROGRESS: 409,
    ROLL_CALL_ENDED: 409,
    ROLL_CALL_EMPTY: 409,
    ROLL_CALL_ENTRY_CHANGED: 409,
  },
  notificationKinds: {
    alertOpened: 'safety',
    alertEscalated: 'safety',
    helpRequestAcknowledged: 'safety',
    helpRequestWithdrawn: 'safety',
    rollCallStarted: 'safety',
    rollCallPrompt: 'safety',
  },
  auditActions: ['rollCallStarted', 'rollCallEnded'],
} as const satisfies DomainContract;
