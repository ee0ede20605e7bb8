import { and, desc, eq, gte, lt, or } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchSubstring } from '../../db/columns.ts';
import { buildPage, buildTimeCursorCondition, type Page } from '../../http/pagination.ts';
import { addCalendarDays, getLocalInstant } from '../../utils/school-time.ts';
import { users } from '../users/tables.ts';
import type { AuditEntry, AuditQuery } from './schemas.ts';
import { auditEntries } from './tables.ts';

/** Newest first. */
export async function listAuditEntries(
  { db, school }: SchoolContext,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { id, action, actorId, subjectName, details, at } = auditEntries;
  const { search, startDate, endDate } = query;
  const getDayStart = (date: string): Date => getLocalInstant(date, 0, school.timezone);

  const rows = await db
    .select({ id, action, actorName: users.name, subjectName, details, at })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, actorId))
    .where(
      and(
        eq(auditEntries.schoolId, school.id),
        query.action && eq(action, query.action),
        search ? or(matchSubstring(subjectName, search), matchSubstring(users.name, search)) : undefined,
        startDate ? gte(at, getDayStart(startDate)) : undefined,
        endDate ? lt(at, getDayStart(addCalendarDays(endDate, 1))) : undefined,
        buildTimeCursorCondition(query.cursor, at, id, 'desc'),
      ),
    )
    .orderBy(desc(at), desc(id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.at, row.id]);
}
