import type { ReactElement } from 'react';
import { BookingReminders } from '../components/bookings/BookingReminders';
import { DormReminders } from '../components/dorm/DormReminders';
import { HealthReminder } from '../components/health/HealthReminder';
import { RollCallPrompt } from '../components/safety/RollCallPrompt';
import { useNotificationPresses } from '../components/safety/useNotificationPresses';
import { useAccountRefresh } from '../services/account';

/** What runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): ReactElement {
  useAccountRefresh();
  useNotificationPresses();
  return (
    <>
      <BookingReminders />
      <HealthReminder />
      <DormReminders />
      <RollCallPrompt />
    </>
  );
}
