import type { Database } from './db/client.ts';
import type { School } from './modules/schools/tables.ts';
import type { Terminal } from './modules/terminals/tables.ts';
import type { Role } from './modules/users/tables.ts';
import { createEventBuffer, type EventPublisher } from './realtime/events.ts';

export interface Clock {
  now(): Date;
}

export interface Actor {
  id: string;
  name: string;
  role: Role;
  accountNo: string;
  sessionId: string;
}

/** Context of a request without credentials. */
export interface BaseContext {
  db: Database;
  events: EventPublisher;
  now: Date;
}

/** Context of a job, and of any service that needs no caller. */
export interface SchoolContext extends BaseContext {
  school: School;
}

export interface UserContext extends SchoolContext {
  actor: Actor;
}

export interface TerminalContext extends SchoolContext {
  terminal: Terminal;
}

/**
 * Runs `operation` with `db` bound to a transaction, or to a savepoint when nested.
 * Events that it publishes are delivered after the commit and discarded on rollback.
 */
export async function runInTransaction<Context extends BaseContext, Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  const events = createEventBuffer(context.events);
  const result = await context.db.transaction(db => operation({ ...context, db, events }));
  events.flush();
  return result;
}
