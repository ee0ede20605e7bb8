export function BookingReminders(): null {
  return null;
}
