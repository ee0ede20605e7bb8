import { runInTransaction, type UserContext } from '../../context.ts';
import { updateUserRow } from '../users/service.ts';
import { voidActivationCode } from './activation-codes.ts';
import { endOtherSessions } from './devices.ts';
import { confirmIdentity } from './identity.ts';
import { hashPassword } from './passwords.ts';
import type { PasswordChange } from './schemas.ts';

/** Also revokes every other way into the account: the other sessions and an unused activation code. */
export async function changePassword(outerContext: UserContext, change: PasswordChange): Promise<void> {
  await confirmIdentity(outerContext, { password: change.currentPassword });
  const passwordHash = await hashPassword(change.newPassword);
  await runInTransaction(outerContext, async context => {
    await voidActivationCode(context, context.actor.id);
    await updateUserRow(context, context.actor.id, { passwordHash });
    await endOtherSessions(context);
  });
}
