import { and, eq, gte } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { ApiError, createFieldError, requireRow } from '../../http/errors.ts';
import { addCalendarDays, getLocalDate } from '../../utils/school-time.ts';
import type { Closure, ClosureInput, DateRange } from './schemas.ts';
import { schoolClosures } from './tables.ts';

const MAX_CLOSURE_DAYS = 366;
const MAX_UPCOMING_CLOSURES = 200;

const closureColumns = {
  id: schoolClosures.id,
  name: schoolClosures.name,
  startDate: schoolClosures.startDate,
  endDate: schoolClosures.endDate,
};

export function assertValidClosureRange(context: SchoolContext, { startDate, endDate }: DateRange): void {
  if (startDate < getLocalDate(context.now, context.school.timezone)) {
    throw createFieldError('startDate', 'Expected today or a later date');
  }
  if (endDate < startDate || endDate >= addCalendarDays(startDate, MAX_CLOSURE_DAYS)) {
    throw createFieldError('endDate', `Expected a range of 1 to ${MAX_CLOSURE_DAYS} days`);
  }
}

/** Returns the closures that have not ended, earliest first. */
export function listUpcomingClosures({ db, school, now }: SchoolContext): Promise<Closure[]> {
  return db
    .select(closureColumns)
    .from(schoolClosures)
    .where(
      and(
        eq(schoolClosures.schoolId, school.id),
        gte(schoolClosures.endDate, getLocalDate(now, school.timezone)),
      ),
    )
    .orderBy(schoolClosures.startDate);
}

/** Call it with the school locked. Refusing an overlap also makes a repeated request harmless. */
export async function insertClosure(context: SchoolContext, input: ClosureInput): Promise<Closure> {
  assertValidClosureRange(context, input);
  const closures = await listUpcomingClosures(context);
  if (closures.some(closure => closure.startDate <= input.endDate && closure.endDate >= input.startDate)) {
    throw new ApiError('CLOSURE_OVERLAP', 'Another closure covers a date from startDate to endDate');
  }
  if (closures.length >= MAX_UPCOMING_CLOSURES) {
    throw new ApiError(
      'CLOSURE_LIMIT_EXCEEDED',
      `The school has ${MAX_UPCOMING_CLOSURES} upcoming closures`,
      {
        limit: MAX_UPCOMING_CLOSURES,
      },
    );
  }
  const rows = await context.db
    .insert(schoolClosures)
    .values({ ...input, schoolId: context.school.id })
    .returning(closureColumns);
  return getOnlyRow(rows);
}

/** Reopens the closure's dates from today on. Its past dates stay closed, so that no past night is marked absent. */
export async function endClosure({ db, school, now }: SchoolContext, closureId: string): Promise<Closure> {
  const today = getLocalDate(now, school.timezone);
  const condition = and(
    eq(schoolClosures.schoolId, school.id),
    eq(schoolClosures.id, closureId),
    gte(schoolClosures.endDate, today),
  );
  const closure = requireRow(
    await db.select(closureColumns).from(schoolClosures).where(condition),
    'Closure',
  );
  if (closure.startDate < today) {
    await db
      .update(schoolClosures)
      .set({ endDate: addCalendarDays(today, -1) })
      .where(condition);
  } else {
    await db.delete(schoolClosures).where(condition);
  }
  return closure;
}
