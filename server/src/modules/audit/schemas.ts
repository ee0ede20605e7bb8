import { z } from '@hono/zod-openapi';
import { AUDIT_ACTIONS } from '../../contract/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { dateSchema, defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';

const auditActionSchema = z.enum(AUDIT_ACTIONS).openapi('AuditAction');

export const auditQuerySchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  search: defineTextSchema(80, 0).optional().describe('Matches the name of the actor or the subject.'),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional().describe('Inclusive.'),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditEntrySchema = z
  .object({
    id: idSchema,
    action: auditActionSchema,
    actorName: z.string().nullable().describe('Null for a command-line operation.'),
    subjectName: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    at: timestampSchema,
  })
  .openapi('AuditEntry');
export type AuditEntry = z.output<typeof auditEntrySchema>;
