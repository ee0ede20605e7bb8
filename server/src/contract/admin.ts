import type { DomainContract } from './types.ts';

export const adminContract = {
  errorStatuses: {
    ACCOUNT_NO_IN_USE: 409,
    LAST_ADMIN: 409,
    USER_DISABLED: 409,
    CLASS_NOT_EMPTY: 409,
    CLOSURE_OVERLAP: 409,
    CLOSURE_LIMIT_EXCEEDED: 409,
  },
  notificationKinds: {},
  auditActions: [
    'schoolCreated',
    'schoolUpdated',
    'closureCreated',
    'closureDeleted',
    'userCreated',
    'userUpdated',
    'userRoleChanged',
    'userDisabled',
    'userEnabled',
    'userUnlocked',
    'activationCodeIssued',
    'classActivationCodesIssued',
    'passwordResetDismissed',
    'classCreated',
    'classUpdated',
    'classDeleted',
    'classMemberAdded',
    'classMemberRemoved',
  ],
} as const satisfies DomainContract;
