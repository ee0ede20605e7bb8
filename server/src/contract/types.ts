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

export interface NotificationDefinition {
  category: NotificationCategory;
  /** The params that every notification of the kind has. The app's texts can use them as variables. */
  requiredParams?: readonly string[];
  /** The params that only some have. Only a text variant, which the `context` param selects, can use them. */
  optionalParams?: readonly string[];
}

/** The identifiers that a domain adds to the API. The app has a translation for each one. */
export interface DomainContract {
  errorStatuses: Record<string, ClientErrorStatusCode | ServerErrorStatusCode>;
  notificationKinds: Record<string, NotificationDefinition>;
  auditActions: readonly string[];
}
