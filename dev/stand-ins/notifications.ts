import type { LocalNotification, NotificationData, Notifications } from '../../src/device/notifications';
import { DENIED } from '../../src/device/results';
import { getPreviewCondition } from './conditions';
import { createPreviewPermission } from './permission';

/** The phone's notification tray, for the console and Playwright. */
interface PreviewNotifications {
  displayed: LocalNotification[];
  scheduled: (LocalNotification & { at: Date })[];
  badgeCount: number;
  press(id: string): void;
}

declare global {
  interface Window {
    previewNotifications: PreviewNotifications;
  }
}

const pressListeners = new Set<(data: NotificationData) => void>();

const tray: PreviewNotifications = {
  displayed: [],
  scheduled: [],
  badgeCount: 0,
  press(id) {
    const notification = [...tray.displayed, ...tray.scheduled].find(entry => entry.id === id);
    if (!notification) throw new Error(`No notification has id ${id}`);
    pressListeners.forEach(listener => listener(notification.data));
  },
};
window.previewNotifications = tray;

export const notifications: Notifications = {
  permission: createPreviewPermission('notifications'),
  setChannels: async () => {},
  async display(notification) {
    if (getPreviewCondition('notifications') === 'denied') return DENIED;
    tray.displayed = [...tray.displayed.filter(({ id }) => id !== notification.id), notification];
    return { status: 'accepted' };
  },
  async schedule(notification, at) {
    if (getPreviewCondition('notifications') === 'denied') return DENIED;
    tray.scheduled = [...tray.scheduled.filter(({ id }) => id !== notification.id), { ...notification, at }];
    return { status: 'accepted' };
  },
  async cancelScheduled(id) {
    tray.scheduled = tray.scheduled.filter(entry => entry.id !== id);
  },
  async cancelScheduledByPrefix(idPrefix) {
    tray.scheduled = tray.scheduled.filter(({ id }) => !id.startsWith(idPrefix));
  },
  async cancelAll() {
    Object.assign(tray, { displayed: [], scheduled: [], badgeCount: 0 });
  },
  async setBadgeCount(count) {
    tray.badgeCount = count;
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
