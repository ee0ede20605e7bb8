import { z } from '@hono/zod-openapi';
import type { TerminalContext } from '../../context.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import {
  defineTextSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { chargeCard, FrozenCardError } from '../card/charge.ts';
import { reportFrozenCardUse } from '../card/frozen-use.ts';
import { amountCentsSchema, cardNoSchema } from '../card/schemas.ts';
import { recordDetection } from '../locate/detections.ts';

const paymentShape = { idempotencyKey: idempotencyKeySchema, amountCents: amountCentsSchema };
const spendRequestSchema = z.union([
  z.strictObject({ ...paymentShape, cardNo: cardNoSchema }),
  z.strictObject({ ...paymentShape, payCode: defineTextSchema(500) }),
]);
type SpendRequest = z.output<typeof spendRequestSchema>;

const spendReceiptSchema = z
  .object({
    transactionId: idSchema,
    amountCents: z.number().int(),
    balanceCents: z.number().int(),
    at: timestampSchema,
  })
  .openapi('SpendReceipt');
type SpendReceipt = z.output<typeof spendReceiptSchema>;

function assertCanCharge({ terminal }: TerminalContext, request: SpendRequest): void {
  if (terminal.type !== 'posMachine') {
    throw new ApiError('FORBIDDEN', `A terminal of type ${terminal.type} cannot take payments`);
  }
  if (terminal.deviceKind === 'phone' && 'cardNo' in request) {
    throw new ApiError('FORBIDDEN', 'A terminal with deviceKind phone can charge only a payCode');
  }
}

async function recordSpend(outerContext: TerminalContext, request: SpendRequest): Promise<SpendReceipt> {
  assertCanCharge(outerContext, request);
  try {
    return await executeIdempotently(outerContext, request, spendReceiptSchema, async context => {
      const { id, userId, balanceAfterCents, at } = await chargeCard(context, request, request.amountCents);
      await recordDetection(context, { userId, terminal: context.terminal, at });
      return { transactionId: id, amountCents: request.amountCents, balanceCents: balanceAfterCents, at };
    });
  } catch (error) {
    if (error instanceof FrozenCardError) await reportFrozenCardUse(outerContext, error.userId);
    throw error;
  }
}

export const spendRoutes = [
  defineRoute({
    operationId: 'recordSpend',
    summary: 'Charge a card number or a pay code',
    method: 'post',
    path: '/terminals/{id}/spend',
    access: 'terminal',
    params: idParamsSchema,
    body: spendRequestSchema,
    response: spendReceiptSchema,
    status: 201,
    handler: (context, { body }) => recordSpend(context, body),
  }),
];
