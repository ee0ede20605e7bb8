import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { users } from '../users/tables.ts';
import { verifyBiometricProof } from './biometrics.ts';
import { verifyPasswordWithLockout } from './lockout.ts';
import type { IdentityProof } from './schemas.ts';

export { identityProofSchema, type IdentityProof } from './schemas.ts';

async function confirmPassword(context: UserContext, password: string): Promise<void> {
  const { passwordHash } = getOnlyRow(
    await context.db
      .select({ passwordHash: users.passwordHash })
      .from(users)
      .where(eq(users.id, context.actor.id)),
  );
  const account = { schoolCode: context.school.code, accountNo: context.actor.accountNo };
  if (!(await verifyPasswordWithLockout(context, account, passwordHash, password))) {
    throw new ApiError('WRONG_PASSWORD', 'password is wrong');
  }
}

/**
 * Throws WRONG_PASSWORD, ACCOUNT_LOCKED or BIOMETRIC_PROOF_INVALID unless `proof` is the actor's.
 * Call it outside a transaction: a failure count or a spent challenge must commit although the request is refused.
 */
export async function confirmIdentity(context: UserContext, proof: IdentityProof): Promise<void> {
  if ('password' in proof) return confirmPassword(context, proof.password);
  if (!(await verifyBiometricProof(context, proof))) {
    throw new ApiError(
      'BIOMETRIC_PROOF_INVALID',
      'challenge is spent or expired, or signature does not match',
    );
  }
}
