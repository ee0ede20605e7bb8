import { useFormatters } from './useFormatters';

/** Returns a formatter for a list row: "16:20" today, and the day before that. */
export function useListTime(): (instant: string) => string {
  const { formatTime, formatDay, getSchoolDate } = useFormatters();
  return instant => (getSchoolDate(instant) === getSchoolDate() ? formatTime(instant) : formatDay(instant));
}
