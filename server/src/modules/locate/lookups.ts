import { subHours } from 'date-fns';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { getAlertPosition, type AlertPosition } from '../alerts/queries.ts';
import { recordAudit } from '../audit/service.ts';
import { buildLeaveEndExpression } from '../oa/queries.ts';
import { terminals } from '../terminals/tables.ts';
import { userSummaryColumns } from '../users/queries.ts';
import { users } from '../users/tables.ts';
import { getRetentionStart, RETENTION_DAYS } from './detections.ts';
import { buildLocatableCondition } from './queries.ts';
import type {
  AlertLocation,
  LookupReason,
  LookupRequest,
  LookupResult,
  OwnLocation,
  ZoneDetection,
} from './schemas.ts';
import { locateLookups, locationEvents, zones } from './tables.ts';

const STALE_AFTER_HOURS = 2;
const OWN_DETECTION_LIMIT = 200;

/** Returns the user's latest detections and logs the view, so that neither happens without the other. */
async function revealDetections(
  context: UserContext,
  userId: string,
  reason: LookupReason | null,
  limit: number,
): Promise<ZoneDetection[]> {
  const viewerId = context.actor.id;
  await context.db.insert(locateLookups).values({
    schoolId: context.school.id,
    viewerId,
    targetUserId: userId,
    reason: viewerId === userId ? null : reason,
    at: context.now,
  });
  return context.db
    .select({
      zoneName: zones.name,
      building: zones.building,
      terminalName: terminals.name,
      at: locationEvents.at,
    })
    .from(locationEvents)
    .innerJoin(zones, eq(zones.id, locationEvents.zoneId))
    .innerJoin(terminals, eq(terminals.id, locationEvents.terminalId))
    .where(and(eq(locationEvents.userId, userId), gte(locationEvents.at, getRetentionStart(context.now))))
    .orderBy(desc(locationEvents.at))
    .limit(limit);
}

async function lookUpUser(context: UserContext, userId: string, reason: LookupReason): Promise<LookupResult> {
  const rows = await context.db
    .select({
      user: userSummaryColumns,
      canLocate: buildLocatableCondition(context),
      leaveEndsAt: buildLeaveEndExpression(sql`users.id`, context.now),
    })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.schoolId, context.school.id)));
  const { user, canLocate, leaveEndsAt } = requireRow(rows, 'User');
  if (!canLocate) throw new ApiError('FORBIDDEN', "userId is not a student in one of the caller's classes");

  const [lastDetection = null] = await revealDetections(context, userId, reason, 1);
  await recordAudit(context, 'locationViewed', user, { reason });
  publishChange(context, 'locate', { userIds: [userId] });
  return {
    user,
    reason,
    lastDetection,
    isStale: lastDetection !== null && lastDetection.at < subHours(context.now, STALE_AFTER_HOURS),
    leaveEndsAt,
    alertLocation: null,
    retentionDays: RETENTION_DAYS,
  };
}

async function buildAlertLocation(context: UserContext, alert: AlertPosition): Promise<AlertLocation | null> {
  const { zoneId, latitude, longitude, positionRecordedAt } = alert;
  if (!positionRecordedAt || positionRecordedAt < getRetentionStart(context.now)) return null;
  const [zone] = zoneId ? await context.db.select().from(zones).where(eq(zones.id, zoneId)) : [];
  return {
    source: alert.kind === 'frozenCardUse' ? 'frozenCard' : 'user',
    zoneName: zone?.name ?? null,
    coordinates: latitude === null || longitude === null ? null : { latitude, longitude },
    at: positionRecordedAt,
  };
}

async function lookUpAlertSubject(context: UserContext, alertId: string): Promise<LookupResult> {
  const alert = await getAlertPosition(context, alertId);
  if (!alert.subjectUserId) throw new ApiError('NOT_FOUND', 'The alert has no subject user');
  const result = await lookUpUser(context, alert.subjectUserId, 'safetyAlert');
  return { ...result, alertLocation: await buildAlertLocation(context, alert) };
}

export function createLookup(outerContext: UserContext, request: LookupRequest): Promise<LookupResult> {
  return runInTransaction(outerContext, context =>
    'alertId' in request
      ? lookUpAlertSubject(context, request.alertId)
      : lookUpUser(context, request.userId, request.reason),
  );
}

export function createOwnLookup(outerContext: UserContext): Promise<OwnLocation> {
  return runInTransaction(outerContext, async context => {
    const detections = await revealDetections(context, context.actor.id, null, OWN_DETECTION_LIMIT);
    return {
      detections: detections.filter(({ zoneName }, index) => zoneName !== detections[index - 1]?.zoneName),
      retentionDays: RETENTION_DAYS,
    };
  });
}
