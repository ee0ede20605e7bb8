import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { ApiError, createFieldError, requireRow } from '../../http/errors.ts';
import { buildSharedClassQuery } from '../classes/queries.ts';
import { classes } from '../classes/tables.ts';
import { buildManagedBuildingQuery, listBuildingManagerIds, requireBuilding } from './queries.ts';
import type { RosterSource } from './roster-source.ts';
import { getCurrentNight, getNight, type Night } from './rules.ts';
import type { RosterScope } from './schemas.ts';

/** Validates `scope` and returns its night. */
export async function resolveRosterScope(context: UserContext, scope: RosterScope): Promise<Night> {
  const { actor, school } = context;
  if (scope.buildingId) {
    await requireBuilding(context, scope.buildingId);
    if (
      actor.role === 'dormManager' &&
      !(await listBuildingManagerIds(context, scope.buildingId)).includes(actor.id)
    ) {
      throw new ApiError('FORBIDDEN', 'Caller does not manage buildingId');
    }
  }
  if (scope.classId) {
    const condition = and(eq(classes.schoolId, school.id), eq(classes.id, scope.classId));
    requireRow(await context.db.select().from(classes).where(condition), 'Class');
  }
  const currentNight = getCurrentNight(context);
  if (scope.date === undefined) return currentNight;
  if (scope.date > currentNight.date)
    throw createFieldError('date', `Expected ${currentNight.date} or earlier`);
  return getNight(scope.date, school.timezone);
}

/** Like `IN`, which PostgreSQL would apply only after building the whole school's roster. */
function matchSubquery(column: SQLWrapper, subquery: SQL): SQL {
  return sql`${column} = any(array(${subquery}))`;
}

/** A teacher sees their classes, a dorm manager their buildings, and an administrator everyone. */
export function buildScopeCondition(
  { actor }: UserContext,
  roster: RosterSource,
  scope: RosterScope,
): SQL | undefined {
  const { buildingId, classId } = scope;
  return and(
    actor.role === 'teacher' ? matchSubquery(roster.userId, buildSharedClassQuery(actor.id)) : undefined,
    actor.role === 'dormManager'
      ? matchSubquery(roster.buildingId, buildManagedBuildingQuery(actor.id))
      : undefined,
    buildingId ? eq(roster.buildingId, buildingId) : undefined,
    classId
      ? matchSubquery(roster.userId, sql`select user_id from class_members where class_id = ${classId}`)
      : undefined,
  );
}

/** A teacher can only mark present, and only tonight. Other staff can also correct earlier nights. */
export function getMarkPermissions(
  context: UserContext,
  night: Night,
): { canMarkPresent: boolean; canMarkAbsent: boolean } {
  const isOpen = context.now >= night.markingOpensAt;
  if (context.actor.role !== 'teacher') return { canMarkPresent: isOpen, canMarkAbsent: isOpen };
  return { canMarkPresent: isOpen && night.date === getCurrentNight(context).date, canMarkAbsent: false };
}
