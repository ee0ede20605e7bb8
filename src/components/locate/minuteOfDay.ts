const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
/** A time of day has no date or timezone, so the picker edits it on an arbitrary day in UTC. */
const REFERENCE_DAY_MS = Date.UTC(2024, 0, 15);

export function toReferenceInstant(minuteOfDay: number): Date {
  return new Date(REFERENCE_DAY_MS + minuteOfDay * MINUTE_MS);
}

export function toMinuteOfDay(instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS) % MINUTES_PER_DAY;
}

/** "22:00". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return toReferenceInstant(minuteOfDay).toISOString().slice(11, 16);
}

/** "22:00 – 06:00". */
export function formatMinuteRange(startMinute: number, endMinute: number): string {
  return `${formatMinuteOfDay(startMinute)} – ${formatMinuteOfDay(endMinute)}`;
}
