import { addMinutes } from 'date-fns';
import { getLocalInstant } from '../../utils/school-time.ts';
import type { BookingRow } from './tables.ts';

export const SLOT_COUNT = 30;
const FIRST_SLOT_MINUTE = 7 * 60;
const SLOT_MINUTES = 30;
const CHECK_IN_EARLY_MINUTES = 10;
export const CHECK_IN_LATE_MINUTES = 15;

export const MAX_PURPOSE_LENGTH = 200;
export const MAX_ROOM_CAPACITY = 500;

/** `maxBookingCount` limits future piano bookings, and pending lab bookings. */
export const BOOKING_LIMITS = {
  piano: { maxSlotCount: 4, maxDaysAhead: 7, maxBookingCount: 2 },
  lab: { maxSlotCount: 8, maxDaysAhead: 30, maxBookingCount: 3 },
};

export const LESSON_LIMITS = { maxSlotCount: 8, maxDaysAhead: 30, maxRepeatDaysAhead: 182 };

export const BOOKING_ROLES = ['student', 'teacher', 'admin'] as const;
export const SUPERVISOR_ROLES = ['teacher', 'admin'] as const;

/** Statuses in which a booking occupies its slots. */
export const ACTIVE_STATUSES: BookingRow['status'][] = ['pending', 'confirmed', 'checkedIn'];

interface CheckInWindow {
  checkInOpensAt: Date;
  checkInClosesAt: Date;
}

/** Slot 0 starts at 07:00 in `timezone`. `SLOT_COUNT` gives the end of the last slot. */
export function getSlotStart(date: string, slot: number, timezone: string): Date {
  return getLocalInstant(date, FIRST_SLOT_MINUTE + slot * SLOT_MINUTES, timezone);
}

export function getCheckInWindow(startsAt: Date): CheckInWindow {
  return {
    checkInOpensAt: addMinutes(startsAt, -CHECK_IN_EARLY_MINUTES),
    checkInClosesAt: addMinutes(startsAt, CHECK_IN_LATE_MINUTES),
  };
}

/** A lesson cannot become a no-show, so its window lasts until its end. */
export function getBookingCheckInWindow(booking: BookingRow): CheckInWindow {
  const window = getCheckInWindow(booking.startsAt);
  return booking.lessonId ? { ...window, checkInClosesAt: booking.endsAt } : window;
}

/**
 * Returns the status with every deadline up to `now` applied, whether or not the job has stored it.
 * `buildActiveCondition` is the same rule in SQL.
 */
export function getCurrentStatus(booking: BookingRow, now: Date): BookingRow['status'] {
  const { status } = booking;
  if (status === 'pending' && now >= booking.startsAt) return 'rejected';
  if (status === 'checkedIn' && now >= booking.endsAt) return 'completed';
  if (status === 'confirmed' && now >= getBookingCheckInWindow(booking).checkInClosesAt) {
    return booking.lessonId ? 'completed' : 'noShow';
  }
  return status;
}

export function isCheckInOpen(booking: BookingRow, now: Date): boolean {
  return (
    getCurrentStatus(booking, now) === 'confirmed' && now >= getCheckInWindow(booking.startsAt).checkInOpensAt
  );
}

export function isCheckedIn(booking: BookingRow, now: Date): boolean {
  return getCurrentStatus(booking, now) === 'checkedIn';
}

export function isCancellable(booking: BookingRow, now: Date): boolean {
  return (booking.status === 'pending' || booking.status === 'confirmed') && now < booking.startsAt;
}

const roomNameCollator = new Intl.Collator('en', { numeric: true });

/** Sorts "P2" before "P10". */
export function sortRoomsByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => roomNameCollator.compare(first.name, second.name));
}
