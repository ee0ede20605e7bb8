import { getLocalDate, getLocalInstant } from '../../utils/school-time.ts';

/** A month is a YYYY-MM string in the school's timezone. */
export function getLocalMonth(instant: Date, timezone: string): string {
  return getLocalDate(instant, timezone).slice(0, 7);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** `end` is exclusive. */
export function getMonthRange(month: string, timezone: string): { start: Date; end: Date } {
  return {
    start: getLocalInstant(`${month}-01`, 0, timezone),
    end: getLocalInstant(`${addCalendarMonths(month, 1)}-01`, 0, timezone),
  };
}

/** Both bounds are inclusive. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months: string[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addCalendarMonths(month, 1)) months.push(month);
  return months;
}
