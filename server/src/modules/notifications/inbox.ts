import { subDays } from 'date-fns';
import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { buildPage, buildTimeCursorCondition, type Page } from '../../http/pagination.ts';
import { publishChange } from '../../realtime/events.ts';
import { listInboxItems, UNREAD_CONDITION } from './queries.ts';
import type { InboxItem, InboxQuery } from './schemas.ts';
import { notificationRecipients, notifications } from './tables.ts';

const RETENTION_DAYS = 90;
/** One notification can have a whole school of recipient rows, so one run deletes few. */
const PURGE_BATCH_SIZE = 500;

export async function listInbox(context: UserContext, query: InboxQuery): Promise<Page<InboxItem>> {
  const { createdAt, notificationId } = notificationRecipients;
  const condition = and(
    query.filter === 'unread' ? UNREAD_CONDITION : undefined,
    buildTimeCursorCondition(query.cursor, createdAt, notificationId, 'desc'),
  );
  const items = await listInboxItems(context, condition, query.limit + 1);
  return buildPage(items, query.limit, item => [item.createdAt, item.id]);
}

async function markMatchingRead(context: UserContext, condition?: SQL): Promise<void> {
  const { rowCount } = await context.db
    .update(notificationRecipients)
    .set({ readAt: context.now })
    .where(and(eq(notificationRecipients.userId, context.actor.id), UNREAD_CONDITION, condition));
  if (rowCount) publishChange(context, 'notifications', { userIds: [context.actor.id] });
}

/** An id that is not in the caller's inbox is ignored: the notification may have been purged. */
export function markNotificationRead(context: UserContext, notificationId: string): Promise<void> {
  return markMatchingRead(context, eq(notificationRecipients.notificationId, notificationId));
}

export function markAllNotificationsRead(context: UserContext): Promise<void> {
  return markMatchingRead(context);
}

export async function purgeNotifications(context: SchoolContext): Promise<void> {
  const expiredIds = context.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.schoolId, context.school.id),
        lt(notifications.createdAt, subDays(context.now, RETENTION_DAYS)),
      ),
    )
    .limit(PURGE_BATCH_SIZE);
  await context.db.delete(notifications).where(inArray(notifications.id, expiredIds));
}
