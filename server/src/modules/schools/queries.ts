import { and, eq, gte, lte } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { schoolClosures } from './tables.ts';

export async function isSchoolClosed(context: SchoolContext, date: string): Promise<boolean> {
  const closureCount = await context.db.$count(
    schoolClosures,
    and(
      eq(schoolClosures.schoolId, context.school.id),
      lte(schoolClosures.startDate, date),
      gte(schoolClosures.endDate, date),
    ),
  );
  return closureCount > 0;
}
