import { z } from '@hono/zod-openapi';
import { errorBodySchema } from '../../http/errors.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { oaRequestSchema } from '../oa/schemas.ts';

export const MAX_BATCH_SIZE = 50;
const MAX_COMMENT_LENGTH = 500;

const approvalKindSchema = z.enum(['lab', 'oa']).openapi('ApprovalKind');
export type ApprovalKind = z.output<typeof approvalKindSchema>;

export const approvalSchema = z
  .union([
    z.object({ kind: z.literal('lab'), id: idSchema, booking: bookingSchema }),
    z.object({ kind: z.literal('oa'), id: idSchema, request: oaRequestSchema }),
  ])
  .openapi('Approval');
export type Approval = z.output<typeof approvalSchema>;

export const approvalHistoryEntrySchema = z
  .object({
    approval: approvalSchema,
    decision: z.enum(['approved', 'rejected']),
    comment: z.string().nullable(),
    decidedAt: timestampSchema,
  })
  .openapi('ApprovalHistoryEntry');
export type ApprovalHistoryEntry = z.output<typeof approvalHistoryEntrySchema>;

export const approvalListQuerySchema = pageQuerySchema.extend({ kind: approvalKindSchema.optional() });
export type ApprovalListQuery = z.output<typeof approvalListQuerySchema>;

export const approvalSummarySchema = z
  .object({
    count: z.number().int(),
    labCount: z.number().int(),
    oaCount: z.number().int(),
    oldestCreatedAt: timestampSchema.nullable(),
  })
  .openapi('ApprovalSummary');
export type ApprovalSummary = z.output<typeof approvalSummarySchema>;

export const approvalOverviewSchema = z
  .object({ ...approvalSummarySchema.shape, maxBatchSize: z.number().int() })
  .openapi('ApprovalOverview');

const stepIndexSchema = z
  .number()
  .int()
  .min(0)
  .max(9)
  .describe(
    "The OA request's currentStepIndex that the caller saw. It keeps a retry from deciding the next step.",
  );

const approvalReferenceSchema = z
  .object({ kind: approvalKindSchema, id: idSchema, stepIndex: stepIndexSchema.optional() })
  .openapi('ApprovalReference');

const commentSchema = defineTextSchema(MAX_COMMENT_LENGTH);

export const approvalDecisionSchema = z.discriminatedUnion('decision', [
  z.object({
    ...approvalReferenceSchema.shape,
    decision: z.literal('approved'),
    comment: commentSchema.optional(),
  }),
  z.object({ ...approvalReferenceSchema.shape, decision: z.literal('rejected'), comment: commentSchema }),
]);
export type ApprovalDecision = z.output<typeof approvalDecisionSchema>;

export const approvalBatchSchema = z.object({
  items: z.array(approvalReferenceSchema).min(1).max(MAX_BATCH_SIZE),
});
export type ApprovalBatch = z.output<typeof approvalBatchSchema>;

export const approvalBatchResultSchema = z.object({
  approvedCount: z.number().int(),
  failures: z.array(z.object({ id: idSchema, code: errorBodySchema.shape.code })),
});
export type ApprovalBatchResult = z.output<typeof approvalBatchResultSchema>;
