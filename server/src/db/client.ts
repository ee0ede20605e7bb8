import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}

/**
 * Returns a getter that builds a prepared statement once per `db`. The cache is keyed by `db`,
 * so a statement requested with a transaction runs inside that transaction.
 */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return db => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** Returns the row of a statement that always produces one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}

export function isConstraintViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.constraint === constraint
  );
}
