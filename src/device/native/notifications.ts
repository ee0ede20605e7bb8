import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, NotificationResult, Notifications } from '../notifications';
import { createFailure, DENIED } from '../results';
import { logFailure } from './failures';
import { createNotificationPresses } from './notificationPresses';
import { notificationPermission } from './permissions';

function buildNativeNotification({ channelId, ...content }: LocalNotification): Notification {
  return {
    ...content,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channelId },
  };
}

async function cancelScheduledByPrefix(idPrefix: string): Promise<void> {
  const ids = (await notifee.getTriggerNotificationIds()).filter(id => id.startsWith(idPrefix));
  if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
}

export function createNotifications(): Notifications {
  const presses = createNotificationPresses();

  async function postNotification(
    notification: LocalNotification,
    post: (nativeNotification: Notification) => Promise<string>,
  ): Promise<NotificationResult> {
    if ((await notificationPermission.getStatus()) !== 'granted') return DENIED;
    try {
      presses.resetDeduplication(notification.id);
      await post(buildNativeNotification(notification));
      return { status: 'accepted' };
    } catch (error) {
      return createFailure(error);
    }
  }

  return {
    permission: notificationPermission,
    setChannels: channels =>
      notifee
        .createChannels(
          channels.map(({ id, name, isUrgent }) => ({
            id,
            name,
            importance: isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
            visibility: AndroidVisibility.PRIVATE,
            sound: 'default',
          })),
        )
        .catch(logFailure),
    display: notification => postNotification(notification, native => notifee.displayNotification(native)),
    schedule: (notification, at) =>
      postNotification(notification, native =>
        notifee.createTriggerNotification(native, {
          type: TriggerType.TIMESTAMP,
          timestamp: at.getTime(),
          // Inexact, because Android 14 denies exact alarms by default; unlike WorkManager, it fires in Doze.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        }),
      ),
    cancelScheduled: id => notifee.cancelTriggerNotification(id).catch(logFailure),
    cancelScheduledByPrefix: idPrefix => cancelScheduledByPrefix(idPrefix).catch(logFailure),
    async cancelAll() {
      await Promise.all([notifee.cancelAllNotifications(), notifee.setBadgeCount(0)]).catch(logFailure);
    },
    setBadgeCount: count => notifee.setBadgeCount(count).catch(logFailure),
    subscribeToPresses: presses.subscribe,
  };
}
