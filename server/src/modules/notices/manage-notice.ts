import { and, eq, inArray, isNull } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { type Page, type PageQuery } from '../../http/pagination.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { deleteSubjectNotifications } from '../notifications/subjects.ts';
import { listUserSummaries } from '../users/queries.ts';
import type { UserSummary } from '../users/schemas.ts';
import { users } from '../users/tables.ts';
import { getNotice, isReminderAllowed } from './queries.ts';
import type { Notice, RecipientCount } from './schemas.ts';
import { noticeRecipients, notices, type NoticeRow } from './tables.ts';

/** Up to this many unread recipients are fetched by id and sorted. More are found sooner in name order. */
const MAX_SORTED_RECIPIENTS = 500;

function selectOwnNotice(context: UserContext, noticeId: string) {
  return context.db
    .select()
    .from(notices)
    .where(and(eq(notices.id, noticeId), eq(notices.authorId, context.actor.id)));
}

async function lockPublishedNotice(context: UserContext, noticeId: string): Promise<NoticeRow> {
  const notice = requireRow(await selectOwnNotice(context, noticeId).for('no key update'), 'Notice');
  if (notice.withdrawnAt) throw new ApiError('NOTICE_WITHDRAWN', 'Notice was withdrawn');
  return notice;
}

function selectUnreadRecipients(context: UserContext, noticeId: string) {
  return context.db
    .select({ userId: noticeRecipients.userId })
    .from(noticeRecipients)
    .where(and(eq(noticeRecipients.noticeId, noticeId), isNull(noticeRecipients.readAt)));
}

export async function listUnreadRecipients(
  context: UserContext,
  noticeId: string,
  query: PageQuery,
): Promise<Page<UserSummary>> {
  requireRow(await selectOwnNotice(context, noticeId), 'Notice');
  const recipients = await selectUnreadRecipients(context, noticeId).limit(MAX_SORTED_RECIPIENTS + 1);
  const unreadCondition =
    recipients.length > MAX_SORTED_RECIPIENTS
      ? inArray(users.id, selectUnreadRecipients(context, noticeId))
      : matchAnyId(
          users.id,
          recipients.map(recipient => recipient.userId),
        );
  return listUserSummaries(context, unreadCondition, query);
}

export function remindUnreadRecipients(outerContext: UserContext, noticeId: string): Promise<RecipientCount> {
  return runInTransaction(outerContext, async context => {
    const { title, urgent, remindedAt } = await lockPublishedNotice(context, noticeId);
    if (!isReminderAllowed(remindedAt, context.now)) {
      throw new ApiError('REMINDER_TOO_SOON', `Recipients were reminded at ${remindedAt?.toISOString()}`);
    }

    const recipients = await selectUnreadRecipients(context, noticeId);
    const recipientIds = recipients.map(recipient => recipient.userId);
    await context.db.update(notices).set({ remindedAt: context.now }).where(eq(notices.id, noticeId));
    await notifyUsers(context, recipientIds, {
      kind: 'noticeReminder',
      subjectId: noticeId,
      params: { title, authorName: context.actor.name },
      urgent,
    });
    publishChange(context, 'notices', { userIds: [context.actor.id] });
    return { recipientCount: recipientIds.length };
  });
}

/** Afterwards only the author can read the notice and its attachments. */
export function withdrawNotice(outerContext: UserContext, noticeId: string): Promise<Notice> {
  return runInTransaction(outerContext, async context => {
    const { title } = await lockPublishedNotice(context, noticeId);
    await context.db.update(notices).set({ withdrawnAt: context.now }).where(eq(notices.id, noticeId));
    const recipients = await context.db
      .delete(noticeRecipients)
      .where(eq(noticeRecipients.noticeId, noticeId))
      .returning({ userId: noticeRecipients.userId });
    await deleteSubjectNotifications(context, noticeId);
    await recordAudit(context, 'noticeWithdrawn', { id: noticeId, name: title });

    const userIds = [context.actor.id, ...recipients.map(recipient => recipient.userId)];
    publishChange(context, 'notices', { userIds });
    publishChange(context, 'notifications', { userIds });
    return getNotice(context, noticeId);
  });
}
