import { subDays } from 'date-fns';
import { and, eq, lt, lte, notInArray, or } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { idempotencyKeys } from '../../db/tables.ts';
import { schools } from '../schools/tables.ts';
import { activationCodes, biometricChallenges, sessions, signInFailures } from './tables.ts';

const RETENTION_DAYS = 7;

export async function purgeExpiredCredentials({ db, school, now }: SchoolContext): Promise<void> {
  // Sessions expire in real time. See sessions.ts.
  await db.delete(sessions).where(and(eq(sessions.schoolId, school.id), lte(sessions.expiresAt, new Date())));
  await db
    .delete(activationCodes)
    .where(and(eq(activationCodes.schoolId, school.id), lte(activationCodes.expiresAt, now)));
  await db
    .delete(biometricChallenges)
    .where(and(eq(biometricChallenges.schoolId, school.id), lte(biometricChallenges.expiresAt, now)));
}

/** Also purges the failures recorded under a code that belongs to no school, which no other job would reach. */
export async function purgeSignInFailures({ db, school, now }: SchoolContext): Promise<void> {
  const hasUnknownSchool = notInArray(
    signInFailures.schoolCode,
    db.select({ code: schools.code }).from(schools),
  );
  await db
    .delete(signInFailures)
    .where(
      and(
        lt(signInFailures.lastFailedAt, subDays(now, RETENTION_DAYS)),
        or(eq(signInFailures.schoolCode, school.code), hasUnknownSchool),
      ),
    );
}

export async function purgeIdempotencyKeys({ db, school, now }: SchoolContext): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.schoolId, school.id),
        lt(idempotencyKeys.createdAt, subDays(now, RETENTION_DAYS)),
      ),
    );
}
