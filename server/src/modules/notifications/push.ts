import { and, eq, gte, ne } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { countUnreadNotifications, listInboxItems, UNREAD_CONDITION } from './queries.ts';
import type { PendingPushes, SendPushInput } from './schemas.ts';
import { notifyUsers } from './service.ts';
import { notificationRecipients, pushRegistrations } from './tables.ts';

const MAX_PENDING_PUSHES = 20;
const countTestPush = defineRateLimit(5, 60);

/** Binds the installation to the caller's session, and unbinds it from any other. A repeat changes nothing. */
export function registerInstallation(outerContext: UserContext, installationId: string): Promise<void> {
  return runInTransaction(outerContext, async ({ db, school, actor: { sessionId }, now }) => {
    await db
      .delete(pushRegistrations)
      .where(
        and(
          eq(pushRegistrations.schoolId, school.id),
          eq(pushRegistrations.installationId, installationId),
          ne(pushRegistrations.sessionId, sessionId),
        ),
      );
    await db
      .insert(pushRegistrations)
      .values({ sessionId, schoolId: school.id, installationId, registeredAt: now })
      .onConflictDoUpdate({ target: pushRegistrations.sessionId, set: { installationId } });
  });
}

/** Returns the newest unread notifications since the session registered. The app skips those it has shown. */
export async function listPendingPushes(context: UserContext): Promise<PendingPushes> {
  const [registration] = await context.db
    .select()
    .from(pushRegistrations)
    .where(eq(pushRegistrations.sessionId, context.actor.sessionId));
  const unreadCount = await countUnreadNotifications(context);
  if (!registration) return { notifications: [], unreadCount };

  const condition = and(UNREAD_CONDITION, gte(notificationRecipients.createdAt, registration.registeredAt));
  const items = await listInboxItems(context, condition, MAX_PENDING_PUSHES);
  return { notifications: items.reverse(), unreadCount };
}

export async function sendPush(context: UserContext, { userId, payload }: SendPushInput): Promise<void> {
  if (userId !== context.actor.id) throw new ApiError('FORBIDDEN', "userId must be the caller's own id");
  await countTestPush(userId);
  await runInTransaction(context, transaction =>
    notifyUsers(transaction, [userId], { ...payload, urgent: true }),
  );
}
