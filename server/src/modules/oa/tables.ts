import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { files } from '../files/tables.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { STAFF_ROLES, userIdColumn } from '../users/tables.ts';

export const OA_TYPES = ['leave', 'purchase', 'repair'] as const;
export const OA_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn', 'cancelled'] as const;
export const OA_DECISIONS = ['pending', 'approved', 'rejected'] as const;
export type ApproverRole = (typeof STAFF_ROLES)[number];

export const oaRequests = pgTable(
  'oa_requests',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    requesterId: userIdColumn().notNull(),
    /** The class teacher who filed leave for the requester. */
    filedById: userIdColumn(),
    type: text({ enum: OA_TYPES }).notNull(),
    startsAt: timestampColumn().notNull(),
    /** Exclusive. Ending leave early moves it, and `originalEndsAt` keeps the requested value. */
    endsAt: timestampColumn().notNull(),
    originalEndsAt: timestampColumn(),
    reason: text().notNull(),
    photoFileId: uuid().references(() => files.id),
    status: text({ enum: OA_STATUSES }).notNull(),
    createdAt: timestampColumn().notNull(),
    /** Time of the last change of `status`. */
    closedAt: timestampColumn(),
  },
  table => [
    index().on(table.requesterId, table.createdAt, table.id),
    index().on(table.filedById, table.createdAt, table.id),
    index().on(table.photoFileId),
    index('oa_requests_pending_index')
      .on(table.schoolId, table.createdAt, table.id)
      .where(sql`status = 'pending'`),
    index('oa_requests_leave_index')
      .on(table.status, table.endsAt, table.startsAt, table.requesterId)
      .where(sql`type = 'leave'`),
  ],
);
export type OaRequestRow = typeof oaRequests.$inferSelect;

/** A step stores a role, not a user: who can decide it is evaluated on each request. */
export const oaSteps = pgTable(
  'oa_steps',
  {
    schoolId: schoolIdColumn(),
    requestId: uuid()
      .notNull()
      .references(() => oaRequests.id),
    stepIndex: integer().notNull(),
    approverRole: text({ enum: STAFF_ROLES }).notNull(),
    decision: text({ enum: OA_DECISIONS }).notNull().default('pending'),
    approverId: userIdColumn(),
    comment: text(),
    decidedAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.requestId, table.stepIndex] }),
    index().on(table.approverId, table.decidedAt, table.requestId),
  ],
);
