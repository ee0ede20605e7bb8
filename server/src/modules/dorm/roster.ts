import { z } from '@hono/zod-openapi';
import { and, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.ts';
import { matchAnyId, matchSubstring } from '../../db/columns.ts';
import { buildPage, decodeCursor } from '../../http/pagination.ts';
import { defineTextSchema } from '../../http/schemas.ts';
import { buildLeaveEndExpression, buildOnLeaveCondition } from '../oa/queries.ts';
import { buildUserSearchCondition, userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { buildScopeCondition, getMarkPermissions, resolveRosterScope } from './roster-access.ts';
import { buildRosterSource, sumTotals, type RosterSource } from './roster-source.ts';
import { getCurrentNight, isLateReturn, MAX_NOTE_LENGTH, type Night } from './rules.ts';
import type { Roster, RosterQuery, RosterRoom } from './schemas.ts';
import { dormBuildings } from './tables.ts';

const markers = alias(users, 'marker');
const roomKeySchema = z.tuple([defineTextSchema(200), defineTextSchema(200)]);

type RoomKey = Pick<RosterRoom, 'buildingName' | 'roomName'>;

/** Shorter names come first, so that room 901 precedes room 1001. */
function buildRoomOrder(roster: RosterSource): SQL {
  return sql`${dormBuildings.name}, length(${roster.roomName}), ${roster.roomName}`;
}

function buildAfterRoomCondition(roster: RosterSource, { buildingName, roomName }: RoomKey): SQL {
  return sql`(${buildRoomOrder(roster)}) > (${buildingName}, length(${roomName}::text), ${roomName})`;
}

function buildFilterCondition(
  roster: RosterSource,
  { search, filter, cursor }: RosterQuery,
): SQL | undefined {
  const [buildingName, roomName] = cursor ? decodeCursor(cursor, roomKeySchema) : [];
  return and(
    search ? or(buildUserSearchCondition(search), matchSubstring(roster.roomName, search)) : undefined,
    filter === 'needsAttention' ? inArray(roster.status, ['absent', 'pending']) : undefined,
    buildingName && roomName ? buildAfterRoomCondition(roster, { buildingName, roomName }) : undefined,
  );
}

/** Lists the entries that match `condition`, grouped by room, in room and bed order. */
export async function listRosterRooms(
  context: UserContext,
  night: Night,
  roster: RosterSource,
  condition: SQL | undefined,
): Promise<RosterRoom[]> {
  const rows = await context.db
    .select({
      buildingName: dormBuildings.name,
      roomName: roster.roomName,
      student: userSummaryColumns,
      bed: roster.bed,
      status: roster.status,
      at: roster.at,
      markedBy: { id: markers.id, name: markers.name },
      previousStatus: roster.previousStatus,
      note: roster.note,
      leaveEndsAt: buildLeaveEndExpression(users.id, night.closesAt),
      hasPendingLeave: sql<boolean>`${buildOnLeaveCondition(users.id, night.closesAt, 'pending')}`,
    })
    .from(roster)
    .innerJoin(users, eq(users.id, roster.userId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, roster.buildingId))
    .leftJoin(markers, eq(markers.id, roster.markedById))
    .where(condition)
    .orderBy(buildRoomOrder(roster), roster.bed);

  const rooms: RosterRoom[] = [];
  for (const { buildingName, roomName, ...row } of rows) {
    const entry = { ...row, isLate: isLateReturn(row, night) };
    const room = rooms.at(-1);
    if (room?.buildingName === buildingName && room.roomName === roomName) room.entries.push(entry);
    else rooms.push({ buildingName, roomName, entries: [entry] });
  }
  return rooms;
}

/** A page holds `query.limit` rooms, so that a room is never split between pages. */
export async function getRoster(context: UserContext, query: RosterQuery): Promise<Roster> {
  const { db } = context;
  const night = await resolveRosterScope(context, query);
  const roster = buildRosterSource(context, night);
  const scopeCondition = buildScopeCondition(context, roster, query);
  const condition = and(scopeCondition, buildFilterCondition(roster, query));

  const statusCounts = await db
    .select({ status: roster.status, count: count() })
    .from(roster)
    .where(scopeCondition)
    .groupBy(roster.status);
  const roomKeys = await db
    .select({
      buildingName: dormBuildings.name,
      roomName: roster.roomName,
      userIds: sql<string[]>`array_agg(${roster.userId})`,
    })
    .from(roster)
    // PostgreSQL skips a left join unless the search refers to it.
    .leftJoin(users, eq(users.id, roster.userId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, roster.buildingId))
    .where(condition)
    .groupBy(dormBuildings.name, roster.roomName)
    .orderBy(buildRoomOrder(roster))
    .limit(query.limit + 1);
  const page = buildPage(roomKeys, query.limit, room => [room.buildingName, room.roomName]);
  const userIds = page.items.flatMap(room => room.userIds);
  const items = await listRosterRooms(context, night, roster, matchAnyId(roster.userId, userIds));

  return {
    ...night,
    ...getMarkPermissions(context, night),
    items,
    nextCursor: page.nextCursor,
    currentDate: getCurrentNight(context).date,
    isClosed: context.now >= night.closesAt,
    totals: sumTotals(statusCounts),
    maxNoteLength: MAX_NOTE_LENGTH,
  };
}
