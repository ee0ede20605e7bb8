import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const uploadQuerySchema = z.object({ name: defineTextSchema(255) });

export const fileSummarySchema = z
  .object({ id: idSchema, name: z.string(), mediaType: z.string(), sizeBytes: z.number().int() })
  .openapi('FileSummary');
export type FileSummary = z.output<typeof fileSummarySchema>;
