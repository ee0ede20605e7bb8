import { z } from '@hono/zod-openapi';

function defineYearRange(minYear: number, maxYear: number) {
  const isInRange = (isoString: string): boolean => {
    const year = Number(isoString.slice(0, 4));
    return year >= minYear && year <= maxYear;
  };
  return z.refine<string>(isInRange, `Expected a year from ${minYear} to ${maxYear}`);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,64}$/);
export const languageSchema = z.enum(['en', 'zh']).openapi('Language');
export type Language = z.output<typeof languageSchema>;

/** A calendar date in the school's timezone, YYYY-MM-DD. */
export const dateSchema = z.iso.date().check(defineYearRange(2000, 2099));

/** An ISO 8601 string in JSON, a `Date` in services. The range includes every instant of a valid date in any timezone. */
export const timestampSchema = z.codec(
  z.iso.datetime({ offset: true }).check(defineYearRange(1999, 2100)),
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
