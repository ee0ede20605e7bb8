import { and, eq, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import type { ClassInput } from './schemas.ts';
import { classMembers } from './tables.ts';

/** Creates the classes whose name is new, and sets the grade of the others. */
export async function upsertClassesInBulk(context: SchoolContext, inputs: ClassInput[]): Promise<void> {
  await context.db.execute(sql`
    insert into classes (school_id, name, grade)
    select ${context.school.id}, name, grade
    from jsonb_to_recordset(${JSON.stringify(inputs)}::jsonb) as input(name text, grade integer)
    on conflict (school_id, name) do update set grade = excluded.grade`);
}

/** Makes each user a member of exactly the existing classes that `classNames` lists. Call it in a transaction. */
export async function replaceMembershipsInBulk(
  { db, school }: SchoolContext,
  memberships: { userId: string; classNames: string[] }[],
): Promise<void> {
  const userIds = memberships.map(membership => membership.userId);
  const pairs = memberships.flatMap(({ userId, classNames }) => classNames.map(name => ({ userId, name })));
  await db
    .delete(classMembers)
    .where(and(eq(classMembers.schoolId, school.id), matchAnyId(classMembers.userId, userIds)));
  await db.execute(sql`
    insert into class_members (school_id, class_id, user_id)
    select classes.school_id, classes.id, input."userId"
    from jsonb_to_recordset(${JSON.stringify(pairs)}::jsonb) as input("userId" uuid, name text)
    join classes on classes.school_id = ${school.id} and classes.name = input.name`);
}
