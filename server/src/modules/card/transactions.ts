import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { SchoolContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/client.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { getLocalMonth, getMonthRange } from './months.ts';
import type { CardTransaction, TransactionListQuery } from './schemas.ts';
import { cardTransactions } from './tables.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const sortKeySchema = z.tuple([timestampSchema, idSchema]);

const transactionColumns = {
  id: cardTransactions.id,
  kind: cardTransactions.kind,
  amountCents: cardTransactions.amountCents,
  balanceAfterCents: cardTransactions.balanceAfterCents,
  merchant: cardTransactions.merchant,
  note: cardTransactions.note,
  at: cardTransactions.at,
  // Written with literal names because Drizzle drops table names in a single-table select list.
  correctedCents: sql<number>`(
    select coalesce(sum(abs(correction.amount_cents)), 0)::integer from card_transactions correction
    where correction.original_id = card_transactions.id)`,
};

const getPageQuery = definePreparedQuery(db =>
  db
    .select(transactionColumns)
    .from(cardTransactions)
    .where(
      and(
        eq(cardTransactions.userId, sql.placeholder('userId')),
        gte(cardTransactions.at, sql`${sql.placeholder('start')}`),
        lt(cardTransactions.at, sql`${sql.placeholder('end')}`),
        sql`(${cardTransactions.at}, ${cardTransactions.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .orderBy(desc(cardTransactions.at), desc(cardTransactions.id))
    .limit(sql.placeholder('limit'))
    .prepare('list_card_transactions'),
);

function toCardTransaction(row: Omit<CardTransaction, 'correctableCents'>): CardTransaction {
  const isCorrectable = row.kind === 'spend' || row.kind === 'topUp';
  return Object.assign(row, {
    correctableCents: isCorrectable ? Math.abs(row.amountCents) - row.correctedCents : 0,
  });
}

/** Newest first. The caller has checked that `userId` belongs to the school. */
export async function listTransactions(
  context: SchoolContext,
  userId: string,
  { month, cursor, limit }: TransactionListQuery,
): Promise<Page<CardTransaction>> {
  const { timezone } = context.school;
  const { start, end } = getMonthRange(month ?? getLocalMonth(context.now, timezone), timezone);
  const [beforeAt, beforeId] = cursor ? decodeCursor(cursor, sortKeySchema) : [end, MAX_UUID];
  const rows = await getPageQuery(context.db).execute({
    userId,
    start,
    end,
    beforeAt,
    beforeId,
    limit: limit + 1,
  });
  return buildPage(rows.map(toCardTransaction), limit, transaction => [transaction.at, transaction.id]);
}

export async function getTransaction(
  context: SchoolContext,
  transactionId: string,
): Promise<CardTransaction> {
  const rows = await context.db
    .select(transactionColumns)
    .from(cardTransactions)
    .where(and(eq(cardTransactions.id, transactionId), eq(cardTransactions.schoolId, context.school.id)));
  return toCardTransaction(requireRow(rows, 'Transaction'));
}
