import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { users } from '../users/tables.ts';
import { dormAssignments, dormBuildings, dormManagers, dormRooms, type DormBuildingRow } from './tables.ts';

export interface Bed {
  buildingId: string;
  buildingName: string;
  dormRoomId: string;
  roomName: string;
  bed: number;
}

export async function findBed(context: SchoolContext, userId: string): Promise<Bed | undefined> {
  const [bed] = await context.db
    .select({
      buildingId: dormBuildings.id,
      buildingName: dormBuildings.name,
      dormRoomId: dormRooms.id,
      roomName: dormRooms.name,
      bed: dormAssignments.bed,
    })
    .from(dormAssignments)
    .innerJoin(dormRooms, eq(dormRooms.id, dormAssignments.dormRoomId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, dormRooms.buildingId))
    .where(and(eq(dormAssignments.schoolId, context.school.id), eq(dormAssignments.userId, userId)));
  return bed;
}

/** Returns the building's active dorm managers. */
export async function listBuildingManagerIds(context: SchoolContext, buildingId: string): Promise<string[]> {
  const rows = await context.db
    .select({ id: users.id })
    .from(dormManagers)
    .innerJoin(users, eq(users.id, dormManagers.userId))
    .where(
      and(eq(dormManagers.buildingId, buildingId), eq(users.role, 'dormManager'), eq(users.status, 'active')),
    );
  return rows.map(row => row.id);
}

/** Returns the active dorm managers of the student's building; none for a student without a bed. */
export async function listDormManagerIds(context: SchoolContext, studentId: string): Promise<string[]> {
  const bed = await findBed(context, studentId);
  return bed ? listBuildingManagerIds(context, bed.buildingId) : [];
}

/** Selects the ids of the buildings that `managerId` manages. */
export function buildManagedBuildingQuery(managerId: string): SQL {
  return sql`select building_id from dorm_managers where user_id = ${managerId}`;
}

/** True when `managerId` manages the building in `buildingIdColumn`. */
export function buildManagedBuildingCondition(buildingIdColumn: SQLWrapper, managerId: string): SQL {
  return sql`${buildingIdColumn} in (${buildManagedBuildingQuery(managerId)})`;
}

/** True when the user in `userIdColumn` has a bed in a building that `managerId` manages. */
export function buildManagedResidentCondition(userIdColumn: SQLWrapper, managerId: string): SQL {
  return sql`${userIdColumn} in (
    select dorm_assignments.user_id from dorm_assignments
    join dorm_rooms on dorm_rooms.id = dorm_assignments.dorm_room_id
    where ${buildManagedBuildingCondition(sql`dorm_rooms.building_id`, managerId)})`;
}

export async function requireBuilding(context: SchoolContext, buildingId: string): Promise<DormBuildingRow> {
  const rows = await context.db
    .select()
    .from(dormBuildings)
    .where(and(eq(dormBuildings.schoolId, context.school.id), eq(dormBuildings.id, buildingId)));
  return requireRow(rows, 'Dorm building');
}
