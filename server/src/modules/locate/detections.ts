import { subHours } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import type { Terminal } from '../terminals/tables.ts';
import { reportRestrictedVisits } from './restricted-zones.ts';
import { locationEvents } from './tables.ts';

export const RETENTION_DAYS = 30;

export interface Detection {
  userId: string;
  at: Date;
}
type DetectionSource = Pick<Terminal, 'id' | 'zoneId'>;

/** Location events before this instant are never shown, whether or not the purge has run. */
export function getRetentionStart(now: Date): Date {
  return subHours(now, RETENTION_DAYS * 24);
}

/** Stores the detections that are not repeats and checks them against the zone's restriction. Call it in a transaction. */
export async function recordDetections(
  context: SchoolContext,
  terminal: DetectionSource,
  detections: Detection[],
): Promise<void> {
  if (detections.length === 0) return;
  const source = { schoolId: context.school.id, terminalId: terminal.id, zoneId: terminal.zoneId };
  // Concurrent batches insert in the same order, so that they cannot deadlock on each other's rows.
  const rows = detections
    .map(detection => ({ ...source, ...detection }))
    .sort(
      (first, second) =>
        first.at.getTime() - second.at.getTime() || first.userId.localeCompare(second.userId),
    );
  const events = await context.db.insert(locationEvents).values(rows).onConflictDoNothing().returning();
  await reportRestrictedVisits(context, terminal.zoneId, events);
}

export function recordDetection(
  context: SchoolContext,
  { userId, terminal, at }: Detection & { terminal: DetectionSource },
): Promise<void> {
  return recordDetections(context, terminal, [{ userId, at }]);
}

export async function purgeLocationEvents(context: SchoolContext): Promise<void> {
  await context.db
    .delete(locationEvents)
    .where(
      and(
        eq(locationEvents.schoolId, context.school.id),
        lt(locationEvents.at, getRetentionStart(context.now)),
      ),
    );
}
