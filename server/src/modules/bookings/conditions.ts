import { eq, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../../context.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { ACTIVE_STATUSES, CHECK_IN_LATE_MINUTES } from './rules.ts';
import { bookings } from './tables.ts';

/** True while a booking holds its slots and its next deadline is after `now`. See `getCurrentStatus`. */
export function buildActiveCondition(now: Date | SQL): SQL {
  return sql`(${inArray(bookings.status, ACTIVE_STATUSES)} and case
    when ${eq(bookings.status, 'pending')} then ${gt(bookings.startsAt, now)}
    when ${eq(bookings.status, 'checkedIn')} or ${isNotNull(bookings.lessonId)} then ${gt(bookings.endsAt, now)}
    else ${bookings.startsAt} + make_interval(mins => ${CHECK_IN_LATE_MINUTES}) > ${now} end)`;
}

export function buildPendingCondition(now: Date): SQL {
  return sql`(${eq(bookings.status, 'pending')} and ${gt(bookings.startsAt, now)})`;
}

/** True when `actor` is an administrator or a class teacher of the holder, and is not the holder. */
export function buildApproverCondition(actor: Actor): SQL {
  const isOtherUser = sql`${bookings.userId} <> ${actor.id}`;
  if (actor.role === 'admin') return isOtherUser;
  if (actor.role !== 'teacher') return sql`false`;
  return sql`(${isOtherUser} and ${buildSharedClassCondition(bookings.userId, actor.id)})`;
}
