import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../db/columns.ts';

export const schools = pgTable('schools', {
  id: idColumn(),
  /** Upper case. */
  code: text().notNull().unique(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  emergencyPhone: text(),
});
export type School = typeof schools.$inferSelect;

export const schoolIdColumn = () =>
  uuid()
    .notNull()
    .references(() => schools.id);

/** Holidays. Both dates are inclusive. */
export const schoolClosures = pgTable(
  'school_closures',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  table => [index().on(table.schoolId, table.endDate)],
);
