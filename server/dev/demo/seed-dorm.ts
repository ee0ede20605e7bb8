import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { closeDueNights } from '../../src/modules/dorm/close-nights.ts';
import { markResidents } from '../../src/modules/dorm/mark-residents.ts';
import { getRosterParameters, selectUnrecordedResidents } from '../../src/modules/dorm/roster-source.ts';
import { getFirstOpenNightDate, getNight, type Night } from '../../src/modules/dorm/rules.ts';
import { dormBuildings, dormChecks } from '../../src/modules/dorm/tables.ts';
import { addCalendarDays } from '../../src/utils/school-time.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

const CLOSED_NIGHT_COUNT = 6;
/** Scans are spread over this many minutes after check-in opens. */
const SCAN_PERIOD_MINUTES = 165;
const LAST_NIGHT_ABSENT_INDEXES = [4, 30, 77];
const TONIGHT_PENDING_INDEXES = [0, 3, 4, 18, 52, 101, 140];

/** Inserts the scans of `night` that are not in the future, except for the students at `skippedIndexes`. */
async function insertScans(demo: DemoSchool, night: Night, skippedIndexes: number[]): Promise<void> {
  const { context, students } = demo;
  const skippedIds = skippedIndexes.map(index => getItem(students, index).id);
  const residents = await selectUnrecordedResidents(
    context.db,
    getRosterParameters(context, night),
    undefined,
  );
  const checks = residents
    .filter(resident => resident.status !== 'leave' && !skippedIds.includes(resident.userId))
    .map(resident => {
      const seed = `${night.date} ${resident.roomName} ${resident.bed}`;
      const at = addMinutes(night.opensAt, getSeededInteger(seed, SCAN_PERIOD_MINUTES));
      return { ...resident, schoolId: context.school.id, date: night.date, status: 'checkedIn' as const, at };
    })
    .filter(check => check.at <= context.now);
  if (checks.length > 0) await context.db.insert(dormChecks).values(checks);
}

export async function seedDorm(demo: DemoSchool): Promise<void> {
  const { context, accounts, students } = demo;
  const { db, school } = context;
  const openDate = getFirstOpenNightDate(context);
  const getEarlierNight = (nightCount: number): Night =>
    getNight(addCalendarDays(openDate, -nightCount), school.timezone);
  await db
    .update(dormBuildings)
    .set({ checkInStartDate: getEarlierNight(CLOSED_NIGHT_COUNT).date })
    .where(eq(dormBuildings.schoolId, school.id));

  for (let nightCount = CLOSED_NIGHT_COUNT; nightCount > 1; nightCount--) {
    await insertScans(demo, getEarlierNight(nightCount), []);
  }
  const lastNight = getEarlierNight(1);
  const lateStudentIndex = 7;
  await insertScans(demo, lastNight, [...LAST_NIGHT_ABSENT_INDEXES, lateStudentIndex]);
  await closeDueNights({ ...context, now: lastNight.closesAt });

  const returnedAt = addMinutes(lastNight.closesAt, 18);
  if (returnedAt <= context.now) {
    await markResidents(demo.getUserContext(accounts.dormManager, returnedAt), {
      date: lastNight.date,
      studentIds: [getItem(students, lateStudentIndex).id],
      status: 'checkedIn',
      note: 'The last bus was delayed.',
    });
  }
  await insertScans(demo, getEarlierNight(0), TONIGHT_PENDING_INDEXES);
}
