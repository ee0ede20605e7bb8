import { and, eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { users, type User } from './tables.ts';

function translateAccountNoConflict(error: unknown): never {
  if (isConstraintViolation(error, 'users_account_no_unique')) {
    throw new ApiError('ACCOUNT_NO_IN_USE', 'Another user of the school has this accountNo');
  }
  throw error;
}

export async function insertUserRow(
  context: SchoolContext,
  values: Pick<User, 'accountNo' | 'name' | 'role' | 'phone'>,
): Promise<User> {
  const rows = await context.db
    .insert(users)
    .values({ ...values, schoolId: context.school.id, createdAt: context.now })
    .returning()
    .catch(translateAccountNoConflict);
  return getOnlyRow(rows);
}

export async function updateUserRow(
  context: SchoolContext,
  userId: string,
  values: Partial<Omit<User, 'id' | 'schoolId' | 'createdAt'>>,
): Promise<void> {
  await context.db
    .update(users)
    .set(values)
    .where(and(eq(users.schoolId, context.school.id), eq(users.id, userId)))
    .catch(translateAccountNoConflict);
}
