import { and, eq, sql } from 'drizzle-orm';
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
import { bookings, rooms } from './tables.ts';
import { roomColumns } from './view.ts';

function listSlots(date: string, timezone: string): Availability['slots'] {
  return Array.from({ length: SLOT_COUNT }, (_, slot) => {
    const startsAt = getSlotStart(date, slot, timezone);
    return { startsAt, endsAt: getSlotStart(date, slot + 1, timezone), ...getCheckInWindow(startsAt) };
  });
}

/** The first slot, the exclusive last slot and, if the booking is the caller's own, its id. */
type OccupiedRange = [startSlot: number, endSlot: number, ownBookingId: string | null];

/** Returns the ranges that active bookings occupy on `date`, by room id. */
async function getOccupiedRanges(context: UserContext, date: string): Promise<Map<string, OccupiedRange[]>> {
  const { id, userId, startSlot, endSlot } = bookings;
  const rows = await context.db
    .select({
      roomId: bookings.roomId,
      ranges: sql<OccupiedRange[]>`json_agg(json_build_array(
        ${startSlot}, ${endSlot}, case when ${userId} = ${context.actor.id} then ${id} end))`,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.schoolId, context.school.id),
        eq(bookings.date, date),
        buildActiveCondition(context.now),
      ),
    )
    .groupBy(bookings.roomId);
  return new Map(rows.map(row => [row.roomId, row.ranges]));
}

function buildRoomSlots(ranges: OccupiedRange[] = []): RoomSlot[] {
  const slots = new Array<RoomSlot>(SLOT_COUNT).fill({ state: 'available' });
  for (const [startSlot, endSlot, bookingId] of ranges) {
    slots.fill(bookingId ? { state: 'ownBooking', bookingId } : { state: 'reserved' }, startSlot, endSlot);
  }
  return slots;
}

export async function getAvailability(context: UserContext, query: AvailabilityQuery): Promise<Availability> {
  const today = getLocalDate(context.now, context.school.timezone);
  const date = query.date ?? today;
  const [roomRows, occupiedRanges, heldBookingCount, isClosed, noShows] = await Promise.all([
    context.db
      .select(roomColumns)
      .from(rooms)
      .where(and(eq(rooms.schoolId, context.school.id), eq(rooms.kind, query.kind))),
    getOccupiedRanges(context, date),
    countHeldBookings(context, query.kind),
    isSchoolClosed(context, date),
    getNoShowSummary(context, context.actor.id),
  ]);
  const isStudent = context.actor.role === 'student';
  const limits = isStudent ? BOOKING_LIMITS[query.kind] : LESSON_LIMITS;
  const isBlocked = query.kind === 'piano' && noShows.blockedUntil !== null;

  return {
    date,
    bookableDates: Array.from({ length: limits.maxDaysAhead + 1 }, (_, day) => addCalendarDays(today, day)),
    slots: listSlots(date, context.school.timezone),
    rooms: sortRoomsByName(roomRows).map(room => ({
      ...room,
      slots: buildRoomSlots(occupiedRanges.get(room.id)),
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
