import { z } from '@hono/zod-openapi';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { ENTRY_STATUSES, ROLL_CALL_ANSWERS, ROLL_CALL_KINDS } from './tables.ts';

export const MAX_MESSAGE_LENGTH = 200;

const countSchema = z.number().int();
const kindSchema = z.enum(ROLL_CALL_KINDS).openapi('RollCallKind');
const answerSchema = z.enum(ROLL_CALL_ANSWERS).openapi('RollCallAnswer');
const entryStatusSchema = z.enum(ENTRY_STATUSES).openapi('RollCallEntryStatus');

export const rollCallSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    buildingName: z.string().nullable().describe('Null for the whole school.'),
    message: z.string().nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .openapi('RollCall');
export type RollCall = z.output<typeof rollCallSchema>;

export const rollCallPageSchema = definePageSchema(rollCallSchema);

const totalsSchema = z
  .object({
    studentCount: countSchema,
    safeSelfReported: countSchema,
    safeStaffMarked: countSchema,
    needsHelp: countSchema,
    onLeave: countSchema,
    unaccounted: countSchema,
    received: countSchema.describe('Students of whom a phone received the prompt.'),
  })
  .openapi('RollCallTotals');
export type RollCallTotals = z.output<typeof totalsSchema>;

export const rollCallReportSchema = z
  .object({
    ...rollCallSchema.shape,
    startedByName: z.string(),
    endedByName: z.string().nullable(),
    totals: totalsSchema.describe("Of the caller's own students; all of them for an administrator."),
    classes: z
      .array(z.object({ className: z.string().nullable(), totals: totalsSchema }))
      .describe('A student of two classes counts in both.'),
    canMark: z.boolean(),
    canEnd: z.boolean(),
  })
  .openapi('RollCallReport');
export type RollCallReport = z.output<typeof rollCallReportSchema>;

export const rollCallEntrySchema = z
  .object({
    userId: idSchema,
    name: z.string(),
    accountNo: z.string(),
    classNames: z.array(z.string()),
    status: entryStatusSchema,
    statusChangedAt: timestampSchema.nullable(),
    markedByName: z.string().nullable(),
    answer: defineNullable(answerSchema),
    receivedAt: timestampSchema.nullable(),
    canLocate: z.boolean(),
  })
  .openapi('RollCallEntry');
export type RollCallEntry = z.output<typeof rollCallEntrySchema>;

export const activeRollCallSchema = z
  .object({
    ...rollCallSchema.shape,
    ownEntry: z
      .object({ status: entryStatusSchema, isReceived: z.boolean(), awaitsAnswer: z.boolean() })
      .nullable()
      .describe('Null for staff.'),
  })
  .openapi('ActiveRollCall');
export type ActiveRollCall = z.output<typeof activeRollCallSchema>;

export const rollCallOptionsSchema = z
  .object({
    studentCount: countSchema,
    buildings: z.array(z.object({ id: idSchema, name: z.string(), studentCount: countSchema })),
    maxMessageLength: countSchema,
  })
  .openapi('RollCallOptions');
export type RollCallOptions = z.output<typeof rollCallOptionsSchema>;

export const startRollCallSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  kind: kindSchema,
  buildingId: idSchema.optional().describe('Omitted for the whole school.'),
  message: defineTextSchema(MAX_MESSAGE_LENGTH).optional(),
});
export type StartRollCallInput = z.output<typeof startRollCallSchema>;

export const entryListQuerySchema = pageQuerySchema.extend({
  status: entryStatusSchema.optional(),
  className: defineTextSchema(200).optional(),
  search: defineTextSchema(100, 0).optional(),
});
export type EntryListQuery = z.output<typeof entryListQuerySchema>;

export const entryParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const answerRollCallSchema = z.object({ answer: answerSchema });

export const markEntrySchema = z.object({
  status: z.enum([...ROLL_CALL_ANSWERS, 'unaccounted']),
  previousStatus: entryStatusSchema.describe('The status that the staff member saw.'),
});
export type MarkEntryInput = z.output<typeof markEntrySchema>;
