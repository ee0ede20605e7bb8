import { and, asc, count, desc, eq, gt, ne, not, notInArray, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/client.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { getLocalDate } from '../../utils/school-time.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { buildActiveCondition, buildPendingCondition } from './conditions.ts';
import type { Booking, BookingListQuery, DayBookingListQuery, RoomStatus } from './schemas.ts';
import { bookings, rooms, type BookingRow, type Room } from './tables.ts';
import { buildBookingSelect, selectBookings, toBooking } from './view.ts';

/** A student sees only their own bookings. Teachers and administrators see all of the school's. */
function buildVisibleBookingCondition({ school, actor }: UserContext, bookingId: string): SQL | undefined {
  return and(
    eq(bookings.id, bookingId),
    eq(bookings.schoolId, school.id),
    actor.role === 'student' ? eq(bookings.userId, actor.id) : undefined,
  );
}

export async function getBooking(context: UserContext, bookingId: string): Promise<Booking> {
  const rows = await selectBookings(context).where(buildVisibleBookingCondition(context, bookingId));
  return toBooking(context, requireRow(rows, 'Booking'));
}

/** Serialises the transactions that change one booking. */
export async function lockBooking(context: UserContext, bookingId: string): Promise<BookingRow> {
  const rows = await context.db
    .select()
    .from(bookings)
    .where(buildVisibleBookingCondition(context, bookingId))
    .for('no key update');
  return requireRow(rows, 'Booking');
}

export async function listBookingsByStart(
  context: UserContext,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<Booking>> {
  const orderColumn = direction === 'asc' ? asc : desc;
  const rows = await selectBookings(context)
    .where(
      and(
        eq(bookings.schoolId, context.school.id),
        condition,
        buildTimeCursorCondition(cursor, bookings.startsAt, bookings.id, direction),
      ),
    )
    .orderBy(orderColumn(bookings.startsAt), orderColumn(bookings.id))
    .limit(limit + 1);
  const items = rows.map(row => toBooking(context, row));
  return buildPage(items, limit, booking => [booking.startsAt, booking.id]);
}

export function listBookings(context: UserContext, query: BookingListQuery): Promise<Page<Booking>> {
  const ownCondition = eq(bookings.userId, context.actor.id);
  const activeCondition = buildActiveCondition(context.now);
  return query.period === 'upcoming'
    ? listBookingsByStart(context, and(ownCondition, activeCondition), query, 'asc')
    : listBookingsByStart(context, and(ownCondition, not(activeCondition)), query, 'desc');
}

const getUpcomingQuery = definePreparedQuery(db =>
  // Nobody approves their own booking.
  buildBookingSelect(db, sql`false`)
    .where(
      and(
        eq(bookings.userId, sql.placeholder('userId')),
        buildActiveCondition(sql`${sql.placeholder('now')}`),
      ),
    )
    .orderBy(bookings.startsAt)
    .limit(sql.placeholder('limit'))
    .prepare('list_upcoming_bookings'),
);

/** The caller's first `limit` upcoming bookings, from a prepared statement. */
export async function listUpcomingBookings(context: UserContext, limit: number): Promise<Booking[]> {
  const rows = await getUpcomingQuery(context.db).execute({
    userId: context.actor.id,
    now: context.now,
    limit,
  });
  return rows.map(row => toBooking(context, row));
}

/** Lists every user's bookings on a date, except the cancelled and rejected ones. */
export function listDayBookings(context: UserContext, query: DayBookingListQuery): Promise<Page<Booking>> {
  const condition = and(
    eq(bookings.date, query.date),
    eq(rooms.kind, query.kind),
    notInArray(bookings.status, ['cancelled', 'rejected']),
  );
  return listBookingsByStart(context, condition, query, 'asc');
}

/** Counts the caller's bookings that `maxBookingCount` limits: future piano bookings, or pending lab bookings. */
export async function countHeldBookings(context: UserContext, kind: Room['kind']): Promise<number> {
  const { now } = context;
  const heldCondition =
    kind === 'lab' ? buildPendingCondition(now) : and(buildActiveCondition(now), gt(bookings.startsAt, now));
  const rows = await context.db
    .select({ bookingCount: count() })
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId))
    .where(and(eq(bookings.userId, context.actor.id), eq(rooms.kind, kind), heldCondition));
  return getOnlyRow(rows).bookingCount;
}

/** Returns what the display at a room's door shows. It names no user. */
export async function getRoomStatus(context: SchoolContext, roomId: string): Promise<RoomStatus> {
  const { db, school, now } = context;
  const today = getLocalDate(now, school.timezone);
  const room = requireRow(
    await db
      .select()
      .from(rooms)
      .where(and(eq(rooms.id, roomId), eq(rooms.schoolId, school.id))),
    'Room',
  );
  const roomName = room.name;
  if (!room.open || (await isSchoolClosed(context, today))) return { roomName, state: 'closed', until: null };

  const [booking] = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.schoolId, school.id),
        eq(bookings.date, today),
        eq(bookings.roomId, roomId),
        ne(bookings.status, 'pending'),
        buildActiveCondition(now),
      ),
    )
    .orderBy(bookings.startsAt)
    .limit(1);
  if (booking?.status === 'checkedIn') return { roomName, state: 'inUse', until: booking.endsAt };
  if (booking && booking.startsAt <= now) return { roomName, state: 'reserved', until: booking.endsAt };
  return { roomName, state: 'available', until: booking?.startsAt ?? null };
}
