import { subMinutes } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { addCalendarDays } from '../../utils/school-time.ts';
import { buildOnLeaveCondition } from '../oa/queries.ts';
import { buildManagedBuildingCondition } from './queries.ts';
import { buildCheckInRequiredCondition } from './roster-source.ts';
import { getFirstOpenNightDate, getNight } from './rules.ts';
import type { Reminders } from './schemas.ts';

const REMINDER_NIGHT_COUNT = 7;
const STUDENT_LEAD_MINUTES = 30;

function buildAwaitsCheckInCondition(studentId: string): SQL {
  return sql`dorm_buildings.id = (
      select building_id from dorm_rooms join dorm_assignments on dorm_assignments.dorm_room_id = dorm_rooms.id
      where dorm_assignments.user_id = ${studentId})
    and not ${buildOnLeaveCondition(sql`${studentId}::uuid`, sql`night."closesAt"`)}
    and not exists (
      select from dorm_checks where user_id = ${studentId} and date = night.date and status = 'checkedIn')`;
}

/** Lists the local reminders of the coming week: 23:00 for a student yet to check in, 23:30 for a manager. */
export async function listReminders(context: UserContext): Promise<Reminders> {
  const { actor, school, now } = context;
  const isStudent = actor.role === 'student';
  const firstDate = getFirstOpenNightDate(context);
  const reminders = Array.from({ length: REMINDER_NIGHT_COUNT }, (_, index) => {
    const { date, closesAt } = getNight(addCalendarDays(firstDate, index), school.timezone);
    return { date, closesAt, remindAt: isStudent ? subMinutes(closesAt, STUDENT_LEAD_MINUTES) : closesAt };
  });
  const actorCondition = isStudent
    ? buildAwaitsCheckInCondition(actor.id)
    : buildManagedBuildingCondition(sql`dorm_buildings.id`, actor.id);

  const { rows } = await context.db.execute<{ date: string }>(sql`
    select night.date from jsonb_to_recordset(${JSON.stringify(reminders)}::jsonb) as night(date date, "closesAt" timestamptz)
    where exists (
      select from dorm_buildings where ${actorCondition} and ${buildCheckInRequiredCondition(context.school.id, sql`night.date`)})`);
  return {
    items: reminders.filter(({ date, remindAt }) => remindAt > now && rows.some(row => row.date === date)),
  };
}
