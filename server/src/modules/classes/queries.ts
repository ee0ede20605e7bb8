import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { users } from '../users/tables.ts';

/** Selects the ids of the members, in any role, of `memberId`'s classes. */
export function buildSharedClassQuery(memberId: string | SQLWrapper): SQL {
  return sql`
    select peer.user_id from class_members own join class_members peer on peer.class_id = own.class_id
    where own.user_id = ${memberId}`;
}

/** True when the user in `userIdColumn` is a member, in any role, of one of `memberId`'s classes. */
export function buildSharedClassCondition(userIdColumn: SQLWrapper, memberId: string | SQLWrapper): SQL {
  return sql`${userIdColumn} in (${buildSharedClassQuery(memberId)})`;
}

/** Returns the active teachers of the student's classes. */
export async function listClassTeacherIds(context: SchoolContext, studentId: string): Promise<string[]> {
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        buildSharedClassCondition(users.id, studentId),
        eq(users.role, 'teacher'),
        eq(users.status, 'active'),
      ),
    );
  return rows.map(row => row.id);
}
