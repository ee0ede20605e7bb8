import { bigserial, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn, timestampColumn } from './columns.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    callerId: uuid().notNull(),
    key: text().notNull(),
    schoolId: uuid().notNull(),
    requestHash: text().notNull(),
    result: json(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.callerId, table.key] }),
    index().on(table.schoolId, table.createdAt),
  ],
);

/** Used by @socket.io/postgres-adapter for events larger than a NOTIFY payload. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestampColumn().defaultNow(),
  payload: bytesColumn(),
});
