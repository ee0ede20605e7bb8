import { and, eq } from 'drizzle-orm';
import type { TerminalContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { appendTransaction, lockCard } from './ledger.ts';
import { assertPayCodeUsable, consumePayCodes, getPayCodeHolderId } from './pay-codes.ts';
import type { PaymentCredential } from './schemas.ts';
import { cards, type CardRow, type CardTransactionRow } from './tables.ts';

/** Identifies the holder, so that the attempt can be reported after the rollback. */
export class FrozenCardError extends ApiError {
  constructor(readonly userId: string) {
    super('CARD_FROZEN', 'The card is frozen');
  }
}

async function lockPresentedCard(context: TerminalContext, credential: PaymentCredential): Promise<CardRow> {
  if ('payCode' in credential)
    return lockCard(context, await getPayCodeHolderId(context, credential.payCode));

  const [card] = await context.db
    .select()
    .from(cards)
    .where(and(eq(cards.schoolId, context.school.id), eq(cards.cardNo, credential.cardNo)))
    .for('no key update');
  if (!card) throw new ApiError('CARD_NOT_FOUND', 'No card has this cardNo');
  return card;
}

/** Records a spend at the calling terminal. Call it in a transaction. */
export async function chargeCard(
  context: TerminalContext,
  credential: PaymentCredential,
  amountCents: number,
): Promise<CardTransactionRow> {
  const { terminal } = context;
  const card = await lockPresentedCard(context, credential);
  if (card.status === 'frozen') throw new FrozenCardError(card.userId);
  if ('payCode' in credential) await assertPayCodeUsable(context, card.userId, credential.payCode);

  const spend = await appendTransaction(context, card, {
    kind: 'spend',
    amountCents: -amountCents,
    merchant: terminal.merchantName ?? terminal.name,
    terminalId: terminal.id,
  });
  if ('payCode' in credential) await consumePayCodes(context, spend);
  return spend;
}
