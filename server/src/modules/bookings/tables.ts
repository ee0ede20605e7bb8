import { inArray, isNotNull } from 'drizzle-orm';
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
export const NO_SHOW_EXCUSES = ['terminalOutage', 'terminalUnavailable', 'noTerminal', 'waived'] as const;
export const CANCEL_REASONS = ['holder', 'admin', 'roomClosed', 'schoolClosed', 'userDisabled'] as const;
export const ROOM_NAME_CONSTRAINT = 'rooms_name_unique';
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
  table => [unique(ROOM_NAME_CONSTRAINT).on(table.schoolId, table.kind, table.name)],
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
    /** The purpose of a lab booking, or the title of a lesson. */
    purpose: text(),
    attendeeCount: integer().notNull().default(1),
    /** Shared by the occurrences of one lesson reservation. Null for a student's booking. */
    lessonId: uuid(),
    /** The last date of a weekly lesson. */
    repeatUntil: date(),
    /** Null for a lab booking that was rejected because it was undecided at its start. */
    approverId: userIdColumn(),
    comment: text(),
    decidedAt: timestampColumn(),
    checkedInAt: timestampColumn(),
    /** The staff member who made a manual check-in. */
    checkedInById: userIdColumn(),
    completedAt: timestampColumn(),
    /** A no-show with an excuse does not count towards the block. */
    noShowExcuse: text({ enum: NO_SHOW_EXCUSES }),
    cancelReason: text({ enum: CANCEL_REASONS }),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    index().on(table.userId, table.startsAt, table.id),
    index().on(table.schoolId, table.date, table.startsAt, table.id),
    index('bookings_active_index')
      .on(table.schoolId, table.status, table.startsAt)
      .where(inArray(table.status, ['pending', 'confirmed', 'checkedIn']).inlineParams()),
    index().on(table.approverId, table.decidedAt, table.id).where(isNotNull(table.approverId)),
    index().on(table.lessonId).where(isNotNull(table.lessonId)),
  ],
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
