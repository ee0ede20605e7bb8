import { sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { isConstraintViolation } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { publishRosterChange } from './events.ts';
import { BED_CONSTRAINT } from './tables.ts';

export interface BedAssignmentInput {
  userId: string;
  buildingName: string;
  roomName: string;
  /** From 1 to `MAX_BEDS_PER_ROOM`. */
  bed: number;
}

/**
 * Gives each user the bed named, creating missing buildings and rooms and adding beds to a room that has too few.
 * Users can swap beds in one call. A bed that another user keeps is DORM_BED_OCCUPIED. Call it in a transaction.
 */
export async function assignBedsInBulk(
  context: SchoolContext,
  assignments: BedAssignmentInput[],
): Promise<void> {
  if (assignments.length === 0) return;
  const { db, now } = context;
  const schoolId = context.school.id;
  const input = sql`jsonb_to_recordset(${JSON.stringify(assignments)}::jsonb)
    as input("userId" uuid, "buildingName" text, "roomName" text, bed integer)`;
  const inputWithBuilding = sql`${input}
    join dorm_buildings building on building.school_id = ${schoolId} and building.name = input."buildingName"`;
  const targetBeds = sql`(
    select input."userId" as user_id, room.id as dorm_room_id, input.bed from ${inputWithBuilding}
    join dorm_rooms room on room.building_id = building.id and room.name = input."roomName") target`;

  await db.execute(sql`
    insert into dorm_buildings (school_id, name)
    select distinct ${schoolId}::uuid, input."buildingName" from ${input}
    on conflict do nothing`);
  await db.execute(sql`
    insert into dorm_rooms (school_id, building_id, name, bed_count)
    select ${schoolId}, building.id, input."roomName", max(input.bed) from ${inputWithBuilding}
    group by building.id, input."roomName"
    on conflict (building_id, name) do update set bed_count = greatest(dorm_rooms.bed_count, excluded.bed_count)`);
  await db.execute(sql`
    delete from dorm_assignments assignment using ${targetBeds}
    where assignment.user_id = target.user_id
      and (assignment.dorm_room_id, assignment.bed) <> (target.dorm_room_id, target.bed)`);
  try {
    await db.execute(sql`
      insert into dorm_assignments (user_id, school_id, dorm_room_id, bed, assigned_at)
      select user_id, ${schoolId}, dorm_room_id, bed, ${now} from ${targetBeds}
      on conflict (user_id) do nothing`);
  } catch (error) {
    if (!isConstraintViolation(error, BED_CONSTRAINT)) throw error;
    throw new ApiError('DORM_BED_OCCUPIED', 'A bed in assignments belongs to another user');
  }
  publishRosterChange(context);
}
