import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { refreshAbsenceAlert } from './absence-alert.ts';
import { publishResidentChange } from './events.ts';
import { findBed } from './queries.ts';
import { getFirstNightDateFrom } from './rules.ts';
import { dormBuildings, dormChecks } from './tables.ts';

interface Period {
  startsAt: Date;
  endsAt: Date;
}

function matchChecks(
  { school }: SchoolContext,
  userId: string,
  period: Period,
  status: 'absent' | 'leave',
): SQL | undefined {
  return and(
    eq(dormChecks.userId, userId),
    eq(dormChecks.status, status),
    gte(dormChecks.date, getFirstNightDateFrom(period.startsAt, school.timezone)),
    lt(dormChecks.date, getFirstNightDateFrom(period.endsAt, school.timezone)),
  );
}

async function replaceStatus(
  context: SchoolContext,
  userId: string,
  period: Period,
  change: { previousStatus: 'absent' | 'leave'; status: 'absent' | 'leave' },
): Promise<void> {
  const { db } = context;
  const bed = await findBed(context, userId);
  // Waits for a night that is being closed, so that the update sees its rows.
  if (bed) await db.select().from(dormBuildings).where(eq(dormBuildings.id, bed.buildingId)).for('share');

  const checks = await db
    .update(dormChecks)
    .set(change)
    .where(matchChecks(context, userId, period, change.previousStatus))
    .returning();
  for (const check of checks) await refreshAbsenceAlert(context, check.buildingId, check.date);
  await publishResidentChange(context, userId);
}

/** Corrects `absent` to `leave` on the nights that newly approved leave covers. Call it in a transaction. */
export function applyLeaveToChecks(context: SchoolContext, userId: string, period: Period): Promise<void> {
  return replaceStatus(context, userId, period, { previousStatus: 'absent', status: 'leave' });
}

/** Reverts that correction on the nights of `period`, which leave no longer covers. Call it in a transaction. */
export function revokeLeaveFromChecks(context: SchoolContext, userId: string, period: Period): Promise<void> {
  return replaceStatus(context, userId, period, { previousStatus: 'leave', status: 'absent' });
}

/** Updates `hasPendingLeave` on the alerts that list the user as absent during `period`. Call it in a transaction. */
export async function refreshPendingLeaveOnAlerts(
  context: SchoolContext,
  userId: string,
  period: Period,
): Promise<void> {
  const checks = await context.db
    .select()
    .from(dormChecks)
    .where(matchChecks(context, userId, period, 'absent'))
    .orderBy(dormChecks.date);
  for (const check of checks) await refreshAbsenceAlert(context, check.buildingId, check.date);
}
