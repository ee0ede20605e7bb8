import { and, eq, sql } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { users } from '../users/tables.ts';
import type { ClassSummary } from './schemas.ts';
import { classes, classMembers } from './tables.ts';
import { buildOwnClassCondition } from './visibility.ts';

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
