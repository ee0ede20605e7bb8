import { and, eq, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import type { AlertDetailsOf } from '../alerts/schemas.ts';
import { openAlert, resolveAlertBySubject, updateAlertDetails } from '../alerts/service.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { listOutages } from '../terminals/queries.ts';
import { listAdminIds } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { listBuildingManagerIds } from './queries.ts';
import { getNight } from './rules.ts';
import { dormChecks, dormNights, type DormNightRow } from './tables.ts';

type AbsentStudents = AlertDetailsOf<'dormAbsence'>['students'];

function listAbsentStudents(
  context: SchoolContext,
  { buildingId, date }: DormNightRow,
): Promise<AbsentStudents> {
  const { closesAt } = getNight(date, context.school.timezone);
  return context.db
    .select({
      id: users.id,
      name: users.name,
      roomName: dormChecks.roomName,
      hasPendingLeave: sql<boolean>`${buildOnLeaveCondition(users.id, closesAt, 'pending')}`,
    })
    .from(dormChecks)
    .innerJoin(users, eq(users.id, dormChecks.userId))
    .where(
      and(eq(dormChecks.buildingId, buildingId), eq(dormChecks.date, date), eq(dormChecks.status, 'absent')),
    )
    .orderBy(sql`length(${dormChecks.roomName})`, dormChecks.roomName, dormChecks.bed);
}

/**
 * Alerts the building's managers, or the administrators when it has none, unless nobody is absent.
 * Returns the ids of the absent students.
 */
export async function openAbsenceAlert(
  context: SchoolContext,
  night: DormNightRow,
  buildingName: string,
): Promise<string[]> {
  const { buildingId, date } = night;
  const students = await listAbsentStudents(context, night);
  if (students.length === 0) return [];

  const { opensAt, closesAt } = getNight(date, context.school.timezone);
  const outages = await listOutages(context, { dormBuildingId: buildingId }, { from: opensAt, to: closesAt });
  const managerIds = await listBuildingManagerIds(context, buildingId);
  await openAlert(context, {
    kind: 'dormAbsence',
    subjectId: night.id,
    recipientIds: managerIds.length > 0 ? managerIds : await listAdminIds(context),
    details: {
      buildingId,
      buildingName,
      date,
      students,
      outages: outages.map(({ terminalName, startedAt, endedAt }) => ({ terminalName, startedAt, endedAt })),
    },
  });
  return students.map(student => student.id);
}

/** Updates a closed night's alert after a correction, and resolves it once nobody is absent. */
export async function refreshAbsenceAlert(
  context: SchoolContext,
  buildingId: string,
  date: string,
): Promise<void> {
  // The lock makes concurrent corrections take turns, so that the last one sees them all.
  const [night] = await context.db
    .select()
    .from(dormNights)
    .where(and(eq(dormNights.buildingId, buildingId), eq(dormNights.date, date)))
    .for('update');
  if (!night) return;

  const key = { kind: 'dormAbsence', subjectId: night.id } as const;
  const students = await listAbsentStudents(context, night);
  if (students.length === 0) await resolveAlertBySubject(context, key);
  else await updateAlertDetails(context, { ...key, details: { students } });
}
