import { subDays } from 'date-fns';
import { and, eq, isNull, lt, lte } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { raiseOfflineAlert, reduceOfflineAlert } from './offline-alert.ts';
import { getOutageStart, TERMINAL_TIMEOUT_MS } from './queries.ts';
import { publishStatusChange } from './status-events.ts';
import { terminalOutages, terminals, type Terminal } from './tables.ts';

const OUTAGE_RETENTION_DAYS = 90;

function buildOutage(context: SchoolContext, terminal: Terminal): typeof terminalOutages.$inferInsert {
  return {
    schoolId: context.school.id,
    terminalId: terminal.id,
    startedAt: getOutageStart(context, terminal),
  };
}

/** Ends the outage of a locked, offline `terminal`. An outage that the job has not seen is stored whole. */
export async function endOutage(context: SchoolContext, terminal: Terminal): Promise<void> {
  const [outage] = await context.db
    .update(terminalOutages)
    .set({ endedAt: context.now })
    .where(and(eq(terminalOutages.terminalId, terminal.id), isNull(terminalOutages.endedAt)))
    .returning();
  if (!outage) {
    await context.db
      .insert(terminalOutages)
      .values({ ...buildOutage(context, terminal), endedAt: context.now });
  } else if (outage.alertedAt) {
    await reduceOfflineAlert(context);
  }
}

/** Starts an outage for each terminal that has stopped sending heartbeats, and alerts on the long ones. */
export function monitorTerminals(outerContext: SchoolContext): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const offlineTerminals = await context.db
      .select()
      .from(terminals)
      .where(
        and(
          eq(terminals.schoolId, context.school.id),
          isNull(terminals.retiredAt),
          lte(terminals.lastSeenAt, new Date(Date.now() - TERMINAL_TIMEOUT_MS)),
        ),
      )
      .orderBy(terminals.id)
      .for('no key update');

    for (const terminal of offlineTerminals) {
      const insertedOutages = await context.db
        .insert(terminalOutages)
        .values(buildOutage(context, terminal))
        .onConflictDoNothing()
        .returning({ id: terminalOutages.id });
      if (insertedOutages.length > 0) await publishStatusChange(context, terminal);
    }
    await raiseOfflineAlert(context, offlineTerminals);
  });
}

export async function purgeOutages({ db, school, now }: SchoolContext): Promise<void> {
  await db
    .delete(terminalOutages)
    .where(
      and(
        eq(terminalOutages.schoolId, school.id),
        lt(terminalOutages.endedAt, subDays(now, OUTAGE_RETENTION_DAYS)),
      ),
    );
}
