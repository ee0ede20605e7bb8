import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { addCalendarDays, getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildManagedResidentCondition } from '../dorm/queries.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import type { StudentLeave } from './schemas.ts';
import { oaRequests } from './tables.ts';

function buildScopeCondition({ actor }: UserContext): SQL | undefined {
  if (actor.role === 'admin') return undefined;
  return actor.role === 'teacher'
    ? buildSharedClassCondition(users.id, actor.id)
    : buildManagedResidentCondition(users.id, actor.id);
}

/** Lists the approved leave of the caller's students that overlaps today, by end time. It omits the reason. */
export async function listLeavesToday(context: UserContext, query: PageQuery): Promise<Page<StudentLeave>> {
  const { timezone } = context.school;
  const today = getLocalDate(context.now, timezone);
  const rows = await context.db
    .select({
      id: oaRequests.id,
      student: userSummaryColumns,
      startsAt: oaRequests.startsAt,
      endsAt: oaRequests.endsAt,
    })
    .from(oaRequests)
    .innerJoin(users, eq(users.id, oaRequests.requesterId))
    .where(
      and(
        eq(oaRequests.schoolId, context.school.id),
        eq(oaRequests.type, 'leave'),
        eq(oaRequests.status, 'approved'),
        gt(oaRequests.endsAt, getLocalInstant(today, 0, timezone)),
        lt(oaRequests.startsAt, getLocalInstant(addCalendarDays(today, 1), 0, timezone)),
        eq(users.role, 'student'),
        buildScopeCondition(context),
        buildTimeCursorCondition(query.cursor, oaRequests.endsAt, oaRequests.id, 'asc'),
      ),
    )
    .orderBy(oaRequests.endsAt, oaRequests.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, leave => [leave.endsAt, leave.id]);
}
