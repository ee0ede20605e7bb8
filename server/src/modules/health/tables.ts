import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { classes } from '../classes/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const SYMPTOMS = [
  'cough',
  'soreThroat',
  'headache',
  'runnyNose',
  'fatigue',
  'nausea',
  'shortnessOfBreath',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

/** In ascending severity. */
export const FLAG_LEVELS = ['symptoms', 'fever'] as const;
export type FlagLevel = (typeof FLAG_LEVELS)[number];

export const healthCheckIns = pgTable(
  'health_check_ins',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    userId: userIdColumn().notNull(),
    date: date().notNull(),
    tempC: numeric({ precision: 3, scale: 1, mode: 'number' }).notNull(),
    symptoms: text({ enum: SYMPTOMS }).array().notNull(),
    flagged: boolean().notNull(),
    /** The highest level for which an alert was opened. Null if the check-in was never flagged. */
    alertedLevel: text({ enum: FLAG_LEVELS }),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
    /** Stays true after the coordinates are purged. */
    hasLocation: boolean().notNull(),
    submittedAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  table => [
    unique('health_check_ins_user_date_unique').on(table.userId, table.date),
    index('health_check_ins_day_index').on(table.schoolId, table.date, table.userId),
    index('health_check_ins_flagged_index')
      .on(table.schoolId, table.date, table.userId)
      .where(sql`flagged`),
    index('health_check_ins_position_index')
      .on(table.schoolId, table.submittedAt)
      .where(isNotNull(table.latitude)),
  ],
);
export type HealthCheckInRow = typeof healthCheckIns.$inferSelect;

/** When each class was last reminded to check in. */
export const healthReminders = pgTable('health_reminders', {
  classId: uuid()
    .primaryKey()
    .references(() => classes.id, { onDelete: 'cascade' }),
  schoolId: schoolIdColumn(),
  remindedAt: timestampColumn().notNull(),
});
