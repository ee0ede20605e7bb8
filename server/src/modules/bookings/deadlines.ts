import { and, eq, inArray, isNull, lte, not, type SQL } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { listOutages } from '../terminals/queries.ts';
import { terminals } from '../terminals/tables.ts';
import { buildActiveCondition } from './conditions.ts';
import { getNoShowSummary } from './no-shows.ts';
import { sendBookingNotification } from './notifications.ts';
import { ACTIVE_STATUSES, getCheckInWindow, getCurrentStatus } from './rules.ts';
import { closeBookings } from './slots.ts';
import { bookings, type BookingRow } from './tables.ts';

async function findNoShowExcuse(
  context: SchoolContext,
  booking: BookingRow,
): Promise<BookingRow['noShowExcuse']> {
  if (booking.noShowExcuse) return booking.noShowExcuse;
  const [terminal] = await context.db
    .select({ id: terminals.id })
    .from(terminals)
    .where(and(eq(terminals.roomId, booking.roomId), isNull(terminals.retiredAt)));
  if (!terminal) return 'noTerminal';

  const { checkInOpensAt: from, checkInClosesAt: to } = getCheckInWindow(booking.startsAt);
  const outages = await listOutages(context, { terminalId: terminal.id }, { from, to });
  return outages.length > 0 ? 'terminalOutage' : null;
}

async function recordNoShow(context: SchoolContext, booking: BookingRow): Promise<void> {
  const noShowExcuse = await findNoShowExcuse(context, booking);
  await closeBookings(context, [booking], { status: 'noShow', noShowExcuse });
  if (noShowExcuse) {
    await sendBookingNotification(context, booking, 'bookingNoShowExcused');
    return;
  }
  const { count, limit, blockDays, blockedUntil } = await getNoShowSummary(context, booking.userId);
  await sendBookingNotification(context, booking, blockedUntil ? 'pianoBookingBlocked' : 'bookingNoShow', {
    params: { noShowCount: count, limit, blockDays },
  });
}

async function expireBooking(context: SchoolContext, booking: BookingRow): Promise<void> {
  await closeBookings(context, [booking], { status: 'rejected', decidedAt: booking.startsAt });
  await sendBookingNotification(context, booking, 'labBookingExpired');
}

/** Stores the status of each booking in `scope` whose deadline has passed: rejected, no-show or completed. */
export function closeOverdueBookings(outerContext: SchoolContext, scope?: SQL): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { now } = context;
    const rows = await context.db
      .select()
      .from(bookings)
      .where(
        and(
          eq(bookings.schoolId, context.school.id),
          inArray(bookings.status, ACTIVE_STATUSES),
          lte(bookings.startsAt, now),
          not(buildActiveCondition(now)),
          scope,
        ),
      )
      .orderBy(bookings.startsAt, bookings.id)
      .for('no key update');
    const selectByStatus = (status: BookingRow['status']): BookingRow[] =>
      rows.filter(booking => getCurrentStatus(booking, now) === status);

    await closeBookings(context, selectByStatus('completed'), { status: 'completed' });
    for (const booking of selectByStatus('rejected')) await expireBooking(context, booking);
    for (const booking of selectByStatus('noShow')) await recordNoShow(context, booking);
  });
}
