import { addMinutes } from 'date-fns';
import { getLocalInstant } from '../../utils/school-time.ts';
import type { BookingRow } from './tables.ts';

export const SLOT_COUNT = 30;
const FIRST_SLOT_MINUTE = 7 * 60;
const SLOT_MINUTES = 30;
const CHECK_IN_EARLY_MINUTES = 10;
const CHECK_IN_LATE_MINUTES = 15;

export const PIANO_LIMITS = { maxSlotCount: 4, maxDaysAhead: 7, maxBookingCount: 2 };

/** Statuses in which a booking occupies its slots. */
export const ACTIVE_STATUSES: BookingRow['status'][] = ['pending', 'confirmed', 'checkedIn'];

/** Slot 0 starts at 07:00 in `timezone`. `SLOT_COUNT` gives the end of the last slot. */
export function getSlotStart(date: string, slot: number, timezone: string): Date {
  return getLocalInstant(date, FIRST_SLOT_MINUTE + slot * SLOT_MINUTES, timezone);
}

export function getCheckInWindow(startsAt: Date): { checkInOpensAt: Date; checkInClosesAt: Date } {
  return {
    checkInOpensAt: addMinutes(startsAt, -CHECK_IN_EARLY_MINUTES),
    checkInClosesAt: addMinutes(startsAt, CHECK_IN_LATE_MINUTES),
  };
}

export function isCancellable(booking: BookingRow, now: Date): boolean {
  return (booking.status === 'pending' || booking.status === 'confirmed') && now < booking.startsAt;
}
