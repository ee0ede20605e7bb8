import { and, eq, gt, lt, or } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { listAdminIds, lockUser } from '../users/queries.ts';
import { buildActiveCondition } from './conditions.ts';
import { closeOverdueBookings } from './deadlines.ts';
import { getNoShowSummary } from './no-shows.ts';
import { sendBookingNotification } from './notifications.ts';
import { countHeldBookings, getBooking } from './queries.ts';
import { lockOpenRoom } from './rooms.ts';
import { BOOKING_LIMITS } from './rules.ts';
import { assertValidSchedule, buildSchedule, type Schedule } from './schedule.ts';
import { bookingSchema, type Booking, type CreateBookingRequest } from './schemas.ts';
import { occupySlots } from './slots.ts';
import { bookings, type BookingRow, type Room } from './tables.ts';

function assertValidDetails(room: Room, { purpose, attendeeCount = 1 }: CreateBookingRequest): void {
  if (room.kind === 'lab' && purpose === undefined) throw createFieldError('purpose', 'Required for a lab');
  if (attendeeCount > room.capacity) {
    throw createFieldError('attendeeCount', `Expected at most the capacity, ${room.capacity}`);
  }
}

async function assertPianoNotBlocked(context: UserContext): Promise<void> {
  const { blockedUntil } = await getNoShowSummary(context, context.actor.id);
  if (blockedUntil) {
    throw new ApiError('BOOKING_BLOCKED', 'Piano booking is blocked after repeated no-shows', {
      blockedUntil,
    });
  }
}

async function assertWithinUserLimits(context: UserContext, room: Room, schedule: Schedule): Promise<void> {
  await lockUser(context, context.actor.id);
  const limit = BOOKING_LIMITS[room.kind].maxBookingCount;
  if ((await countHeldBookings(context, room.kind)) >= limit) {
    const code = room.kind === 'lab' ? 'PENDING_BOOKING_LIMIT_EXCEEDED' : 'BOOKING_LIMIT_EXCEEDED';
    throw new ApiError(code, `User already holds ${limit} ${room.kind} bookings`, { limit });
  }
  const overlapCount = await context.db.$count(
    bookings,
    and(
      eq(bookings.userId, context.actor.id),
      buildActiveCondition(context.now),
      lt(bookings.startsAt, schedule.endsAt),
      gt(bookings.endsAt, schedule.startsAt),
    ),
  );
  if (overlapCount > 0) throw new ApiError('BOOKING_TIME_CONFLICT', 'User has another booking at that time');
}

/** Administrators can decide any lab booking, but are notified only when the student has no class teacher. */
async function notifyApprovers(context: UserContext, booking: BookingRow): Promise<void> {
  const teacherIds = await listClassTeacherIds(context, booking.userId);
  await sendBookingNotification(context, booking, 'labBookingRequested', {
    recipientIds: teacherIds.length > 0 ? teacherIds : await listAdminIds(context),
    params: { name: context.actor.name },
  });
}

export async function createBooking(
  outerContext: UserContext,
  request: CreateBookingRequest,
): Promise<Booking> {
  // The block and the slots must reflect passed deadlines when the job worker is stopped, too.
  await closeOverdueBookings(
    outerContext,
    or(eq(bookings.userId, outerContext.actor.id), eq(bookings.roomId, request.roomId)),
  );

  return executeIdempotently(outerContext, request, bookingSchema, async context => {
    const room = await lockOpenRoom(context, request.roomId);
    if (await isSchoolClosed(context, request.date)) {
      throw new ApiError('ROOM_CLOSED', `School is closed on ${request.date}`);
    }
    const schedule = buildSchedule(context, request);
    assertValidSchedule(context, schedule, BOOKING_LIMITS[room.kind]);
    assertValidDetails(room, request);
    if (room.kind === 'piano') await assertPianoNotBlocked(context);
    await assertWithinUserLimits(context, room, schedule);

    const booking = getOnlyRow(
      await context.db
        .insert(bookings)
        .values({
          ...schedule,
          schoolId: context.school.id,
          userId: context.actor.id,
          status: room.kind === 'lab' ? 'pending' : 'confirmed',
          purpose: request.purpose,
          attendeeCount: request.attendeeCount,
          createdAt: context.now,
        })
        .returning(),
    );
    await occupySlots(context, [booking]);
    if (booking.status === 'pending') await notifyApprovers(context, booking);
    return getBooking(context, booking.id);
  });
}
