import { and, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { ClassSummary } from './schemas.ts';
import { classes } from './tables.ts';

/** FROM and WHERE clauses over the active members of the outer query's class. */
export const activeMembersOfClass = sql`
  from class_members join users on users.id = class_members.user_id
  where class_members.class_id = classes.id and users.status = 'active'`;

export const classSummaryColumns = {
  id: classes.id,
  name: classes.name,
  grade: classes.grade,
  studentCount: sql<number>`(select count(*)::int ${activeMembersOfClass} and users.role = 'student')`,
  teacherNames: sql<
    string[]
  >`array(select users.name ${activeMembersOfClass} and users.role = 'teacher' order by users.name)`,
};

export function listClasses({ db, school, actor }: UserContext): Promise<ClassSummary[]> {
  const membershipCondition = sql`${classes.id} in (select class_id from class_members where user_id = ${actor.id})`;
  return db
    .select(classSummaryColumns)
    .from(classes)
    .where(and(eq(classes.schoolId, school.id), actor.role === 'admin' ? undefined : membershipCondition))
    .orderBy(classes.grade, classes.name);
}
