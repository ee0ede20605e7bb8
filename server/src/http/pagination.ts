import { z } from '@hono/zod-openapi';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { createFieldError } from './errors.ts';
import { defineTextSchema, idSchema, timestampSchema } from './schemas.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that selected `limit + 1` rows. `getSortKey` returns a row's ORDER BY values. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'Expected the nextCursor of a previous page');
  }
}

/** Selects the rows after `cursor` in a list ordered by (`timeColumn`, `idColumn`). */
export function buildTimeCursorCondition(
  cursor: string | undefined,
  timeColumn: Column,
  idColumn: Column,
  direction: 'asc' | 'desc',
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = decodeCursor(cursor, z.tuple([timestampSchema, idSchema]));
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${timeColumn}, ${idColumn}) ${operator} (${time.toISOString()}, ${id})`;
}

/** Selects the rows after `cursor` in a list ordered by (`textColumn`, `idColumn`), ascending. */
export function buildTextCursorCondition(
  cursor: string | undefined,
  textColumn: Column,
  idColumn: Column,
): SQL | undefined {
  if (!cursor) return undefined;
  const [text, id] = decodeCursor(cursor, z.tuple([defineTextSchema(200), idSchema]));
  return sql`(${textColumn}, ${idColumn}) > (${text}, ${id})`;
}
