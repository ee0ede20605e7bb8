import { z } from '@hono/zod-openapi';
import {
  defineNullable,
  defineTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { acknowledgementSchema, resolutionSchema } from '../alerts/schemas.ts';

const MAX_NOTE_LENGTH = 200;

export const helpRequestUpdateSchema = z.object({
  note: defineTextSchema(MAX_NOTE_LENGTH).optional(),
  position: z
    .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
    .optional(),
});
export type HelpRequestUpdate = z.output<typeof helpRequestUpdateSchema>;

export const createHelpRequestSchema = helpRequestUpdateSchema.extend({
  idempotencyKey: idempotencyKeySchema,
});
export type CreateHelpRequestInput = z.output<typeof createHelpRequestSchema>;

export const helpRequestSchema = z
  .object({
    id: idSchema.describe('Also the id of the safety alert.'),
    note: z.string().nullable(),
    hasPosition: z.boolean(),
    recipientCount: z.number().int(),
    sentAt: timestampSchema,
    callSuggestedAt: timestampSchema.describe('From then on, an unacknowledged request leads with a call.'),
    acknowledgement: defineNullable(acknowledgementSchema),
    resolution: defineNullable(resolutionSchema.omit({ note: true })),
    canWithdraw: z.boolean(),
  })
  .openapi('HelpRequest');
export type HelpRequest = z.output<typeof helpRequestSchema>;

export const currentHelpRequestSchema = z.object({
  helpRequest: defineNullable(helpRequestSchema).describe(
    'The unresolved request, or else one that staff resolved in the last 30 minutes.',
  ),
});
