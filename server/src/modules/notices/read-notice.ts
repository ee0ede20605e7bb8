import { and, eq, isNull } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import type { FileDownload } from '../../http/file-download.ts';
import { publishChange } from '../../realtime/events.ts';
import { readFile } from '../files/service.ts';
import { markSubjectNotificationsRead } from '../notifications/subjects.ts';
import { getNotice } from './queries.ts';
import { noticeRecipients } from './tables.ts';

/** Keeps the time of the first call. */
export function markNoticeRead(outerContext: UserContext, noticeId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const notice = await getNotice(context, noticeId);
    if (notice.isRead) return;

    await context.db
      .update(noticeRecipients)
      .set({ readAt: context.now })
      .where(
        and(
          eq(noticeRecipients.noticeId, noticeId),
          eq(noticeRecipients.userId, context.actor.id),
          isNull(noticeRecipients.readAt),
        ),
      );
    await markSubjectNotificationsRead(context, noticeId, ['noticePublished', 'noticeReminder']);
    publishChange(context, 'notices', { userIds: [context.actor.id, notice.author.id] });
  });
}

export async function downloadAttachment(
  context: UserContext,
  noticeId: string,
  fileId: string,
): Promise<FileDownload> {
  const { attachments } = await getNotice(context, noticeId);
  const matchingAttachments = attachments.filter(attachment => attachment.id === fileId);
  return readFile(context, requireRow(matchingAttachments, 'Attachment').id);
}
