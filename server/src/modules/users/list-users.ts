import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { Page } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildUserSearchCondition, listUserSummaries } from './queries.ts';
import type { UserListQuery, UserSummary } from './schemas.ts';
import { users } from './tables.ts';

/** Matches the search, role and class of `query`. The caller adds the school and the cursor. */
export function buildUserFilterCondition(query: UserListQuery): SQL | undefined {
  return and(
    buildUserSearchCondition(query.search),
    query.role && eq(users.role, query.role),
    query.classId
      ? sql`${users.id} in (select user_id from class_members where class_id = ${query.classId})`
      : undefined,
  );
}

export function listUsers(context: UserContext, query: UserListQuery): Promise<Page<UserSummary>> {
  const { actor } = context;
  const visibilityCondition =
    actor.role === 'admin'
      ? undefined
      : and(eq(users.role, 'student'), buildSharedClassCondition(users.id, actor.id));
  const condition = and(buildUserFilterCondition(query), eq(users.status, 'active'), visibilityCondition);
  return listUserSummaries(context, condition, query);
}
