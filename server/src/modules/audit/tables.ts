import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AuditAction } from '../../contract/index.ts';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export type AuditDetails = Record<string, string | number | boolean | null>;

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    /** Null for a command-line operation. */
    actorId: userIdColumn(),
    action: text().$type<AuditAction>().notNull(),
    subjectId: uuid(),
    /** The subject's name when the entry was written. */
    subjectName: text().notNull(),
    details: jsonb().$type<AuditDetails>().notNull(),
    at: timestampColumn().notNull(),
  },
  table => [
    index().on(table.schoolId, table.at, table.id),
    index().on(table.schoolId, table.action, table.at, table.id),
  ],
);
