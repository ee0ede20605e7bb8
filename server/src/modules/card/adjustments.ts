import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { recordAudit } from '../audit/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { getUserSummary } from '../users/queries.ts';
import { appendTransaction, formatAmount, lockCard } from './ledger.ts';
import {
  cardTransactionSchema,
  type CardTransaction,
  type RefundRequest,
  type ReversalRequest,
  type TopUpRequest,
} from './schemas.ts';
import { cardTransactions, type CardRow } from './tables.ts';
import { getTransaction } from './transactions.ts';

const ADJUSTMENT_EVENTS = {
  topUp: { auditAction: 'cardToppedUp', notificationKind: 'cardToppedUp' },
  refund: { auditAction: 'cardSpendRefunded', notificationKind: 'cardRefunded' },
  reversal: { auditAction: 'cardTopUpReversed', notificationKind: 'cardTopUpReversed' },
} as const;

interface Adjustment {
  kind: keyof typeof ADJUSTMENT_EVENTS;
  amountCents: number;
  note?: string;
  merchant?: string | null;
  originalId?: string;
}

async function applyAdjustment(
  context: UserContext,
  card: CardRow,
  adjustment: Adjustment,
): Promise<CardTransaction> {
  const { auditAction, notificationKind } = ADJUSTMENT_EVENTS[adjustment.kind];
  const { amountCents } = adjustment;
  const transaction = await appendTransaction(context, card, adjustment);
  const holder = await getUserSummary(context, card.userId);
  await recordAudit(context, auditAction, holder, { amountCents, note: transaction.note });
  await notifyUsers(context, [card.userId], {
    kind: notificationKind,
    params: { amount: formatAmount(context, Math.abs(amountCents)) },
  });
  return getTransaction(context, transaction.id);
}

/** Reads the transaction after locking its card, so that `correctableCents` cannot change. */
async function lockOriginal(
  context: UserContext,
  transactionId: string,
  kind: 'spend' | 'topUp',
): Promise<{ card: CardRow; original: CardTransaction }> {
  const rows = await context.db
    .select({ userId: cardTransactions.userId })
    .from(cardTransactions)
    .where(
      and(
        eq(cardTransactions.id, transactionId),
        eq(cardTransactions.schoolId, context.school.id),
        eq(cardTransactions.kind, kind),
      ),
    );
  const card = await lockCard(context, requireRow(rows, `Transaction of kind ${kind}`).userId);
  return { card, original: await getTransaction(context, transactionId) };
}

export function topUpCard(
  outerContext: UserContext,
  request: TopUpRequest & { userId: string },
): Promise<CardTransaction> {
  return executeIdempotently(outerContext, request, cardTransactionSchema, async context => {
    const holder = await getUserSummary(context, request.userId);
    const card = await lockCard(context, holder.id);
    return applyAdjustment(context, card, {
      kind: 'topUp',
      amountCents: request.amountCents,
      note: request.note,
    });
  });
}

export function refundSpend(
  outerContext: UserContext,
  request: RefundRequest & { transactionId: string },
): Promise<CardTransaction> {
  return executeIdempotently(outerContext, request, cardTransactionSchema, async context => {
    const { card, original } = await lockOriginal(context, request.transactionId, 'spend');
    const limit = original.correctableCents;
    if (request.amountCents > limit) {
      throw new ApiError('REFUND_EXCEEDS_SPEND', `amountCents exceeds the unrefunded ${limit}`, { limit });
    }
    return applyAdjustment(context, card, {
      kind: 'refund',
      amountCents: request.amountCents,
      note: request.note,
      merchant: original.merchant,
      originalId: original.id,
    });
  });
}

export function reverseTopUp(
  outerContext: UserContext,
  request: ReversalRequest & { transactionId: string },
): Promise<CardTransaction> {
  return executeIdempotently(outerContext, request, cardTransactionSchema, async context => {
    const { card, original } = await lockOriginal(context, request.transactionId, 'topUp');
    if (original.correctedCents > 0) {
      throw new ApiError('TOP_UP_ALREADY_REVERSED', 'The top-up was already reversed');
    }
    return applyAdjustment(context, card, {
      kind: 'reversal',
      amountCents: -original.amountCents,
      note: request.note,
      originalId: original.id,
    });
  });
}
