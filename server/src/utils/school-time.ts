import { TZDate, tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Timezone offsets, and the instants at which they change, are multiples of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_CACHE_SIZE = 5000;

/** A timezone conversion calls `Intl`, which costs more than the rest of a simple request. */
function defineCache<Value>(): (key: string, computeValue: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, computeValue) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue();
    if (values.size >= MAX_CACHE_SIZE) values.clear();
    values.set(key, value);
    return value;
  };
}
const getCachedOffset = defineCache<number>();
const getCachedDate = defineCache<string>();
const getCachedTime = defineCache<number>();

/** Returns what clocks in `timezone` show at `instant`, as YYYY-MM-DD HH:mm:ss. */
export function formatLocalDateTime(instant: Date, timezone: string): string {
  const time = instant.getTime();
  const offsetMinutes = getCachedOffset(`${timezone} ${Math.floor(time / OFFSET_STEP_MS)}`, () =>
    tzOffset(timezone, instant),
  );
  return new Date(time + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  const key = `${timezone} ${Math.floor(instant.getTime() / OFFSET_STEP_MS)}`;
  return getCachedDate(key, () => formatLocalDateTime(instant, timezone).slice(0, 10));
}

/** Returns the time of day (HH:mm) of `instant` in `timezone`. */
export function getLocalTime(instant: Date, timezone: string): string {
  return formatLocalDateTime(instant, timezone).slice(11, 16);
}

/** Returns the instant at which clocks in `timezone` show `minuteOfDay` on `date` (YYYY-MM-DD). */
export function getLocalInstant(date: string, minuteOfDay: number, timezone: string): Date {
  const time = getCachedTime(`${timezone} ${date} ${minuteOfDay}`, () => {
    const day = new Date(date);
    return new TZDate(
      day.getUTCFullYear(),
      day.getUTCMonth(),
      day.getUTCDate(),
      0,
      minuteOfDay,
      timezone,
    ).getTime();
  });
  return new Date(time);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
