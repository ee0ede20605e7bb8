import { isNotNull, sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { zones } from '../locate/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const ALERT_KINDS = [
  'terminalsOffline',
  'symptoms',
  'fever',
  'dormAbsence',
  'frozenCardUse',
  'restrictedZone',
  'helpRequest',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_STATUSES = ['open', 'acknowledged', 'resolved'] as const;

/** `manual`: by a staff member. `automatic`: the cause ended. `superseded`: a newer alert replaced it. */
export const RESOLUTION_TYPES = ['manual', 'automatic', 'withdrawn', 'superseded'] as const;

export const alerts = pgTable(
  'alerts',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    /** The record that the alert is about. Its table depends on `kind`. */
    subjectId: uuid().notNull(),
    subjectUserId: userIdColumn(),
    priority: smallint().notNull(),
    /** The fields of `alertDetailsSchema` for `kind`, without `kind`. */
    details: jsonb().$type<object>().notNull(),
    status: text({ enum: ALERT_STATUSES }).notNull().default('open'),
    zoneId: uuid().references(() => zones.id, { onDelete: 'set null' }),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
    /** Null when the alert has neither a zone nor coordinates. */
    positionRecordedAt: timestampColumn(),
    openedAt: timestampColumn().notNull(),
    escalatedAt: timestampColumn(),
    acknowledgedAt: timestampColumn(),
    acknowledgedById: userIdColumn(),
    resolvedAt: timestampColumn(),
    resolvedById: userIdColumn(),
    resolutionType: text({ enum: RESOLUTION_TYPES }),
    resolutionNote: text(),
  },
  table => [
    uniqueIndex('alerts_unresolved_subject_unique')
      .on(table.schoolId, table.kind, table.subjectId)
      .where(sql`${table.status} <> 'resolved'`),
    index('alerts_status_index').on(table.schoolId, table.status, table.priority, table.openedAt, table.id),
    index('alerts_resolved_index').on(table.schoolId, table.resolvedAt, table.id),
    index('alerts_subject_index').on(table.subjectId, table.openedAt),
    index('alerts_position_index')
      .on(table.schoolId, table.positionRecordedAt)
      .where(isNotNull(table.positionRecordedAt)),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

/** The staff responsible for an alert. Administrators see every alert without a row here. */
export const alertRecipients = pgTable(
  'alert_recipients',
  {
    schoolId: schoolIdColumn(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    userId: userIdColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.alertId, table.userId] }), index().on(table.userId)],
);
