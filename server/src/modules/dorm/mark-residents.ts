import { and, ne, sql } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError } from '../../http/errors.ts';
import { refreshAbsenceAlert } from './absence-alert.ts';
import { publishRosterChange } from './events.ts';
import { buildScopeCondition, getMarkPermissions, resolveRosterScope } from './roster-access.ts';
import { buildRosterSource } from './roster-source.ts';
import type { Night } from './rules.ts';
import type { MarkRequest } from './schemas.ts';
import { DORM_CHECK_STATUSES, dormChecks } from './tables.ts';

function assertCanMark(context: UserContext, night: Night, status: MarkRequest['status']): void {
  const { canMarkPresent, canMarkAbsent } = getMarkPermissions(context, night);
  if (!canMarkPresent) {
    throw new ApiError('DORM_MARKING_CLOSED', `Caller cannot mark the night of ${night.date} now`, {
      opensAt: night.markingOpensAt,
    });
  }
  if (status === 'absent' && !canMarkAbsent)
    throw new ApiError('FORBIDDEN', 'A teacher cannot mark an absence');
}

/** Marks residents present or absent. Marking present keeps the record of a resident who already is. */
export function markResidents(outerContext: UserContext, request: MarkRequest): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { date, status } = request;
    const studentIds = [...new Set(request.studentIds)];
    const night = await resolveRosterScope(context, { date });
    assertCanMark(context, night, status);

    const roster = buildRosterSource(context, night);
    const entries = await context.db
      .select({
        userId: roster.userId,
        buildingId: roster.buildingId,
        roomName: roster.roomName,
        bed: roster.bed,
        status: roster.status,
      })
      .from(roster)
      .where(and(matchAnyId(roster.userId, studentIds), buildScopeCondition(context, roster, {})))
      .orderBy(roster.userId);
    if (entries.length < studentIds.length) {
      throw new ApiError('NOT_FOUND', `A student in studentIds is not on the caller's roster for ${date}`);
    }

    const mark = { status, at: context.now, markedById: context.actor.id, note: request.note || null };
    await context.db
      .insert(dormChecks)
      .values(
        entries.map(entry => ({
          ...entry,
          ...mark,
          date,
          schoolId: context.school.id,
          previousStatus: DORM_CHECK_STATUSES.find(storedStatus => storedStatus === entry.status),
        })),
      )
      .onConflictDoUpdate({
        target: [dormChecks.userId, dormChecks.date],
        set: {
          ...mark,
          previousStatus: sql`coalesce(nullif(${dormChecks.status}, ${status}), ${dormChecks.previousStatus})`,
        },
        setWhere: status === 'checkedIn' ? ne(dormChecks.status, 'checkedIn') : undefined,
      });

    for (const buildingId of new Set(entries.map(entry => entry.buildingId))) {
      await refreshAbsenceAlert(context, buildingId, date);
    }
    publishRosterChange(context, studentIds);
  });
}
