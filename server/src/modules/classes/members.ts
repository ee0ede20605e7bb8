import { and, eq, not } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { publishApproverChange } from '../users/events.ts';
import { getUserSummary } from '../users/queries.ts';
import type { Role } from '../users/tables.ts';
import { lockClass } from './service.ts';
import { classes, classMembers } from './tables.ts';

export function canJoinClass(role: Role): boolean {
  return role === 'student' || role === 'teacher';
}

/** Call it in a transaction. Returns whether a membership changed. */
export async function replaceClassesOfUser(
  { db, school }: SchoolContext,
  userId: string,
  classIds: string[],
): Promise<boolean> {
  const classRows = await db
    .select({ id: classes.id })
    .from(classes)
    .where(and(eq(classes.schoolId, school.id), matchAnyId(classes.id, classIds)))
    .for('key share');
  if (classRows.length < new Set(classIds).size)
    throw new ApiError('NOT_FOUND', 'A class in classIds was not found');

  const removedRows = await db
    .delete(classMembers)
    .where(and(eq(classMembers.userId, userId), not(matchAnyId(classMembers.classId, classIds))))
    .returning();
  if (classRows.length === 0) return removedRows.length > 0;

  const addedRows = await db
    .insert(classMembers)
    .values(classRows.map(({ id }) => ({ schoolId: school.id, classId: id, userId })))
    .onConflictDoNothing()
    .returning();
  return removedRows.length + addedRows.length > 0;
}

function publishMembershipChange(context: SchoolContext, userId: string): void {
  publishChange(context, 'admin', { roles: ['admin'] });
  publishChange(context, 'account', { userIds: [userId] });
  publishApproverChange(context);
}

export function addClassMember(outerContext: UserContext, classId: string, userId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { name: className } = await lockClass(context, classId);
    const user = await getUserSummary(context, userId);
    if (!canJoinClass(user.role)) throw createFieldError('userId', 'Expected a student or a teacher');

    const addedRows = await context.db
      .insert(classMembers)
      .values({ schoolId: context.school.id, classId, userId })
      .onConflictDoNothing()
      .returning();
    if (addedRows.length === 0) return;
    await recordAudit(context, 'classMemberAdded', user, { className });
    publishMembershipChange(context, userId);
  });
}

export function removeClassMember(outerContext: UserContext, classId: string, userId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { name: className } = await lockClass(context, classId);
    const user = await getUserSummary(context, userId);
    const removedRows = await context.db
      .delete(classMembers)
      .where(and(eq(classMembers.classId, classId), eq(classMembers.userId, userId)))
      .returning();
    if (removedRows.length === 0) return;
    await recordAudit(context, 'classMemberRemoved', user, { className });
    publishMembershipChange(context, userId);
  });
}
