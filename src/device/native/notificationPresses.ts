import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, Notifications } from '../notifications';
import { logFailure } from './failures';

export interface NotificationPresses {
  subscribe: Notifications['subscribeToPresses'];
  /** Call when a notification is posted, so that pressing a reused id is not taken for a duplicate. */
  resetDeduplication(id: string): void;
}

function readData(notification: Notification): NotificationData {
  const entries = Object.entries(notification.data ?? {});
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}

export function createNotificationPresses(): NotificationPresses {
  const listeners = new Set<(data: NotificationData) => void>();
  let undeliveredPress: NotificationData | undefined;
  let lastPressedId: string | undefined;
  // iOS reports the press that launched the app as an event.
  let shouldReadLaunchPress = Platform.OS === 'android';

  function deliverPress(notification: Notification | undefined): void {
    // Android can report the press that launched the app both as an event and as the initial notification.
    if (!notification || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    const data = readData(notification);
    if (listeners.size === 0) undeliveredPress = data;
    listeners.forEach(listener => listener(data));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredPress) listener(undeliveredPress);
      undeliveredPress = undefined;
      if (shouldReadLaunchPress) {
        shouldReadLaunchPress = false;
        notifee.getInitialNotification().then(initial => deliverPress(initial?.notification), logFailure);
      }
      return () => listeners.delete(listener);
    },
    resetDeduplication(id) {
      if (id === lastPressedId) lastPressedId = undefined;
    },
  };
}
