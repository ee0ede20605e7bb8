import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getBooking, lockBooking } from './queries.ts';
import { isCancellable } from './rules.ts';
import type { Booking } from './schemas.ts';
import { closeBookings } from './slots.ts';

/** Cancelling a cancelled booking succeeds, so that a retry is harmless. */
export function cancelBooking(outerContext: UserContext, bookingId: string): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const booking = await lockBooking(context, bookingId);
    if (booking.userId !== context.actor.id) throw new ApiError('FORBIDDEN', 'Caller is not the holder');
    if (booking.status !== 'cancelled') {
      if (!isCancellable(booking, context.now)) {
        throw new ApiError(
          'BOOKING_NOT_CANCELLABLE',
          `Booking has started or is closed (status ${booking.status})`,
        );
      }
      await closeBookings(context, [booking], { status: 'cancelled', cancelReason: 'holder' });
    }
    return getBooking(context, bookingId);
  });
}
