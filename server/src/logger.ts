import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Drizzle's message contains the bound parameters, and PostgreSQL's can quote values. Neither is logged. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, cause: serializeError(error.cause) };
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    return { code, routine, table, column, constraint };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
