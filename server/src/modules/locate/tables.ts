import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const LOOKUP_REASONS = ['emergency', 'missingFromClass', 'safetyAlert'] as const;

export const zones = pgTable(
  'zones',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    name: text().notNull(),
    building: text().notNull(),
    restricted: boolean().notNull().default(false),
    /** Minutes after local midnight. Both are null unless the restriction applies to part of the day. */
    restrictedStartMinute: integer(),
    restrictedEndMinute: integer(),
  },
  table => [unique('zones_name_unique').on(table.schoolId, table.name)],
);
export type ZoneRow = typeof zones.$inferSelect;

export const locationEvents = pgTable(
  'location_events',
  {
    schoolId: schoolIdColumn(),
    userId: userIdColumn().notNull(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    /** No foreign key: `terminals` references `zones`, and a terminal is retired, never deleted. */
    terminalId: uuid().notNull(),
    /** Time of detection, not of arrival. */
    at: timestampColumn().notNull(),
    /** Shared by a student's detections during one visit to a restricted zone. The subject of its alert. */
    restrictedVisitId: uuid(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.at, table.terminalId] }),
    index().on(table.schoolId, table.at),
  ],
);
export type LocationEvent = typeof locationEvents.$inferSelect;

export const locateLookups = pgTable(
  'locate_lookups',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    viewerId: userIdColumn().notNull(),
    targetUserId: userIdColumn().notNull(),
    /** Null when users view their own location. */
    reason: text({ enum: LOOKUP_REASONS }),
    at: timestampColumn().notNull(),
  },
  table => [index().on(table.targetUserId, table.at, table.id).where(isNotNull(table.reason))],
);
