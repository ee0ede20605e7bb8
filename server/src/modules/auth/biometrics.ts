import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { defineRateLimit } from '../../http/rate-limit.ts';
import { generateToken } from '../../utils/tokens.ts';
import { biometricChallenges, sessions } from './tables.ts';

const CHALLENGE_VALIDITY_MINUTES = 2;
const MIN_MODULUS_BITS = 2048;

const limitChallenges = defineRateLimit(30, 60);

function decodePublicKey(base64Key: string): KeyObject {
  try {
    return createPublicKey({ key: Buffer.from(base64Key, 'base64'), format: 'der', type: 'spki' });
  } catch {
    throw createFieldError('publicKey', 'Expected a base64 DER SubjectPublicKeyInfo');
  }
}

async function findPublicKey(context: UserContext): Promise<string | undefined> {
  const [session] = await context.db
    .select({ publicKey: sessions.biometricPublicKey })
    .from(sessions)
    .where(eq(sessions.id, context.actor.sessionId));
  return session?.publicKey ?? undefined;
}

async function updatePublicKey(context: UserContext, biometricPublicKey: string | null): Promise<void> {
  await context.db
    .update(sessions)
    .set({ biometricPublicKey })
    .where(eq(sessions.id, context.actor.sessionId));
}

/** Sets the key of the actor's session. The caller must have confirmed the actor's password. */
export async function storeBiometricKey(context: UserContext, base64Key: string): Promise<void> {
  const key = decodePublicKey(base64Key);
  const modulusBits = key.asymmetricKeyDetails?.modulusLength ?? 0;
  if (key.asymmetricKeyType !== 'rsa' || modulusBits < MIN_MODULUS_BITS) {
    throw createFieldError('publicKey', `Expected an RSA key of at least ${MIN_MODULUS_BITS} bits`);
  }
  await updatePublicKey(context, key.export({ format: 'der', type: 'spki' }).toString('base64'));
}

export function removeBiometricKey(context: UserContext): Promise<void> {
  return updatePublicKey(context, null);
}

export async function createChallenge(context: UserContext): Promise<{ challenge: string }> {
  await limitChallenges(context.actor.id);
  if (!(await findPublicKey(context))) {
    throw new ApiError('BIOMETRIC_NOT_ENROLLED', 'The session has no biometric key');
  }
  const challenge = generateToken();
  await context.db.insert(biometricChallenges).values({
    challenge,
    schoolId: context.school.id,
    sessionId: context.actor.sessionId,
    expiresAt: addMinutes(context.now, CHALLENGE_VALIDITY_MINUTES),
  });
  return { challenge };
}

/** Spends `challenge`, whether or not `signature` matches. */
export async function verifyBiometricProof(
  context: UserContext,
  { challenge, signature }: { challenge: string; signature: string },
): Promise<boolean> {
  const spentChallenges = await context.db
    .delete(biometricChallenges)
    .where(
      and(
        eq(biometricChallenges.challenge, challenge),
        eq(biometricChallenges.sessionId, context.actor.sessionId),
        gt(biometricChallenges.expiresAt, context.now),
      ),
    )
    .returning();
  const publicKey = await findPublicKey(context);
  if (spentChallenges.length === 0 || !publicKey) return false;
  // PKCS#1 v1.5 is Node's default padding for an RSA key.
  return verify(
    'sha256',
    Buffer.from(challenge),
    decodePublicKey(publicKey),
    Buffer.from(signature, 'base64'),
  );
}
