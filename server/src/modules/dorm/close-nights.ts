import { and, countDistinct, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { publishChange } from '../../realtime/events.ts';
import { addCalendarDays } from '../../utils/school-time.ts';
import { classMembers } from '../classes/tables.ts';
import { notifyUsers } from '../notifications/service.ts';
import { isSchoolClosed } from '../schools/queries.ts';
import { ALL_ROLES, users } from '../users/tables.ts';
import { openAbsenceAlert } from './absence-alert.ts';
import { getRosterParameters, selectUnrecordedResidents } from './roster-source.ts';
import { getCatchUpStartDate, getNight, MAX_CATCH_UP_NIGHTS } from './rules.ts';
import { dormBuildings, dormNights } from './tables.ts';

/** Each teacher gets one notification with the number of their students who are absent. */
async function notifyClassTeachers(context: SchoolContext, absentIds: string[], date: string): Promise<void> {
  const studentMembers = alias(classMembers, 'student_members');
  const teachers = await context.db
    .select({ id: users.id, absentCount: countDistinct(studentMembers.userId) })
    .from(users)
    .innerJoin(classMembers, eq(classMembers.userId, users.id))
    .innerJoin(studentMembers, eq(studentMembers.classId, classMembers.classId))
    .where(
      and(
        eq(users.schoolId, context.school.id),
        eq(users.role, 'teacher'),
        eq(users.status, 'active'),
        matchAnyId(studentMembers.userId, absentIds),
      ),
    )
    .groupBy(users.id);
  for (const count of new Set(teachers.map(teacher => teacher.absentCount))) {
    const teacherIds = teachers.filter(teacher => teacher.absentCount === count).map(teacher => teacher.id);
    await notifyUsers(context, teacherIds, { kind: 'dormStudentsAbsent', params: { count, date } });
  }
}

async function closeNight(context: SchoolContext, date: string): Promise<void> {
  const { db, school } = context;
  // The lock keeps leave from being approved between reading it and storing the absences.
  const buildings = await db
    .select()
    .from(dormBuildings)
    .where(and(eq(dormBuildings.schoolId, school.id), lte(dormBuildings.checkInStartDate, date)))
    .orderBy(dormBuildings.id)
    .for('no key update');
  if (buildings.length === 0) return;
  const nights = await db
    .insert(dormNights)
    .values(buildings.map(({ id }) => ({ schoolId: school.id, buildingId: id, date, closedAt: context.now })))
    .onConflictDoNothing()
    .returning();
  if (nights.length === 0 || (await isSchoolClosed(context, date))) return;

  const buildingIds = nights.map(night => night.buildingId);
  const night = getNight(date, school.timezone);
  const residents = selectUnrecordedResidents(
    context.db,
    getRosterParameters(context, night),
    matchAnyId(dormBuildings.id, buildingIds),
  );
  await db.execute(sql`
    insert into dorm_checks (school_id, user_id, date, building_id, room_name, bed, status)
    select ${school.id}, user_id, ${date}, building_id, room_name, bed, night_status from ${residents} resident
    on conflict do nothing`);

  const absentIds: string[] = [];
  for (const building of buildings) {
    const closedNight = nights.find(({ buildingId }) => buildingId === building.id);
    if (closedNight) absentIds.push(...(await openAbsenceAlert(context, closedNight, building.name)));
  }
  await notifyClassTeachers(context, absentIds, date);
  publishChange(context, 'dorm', { roles: ALL_ROLES });
}

/** Returns the dates past their closing time that some building has yet to close, oldest first. */
async function listDueDates(context: SchoolContext): Promise<string[]> {
  const { db, school } = context;
  const firstDate = getCatchUpStartDate(context);
  const buildings = await db
    .select({
      startDate: sql<string>`${dormBuildings.checkInStartDate}`,
      closedDates: sql<(string | null)[]>`array_agg(${dormNights.date}::text)`,
    })
    .from(dormBuildings)
    .leftJoin(dormNights, and(eq(dormNights.buildingId, dormBuildings.id), gte(dormNights.date, firstDate)))
    .where(and(eq(dormBuildings.schoolId, school.id), isNotNull(dormBuildings.checkInStartDate)))
    .groupBy(dormBuildings.id);
  return Array.from({ length: MAX_CATCH_UP_NIGHTS }, (_, index) => addCalendarDays(firstDate, index)).filter(
    date => buildings.some(({ startDate, closedDates }) => startDate <= date && !closedDates.includes(date)),
  );
}

/** Stores `absent` or `leave` for each resident without a check-in, once per building and night. */
export async function closeDueNights(context: SchoolContext): Promise<void> {
  for (const date of await listDueDates(context)) {
    await runInTransaction(context, transactionContext => closeNight(transactionContext, date));
  }
}
