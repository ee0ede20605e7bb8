import { subDays } from 'date-fns';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { APPLIED_RETENTION_DAYS, PREVIEW_RETENTION_DAYS } from './limits.ts';
import { rosterImports } from './tables.ts';

export async function purgeExpiredImports({ db, school, now }: SchoolContext): Promise<void> {
  const { schoolId, createdAt, appliedAt } = rosterImports;
  const isExpired = or(
    and(isNull(appliedAt), lt(createdAt, subDays(now, PREVIEW_RETENTION_DAYS))),
    lt(appliedAt, subDays(now, APPLIED_RETENTION_DAYS)),
  );
  await db.delete(rosterImports).where(and(eq(schoolId, school.id), isExpired));
}
