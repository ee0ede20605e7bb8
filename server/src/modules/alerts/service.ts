import { randomUUID } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { publishChange } from '../../realtime/events.ts';
import { notifyUsers } from '../notifications/service.ts';
import { getUserSummary } from '../users/queries.ts';
import { listAlertRecipientIds, parseAlertDetails } from './queries.ts';
import { ALERT_PRIORITIES, CONFIDENTIAL_KINDS } from './rules.ts';
import type { AlertDetails, AlertDetailsOf } from './schemas.ts';
import { alertRecipients, alerts, type AlertKind, type AlertRow } from './tables.ts';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Identifies the one unresolved alert of a kind and subject. */
export interface AlertKey<Kind extends AlertKind = AlertKind> {
  kind: Kind;
  subjectId: string;
}

interface PositionInput {
  position?: Coordinates | null;
  zoneId?: string;
}

export interface OpenAlertInput<Kind extends AlertKind> extends AlertKey<Kind>, PositionInput {
  details: AlertDetailsOf<Kind>;
  subjectUserId?: string;
  recipientIds: string[];
}

/** A literal, so that PostgreSQL matches it with the predicate of the partial unique index. */
const UNRESOLVED_CONDITION = sql`${alerts.status} <> 'resolved'`;

function matchUnresolvedAlert(context: SchoolContext, { kind, subjectId }: AlertKey): SQL | undefined {
  return and(
    eq(alerts.schoolId, context.school.id),
    eq(alerts.kind, kind),
    eq(alerts.subjectId, subjectId),
    UNRESOLVED_CONDITION,
  );
}

/** Without `position` and `zoneId` it returns no column, which keeps the stored ones. */
function buildPositionColumns({ position, zoneId }: PositionInput, now: Date): Partial<AlertRow> {
  if (!position && !zoneId) return {};
  return { zoneId, latitude: position?.latitude, longitude: position?.longitude, positionRecordedAt: now };
}

export async function publishAlertChange(context: SchoolContext, alert: AlertRow): Promise<void> {
  const userIds = await listAlertRecipientIds(context, alert.id);
  publishChange(context, 'alerts', { userIds, roles: ['admin'] });
  if (alert.kind === 'helpRequest') publishChange(context, 'helpRequests', { userIds: [alert.subjectId] });
}

/** `context` selects the text in the app. Only a help request names its subject. */
export async function buildNotificationParams(
  context: SchoolContext,
  alert: AlertRow,
): Promise<Record<string, string>> {
  if (CONFIDENTIAL_KINDS.includes(alert.kind)) return {};
  if (alert.kind !== 'helpRequest') return { context: alert.kind };
  const { name } = await getUserSummary(context, alert.subjectId);
  return { context: alert.kind, name };
}

/**
 * Opens an alert and notifies `recipientIds`. When the kind and subject already have an unresolved alert,
 * it replaces that alert's details, notifies nobody and returns `isNew: false`.
 */
export function openAlert<Kind extends AlertKind>(
  outerContext: SchoolContext,
  input: OpenAlertInput<Kind>,
): Promise<{ id: string; isNew: boolean }> {
  return runInTransaction(outerContext, async context => {
    const { kind, subjectId, subjectUserId, details } = input;
    const schoolId = context.school.id;
    const id = randomUUID();
    const content = { details, ...buildPositionColumns(input, context.now) };
    const identity = { id, schoolId, kind, subjectId, subjectUserId };
    const alert = getOnlyRow(
      await context.db
        .insert(alerts)
        .values({ ...identity, ...content, priority: ALERT_PRIORITIES[kind], openedAt: context.now })
        .onConflictDoUpdate({
          target: [alerts.schoolId, alerts.kind, alerts.subjectId],
          targetWhere: UNRESOLVED_CONDITION,
          set: content,
        })
        .returning(),
    );

    const isNew = alert.id === id;
    const recipientIds = [...new Set(input.recipientIds)];
    if (isNew && recipientIds.length > 0) {
      await context.db
        .insert(alertRecipients)
        .values(recipientIds.map(userId => ({ schoolId, alertId: id, userId })));
      const params = await buildNotificationParams(context, alert);
      await notifyUsers(context, recipientIds, { kind: 'alertOpened', subjectId: id, params });
    }
    await publishAlertChange(context, alert);
    return { id: alert.id, isNew };
  });
}

/** Returns the details of the unresolved alert, or undefined when there is none. */
export async function findAlertDetails<Kind extends AlertKind>(
  context: SchoolContext,
  key: AlertKey<Kind>,
): Promise<AlertDetailsOf<Kind> | undefined> {
  const [alert] = await context.db.select().from(alerts).where(matchUnresolvedAlert(context, key));
  return alert && (parseAlertDetails(alert) as Extract<AlertDetails, { kind: Kind }>);
}

/** Merges `details` into the unresolved alert, if there is one. It notifies nobody. */
export async function updateAlertDetails<Kind extends AlertKind>(
  context: SchoolContext,
  input: AlertKey<Kind> & PositionInput & { details: Partial<AlertDetailsOf<Kind>> },
): Promise<void> {
  const [alert] = await context.db
    .update(alerts)
    .set({
      details: sql`${alerts.details} || ${JSON.stringify(input.details)}::jsonb`,
      ...buildPositionColumns(input, context.now),
    })
    .where(matchUnresolvedAlert(context, input))
    .returning();
  if (alert) await publishAlertChange(context, alert);
}

/** Resolves the unresolved alert, if there is one, without a staff member. Returns the resolved row. */
export async function resolveAlertBySubject(
  context: SchoolContext,
  key: AlertKey,
  resolutionType: 'automatic' | 'withdrawn' | 'superseded' = 'automatic',
): Promise<AlertRow | undefined> {
  const [alert] = await context.db
    .update(alerts)
    .set({ status: 'resolved', resolvedAt: context.now, resolutionType })
    .where(matchUnresolvedAlert(context, key))
    .returning();
  if (alert) await publishAlertChange(context, alert);
  return alert;
}
