import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';

export const ALL_ROLES = ['student', 'teacher', 'dormManager', 'admin'] as const;
export const STAFF_ROLES = ['teacher', 'dormManager', 'admin'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    accountNo: text().notNull(),
    name: text().notNull(),
    role: text({ enum: ALL_ROLES }).notNull(),
    phone: text(),
    /** A lockout is temporary and is stored in `sign_in_failures`. */
    status: text({ enum: ['active', 'disabled'] })
      .notNull()
      .default('active'),
    /** Null until the user activates the account. */
    passwordHash: text(),
    createdAt: timestampColumn().notNull(),
  },
  table => [
    unique('users_account_no_unique').on(table.schoolId, table.accountNo),
    index().on(table.schoolId, table.role),
    index().on(table.schoolId, table.name, table.id),
  ],
);
export type User = typeof users.$inferSelect;

/** A nullable reference to a user. */
export const userIdColumn = () => uuid().references(() => users.id);
