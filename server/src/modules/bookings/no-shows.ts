import { addHours } from 'date-fns';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { getUserSummary } from '../users/queries.ts';
import { publishBookingChange } from './notifications.ts';
import { lockBooking } from './queries.ts';
import { getCheckInWindow } from './rules.ts';
import type { NoShow, NoShowSummary } from './schemas.ts';
import { bookings, rooms } from './tables.ts';

const NO_SHOW_POLICY = { limit: 3, periodDays: 30, blockDays: 7 };

/** Adds 24-hour days, so that the result does not depend on the server's timezone. */
function addFixedDays(instant: Date, dayCount: number): Date {
  return addHours(instant, dayCount * 24);
}

/** Returns the user's no-shows without an excuse in the last `dayCount` days, latest first. */
function listRecentNoShows(context: SchoolContext, userId: string, dayCount: number): Promise<NoShow[]> {
  return context.db
    .select({ bookingId: bookings.id, roomName: rooms.name, startsAt: bookings.startsAt })
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId))
    .where(
      and(
        eq(bookings.schoolId, context.school.id),
        eq(bookings.userId, userId),
        eq(bookings.status, 'noShow'),
        isNull(bookings.noShowExcuse),
        gt(bookings.startsAt, addFixedDays(context.now, -dayCount)),
      ),
    )
    .orderBy(desc(bookings.startsAt));
}

export function listCountedNoShows(context: SchoolContext, userId: string): Promise<NoShow[]> {
  return listRecentNoShows(context, userId, NO_SHOW_POLICY.periodDays);
}

/** Returns the end of the latest block that `noShows` (latest first) started, or null if they started none. */
function getBlockEnd(noShows: NoShow[]): Date | null {
  const { limit, periodDays, blockDays } = NO_SHOW_POLICY;
  const blockingNoShow = noShows.find((noShow, index) => {
    const firstNoShow = noShows[index + limit - 1];
    return firstNoShow !== undefined && firstNoShow.startsAt > addFixedDays(noShow.startsAt, -periodDays);
  });
  if (!blockingNoShow) return null;
  return addFixedDays(getCheckInWindow(blockingNoShow.startsAt).checkInClosesAt, blockDays);
}

/** The block is derived from the no-shows, so waiving one of them lifts it. */
export async function getNoShowSummary(context: SchoolContext, userId: string): Promise<NoShowSummary> {
  const { periodDays, blockDays } = NO_SHOW_POLICY;
  // The extra day covers the minutes between a booking's start and the start of the block.
  const noShows = await listRecentNoShows(context, userId, periodDays + blockDays + 1);
  const periodStart = addFixedDays(context.now, -periodDays);
  const blockEnd = getBlockEnd(noShows);
  return {
    ...NO_SHOW_POLICY,
    count: noShows.filter(noShow => noShow.startsAt > periodStart).length,
    blockedUntil: blockEnd && blockEnd > context.now ? blockEnd : null,
  };
}

/** Writes the audit entry. Waiving an excused no-show changes nothing. */
export function waiveNoShow(outerContext: UserContext, bookingId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const booking = await lockBooking(context, bookingId);
    if (booking.status !== 'noShow') throw new ApiError('NOT_FOUND', 'No-show not found');
    if (booking.noShowExcuse) return;

    await context.db.update(bookings).set({ noShowExcuse: 'waived' }).where(eq(bookings.id, bookingId));
    await recordAudit(context, 'noShowWaived', await getUserSummary(context, booking.userId), {
      date: booking.date,
    });
    publishBookingChange(context, [booking]);
    publishChange(context, 'rooms', { userIds: [booking.userId] });
  });
}
