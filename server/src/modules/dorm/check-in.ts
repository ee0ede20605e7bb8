import { and, eq, ne, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import type { Terminal } from '../terminals/tables.ts';
import { refreshAbsenceAlert } from './absence-alert.ts';
import { publishResidentChange } from './events.ts';
import { findBed } from './queries.ts';
import { getCurrentNight, isCheckInOpen } from './rules.ts';
import { dormChecks } from './tables.ts';

export interface DormCheckIn {
  date: string;
  buildingName: string;
  roomName: string;
  checkedInAt: Date;
}

/** Records the caller's night check-in at `terminal`. A repeat succeeds and keeps the first time. */
export async function checkInAtDorm(
  context: UserContext,
  terminal: Pick<Terminal, 'dormBuildingId'>,
): Promise<DormCheckIn> {
  const { db, actor, now } = context;
  const assignedBed = await findBed(context, actor.id);
  if (!assignedBed) throw new ApiError('DORM_NO_BED', 'User has no bed assignment');
  const { buildingId, buildingName, roomName, bed } = assignedBed;
  if (terminal.dormBuildingId !== buildingId) {
    throw new ApiError('DORM_WRONG_BUILDING', "Terminal is not in the user's building");
  }
  const night = getCurrentNight(context);
  const { date, opensAt, closesAt } = night;
  if (!isCheckInOpen(night, now)) {
    throw new ApiError('DORM_CHECK_IN_CLOSED', 'Time is not between opensAt and closesAt', {
      opensAt,
      closesAt,
    });
  }

  const check = {
    buildingId,
    roomName,
    bed,
    status: 'checkedIn' as const,
    at: now,
    markedById: null,
    note: null,
  };
  await db
    .insert(dormChecks)
    .values({ ...check, schoolId: context.school.id, userId: actor.id, date })
    .onConflictDoUpdate({
      target: [dormChecks.userId, dormChecks.date],
      set: { ...check, previousStatus: sql`${dormChecks.status}` },
      setWhere: ne(dormChecks.status, 'checkedIn'),
    });
  const { at, previousStatus } = getOnlyRow(
    await db
      .select({ at: dormChecks.at, previousStatus: dormChecks.previousStatus })
      .from(dormChecks)
      .where(and(eq(dormChecks.userId, actor.id), eq(dormChecks.date, date))),
  );
  // A scan in the last moment can commit after the night was closed.
  if (previousStatus === 'absent') await refreshAbsenceAlert(context, buildingId, date);
  await publishResidentChange(context, actor.id);
  return { date, buildingName, roomName, checkedInAt: at ?? now };
}
