import { z } from '@hono/zod-openapi';
import {
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { roleSchema, userSummarySchema } from '../users/schemas.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { MAX_REASON_LENGTH } from './rules.ts';
import { OA_DECISIONS, OA_STATUSES, OA_TYPES } from './tables.ts';

const oaTypeSchema = z.enum(OA_TYPES).openapi('OaType');
const approverRoleSchema = z.enum(STAFF_ROLES).openapi('OaApproverRole');
const dormNightCountSchema = z.number().int().describe("Nights that a resident's leave covers; otherwise 0.");

const oaStepSchema = z
  .object({
    approverRole: approverRoleSchema,
    decision: z.enum(OA_DECISIONS),
    approver: z.object({ id: idSchema, name: z.string(), role: roleSchema }).nullable(),
    comment: z.string().nullable(),
    decidedAt: timestampSchema.nullable(),
  })
  .openapi('OaStep');
export type OaStep = z.output<typeof oaStepSchema>;

export const oaRequestSchema = z
  .object({
    id: idSchema,
    type: oaTypeSchema,
    status: z.enum(OA_STATUSES).openapi('OaStatus'),
    requester: userSummarySchema,
    filedByName: z.string().nullable().describe('The class teacher who filed it for the requester.'),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    originalEndsAt: timestampSchema.nullable().describe('Set when the leave was ended early.'),
    reason: z.string(),
    hasPhoto: z.boolean(),
    dormNightCount: dormNightCountSchema,
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
    steps: z.array(oaStepSchema),
    currentStepIndex: z.number().int().nullable(),
    waitingForRole: defineNullable(approverRoleSchema),
    canDecide: z.boolean(),
    canWithdraw: z.boolean(),
    canCancel: z.boolean(),
    canEndEarly: z.boolean(),
  })
  .openapi('OaRequest');
export type OaRequest = z.output<typeof oaRequestSchema>;

export const approvalPlanQuerySchema = z.object({
  type: oaTypeSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  studentId: idSchema.optional().describe('The student for whom a class teacher files leave.'),
});
export type ApprovalPlanQuery = z.output<typeof approvalPlanQuerySchema>;

export const approvalPlanSchema = z
  .object({
    steps: z.array(z.object({ approverRole: approverRoleSchema, approverNames: z.array(z.string()) })),
    dormNightCount: dormNightCountSchema,
    maxReasonLength: z.number().int(),
    canSubmit: z.boolean().describe('False when a step has no possible approver.'),
  })
  .openapi('OaApprovalPlan');
export type ApprovalPlan = z.output<typeof approvalPlanSchema>;

export const createOaRequestSchema = approvalPlanQuerySchema.extend({
  idempotencyKey: idempotencyKeySchema,
  reason: defineTextSchema(MAX_REASON_LENGTH),
  photoFileId: idSchema.optional(),
});
export type CreateOaRequest = z.output<typeof createOaRequestSchema>;

export const studentLeaveSchema = z
  .object({ id: idSchema, student: userSummarySchema, startsAt: timestampSchema, endsAt: timestampSchema })
  .openapi('StudentLeave');
export type StudentLeave = z.output<typeof studentLeaveSchema>;
