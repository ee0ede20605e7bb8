import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { bookingSlots, SLOT_CONSTRAINT, type BookingRow } from './tables.ts';

function publishSlotChange(context: SchoolContext, booking: BookingRow): void {
  publishChange(context, 'bookings', { userIds: [booking.userId] });
  publishChange(context, 'rooms', { roles: ALL_ROLES });
}

/** Inserts in ascending slot order, so that overlapping transactions cannot deadlock. */
export async function occupySlots(context: SchoolContext, booking: BookingRow): Promise<void> {
  const { schoolId, roomId, date, startSlot, endSlot } = booking;
  const rows = Array.from({ length: endSlot - startSlot }, (_, offset) => ({
    schoolId,
    roomId,
    date,
    slot: startSlot + offset,
    bookingId: booking.id,
  }));
  try {
    await context.db.insert(bookingSlots).values(rows);
  } catch (error) {
    if (!isConstraintViolation(error, SLOT_CONSTRAINT)) throw error;
    throw new ApiError('SLOT_CONFLICT', `A slot from ${startSlot} to ${endSlot} on ${date} is occupied`);
  }
  publishSlotChange(context, booking);
}

export async function releaseSlots(context: SchoolContext, booking: BookingRow): Promise<void> {
  await context.db.delete(bookingSlots).where(eq(bookingSlots.bookingId, booking.id));
  publishSlotChange(context, booking);
}
