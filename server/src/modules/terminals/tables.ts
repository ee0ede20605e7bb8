import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    retiredAt: timestampColumn(),
  },
  table => [
    unique('terminals_room_unique').on(table.roomId),
    index().on(table.schoolId, table.name, table.id),
  ],
);
export type Terminal = typeof terminals.$inferSelect;
