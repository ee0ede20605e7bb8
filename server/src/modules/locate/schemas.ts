import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineNullable, defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { roleSchema, userSummarySchema } from '../users/schemas.ts';
import { LOOKUP_REASONS } from './tables.ts';

const minuteOfDaySchema = z.number().int().min(0).max(1439);

const zoneRestrictionSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('none') }),
    z.object({ kind: z.literal('always') }),
    z
      .object({
        kind: z.literal('daily'),
        startMinute: minuteOfDaySchema,
        endMinute: minuteOfDaySchema.describe(
          'Exclusive. Less than startMinute for a period across midnight.',
        ),
      })
      .refine(period => period.startMinute !== period.endMinute, {
        path: ['endMinute'],
        message: 'Expected a value other than startMinute',
      }),
  ])
  .openapi('ZoneRestriction');
export type ZoneRestriction = z.output<typeof zoneRestrictionSchema>;

export const zoneInputSchema = z
  .object({ name: defineTextSchema(80), building: defineTextSchema(80), restriction: zoneRestrictionSchema })
  .openapi('ZoneInput');
export type ZoneInput = z.output<typeof zoneInputSchema>;

export const zoneSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    building: z.string(),
    restriction: zoneRestrictionSchema,
    terminalCount: z.number().int().describe('Terminals in service.'),
    canDelete: z.boolean(),
  })
  .openapi('Zone');
export type Zone = z.output<typeof zoneSchema>;

export const studentSearchQuerySchema = pageQuerySchema.extend({
  search: defineTextSchema(80, 0).optional(),
});
export type StudentSearchQuery = z.output<typeof studentSearchQuerySchema>;

const lookupReasonSchema = z.enum(LOOKUP_REASONS).openapi('LookupReason');
export type LookupReason = z.output<typeof lookupReasonSchema>;

export const lookupRequestSchema = z
  .union([
    z.strictObject({ userId: idSchema, reason: lookupReasonSchema }),
    z.strictObject({ alertId: idSchema }),
  ])
  .openapi('LookupRequest');
export type LookupRequest = z.output<typeof lookupRequestSchema>;

const zoneDetectionSchema = z
  .object({ zoneName: z.string(), building: z.string(), terminalName: z.string(), at: timestampSchema })
  .openapi('ZoneDetection');
export type ZoneDetection = z.output<typeof zoneDetectionSchema>;

const alertLocationSchema = z
  .object({
    source: z.enum(['user', 'frozenCard']).describe('A frozen card says nothing about where its holder is.'),
    zoneName: z.string().nullable(),
    coordinates: z.object({ latitude: z.number(), longitude: z.number() }).nullable(),
    at: timestampSchema,
  })
  .openapi('AlertLocation');
export type AlertLocation = z.output<typeof alertLocationSchema>;

export const lookupResultSchema = z
  .object({
    user: userSummarySchema,
    reason: lookupReasonSchema,
    lastDetection: defineNullable(zoneDetectionSchema).describe(
      'Null without a detection in `retentionDays`.',
    ),
    isStale: z.boolean().describe('The last detection is more than 2 hours old.'),
    leaveEndsAt: timestampSchema.nullable().describe('Set while the user is on approved leave.'),
    alertLocation: defineNullable(alertLocationSchema),
    retentionDays: z.number().int(),
  })
  .openapi('LookupResult');
export type LookupResult = z.output<typeof lookupResultSchema>;

export const ownLocationSchema = z
  .object({
    detections: z
      .array(zoneDetectionSchema)
      .describe('Newest first. Consecutive ones in a zone appear once.'),
    retentionDays: z.number().int(),
  })
  .openapi('OwnLocation');
export type OwnLocation = z.output<typeof ownLocationSchema>;

export const locateLookupSchema = z
  .object({
    id: idSchema,
    viewerName: z.string(),
    viewerRole: roleSchema,
    reason: lookupReasonSchema,
    at: timestampSchema,
  })
  .openapi('LocateLookup');
export type LocateLookup = z.output<typeof locateLookupSchema>;
