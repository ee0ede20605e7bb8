import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { NotificationData } from '../../device/notifications';
import { useOpenNotification } from './useOpenNotification';

/** Opens the subject of a tapped notification, or the link of a tapped reminder. */
export function useNotificationPresses(): void {
  const { notifications } = useDevice();
  const openNotification = useOpenNotification();
  const openLink = useLinkTo();
  // The press that launched the app arrives before the navigator is ready. State defers it by one commit.
  const [press, setPress] = useState<NotificationData | null>(null);
  useEffect(() => notifications.subscribeToPresses(data => setPress({ ...data })), [notifications]);

  const openPress = useEffectEvent(({ link, notification }: NotificationData): void => {
    if (link) openLink(`/${link}`);
    else if (notification) openNotification(JSON.parse(notification));
  });
  useEffect(() => {
    if (press) openPress(press);
  }, [press]);
}
