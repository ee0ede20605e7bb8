import { and, countDistinct, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { addCalendarDays, getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { classes, classMembers } from '../classes/tables.ts';
import { buildOwnClassCondition } from '../classes/visibility.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { users } from '../users/tables.ts';
import { checkInColumns } from './queries.ts';
import type { StudentHealth, StudentHealthStatus } from './schemas.ts';
import { healthCheckIns } from './tables.ts';

const NOON_MINUTE = 12 * 60;
const STATUS_ORDER: StudentHealthStatus[] = ['flagged', 'pending', 'onLeave', 'well'];

export interface RosterEntry {
  className: string;
  student: StudentHealth;
}

export interface StatusCount {
  /** Null in the rows that count all classes together. */
  classId: string | null;
  status: StudentHealthStatus;
  studentCount: number;
}

/** Leave is evaluated at the current time for today, and at noon for another date. */
function buildStatusExpression({ school, now }: UserContext, date: string): SQL<StudentHealthStatus> {
  const isToday = date === getLocalDate(now, school.timezone);
  const leaveInstant = isToday ? now : getLocalInstant(date, NOON_MINUTE, school.timezone);
  return sql`case
    when ${healthCheckIns.flagged} then 'flagged'
    when ${healthCheckIns.id} is not null then 'well'
    when ${buildOnLeaveCondition(users.id, leaveInstant)} then 'onLeave'
    else 'pending' end`;
}

/** One row per class and active student whose account existed on `date`. */
function buildRosterSubquery(context: UserContext, date: string, classId?: string) {
  const dayEnd = getLocalInstant(addCalendarDays(date, 1), 0, context.school.timezone);
  return context.db
    .select({
      classId: classMembers.classId,
      studentId: classMembers.userId,
      checkInId: sql`${healthCheckIns.id}`.as('check_in_id'),
      status: buildStatusExpression(context, date).as('health_status'),
    })
    .from(classes)
    .innerJoin(classMembers, eq(classMembers.classId, classes.id))
    .innerJoin(users, eq(users.id, classMembers.userId))
    .leftJoin(healthCheckIns, and(eq(healthCheckIns.userId, users.id), eq(healthCheckIns.date, date)))
    .where(
      and(
        buildOwnClassCondition(context),
        classId ? eq(classes.id, classId) : undefined,
        eq(users.role, 'student'),
        eq(users.status, 'active'),
        lt(users.createdAt, dayEnd),
      ),
    )
    .as('roster');
}

/** Lists the students of one or all of the caller's classes, by class, then flagged first. */
export async function listRoster(
  context: UserContext,
  date: string,
  classId?: string,
): Promise<RosterEntry[]> {
  const roster = buildRosterSubquery(context, date, classId);
  const rows = await context.db
    .select({
      className: classes.name,
      id: users.id,
      name: users.name,
      accountNo: users.accountNo,
      status: roster.status,
      checkIn: checkInColumns,
    })
    .from(roster)
    .innerJoin(classes, eq(classes.id, roster.classId))
    .innerJoin(users, eq(users.id, roster.studentId))
    .leftJoin(healthCheckIns, eq(healthCheckIns.id, roster.checkInId))
    .orderBy(
      classes.grade,
      classes.name,
      sql`array_position(${sql.param(STATUS_ORDER)}::text[], ${roster.status})`,
      users.name,
    );
  return rows.map(({ className, ...student }) => ({ className, student }));
}

export function countRosterByStatus(
  context: UserContext,
  date: string,
  classId?: string,
): Promise<StatusCount[]> {
  const roster = buildRosterSubquery(context, date, classId);
  return context.db
    .select({ classId: roster.classId, status: roster.status, studentCount: countDistinct(roster.studentId) })
    .from(roster)
    .groupBy(roster.status, sql`rollup (${roster.classId})`);
}
