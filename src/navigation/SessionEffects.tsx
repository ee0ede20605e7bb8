import type { ReactElement } from 'react';
import { BookingReminders } from '../components/bookings/BookingReminders';
import { DormReminders } from '../components/dorm/DormReminders';
import { HealthReminder } from '../components/health/HealthReminder';
import { NotificationDelivery } from '../components/safety/NotificationDelivery';
import { RollCallPrompt } from '../components/safety/RollCallPrompt';
import { useAccountRefresh } from '../services/account';

/** What runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects(): ReactElement {
  useAccountRefresh();
  return (
    <>
      <NotificationDelivery />
      <BookingReminders />
      <HealthReminder />
      <DormReminders />
      <RollCallPrompt />
    </>
  );
}
