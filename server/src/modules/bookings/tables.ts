import { boolean, date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const ROOM_KINDS = ['piano', 'lab'] as const;
export const BOOKING_STATUSES = [
  'pending',
  'confirmed',
  'rejected',
  'cancelled',
  'checkedIn',
  'noShow',
  'completed',
] as const;
export const SLOT_CONSTRAINT = 'booking_slots_room_date_slot_unique';

export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    kind: text({ enum: ROOM_KINDS }).notNull(),
    name: text().notNull(),
    location: text().notNull(),
    capacity: integer().notNull(),
    open: boolean().notNull().default(true),
  },
  table => [unique('rooms_name_unique').on(table.schoolId, table.kind, table.name)],
);
export type Room = typeof rooms.$inferSelect;

const roomIdColumn = () =>
  uuid()
    .notNull()
    .references(() => rooms.id);

export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    roomId: roomIdColumn(),
    userId: userIdColumn().notNull(),
    date: date().notNull(),
    startSlot: integer().notNull(),
    /** Exclusive. */
    endSlot: integer().notNull(),
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [index().on(table.userId, table.startsAt, table.id)],
);
export type BookingRow = typeof bookings.$inferSelect;

/** One row per occupied slot. The primary key is what refuses a double booking. */
export const bookingSlots = pgTable(
  'booking_slots',
  {
    schoolId: schoolIdColumn(),
    roomId: roomIdColumn(),
    date: date().notNull(),
    slot: integer().notNull(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
  },
  table => [
    primaryKey({ name: SLOT_CONSTRAINT, columns: [table.roomId, table.date, table.slot] }),
    index().on(table.schoolId, table.date),
    index().on(table.bookingId),
  ],
);
