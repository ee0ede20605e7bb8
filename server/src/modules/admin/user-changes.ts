import { and, eq } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { lockSchool } from '../schools/service.ts';
import { publishApproverChange } from '../users/events.ts';
import { users, type User } from '../users/tables.ts';
import { getAdminUserDetail, isLastAdmin } from './user-queries.ts';
import type { AdminUserDetail } from './user-schemas.ts';

export async function getUserRow(context: SchoolContext, userId: string): Promise<User> {
  const rows = await context.db
    .select()
    .from(users)
    .where(and(eq(users.schoolId, context.school.id), eq(users.id, userId)));
  return requireRow(rows, 'User');
}

export async function assertNotLastAdmin(context: SchoolContext, user: User): Promise<void> {
  if (await isLastAdmin(context, user)) {
    throw new ApiError('LAST_ADMIN', 'The school would have no active administrator');
  }
}

/**
 * Runs `operation` on a user in a transaction, announces the change and returns the user's new state.
 * A school's changes are serialised, so that two administrators cannot disable each other concurrently.
 */
export function changeUser(
  outerContext: UserContext,
  userId: string,
  operation: (context: UserContext, user: User) => Promise<void>,
): Promise<AdminUserDetail> {
  return runInTransaction(outerContext, async context => {
    await lockSchool(context);
    await operation(context, await getUserRow(context, userId));
    publishChange(context, 'admin', { roles: ['admin'] });
    publishChange(context, 'account', { userIds: [userId] });
    publishApproverChange(context);
    return getAdminUserDetail(context, userId);
  });
}
