import type { DomainContract } from './types.ts';

export const rosterImportContract = {
  errorStatuses: {
    ROSTER_HAS_ERRORS: 409,
    ROSTER_NOT_APPLIED: 409,
    ROSTER_PREVIEW_STALE: 409,
    ROSTER_TOO_MANY_ROWS: 413,
    ROSTER_UNPACKED_TOO_LARGE: 413,
    ROSTER_EMPTY: 422,
    ROSTER_ENCODING_INVALID: 422,
    ROSTER_HEADER_MISSING: 422,
    ROSTER_UNREADABLE: 422,
  },
  notificationKinds: {},
  auditActions: ['rosterImported', 'rosterActivationCodesIssued'],
} as const satisfies DomainContract;
