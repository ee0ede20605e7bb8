import type { Permission } from './permission';
import type { Denied, Failed } from './results';

/** One per notification category. Android lists `name` in Settings. */
export interface NotificationChannel {
  id: string;
  name: string;
  isUrgent: boolean;
}

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification with the same id is replaced. */
  id: string;
  channelId: string;
  title: string;
  body?: string;
  /** Passed to `subscribeToPresses` listeners. */
  data: NotificationData;
}

export type NotificationResult = { status: 'accepted' } | Denied | Failed;

/**
 * Notifications are private on Android's lock screen. iOS follows the user's preview setting, so
 * `title` and `body` must hold no health or location detail. The methods without a result never reject.
 */
export interface Notifications {
  permission: Permission;
  /** Call before `display` or `schedule`, and again when the language changes. */
  setChannels(channels: NotificationChannel[]): Promise<void>;
  display(notification: LocalNotification): Promise<NotificationResult>;
  /** Delivery is inexact on Android. iOS keeps at most 64 scheduled notifications. */
  schedule(notification: LocalNotification, at: Date): Promise<NotificationResult>;
  cancelScheduled(id: string): Promise<void>;
  cancelScheduledByPrefix(idPrefix: string): Promise<void>;
  /** Removes displayed and scheduled notifications, and the badge. */
  cancelAll(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /**
   * A press with no listener, such as the one that launched the app, is delivered once to the next
   * listener. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): () => void;
}
