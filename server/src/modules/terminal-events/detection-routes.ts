import { z } from '@hono/zod-openapi';
import { addSeconds } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import { runInTransaction, type TerminalContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, timestampSchema } from '../../http/schemas.ts';
import { cardNoSchema } from '../card/schemas.ts';
import { cards, type CardRow } from '../card/tables.ts';
import { getRetentionStart, recordDetections, type Detection } from '../locate/detections.ts';

const MAX_BATCH_SIZE = 500;
const MAX_CLOCK_SKEW_SECONDS = 60;

const cardReadSchema = z.object({ cardNo: cardNoSchema, at: timestampSchema });
type CardRead = z.output<typeof cardReadSchema>;

const batchSchema = z.object({
  detections: z
    .array(z.unknown())
    .max(MAX_BATCH_SIZE)
    .describe('Each is `{ "cardNo": string, "at": ISO 8601 }`. An invalid one does not fail the batch.'),
});

const outcomeSchema = z
  .enum(['accepted', 'invalid', 'unknownCard', 'frozenCard'])
  .openapi('DetectionOutcome');
type Outcome = z.output<typeof outcomeSchema>;

function parseCardRead(context: TerminalContext, input: unknown): CardRead | undefined {
  const { data: read } = cardReadSchema.safeParse(input);
  if (!read) return undefined;
  const isInRange =
    read.at >= getRetentionStart(context.now) && read.at <= addSeconds(context.now, MAX_CLOCK_SKEW_SECONDS);
  return isInRange ? read : undefined;
}

/** A batch can arrive after the card was unfrozen, so the time of the read is checked too. */
function isFrozenRead({ status, frozenAt, unfrozenAt }: CardRow, at: Date): boolean {
  return (
    status === 'frozen' || (frozenAt !== null && unfrozenAt !== null && at >= frozenAt && at < unfrozenAt)
  );
}

async function recordBatch(context: TerminalContext, inputs: unknown[]): Promise<{ outcomes: Outcome[] }> {
  const { terminal } = context;
  if (terminal.deviceKind === 'phone' || (terminal.type !== 'reader' && terminal.type !== 'beacon')) {
    throw new ApiError('FORBIDDEN', 'Only a hardware reader or beacon reports detections');
  }
  const reads = inputs.map(input => parseCardRead(context, input));
  const cardNumbers = reads.flatMap(read => (read ? [read.cardNo] : []));
  const cardRows = await context.db
    .select()
    .from(cards)
    .where(and(eq(cards.schoolId, context.school.id), inArray(cards.cardNo, cardNumbers)));
  const cardsByNumber = new Map(cardRows.map(card => [card.cardNo, card]));

  const detections: Detection[] = [];
  const outcomes = reads.map((read): Outcome => {
    if (!read) return 'invalid';
    const card = cardsByNumber.get(read.cardNo);
    if (!card) return 'unknownCard';
    if (isFrozenRead(card, read.at)) return 'frozenCard';
    detections.push({ userId: card.userId, at: read.at });
    return 'accepted';
  });
  await runInTransaction(context, transactionContext =>
    recordDetections(transactionContext, terminal, detections),
  );
  return { outcomes };
}

export const detectionRoutes = [
  defineRoute({
    operationId: 'reportDetections',
    summary: 'Report a batch of card reads; a repeat is accepted and stored once',
    method: 'post',
    path: '/terminals/{id}/detections',
    access: 'terminal',
    params: idParamsSchema,
    body: batchSchema,
    response: z.object({ outcomes: z.array(outcomeSchema).describe('In the order of `detections`.') }),
    handler: (context, { body }) => recordBatch(context, body.detections),
  }),
];
