import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Base64 DER (SubjectPublicKeyInfo). The key is revoked with the session that enrolled it. */
    biometricPublicKey: text(),
    refreshedAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.schoolId, table.expiresAt)],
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
  table => [primaryKey({ columns: [table.schoolCode, table.accountNo] }), index().on(table.lastFailedAt)],
);

export const biometricChallenges = pgTable(
  'biometric_challenges',
  {
    challenge: text().primaryKey(),
    schoolId: schoolIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: timestampColumn().notNull(),
  },
  table => [index().on(table.sessionId)],
);

/** One row per user, so that a reissued code replaces the previous one. */
export const activationCodes = pgTable(
  'activation_codes',
  {
    userId: userIdColumn().primaryKey(),
    schoolId: schoolIdColumn(),
    codeHash: text().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  table => [index().on(table.schoolId, table.expiresAt)],
);

/** Open "Forgot password" requests. Answering a request deletes its row. */
export const passwordResetRequests = pgTable(
  'password_reset_requests',
  {
    userId: userIdColumn().primaryKey(),
    schoolId: schoolIdColumn(),
    requestedAt: timestampColumn().notNull(),
  },
  table => [index().on(table.schoolId, table.requestedAt)],
);
