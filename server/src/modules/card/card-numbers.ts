import { and, eq, sql } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { recordAudit } from '../audit/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { getUserSummary } from '../users/queries.ts';
import { unfreezeCardOfUser } from './freeze.ts';
import { lockCard, publishCardChange } from './ledger.ts';
import { getCard } from './queries.ts';
import type { Card } from './schemas.ts';
import { cards, retiredCardNumbers } from './tables.ts';

function createNumberInUseError(): ApiError {
  return new ApiError('CARD_NUMBER_IN_USE', 'cardNo is already assigned');
}

function rethrowNumberConflict(error: unknown): never {
  throw isConstraintViolation(error, 'cards_card_no_unique') ? createNumberInUseError() : error;
}

/** Call it after writing the numbers: that write waits for a concurrent replacement that retires one. */
async function assertNotRetired(context: SchoolContext, cardNumbers: string[]): Promise<void> {
  const retiredCount = await context.db.$count(
    retiredCardNumbers,
    and(
      eq(retiredCardNumbers.schoolId, context.school.id),
      sql`${retiredCardNumbers.cardNo} = any(${sql.param(cardNumbers)}::text[])`,
    ),
  );
  if (retiredCount > 0) throw new ApiError('CARD_NUMBER_RETIRED', 'cardNo belongs to a replaced card');
}

/**
 * Gives each user a number, as parsed by `cardNoSchema`. A user who already has one keeps it.
 * Call it in a transaction.
 */
export async function assignCardNumbers(
  context: SchoolContext,
  assignments: { userId: string; cardNo: string }[],
): Promise<void> {
  const userIds = sql.param(assignments.map(assignment => assignment.userId));
  const cardNumbers = assignments.map(assignment => assignment.cardNo);
  await context.db
    .execute(
      sql`
      insert into ${cards} (school_id, user_id, card_no)
      select ${context.school.id}, * from unnest(${userIds}::uuid[], ${sql.param(cardNumbers)}::text[])
      on conflict (user_id) do update set card_no = excluded.card_no where cards.card_no is null`,
    )
    .catch(rethrowNumberConflict);
  await assertNotRetired(context, cardNumbers);
}

/** Retires the previous number, which makes it safe to unfreeze the card. */
export function replaceCardNumber(outerContext: UserContext, userId: string, cardNo: string): Promise<Card> {
  return runInTransaction(outerContext, async context => {
    const holder = await getUserSummary(context, userId);
    const card = await lockCard(context, userId);
    if (card.cardNo === cardNo) throw createNumberInUseError();
    await context.db
      .update(cards)
      .set({ cardNo })
      .where(eq(cards.userId, userId))
      .catch(rethrowNumberConflict);
    await assertNotRetired(context, [cardNo]);
    if (card.cardNo !== null) {
      await context.db.insert(retiredCardNumbers).values({ schoolId: card.schoolId, cardNo: card.cardNo });
    }
    await unfreezeCardOfUser(context, userId);

    const cardNoSuffix = cardNo.slice(-4);
    await recordAudit(context, 'cardNumberReplaced', holder, { cardNoSuffix });
    await notifyUsers(context, [userId], { kind: 'cardReplaced', params: { cardNoSuffix } });
    publishCardChange(context, userId);
    return getCard(context, userId);
  });
}
