import type { BaseContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getAccount } from '../users/account.ts';
import { verifyPasswordWithLockout } from './lockout.ts';
import { findActiveAccount } from './queries.ts';
import type { SignInRequest, SignInResult } from './schemas.ts';
import { createSession } from './sessions.ts';

export async function signIn(context: BaseContext, request: SignInRequest): Promise<SignInResult> {
  const match = await findActiveAccount(context, request);
  const passwordHash = match?.user.passwordHash ?? null;
  const isCorrect = await verifyPasswordWithLockout(context, request, passwordHash, request.password);
  if (!match || !isCorrect)
    throw new ApiError('INVALID_CREDENTIALS', 'schoolCode, accountNo or password is wrong');

  const schoolContext = { ...context, school: match.school };
  const tokens = await createSession(schoolContext, match.user.id, request.deviceName);
  return { ...tokens, account: await getAccount(schoolContext, match.user.id) };
}
