import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { schoolIdColumn } from '../schools/tables.ts';
import { terminals } from '../terminals/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const CARD_STATUSES = ['active', 'frozen'] as const;
export const TRANSACTION_KINDS = ['spend', 'topUp', 'refund', 'reversal'] as const;

/** Created by the first write. A user without a row has an active card with a balance of 0. */
export const cards = pgTable(
  'cards',
  {
    userId: userIdColumn().primaryKey(),
    schoolId: schoolIdColumn(),
    /** Upper case. Null without a physical card. */
    cardNo: text(),
    /** The sum of the user's `card_transactions`. Only `appendTransaction` changes it. */
    balanceCents: bigint({ mode: 'number' }).notNull().default(0),
    status: text({ enum: CARD_STATUSES }).notNull().default('active'),
    /** Start and end of the latest frozen period. */
    frozenAt: timestampColumn(),
    unfrozenAt: timestampColumn(),
    /** When the holder was last notified of an attempt to use the frozen card. */
    frozenUseReportedAt: timestampColumn(),
  },
  table => [
    unique('cards_card_no_unique').on(table.schoolId, table.cardNo),
    check('cards_balance_non_negative', sql`${table.balanceCents} >= 0`),
  ],
);
export type CardRow = typeof cards.$inferSelect;

/** The numbers of replaced cards. None is assigned again, so that a lost card never pays again. */
export const retiredCardNumbers = pgTable(
  'retired_card_numbers',
  { schoolId: schoolIdColumn(), cardNo: text().notNull() },
  table => [primaryKey({ columns: [table.schoolId, table.cardNo] })],
);

/** Append-only: a trigger rejects UPDATE and DELETE. */
export const cardTransactions = pgTable(
  'card_transactions',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => cards.userId),
    kind: text({ enum: TRANSACTION_KINDS }).notNull(),
    /** Negative for a spend or a reversal. */
    amountCents: integer().notNull(),
    balanceAfterCents: bigint({ mode: 'number' }).notNull(),
    /** Set on a spend and on its refunds. */
    merchant: text(),
    terminalId: uuid().references(() => terminals.id),
    /** The spend that a refund corrects, or the top-up that a reversal corrects. */
    originalId: uuid().references((): AnyPgColumn => cardTransactions.id),
    note: text(),
    at: timestampColumn().notNull(),
  },
  table => [
    index().on(table.userId, table.at, table.id),
    index().on(table.schoolId, table.at),
    index().on(table.originalId).where(isNotNull(table.originalId)),
  ],
);
export type CardTransactionRow = typeof cardTransactions.$inferSelect;

export const payCodes = pgTable(
  'pay_codes',
  {
    id: idColumn(),
    schoolId: schoolIdColumn(),
    userId: userIdColumn().notNull(),
    codeHash: text().notNull().unique(),
    expiresAt: timestampColumn().notNull(),
    /** The spend that consumed the code. */
    transactionId: uuid().references(() => cardTransactions.id),
  },
  table => [index().on(table.userId), index().on(table.schoolId, table.expiresAt)],
);
