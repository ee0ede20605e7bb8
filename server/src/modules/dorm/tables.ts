import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const DORM_CHECK_STATUSES = ['checkedIn', 'absent', 'leave'] as const;
export const BUILDING_NAME_CONSTRAINT = 'dorm_buildings_name_unique';
export const ROOM_NAME_CONSTRAINT = 'dorm_rooms_name_unique';
export const BED_CONSTRAINT = 'dorm_assignments_bed_unique';

export const dormBuildings = pgTable(
  'dorm_buildings',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    name: text().notNull(),
    /** Null until an administrator starts night check-in for the building. */
    checkInStartDate: date(),
  },
  table => [unique(BUILDING_NAME_CONSTRAINT).on(table.schoolId, table.name)],
);

export type DormBuildingRow = typeof dormBuildings.$inferSelect;

export const buildingIdColumn = () =>
  uuid()
    .notNull()
    .references(() => dormBuildings.id);

export const dormManagers = pgTable(
  'dorm_managers',
  { schoolId: schoolIdColumn(), buildingId: buildingIdColumn(), userId: userIdColumn().notNull() },
  table => [primaryKey({ columns: [table.buildingId, table.userId] }), index().on(table.userId)],
);

export const dormRooms = pgTable(
  'dorm_rooms',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    buildingId: buildingIdColumn(),
    name: text().notNull(),
    bedCount: integer().notNull(),
  },
  table => [unique(ROOM_NAME_CONSTRAINT).on(table.buildingId, table.name)],
);

export const dormAssignments = pgTable(
  'dorm_assignments',
  {
    userId: userIdColumn().primaryKey(),
    schoolId: schoolIdColumn(),
    dormRoomId: uuid()
      .notNull()
      .references(() => dormRooms.id),
    bed: integer().notNull(),
    assignedAt: timestampColumn().notNull(),
  },
  table => [unique(BED_CONSTRAINT).on(table.dormRoomId, table.bed), index().on(table.schoolId)],
);

/** A resident's status for one night. The bed is copied, so that earlier nights survive a move. */
export const dormChecks = pgTable(
  'dorm_checks',
  {
    schoolId: schoolIdColumn(),
    userId: userIdColumn().notNull(),
    date: date().notNull(),
    buildingId: buildingIdColumn(),
    roomName: text().notNull(),
    bed: integer().notNull(),
    status: text({ enum: DORM_CHECK_STATUSES }).notNull(),
    /** Time of the scan or mark. Null for a status that closing the night assigned. */
    at: timestampColumn(),
    markedById: userIdColumn(),
    previousStatus: text({ enum: DORM_CHECK_STATUSES }),
    note: text(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.date] }),
    index().on(table.buildingId, table.date),
    index().on(table.schoolId, table.date, table.userId),
  ],
);

/** A closed night of a building. The unique constraint is what closes a night only once. */
export const dormNights = pgTable(
  'dorm_nights',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    buildingId: buildingIdColumn(),
    date: date().notNull(),
    closedAt: timestampColumn().notNull(),
  },
  table => [unique('dorm_nights_date_unique').on(table.buildingId, table.date)],
);
export type DormNightRow = typeof dormNights.$inferSelect;
