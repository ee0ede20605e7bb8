import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { generateToken } from '../../utils/tokens.ts';

// argon2 shares the libuv thread pool with DNS and file I/O. A burst of sign-ins must not occupy all of it.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password));
}

const decoyHash = hashPassword(generateToken());

/** With a null `passwordHash` it verifies a decoy, so that the response time does not reveal an account. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  const expectedHash = passwordHash ?? (await decoyHash);
  return limitConcurrency(() => verify(expectedHash, password));
}
