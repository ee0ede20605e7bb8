import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';

export const schoolCodeSchema = defineTextSchema(32).toUpperCase();

export const schoolSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    name: z.string(),
    timezone: z.string(),
    currency: z.string(),
    currencySymbol: z.string(),
    emergencyPhone: z.string().nullable(),
    utcOffsetPeriods: z
      .array(z.object({ startsAt: timestampSchema, offsetMinutes: z.number().int() }))
      .describe('Ascending. Hermes cannot resolve a named timezone, so the app formats times with these.'),
  })
  .openapi('School');
export type SchoolView = z.output<typeof schoolSchema>;
