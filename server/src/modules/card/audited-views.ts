import { subMinutes } from 'date-fns';
import { and, eq, gt, gte, inArray, lt, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { FileDownload } from '../../http/file-download.ts';
import type { Page } from '../../http/pagination.ts';
import { buildSpreadsheet } from '../../utils/spreadsheet.ts';
import { recordAudit } from '../audit/service.ts';
import { auditEntries } from '../audit/tables.ts';
import { getUserSummary } from '../users/queries.ts';
import { getMonthRange } from './months.ts';
import type { CardTransaction, MerchantTotalsQuery, TransactionListQuery } from './schemas.ts';
import { cardTransactions } from './tables.ts';
import { listTransactions } from './transactions.ts';

/** Paging and refetching within this period count as one view in the audit log. */
const VIEW_SESSION_MINUTES = 10;

const EXPORT_LABELS = {
  en: { sheetName: 'Daily totals', headers: ['Date', 'Merchant', 'Payments', 'Spent', 'Refunded', 'Net'] },
  zh: { sheetName: '每日汇总', headers: ['日期', '商户', '消费笔数', '消费金额', '退款金额', '净额'] },
};

async function hasRecentView(context: UserContext, userId: string): Promise<boolean> {
  const viewCount = await context.db.$count(
    auditEntries,
    and(
      eq(auditEntries.schoolId, context.school.id),
      gt(auditEntries.at, subMinutes(context.now, VIEW_SESSION_MINUTES)),
      eq(auditEntries.action, 'cardTransactionsViewed'),
      eq(auditEntries.actorId, context.actor.id),
      eq(auditEntries.subjectId, userId),
    ),
  );
  return viewCount > 0;
}

export async function listTransactionsOfUser(
  context: UserContext,
  userId: string,
  query: TransactionListQuery,
): Promise<Page<CardTransaction>> {
  const holder = await getUserSummary(context, userId);
  if (userId !== context.actor.id && !(await hasRecentView(context, userId))) {
    await recordAudit(context, 'cardTransactionsViewed', holder);
  }
  return listTransactions(context, userId, query);
}

export async function exportMerchantTotals(
  context: UserContext,
  { month, language }: MerchantTotalsQuery,
): Promise<FileDownload> {
  const { timezone } = context.school;
  const { start, end } = getMonthRange(month, timezone);
  const { at, kind, amountCents, merchant, schoolId } = cardTransactions;
  const totals = await context.db
    .select({
      date: sql<string>`(${at} at time zone ${timezone})::date::text`,
      merchant,
      spendCount: sql`count(*) filter (where ${kind} = 'spend')`.mapWith(Number),
      spendCents: sql`coalesce(-sum(${amountCents}) filter (where ${kind} = 'spend'), 0)`.mapWith(Number),
      refundCents: sql`coalesce(sum(${amountCents}) filter (where ${kind} = 'refund'), 0)`.mapWith(Number),
    })
    .from(cardTransactions)
    .where(
      and(eq(schoolId, context.school.id), gte(at, start), lt(at, end), inArray(kind, ['spend', 'refund'])),
    )
    .groupBy(sql`1`, merchant)
    .orderBy(sql`1`, merchant);

  await recordAudit(context, 'cardTotalsExported', { name: month });
  const rows = totals.map(total => [
    total.date,
    total.merchant,
    total.spendCount,
    total.spendCents / 100,
    total.refundCents / 100,
    (total.spendCents - total.refundCents) / 100,
  ]);
  const { sheetName, headers } = EXPORT_LABELS[language];
  return buildSpreadsheet(`merchant-totals-${month}`, [{ name: sheetName, headers, rows }]);
}
