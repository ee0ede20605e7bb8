import { randomUUID } from 'node:crypto';
import { and, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import { recordAudit } from '../audit/service.ts';
import { schoolClosures } from '../schools/tables.ts';
import { cancelBookings, notifyCancelledHolders } from './bulk-cancel.ts';
import { buildActiveCondition } from './conditions.ts';
import { closeOverdueBookings } from './deadlines.ts';
import type {
  CancelLessonRequest,
  CreateLessonRequest,
  LessonOccurrence,
  LessonPlan,
  LessonPreview,
} from './lesson-schemas.ts';
import { getBooking, lockBooking } from './queries.ts';
import { lockOpenRoom } from './rooms.ts';
import { LESSON_LIMITS } from './rules.ts';
import { assertValidSchedule, buildSchedule } from './schedule.ts';
import { bookingSchema, type Booking } from './schemas.ts';
import { occupySlots } from './slots.ts';
import { bookings } from './tables.ts';

function listWeeklyDates(context: UserContext, { date, repeatUntil = date }: LessonPlan): string[] {
  const today = getLocalDate(context.now, context.school.timezone);
  const lastDate = addCalendarDays(today, LESSON_LIMITS.maxRepeatDaysAhead);
  if (repeatUntil < date || repeatUntil > lastDate) {
    throw createFieldError('repeatUntil', `Expected a date from ${date} to ${lastDate}`);
  }
  const dates: string[] = [];
  for (let nextDate = date; nextDate <= repeatUntil; nextDate = addCalendarDays(nextDate, 7)) {
    dates.push(nextDate);
  }
  return dates;
}

/** Reports the state of each date of `plan` and saves nothing. */
export async function previewLesson(context: UserContext, plan: LessonPlan): Promise<LessonPreview> {
  await lockOpenRoom(context, plan.roomId);
  assertValidSchedule(context, buildSchedule(context, plan), LESSON_LIMITS);
  const dates = listWeeklyDates(context, plan);
  const closures = await context.db
    .select()
    .from(schoolClosures)
    .where(and(eq(schoolClosures.schoolId, context.school.id), gte(schoolClosures.endDate, plan.date)));
  const conflicts = await context.db
    .select({ date: bookings.date })
    .from(bookings)
    .where(
      and(
        eq(bookings.schoolId, context.school.id),
        inArray(bookings.date, dates),
        eq(bookings.roomId, plan.roomId),
        lt(bookings.startSlot, plan.endSlot),
        gt(bookings.endSlot, plan.startSlot),
        buildActiveCondition(context.now),
      ),
    );

  function getState(date: string): LessonOccurrence['state'] {
    if (closures.some(closure => closure.startDate <= date && date <= closure.endDate)) return 'schoolClosed';
    return conflicts.some(conflict => conflict.date === date) ? 'reserved' : 'available';
  }
  return { occurrences: dates.map(date => ({ date, state: getState(date) })) };
}

/** Stores one confirmed booking per date and returns the first. */
export async function createLesson(
  outerContext: UserContext,
  request: CreateLessonRequest,
): Promise<Booking> {
  await closeOverdueBookings(outerContext, eq(bookings.roomId, request.roomId));

  return executeIdempotently(outerContext, request, bookingSchema, async context => {
    const preview = await previewLesson(context, request);
    const occurrences = preview.occurrences.filter(({ date }) => !request.skippedDates.includes(date));
    if (occurrences.length === 0)
      throw createFieldError('skippedDates', 'Expected at least one date to remain');
    const closedOccurrence = occurrences.find(({ state }) => state === 'schoolClosed');
    if (closedOccurrence) throw new ApiError('ROOM_CLOSED', `School is closed on ${closedOccurrence.date}`);

    const lessonId = randomUUID();
    const rows = await context.db
      .insert(bookings)
      .values(
        occurrences.map(({ date }) => ({
          ...buildSchedule(context, { ...request, date }),
          schoolId: context.school.id,
          userId: context.actor.id,
          status: 'confirmed' as const,
          purpose: request.title,
          lessonId,
          repeatUntil: request.repeatUntil,
          createdAt: context.now,
        })),
      )
      .returning();
    await occupySlots(context, rows);
    return getBooking(context, getOnlyRow(rows).id);
  });
}

/** Makes the occurrences before `date` report the week before it as their last. */
async function endSeriesBefore(context: UserContext, lessonId: string, date: string): Promise<void> {
  await context.db
    .update(bookings)
    .set({ repeatUntil: addCalendarDays(date, -7) })
    .where(and(eq(bookings.lessonId, lessonId), lt(bookings.date, date)));
}

/** Cancels the occurrence `bookingId`. An administrator can cancel another user's, which notifies them. */
export function cancelLesson(
  outerContext: UserContext,
  bookingId: string,
  { includesLaterWeeks }: CancelLessonRequest,
): Promise<Booking> {
  return runInTransaction(outerContext, async context => {
    const { lessonId, startsAt } = await lockBooking(context, bookingId);
    if (!lessonId) throw new ApiError('NOT_FOUND', 'Lesson not found');
    const booking = await getBooking(context, bookingId);
    if (!booking.isOwn && context.actor.role !== 'admin') {
      throw new ApiError('FORBIDDEN', 'Caller is neither the holder nor an administrator');
    }
    if (booking.status === 'cancelled') return booking;
    if (!booking.canCancel) throw new ApiError('BOOKING_NOT_CANCELLABLE', 'Lesson has started');

    const scope = includesLaterWeeks
      ? and(eq(bookings.lessonId, lessonId), gte(bookings.startsAt, startsAt))
      : eq(bookings.id, bookingId);
    const rows = await cancelBookings(context, scope, booking.isOwn ? 'holder' : 'admin');
    if (includesLaterWeeks) await endSeriesBefore(context, lessonId, booking.date);
    if (!booking.isOwn) {
      await notifyCancelledHolders(context, rows);
      await recordAudit(context, 'lessonCancelled', booking.room, { cancelledBookingCount: rows.length });
    }
    return getBooking(context, bookingId);
  });
}
