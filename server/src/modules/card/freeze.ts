import { eq } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { users } from '../users/tables.ts';
import { lockCard, publishCardChange } from './ledger.ts';
import { voidPayCodes } from './pay-codes.ts';
import { cards } from './tables.ts';

/** Waits for spends in progress, so none commits after this has returned. */
export function freezeCardOfUser(outerContext: SchoolContext, userId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const card = await lockCard(context, userId);
    if (card.status === 'frozen') return;
    await context.db
      .update(cards)
      .set({ status: 'frozen', frozenAt: context.now, unfrozenAt: null, frozenUseReportedAt: null })
      .where(eq(cards.userId, userId));
    await voidPayCodes(context, userId);
    publishCardChange(context, userId);
  });
}

/** The card of a disabled user stays frozen. */
export function unfreezeCardOfUser(outerContext: SchoolContext, userId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const card = await lockCard(context, userId);
    const [holder] = await context.db
      .select({ status: users.status })
      .from(users)
      .where(eq(users.id, userId));
    if (card.status === 'active' || holder?.status !== 'active') return;
    await context.db
      .update(cards)
      .set({ status: 'active', unfrozenAt: context.now })
      .where(eq(cards.userId, userId));
    publishCardChange(context, userId);
  });
}
