import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { publishBookingChange, sendBookingNotification } from './notifications.ts';
import { getBooking, lockBooking } from './queries.ts';
import { closeBookings } from './slots.ts';
import { bookings } from './tables.ts';

export type LabDecision =
  { decision: 'approved'; comment?: string } | { decision: 'rejected'; comment: string };

/** The row lock lets one of two concurrent decisions win. The other gets ALREADY_DECIDED. */
export function decideLabBooking(
  outerContext: UserContext,
  bookingId: string,
  { decision, comment }: LabDecision,
): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const row = await lockBooking(context, bookingId);
    const { status, canDecide } = await getBooking(context, bookingId);
    if (status !== 'pending')
      throw new ApiError('ALREADY_DECIDED', `Expected status pending, received ${status}`);
    if (!canDecide) throw new ApiError('FORBIDDEN', 'Caller is not a class teacher of the holder');

    const changes = { approverId: context.actor.id, comment, decidedAt: context.now };
    if (decision === 'rejected') {
      await closeBookings(context, [row], { ...changes, status: 'rejected' });
    } else {
      await context.db
        .update(bookings)
        .set({ ...changes, status: 'confirmed' })
        .where(eq(bookings.id, bookingId));
      publishBookingChange(context, [row]);
    }
    const kind = decision === 'approved' ? 'labBookingApproved' : 'labBookingRejected';
    await sendBookingNotification(context, row, kind, { params: { name: context.actor.name } });
  });
}
