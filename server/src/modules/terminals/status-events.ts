import { addDays } from 'date-fns';
import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { publishChange } from '../../realtime/events.ts';
import { bookings } from '../bookings/tables.ts';
import { dormAssignments, dormRooms } from '../dorm/tables.ts';
import type { Terminal } from './tables.ts';

async function listBookingHolderIds({ db, school, now }: SchoolContext, roomId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: bookings.userId })
    .from(bookings)
    .where(
      and(
        eq(bookings.schoolId, school.id),
        eq(bookings.roomId, roomId),
        inArray(bookings.status, ['confirmed', 'checkedIn']),
        gt(bookings.endsAt, now),
        lt(bookings.startsAt, addDays(now, 1)),
      ),
    );
  return rows.map(row => row.userId);
}

async function listResidentIds({ db }: SchoolContext, buildingId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: dormAssignments.userId })
    .from(dormAssignments)
    .innerJoin(dormRooms, eq(dormRooms.id, dormAssignments.dormRoomId))
    .where(eq(dormRooms.buildingId, buildingId));
  return rows.map(row => row.userId);
}

/** Refreshes the open screens that show whether `terminal` is available. */
export async function publishStatusChange(context: SchoolContext, terminal: Terminal): Promise<void> {
  publishChange(context, 'terminals', { roles: ['admin'] });
  if (terminal.roomId) {
    const userIds = await listBookingHolderIds(context, terminal.roomId);
    publishChange(context, 'bookings', { userIds, roles: ['teacher', 'admin'] });
    publishChange(context, 'rooms', { roles: ['admin'] });
  }
  if (terminal.dormBuildingId) {
    const userIds = await listResidentIds(context, terminal.dormBuildingId);
    publishChange(context, 'dorm', { userIds, roles: ['dormManager'] });
  }
}
