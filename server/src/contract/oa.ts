import type { DomainContract } from './types.ts';

export const oaContract = {
  errorStatuses: {
    OA_LEAVE_OVERLAP: 409,
    OA_NO_APPROVER: 409,
    OA_PERIOD_TOO_LONG: 422,
    OA_LEAVE_NOT_CANCELLABLE: 409,
    OA_LEAVE_NOT_IN_PROGRESS: 409,
  },
  notificationKinds: {
    oaApprovalRequested: 'approvals',
    oaStepApproved: 'approvals',
    oaApproved: 'approvals',
    oaRejected: 'approvals',
    oaLeaveFiled: 'approvals',
  },
  auditActions: [],
} as const satisfies DomainContract;
