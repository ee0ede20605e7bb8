import { and, count, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { addCalendarDays, getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { classes, classMembers } from '../classes/tables.ts';
import { buildOwnClassCondition } from '../classes/list-classes.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { users } from '../users/tables.ts';
import { checkInColumns } from './queries.ts';
import type { HealthCounts, StudentHealth, StudentHealthStatus } from './schemas.ts';
import { healthCheckIns } from './tables.ts';

const NOON_MINUTE = 12 * 60;
const STATUS_ORDER: StudentHealthStatus[] = ['flagged', 'pending', 'onLeave', 'well'];

export interface RosterEntry {
  className: string;
  student: StudentHealth;
}

/** Leave is evaluated at the current time for today, and at noon for another date. */
function buildStatusExpression({ school, now }: UserContext, date: string): SQL<StudentHealthStatus> {
  const isToday = date === getLocalDate(now, school.timezone);
  const leaveInstant = isToday ? now : getLocalInstant(date, NOON_MINUTE, school.timezone);
  const checkIn = sql`select from health_check_ins
    where school_id = ${school.id} and date = ${date} and user_id = users.id`;
  return sql`case
    when exists (${checkIn} and flagged) then 'flagged'
    when exists (${checkIn}) then 'well'
    when ${buildOnLeaveCondition(users.id, leaveInstant)} then 'onLeave'
    else 'pending' end`;
}

/** Matches the active students whose account existed on `date`. */
function buildStudentCondition({ school }: UserContext, date: string): SQL | undefined {
  return and(
    eq(users.schoolId, school.id),
    eq(users.role, 'student'),
    eq(users.status, 'active'),
    lt(users.createdAt, getLocalInstant(addCalendarDays(date, 1), 0, school.timezone)),
  );
}

/** One row per class of the caller and student in it. */
function buildRosterSubquery(context: UserContext, date: string, classId?: string) {
  return context.db
    .select({
      classId: classMembers.classId,
      studentId: classMembers.userId,
      checkInId: sql`(select id from health_check_ins where user_id = users.id and date = ${date})`.as(
        'check_in_id',
      ),
      status: buildStatusExpression(context, date).as('health_status'),
    })
    .from(classes)
    .innerJoin(classMembers, eq(classMembers.classId, classes.id))
    .innerJoin(users, eq(users.id, classMembers.userId))
    .where(
      and(
        buildOwnClassCondition(context),
        classId ? eq(classes.id, classId) : undefined,
        buildStudentCondition(context, date),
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

export function sumStatusCounts(rows: { status: StudentHealthStatus; studentCount: number }[]): HealthCounts {
  const counts = { total: 0, well: 0, flagged: 0, onLeave: 0, pending: 0 };
  for (const { status, studentCount } of rows) {
    counts[status] += studentCount;
    counts.total += studentCount;
  }
  return counts;
}

/** Returns the counts of each of the caller's classes that has a student, by class id. */
export async function countStudentsByClass(
  context: UserContext,
  date: string,
): Promise<Map<string, HealthCounts>> {
  const roster = buildRosterSubquery(context, date);
  const rows = await context.db
    .select({ classId: roster.classId, status: roster.status, studentCount: count() })
    .from(roster)
    .groupBy(roster.classId, roster.status);
  const rowsByClassId = new Map<string, typeof rows>();
  for (const row of rows) rowsByClassId.set(row.classId, [...(rowsByClassId.get(row.classId) ?? []), row]);
  return new Map([...rowsByClassId].map(([classId, classRows]) => [classId, sumStatusCounts(classRows)]));
}

/** Counts the students of all the caller's classes. A student in several classes counts once. */
export async function countStudents(context: UserContext, date: string): Promise<HealthCounts> {
  const { db } = context;
  const memberIds = db
    .select({ userId: classMembers.userId })
    .from(classMembers)
    .innerJoin(classes, eq(classes.id, classMembers.classId))
    .where(buildOwnClassCondition(context));
  const students = db
    .select({ status: buildStatusExpression(context, date).as('health_status') })
    .from(users)
    .where(and(buildStudentCondition(context, date), inArray(users.id, memberIds)))
    .as('students');
  return sumStatusCounts(
    await db
      .select({ status: students.status, studentCount: count() })
      .from(students)
      .groupBy(students.status),
  );
}
