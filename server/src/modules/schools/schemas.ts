import { z } from '@hono/zod-openapi';
import { dateSchema, defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';

export const schoolCodeSchema = defineTextSchema(32).toUpperCase();
const schoolNameSchema = defineTextSchema(80);

export const phoneSchema = z
  .string()
  .trim()
  .max(24)
  .regex(
    /^\+?[ ()-]*(\d[ ()-]*){3,}$/,
    'Expected at least 3 digits, optionally with +, spaces, hyphens or brackets',
  );

function isNamedTimezone(timezone: string): boolean {
  try {
    // Newer versions of Node also accept a fixed offset such as +08:00, which ignores daylight saving time.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

function hasTwoMinorDigits(currency: string): boolean {
  return (
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits === 2
  );
}

export const schoolCreationSchema = z.object({
  code: schoolCodeSchema.regex(/^[A-Z0-9-]+$/, 'Expected only letters, digits and hyphens'),
  name: schoolNameSchema,
  timezone: z.string().refine(isNamedTimezone, 'Expected an IANA timezone such as Asia/Shanghai'),
  currency: z
    .string()
    .toUpperCase()
    .refine(currency => Intl.supportedValuesOf('currency').includes(currency), {
      error: 'Expected an ISO 4217 code such as CNY',
      abort: true,
    })
    .refine(
      hasTwoMinorDigits,
      'Expected a currency with 2 minor digits, because amounts are stored in cents',
    ),
});
export type SchoolCreation = z.output<typeof schoolCreationSchema>;

export const schoolUpdateSchema = z.object({
  name: schoolNameSchema,
  emergencyPhone: phoneSchema.nullable(),
});
export type SchoolUpdate = z.output<typeof schoolUpdateSchema>;

export const dateRangeSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema.describe('Inclusive.'),
});
export type DateRange = z.output<typeof dateRangeSchema>;

const closureInputSchema = dateRangeSchema.extend({ name: defineTextSchema(60) });
export type ClosureInput = z.output<typeof closureInputSchema>;

export const closureRequestSchema = closureInputSchema.extend({
  expectedBookingCount: z
    .number()
    .int()
    .min(0)
    .max(1_000_000)
    .optional()
    .describe('The `totalCount` of the preview.'),
});
export type ClosureRequest = z.output<typeof closureRequestSchema>;

export const closureSchema = z.object({ id: idSchema, ...closureInputSchema.shape }).openapi('Closure');
export type Closure = z.output<typeof closureSchema>;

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
