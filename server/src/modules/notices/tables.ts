import { isNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { files } from '../files/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';
import type { AudienceSummary } from './schemas.ts';

export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    authorId: userIdColumn().notNull(),
    /** For display. `notice_recipients` decides who can read the notice. */
    audience: jsonb().$type<AudienceSummary>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    urgent: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
    remindedAt: timestampColumn(),
    withdrawnAt: timestampColumn(),
  },
  table => [index().on(table.authorId, table.createdAt, table.id)],
);
export type NoticeRow = typeof notices.$inferSelect;

const noticeIdColumn = () =>
  uuid()
    .notNull()
    .references(() => notices.id);

/** The audience at the time of publication. Withdrawing a notice deletes its rows. */
export const noticeRecipients = pgTable(
  'notice_recipients',
  {
    schoolId: uuid().notNull(),
    noticeId: noticeIdColumn(),
    /** No foreign key: checking it would lock every recipient's row, and users are never deleted. */
    userId: uuid().notNull(),
    /** Copied from the notice, so that a page of a user's notices is one index range. */
    createdAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index('notice_recipients_list_index').on(table.userId, table.createdAt, table.noticeId),
    index('notice_recipients_unread_index').on(table.userId).where(isNull(table.readAt)),
    index('notice_recipients_unread_notice_index').on(table.noticeId).where(isNull(table.readAt)),
  ],
);

export const noticeAttachments = pgTable(
  'notice_attachments',
  {
    schoolId: schoolIdColumn(),
    noticeId: noticeIdColumn(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    position: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.noticeId, table.fileId] }), index().on(table.fileId)],
);
