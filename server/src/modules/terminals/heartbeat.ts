import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type TerminalContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/client.ts';
import { buildHeartbeat } from './check-in-codes.ts';
import { endOutage } from './outages.ts';
import { isTerminalOnline } from './queries.ts';
import type { Heartbeat } from './schemas.ts';
import { lockTerminal } from './service.ts';
import { publishStatusChange } from './status-events.ts';
import { terminals } from './tables.ts';

const getLastSeenQuery = definePreparedQuery(db =>
  db
    .update(terminals)
    .set({ lastSeenAt: sql`${sql.placeholder('realTime')}` })
    .where(eq(terminals.id, sql.placeholder('terminalId')))
    .prepare('update_terminal_last_seen'),
);

async function updateLastSeen({ db, terminal }: TerminalContext): Promise<void> {
  await getLastSeenQuery(db).execute({ terminalId: terminal.id, realTime: new Date() });
}

function recordReconnection(outerContext: TerminalContext): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const terminal = await lockTerminal(context, context.terminal.id);
    // A concurrent heartbeat has already ended the outage.
    if (isTerminalOnline(terminal)) return;
    await updateLastSeen(context);
    await endOutage(context, terminal);
    await publishStatusChange(context, terminal);
  });
}

export async function recordHeartbeat(context: TerminalContext): Promise<Heartbeat> {
  if (isTerminalOnline(context.terminal)) await updateLastSeen(context);
  else await recordReconnection(context);
  return buildHeartbeat(context.terminal, Date.now());
}
