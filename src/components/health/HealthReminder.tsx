import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useHealthToday } from '../../services/health';
import { useAppSelector } from '../../store';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';
import { useIsAppActive } from '../../utils/useIsAppActive';

const ID_PREFIX = 'healthReminder:';
const SCHEDULED_DAY_COUNT = 14;

/**
 * Keeps the daily local reminder scheduled, except on a day that has a check-in. Its query also puts
 * the form's rules in the cache, so that the form opens offline.
 */
export function HealthReminder(): null {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { getNow, getSchoolDate, getSchoolInstant } = useFormatters();
  const isAppActive = useIsAppActive();
  const checkInDate = useHealthToday().data?.checkIn?.date;
  const reminderMinute = useAppSelector(({ preferences }) =>
    preferences.mutedCategories.includes('health') ? null : preferences.healthReminderMinute,
  );

  useEffect(() => {
    if (!isAppActive) return undefined;
    let isSuperseded = false;
    const scheduleReminders = async (): Promise<void> => {
      await notifications.cancelScheduledByPrefix(ID_PREFIX);
      if (reminderMinute === null || isSuperseded) return;
      const content = {
        channelId: 'health',
        title: t('health.title'),
        body: t('health.reminderBody'),
        data: { link: 'health-check-in' },
      };
      for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset += 1) {
        const date = addCalendarDays(getSchoolDate(), dayOffset);
        const delayMs = getSchoolInstant(date, reminderMinute).getTime() - getNow();
        // The phone fires a reminder by its own clock, which can differ from the server's.
        if (date !== checkInDate && delayMs > 0)
          void notifications.schedule({ ...content, id: ID_PREFIX + date }, new Date(Date.now() + delayMs));
      }
    };
    void scheduleReminders();
    return () => {
      isSuperseded = true;
    };
  }, [isAppActive, reminderMinute, checkInDate, notifications, t, getNow, getSchoolDate, getSchoolInstant]);

  return null;
}
