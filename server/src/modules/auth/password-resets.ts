import { and, eq } from 'drizzle-orm';
import { runInTransaction, type BaseContext, type SchoolContext } from '../../context.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { publishChange } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/service.ts';
import { listAdminIds } from '../users/queries.ts';
import { findActiveAccount } from './queries.ts';
import type { AccountKey } from './schemas.ts';
import { passwordResetRequests } from './tables.ts';

const limitResetRequests = defineRateLimit(5, 60 * 60);

/** Does nothing for an unknown or disabled account, or for one that already has an open request. */
export async function requestPasswordReset(baseContext: BaseContext, account: AccountKey): Promise<void> {
  await limitResetRequests(JSON.stringify([account.schoolCode, account.accountNo]));
  const match = await findActiveAccount(baseContext, account);
  if (!match) return;
  const { user, school } = match;

  await runInTransaction({ ...baseContext, school }, async context => {
    const insertedRows = await context.db
      .insert(passwordResetRequests)
      .values({ schoolId: school.id, userId: user.id, requestedAt: context.now })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length === 0) return;

    await notifyUsers(context, await listAdminIds(context), {
      kind: 'passwordResetRequested',
      subjectId: user.id,
      params: { name: user.name },
    });
    publishChange(context, 'admin', { roles: ['admin'] });
  });
}

/** Returns whether the user had an open request. */
export async function closePasswordResetRequest(context: SchoolContext, userId: string): Promise<boolean> {
  const deletedRows = await context.db
    .delete(passwordResetRequests)
    .where(
      and(eq(passwordResetRequests.schoolId, context.school.id), eq(passwordResetRequests.userId, userId)),
    )
    .returning();
  return deletedRows.length > 0;
}
