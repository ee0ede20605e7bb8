import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { terminals } from '../terminals/tables.ts';
import { cancelBookings, listAffectedBookings, notifyCancelledHolders } from './bulk-cancel.ts';
import { buildActiveCondition } from './conditions.ts';
import type { AdminRoom, AdminRoomList, CloseRoomRequest, RoomInput } from './room-schemas.ts';
import { BOOKING_ROLES, MAX_ROOM_CAPACITY, sortRoomsByName } from './rules.ts';
import type { AffectedBookings } from './schemas.ts';
import { bookings, ROOM_NAME_CONSTRAINT, rooms, type Room } from './tables.ts';
import { getTerminalStatus, roomColumns } from './view.ts';

async function lockRoom(
  context: SchoolContext,
  roomId: string,
  strength: 'share' | 'no key update',
): Promise<Room> {
  const rows = await context.db
    .select()
    .from(rooms)
    .where(and(eq(rooms.id, roomId), eq(rooms.schoolId, context.school.id)))
    .for(strength);
  return requireRow(rows, 'Room');
}

/** The share lock keeps the room from being closed until this transaction ends. */
export async function lockOpenRoom(context: SchoolContext, roomId: string): Promise<Room> {
  const room = await lockRoom(context, roomId, 'share');
  if (!room.open) throw new ApiError('ROOM_CLOSED', 'Room is closed');
  return room;
}

async function selectAdminRooms(context: SchoolContext, condition?: SQL): Promise<AdminRoom[]> {
  const rows = await context.db
    .select({ room: roomColumns, terminal: terminals })
    .from(rooms)
    .leftJoin(terminals, and(eq(terminals.roomId, rooms.id), isNull(terminals.retiredAt)))
    .where(and(eq(rooms.schoolId, context.school.id), condition));
  return rows.map(({ room, terminal }) => ({
    ...room,
    terminal: terminal && { id: terminal.id, name: terminal.name },
    terminalStatus: getTerminalStatus(terminal),
  }));
}

export async function listAdminRooms(context: SchoolContext): Promise<AdminRoomList> {
  return { items: sortRoomsByName(await selectAdminRooms(context)), maxCapacity: MAX_ROOM_CAPACITY };
}

async function getAdminRoom(context: SchoolContext, roomId: string): Promise<AdminRoom> {
  return requireRow(await selectAdminRooms(context, eq(rooms.id, roomId)), 'Room');
}

/** Runs `operation`, which returns the id of the room that it wrote, in a transaction. */
async function writeRoom(
  outerContext: UserContext,
  operation: (context: UserContext) => Promise<string>,
): Promise<AdminRoom> {
  try {
    return await runInTransaction(outerContext, async context => {
      const roomId = await operation(context);
      publishChange(context, 'rooms', { roles: BOOKING_ROLES });
      publishChange(context, 'admin', { roles: ['admin'] });
      return getAdminRoom(context, roomId);
    });
  } catch (error) {
    if (!isConstraintViolation(error, ROOM_NAME_CONSTRAINT)) throw error;
    throw new ApiError('NAME_IN_USE', 'Another room of this kind has this name');
  }
}

export function createRoom(outerContext: UserContext, input: RoomInput): Promise<AdminRoom> {
  return writeRoom(outerContext, async context => {
    const room = getOnlyRow(
      await context.db
        .insert(rooms)
        .values({ ...input, schoolId: context.school.id })
        .returning(),
    );
    await recordAudit(context, 'roomCreated', room, { capacity: room.capacity });
    return room.id;
  });
}

export function updateRoom(outerContext: UserContext, roomId: string, input: RoomInput): Promise<AdminRoom> {
  return writeRoom(outerContext, async context => {
    const room = await lockRoom(context, roomId, 'no key update');
    const activeCondition = and(eq(bookings.roomId, roomId), buildActiveCondition(context.now));
    if (room.kind !== input.kind && (await context.db.$count(bookings, activeCondition)) > 0) {
      throw new ApiError('ROOM_HAS_BOOKINGS', 'kind cannot change while the room has bookings');
    }
    await context.db.update(rooms).set(input).where(eq(rooms.id, roomId));
    await recordAudit(context, 'roomUpdated', { id: roomId, name: input.name }, { capacity: input.capacity });
    return roomId;
  });
}

export async function listAffectedRoomBookings(
  context: UserContext,
  roomId: string,
): Promise<AffectedBookings> {
  const room = await getAdminRoom(context, roomId);
  return listAffectedBookings(context, eq(bookings.roomId, room.id));
}

export function closeRoom(
  outerContext: UserContext,
  roomId: string,
  { expectedBookingCount }: CloseRoomRequest,
): Promise<AdminRoom> {
  return writeRoom(outerContext, async context => {
    const room = await lockRoom(context, roomId, 'no key update');
    if (!room.open) return roomId;

    const rows = await cancelBookings(context, eq(bookings.roomId, roomId), 'roomClosed');
    if (rows.length > expectedBookingCount) {
      throw new ApiError(
        'ROOM_BOOKINGS_CHANGED',
        `Expected ${expectedBookingCount} bookings, found ${rows.length}`,
      );
    }
    await context.db.update(rooms).set({ open: false }).where(eq(rooms.id, roomId));
    await notifyCancelledHolders(context, rows);
    await recordAudit(context, 'roomClosed', room, { cancelledBookingCount: rows.length });
    return roomId;
  });
}

export function openRoom(outerContext: UserContext, roomId: string): Promise<AdminRoom> {
  return writeRoom(outerContext, async context => {
    const room = await lockRoom(context, roomId, 'no key update');
    if (room.open) return roomId;

    await context.db.update(rooms).set({ open: true }).where(eq(rooms.id, roomId));
    await recordAudit(context, 'roomOpened', room);
    return roomId;
  });
}
