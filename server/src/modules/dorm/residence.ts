import { z } from '@hono/zod-openapi';
import { and, desc, eq, isNull, lt, ne, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/client.ts';
import { buildOpaquePlaceholder } from '../../db/columns.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { dateSchema } from '../../http/schemas.ts';
import { buildLeaveEndExpression } from '../oa/queries.ts';
import { isTerminalOnline } from '../terminals/queries.ts';
import { terminals } from '../terminals/tables.ts';
import { users } from '../users/tables.ts';
import { findBed } from './queries.ts';
import { buildRosterSubquery, getRosterParameters } from './roster-source.ts';
import { getCurrentNight, getNight, isCheckInOpen, isLateReturn } from './rules.ts';
import type { OwnCheck, Residence, Tonight } from './schemas.ts';
import { dormAssignments, dormBuildings, dormChecks, dormRooms } from './tables.ts';

const getTonightQuery = definePreparedQuery(db => {
  const userId = buildOpaquePlaceholder('userId', 'uuid');
  const closesAt = buildOpaquePlaceholder('closesAt', 'timestamptz');
  const roster = buildRosterSubquery(db, {
    schoolId: buildOpaquePlaceholder('schoolId', 'uuid'),
    date: buildOpaquePlaceholder('date', 'date'),
    closesAt,
    missingStatus: sql.placeholder('missingStatus'),
    isClosable: buildOpaquePlaceholder('isClosable', 'boolean'),
  });
  return db
    .select({
      buildingName: dormBuildings.name,
      roomName: dormRooms.name,
      bed: dormAssignments.bed,
      status: sql<Tonight['status']>`coalesce(${roster.status}, 'notRequired')`,
      at: roster.at,
      leaveEndsAt: buildLeaveEndExpression(userId, closesAt),
    })
    .from(dormAssignments)
    .innerJoin(dormRooms, eq(dormRooms.id, dormAssignments.dormRoomId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, dormRooms.buildingId))
    .leftJoin(roster, eq(roster.userId, userId))
    .where(eq(dormAssignments.userId, userId))
    .prepare('get_dorm_tonight');
});

/** Returns the caller's bed and tonight's status, or null without a bed. */
export async function findDormTonight(context: UserContext): Promise<Tonight | null> {
  const night = getCurrentNight(context);
  const [entry] = await getTonightQuery(context.db).execute({
    userId: context.actor.id,
    ...getRosterParameters(context, night),
  });
  if (!entry) return null;
  const awaitsCheckIn = entry.status === 'pending' || entry.status === 'absent';
  const canCheckIn = awaitsCheckIn && isCheckInOpen(night, context.now);
  return { date: night.date, opensAt: night.opensAt, closesAt: night.closesAt, canCheckIn, ...entry };
}

export async function getResidence(context: UserContext): Promise<Residence> {
  const { db, actor } = context;
  const bed = await findBed(context, actor.id);
  if (!bed) return { tonight: null, roommates: [], isTerminalAvailable: false };

  const roommates = await db
    .select({ id: users.id, name: users.name, bed: dormAssignments.bed })
    .from(dormAssignments)
    .innerJoin(users, eq(users.id, dormAssignments.userId))
    .where(
      and(eq(dormAssignments.dormRoomId, bed.dormRoomId), ne(users.id, actor.id), eq(users.status, 'active')),
    )
    .orderBy(dormAssignments.bed);
  const buildingTerminals = await db
    .select({ lastSeenAt: terminals.lastSeenAt })
    .from(terminals)
    .where(
      and(
        eq(terminals.schoolId, context.school.id),
        eq(terminals.dormBuildingId, bed.buildingId),
        isNull(terminals.retiredAt),
      ),
    );
  return {
    tonight: await findDormTonight(context),
    roommates,
    isTerminalAvailable: buildingTerminals.some(isTerminalOnline),
  };
}

/** Lists the caller's nights before tonight, newest first. */
export async function listOwnChecks(
  context: UserContext,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnCheck>> {
  const [beforeDate] = cursor ? decodeCursor(cursor, z.tuple([dateSchema])) : [getCurrentNight(context).date];
  const rows = await context.db
    .select({ date: dormChecks.date, status: dormChecks.status, at: dormChecks.at, markedByName: users.name })
    .from(dormChecks)
    .leftJoin(users, eq(users.id, dormChecks.markedById))
    .where(and(eq(dormChecks.userId, context.actor.id), lt(dormChecks.date, beforeDate)))
    .orderBy(desc(dormChecks.date))
    .limit(limit + 1);
  const checks = rows.map(row => ({
    ...row,
    isLate: isLateReturn(row, getNight(row.date, context.school.timezone)),
  }));
  return buildPage(checks, limit, check => [check.date]);
}
