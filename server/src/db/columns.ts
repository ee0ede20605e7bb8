import { sql, type Column, type SQL } from 'drizzle-orm';
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through `Date` and a cursor. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** `column = ANY(ids)`. Binds one parameter, so the length of `ids` is not limited by the protocol. */
export function matchAnyId(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Case-insensitive substring match in which `%`, `_` and `\` in `text` are literal. */
export function matchSubstring(column: Column, text: string): SQL {
  return sql`${column} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/**
 * A placeholder whose value the planner cannot see. When a value would lower its cost estimate, PostgreSQL plans a
 * prepared statement again on every call, which for a large statement takes longer than running it.
 */
export function buildOpaquePlaceholder(name: string, type: 'uuid' | 'date' | 'timestamptz' | 'boolean'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}
