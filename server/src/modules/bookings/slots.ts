import type { SchoolContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { publishBookingChange } from './notifications.ts';
import { BOOKING_ROLES } from './rules.ts';
import { bookings, bookingSlots, SLOT_CONSTRAINT, type BookingRow } from './tables.ts';

function publishSlotChange(context: SchoolContext, rows: BookingRow[]): void {
  publishBookingChange(context, rows);
  publishChange(context, 'rooms', { roles: BOOKING_ROLES });
}

/** `rows` must be in ascending date order. Slots are then inserted in one order, which rules out a deadlock. */
export async function occupySlots(context: SchoolContext, rows: BookingRow[]): Promise<void> {
  const slotRows = rows.flatMap(({ id, schoolId, roomId, date, startSlot, endSlot }) =>
    Array.from({ length: endSlot - startSlot }, (_, offset) => ({
      schoolId,
      roomId,
      date,
      slot: startSlot + offset,
      bookingId: id,
    })),
  );
  try {
    await context.db.insert(bookingSlots).values(slotRows);
  } catch (error) {
    if (!isConstraintViolation(error, SLOT_CONSTRAINT)) throw error;
    throw new ApiError('SLOT_CONFLICT', 'A slot from startSlot to endSlot is occupied');
  }
  publishSlotChange(context, rows);
}

/** Moves locked `rows` to the final status in `changes` and frees their slots. */
export async function closeBookings(
  context: SchoolContext,
  rows: BookingRow[],
  changes: Pick<BookingRow, 'status'> & Partial<BookingRow>,
): Promise<void> {
  if (rows.length === 0) return;
  const bookingIds = rows.map(booking => booking.id);
  await context.db.update(bookings).set(changes).where(matchAnyId(bookings.id, bookingIds));
  await context.db.delete(bookingSlots).where(matchAnyId(bookingSlots.bookingId, bookingIds));
  publishSlotChange(context, rows);
}
