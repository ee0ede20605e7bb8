import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import type { NotificationKind } from '../../contract/index.ts';
import { publishChange } from '../../realtime/events.ts';
import { notificationRecipients, notifications } from './tables.ts';

/** Marks the caller's notifications about `subjectId` as read, because the caller opened the subject itself. */
export async function markSubjectNotificationsRead(
  context: UserContext,
  subjectId: string,
  kinds: NotificationKind[],
): Promise<void> {
  const updatedRows = await context.db
    .update(notificationRecipients)
    .set({ readAt: context.now })
    .from(notifications)
    .where(
      and(
        eq(notificationRecipients.userId, context.actor.id),
        isNull(notificationRecipients.readAt),
        eq(notifications.id, notificationRecipients.notificationId),
        eq(notifications.subjectId, subjectId),
        inArray(notifications.kind, kinds),
      ),
    )
    .returning({ id: notificationRecipients.notificationId });
  if (updatedRows.length > 0) publishChange(context, 'notifications', { userIds: [context.actor.id] });
}

/** Removes the notifications about `subjectId` from every inbox. */
export async function deleteSubjectNotifications(context: SchoolContext, subjectId: string): Promise<void> {
  await context.db
    .delete(notifications)
    .where(and(eq(notifications.schoolId, context.school.id), eq(notifications.subjectId, subjectId)));
}
