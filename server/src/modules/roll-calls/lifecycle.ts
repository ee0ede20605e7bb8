import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { channels } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { dormAssignments, dormBuildings, dormRooms } from '../dorm/tables.ts';
import { notifyUsers } from '../notifications/service.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { getRollCallRow, toRollCall } from './queries.ts';
import {
  MAX_MESSAGE_LENGTH,
  rollCallSchema,
  type RollCall,
  type RollCallOptions,
  type StartRollCallInput,
} from './schemas.ts';
import { rollCallEntries, rollCalls, type RollCallRow } from './tables.ts';

function buildActiveStudentCondition({ school }: SchoolContext): SQL | undefined {
  return and(eq(users.schoolId, school.id), eq(users.role, 'student'), eq(users.status, 'active'));
}

export async function getRollCallOptions(context: UserContext): Promise<RollCallOptions> {
  const buildings = await context.db
    .select({ id: dormBuildings.id, name: dormBuildings.name, studentCount: count() })
    .from(dormBuildings)
    .innerJoin(dormRooms, eq(dormRooms.buildingId, dormBuildings.id))
    .innerJoin(dormAssignments, eq(dormAssignments.dormRoomId, dormRooms.id))
    .innerJoin(users, eq(users.id, dormAssignments.userId))
    .where(buildActiveStudentCondition(context))
    .groupBy(dormBuildings.id)
    .orderBy(dormBuildings.name);
  const studentCount = await context.db.$count(users, buildActiveStudentCondition(context));
  return { studentCount, buildings, maxMessageLength: MAX_MESSAGE_LENGTH };
}

async function getBuildingName(context: SchoolContext, buildingId: string): Promise<string> {
  const rows = await context.db
    .select({ name: dormBuildings.name })
    .from(dormBuildings)
    .where(and(eq(dormBuildings.schoolId, context.school.id), eq(dormBuildings.id, buildingId)));
  return requireRow(rows, 'Dorm building').name;
}

/** Inserts an entry for each student in the roll call's scope and returns their ids. */
async function insertEntries(context: SchoolContext, { id, buildingId }: RollCallRow): Promise<string[]> {
  const residentCondition = sql`${users.id} in (
    select user_id from dorm_assignments join dorm_rooms on dorm_rooms.id = dorm_assignments.dorm_room_id
    where dorm_rooms.building_id = ${buildingId})`;
  const { rows } = await context.db.execute<{ id: string }>(sql`
    insert into ${rollCallEntries} (school_id, roll_call_id, user_id, name, class_names)
    select ${users.schoolId}, ${id}, ${users.id}, ${users.name}, ${userSummaryColumns.classNames}
    from ${users}
    where ${and(buildActiveStudentCondition(context), buildingId ? residentCondition : undefined)}
    returning user_id as id`);
  return rows.map(row => row.id);
}

/** Returns the other administrators, and the teachers and dorm managers with a student in the roll call. */
async function listStaffIds(context: UserContext, rollCallId: string): Promise<string[]> {
  const { rows } = await context.db.execute<{ id: string }>(sql`
    with students as (select user_id from ${rollCallEntries} where roll_call_id = ${rollCallId})
    select id from users
    where school_id = ${context.school.id} and status = 'active' and id <> ${context.actor.id} and (
      role = 'admin'
      or role = 'teacher' and id in (
        select user_id from class_members
        where class_id in (select class_id from class_members join students using (user_id)))
      or role = 'dormManager' and id in (
        select user_id from dorm_managers
        where building_id in (
          select building_id from dorm_assignments join students using (user_id)
          join dorm_rooms on dorm_rooms.id = dorm_assignments.dorm_room_id)))`);
  return rows.map(row => row.id);
}

function publishToSchool({ events, school }: SchoolContext): void {
  events.publish([channels.school(school.id)], 'changed', { topic: 'rollCalls' });
}

export function startRollCall(outerContext: UserContext, input: StartRollCallInput): Promise<RollCall> {
  return executeIdempotently(outerContext, input, rollCallSchema, async context => {
    const { kind, buildingId, message } = input;
    const { school, actor, now } = context;
    const buildingName = buildingId && (await getBuildingName(context, buildingId));
    const [rollCall] = await context.db
      .insert(rollCalls)
      .values({
        schoolId: school.id,
        kind,
        buildingId,
        buildingName,
        message,
        startedById: actor.id,
        startedAt: now,
      })
      .onConflictDoNothing()
      .returning();
    if (!rollCall) {
      throw new ApiError('ROLL_CALL_IN_PROGRESS', 'A roll call with this kind and buildingId is in progress');
    }

    const studentIds = await insertEntries(context, rollCall);
    if (studentIds.length === 0) throw new ApiError('ROLL_CALL_EMPTY', 'The scope has no active student');

    const notification = { subjectId: rollCall.id, params: { context: kind } };
    await notifyUsers(context, studentIds, { ...notification, kind: 'rollCallPrompt' });
    const staffIds = await listStaffIds(context, rollCall.id);
    await notifyUsers(context, staffIds, { ...notification, kind: 'rollCallStarted' });
    await recordAudit(context, 'rollCallStarted', { id: rollCall.id, name: buildingName ?? school.name });
    publishToSchool(context);
    return toRollCall(rollCall);
  });
}

/** Ending an ended roll call succeeds and changes nothing, so that a retry is harmless. */
export function endRollCall(outerContext: UserContext, rollCallId: string): Promise<RollCall> {
  return runInTransaction(outerContext, async context => {
    // Waits for the answers and marks in progress, which hold a key share lock.
    const rollCall = await getRollCallRow(context, rollCallId, 'update');
    if (rollCall.endedAt) return toRollCall(rollCall);

    await context.db
      .update(rollCallEntries)
      .set({ status: 'onLeave' })
      .where(
        and(
          eq(rollCallEntries.rollCallId, rollCallId),
          eq(rollCallEntries.status, 'unaccounted'),
          buildOnLeaveCondition(rollCallEntries.userId, context.now),
        ),
      );
    const ending = { endedAt: context.now, endedById: context.actor.id };
    await context.db.update(rollCalls).set(ending).where(eq(rollCalls.id, rollCallId));
    const name = rollCall.buildingName ?? context.school.name;
    await recordAudit(context, 'rollCallEnded', { id: rollCallId, name });
    publishToSchool(context);
    return toRollCall({ ...rollCall, ...ending });
  });
}
