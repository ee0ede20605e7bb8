import { runInTransaction, type BaseContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { publishChange } from '../../realtime/events.ts';
import { getAccount } from '../users/account.ts';
import { updateUserRow } from '../users/service.ts';
import { consumeActivationCode } from './activation-codes.ts';
import { clearSignInFailures } from './lockout.ts';
import { closePasswordResetRequest } from './password-resets.ts';
import { hashPassword } from './passwords.ts';
import { findActiveAccount } from './queries.ts';
import type { ActivationRequest, SignInResult } from './schemas.ts';
import { createSession, endSessionsOfUser } from './sessions.ts';

const limitActivationAttempts = defineRateLimit(10, 15 * 60);

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'INVALID_ACTIVATION_CODE',
    'schoolCode, accountNo or activationCode is wrong or expired',
  );
}

export async function activateAccount(
  baseContext: BaseContext,
  request: ActivationRequest,
): Promise<SignInResult> {
  await limitActivationAttempts(JSON.stringify([request.schoolCode, request.accountNo]));
  // Hashing comes first, so that the response time does not reveal whether the account exists.
  const passwordHash = await hashPassword(request.password);
  const match = await findActiveAccount(baseContext, request);
  if (!match) throw createInvalidCodeError();
  const userId = match.user.id;

  return runInTransaction({ ...baseContext, school: match.school }, async context => {
    if (!(await consumeActivationCode(context, userId, request.activationCode)))
      throw createInvalidCodeError();
    await updateUserRow(context, userId, { passwordHash });
    await endSessionsOfUser(context, userId);
    await clearSignInFailures(context, request);
    await closePasswordResetRequest(context, userId);
    publishChange(context, 'admin', { roles: ['admin'] });
    const tokens = await createSession(context, userId, request.deviceName);
    return { ...tokens, account: await getAccount(context, userId) };
  });
}
