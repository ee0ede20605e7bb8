import { addMinutes } from 'date-fns';
import { and, count, desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { matchSubstring } from '../../db/columns.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTimeCursorCondition, type Page } from '../../http/pagination.ts';
import { files } from '../files/tables.ts';
import { fileSummaryColumns } from '../files/service.ts';
import { users } from '../users/tables.ts';
import type { Notice, NoticeDelivery, NoticeListQuery, ReceivedNotice, SentNotice } from './schemas.ts';
import { noticeAttachments, noticeRecipients, notices, type NoticeRow } from './tables.ts';

const EXCERPT_LENGTH = 160;
const REMINDER_INTERVAL_MINUTES = 60;

const noticeColumns = {
  id: notices.id,
  title: notices.title,
  author: { id: users.id, name: users.name },
  audience: notices.audience,
  urgent: notices.urgent,
  createdAt: notices.createdAt,
};

const listItemColumns = {
  ...noticeColumns,
  excerpt: sql<string>`left(${notices.body}, ${EXCERPT_LENGTH})`,
  attachmentCount: sql<number>`(select count(*)::int from notice_attachments where notice_id = notices.id)`,
};

function buildSearchCondition(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  return or(...[notices.title, notices.body, users.name].map(column => matchSubstring(column, search)));
}

export async function listReceivedNotices(
  context: UserContext,
  query: NoticeListQuery,
): Promise<Page<ReceivedNotice>> {
  const { createdAt, noticeId } = noticeRecipients;
  const rows = await context.db
    .select({ ...listItemColumns, isRead: sql<boolean>`${noticeRecipients.readAt} is not null` })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeId))
    .innerJoin(users, eq(users.id, notices.authorId))
    .where(
      and(
        eq(noticeRecipients.userId, context.actor.id),
        buildSearchCondition(query.search),
        buildTimeCursorCondition(query.cursor, createdAt, noticeId, 'desc'),
      ),
    )
    .orderBy(desc(createdAt), desc(noticeId))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, notice => [notice.createdAt, notice.id]);
}

export async function listSentNotices(
  context: UserContext,
  query: NoticeListQuery,
): Promise<Page<SentNotice>> {
  const rows = await context.db
    .select({
      ...listItemColumns,
      withdrawnAt: notices.withdrawnAt,
      recipientCount: sql<number>`(select count(*)::int from notice_recipients where notice_id = notices.id)`,
      unreadCount: sql<number>`(
        select count(*)::int from notice_recipients where notice_id = notices.id and read_at is null)`,
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.authorId))
    .where(
      and(
        eq(notices.authorId, context.actor.id),
        buildSearchCondition(query.search),
        buildTimeCursorCondition(query.cursor, notices.createdAt, notices.id, 'desc'),
      ),
    )
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(query.limit + 1);
  const items = rows.map(({ unreadCount, ...notice }) => ({
    ...notice,
    readCount: notice.recipientCount - unreadCount,
  }));
  return buildPage(items, query.limit, notice => [notice.createdAt, notice.id]);
}

export function isReminderAllowed(remindedAt: NoticeRow['remindedAt'], now: Date): boolean {
  return remindedAt === null || addMinutes(remindedAt, REMINDER_INTERVAL_MINUTES) <= now;
}

async function getDelivery(
  context: UserContext,
  noticeId: string,
  remindedAt: Date | null,
): Promise<NoticeDelivery> {
  const counts = getOnlyRow(
    await context.db
      .select({ recipientCount: count(), readCount: count(noticeRecipients.readAt) })
      .from(noticeRecipients)
      .where(eq(noticeRecipients.noticeId, noticeId)),
  );
  const canRemind = counts.readCount < counts.recipientCount && isReminderAllowed(remindedAt, context.now);
  return { ...counts, remindedAt, canRemind };
}

/** Throws NOT_FOUND unless the caller is the author or a recipient. */
export async function getNotice(context: UserContext, noticeId: string): Promise<Notice> {
  const { db, actor } = context;
  const rows = await db
    .select({
      ...noticeColumns,
      body: notices.body,
      remindedAt: notices.remindedAt,
      withdrawnAt: notices.withdrawnAt,
      isRead: sql<boolean>`${noticeRecipients.userId} is null or ${noticeRecipients.readAt} is not null`,
    })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.authorId))
    .leftJoin(
      noticeRecipients,
      and(eq(noticeRecipients.noticeId, notices.id), eq(noticeRecipients.userId, actor.id)),
    )
    .where(
      and(eq(notices.id, noticeId), or(eq(notices.authorId, actor.id), isNotNull(noticeRecipients.userId))),
    );
  const { remindedAt, ...notice } = requireRow(rows, 'Notice');

  const attachments = await db
    .select(fileSummaryColumns)
    .from(noticeAttachments)
    .innerJoin(files, eq(files.id, noticeAttachments.fileId))
    .where(eq(noticeAttachments.noticeId, noticeId))
    .orderBy(noticeAttachments.position);
  const canWithdraw = notice.author.id === actor.id && notice.withdrawnAt === null;
  const delivery = canWithdraw ? await getDelivery(context, noticeId, remindedAt) : null;
  return { ...notice, attachments, canWithdraw, delivery };
}
