import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { classes } from './tables.ts';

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
