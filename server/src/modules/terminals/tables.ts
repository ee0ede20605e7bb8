import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { rooms } from '../bookings/tables.ts';
import { dormBuildings } from '../dorm/tables.ts';
import { zones } from '../locate/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';

export const TERMINAL_TYPES = ['doorLock', 'reader', 'beacon', 'posMachine'] as const;

export const terminals = pgTable(
  'terminals',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    /** Identifies the terminal in a BLE advertisement, which has no space for `id`. */
    number: integer().generatedAlwaysAsIdentity().unique(),
    name: text().notNull(),
    type: text({ enum: TERMINAL_TYPES }).notNull(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    roomId: uuid().references(() => rooms.id),
    dormBuildingId: uuid().references(() => dormBuildings.id),
    merchantName: text(),
    /** `phone` is Campanile in terminal mode: it drives no lock and charges pay codes only. */
    deviceKind: text({ enum: ['hardware', 'phone'] })
      .notNull()
      .default('hardware'),
    /** Null once the terminal is retired. */
    keyHash: text().unique(),
    /** Real time of the last heartbeat. */
    lastSeenAt: timestampColumn(),
    lastCheckInAt: timestampColumn(),
    pairedAt: timestampColumn(),
    pairingCodeHash: text().unique(),
    /** Real time. */
    pairingCodeExpiresAt: timestampColumn(),
    /** Real time. */
    registeredAt: timestampColumn().notNull().defaultNow(),
    retiredAt: timestampColumn(),
  },
  table => [
    unique('terminals_room_unique').on(table.roomId),
    uniqueIndex('terminals_name_unique')
      .on(table.schoolId, table.name)
      .where(sql`${table.retiredAt} is null`),
    index().on(table.schoolId, table.name, table.id),
  ],
);
export type Terminal = typeof terminals.$inferSelect;

export const terminalOutages = pgTable(
  'terminal_outages',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    startedAt: timestampColumn().notNull(),
    /** Null while the terminal is offline. */
    endedAt: timestampColumn(),
    /** When the outage was added to the school's safety alert. */
    alertedAt: timestampColumn(),
  },
  table => [
    uniqueIndex('terminal_outages_ongoing_unique')
      .on(table.terminalId)
      .where(sql`${table.endedAt} is null`),
    index().on(table.terminalId, table.startedAt),
    index().on(table.schoolId, table.endedAt),
  ],
);

/** Records the runs of the outage job. A gap between two runs means that the server was down. */
export const terminalMonitors = pgTable('terminal_monitors', {
  schoolId: schoolIdColumn().primaryKey(),
  runningSince: timestampColumn().notNull(),
  lastRunAt: timestampColumn().notNull(),
});
