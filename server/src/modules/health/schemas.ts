import { z } from '@hono/zod-openapi';
import { dateSchema, defineNullable, idSchema, languageSchema, timestampSchema } from '../../http/schemas.ts';
import { TEMPERATURE_LIMITS } from './rules.ts';
import { SYMPTOMS } from './tables.ts';

export const symptomSchema = z.enum(SYMPTOMS).openapi('Symptom');

export const submitCheckInSchema = z
  .object({
    date: dateSchema.optional().describe('The date that the form shows. Any date but today is refused.'),
    tempC: z.number().min(TEMPERATURE_LIMITS.minTempC).max(TEMPERATURE_LIMITS.maxTempC).multipleOf(0.1),
    symptoms: z.array(symptomSchema).max(SYMPTOMS.length).default([]),
    position: z
      .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
      .nullish(),
  })
  .openapi('SubmitHealthCheckInRequest');
export type SubmitCheckInRequest = z.output<typeof submitCheckInSchema>;

/** Has no coordinates: they are readable only through a logged lookup from the alert. */
export const checkInSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    tempC: z.number(),
    symptoms: z.array(symptomSchema),
    flagged: z.boolean(),
    hasFever: z.boolean(),
    hasLocation: z.boolean(),
    submittedAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .openapi('HealthCheckIn');
export type HealthCheckIn = z.output<typeof checkInSchema>;

export const healthTodaySchema = z
  .object({
    date: dateSchema,
    checkIn: defineNullable(checkInSchema),
    editableUntil: timestampSchema.describe('The start of the last minute in which an edit is accepted.'),
    flagRecipients: z.enum(['classTeachers', 'admins']),
    symptoms: z.array(symptomSchema),
    minTempC: z.number(),
    maxTempC: z.number(),
    feverTempC: z.number(),
  })
  .openapi('HealthToday');
export type HealthToday = z.output<typeof healthTodaySchema>;

export const dateQuerySchema = z.object({ date: dateSchema.optional().describe('Defaults to today.') });

export const exportQuerySchema = dateQuerySchema.extend({
  classId: idSchema.optional().describe("Defaults to all of the caller's classes."),
  language: languageSchema.default('en'),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

const countsSchema = z
  .object({
    total: z.number().int(),
    well: z.number().int(),
    flagged: z.number().int(),
    onLeave: z.number().int(),
    pending: z.number().int(),
  })
  .openapi('HealthCounts');
export type HealthCounts = z.output<typeof countsSchema>;

const classSummaryShape = { id: idSchema, name: z.string(), counts: countsSchema };

export const healthOverviewSchema = z
  .object({
    date: dateSchema,
    counts: countsSchema.describe('A student in two classes is counted once.'),
    classes: z.array(z.object(classSummaryShape).openapi('ClassHealthSummary')),
  })
  .openapi('HealthOverview');
export type HealthOverview = z.output<typeof healthOverviewSchema>;

const studentHealthSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    accountNo: z.string(),
    status: z.enum(['flagged', 'pending', 'onLeave', 'well']),
    checkIn: defineNullable(checkInSchema),
  })
  .openapi('StudentHealth');
export type StudentHealth = z.output<typeof studentHealthSchema>;
export type StudentHealthStatus = StudentHealth['status'];

export const classHealthSchema = z
  .object({
    ...classSummaryShape,
    date: dateSchema,
    students: z.array(studentHealthSchema).describe('Flagged first, then pending, on leave and well.'),
    remindedAt: timestampSchema.nullable().describe('The last reminder on `date`.'),
    canRemind: z.boolean(),
  })
  .openapi('ClassHealth');
export type ClassHealth = z.output<typeof classHealthSchema>;

export const reminderResultSchema = z.object({ recipientCount: z.number().int() });
export type ReminderResult = z.output<typeof reminderResultSchema>;
