import { isNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { NotificationKind } from '../../contract/index.ts';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { sessions } from '../auth/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    kind: text().$type<NotificationKind>().notNull(),
    subjectId: uuid(),
    params: jsonb().$type<Record<string, string | number>>().notNull(),
    urgent: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [index().on(table.schoolId, table.createdAt), index().on(table.subjectId)],
);

export const notificationRecipients = pgTable(
  'notification_recipients',
  {
    schoolId: uuid().notNull(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    /** No foreign key: checking it would lock every recipient's row, and users are never deleted. */
    userId: uuid().notNull(),
    /** Copied from the notification, so that an inbox page is one index range. */
    createdAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.notificationId, table.userId] }),
    index('notification_recipients_inbox_index').on(table.userId, table.createdAt, table.notificationId),
    index('notification_recipients_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);

/** The installation that presents a session's notifications. Ending the session deletes the row. */
export const pushRegistrations = pgTable(
  'push_registrations',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    schoolId: schoolIdColumn(),
    installationId: uuid().notNull(),
    /** Catch-up starts here, so that signing in does not replay the inbox. */
    registeredAt: timestampColumn().notNull(),
  },
  table => [index().on(table.installationId)],
);
