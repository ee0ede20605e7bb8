import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    userId: userIdColumn().notNull(),
    deviceName: text().notNull(),
    accessTokenHash: text().notNull().unique(),
    accessTokenExpiresAt: timestampColumn().notNull(),
    refreshTokenHash: text().notNull().unique(),
    /** Stays valid until its successor is first used, so that a lost response ends no session. */
    previousRefreshTokenHash: text().unique(),
    refreshedAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Keyed by the submitted identifiers, so that an unknown account locks exactly as a real one does. */
export const signInFailures = pgTable(
  'sign_in_failures',
  {
    schoolCode: text().notNull(),
    accountNo: text().notNull(),
    failureCount: integer().notNull(),
    lastFailedAt: timestampColumn().notNull(),
    lockedUntil: timestampColumn(),
  },
  table => [primaryKey({ columns: [table.schoolCode, table.accountNo] })],
);
