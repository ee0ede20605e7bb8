import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../services/account';
import { useBookings } from '../../services/bookings';
import { useAppSelector } from '../../store';
import { useFormatters } from '../../utils/useFormatters';

const REMINDER_ID_PREFIX = 'booking:';
/** iOS keeps 64 scheduled notifications, which other reminders share. */
const MAX_REMINDER_COUNT = 16;

function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { formatTime, getNow } = useFormatters();
  const isMuted = useAppSelector(state => state.preferences.mutedCategories.includes('bookings'));
  // Each refetch schedules again, because permission may have been granted since the last one.
  const { data: bookings, dataUpdatedAt } = useBookings('upcoming');

  useEffect(() => {
    if (!bookings && !isMuted) return undefined;
    const remindedBookings = (isMuted || !bookings ? [] : bookings)
      .filter(booking => booking.status === 'confirmed' && Date.parse(booking.checkInOpensAt) > getNow())
      .slice(0, MAX_REMINDER_COUNT);
    let isOutdated = false;

    async function replaceReminders(): Promise<void> {
      await notifications.cancelScheduledByPrefix(REMINDER_ID_PREFIX);
      for (const booking of remindedBookings) {
        if (isOutdated) return;
        const reminder = {
          id: REMINDER_ID_PREFIX + booking.id,
          channelId: 'bookings',
          title: t('bookings.reminder.title', { time: formatTime(booking.startsAt) }),
          body: t('bookings.reminder.body', { time: formatTime(booking.checkInClosesAt) }),
          data: { link: `booking-detail?bookingId=${booking.id}` },
        };
        // The phone's clock triggers the reminder, and it can differ from the server's.
        const delayMs = Date.parse(booking.checkInOpensAt) - getNow();
        await notifications.schedule(reminder, new Date(Date.now() + delayMs));
      }
    }
    void replaceReminders();
    return () => {
      isOutdated = true;
    };
  }, [bookings, dataUpdatedAt, isMuted, notifications, t, formatTime, getNow]);
  return null;
}

/** Schedules a local notification for the opening of each confirmed booking's check-in. */
export function BookingReminders(): ReactElement | null {
  return useAccount().user.role === 'dormManager' ? null : <ReminderScheduler />;
}
