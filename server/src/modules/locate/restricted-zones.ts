import { randomUUID } from 'node:crypto';
import { tzOffset } from '@date-fns/tz';
import { addMinutes, subMinutes } from 'date-fns';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { openAlert } from '../alerts/service.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { listAdminIds } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { locationEvents, zones, type LocationEvent, type ZoneRow } from './tables.ts';

/** A visit ends with a detection in another zone, or after this long without a detection. */
const VISIT_TIMEOUT_MINUTES = 60;

function isRestrictedAt(zone: ZoneRow, instant: Date, timezone: string): boolean {
  const { restrictedStartMinute: start, restrictedEndMinute: end } = zone;
  if (start === null || end === null) return zone.restricted;
  const localTime = addMinutes(instant, tzOffset(timezone, instant));
  const minute = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  return start < end ? minute >= start && minute < end : minute >= start || minute < end;
}

/** Looks both before and after `event`, because detections can arrive out of order. */
async function findVisitId(context: SchoolContext, event: LocationEvent): Promise<string | undefined> {
  const { userId, zoneId, at } = event;
  const [neighbour] = await context.db
    .select({ visitId: locationEvents.restrictedVisitId })
    .from(locationEvents)
    .where(
      and(
        eq(locationEvents.userId, userId),
        eq(locationEvents.zoneId, zoneId),
        isNotNull(locationEvents.restrictedVisitId),
        between(
          locationEvents.at,
          subMinutes(at, VISIT_TIMEOUT_MINUTES),
          addMinutes(at, VISIT_TIMEOUT_MINUTES),
        ),
        sql`not exists (
          select from location_events other where other.user_id = ${userId} and other.zone_id <> ${zoneId}
            and other.at > least(${locationEvents.at}, ${at}) and other.at < greatest(${locationEvents.at}, ${at}))`,
      ),
    )
    .limit(1);
  return neighbour?.visitId ?? undefined;
}

async function openVisitAlert(
  context: SchoolContext,
  { userId, zoneId, at }: LocationEvent,
): Promise<string> {
  const visitId = randomUUID();
  await openAlert(context, {
    kind: 'restrictedZone',
    subjectId: visitId,
    subjectUserId: userId,
    recipientIds: [...(await listClassTeacherIds(context, userId)), ...(await listAdminIds(context))],
    details: { detectedAt: at },
    zoneId,
  });
  return visitId;
}

async function filterStudentEvents(
  context: SchoolContext,
  events: LocationEvent[],
): Promise<LocationEvent[]> {
  const userIds = events.map(event => event.userId);
  const students = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(matchAnyId(users.id, userIds), eq(users.role, 'student')));
  const studentIds = new Set(students.map(student => student.id));
  return events.filter(event => studentIds.has(event.userId));
}

/** Opens one alert for each student's visit among `events`, which are new, in the zone and ascending by time. */
export async function reportRestrictedVisits(
  context: SchoolContext,
  zoneId: string,
  events: LocationEvent[],
): Promise<void> {
  // The lock serialises the terminals of a restricted zone, so that they agree on each visit.
  const [zone] = await context.db
    .select()
    .from(zones)
    .where(and(eq(zones.id, zoneId), eq(zones.restricted, true)))
    .for('no key update');
  if (!zone) return;

  const restrictedEvents = events.filter(event => isRestrictedAt(zone, event.at, context.school.timezone));
  for (const event of await filterStudentEvents(context, restrictedEvents)) {
    const restrictedVisitId = (await findVisitId(context, event)) ?? (await openVisitAlert(context, event));
    await context.db
      .update(locationEvents)
      .set({ restrictedVisitId })
      .where(
        and(
          eq(locationEvents.userId, event.userId),
          eq(locationEvents.at, event.at),
          eq(locationEvents.terminalId, event.terminalId),
        ),
      );
  }
}
