import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';

export const classNameSchema = defineTextSchema(60);
export const gradeSchema = z.number().int().min(0).max(9999).describe('A year of study or a year of entry.');

export const classInputSchema = z.object({ name: classNameSchema, grade: gradeSchema }).openapi('ClassInput');
export type ClassInput = z.output<typeof classInputSchema>;

export const classSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    grade: z.number().int(),
    studentCount: z.number().int(),
    teacherNames: z.array(z.string()),
  })
  .openapi('ClassSummary');
export type ClassSummary = z.output<typeof classSummarySchema>;

export const classDetailSchema = z
  .object({
    ...classSummarySchema.shape,
    notActivatedCount: z.number().int().describe('Students and teachers who have not set a password.'),
    canDelete: z.boolean(),
  })
  .openapi('ClassDetail');
export type ClassDetail = z.output<typeof classDetailSchema>;
