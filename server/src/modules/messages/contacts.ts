import { and, eq, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { buildPage, buildTextCursorCondition, type Page } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { buildUserSearchCondition, userSummaryColumns } from '../users/queries.ts';
import type { UserSummary } from '../users/schemas.ts';
import { users } from '../users/tables.ts';
import type { ContactListQuery } from './schemas.ts';

/** Matches a student's active teachers, or a teacher's active students. */
function buildContactCondition({ actor }: UserContext): SQL | undefined {
  return and(
    eq(users.role, actor.role === 'student' ? 'teacher' : 'student'),
    eq(users.status, 'active'),
    buildSharedClassCondition(users.id, actor.id),
  );
}

export async function isContact(context: UserContext, userId: string): Promise<boolean> {
  return (await context.db.$count(users, and(eq(users.id, userId), buildContactCondition(context)))) > 0;
}

export async function listContacts(
  context: UserContext,
  query: ContactListQuery,
): Promise<Page<UserSummary>> {
  const rows = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(
      and(
        buildContactCondition(context),
        buildUserSearchCondition(query.search),
        buildTextCursorCondition(query.cursor, users.name, users.id),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, user => [user.name, user.id]);
}
