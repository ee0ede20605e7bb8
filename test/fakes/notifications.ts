import { createFakePermission } from './permission';

/** Records notifications in `displayed` and `scheduled`; `press(data)` simulates a tap. */
export function createFakeNotifications() {
  const listeners = new Set();
  const pendingPresses = [];
  const permission = createFakePermission();
  const excludeId = (entries, id) => entries.filter(entry => entry.id !== id);

  const notifications = {
    permission,
    channels: [],
    displayed: [],
    scheduled: [],
    badgeCount: 0,
    setChannels: async channels => void (notifications.channels = channels),
    display: jest.fn(async notification => {
      if (permission.status !== 'granted') return { status: 'denied' };
      notifications.displayed = [...excludeId(notifications.displayed, notification.id), notification];
      return { status: 'accepted' };
    }),
    schedule: jest.fn(async (notification, at) => {
      if (permission.status !== 'granted') return { status: 'denied' };
      notifications.scheduled = [
        ...excludeId(notifications.scheduled, notification.id),
        { ...notification, at },
      ];
      return { status: 'accepted' };
    }),
    async cancelScheduled(id) {
      notifications.scheduled = excludeId(notifications.scheduled, id);
    },
    async cancelScheduledByPrefix(idPrefix) {
      notifications.scheduled = notifications.scheduled.filter(({ id }) => !id.startsWith(idPrefix));
    },
    async cancelAll() {
      Object.assign(notifications, { displayed: [], scheduled: [], badgeCount: 0 });
    },
    setBadgeCount: async count => void (notifications.badgeCount = count),
    subscribeToPresses(listener) {
      listeners.add(listener);
      pendingPresses.splice(0).forEach(data => listener(data));
      return () => listeners.delete(listener);
    },
    /** Before the app has rendered, this is the press that launches it. */
    press(data) {
      if (listeners.size === 0) pendingPresses.push(data);
      listeners.forEach(listener => listener(data));
    },
  };
  return notifications;
}
