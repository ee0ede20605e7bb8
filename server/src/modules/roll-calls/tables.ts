import { isNull, sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const ROLL_CALL_KINDS = ['emergency', 'drill'] as const;
export const ROLL_CALL_ANSWERS = ['safe', 'needsHelp'] as const;
export const ENTRY_STATUSES = ['needsHelp', 'unaccounted', 'onLeave', 'safe'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const rollCalls = pgTable(
  'roll_calls',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    kind: text({ enum: ROLL_CALL_KINDS }).notNull(),
    /** Null for the whole school. Not a foreign key: a report outlives its building. */
    buildingId: uuid(),
    buildingName: text(),
    message: text(),
    startedById: userIdColumn().notNull(),
    startedAt: timestampColumn().notNull(),
    endedById: userIdColumn(),
    endedAt: timestampColumn(),
  },
  table => [
    // `kind` is part of the key, so that a drill in progress never delays an emergency.
    uniqueIndex('roll_calls_active_unique')
      .on(table.schoolId, table.kind, sql`coalesce(${table.buildingId}, ${table.schoolId})`)
      .where(isNull(table.endedAt)),
    index().on(table.schoolId, table.startedAt, table.id),
  ],
);
export type RollCallRow = typeof rollCalls.$inferSelect;

/** One row per student. Names are copied at the start, so that the report does not change with the roster. */
export const rollCallEntries = pgTable(
  'roll_call_entries',
  {
    schoolId: uuid().notNull(),
    rollCallId: uuid()
      .notNull()
      .references(() => rollCalls.id, { onDelete: 'cascade' }),
    userId: userIdColumn().notNull(),
    name: text().notNull(),
    classNames: text().array().notNull(),
    /** `onLeave` is stored when the roll call ends. Until then it is derived from approved leave. */
    status: text({ enum: ENTRY_STATUSES }).notNull().default('unaccounted'),
    statusChangedAt: timestampColumn(),
    /** The staff member who set `status`. Null when it is the student's own answer. */
    markedById: userIdColumn(),
    /** The student's latest answer, which does not always set `status`. */
    answer: text({ enum: ROLL_CALL_ANSWERS }),
    /** When one of the student's phones first received the prompt. */
    receivedAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.rollCallId, table.userId] }),
    index().on(table.rollCallId, table.name, table.userId),
  ],
);
export type RollCallEntryRow = typeof rollCallEntries.$inferSelect;
