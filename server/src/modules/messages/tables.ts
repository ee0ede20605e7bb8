import { isNull } from 'drizzle-orm';
import { bigserial, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

/** One row per pair of users, created by their first message. */
export const threads = pgTable(
  'threads',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    /** The lower of the two user ids. */
    firstUserId: userIdColumn().notNull(),
    secondUserId: userIdColumn().notNull(),
    lastMessageAt: timestampColumn().notNull(),
  },
  table => [
    unique('threads_users_unique').on(table.firstUserId, table.secondUserId),
    index().on(table.secondUserId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    /** Orders a thread's messages, also those with the same `sentAt`. */
    sequence: bigserial({ mode: 'number' }),
    /** The sender's idempotency key. The app matches its pending messages by it. */
    clientId: text().notNull(),
    senderId: userIdColumn().notNull(),
    recipientId: userIdColumn().notNull(),
    text: text().notNull(),
    sentAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  table => [
    index().on(table.threadId, table.sequence),
    unique('messages_client_id_unique').on(table.senderId, table.clientId),
    index('messages_unread_index').on(table.recipientId, table.senderId).where(isNull(table.readAt)),
  ],
);
