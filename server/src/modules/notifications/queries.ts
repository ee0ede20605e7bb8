import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { NOTIFICATION_KINDS } from '../../contract/index.ts';
import type { InboxItem } from './schemas.ts';
import { notificationRecipients, notifications } from './tables.ts';

export const UNREAD_CONDITION = isNull(notificationRecipients.readAt);

/** Returns the caller's newest `limit` notifications that match `condition`, newest first. */
export async function listInboxItems(
  context: UserContext,
  condition: SQL | undefined,
  limit: number,
): Promise<InboxItem[]> {
  const { id, kind, subjectId, params, urgent, createdAt } = notifications;
  const rows = await context.db
    .select({ id, kind, subjectId, params, urgent, createdAt, readAt: notificationRecipients.readAt })
    .from(notificationRecipients)
    .innerJoin(notifications, eq(notifications.id, notificationRecipients.notificationId))
    .where(and(eq(notificationRecipients.userId, context.actor.id), condition))
    .orderBy(desc(notificationRecipients.createdAt), desc(notificationRecipients.notificationId))
    .limit(limit);
  return rows.map(row => ({ ...row, category: NOTIFICATION_KINDS[row.kind].category }));
}

export function countUnreadNotifications(context: UserContext): Promise<number> {
  return context.db.$count(
    notificationRecipients,
    and(eq(notificationRecipients.userId, context.actor.id), UNREAD_CONDITION),
  );
}
