import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import { countFutureBookings, roomColumns } from './queries.ts';
import { getCheckInWindow, getSlotStart, PIANO_LIMITS, SLOT_COUNT } from './rules.ts';
import type { Availability, AvailabilityQuery, RoomSlot } from './schemas.ts';
import { bookings, bookingSlots, rooms } from './tables.ts';

const roomNameCollator = new Intl.Collator('en', { numeric: true });

function listSlots(date: string, timezone: string): Availability['slots'] {
  return Array.from({ length: SLOT_COUNT }, (_, slot) => {
    const startsAt = getSlotStart(date, slot, timezone);
    return { startsAt, endsAt: getSlotStart(date, slot + 1, timezone), ...getCheckInWindow(startsAt) };
  });
}

/** Returns the occupied slots of `date`, keyed by `roomId:slot`. */
async function getOccupiedSlots(context: UserContext, date: string): Promise<Map<string, RoomSlot>> {
  const rows = await context.db
    .select({
      roomId: bookingSlots.roomId,
      slot: bookingSlots.slot,
      bookingId: bookings.id,
      userId: bookings.userId,
    })
    .from(bookingSlots)
    .innerJoin(bookings, eq(bookings.id, bookingSlots.bookingId))
    .where(and(eq(bookingSlots.schoolId, context.school.id), eq(bookingSlots.date, date)));
  return new Map(
    rows.map(({ roomId, slot, bookingId, userId }) => [
      `${roomId}:${slot}`,
      userId === context.actor.id ? { state: 'ownBooking', bookingId } : { state: 'reserved' },
    ]),
  );
}

export async function getAvailability(context: UserContext, query: AvailabilityQuery): Promise<Availability> {
  const today = getLocalDate(context.now, context.school.timezone);
  const date = query.date ?? today;
  const [roomRows, occupiedSlots, heldBookingCount] = await Promise.all([
    context.db
      .select(roomColumns)
      .from(rooms)
      .where(and(eq(rooms.schoolId, context.school.id), eq(rooms.kind, query.kind))),
    getOccupiedSlots(context, date),
    countFutureBookings(context, query.kind),
  ]);
  const slots = listSlots(date, context.school.timezone);

  return {
    date,
    bookableDates: Array.from({ length: PIANO_LIMITS.maxDaysAhead + 1 }, (_, day) =>
      addCalendarDays(today, day),
    ),
    slots,
    rooms: roomRows
      .toSorted((first, second) => roomNameCollator.compare(first.name, second.name))
      .map(room => ({
        ...room,
        slots: slots.map((_, slot) => occupiedSlots.get(`${room.id}:${slot}`) ?? { state: 'available' }),
      })),
    maxSlotCount: PIANO_LIMITS.maxSlotCount,
    maxBookingCount: PIANO_LIMITS.maxBookingCount,
    heldBookingCount,
    canBook: context.actor.role === 'student',
  };
}
