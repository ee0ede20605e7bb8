import type { ClientErrorStatusCode, ServerErrorStatusCode } from 'hono/utils/http-status';

/** A category is one toggle in the app and one Android channel. `safety` cannot be muted. */
export const NOTIFICATION_CATEGORIES = [
  'safety',
  'bookings',
  'approvals',
  'notices',
  'messages',
  'health',
  'dorm',
  'card',
  'account',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The identifiers that a domain adds to the API. The app has a translation for each one. */
export interface DomainContract {
  errorStatuses: Record<string, ClientErrorStatusCode | ServerErrorStatusCode>;
  notificationKinds: Record<string, NotificationCategory>;
  auditActions: readonly string[];
}
