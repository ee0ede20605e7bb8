import { runInTransaction, type SchoolContext, type UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import {
  issueActivationCodes,
  voidActivationCode,
  type IssuedActivationCode,
} from '../auth/activation-codes.ts';
import { clearSignInFailures } from '../auth/lockout.ts';
import { closePasswordResetRequest } from '../auth/password-resets.ts';
import { endSessionsOfUser } from '../auth/sessions.ts';
import { cancelFutureBookingsOfUser } from '../bookings/bulk-cancel.ts';
import { freezeCardOfUser } from '../card/freeze.ts';
import { updateUserRow } from '../users/service.ts';
import { assertNotLastAdmin, changeUser, getUserRow } from './user-changes.ts';
import type { AdminUserDetail } from './user-schemas.ts';

export function disableUser(outerContext: UserContext, userId: string): Promise<AdminUserDetail> {
  return changeUser(outerContext, userId, async (context, user) => {
    if (user.status === 'disabled') return;
    await assertNotLastAdmin(context, user);
    await voidActivationCode(context, userId);
    await updateUserRow(context, userId, { status: 'disabled' });
    await endSessionsOfUser(context, userId);
    await closePasswordResetRequest(context, userId);
    await cancelFutureBookingsOfUser(context, userId);
    await freezeCardOfUser(context, userId);
    await recordAudit(context, 'userDisabled', user);
  });
}

/** The card stays frozen until its owner unfreezes it. */
export function enableUser(outerContext: UserContext, userId: string): Promise<AdminUserDetail> {
  return changeUser(outerContext, userId, async (context, user) => {
    if (user.status === 'active') return;
    await updateUserRow(context, userId, { status: 'active' });
    await recordAudit(context, 'userEnabled', user);
  });
}

export function unlockUser(outerContext: UserContext, userId: string): Promise<AdminUserDetail> {
  return changeUser(outerContext, userId, async (context, user) => {
    await clearSignInFailures(context, { schoolCode: context.school.code, accountNo: user.accountNo });
    await recordAudit(context, 'userUnlocked', user);
  });
}

/** Also answers the user's "Forgot password" request. The current password works until the code is used. */
export function issueActivationCode(
  outerContext: SchoolContext,
  userId: string,
): Promise<IssuedActivationCode> {
  return runInTransaction(outerContext, async context => {
    const user = await getUserRow(context, userId);
    if (user.status === 'disabled') {
      throw new ApiError('USER_DISABLED', 'A disabled user cannot be issued an activation code');
    }
    const issuedCode = getOnlyRow(await issueActivationCodes(context, [userId]));
    await closePasswordResetRequest(context, userId);
    await recordAudit(context, 'activationCodeIssued', user);
    publishChange(context, 'admin', { roles: ['admin'] });
    return issuedCode;
  });
}

export async function dismissPasswordResetRequest(outerContext: UserContext, userId: string): Promise<void> {
  await changeUser(outerContext, userId, async (context, user) => {
    if (await closePasswordResetRequest(context, userId))
      await recordAudit(context, 'passwordResetDismissed', user);
  });
}
