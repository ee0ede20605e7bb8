import { z } from '@hono/zod-openapi';
import { ERROR_STATUSES, type ErrorCode } from '../contract/index.ts';
import { defineKeyEnum, timestampSchema } from './schemas.ts';

const errorDetailsSchema = z
  .object({
    fields: z.array(z.object({ path: z.string(), message: z.string() })),
    lockedUntil: timestampSchema,
    blockedUntil: timestampSchema,
    opensAt: timestampSchema,
    closesAt: timestampSchema,
    limit: z.number(),
  })
  .partial();

export const errorBodySchema = z
  .object({
    code: defineKeyEnum(ERROR_STATUSES).openapi('ErrorCode'),
    message: z.string(),
    requestId: z.string(),
    ...errorDetailsSchema.shape,
  })
  .openapi('ErrorBody');

/** A refusal that is reported to the caller. `message` is for developers; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: z.output<typeof errorDetailsSchema> = {},
  ) {
    super(message);
  }
}

export function createFieldError(path: string, message: string): ApiError {
  return new ApiError('VALIDATION_FAILED', `${path}: ${message}`, { fields: [{ path, message }] });
}

/** Returns the first row, or throws NOT_FOUND. Another school's row is reported as a missing one. */
export function requireRow<Row>(rows: Row[], resourceName: string): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('NOT_FOUND', `${resourceName} not found`);
  return row;
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, 20)
    .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
  throw new ApiError('VALIDATION_FAILED', 'Request does not match the schema', { fields });
}
