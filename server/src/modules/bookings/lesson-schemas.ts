import { z } from '@hono/zod-openapi';
import { dateSchema, defineTextSchema, idempotencyKeySchema } from '../../http/schemas.ts';
import { slotRangeSchema } from './schemas.ts';

export const lessonPlanSchema = slotRangeSchema.extend({
  repeatUntil: dateSchema.optional().describe('Repeats weekly from `date` up to and including this date.'),
});
export type LessonPlan = z.output<typeof lessonPlanSchema>;

const lessonOccurrenceSchema = z
  .object({ date: dateSchema, state: z.enum(['available', 'reserved', 'schoolClosed']) })
  .openapi('LessonOccurrence');
export type LessonOccurrence = z.output<typeof lessonOccurrenceSchema>;

export const lessonPreviewSchema = z.object({ occurrences: z.array(lessonOccurrenceSchema) });
export type LessonPreview = z.output<typeof lessonPreviewSchema>;

export const createLessonSchema = lessonPlanSchema.extend({
  idempotencyKey: idempotencyKeySchema,
  title: defineTextSchema(80),
  skippedDates: z
    .array(dateSchema)
    .max(30)
    .describe('Dates to leave out. A conflict on any other date refuses the whole request.'),
});
export type CreateLessonRequest = z.output<typeof createLessonSchema>;

export const cancelLessonSchema = z.object({ includesLaterWeeks: z.boolean() });
export type CancelLessonRequest = z.output<typeof cancelLessonSchema>;
