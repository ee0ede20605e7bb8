import type { DomainContract } from './types.ts';

export const commonContract = {
  errorStatuses: {
    UNAUTHENTICATED: 401,
    FORBIDDEN: 403,
    NOT_FOUND: 404,
    ALREADY_DECIDED: 409,
    IDEMPOTENCY_KEY_REUSED: 409,
    NAME_IN_USE: 409,
    PAYLOAD_TOO_LARGE: 413,
    VALIDATION_FAILED: 422,
    RATE_LIMITED: 429,
    INTERNAL_ERROR: 500,
    SERVICE_UNAVAILABLE: 503,
  },
  notificationKinds: {},
  auditActions: [],
} as const satisfies DomainContract;
