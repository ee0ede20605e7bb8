import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/service.ts';
import { LOW_BALANCE_CENTS } from './rules.ts';
import { cards, cardTransactions, type CardRow, type CardTransactionRow } from './tables.ts';

type LedgerEntry = Pick<
  typeof cardTransactions.$inferInsert,
  'kind' | 'amountCents' | 'merchant' | 'terminalId' | 'originalId' | 'note'
>;

/**
 * Locks the card until the transaction ends, creating its row if needed. Every change to a card holds
 * this lock. The caller has checked that `userId` belongs to the school.
 */
export async function lockCard(context: SchoolContext, userId: string): Promise<CardRow> {
  await context.db.insert(cards).values({ userId, schoolId: context.school.id }).onConflictDoNothing();
  return getOnlyRow(
    await context.db.select().from(cards).where(eq(cards.userId, userId)).for('no key update'),
  );
}

/** For notification texts, which the app interpolates without formatting: "¥14.50". */
export function formatAmount({ school }: SchoolContext, cents: number): string {
  return (cents / 100).toLocaleString('en', {
    style: 'currency',
    currency: school.currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
  });
}

export function publishCardChange(context: SchoolContext, userId: string): void {
  publishChange(context, 'card', { userIds: [userId] });
}

/** Appends `entry` and updates the balance. `card` was locked in the current transaction. */
export async function appendTransaction(
  context: SchoolContext,
  card: CardRow,
  entry: LedgerEntry,
): Promise<CardTransactionRow> {
  const { userId, schoolId } = card;
  const balanceCents = card.balanceCents + entry.amountCents;
  if (balanceCents < 0) throw new ApiError('INSUFFICIENT_BALANCE', 'amountCents exceeds the balance');

  await context.db.update(cards).set({ balanceCents }).where(eq(cards.userId, userId));
  const transaction = getOnlyRow(
    await context.db
      .insert(cardTransactions)
      .values({ ...entry, schoolId, userId, balanceAfterCents: balanceCents, at: context.now })
      .returning(),
  );

  if (card.balanceCents >= LOW_BALANCE_CENTS && balanceCents < LOW_BALANCE_CENTS) {
    const params = { balance: formatAmount(context, balanceCents) };
    await notifyUsers(context, [userId], { kind: 'cardLowBalance', params });
  }
  publishCardChange(context, userId);
  return transaction;
}
