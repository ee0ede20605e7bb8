import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { buildActiveCondition } from './conditions.ts';
import { getNoShowSummary } from './no-shows.ts';
import { countHeldBookings } from './queries.ts';
import {
  BOOKING_LIMITS,
  getCheckInWindow,
  getSlotStart,
  LESSON_LIMITS,
  MAX_PURPOSE_LENGTH,
  SLOT_COUNT,
  sortRoomsByName,
} from './rules.ts';
import type { Availability, AvailabilityQuery, RoomSlot } from './schemas.ts';
import { bookings, bookingSlots, rooms } from './tables.ts';
import { roomColumns } from './view.ts';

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
    .where(
      and(
        eq(bookingSlots.schoolId, context.school.id),
        eq(bookingSlots.date, date),
        buildActiveCondition(context.now),
      ),
    );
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
  const [roomRows, occupiedSlots, heldBookingCount, isClosed, noShows] = await Promise.all([
    context.db
      .select(roomColumns)
      .from(rooms)
      .where(and(eq(rooms.schoolId, context.school.id), eq(rooms.kind, query.kind))),
    getOccupiedSlots(context, date),
    countHeldBookings(context, query.kind),
    isSchoolClosed(context, date),
    getNoShowSummary(context, context.actor.id),
  ]);
  const isStudent = context.actor.role === 'student';
  const limits = isStudent ? BOOKING_LIMITS[query.kind] : LESSON_LIMITS;
  const isBlocked = query.kind === 'piano' && noShows.blockedUntil !== null;
  const slots = listSlots(date, context.school.timezone);

  return {
    date,
    bookableDates: Array.from({ length: limits.maxDaysAhead + 1 }, (_, day) => addCalendarDays(today, day)),
    slots,
    rooms: sortRoomsByName(roomRows).map(room => ({
      ...room,
      slots: slots.map((_, slot) => occupiedSlots.get(`${room.id}:${slot}`) ?? { state: 'available' }),
    })),
    maxSlotCount: limits.maxSlotCount,
    maxBookingCount: BOOKING_LIMITS[query.kind].maxBookingCount,
    heldBookingCount,
    maxPurposeLength: MAX_PURPOSE_LENGTH,
    isSchoolClosed: isClosed,
    noShows,
    canBook: isStudent && !isBlocked,
    canReserveLesson: !isStudent,
    lastLessonDate: addCalendarDays(today, LESSON_LIMITS.maxRepeatDaysAhead),
  };
}
