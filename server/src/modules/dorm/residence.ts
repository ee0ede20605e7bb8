import { z } from '@hono/zod-openapi';
import { and, desc, eq, isNull, lt, ne, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { dateSchema } from '../../http/schemas.ts';
import { buildLeaveEndExpression } from '../oa/queries.ts';
import { isTerminalOnline } from '../terminals/queries.ts';
import { terminals } from '../terminals/tables.ts';
import { users } from '../users/tables.ts';
import { findBed, type Bed } from './queries.ts';
import { buildRosterSource } from './roster-source.ts';
import { getCurrentNight, getNight, isCheckInOpen, isLateReturn } from './rules.ts';
import type { OwnCheck, Residence, Tonight } from './schemas.ts';
import { dormAssignments, dormChecks } from './tables.ts';

async function getTonightForBed(
  context: UserContext,
  { buildingName, roomName, bed }: Bed,
): Promise<Tonight> {
  const { id } = context.actor;
  const night = getCurrentNight(context);
  const { date, opensAt, closesAt } = night;
  const roster = buildRosterSource(context, night);
  const [entry = { status: 'notRequired' as const, at: null, leaveEndsAt: null }] = await context.db
    .select({
      status: roster.status,
      at: roster.at,
      leaveEndsAt: buildLeaveEndExpression(sql`${id}`, closesAt),
    })
    .from(roster)
    .where(eq(roster.userId, id));
  const awaitsCheckIn = entry.status === 'pending' || entry.status === 'absent';
  const canCheckIn = awaitsCheckIn && isCheckInOpen(night, context.now);
  return { date, opensAt, closesAt, buildingName, roomName, bed, ...entry, canCheckIn };
}

/** Returns the caller's bed and tonight's status, or null without a bed. */
export async function findDormTonight(context: UserContext): Promise<Tonight | null> {
  const bed = await findBed(context, context.actor.id);
  return bed ? getTonightForBed(context, bed) : null;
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
    tonight: await getTonightForBed(context, bed),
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
