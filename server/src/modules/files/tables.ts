import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytesColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const files = pgTable(
  'files',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    uploaderId: userIdColumn().notNull(),
    name: text().notNull(),
    mediaType: text().notNull(),
    sizeBytes: integer().notNull(),
    content: bytesColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    /** Null until a notice or request references the file. Unattached files are purged. */
    attachedAt: timestampColumn(),
  },
  table => [
    index('files_unattached_index').on(table.schoolId, table.createdAt).where(isNull(table.attachedAt)),
  ],
);
