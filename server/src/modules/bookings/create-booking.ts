import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, createFieldError, requireRow } from '../../http/errors.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { lockUser } from '../users/queries.ts';
import { countHeldBookings, getBooking } from './queries.ts';
import { ACTIVE_STATUSES, getSlotStart, BOOKING_LIMITS } from './rules.ts';
import { bookingSchema, type Booking, type CreateBookingRequest } from './schemas.ts';
import { occupySlots } from './slots.ts';
import { bookings, rooms, type BookingRow, type Room } from './tables.ts';

type Schedule = Pick<BookingRow, 'date' | 'startSlot' | 'endSlot' | 'startsAt' | 'endsAt'>;

function buildSchedule(context: UserContext, { date, startSlot, endSlot }: CreateBookingRequest): Schedule {
  const { timezone } = context.school;
  const { maxSlotCount, maxDaysAhead } = BOOKING_LIMITS.piano;
  if (endSlot <= startSlot || endSlot - startSlot > maxSlotCount) {
    throw createFieldError('endSlot', `Expected 1 to ${maxSlotCount} slots after startSlot`);
  }
  if (date > addCalendarDays(getLocalDate(context.now, timezone), maxDaysAhead)) {
    throw new ApiError('BOOKING_TOO_FAR_AHEAD', `date is more than ${maxDaysAhead} days ahead`, {
      limit: maxDaysAhead,
    });
  }
  const startsAt = getSlotStart(date, startSlot, timezone);
  if (startsAt <= context.now) throw new ApiError('SLOT_IN_PAST', 'startSlot has already started');
  return { date, startSlot, endSlot, startsAt, endsAt: getSlotStart(date, endSlot, timezone) };
}

/** The share lock keeps the room from being closed until this transaction ends. */
async function lockOpenRoom(context: UserContext, roomId: string, date: string): Promise<Room> {
  const room = requireRow(
    await context.db
      .select()
      .from(rooms)
      .where(and(eq(rooms.id, roomId), eq(rooms.schoolId, context.school.id)))
      .for('share'),
    'Room',
  );
  if (!room.open || (await isSchoolClosed(context, date))) {
    throw new ApiError('ROOM_CLOSED', `Room is closed on ${date}`);
  }
  return room;
}

async function assertWithinUserLimits(context: UserContext, room: Room, schedule: Schedule): Promise<void> {
  await lockUser(context, context.actor.id);
  const limit = BOOKING_LIMITS[room.kind].maxBookingCount;
  if ((await countHeldBookings(context, room.kind)) >= limit) {
    throw new ApiError('BOOKING_LIMIT_EXCEEDED', `User already holds ${limit} future bookings`, { limit });
  }
  const overlapCount = await context.db.$count(
    bookings,
    and(
      eq(bookings.userId, context.actor.id),
      inArray(bookings.status, ACTIVE_STATUSES),
      lt(bookings.startsAt, schedule.endsAt),
      gt(bookings.endsAt, schedule.startsAt),
    ),
  );
  if (overlapCount > 0) throw new ApiError('BOOKING_TIME_CONFLICT', 'User has another booking at that time');
}

export function createBooking(outerContext: UserContext, request: CreateBookingRequest): Promise<Booking> {
  return executeIdempotently(outerContext, request, bookingSchema, async context => {
    const room = await lockOpenRoom(context, request.roomId, request.date);
    const schedule = buildSchedule(context, request);
    await assertWithinUserLimits(context, room, schedule);

    const booking = getOnlyRow(
      await context.db
        .insert(bookings)
        .values({
          ...schedule,
          schoolId: context.school.id,
          roomId: room.id,
          userId: context.actor.id,
          status: 'confirmed',
          createdAt: context.now,
        })
        .returning(),
    );
    await occupySlots(context, [booking]);
    return getBooking(context, booking.id);
  });
}
