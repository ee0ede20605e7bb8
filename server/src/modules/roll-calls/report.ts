import { and, arrayContains, count, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { buildPage, buildTextCursorCondition, type Page } from '../../http/pagination.ts';
import { buildUserSearchCondition, getUserSummary } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { buildEntryScopeCondition, buildStatusExpression, getRollCallRow, toRollCall } from './queries.ts';
import type { EntryListQuery, RollCall, RollCallEntry, RollCallReport, RollCallTotals } from './schemas.ts';
import { rollCallEntries } from './tables.ts';

const markers = alias(users, 'markers');
const classNameCollator = new Intl.Collator('en', { numeric: true });

function buildEntryCondition(context: UserContext, rollCall: RollCall): SQL | undefined {
  return and(eq(rollCallEntries.rollCallId, rollCall.id), buildEntryScopeCondition(context));
}

async function countEntries(
  context: UserContext,
  rollCall: RollCall,
): Promise<Pick<RollCallReport, 'totals' | 'classes'>> {
  // Students with the same classes and state collapse into one row, so few rows leave the database.
  const entries = context.db
    .select({
      classNames: rollCallEntries.classNames,
      status: buildStatusExpression(context, rollCall).as('entry_status'),
      isMarked: sql<boolean>`${rollCallEntries.markedById} is not null`.as('is_marked'),
      isReceived: sql<boolean>`${rollCallEntries.receivedAt} is not null`.as('is_received'),
    })
    .from(rollCallEntries)
    .where(buildEntryCondition(context, rollCall))
    .as('entries');
  const { classNames, status, isMarked, isReceived } = entries;
  const groups = await context.db
    .select({ classNames, status, isMarked, isReceived, studentCount: count() })
    .from(entries)
    .groupBy(classNames, status, isMarked, isReceived);

  function sumGroups(selectedGroups: typeof groups): RollCallTotals {
    const sumWhere = (isIncluded: (group: (typeof groups)[number]) => boolean): number =>
      selectedGroups.filter(isIncluded).reduce((sum, group) => sum + group.studentCount, 0);
    return {
      studentCount: sumWhere(() => true),
      safeSelfReported: sumWhere(group => group.status === 'safe' && !group.isMarked),
      safeStaffMarked: sumWhere(group => group.status === 'safe' && group.isMarked),
      needsHelp: sumWhere(group => group.status === 'needsHelp'),
      onLeave: sumWhere(group => group.status === 'onLeave'),
      unaccounted: sumWhere(group => group.status === 'unaccounted'),
      received: sumWhere(group => group.isReceived),
    };
  }

  const groupsByClass = new Map<string | null, typeof groups>();
  for (const group of groups) {
    for (const className of group.classNames.length > 0 ? group.classNames : [null]) {
      groupsByClass.set(className, [...(groupsByClass.get(className) ?? []), group]);
    }
  }
  const classes = [...groupsByClass]
    .map(([className, classGroups]) => ({ className, totals: sumGroups(classGroups) }))
    .sort((a, b) => classNameCollator.compare(a.className ?? '', b.className ?? ''));
  return { totals: sumGroups(groups), classes };
}

export async function getRollCallReport(context: UserContext, rollCallId: string): Promise<RollCallReport> {
  const rollCall = await getRollCallRow(context, rollCallId);
  const starter = await getUserSummary(context, rollCall.startedById);
  const ender = rollCall.endedById ? await getUserSummary(context, rollCall.endedById) : null;
  return {
    ...toRollCall(rollCall),
    startedByName: starter.name,
    endedByName: ender?.name ?? null,
    ...(await countEntries(context, rollCall)),
    canMark: !rollCall.endedAt,
    canEnd: !rollCall.endedAt && context.actor.role === 'admin',
  };
}

/** Returns the caller's entries that match `condition`, by name; all of them without `limit`. */
export async function selectEntries(
  context: UserContext,
  rollCall: RollCall,
  { condition, limit }: { condition?: SQL; limit?: number } = {},
): Promise<RollCallEntry[]> {
  const { userId, name, classNames, statusChangedAt, answer, receivedAt } = rollCallEntries;
  const query = context.db
    .select({
      userId,
      name,
      accountNo: users.accountNo,
      classNames,
      status: buildStatusExpression(context, rollCall),
      statusChangedAt,
      markedByName: markers.name,
      answer,
      receivedAt,
    })
    .from(rollCallEntries)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(markers, eq(markers.id, rollCallEntries.markedById))
    .where(and(buildEntryCondition(context, rollCall), condition))
    .orderBy(name, userId);
  const rows = await (limit ? query.limit(limit) : query);
  const mayLocate = !rollCall.endedAt && context.actor.role !== 'dormManager';
  return rows.map(row => ({
    ...row,
    canLocate: mayLocate && (row.status === 'unaccounted' || row.status === 'needsHelp'),
  }));
}

export async function getEntry(
  context: UserContext,
  rollCall: RollCall,
  userId: string,
): Promise<RollCallEntry> {
  return getOnlyRow(
    await selectEntries(context, rollCall, { condition: eq(rollCallEntries.userId, userId) }),
  );
}

export async function listEntries(
  context: UserContext,
  rollCallId: string,
  query: EntryListQuery,
): Promise<Page<RollCallEntry>> {
  const rollCall = await getRollCallRow(context, rollCallId);
  const condition = and(
    query.status ? eq(buildStatusExpression(context, rollCall), query.status) : undefined,
    query.className ? arrayContains(rollCallEntries.classNames, [query.className]) : undefined,
    buildUserSearchCondition(query.search),
    buildTextCursorCondition(query.cursor, rollCallEntries.name, rollCallEntries.userId),
  );
  const entries = await selectEntries(context, rollCall, { condition, limit: query.limit + 1 });
  return buildPage(entries, query.limit, entry => [entry.name, entry.userId]);
}
