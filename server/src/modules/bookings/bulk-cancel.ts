import { and, between, eq, ne, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { buildActiveCondition } from './conditions.ts';
import { sendBookingNotification } from './notifications.ts';
import { listBookingsByStart } from './queries.ts';
import type { AffectedBookings } from './schemas.ts';
import { closeBookings } from './slots.ts';
import { bookings, rooms, type BookingRow } from './tables.ts';

const PREVIEW_LIMIT = 50;

/** Both dates are inclusive. */
interface DateRange {
  startDate: string;
  endDate: string;
}

/** A checked-in booking is in progress and runs to its end. */
function buildAffectedCondition(context: SchoolContext, scope: SQL | undefined): SQL | undefined {
  return and(
    eq(bookings.schoolId, context.school.id),
    buildActiveCondition(context.now),
    ne(bookings.status, 'checkedIn'),
    scope,
  );
}

/** Returns the bookings that `cancelBookings` would cancel for `scope`. */
export async function listAffectedBookings(context: UserContext, scope: SQL): Promise<AffectedBookings> {
  const condition = buildAffectedCondition(context, scope);
  const { items } = await listBookingsByStart(context, condition, { limit: PREVIEW_LIMIT }, 'asc');
  return { items, totalCount: await context.db.$count(bookings, condition) };
}

/** Cancels the pending and confirmed bookings in `scope` and returns them. Call it in a transaction. */
export async function cancelBookings(
  context: SchoolContext,
  scope: SQL | undefined,
  cancelReason: NonNullable<BookingRow['cancelReason']>,
): Promise<BookingRow[]> {
  const rows = await context.db
    .select()
    .from(bookings)
    .where(buildAffectedCondition(context, scope))
    .orderBy(bookings.startsAt, bookings.id)
    .for('no key update');
  await closeBookings(context, rows, { status: 'cancelled', cancelReason });
  return rows;
}

/** A weekly lesson produces one notification, for its first cancelled occurrence. */
export async function notifyCancelledHolders(context: SchoolContext, rows: BookingRow[]): Promise<void> {
  const notifiedIds = new Set<string>();
  for (const booking of rows) {
    const reservationId = booking.lessonId ?? booking.id;
    if (notifiedIds.has(reservationId)) continue;
    notifiedIds.add(reservationId);
    await sendBookingNotification(context, booking, 'bookingCancelled');
  }
}

/** Returns the number of cancelled bookings. Call it in the transaction that disables the user. */
export async function cancelFutureBookingsOfUser(context: SchoolContext, userId: string): Promise<number> {
  const rows = await cancelBookings(context, eq(bookings.userId, userId), 'userDisabled');
  return rows.length;
}

export function listBookingsOnDates(context: UserContext, range: DateRange): Promise<AffectedBookings> {
  return listAffectedBookings(context, between(bookings.date, range.startDate, range.endDate));
}

/** Notifies the holders and returns the number of cancelled bookings. Call it in the transaction of the closure. */
export async function cancelBookingsOnDates(context: SchoolContext, range: DateRange): Promise<number> {
  // Waits for bookings that are being created, and makes later ones wait until the closure is visible.
  await context.db
    .select({ id: rooms.id })
    .from(rooms)
    .where(eq(rooms.schoolId, context.school.id))
    .orderBy(rooms.id)
    .for('no key update');
  const rows = await cancelBookings(
    context,
    between(bookings.date, range.startDate, range.endDate),
    'schoolClosed',
  );
  await notifyCancelledHolders(context, rows);
  return rows.length;
}
