import { and, eq } from 'drizzle-orm';
import { runInTransaction, type BaseContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getAccount } from '../users/account.ts';
import { users, type User } from '../users/tables.ts';
import { verifyPasswordWithLockout } from './lockout.ts';
import { findActiveAccount } from './queries.ts';
import type { SignInRequest, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('INVALID_CREDENTIALS', 'schoolCode, accountNo or password is wrong');
}

/**
 * Throws if the password was changed, or the user disabled, during the verification. The lock makes a later
 * change wait for the new session, which that change then ends.
 */
async function lockVerifiedUser(context: BaseContext, user: User): Promise<void> {
  const [currentUser] = await context.db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.id, user.id), eq(users.status, 'active')))
    .for('share');
  if (currentUser?.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
}

export async function signIn(baseContext: BaseContext, request: SignInRequest): Promise<SignInResult> {
  const match = await findActiveAccount(baseContext, request);
  const passwordHash = match?.user.passwordHash ?? null;
  const isCorrect = await verifyPasswordWithLockout(baseContext, request, passwordHash, request.password);
  if (!match || !isCorrect) throw createInvalidCredentialsError();

  return runInTransaction({ ...baseContext, school: match.school }, async context => {
    await lockVerifiedUser(context, match.user);
    const tokens = await createSession(context, match.user.id, request.deviceName);
    return { ...tokens, account: await getAccount(context, match.user.id) };
  });
}
