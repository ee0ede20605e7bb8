import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import type { AlertDetailsOf } from '../alerts/schemas.ts';
import { openAlert, resolveAlertBySubject, updateAlertDetails, type AlertKey } from '../alerts/service.ts';
import { listAdminIds } from '../users/queries.ts';
import { getOutageStart } from './queries.ts';
import { terminalMonitors, terminalOutages, terminals, type Terminal } from './tables.ts';

const ALERT_DELAY_MS = 5 * 60_000;
/** The job runs each minute, so a longer gap between two runs means that every server process was down. */
const MAX_RUN_GAP_MS = 150_000;

function getAlertKey({ school }: SchoolContext): AlertKey<'terminalsOffline'> {
  return { kind: 'terminalsOffline', subjectId: school.id };
}

/** The lock serialises changes to the school's alert. */
async function lockMonitor({ db, school }: SchoolContext) {
  const [monitor] = await db
    .select()
    .from(terminalMonitors)
    .where(eq(terminalMonitors.schoolId, school.id))
    .for('update');
  return monitor;
}

/** Records this run of the job and returns since when the server has been running without a gap. */
async function recordMonitorRun(context: SchoolContext): Promise<Date> {
  const { db, school, now } = context;
  const monitor = await lockMonitor(context);
  const isContinuous = monitor && Math.abs(now.getTime() - monitor.lastRunAt.getTime()) <= MAX_RUN_GAP_MS;
  const run = { runningSince: isContinuous ? monitor.runningSince : now, lastRunAt: now };
  await db
    .insert(terminalMonitors)
    .values({ schoolId: school.id, ...run })
    .onConflictDoUpdate({ target: terminalMonitors.schoolId, set: run });
  return run.runningSince;
}

async function getAlertDetails({ db, school }: SchoolContext): Promise<AlertDetailsOf<'terminalsOffline'>> {
  const rows = await db
    .select({ id: terminals.id, name: terminals.name, offlineSince: terminalOutages.startedAt })
    .from(terminalOutages)
    .innerJoin(terminals, eq(terminals.id, terminalOutages.terminalId))
    .where(
      and(
        eq(terminalOutages.schoolId, school.id),
        isNull(terminalOutages.endedAt),
        isNotNull(terminalOutages.alertedAt),
      ),
    )
    .orderBy(terminals.name);
  return { terminals: rows };
}

/** Each outage is alerted once, so an alert that staff have resolved does not reopen for the same outage. */
export async function raiseOfflineAlert(context: SchoolContext, offlineTerminals: Terminal[]): Promise<void> {
  const threshold = new Date(context.now.getTime() - ALERT_DELAY_MS);
  if ((await recordMonitorRun(context)) > threshold) return;

  const terminalIds = offlineTerminals
    .filter(terminal => getOutageStart(context, terminal) <= threshold)
    .map(terminal => terminal.id);
  const alertedOutages = await context.db
    .update(terminalOutages)
    .set({ alertedAt: context.now })
    .where(
      and(
        matchAnyId(terminalOutages.terminalId, terminalIds),
        isNull(terminalOutages.endedAt),
        isNull(terminalOutages.alertedAt),
      ),
    )
    .returning({ id: terminalOutages.id });
  if (alertedOutages.length === 0) return;

  await openAlert(context, {
    ...getAlertKey(context),
    details: await getAlertDetails(context),
    recipientIds: await listAdminIds(context),
  });
}

/** Removes the terminals whose outage has ended from the alert, and resolves it when none is left. */
export async function reduceOfflineAlert(context: SchoolContext): Promise<void> {
  await lockMonitor(context);
  const details = await getAlertDetails(context);
  if (details.terminals.length === 0) await resolveAlertBySubject(context, getAlertKey(context));
  else await updateAlertDetails(context, { ...getAlertKey(context), details });
}
