import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { getBooking } from './queries.ts';
import { isCancellable } from './rules.ts';
import type { Booking } from './schemas.ts';
import { releaseSlots } from './slots.ts';
import { bookings } from './tables.ts';

/** Cancelling a cancelled booking succeeds, so that a retry is harmless. */
export function cancelBooking(outerContext: UserContext, bookingId: string): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const booking = requireRow(
      await context.db
        .select()
        .from(bookings)
        .where(and(eq(bookings.id, bookingId), eq(bookings.userId, context.actor.id)))
        .for('no key update'),
      'Booking',
    );
    if (booking.status !== 'cancelled') {
      if (!isCancellable(booking, context.now)) {
        throw new ApiError(
          'BOOKING_NOT_CANCELLABLE',
          `Booking has started or is closed (status ${booking.status})`,
        );
      }
      await context.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.id, bookingId));
      await releaseSlots(context, booking);
    }
    return getBooking(context, bookingId);
  });
}
