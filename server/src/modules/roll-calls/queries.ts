import { and, desc, eq, exists, isNull, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext, UserContext } from '../../context.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildManagedResidentCondition } from '../dorm/queries.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import type { ActiveRollCall, RollCall } from './schemas.ts';
import { rollCallEntries, rollCalls, type EntryStatus, type RollCallRow } from './tables.ts';

/** Matches the entries that the caller sees: their own, their students', or all for an administrator. */
export function buildEntryScopeCondition({ actor }: UserContext): SQL | undefined {
  switch (actor.role) {
    case 'student':
      return eq(rollCallEntries.userId, actor.id);
    case 'teacher':
      return buildSharedClassCondition(rollCallEntries.userId, actor.id);
    case 'dormManager':
      return buildManagedResidentCondition(rollCallEntries.userId, actor.id);
    case 'admin':
      return undefined;
  }
}

/** The status of an entry. While the roll call is active, approved leave accounts for a silent student. */
export function buildStatusExpression(context: SchoolContext, rollCall: RollCall): SQL<EntryStatus> {
  const { status, userId } = rollCallEntries;
  if (rollCall.endedAt) return sql`${status}`;
  return sql`(case when ${status} = 'unaccounted' and ${buildOnLeaveCondition(userId, context.now)}
    then 'onLeave' else ${status} end)`;
}

function buildVisibilityCondition(context: UserContext): SQL | undefined {
  const visibleEntries = context.db
    .select({ userId: rollCallEntries.userId })
    .from(rollCallEntries)
    .where(and(eq(rollCallEntries.rollCallId, rollCalls.id), buildEntryScopeCondition(context)));
  return and(eq(rollCalls.schoolId, context.school.id), exists(visibleEntries));
}

export function toRollCall({ id, kind, buildingName, message, startedAt, endedAt }: RollCallRow): RollCall {
  return { id, kind, buildingName, message, startedAt, endedAt };
}

/** Throws NOT_FOUND unless the caller sees one of its entries. `lock` holds until the transaction ends. */
export async function getRollCallRow(
  context: UserContext,
  rollCallId: string,
  lock?: 'key share' | 'update',
): Promise<RollCallRow> {
  const query = context.db
    .select()
    .from(rollCalls)
    .where(and(eq(rollCalls.id, rollCallId), buildVisibilityCondition(context)));
  return requireRow(await (lock ? query.for(lock) : query), 'Roll call');
}

export async function listRollCalls(context: UserContext, query: PageQuery): Promise<Page<RollCall>> {
  const rows = await context.db
    .select()
    .from(rollCalls)
    .where(
      and(
        buildVisibilityCondition(context),
        buildTimeCursorCondition(query.cursor, rollCalls.startedAt, rollCalls.id, 'desc'),
      ),
    )
    .orderBy(desc(rollCalls.startedAt), desc(rollCalls.id))
    .limit(query.limit + 1);
  return buildPage(rows.map(toRollCall), query.limit, rollCall => [rollCall.startedAt, rollCall.id]);
}

/** Returns the caller's roll calls in progress: emergencies before drills, then newest first. */
export async function listActiveRollCalls(context: UserContext): Promise<ActiveRollCall[]> {
  const rows = await context.db
    .select({ rollCall: rollCalls, entry: rollCallEntries })
    .from(rollCalls)
    .leftJoin(
      rollCallEntries,
      and(eq(rollCallEntries.rollCallId, rollCalls.id), eq(rollCallEntries.userId, context.actor.id)),
    )
    .where(and(isNull(rollCalls.endedAt), buildVisibilityCondition(context)))
    .orderBy(desc(eq(rollCalls.kind, 'emergency')), desc(rollCalls.startedAt));
  return rows.map(({ rollCall, entry }) => ({
    ...toRollCall(rollCall),
    ownEntry: entry && {
      status: entry.status,
      isReceived: entry.receivedAt !== null,
      awaitsAnswer: entry.answer === null || entry.status === 'unaccounted',
    },
  }));
}

/** Returns the caller's most urgent roll call in progress. */
export async function findActiveRollCall(context: UserContext): Promise<ActiveRollCall | null> {
  const [rollCall] = await listActiveRollCalls(context);
  return rollCall ?? null;
}
