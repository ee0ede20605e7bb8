import { millisecondsInDay } from 'date-fns/constants';
import type { SchoolContext } from '../../context.ts';
import { addCalendarDays, getLocalDate, getLocalInstant } from '../../utils/school-time.ts';

// Minutes after midnight in the school's timezone.
const NIGHT_ROLLOVER_MINUTE = 6 * 60;
const MARKING_OPENS_MINUTE = 17 * 60;
const CHECK_IN_OPENS_MINUTE = 20 * 60;
const CHECK_IN_CLOSES_MINUTE = 23 * 60 + 30;

/** After downtime, closing goes back this many nights. */
export const MAX_CATCH_UP_NIGHTS = 7;
export const MAX_BEDS_PER_ROOM = 20;
export const MAX_NOTE_LENGTH = 200;

export interface Night {
  date: string;
  markingOpensAt: Date;
  opensAt: Date;
  /** Exclusive. */
  closesAt: Date;
}

export function getNight(date: string, timezone: string): Night {
  return {
    date,
    markingOpensAt: getLocalInstant(date, MARKING_OPENS_MINUTE, timezone),
    opensAt: getLocalInstant(date, CHECK_IN_OPENS_MINUTE, timezone),
    closesAt: getLocalInstant(date, CHECK_IN_CLOSES_MINUTE, timezone),
  };
}

/** "Tonight". Until 06:00 it is the night that began on the previous date. */
export function getCurrentNight({ now, school: { timezone } }: SchoolContext): Night {
  const today = getLocalDate(now, timezone);
  const hasRolledOver = now >= getLocalInstant(today, NIGHT_ROLLOVER_MINUTE, timezone);
  return getNight(hasRolledOver ? today : addCalendarDays(today, -1), timezone);
}

/** Returns the date of the first night that closes at or after `instant`. */
export function getFirstNightDateFrom(instant: Date, timezone: string): string {
  const date = getLocalDate(instant, timezone);
  return instant <= getNight(date, timezone).closesAt ? date : addCalendarDays(date, 1);
}

/** Returns the date of the first night that has not reached its closing time. */
export function getFirstOpenNightDate({ now, school }: SchoolContext): string {
  return getFirstNightDateFrom(new Date(now.getTime() + 1), school.timezone);
}

/** Returns the date of the earliest night that closing still processes. */
export function getCatchUpStartDate(context: SchoolContext): string {
  return addCalendarDays(getFirstOpenNightDate(context), -MAX_CATCH_UP_NIGHTS);
}

/** Counts the nights whose closing time is from `startsAt` up to, but not including, `endsAt`. */
export function countCoveredNights(startsAt: Date, endsAt: Date, timezone: string): number {
  const firstDate = getFirstNightDateFrom(startsAt, timezone);
  const endDate = getFirstNightDateFrom(endsAt, timezone);
  return (Date.parse(endDate) - Date.parse(firstDate)) / millisecondsInDay;
}

export function isCheckInOpen(night: Night, now: Date): boolean {
  return now >= night.opensAt && now < night.closesAt;
}

export function isLateReturn({ status, at }: { status: string; at: Date | null }, night: Night): boolean {
  return status === 'checkedIn' && at !== null && at >= night.closesAt;
}
