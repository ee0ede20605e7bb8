import { isNull, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { definePreparedQuery, getOnlyRow, type Database } from '../../db/client.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { getLocalDate } from '../../utils/school-time.ts';
import { updateHealthAlert } from './alerts.ts';
import { checkInColumns } from './queries.ts';
import { getFlagLevel } from './rules.ts';
import type { HealthCheckIn, SubmitCheckInRequest } from './schemas.ts';
import { healthCheckIns, SYMPTOMS, type FlagLevel } from './tables.ts';

type CheckInValues = Omit<typeof healthCheckIns.$inferInsert, 'submittedAt' | 'updatedAt'> & { now: Date };

interface SavedCheckIn extends HealthCheckIn {
  alertedLevel: FlagLevel | null;
  /** The teachers whose dashboards show this check-in. */
  teacherIds: string[];
}

/** Inserts the day's check-in, or replaces its reading if `updateCondition` holds. */
function buildUpsert(db: Database, updateCondition?: SQL) {
  const editableColumns = {
    tempC: sql`${sql.placeholder('tempC')}`,
    symptoms: sql`${sql.placeholder('symptoms')}`,
    flagged: sql`${sql.placeholder('flagged')}`,
    latitude: sql`${sql.placeholder('latitude')}`,
    longitude: sql`${sql.placeholder('longitude')}`,
    hasLocation: sql`${sql.placeholder('hasLocation')}`,
    updatedAt: sql`${sql.placeholder('now')}`,
  };
  return db
    .insert(healthCheckIns)
    .values({
      ...editableColumns,
      schoolId: sql.placeholder('schoolId'),
      userId: sql.placeholder('userId'),
      date: sql.placeholder('date'),
      submittedAt: sql.placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [healthCheckIns.userId, healthCheckIns.date],
      set: editableColumns,
      setWhere: updateCondition,
    })
    .returning({
      ...checkInColumns,
      alertedLevel: healthCheckIns.alertedLevel,
      teacherIds: sql<string[]>`array(
        select peer.user_id from class_members own
        join class_members peer on peer.class_id = own.class_id
        join users on users.id = peer.user_id and users.role = 'teacher'
        where own.user_id = health_check_ins.user_id)`,
    });
}

/** Returns no row, and changes nothing, if the day's check-in has had an alert. */
const getUpsertWithoutAlert = definePreparedQuery(db =>
  buildUpsert(db, isNull(healthCheckIns.alertedLevel)).prepare('upsert_health_check_in'),
);

/** The upsert locks the row, so of two concurrent submissions the second sees the alert of the first. */
function saveWithAlert(
  outerContext: UserContext,
  values: CheckInValues,
  request: SubmitCheckInRequest,
): Promise<SavedCheckIn> {
  return runInTransaction(outerContext, async context => {
    const checkIn = getOnlyRow(await buildUpsert(context.db).execute(values));
    await updateHealthAlert(context, checkIn, request.position);
    return checkIn;
  });
}

function buildValues({ school, actor, now }: UserContext, request: SubmitCheckInRequest): CheckInValues {
  const date = getLocalDate(now, school.timezone);
  if (request.date && request.date !== date) {
    throw new ApiError('HEALTH_DATE_CLOSED', `date is ${request.date}, but today is ${date}`);
  }
  return {
    schoolId: school.id,
    userId: actor.id,
    date,
    now,
    tempC: request.tempC,
    symptoms: SYMPTOMS.filter(symptom => request.symptoms.includes(symptom)),
    flagged: getFlagLevel(request) !== null,
    latitude: request.position?.latitude ?? null,
    longitude: request.position?.longitude ?? null,
    hasLocation: Boolean(request.position),
  };
}

/** Creates or edits today's check-in. One that was never flagged costs a single prepared statement. */
export async function submitCheckIn(
  context: UserContext,
  request: SubmitCheckInRequest,
): Promise<HealthCheckIn> {
  const values = buildValues(context, request);
  const [savedWithoutAlert] = values.flagged ? [] : await getUpsertWithoutAlert(context.db).execute(values);
  const saved = savedWithoutAlert ?? (await saveWithAlert(context, values, request));

  publishChange(context, 'health', { userIds: [context.actor.id, ...saved.teacherIds], roles: ['admin'] });
  const { id, date, tempC, symptoms, flagged, hasFever, hasLocation, submittedAt, updatedAt } = saved;
  return { id, date, tempC, symptoms, flagged, hasFever, hasLocation, submittedAt, updatedAt };
}
