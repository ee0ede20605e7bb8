import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { buildPage, buildTextCursorCondition, type Page } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildUserSearchCondition, userSummaryColumns } from './queries.ts';
import type { UserListQuery, UserSummary } from './schemas.ts';
import { users } from './tables.ts';

/** Selects the school's users that match `query`, after its cursor, for a list ordered by (name, id). */
export function buildUserListCondition(context: UserContext, query: UserListQuery): SQL | undefined {
  return and(
    eq(users.schoolId, context.school.id),
    buildUserSearchCondition(query.search),
    query.role && eq(users.role, query.role),
    query.classId
      ? sql`${users.id} in (select user_id from class_members where class_id = ${query.classId})`
      : undefined,
    buildTextCursorCondition(query.cursor, users.name, users.id),
  );
}

export async function listUsers(context: UserContext, query: UserListQuery): Promise<Page<UserSummary>> {
  const { actor } = context;
  const visibilityCondition =
    actor.role === 'admin'
      ? undefined
      : and(eq(users.role, 'student'), buildSharedClassCondition(users.id, actor.id));
  const rows = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(and(buildUserListCondition(context, query), eq(users.status, 'active'), visibilityCondition))
    .orderBy(users.name, users.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.name, row.id]);
}
