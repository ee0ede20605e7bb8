import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { buildPage, buildTimeCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { listUserSummaries, buildUserSearchCondition } from '../users/queries.ts';
import type { UserSummary } from '../users/schemas.ts';
import { users } from '../users/tables.ts';
import type { LocateLookup, LookupReason, StudentSearchQuery } from './schemas.ts';
import { locateLookups } from './tables.ts';

/** For a query on `users` without an alias: true when the caller may look up that user's location. */
export function buildLocatableCondition({ actor }: UserContext): SQL<boolean> {
  if (actor.role === 'admin') return sql`true`;
  if (actor.role !== 'teacher') return sql`false`;
  return sql`(users.role = 'student' and ${buildSharedClassCondition(sql`users.id`, actor.id)})`;
}

export async function searchStudents(
  context: UserContext,
  { search, cursor, limit }: StudentSearchQuery,
): Promise<Page<UserSummary>> {
  const condition = and(
    eq(users.role, 'student'),
    eq(users.status, 'active'),
    buildLocatableCondition(context),
    buildUserSearchCondition(search),
  );
  return listUserSummaries(context, condition, { cursor, limit });
}

/** Lists other users' lookups of the caller, newest first. */
export async function listLocateLookups(
  context: UserContext,
  { cursor, limit }: PageQuery,
): Promise<Page<LocateLookup>> {
  const rows = await context.db
    .select({
      id: locateLookups.id,
      viewerName: users.name,
      viewerRole: users.role,
      reason: sql<LookupReason>`${locateLookups.reason}`,
      at: locateLookups.at,
    })
    .from(locateLookups)
    .innerJoin(users, eq(users.id, locateLookups.viewerId))
    .where(
      and(
        eq(locateLookups.targetUserId, context.actor.id),
        isNotNull(locateLookups.reason),
        buildTimeCursorCondition(cursor, locateLookups.at, locateLookups.id, 'desc'),
      ),
    )
    .orderBy(desc(locateLookups.at), desc(locateLookups.id))
    .limit(limit + 1);
  return buildPage(rows, limit, lookup => [lookup.at, lookup.id]);
}
