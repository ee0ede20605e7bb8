import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { runInTransaction, type TerminalContext, type UserContext } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { hashToken } from '../utils/tokens.ts';
import { getOnlyRow } from './client.ts';
import { idempotencyKeys } from './tables.ts';

/**
 * Runs `operation` in a transaction, at most once per caller and `request.idempotencyKey`.
 * A repeat returns the first result; the same key with a different `request` is IDEMPOTENCY_KEY_REUSED.
 * A refused operation rolls the key back, so the caller can use it again.
 */
export function executeIdempotently<Context extends UserContext | TerminalContext, Result>(
  outerContext: Context,
  request: { idempotencyKey: string },
  resultSchema: z.ZodType<Result>,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  const callerId = 'actor' in outerContext ? outerContext.actor.id : outerContext.terminal.id;
  const key = request.idempotencyKey;
  const requestHash = hashToken(JSON.stringify(request));
  const keyCondition = and(eq(idempotencyKeys.callerId, callerId), eq(idempotencyKeys.key, key));

  return runInTransaction(outerContext, async context => {
    // A concurrent request with the same key blocks on this insert until the first one finishes.
    const insertedKeys = await context.db
      .insert(idempotencyKeys)
      .values({ callerId, key, requestHash, schoolId: context.school.id, createdAt: context.now })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });

    if (insertedKeys.length === 0) {
      const stored = getOnlyRow(await context.db.select().from(idempotencyKeys).where(keyCondition));
      if (stored.requestHash !== requestHash) {
        throw new ApiError('IDEMPOTENCY_KEY_REUSED', 'idempotencyKey was already used with a different body');
      }
      return resultSchema.parse(stored.result);
    }

    const result = await operation(context);
    await context.db.update(idempotencyKeys).set({ result }).where(keyCondition);
    return result;
  });
}
