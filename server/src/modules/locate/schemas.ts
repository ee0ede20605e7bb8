import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';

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
