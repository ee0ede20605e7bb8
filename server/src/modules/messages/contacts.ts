import { and, eq, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { type Page } from '../../http/pagination.ts';
import { buildSharedClassCondition } from '../classes/queries.ts';
import { listUserSummaries, buildUserSearchCondition } from '../users/queries.ts';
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
  return listUserSummaries(
    context,
    and(buildContactCondition(context), buildUserSearchCondition(query.search)),
    query,
  );
}
