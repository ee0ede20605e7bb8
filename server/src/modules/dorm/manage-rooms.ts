import { z } from '@hono/zod-openapi';
import { and, eq, gt, sql } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { defineTextSchema } from '../../http/schemas.ts';
import { recordAudit } from '../audit/service.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { publishRosterChange } from './events.ts';
import { requireBuilding } from './queries.ts';
import { getCurrentNight } from './rules.ts';
import type { CreateRoomsRequest, DormRoom, UpdateRoomRequest } from './schemas.ts';
import { dormAssignments, dormChecks, dormRooms, ROOM_NAME_CONSTRAINT } from './tables.ts';

type LockedRoom = typeof dormRooms.$inferSelect & { buildingName: string };

/** The lock makes changes to a room and to its beds take turns. */
export async function lockRoom(context: UserContext, roomId: string): Promise<LockedRoom> {
  const rows = await context.db
    .select()
    .from(dormRooms)
    .where(and(eq(dormRooms.schoolId, context.school.id), eq(dormRooms.id, roomId)))
    .for('update');
  const room = requireRow(rows, 'Dorm room');
  return { ...room, buildingName: (await requireBuilding(context, room.buildingId)).name };
}

function rethrowNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, ROOM_NAME_CONSTRAINT)) throw error;
  throw new ApiError('NAME_IN_USE', 'Another room of the building has this name');
}

async function assertNoResidentAbove(context: UserContext, roomId: string, bedCount: number): Promise<void> {
  const condition = and(eq(dormAssignments.dormRoomId, roomId), gt(dormAssignments.bed, bedCount));
  if ((await context.db.$count(dormAssignments, condition)) > 0) {
    throw new ApiError('DORM_BED_OCCUPIED', `A bed numbered above ${bedCount} is assigned`);
  }
}

export async function listDormRooms(
  context: UserContext,
  buildingId: string,
  query: PageQuery,
): Promise<Page<DormRoom>> {
  await requireBuilding(context, buildingId);
  const [afterName] = query.cursor ? decodeCursor(query.cursor, z.tuple([defineTextSchema(200)])) : [''];
  const roomOrder = sql`length(${dormRooms.name}), ${dormRooms.name}`;
  const rooms = await context.db
    .select({ id: dormRooms.id, name: dormRooms.name, bedCount: dormRooms.bedCount })
    .from(dormRooms)
    .where(
      and(
        eq(dormRooms.buildingId, buildingId),
        sql`(${roomOrder}) > (length(${afterName}::text), ${afterName})`,
      ),
    )
    .orderBy(roomOrder)
    .limit(query.limit + 1);
  const assignments = await context.db
    .select({ roomId: dormAssignments.dormRoomId, bed: dormAssignments.bed, student: userSummaryColumns })
    .from(dormAssignments)
    .innerJoin(users, eq(users.id, dormAssignments.userId))
    .where(
      matchAnyId(
        dormAssignments.dormRoomId,
        rooms.map(room => room.id),
      ),
    )
    .orderBy(dormAssignments.bed);
  const items = rooms.map(room => ({
    ...room,
    residents: assignments
      .filter(({ roomId }) => roomId === room.id)
      .map(({ bed, student }) => ({ bed, student })),
  }));
  return buildPage(items, query.limit, room => [room.name]);
}

export function createRooms(
  outerContext: UserContext,
  buildingId: string,
  request: CreateRoomsRequest,
): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { names, bedCount } = request;
    const building = await requireBuilding(context, buildingId);
    await context.db
      .insert(dormRooms)
      .values(names.map(name => ({ schoolId: context.school.id, buildingId, name, bedCount })))
      .catch(rethrowNameConflict);
    await recordAudit(context, 'dormRoomCreated', building, { rooms: names.join(', '), bedCount });
    publishRosterChange(context);
  });
}

export function updateRoom(outerContext: UserContext, id: string, request: UpdateRoomRequest): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { db } = context;
    const { name, bedCount } = request;
    const room = await lockRoom(context, id);
    await assertNoResidentAbove(context, id, bedCount);
    await db.update(dormRooms).set({ name, bedCount }).where(eq(dormRooms.id, id)).catch(rethrowNameConflict);
    // Keeps the room in one section of tonight's roster.
    await db
      .update(dormChecks)
      .set({ roomName: name })
      .where(
        and(
          eq(dormChecks.buildingId, room.buildingId),
          eq(dormChecks.date, getCurrentNight(context).date),
          eq(dormChecks.roomName, room.name),
        ),
      );
    await recordAudit(context, 'dormRoomUpdated', { id, name: `${room.buildingName} ${name}` }, { bedCount });
    publishRosterChange(context);
  });
}

export function deleteRoom(outerContext: UserContext, id: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const room = await lockRoom(context, id);
    await assertNoResidentAbove(context, id, 0);
    await context.db.delete(dormRooms).where(eq(dormRooms.id, id));
    await recordAudit(context, 'dormRoomDeleted', { id, name: `${room.buildingName} ${room.name}` });
    publishRosterChange(context);
  });
}
