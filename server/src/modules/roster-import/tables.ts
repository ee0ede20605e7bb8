import { boolean, index, integer, jsonb, pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import type { Encoding, ImportSummary, PreviewUser, RowError, UserGroup } from './schemas.ts';

export const rosterImports = pgTable(
  'roster_imports',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    fileName: text().notNull(),
    /** The uploaded file. Deleted when the import is applied. */
    content: bytesColumn(),
    encoding: text().$type<Encoding>().notNull(),
    /** Identifies the changes that the preview showed. */
    planHash: text().notNull(),
    summary: jsonb().$type<ImportSummary>().notNull(),
    progress: real().notNull().default(0),
    /** Real time. Written outside the import's transaction, so that other requests can read it. */
    progressReportedAt: timestampColumn(),
    addedUserIds: uuid().array().notNull().default([]),
    hasIssuedCodes: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
    appliedAt: timestampColumn(),
  },
  table => [index().on(table.schoolId, table.appliedAt)],
);

/** The lines of a preview, in the order of the file. */
export const rosterImportEntries = pgTable(
  'roster_import_entries',
  {
    importId: uuid()
      .notNull()
      .references(() => rosterImports.id, { onDelete: 'cascade' }),
    kind: text().$type<UserGroup | 'errors'>().notNull(),
    position: integer().notNull(),
    entry: jsonb().$type<PreviewUser | RowError>().notNull(),
  },
  table => [primaryKey({ columns: [table.importId, table.kind, table.position] })],
);
