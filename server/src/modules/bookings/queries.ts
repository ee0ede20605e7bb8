import { and, asc, desc, eq, gt, inArray, not, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTimeCursorCondition, type Page } from '../../http/pagination.ts';
import { ACTIVE_STATUSES, getCheckInWindow, isCancellable } from './rules.ts';
import type { Booking, BookingListQuery } from './schemas.ts';
import { bookings, rooms, type BookingRow, type Room } from './tables.ts';

export const roomColumns = {
  id: rooms.id,
  kind: rooms.kind,
  name: rooms.name,
  location: rooms.location,
  capacity: rooms.capacity,
  open: rooms.open,
};

function selectBookings(context: UserContext) {
  return context.db
    .select({ booking: bookings, room: roomColumns })
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId));
}

function toBooking({ booking, room }: { booking: BookingRow; room: Booking['room'] }, now: Date): Booking {
  return {
    id: booking.id,
    room,
    date: booking.date,
    startsAt: booking.startsAt,
    endsAt: booking.endsAt,
    ...getCheckInWindow(booking.startsAt),
    status: booking.status,
    createdAt: booking.createdAt,
    canCancel: isCancellable(booking, now),
  };
}

export async function getBooking(context: UserContext, bookingId: string): Promise<Booking> {
  const rows = await selectBookings(context).where(
    and(eq(bookings.id, bookingId), eq(bookings.userId, context.actor.id)),
  );
  return toBooking(requireRow(rows, 'Booking'), context.now);
}

export async function listBookings(context: UserContext, query: BookingListQuery): Promise<Page<Booking>> {
  const upcomingCondition = sql`(${inArray(bookings.status, ACTIVE_STATUSES)} and ${gt(bookings.endsAt, context.now)})`;
  const isUpcoming = query.period === 'upcoming';
  const orderColumn = isUpcoming ? asc : desc;
  const rows = await selectBookings(context)
    .where(
      and(
        eq(bookings.userId, context.actor.id),
        isUpcoming ? upcomingCondition : not(upcomingCondition),
        buildTimeCursorCondition(query.cursor, bookings.startsAt, bookings.id, isUpcoming ? 'asc' : 'desc'),
      ),
    )
    .orderBy(orderColumn(bookings.startsAt), orderColumn(bookings.id))
    .limit(query.limit + 1);
  const items = rows.map(row => toBooking(row, context.now));
  return buildPage(items, query.limit, booking => [booking.startsAt, booking.id]);
}

/** Counts the caller's bookings that have not started and still hold their slots. */
export async function countFutureBookings(context: UserContext, kind: Room['kind']): Promise<number> {
  const rows = await selectBookings(context).where(
    and(
      eq(bookings.userId, context.actor.id),
      eq(rooms.kind, kind),
      inArray(bookings.status, ACTIVE_STATUSES),
      gt(bookings.startsAt, context.now),
    ),
  );
  return rows.length;
}
