import { and, eq, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/client.ts';
import { getUserSummary } from '../users/queries.ts';
import { addCalendarMonths, getLocalMonth, listMonths } from './months.ts';
import { LOW_BALANCE_CENTS, MAX_AMOUNT_CENTS } from './rules.ts';
import type { Card } from './schemas.ts';
import { cards, cardTransactions, type CardRow } from './tables.ts';

const MIN_CHART_MONTH_COUNT = 6;

type CardState = Pick<CardRow, 'cardNo' | 'balanceCents' | 'status'>;
const INITIAL_CARD_STATE: CardState = { cardNo: null, balanceCents: 0, status: 'active' };

/** Spends less refunds. A period with more refunds than spends counts as 0. */
export const netSpendCents = sql<number>`greatest(0,
  -sum(${cardTransactions.amountCents}) filter (where ${cardTransactions.kind} in ('spend', 'refund')))`.mapWith(
  Number,
);

const getCardQuery = definePreparedQuery(db =>
  db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, sql.placeholder('userId')), eq(cards.schoolId, sql.placeholder('schoolId'))))
    .prepare('get_card'),
);

const getMonthlySpendQuery = definePreparedQuery(db =>
  db
    .select({
      month: sql<string>`to_char(${cardTransactions.at} at time zone ${sql.placeholder('timezone')}, 'YYYY-MM')`,
      spendCents: netSpendCents,
    })
    .from(cardTransactions)
    .where(eq(cardTransactions.userId, sql.placeholder('userId')))
    .groupBy(sql`1`)
    .orderBy(sql`1`)
    .prepare('list_card_monthly_spend'),
);

async function getCardState(context: SchoolContext, userId: string): Promise<CardState> {
  const [card] = await getCardQuery(context.db).execute({ userId, schoolId: context.school.id });
  return card ?? INITIAL_CARD_STATE;
}

async function listMonthlySpend(
  context: SchoolContext,
  userId: string,
  currentMonth: string,
): Promise<Card['monthlySpend']> {
  const rows = await getMonthlySpendQuery(context.db).execute({ userId, timezone: context.school.timezone });
  const spendByMonth = new Map(rows.map(row => [row.month, row.spendCents]));
  const firstChartMonth = addCalendarMonths(currentMonth, 1 - MIN_CHART_MONTH_COUNT);
  const firstLedgerMonth = rows[0]?.month ?? currentMonth;
  const firstMonth = firstLedgerMonth < firstChartMonth ? firstLedgerMonth : firstChartMonth;
  return listMonths(firstMonth, currentMonth).map(month => ({
    month,
    spendCents: spendByMonth.get(month) ?? 0,
  }));
}

export async function getCard(context: SchoolContext, userId: string): Promise<Card> {
  const holder = await getUserSummary(context, userId);
  const { cardNo, balanceCents, status } = await getCardState(context, userId);
  const currentMonth = getLocalMonth(context.now, context.school.timezone);
  return {
    holder,
    cardNoSuffix: cardNo?.slice(-4) ?? null,
    balanceCents,
    isBalanceLow: balanceCents < LOW_BALANCE_CENTS,
    status,
    currentMonth,
    monthlySpend: await listMonthlySpend(context, userId, currentMonth),
    maxAmountCents: MAX_AMOUNT_CENTS,
  };
}
