import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { hashToken } from '../../utils/tokens.ts';
import { activationCodes } from './tables.ts';

const VALIDITY_DAYS = 14;
/** Crockford's base 32, which omits I, L, O and U. 12 characters hold 60 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

export interface IssuedActivationCode {
  userId: string;
  /** Formatted as XXXX-XXXX-XXXX. Only its hash is stored. */
  code: string;
  expiresAt: Date;
}

function generateCode(): string {
  // 256 is a multiple of the alphabet's length, so the remainder is uniform.
  const generateGroup = (): string =>
    Array.from(randomBytes(GROUP_LENGTH), byte => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case, character width and separators, and reads O as 0 and I or L as 1. `userId` is the salt. */
function hashCode(userId: string, code: string): string {
  const canonicalCode = code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return hashToken(`${userId}:${canonicalCode}`);
}

/** Issues one code for each of the distinct `userIds`, in their order, and voids their previous codes. */
export async function issueActivationCodes(
  context: SchoolContext,
  userIds: string[],
): Promise<IssuedActivationCode[]> {
  const expiresAt = addDays(context.now, VALIDITY_DAYS);
  const issuedCodes = userIds.map(userId => ({ userId, code: generateCode(), expiresAt }));
  const codeHashes = issuedCodes.map(({ userId, code }) => hashCode(userId, code));
  await context.db.execute(sql`
    insert into ${activationCodes} (user_id, school_id, code_hash, expires_at)
    select user_id, ${context.school.id}, code_hash, ${expiresAt}
    from unnest(${sql.param(userIds)}::uuid[], ${sql.param(codeHashes)}::text[]) as issued (user_id, code_hash)
    on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
  return issuedCodes;
}

/** Returns whether `code` was the user's unexpired code. Of concurrent calls, one returns true. */
export async function consumeActivationCode(
  context: SchoolContext,
  userId: string,
  code: string,
): Promise<boolean> {
  const deletedRows = await context.db
    .delete(activationCodes)
    .where(
      and(
        eq(activationCodes.userId, userId),
        eq(activationCodes.codeHash, hashCode(userId, code)),
        gt(activationCodes.expiresAt, context.now),
      ),
    )
    .returning({ userId: activationCodes.userId });
  return deletedRows.length > 0;
}

export async function voidActivationCode(context: SchoolContext, userId: string): Promise<void> {
  await context.db.delete(activationCodes).where(eq(activationCodes.userId, userId));
}
