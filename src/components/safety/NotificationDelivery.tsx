import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../device/DeviceContext';
import { navigationRef } from '../../navigation/navigationRef';
import { getNotificationTarget } from '../../navigation/notificationTargets';
import {
  runInBackground,
  useMarkNotificationRead,
  useUnreadNotificationCount,
} from '../../services/notifications';
import { listNotificationChannels } from '../../services/push/content';
import { catchUpNotifications, receiveNotification } from '../../services/push/delivery';
import { createPushGateway } from '../../services/push/gateway';
import { useRuntime } from '../../services/runtime';
import type { Schema } from '../../types/api';

function useNotificationSetup(): void {
  const { notifications } = useDevice();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    void notifications.setChannels(listNotificationChannels());
  }, [notifications, language]);
  useEffect(() => {
    void notifications.permission.request();
  }, [notifications]);
}

function useLiveNotifications(): void {
  const runtime = useRuntime();
  const markRead = useMarkNotificationRead();

  const handleNotification = useEffectEvent((notification: Schema<'Notification'>): void => {
    const route = navigationRef.current?.getCurrentRoute();
    const target = getNotificationTarget(notification);
    const isInOpenChat =
      notification.category === 'messages' &&
      AppState.currentState !== 'background' &&
      route?.name === target?.name &&
      shallowEqual(route?.params, target?.params);
    if (isInOpenChat) markRead(notification.id);
    else runInBackground(receiveNotification(runtime, notification));
  });
  useEffect(
    () => createPushGateway(runtime).onReceive(notification => handleNotification(notification)),
    [runtime],
  );
}

/** Catches up at launch, on each reconnection, on resume, and whenever the system grants background time. */
function useCatchUp(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const { liveUpdates, device } = runtime;
    const startCatchUp = (): void => runInBackground(catchUpNotifications(runtime));
    startCatchUp();
    void device.backgroundFetch.start(() => catchUpNotifications(runtime));
    const unsubscribeSocket = liveUpdates.onConnect(startCatchUp);
    const subscription = AppState.addEventListener('change', status => status === 'active' && startCatchUp());
    return () => {
      subscription.remove();
      unsubscribeSocket();
      // Android also unmounts the app when it closes the activity. Only a sign-out stops the background task.
      if (!runtime.store.getState().session.account) void device.backgroundFetch.stop();
    };
  }, [runtime]);
}

function useAppBadge(): void {
  const { notifications } = useDevice();
  const unreadCount = useUnreadNotificationCount();
  useEffect(() => {
    if (unreadCount !== undefined) void notifications.setBadgeCount(unreadCount);
  }, [notifications, unreadCount]);
}

/** Connects the signed-in user's notifications to the phone. It also runs while the app is locked. */
export function NotificationDelivery(): null {
  useNotificationSetup();
  useLiveNotifications();
  useCatchUp();
  useAppBadge();
  return null;
}
