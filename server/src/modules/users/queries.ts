import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchSubstring } from '../../db/columns.ts';
import { requireRow } from '../../http/errors.ts';
import { buildPage, buildTextCursorCondition, type Page, type PageQuery } from '../../http/pagination.ts';
import type { UserSummary } from './schemas.ts';
import { users } from './tables.ts';

/** Select list for a `UserSummary`. The query must include `users` without an alias. */
export const userSummaryColumns = {
  id: users.id,
  name: users.name,
  accountNo: users.accountNo,
  role: users.role,
  // Written with literal names because Drizzle drops table names in a single-table select list.
  classNames: sql<string[]>`array(
    select classes.name from class_members join classes on classes.id = class_members.class_id
    where class_members.user_id = users.id order by classes.name)`,
};

export async function getUserSummary(context: SchoolContext, userId: string): Promise<UserSummary> {
  const rows = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(and(eq(users.schoolId, context.school.id), eq(users.id, userId)));
  return requireRow(rows, 'User');
}

/** Matches a name or account number. An empty `search` matches every user. */
export function buildUserSearchCondition(search: string | undefined): SQL | undefined {
  return search ? or(matchSubstring(users.name, search), matchSubstring(users.accountNo, search)) : undefined;
}

/** Lists a page of the school's users that match `condition`, by name. */
export async function listUserSummaries(
  context: SchoolContext,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<UserSummary>> {
  const rows = await context.db
    .select(userSummaryColumns)
    .from(users)
    .where(
      and(
        eq(users.schoolId, context.school.id),
        condition,
        buildTextCursorCondition(cursor, users.name, users.id),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(limit + 1);
  return buildPage(rows, limit, user => [user.name, user.id]);
}

export async function listAdminIds(context: SchoolContext): Promise<string[]> {
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.schoolId, context.school.id), eq(users.role, 'admin'), eq(users.status, 'active')));
  return rows.map(row => row.id);
}

/** Serialises transactions that check a per-user limit. */
export async function lockUser(context: SchoolContext, userId: string): Promise<void> {
  await context.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}
