import { and, eq } from 'drizzle-orm';
import pg from 'pg';
import { runInTransaction, type UserContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { matchAnyId } from '../../db/columns.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { publishApproverChange } from '../users/events.ts';
import { ALL_ROLES, users } from '../users/tables.ts';
import { publishRosterChange } from './events.ts';
import { requireBuilding } from './queries.ts';
import { getFirstOpenNightDate } from './rules.ts';
import type { BuildingInput } from './schemas.ts';
import { BUILDING_NAME_CONSTRAINT, dormBuildings, dormManagers, dormNights, dormRooms } from './tables.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** An earlier date would close past nights and mark every resident absent. */
function assertValidStartDate(context: UserContext, checkInStartDate: string | null): void {
  const earliestDate = getFirstOpenNightDate(context);
  if (checkInStartDate !== null && checkInStartDate < earliestDate) {
    throw new ApiError('DORM_START_DATE_IN_PAST', `checkInStartDate is before ${earliestDate}`);
  }
}

function rethrowNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, BUILDING_NAME_CONSTRAINT)) throw error;
  throw new ApiError('NAME_IN_USE', 'Another building has this name');
}

/** Replaces the building's managers and returns their names. */
async function replaceManagers(
  context: UserContext,
  buildingId: string,
  managerIds: string[],
): Promise<string> {
  const { db, school } = context;
  const managers = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(
      and(eq(users.schoolId, school.id), matchAnyId(users.id, managerIds), eq(users.role, 'dormManager')),
    )
    .orderBy(users.name);
  if (managers.length !== new Set(managerIds).size) {
    throw createFieldError('managerIds', 'Expected ids of users with role dormManager');
  }
  await db.delete(dormManagers).where(eq(dormManagers.buildingId, buildingId));
  if (managers.length > 0) {
    await db
      .insert(dormManagers)
      .values(managers.map(({ id }) => ({ schoolId: school.id, buildingId, userId: id })));
  }
  return managers.map(manager => manager.name).join(', ');
}

export function createBuilding(outerContext: UserContext, input: BuildingInput): Promise<{ id: string }> {
  return runInTransaction(outerContext, async context => {
    const { name, checkInStartDate, managerIds } = input;
    assertValidStartDate(context, checkInStartDate);
    const { id } = getOnlyRow(
      await context.db
        .insert(dormBuildings)
        .values({ schoolId: context.school.id, name, checkInStartDate })
        .returning()
        .catch(rethrowNameConflict),
    );
    const managers = await replaceManagers(context, id, managerIds);
    await recordAudit(context, 'dormBuildingCreated', { id, name }, { checkInStartDate, managers });
    publishRosterChange(context);
    return { id };
  });
}

export function updateBuilding(outerContext: UserContext, id: string, input: BuildingInput): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { name, checkInStartDate, managerIds } = input;
    const building = await requireBuilding(context, id);
    if (checkInStartDate !== building.checkInStartDate) assertValidStartDate(context, checkInStartDate);
    await context.db
      .update(dormBuildings)
      .set({ name, checkInStartDate })
      .where(eq(dormBuildings.id, id))
      .catch(rethrowNameConflict);
    const managers = await replaceManagers(context, id, managerIds);
    await recordAudit(context, 'dormBuildingUpdated', { id, name }, { checkInStartDate, managers });
    publishChange(context, 'dorm', { roles: ALL_ROLES });
    publishApproverChange(context);
  });
}

/** Deletes a building with its rooms. One that residents, night checks or a terminal refer to is kept. */
export function deleteBuilding(outerContext: UserContext, id: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { db } = context;
    const { name } = await requireBuilding(context, id);
    try {
      await db.delete(dormManagers).where(eq(dormManagers.buildingId, id));
      await db.delete(dormNights).where(eq(dormNights.buildingId, id));
      await db.delete(dormRooms).where(eq(dormRooms.buildingId, id));
      await db.delete(dormBuildings).where(eq(dormBuildings.id, id));
    } catch (error) {
      const cause = error instanceof Error ? error.cause : undefined;
      if (!(cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION)) throw error;
      throw new ApiError('DORM_BUILDING_IN_USE', `Building is referenced from ${cause.table}`);
    }
    await recordAudit(context, 'dormBuildingDeleted', { id, name });
    publishRosterChange(context);
  });
}
