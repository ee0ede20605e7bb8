import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { recordAudit } from '../audit/service.ts';
import { publishApproverChange } from '../users/events.ts';
import { getUserSummary } from '../users/queries.ts';
import { publishRosterChange } from './events.ts';
import { lockRoom } from './manage-rooms.ts';
import type { BedParams } from './schemas.ts';
import { dormAssignments } from './tables.ts';

function matchBed({ id, bed }: BedParams) {
  return and(eq(dormAssignments.dormRoomId, id), eq(dormAssignments.bed, bed));
}

/** Gives a free bed to a student, who leaves any bed that they had. */
export function assignBed(outerContext: UserContext, params: BedParams, studentId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { db } = context;
    const { bed } = params;
    const room = await lockRoom(context, params.id);
    if (bed > room.bedCount) throw new ApiError('NOT_FOUND', `Room has ${room.bedCount} beds`);
    const student = await getUserSummary(context, studentId);
    if (student.role !== 'student') throw createFieldError('studentId', 'Expected a user with role student');

    const [occupant] = await db.select().from(dormAssignments).where(matchBed(params));
    if (occupant?.userId === studentId) return;
    if (occupant) throw new ApiError('DORM_BED_OCCUPIED', `Bed ${bed} is assigned to another user`);

    const assignment = { dormRoomId: room.id, bed, assignedAt: context.now };
    await db
      .insert(dormAssignments)
      .values({ ...assignment, schoolId: context.school.id, userId: studentId })
      .onConflictDoUpdate({ target: dormAssignments.userId, set: assignment });
    await recordAudit(context, 'dormBedAssigned', student, {
      building: room.buildingName,
      room: room.name,
      bed,
    });
    publishRosterChange(context, [studentId]);
    publishApproverChange(context);
  });
}

/** Vacating a free bed succeeds, so that a retry is harmless. */
export function vacateBed(outerContext: UserContext, params: BedParams): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const room = await lockRoom(context, params.id);
    const [assignment] = await context.db.delete(dormAssignments).where(matchBed(params)).returning();
    if (!assignment) return;
    const student = await getUserSummary(context, assignment.userId);
    await recordAudit(context, 'dormBedVacated', student, {
      building: room.buildingName,
      room: room.name,
      bed: params.bed,
    });
    publishRosterChange(context, [student.id]);
    publishApproverChange(context);
  });
}
