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
    oaApprovalRequested: { category: 'approvals', requiredParams: ['name'] },
    oaStepApproved: { category: 'approvals', requiredParams: ['name'] },
    oaApproved: { category: 'approvals', requiredParams: ['name'] },
    oaRejected: { category: 'approvals', requiredParams: ['name'] },
    oaLeaveFiled: { category: 'approvals', requiredParams: ['name'] },
  },
  auditActions: [],
} as const satisfies DomainContract;
