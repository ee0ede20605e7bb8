import { eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.ts';
import type { Database } from '../../db/client.ts';
import { hasLock, isTerminalOnline } from '../terminals/queries.ts';
import { terminals, type Terminal } from '../terminals/tables.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { buildApproverCondition } from './conditions.ts';
import { getBookingCheckInWindow, getCurrentStatus, isCancellable, isCheckInOpen } from './rules.ts';
import type { Booking } from './schemas.ts';
import { bookings, rooms } from './tables.ts';

export const roomColumns = {
  id: rooms.id,
  kind: rooms.kind,
  name: rooms.name,
  location: rooms.location,
  capacity: rooms.capacity,
  open: rooms.open,
};

const approvers = alias(users, 'approvers');
const supervisors = alias(users, 'supervisors');

/** Starts a query whose rows `toBooking` accepts. The caller adds the school or user condition. */
export function selectBookings(context: UserContext) {
  return buildBookingSelect(context.db, buildApproverCondition(context.actor));
}

export function buildBookingSelect(db: Database, approverCondition: SQL) {
  return db
    .select({
      booking: bookings,
      room: roomColumns,
      holder: userSummaryColumns,
      terminal: {
        id: terminals.id,
        type: terminals.type,
        deviceKind: terminals.deviceKind,
        lastSeenAt: terminals.lastSeenAt,
      },
      approverName: approvers.name,
      checkedInByName: supervisors.name,
      isApprover: sql<boolean>`${approverCondition}`,
    })
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(terminals, sql`${terminals.roomId} = ${rooms.id} and ${terminals.retiredAt} is null`)
    .leftJoin(approvers, eq(approvers.id, bookings.approverId))
    .leftJoin(supervisors, eq(supervisors.id, bookings.checkedInById));
}

type SelectedBooking = Awaited<ReturnType<typeof selectBookings>>[number];

export function getTerminalStatus(terminal: Pick<Terminal, 'lastSeenAt'> | null): Booking['terminalStatus'] {
  if (!terminal) return 'none';
  return isTerminalOnline(terminal) ? 'online' : 'offline';
}

export function toBooking({ actor, now }: UserContext, row: SelectedBooking): Booking {
  const { booking } = row;
  const status = getCurrentStatus(booking, now);
  const terminalStatus = getTerminalStatus(row.terminal);
  const isOwn = booking.userId === actor.id;
  const isLesson = booking.lessonId !== null;
  // A terminal can send heartbeats and still fail to acknowledge an unlock command.
  const isTerminalUsable = terminalStatus === 'online' && booking.noShowExcuse !== 'terminalUnavailable';

  return {
    id: booking.id,
    room: row.room,
    date: booking.date,
    startsAt: booking.startsAt,
    endsAt: booking.endsAt,
    ...getBookingCheckInWindow(booking),
    status,
    holder: row.holder,
    isOwn,
    isLesson,
    repeatUntil: booking.repeatUntil,
    purpose: booking.purpose,
    attendeeCount: booking.attendeeCount,
    approverName: row.approverName,
    comment: booking.comment,
    decidedAt: booking.decidedAt,
    checkedInAt: booking.checkedInAt,
    checkedInByName: row.checkedInByName,
    completedAt: booking.completedAt,
    noShowExcuse: status === 'noShow' ? booking.noShowExcuse : null,
    cancelReason: booking.cancelReason,
    terminalStatus,
    hasDoorLock: row.terminal !== null && hasLock(row.terminal),
    hasBeacon: row.terminal?.deviceKind === 'hardware',
    createdAt: booking.createdAt,
    canCancel: (isOwn || (isLesson && actor.role === 'admin')) && isCancellable(booking, now),
    canCheckIn: isOwn && (isCheckInOpen(booking, now) || status === 'checkedIn'),
    canCheckInManually: !isOwn && !isLesson && !isTerminalUsable && isCheckInOpen(booking, now),
    canEnd: isOwn && status === 'checkedIn',
    canDecide: row.isApprover && status === 'pending',
  };
}
