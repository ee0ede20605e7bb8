import { TZDate, tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return new Date(instant.getTime() + tzOffset(timezone, instant) * MINUTE_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in `timezone` show `minuteOfDay` on `date` (YYYY-MM-DD). */
export function getLocalInstant(date: string, minuteOfDay: number, timezone: string): Date {
  const day = new Date(date);
  const local = new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    0,
    minuteOfDay,
    timezone,
  );
  return new Date(local.getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
