import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationTarget } from '../../navigation/notificationTargets';
import { useMarkNotificationRead } from '../../services/notifications';
import type { Schema } from '../../types/api';

/** Returns a function that marks a notification as read and opens its subject, or else the inbox. */
export function useOpenNotification(): (notification: Schema<'Notification'>) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();
  return useCallback(
    notification => {
      markRead(notification.id);
      const { name, params } = getNotificationTarget(notification) ?? { name: 'Inbox' };
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation, markRead],
  );
}
