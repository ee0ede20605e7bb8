import { z } from '@hono/zod-openapi';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const YEAR_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

function hasSupportedYear(isoString: string): boolean {
  const year = Number(isoString.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,64}$/);
export const languageSchema = z.enum(['en', 'zh']).openapi('Language');
export type Language = z.output<typeof languageSchema>;

/** A calendar date in the school's timezone, YYYY-MM-DD. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

/** An ISO 8601 string in JSON, a `Date` in services. */
export const timestampSchema = z.codec(
  z.iso.datetime({ offset: true }).refine(hasSupportedYear, YEAR_MESSAGE),
  z.date(),
  { decode: isoString => new Date(isoString), encode: date => date.toISOString() },
);

/** Trimmed text that PostgreSQL can store: no NUL and no lone surrogate. */
export function defineTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'Expected text without NUL or lone surrogates');
}

export function defineKeyEnum<Key extends string>(record: Record<Key, unknown>) {
  return z.enum(Object.keys(record) as Key[]);
}

/** A nullable reference to a named component. `schema.nullable()` would make the component itself nullable. */
export function defineNullable<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}
