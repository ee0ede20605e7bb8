import { and, eq } from 'drizzle-orm';
import type { BaseContext, SchoolContext } from '../../context.ts';
import { schools, type School } from '../schools/tables.ts';
import { users, type User } from '../users/tables.ts';
import type { AccountKey } from './schemas.ts';
import { passwordResetRequests } from './tables.ts';

export async function findActiveAccount(
  context: BaseContext,
  { schoolCode, accountNo }: AccountKey,
): Promise<{ user: User; school: School } | undefined> {
  const [match] = await context.db
    .select({ user: users, school: schools })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(schools.code, schoolCode), eq(users.accountNo, accountNo), eq(users.status, 'active')));
  return match;
}

export function countPasswordResetRequests(context: SchoolContext): Promise<number> {
  return context.db.$count(passwordResetRequests, eq(passwordResetRequests.schoolId, context.school.id));
}
