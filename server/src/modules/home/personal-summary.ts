import { and, eq, gte, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/client.ts';
import { buildOpaquePlaceholder } from '../../db/columns.ts';
import { getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { netSpendCents } from '../card/queries.ts';
import { cards, cardTransactions } from '../card/tables.ts';
import { healthCheckIns } from '../health/tables.ts';
import { users } from '../users/tables.ts';

const getSummaryQuery = definePreparedQuery(db => {
  const spendToday = db
    .select({ spendCents: netSpendCents.as('spend_cents') })
    .from(cardTransactions)
    .where(
      and(
        eq(cardTransactions.userId, buildOpaquePlaceholder('userId', 'uuid')),
        gte(cardTransactions.at, buildOpaquePlaceholder('dayStart', 'timestamptz')),
      ),
    );
  return db
    .select({
      healthCheckIn: {
        tempC: healthCheckIns.tempC,
        flagged: healthCheckIns.flagged,
        updatedAt: healthCheckIns.updatedAt,
      },
      card: { balanceCents: cards.balanceCents, status: cards.status },
      spendTodayCents: sql`${spendToday}`.mapWith(Number),
      unreadNoticeCount: sql<number>`(
        select count(*)::int from notice_recipients where user_id = users.id and read_at is null)`,
      latestNoticeTitle: sql<string | null>`(
        select title from notices where id = (
          select notice_id from notice_recipients where user_id = users.id order by created_at desc limit 1))`,
      unreadMessageCount: sql<number>`(
        select count(*)::int from messages where recipient_id = users.id and read_at is null)`,
      unreadNotificationCount: sql<number>`(
        select count(*)::int from notification_recipients where user_id = users.id and read_at is null)`,
      hasActiveHelpRequest: sql<boolean>`exists (
        select from alerts
        where school_id = users.school_id and subject_id = users.id and kind = 'helpRequest' and resolved_at is null)`,
      // These let `getHome` skip the queries for the sections that are empty, as most are for most users.
      hasBooking: sql<boolean>`exists (
        select from bookings where user_id = users.id and starts_at >= ${buildOpaquePlaceholder('dayStart', 'timestamptz')})`,
      hasPendingRequest: sql<boolean>`exists (
        select from oa_requests where requester_id = users.id and status = 'pending')`,
      hasBed: sql<boolean>`exists (select from dorm_assignments where user_id = users.id)`,
      hasRollCall: sql<boolean>`exists (
        select from roll_calls where school_id = users.school_id and ended_at is null)`,
    })
    .from(users)
    .leftJoin(cards, eq(cards.userId, users.id))
    .leftJoin(
      healthCheckIns,
      and(
        eq(healthCheckIns.userId, users.id),
        eq(healthCheckIns.date, buildOpaquePlaceholder('date', 'date')),
      ),
    )
    .where(eq(users.id, buildOpaquePlaceholder('userId', 'uuid')))
    .prepare('get_home_summary');
});

/** Reads the figures that every role's Home shows, in one statement. */
export async function getPersonalSummary({ db, school, actor, now }: UserContext) {
  const date = getLocalDate(now, school.timezone);
  const dayStart = getLocalInstant(date, 0, school.timezone).toISOString();
  return getOnlyRow(await getSummaryQuery(db).execute({ userId: actor.id, date, dayStart }));
}
