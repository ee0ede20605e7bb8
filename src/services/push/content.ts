import i18next from 'i18next';
import type { NotificationChannel } from '../../device/notifications';
import type { Schema } from '../../types/api';

export type NotificationCategory = Schema<'NotificationCategory'>;

export const NOTIFICATION_CATEGORIES: NotificationCategory[] = [
  'safety',
  'notices',
  'messages',
  'bookings',
  'approvals',
  'health',
  'dorm',
  'card',
  'account',
];

export function listNotificationChannels(): NotificationChannel[] {
  return NOTIFICATION_CATEGORIES.map(category => ({
    id: category,
    name: i18next.t(`notifications.categories.${category}.name`),
    isUrgent: category === 'safety',
  }));
}

/** A `context` param selects a variant of the text. A kind from a newer server gets a generic title. */
export function getNotificationText({ kind, params }: Pick<Schema<'Notification'>, 'kind' | 'params'>): {
  title: string;
  body: string;
} {
  return {
    title: i18next.t(`notificationKinds.${kind}.title`, {
      defaultValue: i18next.t('notifications.genericTitle'),
      ...params,
    }),
    body: i18next.t(`notificationKinds.${kind}.body`, { defaultValue: '', ...params }),
  };
}
