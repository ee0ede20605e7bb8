import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { dateSchema } from '../../http/schemas.ts';
import { getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { TEMPERATURE_LIMITS } from './rules.ts';
import type { HealthCheckIn, HealthToday } from './schemas.ts';
import { healthCheckIns, SYMPTOMS } from './tables.ts';

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Select list for a `HealthCheckIn`. */
export const checkInColumns = {
  id: healthCheckIns.id,
  date: healthCheckIns.date,
  tempC: healthCheckIns.tempC,
  symptoms: healthCheckIns.symptoms,
  flagged: healthCheckIns.flagged,
  hasFever: sql<boolean>`${healthCheckIns.tempC} >= ${TEMPERATURE_LIMITS.feverTempC}`,
  hasLocation: healthCheckIns.hasLocation,
  submittedAt: healthCheckIns.submittedAt,
  updatedAt: healthCheckIns.updatedAt,
};

/** Empty for staff and for a student without a teacher, whose flags go to the administrators. */
export async function listOwnTeacherIds(context: UserContext): Promise<string[]> {
  return context.actor.role === 'student' ? listClassTeacherIds(context, context.actor.id) : [];
}

export async function getHealthToday(context: UserContext): Promise<HealthToday> {
  const { timezone } = context.school;
  const date = getLocalDate(context.now, timezone);
  const [checkIn = null] = await context.db
    .select(checkInColumns)
    .from(healthCheckIns)
    .where(and(eq(healthCheckIns.userId, context.actor.id), eq(healthCheckIns.date, date)));
  const teacherIds = await listOwnTeacherIds(context);
  return {
    date,
    checkIn,
    editableUntil: getLocalInstant(date, LAST_MINUTE_OF_DAY, timezone),
    flagRecipients: teacherIds.length > 0 ? 'classTeachers' : 'admins',
    symptoms: [...SYMPTOMS],
    ...TEMPERATURE_LIMITS,
  };
}

export async function listOwnCheckIns(context: UserContext, query: PageQuery): Promise<Page<HealthCheckIn>> {
  const [cursorDate] = query.cursor ? decodeCursor(query.cursor, z.tuple([dateSchema])) : [];
  const rows = await context.db
    .select(checkInColumns)
    .from(healthCheckIns)
    .where(
      and(
        eq(healthCheckIns.userId, context.actor.id),
        cursorDate ? lt(healthCheckIns.date, cursorDate) : undefined,
      ),
    )
    .orderBy(desc(healthCheckIns.date))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, checkIn => [checkIn.date]);
}
