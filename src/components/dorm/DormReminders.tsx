import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../services/account';
import { useDormReminders } from '../../services/dorm';
import { useAppSelector } from '../../store';
import { useFormatters } from '../../utils/useFormatters';
import { useIsAppActive } from '../../utils/useIsAppActive';

const REMINDER_ID_PREFIX = 'dorm:';

/** Schedules the week's local reminders: to check in for a resident, and to review the roster for a manager. */
export function DormReminders(): null {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { formatTime, getNow } = useFormatters();
  const { role } = useAccount().user;
  const isAppActive = useIsAppActive();
  const isMuted = useAppSelector(state => state.preferences.mutedCategories.includes('dorm'));
  const isEnabled = !isMuted && (role === 'student' || role === 'dormManager');
  const reminders = useDormReminders(isEnabled).data?.items;

  // A return to the app schedules again, because permission may have been granted meanwhile.
  useEffect(() => {
    if (isEnabled && !reminders) return undefined;
    const audience = role === 'student' ? 'student' : 'dormManager';
    let isOutdated = false;

    async function replaceReminders(): Promise<void> {
      await notifications.cancelScheduledByPrefix(REMINDER_ID_PREFIX);
      for (const { date, remindAt, closesAt } of isEnabled && reminders ? reminders : []) {
        if (isOutdated) return;
        const reminder = {
          id: REMINDER_ID_PREFIX + date,
          channelId: 'dorm',
          title: t(`dorm.reminders.${audience}.title`),
          body: t(`dorm.reminders.${audience}.body`, { time: formatTime(closesAt) }),
          data: { link: audience === 'student' ? 'dorm' : `dorm-roster?date=${date}` },
        };
        // The phone's clock triggers the reminder, and it can differ from the server's.
        const delayMs = Date.parse(remindAt) - getNow();
        if (delayMs > 0) await notifications.schedule(reminder, new Date(Date.now() + delayMs));
      }
    }
    void replaceReminders();
    return () => {
      isOutdated = true;
    };
  }, [reminders, isEnabled, isAppActive, role, notifications, t, formatTime, getNow]);
  return null;
}
