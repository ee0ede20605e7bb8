import { addMinutes } from 'date-fns';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { BaseContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { verifyPassword } from './passwords.ts';
import type { AccountKey } from './schemas.ts';
import { signInFailures } from './tables.ts';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;

function buildAccountCondition({ schoolCode, accountNo }: AccountKey): SQL | undefined {
  return and(eq(signInFailures.schoolCode, schoolCode), eq(signInFailures.accountNo, accountNo));
}

function buildUnlockedCondition(now: Date): SQL | undefined {
  return or(isNull(signInFailures.lockedUntil), lte(signInFailures.lockedUntil, now));
}

async function assertNotLocked(context: BaseContext, account: AccountKey): Promise<void> {
  const [lockout] = await context.db
    .select({ lockedUntil: signInFailures.lockedUntil })
    .from(signInFailures)
    .where(and(buildAccountCondition(account), gt(signInFailures.lockedUntil, context.now)));
  if (lockout?.lockedUntil) {
    throw new ApiError('ACCOUNT_LOCKED', `Locked after ${MAX_FAILURE_COUNT} wrong passwords`, {
      lockedUntil: lockout.lockedUntil,
    });
  }
}

/** One atomic statement, so that concurrent failures all count. An expired lockout restarts the count. */
async function recordFailure(context: BaseContext, { schoolCode, accountNo }: AccountKey): Promise<void> {
  const failureCount = sql`case when ${signInFailures.lockedUntil} is null then ${signInFailures.failureCount} + 1 else 1 end`;
  const lockoutEnd = addMinutes(context.now, LOCKOUT_MINUTES);
  await context.db
    .insert(signInFailures)
    .values({ schoolCode, accountNo, failureCount: 1, lastFailedAt: context.now })
    .onConflictDoUpdate({
      target: [signInFailures.schoolCode, signInFailures.accountNo],
      set: {
        failureCount,
        lastFailedAt: context.now,
        lockedUntil: sql`case when ${failureCount} >= ${MAX_FAILURE_COUNT} then ${lockoutEnd}::timestamptz end`,
      },
      setWhere: buildUnlockedCondition(context.now),
    });
}

export async function clearSignInFailures(context: BaseContext, account: AccountKey): Promise<void> {
  await context.db.delete(signInFailures).where(buildAccountCondition(account));
}

/**
 * Returns whether `password` matches, and throws ACCOUNT_LOCKED from the fifth consecutive failure on.
 * Call it outside a transaction: the failure count must commit although the request is refused.
 */
export async function verifyPasswordWithLockout(
  context: BaseContext,
  account: AccountKey,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  await assertNotLocked(context, account);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) {
    await context.db
      .delete(signInFailures)
      .where(and(buildAccountCondition(account), buildUnlockedCondition(context.now)));
  } else {
    await recordFailure(context, account);
  }
  // This failure, or concurrent ones during the verification, may have started a lockout.
  await assertNotLocked(context, account);
  return isCorrect;
}
