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
    alertOpened: { category: 'safety', optionalParams: ['context', 'name'] },
    alertEscalated: { category: 'safety', optionalParams: ['context', 'name'] },
    helpRequestAcknowledged: { category: 'safety', requiredParams: ['name'] },
    helpRequestWithdrawn: { category: 'safety', requiredParams: ['name'] },
    rollCallStarted: { category: 'safety', requiredParams: ['context'] },
    rollCallPrompt: { category: 'safety', requiredParams: ['context'] },
  },
  auditActions: ['rollCallStarted', 'rollCallEnded'],
} as const satisfies DomainContract;
