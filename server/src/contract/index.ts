import { adminContract } from './admin.ts';
import { authContract } from './auth.ts';
import { bookingsContract } from './bookings.ts';
import { cardContract } from './card.ts';
import { commonContract } from './common.ts';
import { dormContract } from './dorm.ts';
import { healthContract } from './health.ts';
import { locateContract } from './locate.ts';
import { messagesContract } from './messages.ts';
import { notificationsContract } from './notifications.ts';
import { oaContract } from './oa.ts';
import { rosterImportContract } from './roster-import.ts';
import { safetyContract } from './safety.ts';
import { terminalsContract } from './terminals.ts';

export const ERROR_STATUSES = {
  ...adminContract.errorStatuses,
  ...authContract.errorStatuses,
  ...bookingsContract.errorStatuses,
  ...cardContract.errorStatuses,
  ...commonContract.errorStatuses,
  ...dormContract.errorStatuses,
  ...healthContract.errorStatuses,
  ...locateContract.errorStatuses,
  ...messagesContract.errorStatuses,
  ...notificationsContract.errorStatuses,
  ...oaContract.errorStatuses,
  ...rosterImportContract.errorStatuses,
  ...safetyContract.errorStatuses,
  ...terminalsContract.errorStatuses,
};
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const NOTIFICATION_KINDS = {
  ...adminContract.notificationKinds,
  ...authContract.notificationKinds,
  ...bookingsContract.notificationKinds,
  ...cardContract.notificationKinds,
  ...commonContract.notificationKinds,
  ...dormContract.notificationKinds,
  ...healthContract.notificationKinds,
  ...locateContract.notificationKinds,
  ...messagesContract.notificationKinds,
  ...notificationsContract.notificationKinds,
  ...oaContract.notificationKinds,
  ...rosterImportContract.notificationKinds,
  ...safetyContract.notificationKinds,
  ...terminalsContract.notificationKinds,
};
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

export const AUDIT_ACTIONS = [
  ...adminContract.auditActions,
  ...authContract.auditActions,
  ...bookingsContract.auditActions,
  ...cardContract.auditActions,
  ...commonContract.auditActions,
  ...dormContract.auditActions,
  ...healthContract.auditActions,
  ...locateContract.auditActions,
  ...messagesContract.auditActions,
  ...notificationsContract.auditActions,
  ...oaContract.auditActions,
  ...rosterImportContract.auditActions,
  ...safetyContract.auditActions,
  ...terminalsContract.auditActions,
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
