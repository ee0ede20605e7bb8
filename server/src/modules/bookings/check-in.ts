import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getLocalDate } from '../../utils/school-time.ts';
import { publishBookingChange, sendBookingNotification } from './notifications.ts';
import { getBooking, lockBooking } from './queries.ts';
import {
  ACTIVE_STATUSES,
  getBookingCheckInWindow,
  getCurrentStatus,
  isCheckedIn,
  isCheckInOpen,
} from './rules.ts';
import type { Booking } from './schemas.ts';
import { closeBookings, occupySlots } from './slots.ts';
import { bookings, type BookingRow } from './tables.ts';

/** Explains why none of the caller's remaining bookings of today, `rows`, admits them to `roomId`. */
function createScanError(rows: BookingRow[], roomId: string, now: Date): ApiError {
  const booking = rows.find(row => row.roomId === roomId);
  if (rows.some(row => isCheckInOpen(row, now) || isCheckedIn(row, now))) {
    return new ApiError('BOOKING_WRONG_ROOM', "Caller's current booking is for another room");
  }
  if (!booking) return new ApiError('BOOKING_REQUIRED', 'Caller has no booking for this room today');
  if (booking.status === 'pending') return new ApiError('BOOKING_NOT_APPROVED', 'Booking is not approved');

  const { checkInOpensAt: opensAt, checkInClosesAt: closesAt } = getBookingCheckInWindow(booking);
  return now < opensAt
    ? new ApiError('BOOKING_CHECK_IN_NOT_OPEN', 'Check-in opens at opensAt', { opensAt, closesAt })
    : new ApiError('BOOKING_CHECK_IN_CLOSED', 'Check-in closed at closesAt', { opensAt, closesAt });
}

/**
 * Returns the caller's booking that a scan at `roomId` admits them to: one that is open for check-in, else
 * one that is checked in. Throws a 409 that states the reason when there is none.
 */
export async function findCheckInBooking(context: UserContext, roomId: string): Promise<BookingRow> {
  const { now } = context;
  const rows = await context.db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, context.actor.id),
        eq(bookings.date, getLocalDate(now, context.school.timezone)),
        inArray(bookings.status, [...ACTIVE_STATUSES, 'noShow']),
        gt(bookings.endsAt, now),
      ),
    )
    .orderBy(bookings.startsAt);
  const roomRows = rows.filter(row => row.roomId === roomId);
  const booking =
    roomRows.find(row => isCheckInOpen(row, now)) ?? roomRows.find(row => isCheckedIn(row, now));
  if (!booking) throw createScanError(rows, roomId, now);
  return booking;
}

async function storeCheckIn(
  context: UserContext,
  booking: BookingRow,
  checkedInById: string | null,
): Promise<void> {
  await context.db
    .update(bookings)
    .set({ status: 'checkedIn', checkedInAt: context.now, checkedInById })
    .where(eq(bookings.id, booking.id));
  publishBookingChange(context, [booking]);
}

/** Checks in a booking from `findCheckInBooking` once the door has opened. A second scan changes nothing. */
export function completeCheckIn(outerContext: UserContext, bookingId: string): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const booking = await lockBooking(context, bookingId);
    if (booking.status === 'noShow') {
      // The scan was in time, and the job ran while the terminal's acknowledgement was awaited.
      await occupySlots(context, [booking]);
    } else if (booking.status !== 'confirmed' && booking.status !== 'checkedIn') {
      throw new ApiError('BOOKING_REQUIRED', `Booking changed to ${booking.status} during the scan`);
    }
    if (booking.status !== 'checkedIn') await storeCheckIn(context, booking, null);
    return getBooking(context, bookingId);
  });
}

/** Records that a timely scan was answered with 503, which excuses a no-show and permits a manual check-in. */
export async function recordUnavailableScan(context: UserContext, bookingId: string): Promise<void> {
  const rows = await context.db
    .update(bookings)
    .set({ noShowExcuse: 'terminalUnavailable' })
    .where(
      and(eq(bookings.id, bookingId), eq(bookings.userId, context.actor.id), isNull(bookings.checkedInAt)),
    )
    .returning();
  publishBookingChange(context, rows);
}

/** Checking in a checked-in booking succeeds, so that a retry is harmless. */
export function checkInManually(outerContext: UserContext, bookingId: string): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const row = await lockBooking(context, bookingId);
    const booking = await getBooking(context, bookingId);
    if (booking.status === 'checkedIn') return booking;
    if (!booking.canCheckInManually) {
      throw new ApiError(
        'MANUAL_CHECK_IN_NOT_ALLOWED',
        `Check-in is not open or the terminal works (status ${booking.status}, terminal ${booking.terminalStatus})`,
      );
    }
    await storeCheckIn(context, row, context.actor.id);
    await sendBookingNotification(context, row, 'bookingCheckedInManually', {
      params: { name: context.actor.name },
    });
    return getBooking(context, bookingId);
  });
}

/** Ends a checked-in booking early and frees its slots. Ending a completed booking succeeds. */
export function endBooking(outerContext: UserContext, bookingId: string): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const booking = await lockBooking(context, bookingId);
    if (booking.userId !== context.actor.id) throw new ApiError('FORBIDDEN', 'Caller is not the holder');
    const status = getCurrentStatus(booking, context.now);
    if (status === 'checkedIn') {
      await closeBookings(context, [booking], { status: 'completed', completedAt: context.now });
    } else if (status !== 'completed') {
      throw new ApiError('BOOKING_NOT_CHECKED_IN', `Expected status checkedIn, received ${status}`);
    }
    return getBooking(context, bookingId);
  });
}
