import { subDays } from 'date-fns';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { POSITION_RETENTION_DAYS } from './rules.ts';
import { healthCheckIns } from './tables.ts';

export async function purgeHealthCoordinates({ db, school, now }: SchoolContext): Promise<void> {
  await db
    .update(healthCheckIns)
    .set({ latitude: null, longitude: null })
    .where(
      and(
        eq(healthCheckIns.schoolId, school.id),
        isNotNull(healthCheckIns.latitude),
        lt(healthCheckIns.submittedAt, subDays(now, POSITION_RETENTION_DAYS)),
      ),
    );
}
