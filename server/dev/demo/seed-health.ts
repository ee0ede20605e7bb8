import { min, subMinutes } from 'date-fns';
import { submitCheckIn } from '../../src/modules/health/submit-check-in.ts';
import { healthCheckIns } from '../../src/modules/health/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { addCalendarDays, getLocalInstant } from '../../src/utils/school-time.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

const CAMPUS_POSITION = { latitude: 31.2304, longitude: 121.4737 };
const COMPLETION_PERCENT = 90;
const SCHOOL_HISTORY_DAYS = 3;
const ACCOUNT_HISTORY_DAYS = 14;

/** A time from 06:45 to 07:59 on `date`, or the current time if that is earlier. */
function getSubmissionTime({ context }: DemoSchool, user: User, date: string): Date {
  const minuteOfDay = 405 + getSeededInteger(`time${user.accountNo}${date}`, 75);
  return min([getLocalInstant(date, minuteOfDay, context.school.timezone), context.now]);
}

function buildNormalCheckIn(demo: DemoSchool, user: User, date: string): typeof healthCheckIns.$inferInsert {
  const submittedAt = getSubmissionTime(demo, user, date);
  const hasLocation = getSeededInteger(`location${user.accountNo}${date}`, 10) > 0;
  return {
    ...(hasLocation && CAMPUS_POSITION),
    schoolId: user.schoolId,
    userId: user.id,
    date,
    tempC: (361 + getSeededInteger(`temperature${user.accountNo}${date}`, 9)) / 10,
    symptoms: [],
    flagged: false,
    hasLocation,
    submittedAt,
    updatedAt: submittedAt,
  };
}

/** The demo accounts have a longer history and no check-in today. */
function listCheckInDates(demo: DemoSchool, user: User): string[] {
  const listDates = (dayCount: number): string[] =>
    Array.from({ length: dayCount + 1 }, (_, daysAgo) => addCalendarDays(demo.today, -daysAgo));
  if (Object.values(demo.accounts).some(account => account.id === user.id)) {
    return listDates(ACCOUNT_HISTORY_DAYS).slice(1);
  }
  return listDates(SCHOOL_HISTORY_DAYS).filter(
    date => getSeededInteger(`completion${user.accountNo}${date}`, 100) < COMPLETION_PERCENT,
  );
}

export async function seedHealth(demo: DemoSchool): Promise<void> {
  const rows = [...demo.students, ...demo.staff].flatMap(user =>
    listCheckInDates(demo, user).map(date => buildNormalCheckIn(demo, user, date)),
  );
  await demo.context.db.insert(healthCheckIns).values(rows);

  const { students } = getItem(demo.classes, 0);
  const startOfToday = getLocalInstant(demo.today, 0, demo.context.school.timezone);
  const getRecentContext = (studentIndex: number, minutesAgo: number) => {
    const time = subMinutes(demo.context.now, minutesAgo);
    return demo.getUserContext(getItem(students, studentIndex), time < startOfToday ? startOfToday : time);
  };
  await submitCheckIn(getRecentContext(5, 4), {
    tempC: 37.8,
    symptoms: ['cough'],
    position: CAMPUS_POSITION,
  });
  await submitCheckIn(getRecentContext(9, 26), { tempC: 36.9, symptoms: ['headache'] });
}
