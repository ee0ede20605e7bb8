import { and, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { SchoolContext } from '../../context.ts';
import type { Database } from '../../db/client.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { users } from '../users/tables.ts';
import { getCatchUpStartDate, type Night } from './rules.ts';
import type { NightStatus, Totals } from './schemas.ts';
import { dormAssignments, dormBuildings, dormChecks, dormRooms } from './tables.ts';

type StoredStatus = (typeof dormChecks.$inferSelect)['status'];

/** What the roster of a night depends on. A prepared statement passes placeholders. */
export interface RosterParameters {
  schoolId: string | SQLWrapper;
  date: string | SQLWrapper;
  closesAt: Date | SQLWrapper;
  /** The status of a resident who has to check in and has not. */
  missingStatus: 'pending' | 'absent' | SQLWrapper;
  /** False for a night that is too old for closing to process. */
  isClosable: boolean | SQLWrapper;
}

export function getRosterParameters(context: SchoolContext, { date, closesAt }: Night): RosterParameters {
  return {
    schoolId: context.school.id,
    date,
    closesAt,
    missingStatus: context.now < closesAt ? 'pending' : 'absent',
    isClosable: date >= getCatchUpStartDate(context),
  };
}

/** For a query on `dorm_buildings`: true when check-in has started by `date` and the school is open then. */
export function buildCheckInRequiredCondition(schoolId: string | SQLWrapper, date: string | SQLWrapper): SQL {
  return sql`(coalesce(dorm_buildings.check_in_start_date <= ${date}, false) and not exists (
    select from school_closures
    where school_id = ${schoolId} and ${date} between start_date and end_date))`;
}

/** Selects the residents who have no stored check for `night`, with the status that the rules give them. */
export function selectUnrecordedResidents(db: Database, night: RosterParameters, condition: SQL | undefined) {
  const status = sql<NightStatus>`case
    when ${buildOnLeaveCondition(dormAssignments.userId, night.closesAt)} then 'leave'
    when not ${buildCheckInRequiredCondition(night.schoolId, night.date)} then 'notRequired'
    else ${night.missingStatus} end`;
  return db
    .select({
      userId: dormAssignments.userId,
      buildingId: dormRooms.buildingId,
      roomName: sql<string>`${dormRooms.name}`.as('room_name'),
      bed: dormAssignments.bed,
      status: status.as('night_status'),
      at: sql<Date | null>`null::timestamptz`.as('at'),
      markedById: sql<string | null>`null::uuid`.as('marked_by_id'),
      previousStatus: sql<StoredStatus | null>`null::text`.as('previous_status'),
      note: sql<string | null>`null::text`.as('note'),
    })
    .from(dormAssignments)
    .innerJoin(dormRooms, eq(dormRooms.id, dormAssignments.dormRoomId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, dormRooms.buildingId))
    .innerJoin(users, eq(users.id, dormAssignments.userId))
    .where(
      and(
        eq(dormAssignments.schoolId, night.schoolId),
        lt(dormAssignments.assignedAt, night.closesAt),
        eq(users.role, 'student'),
        eq(users.status, 'active'),
        sql`not exists (
          select from dorm_checks
          where school_id = ${night.schoolId} and date = ${night.date} and user_id = dorm_assignments.user_id)`,
        condition,
      ),
    );
}

/**
 * A subquery with one row per student on the roster of `night`: the stored checks, plus the other residents
 * of buildings that closing has yet to process. So a roster is right after 23:30 even when jobs are stopped.
 */
export function buildRosterSubquery(db: Database, night: RosterParameters) {
  const storedChecks = db
    .select({
      userId: dormChecks.userId,
      buildingId: dormChecks.buildingId,
      roomName: dormChecks.roomName,
      bed: dormChecks.bed,
      status: sql<NightStatus>`${dormChecks.status}`.as('night_status'),
      at: dormChecks.at,
      markedById: dormChecks.markedById,
      previousStatus: dormChecks.previousStatus,
      note: dormChecks.note,
    })
    .from(dormChecks)
    .where(and(eq(dormChecks.schoolId, night.schoolId), eq(dormChecks.date, night.date)));
  const awaitsClosing = sql`${night.isClosable} and not exists (
    select from dorm_nights where building_id = dorm_buildings.id and date = ${night.date})`;
  return unionAll(storedChecks, selectUnrecordedResidents(db, night, awaitsClosing)).as('roster');
}

export function buildRosterSource(context: SchoolContext, night: Night) {
  return buildRosterSubquery(context.db, getRosterParameters(context, night));
}
export type RosterSource = ReturnType<typeof buildRosterSource>;

export function sumTotals(rows: { status: NightStatus; count: number }[]): Totals {
  const totals = { checkedIn: 0, absent: 0, leave: 0, pending: 0, notRequired: 0 };
  for (const row of rows) totals[row.status] += row.count;
  return totals;
}
