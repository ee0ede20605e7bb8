import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const dormBuildings = pgTable(
  'dorm_buildings',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    name: text().notNull(),
    /** Null until an administrator starts night check-in for the building. */
    checkInStartDate: date(),
  },
  table => [unique('dorm_buildings_name_unique').on(table.schoolId, table.name)],
);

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
  table => [unique('dorm_rooms_name_unique').on(table.buildingId, table.name)],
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
  table => [unique('dorm_assignments_bed_unique').on(table.dormRoomId, table.bed)],
);
