import { addSeconds, subHours } from 'date-fns';
import { and, eq, gt, isNull, lt, type SQL } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { generateToken, hashToken } from '../../utils/tokens.ts';
import { lockCard } from './ledger.ts';
import { PAY_CODE_LIFETIME_SECONDS } from './rules.ts';
import type { PayCode, PayCodeUsage } from './schemas.ts';
import { payCodes, type CardTransactionRow } from './tables.ts';
import { getTransaction } from './transactions.ts';

const PAY_CODE_PREFIX = 'campanile:pay:';
const limitPayCodeRate = defineRateLimit(30, 60);

function buildUsableCondition(context: SchoolContext, userId: string): SQL | undefined {
  return and(
    eq(payCodes.userId, userId),
    isNull(payCodes.transactionId),
    gt(payCodes.expiresAt, context.now),
  );
}

function createInvalidCodeError(): ApiError {
  return new ApiError('PAY_CODE_INVALID', 'payCode is unknown, expired or already used');
}

/** Earlier codes stay valid until they expire, so that a scan during a renewal succeeds. */
export async function createPayCode(outerContext: UserContext): Promise<PayCode> {
  const userId = outerContext.actor.id;
  await limitPayCodeRate(userId);
  return runInTransaction(outerContext, async context => {
    const card = await lockCard(context, userId);
    if (card.status === 'frozen') throw new ApiError('CARD_FROZEN', 'A frozen card has no pay code');

    const code = PAY_CODE_PREFIX + generateToken();
    const expiresAt = addSeconds(context.now, PAY_CODE_LIFETIME_SECONDS);
    const { id } = getOnlyRow(
      await context.db
        .insert(payCodes)
        .values({ schoolId: context.school.id, userId, codeHash: hashToken(code), expiresAt })
        .returning({ id: payCodes.id }),
    );
    return { id, code, expiresAt, lifetimeSeconds: PAY_CODE_LIFETIME_SECONDS };
  });
}

export async function getPayCodeUsage(context: UserContext, payCodeId: string): Promise<PayCodeUsage> {
  const { transactionId, expiresAt } = requireRow(
    await context.db
      .select({ transactionId: payCodes.transactionId, expiresAt: payCodes.expiresAt })
      .from(payCodes)
      .where(and(eq(payCodes.id, payCodeId), eq(payCodes.userId, context.actor.id))),
    'Pay code',
  );
  if (!transactionId) return { isUsable: expiresAt > context.now, transaction: null };
  return { isUsable: false, transaction: await getTransaction(context, transactionId) };
}

/** Identifies the holder of `code`, whether or not the code is still usable. */
export async function getPayCodeHolderId(context: SchoolContext, code: string): Promise<string> {
  const [payCode] = await context.db
    .select({ userId: payCodes.userId })
    .from(payCodes)
    .where(and(eq(payCodes.codeHash, hashToken(code)), eq(payCodes.schoolId, context.school.id)));
  if (!payCode) throw createInvalidCodeError();
  return payCode.userId;
}

/** Call it with the holder's card locked. */
export async function assertPayCodeUsable(
  context: SchoolContext,
  userId: string,
  code: string,
): Promise<void> {
  const usableCount = await context.db.$count(
    payCodes,
    and(eq(payCodes.codeHash, hashToken(code)), buildUsableCondition(context, userId)),
  );
  if (usableCount === 0) throw createInvalidCodeError();
}

/** One spend consumes all of the holder's usable codes, so whichever is on screen becomes the receipt. */
export async function consumePayCodes(context: SchoolContext, spend: CardTransactionRow): Promise<void> {
  await context.db
    .update(payCodes)
    .set({ transactionId: spend.id })
    .where(buildUsableCondition(context, spend.userId));
}

export async function voidPayCodes(context: SchoolContext, userId: string): Promise<void> {
  await context.db
    .update(payCodes)
    .set({ expiresAt: context.now })
    .where(buildUsableCondition(context, userId));
}

export async function purgePayCodes(context: SchoolContext): Promise<void> {
  await context.db
    .delete(payCodes)
    .where(and(eq(payCodes.schoolId, context.school.id), lt(payCodes.expiresAt, subHours(context.now, 1))));
}
