import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { users } from '../users/tables.ts';
import type { ClassSummary } from './schemas.ts';
import { classes, classMembers } from './tables.ts';

/** Matches every class of the school for an administrator, and the caller's own classes for anyone else. */
export function buildOwnClassCondition({ school, actor }: UserContext): SQL | undefined {
  const membershipCondition = sql`${classes.id} in (select class_id from class_members where user_id = ${actor.id})`;
  return and(eq(classes.schoolId, school.id), actor.role === 'admin' ? undefined : membershipCondition);
}

export interface ClassName {
  id: string;
  name: string;
}

export function listOwnClasses(context: UserContext, condition?: SQL): Promise<ClassName[]> {
  return context.db
    .select({ id: classes.id, name: classes.name })
    .from(classes)
    .where(and(buildOwnClassCondition(context), condition))
    .orderBy(classes.grade, classes.name);
}

export async function getOwnClass(context: UserContext, classId: string): Promise<ClassName> {
  return requireRow(await listOwnClasses(context, eq(classes.id, classId)), 'Class');
}

/** Starts a query for classes with figures about their active members. The caller adds the condition. */
export function selectClasses({ db, school }: SchoolContext) {
  return db
    .select({
      summary: {
        id: classes.id,
        name: classes.name,
        grade: classes.grade,
        studentCount: sql<number>`count(*) filter (where ${users.role} = 'student')::int`,
        teacherNames: sql<string[]>`array(
          select unnest(array_agg(${users.name}) filter (where ${users.role} = 'teacher')) order by 1)`,
      },
      notActivatedCount: sql<number>`count(${users.id}) filter (where ${users.passwordHash} is null)::int`,
    })
    .from(classes)
    .leftJoin(classMembers, eq(classMembers.classId, classes.id))
    .leftJoin(
      users,
      and(eq(users.id, classMembers.userId), eq(users.schoolId, school.id), eq(users.status, 'active')),
    )
    .groupBy(classes.id);
}

export async function listClasses(context: UserContext): Promise<ClassSummary[]> {
  const rows = await selectClasses(context)
    .where(buildOwnClassCondition(context))
    .orderBy(classes.grade, classes.name);
  return rows.map(row => row.summary);
}
