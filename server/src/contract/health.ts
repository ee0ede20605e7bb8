import type { DomainContract } from './types.ts';

export const healthContract = {
  errorStatuses: { HEALTH_DATE_CLOSED: 409, REMINDER_TOO_SOON: 409 },
  notificationKinds: { healthReminder: { category: 'health', requiredParams: ['senderName'] } },
  auditActions: ['healthExported'],
} as const satisfies DomainContract;
