import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { terminalOutages, terminals, type Terminal } from './tables.ts';

/** A terminal sends a heartbeat every 15 s and is offline after missing three. */
export const TERMINAL_TIMEOUT_MS = 45_000;

export interface Outage {
  terminalId: string;
  terminalName: string;
  startedAt: Date;
  /** Null while the terminal is offline. */
  endedAt: Date | null;
}

export type OutageScope = { terminalId: string } | { dormBuildingId: string };

/** Uses real time, as heartbeats do. */
export function isTerminalOnline({ lastSeenAt }: Pick<Terminal, 'lastSeenAt'>): boolean {
  return lastSeenAt !== null && Date.now() - lastSeenAt.getTime() < TERMINAL_TIMEOUT_MS;
}

/** A phone in terminal mode drives no lock, whatever the terminal's type. */
export function hasLock({ type, deviceKind }: Pick<Terminal, 'type' | 'deviceKind'>): boolean {
  return type === 'doorLock' && deviceKind === 'hardware';
}

/** Converts the real time of the last heartbeat to the clock of `context`, which outages are stored in. */
export function getOutageStart(context: SchoolContext, { lastSeenAt, registeredAt }: Terminal): Date {
  const silenceMs = Date.now() - (lastSeenAt ?? registeredAt).getTime();
  return new Date(context.now.getTime() - silenceMs);
}

/**
 * Lists the outages of a terminal, or of a dorm building's terminals, that overlap `from` to `to`.
 * It includes an ongoing outage that the job has not stored yet.
 */
export async function listOutages(
  context: SchoolContext,
  scope: OutageScope,
  { from, to }: { from: Date; to: Date },
): Promise<Outage[]> {
  const scopeCondition =
    'terminalId' in scope
      ? eq(terminals.id, scope.terminalId)
      : eq(terminals.dormBuildingId, scope.dormBuildingId);
  const scopeTerminals = await context.db
    .select()
    .from(terminals)
    .where(and(eq(terminals.schoolId, context.school.id), isNull(terminals.retiredAt), scopeCondition));
  const storedOutages = await context.db
    .select()
    .from(terminalOutages)
    .where(
      and(
        matchAnyId(
          terminalOutages.terminalId,
          scopeTerminals.map(terminal => terminal.id),
        ),
        lte(terminalOutages.startedAt, to),
        or(isNull(terminalOutages.endedAt), gte(terminalOutages.endedAt, from)),
      ),
    )
    .orderBy(terminalOutages.startedAt);

  return scopeTerminals.flatMap(terminal => {
    const intervals = storedOutages
      .filter(outage => outage.terminalId === terminal.id)
      .map(({ startedAt, endedAt }) => ({ startedAt, endedAt }));
    if (!isTerminalOnline(terminal) && intervals.every(interval => interval.endedAt !== null)) {
      // A terminal that has never connected was unavailable for the whole range.
      const startedAt = terminal.lastSeenAt ? getOutageStart(context, terminal) : from;
      if (startedAt <= to) intervals.push({ startedAt, endedAt: null });
    }
    return intervals.map(interval => ({ terminalId: terminal.id, terminalName: terminal.name, ...interval }));
  });
}
