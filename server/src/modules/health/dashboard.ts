import { max, subMilliseconds, subMinutes } from 'date-fns';
import { eq, lte } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { getLocalDate, getLocalInstant } from '../../utils/school-time.ts';
import { getOwnClass, listOwnClasses } from '../classes/list-classes.ts';
import { notifyUsers } from '../notifications/service.ts';
import { countStudents, countStudentsByClass, listRoster, sumStatusCounts } from './roster.ts';
import { REMINDER_INTERVAL_MINUTES } from './rules.ts';
import type { ClassHealth, HealthOverview, ReminderResult } from './schemas.ts';
import { healthReminders } from './tables.ts';

function getToday({ now, school }: UserContext): string {
  return getLocalDate(now, school.timezone);
}

export async function getHealthOverview(
  context: UserContext,
  date = getToday(context),
): Promise<HealthOverview> {
  const [ownClasses, counts, countsByClassId] = await Promise.all([
    listOwnClasses(context),
    countStudents(context, date),
    countStudentsByClass(context, date),
  ]);
  return {
    date,
    counts,
    classes: ownClasses.map(ownClass => ({
      ...ownClass,
      counts: countsByClassId.get(ownClass.id) ?? sumStatusCounts([]),
    })),
  };
}

async function findReminderTime(context: UserContext, classId: string, date: string): Promise<Date | null> {
  const [reminder] = await context.db
    .select()
    .from(healthReminders)
    .where(eq(healthReminders.classId, classId));
  return reminder && getLocalDate(reminder.remindedAt, context.school.timezone) === date
    ? reminder.remindedAt
    : null;
}

/** A class that was reminded after this time cannot be reminded yet. Yesterday's reminder does not count. */
function getReminderCutoff(context: UserContext): Date {
  const dayStart = getLocalInstant(getToday(context), 0, context.school.timezone);
  return max([subMinutes(context.now, REMINDER_INTERVAL_MINUTES), subMilliseconds(dayStart, 1)]);
}

export async function getClassHealth(
  context: UserContext,
  classId: string,
  date = getToday(context),
): Promise<ClassHealth> {
  const ownClass = await getOwnClass(context, classId);
  const roster = await listRoster(context, date, classId);
  const counts = sumStatusCounts(roster.map(({ student }) => ({ status: student.status, studentCount: 1 })));
  const remindedAt = await findReminderTime(context, classId, date);
  const isReminderDue = remindedAt === null || remindedAt <= getReminderCutoff(context);
  return {
    ...ownClass,
    date,
    counts,
    students: roster.map(entry => entry.student),
    remindedAt,
    canRemind: date === getToday(context) && counts.pending > 0 && isReminderDue,
  };
}

/** Notifies the students of a class who have not checked in today and are not on approved leave. */
export function remindPendingStudents(outerContext: UserContext, classId: string): Promise<ReminderResult> {
  return runInTransaction(outerContext, async context => {
    await getOwnClass(context, classId);
    const storedReminders = await context.db
      .insert(healthReminders)
      .values({ classId, schoolId: context.school.id, remindedAt: context.now })
      .onConflictDoUpdate({
        target: healthReminders.classId,
        set: { remindedAt: context.now },
        setWhere: lte(healthReminders.remindedAt, getReminderCutoff(context)),
      })
      .returning();
    if (storedReminders.length === 0) {
      throw new ApiError(
        'REMINDER_TOO_SOON',
        `Class was reminded in the last ${REMINDER_INTERVAL_MINUTES} minutes`,
      );
    }

    const roster = await listRoster(context, getToday(context), classId);
    const studentIds = roster
      .filter(({ student }) => student.status === 'pending')
      .map(({ student }) => student.id);
    await notifyUsers(context, studentIds, {
      kind: 'healthReminder',
      params: { senderName: context.actor.name },
    });
    publishChange(context, 'health', { userIds: [context.actor.id] });
    return { recipientCount: studentIds.length };
  });
}
